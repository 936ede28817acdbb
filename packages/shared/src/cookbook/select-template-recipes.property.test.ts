import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FOOD_CATALOG, findCatalogEntry } from '../catalog';
import {
  COOKING_STYLES,
  DIETS,
  MAX_AVOIDED_INGREDIENT_COUNT,
  MAX_HOUSEHOLD_SIZE,
  MAX_RECIPE_ITEM_COUNT,
  recipeResponseSchema,
} from '../contracts/recipes';
import { AVOIDABLE_GROUP_NAMES, findRecipeViolations, fitsRestrictions } from '../diets';
import { selectTemplateRecipes } from './select-template-recipes';
import { RECIPE_TEMPLATES } from './templates';

const RUN_OPTIONS = { seed: 20270110, numRuns: 200 };

/** Vegan implies vegetarian and dairy-free, so these stand for all 16 combinations. */
const DISTINCT_DIET_COMBINATIONS = [
  [],
  ['vegetarian'],
  ['dairy_free'],
  ['vegetarian', 'dairy_free'],
  ['vegan'],
].flatMap((diets) => [diets, [...diets, 'gluten_free']]);

function isPerishable({ category, aisle, refrigeratedDays = Infinity }) {
  return (
    category !== 'other' || ['bakery', 'dairy', 'deli'].includes(aisle) || refrigeratedDays <= 30
  );
}

const catalogName = fc.constantFrom(
  ...FOOD_CATALOG.flatMap(({ name, aliases }) => [name, ...aliases]),
);
const pantryName = fc.constantFrom(
  ...RECIPE_TEMPLATES.flatMap(({ slots }) => Object.values(slots).flatMap((slot) => slot.defaults)),
);
const itemName = fc.oneof(
  { weight: 8, arbitrary: catalogName },
  { weight: 1, arbitrary: catalogName.map((name) => name.toUpperCase()) },
  { weight: 1, arbitrary: fc.constantFrom('bleach', '豆腐', '{oil}', "Gran's special", '🍅') },
);
const requestWithDiets = fc.record({
  itemNames: fc.array(itemName, { maxLength: MAX_RECIPE_ITEM_COUNT }),
  diets: fc.subarray([...DIETS]),
  cookingStyle: fc.constantFrom(...COOKING_STYLES),
  householdSize: fc.integer({ min: 1, max: MAX_HOUSEHOLD_SIZE }),
});
const avoidedIngredients = fc.array(
  fc.oneof(catalogName, pantryName, fc.constantFrom(...AVOIDABLE_GROUP_NAMES)),
  { maxLength: MAX_AVOIDED_INGREDIENT_COUNT, size: 'max' },
);
const anyRequest = fc.oneof(
  requestWithDiets,
  fc.tuple(requestWithDiets, avoidedIngredients).map(([request, avoided]) => ({
    ...request,
    avoidedIngredients: avoided,
  })),
);

describe('for any fridge and any restrictions', () => {
  it('gives three distinct, well-formed recipes', () => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        const recipes = selectTemplateRecipes(request);

        expect(recipeResponseSchema.parse({ recipes })).toEqual({ recipes });
        expect(new Set(recipes.map(({ title }) => title)).size).toBe(3);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives no recipe with a violation', () => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        const recipes = selectTemplateRecipes(request);

        expect(recipes.flatMap((recipe) => findRecipeViolations(recipe, request))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives the same recipes for the same request', () => {
    fc.assert(
      fc.property(anyRequest, (request) => {
        expect(selectTemplateRecipes(request)).toEqual(selectTemplateRecipes(request));
      }),
      { ...RUN_OPTIONS, numRuns: 30 },
    );
  });
});

describe('a perishable featured item that fits the diets', () => {
  it('is in the first recipe, whatever else is in the fridge', () => {
    fc.assert(
      fc.property(requestWithDiets, (request) => {
        const [featuredName = ''] = request.itemNames;
        const entry = findCatalogEntry(featuredName);
        fc.pre(
          entry !== undefined && isPerishable(entry) && fitsRestrictions(featuredName, request),
        );

        const [recipe] = selectTemplateRecipes(request);

        expect(recipe.usedItemNames).toContain(featuredName);
      }),
      RUN_OPTIONS,
    );
  });

  it.each(DISTINCT_DIET_COMBINATIONS.map((diets) => ({ diets })))(
    'is in the first recipe for every catalog food, with diets $diets',
    ({ diets }) => {
      const foodNames = FOOD_CATALOG.filter(isPerishable)
        .map(({ name }) => name)
        .filter((name) => fitsRestrictions(name, { diets }));

      const unusedNames = foodNames.filter((name) => {
        const [recipe] = selectTemplateRecipes({ itemNames: [name], diets, cookingStyle: 'quick' });
        return !recipe.usedItemNames.includes(name);
      });

      expect(unusedNames).toEqual([]);
    },
  );
});
