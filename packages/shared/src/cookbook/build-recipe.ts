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
import { singularizeName } from './food-names';
import { getCookingProfile } from './foods/cooking-profiles';
import { renderSteps, renderTitle } from './render-text';
import type { FilledSlot, FilledTemplate, RecipeTemplate } from './types';

/** The number of people that the quantities in templates and cooking profiles serve. */
const TEMPLATE_SERVINGS = 2;
const BATCH_MEAL_COUNT = 2;
const MINUTE_INCREMENT = 5;
const AT_MOST_ONE = /^[¼½¾1]$/;

function getServings(template: RecipeTemplate, request: RecipeRequest): number {
  const householdSize = request.householdSize ?? DEFAULT_HOUSEHOLD_SIZE;
  const isBatch = request.cookingStyle === 'batch' && template.styles.includes('batch');
  return isBatch ? Math.min(householdSize * BATCH_MEAL_COUNT, MAX_HOUSEHOLD_SIZE) : householdSize;
}

function formatGrams(grams: number): string {
  if (grams >= 1000) return `${Math.round(grams / 100) / 10} kg`;
  const increment = grams > 100 ? 25 : 10;
  return `${Math.max(1, Math.round(grams / increment)) * increment} g`;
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

/** Makes a counted food's name agree with its scaled count: "½ lemon", but "2 lemons". */
function inflectNames({ slot, foods }: FilledSlot, factor: number): FilledSlot {
  const isSingular =
    typeof slot.amount === 'string' && AT_MOST_ONE.test(scaleQuantity(slot.amount, factor));
  return {
    slot,
    foods: isSingular
      ? foods.map((food) => ({ ...food, name: singularizeName(food.name) }))
      : foods,
  };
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
  const servings = getServings(template, request);
  const factor = servings / TEMPLATE_SERVINGS;
  const slots = Object.fromEntries(
    Object.entries(filledTemplate.slots).map(([key, slot]) => [key, inflectNames(slot, factor)]),
  );
  const filledSlots = Object.values(slots);
  const foods = filledSlots.flatMap((filledSlot) => filledSlot.foods);
  const steps = renderSteps({ template, slots }).map(createStep);
  const timedSeconds = steps.reduce((total, step) => total + (step.timerSeconds ?? 0), 0);
  const totalMinutes = template.untimedMinutes + timedSeconds / 60;

  const recipe = {
    title: renderTitle(filledTemplate),
    minutes: Math.ceil(totalMinutes / MINUTE_INCREMENT) * MINUTE_INCREMENT,
    servings,
    usedItemNames: request.itemNames.filter((_name, index) =>
      foods.some((food) => food.itemIndex === index),
    ),
    ingredients: filledSlots.flatMap((filledSlot) => listIngredients(filledSlot, factor)),
    steps,
  };
  return { ...recipe, dietTags: deriveDietTags(recipe), source: 'template' };
}
