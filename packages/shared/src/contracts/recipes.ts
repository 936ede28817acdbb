import * as z from 'zod';
import { foodNameSchema } from './analysis';

export const RECIPE_COUNT = 3;
export const MAX_RECIPE_ITEM_COUNT = 5;
export const MAX_HOUSEHOLD_SIZE = 10;
export const DEFAULT_HOUSEHOLD_SIZE = 2;
export const MAX_AVOIDED_INGREDIENT_COUNT = 30;
export const MAX_PREVIOUS_TITLE_COUNT = 18;
export const MAX_RECIPE_TITLE_LENGTH = 100;

export const DIETS = ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'] as const;
export type Diet = (typeof DIETS)[number];

export const COOKING_STYLES = ['quick', 'batch', 'adventurous'] as const;
export type CookingStyle = (typeof COOKING_STYLES)[number];

export const RECIPE_SOURCES = ['model', 'template'] as const;

const recipeTitleSchema = z.string().trim().min(1).max(MAX_RECIPE_TITLE_LENGTH);

export const recipeRequestSchema = z.object({
  /** Most urgent first; the first name is the featured item. */
  itemNames: z.array(foodNameSchema).max(MAX_RECIPE_ITEM_COUNT),
  diets: z.array(z.enum(DIETS)).max(DIETS.length),
  cookingStyle: z.enum(COOKING_STYLES),
  householdSize: z.int().min(1).max(MAX_HOUSEHOLD_SIZE).optional(),
  avoidedIngredients: z.array(foodNameSchema).max(MAX_AVOIDED_INGREDIENT_COUNT).optional(),
  previousTitles: z.array(recipeTitleSchema).max(MAX_PREVIOUS_TITLE_COUNT).optional(),
});
export type RecipeRequest = z.infer<typeof recipeRequestSchema>;

/** What a household does not eat. A Profile and a `RecipeRequest` both have this shape. */
export type DietaryRestrictions = Pick<RecipeRequest, 'diets' | 'avoidedIngredients'>;

export const ingredientSchema = z.object({ name: z.string().trim().min(1), qty: z.string() });
export type Ingredient = z.infer<typeof ingredientSchema>;

export const recipeStepSchema = z.object({
  text: z.string().trim().min(1),
  timerSeconds: z.int().positive().optional(),
});
export type RecipeStep = z.infer<typeof recipeStepSchema>;

export const recipeSuggestionSchema = z.object({
  title: recipeTitleSchema,
  minutes: z.int().positive(),
  servings: z.int().positive(),
  dietTags: z.array(z.enum(DIETS)),
  /** The entries of the request's `itemNames` that the recipe uses, spelled as in the request. */
  usedItemNames: z.array(z.string()),
  ingredients: z.array(ingredientSchema).min(1),
  steps: z.array(recipeStepSchema).min(1),
  source: z.enum(RECIPE_SOURCES),
});
export type RecipeSuggestion = z.infer<typeof recipeSuggestionSchema>;

export const recipeResponseSchema = z.object({
  recipes: z.array(recipeSuggestionSchema).length(RECIPE_COUNT),
});
export type RecipeResponse = z.infer<typeof recipeResponseSchema>;
