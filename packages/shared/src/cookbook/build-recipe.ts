import {
  DEFAULT_HOUSEHOLD_SIZE,
  MAX_HOUSEHOLD_SIZE,
  type Ingredient,
  type RecipeRequest,
  type RecipeStep,
  type RecipeSuggestion,
} from '../contracts/recipes';
import { deriveDietTags } from '../diets';
import { parseDurationSeconds, scaleQuantity } from '../recipe-text';
import { getCookingProfile } from './foods/cooking-profiles';
import { renderSteps, renderTitle } from './render-text';
import type { FilledSlot, FilledTemplate, RecipeTemplate } from './types';

/** The number of people that the quantities in templates and cooking profiles serve. */
const TEMPLATE_SERVINGS = 2;
const BATCH_MEAL_COUNT = 2;

function getServings(template: RecipeTemplate, request: RecipeRequest): number {
  const householdSize = request.householdSize ?? DEFAULT_HOUSEHOLD_SIZE;
  const isBatch = request.cookingStyle === 'batch' && template.styles.includes('batch');
  return isBatch ? Math.min(householdSize * BATCH_MEAL_COUNT, MAX_HOUSEHOLD_SIZE) : householdSize;
}

function roundUp(value: number, increment: number): number {
  return Math.ceil(value / increment) * increment;
}

function formatGrams(grams: number): string {
  return `${roundUp(grams, grams > 100 ? 25 : 10)} g`;
}

function listIngredients({ slot: { amount }, foods }: FilledSlot, factor: number): Ingredient[] {
  return foods.map((food) => ({
    name: food.name,
    qty:
      typeof amount === 'string'
        ? scaleQuantity(amount, factor)
        : formatGrams(((getCookingProfile(food).grams ?? 0) * amount * factor) / foods.length),
  }));
}

function createStep(text: string): RecipeStep {
  const timerSeconds = parseDurationSeconds(text);
  return timerSeconds === undefined ? { text } : { text, timerSeconds };
}

export function buildRecipe(
  filledTemplate: FilledTemplate,
  request: RecipeRequest,
): RecipeSuggestion {
  const { template } = filledTemplate;
  const filledSlots = Object.values(filledTemplate.slots);
  const foods = filledSlots.flatMap((filledSlot) => filledSlot.foods);
  const servings = getServings(template, request);
  const steps = renderSteps(filledTemplate).map(createStep);
  const timedSeconds = steps.reduce((total, step) => total + (step.timerSeconds ?? 0), 0);

  const recipe = {
    title: renderTitle(filledTemplate),
    minutes: roundUp(template.untimedMinutes + timedSeconds / 60, 5),
    servings,
    usedItemNames: request.itemNames.filter((_name, index) =>
      foods.some((food) => food.itemIndex === index),
    ),
    ingredients: filledSlots.flatMap((filledSlot) =>
      listIngredients(filledSlot, servings / TEMPLATE_SERVINGS),
    ),
    steps,
  };
  return { ...recipe, dietTags: deriveDietTags(recipe), source: 'template' };
}
