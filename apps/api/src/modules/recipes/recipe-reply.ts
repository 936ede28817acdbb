import {
  deriveDietTags,
  MAX_FOOD_NAME_LENGTH,
  MAX_HOUSEHOLD_SIZE,
  MAX_RECIPE_ITEM_COUNT,
  MAX_RECIPE_TITLE_LENGTH,
  normalizeFoodName,
  parseDurationSeconds,
  RECIPE_COUNT,
  recipeStepSchema,
  recipeSuggestionSchema,
  tokenizeFoodText,
  type RecipeSuggestion,
} from '@crisper/shared';
import * as z from 'zod';

/** The longest recipe that the generation schema allows takes about 1,500 tokens. */
export const MAX_RECIPES_TOKEN_COUNT = RECIPE_COUNT * 1500;
const MAX_RECIPE_MINUTES = 8 * 60;

const nameSchema = z.string().min(2).max(MAX_FOOD_NAME_LENGTH);
const ingredientSchema = z.object({ name: nameSchema, qty: z.string().min(1).max(30) });
const stepSchema = z.object({
  text: z.string().min(10).max(300),
  timerSeconds: z
    .int()
    .min(1)
    .max(MAX_RECIPE_MINUTES * 60)
    .nullable(),
});

/** The model writes the fields in this order, so it states the total time after the steps. */
export const recipeGenerationSchema = z.object({
  recipes: z
    .array(
      z.object({
        title: z.string().min(3).max(MAX_RECIPE_TITLE_LENGTH),
        usedItemNames: z.array(nameSchema).max(MAX_RECIPE_ITEM_COUNT),
        servings: z.int().min(1).max(MAX_HOUSEHOLD_SIZE),
        ingredients: z.array(ingredientSchema).min(2).max(16),
        steps: z.array(stepSchema).min(2).max(10),
        minutes: z.int().min(1).max(MAX_RECIPE_MINUTES),
      }),
    )
    .length(RECIPE_COUNT),
});

const replyStepSchema = recipeStepSchema.extend({
  timerSeconds: recipeStepSchema.shape.timerSeconds.catch(undefined),
});
const replyRecipeSchema = recipeSuggestionSchema
  .omit({ dietTags: true, source: true })
  .extend({ steps: z.array(replyStepSchema).min(1) });

export const recipeReplySchema = z.object({
  recipes: z.array(replyRecipeSchema).length(RECIPE_COUNT),
});

type ReplyRecipe = z.infer<typeof replyRecipeSchema>;

/** Converts to the contract's shape, deriving the fields on which the model is not trusted. */
export function convertReplyRecipe(recipe: ReplyRecipe, itemNames: string[]): RecipeSuggestion {
  return {
    ...recipe,
    usedItemNames: itemNames.filter((itemName) => usesItem(recipe, itemName)),
    steps: recipe.steps.map(({ text, timerSeconds }) => ({
      text,
      timerSeconds: timerSeconds ?? parseDurationSeconds(text),
    })),
    dietTags: deriveDietTags(recipe),
    source: 'model',
  };
}

/**
 * An item is used when it is an ingredient, or when the model claims it and an ingredient shares a
 * word with it ("baby spinach" for "spinach"). A shared word alone would equate milk and oat milk.
 */
function usesItem(recipe: ReplyRecipe, itemName: string): boolean {
  const normalizedName = normalizeFoodName(itemName);
  const isSameFood = (name: string): boolean => normalizeFoodName(name) === normalizedName;
  const itemWords = tokenizeFoodText(`${itemName} ${normalizedName}`);
  const sharesWord = (name: string): boolean =>
    tokenizeFoodText(name).some((word) => itemWords.includes(word));

  const isClaimed = recipe.usedItemNames.some(isSameFood);
  return recipe.ingredients.some(({ name }) => isSameFood(name) || (isClaimed && sharesWord(name)));
}
