import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCatalogEntry, normalizeFoodName } from '../../catalog';
import { DIETS } from '../../contracts/recipes';
import { findRecipeViolations, fitsRestrictions } from '../../diets';
import { buildRecipe } from '../build-recipe';
import { fillTemplate } from '../fill-template';
import { shortenName } from '../food-names';
import { RECIPE_TEMPLATES } from '.';

const MAX_STEP_LENGTH = 180;
const DURATION = /(\d+) (second|minute|hour)/g;
const SECONDS_BY_UNIT = { second: 1, minute: 60, hour: 3600 };

const SAFE_TEMPERATURES = [
  [
    /^(chicken( breasts| thighs| drumsticks| wings)?|whole chicken|turkey( mince)?|duck)$/,
    /74°C\/165°F/,
  ],
  [/^(leftovers|curry|soup|stew|pizza|lasagne|takeaway|cooked rice|gravy)$/, /74°C\/165°F/],
  [
    /^(eggs?|egg (white|yolk)s?|(beef|pork|lamb) mince|sausages|burgers|liver)$/,
    /7[14]°C\/16[05]°F/,
  ],
  [/^(beef|steak|pork|lamb|(pork|lamb) chops|fish|cod|salmon|prawns|mussels)$/, /(63|71|74)°C/],
];

function buildSample(template, itemNames, diets) {
  const request = { itemNames, diets, cookingStyle: 'quick' };
  const isAllowed = (name) => fitsRestrictions(name, request);
  const items = itemNames
    .map((name, itemIndex) => ({ name, normalizedName: normalizeFoodName(name), itemIndex }))
    .filter(({ name }) => isAllowed(name));
  const filledTemplate = fillTemplate(template, items, isAllowed);
  return filledTemplate ? [{ ...buildRecipe(filledTemplate, request), request }] : [];
}

/** Fills `template` from the pantry, with each food that it takes, and with random fridges. */
function buildSamples(template) {
  const slots = Object.values(template.slots);
  const acceptedNames = [...new Set(slots.flatMap(({ accepts }) => accepts))].filter(
    findCatalogEntry,
  );
  const essentialNames = slots
    .filter(({ defaults, isOptional }) => defaults.length === 0 && !isOptional)
    .map(({ accepts }) => accepts[0]);
  const fridges = fc.sample(
    fc.tuple(
      fc.shuffledSubarray(acceptedNames, { maxLength: Math.min(4, acceptedNames.length) }),
      fc.subarray([...DIETS]),
    ),
    { seed: 20270110, numRuns: 20 },
  );
  return [
    ...[[], ...DIETS.map((diet) => [diet])].map((diets) => [[], diets]),
    ...acceptedNames.map((name) => [[name], []]),
    ...fridges,
  ].flatMap(([names, diets]) =>
    buildSample(template, [...new Set([...names, ...essentialNames])], diets),
  );
}

const samples = RECIPE_TEMPLATES.flatMap(buildSamples);
const steps = samples.flatMap((recipe) => recipe.steps);

function listTitles(recipes) {
  return recipes.map(({ title }) => title);
}

function joinSteps(recipe) {
  return recipe.steps.map(({ text }) => text).join(' ');
}

describe('the cookbook', () => {
  it('has at least 36 templates', () => {
    expect(RECIPE_TEMPLATES.length).toBeGreaterThanOrEqual(36);
  });

  it('has at least 12 templates that fit all diets at once, with an empty fridge', () => {
    const recipes = RECIPE_TEMPLATES.flatMap((template) => buildSample(template, [], [...DIETS]));

    expect(recipes.length).toBeGreaterThanOrEqual(12);
  });

  it('accepts only foods that the catalog or the pantry has', () => {
    const unknownNames = RECIPE_TEMPLATES.flatMap(({ slots }) => Object.values(slots)).flatMap(
      ({ accepts, defaults }) =>
        accepts.filter((name) => !defaults.includes(name) && !findCatalogEntry(name)),
    );

    expect(unknownNames).toEqual([]);
  });
});

describe('a filled template', () => {
  it('has no wording that breaks the diets it was filled for', () => {
    const recipes = samples.filter(
      (recipe) => findRecipeViolations(recipe, recipe.request).length > 0,
    );

    expect(listTitles(recipes)).toEqual([]);
  });

  it('has 4 to 7 steps', () => {
    const recipes = samples.filter((recipe) => recipe.steps.length < 4 || recipe.steps.length > 7);

    expect(listTitles(recipes)).toEqual([]);
  });

  it('has steps that fit a phone screen in large type', () => {
    expect(steps.filter(({ text }) => text.length > MAX_STEP_LENGTH)).toEqual([]);
  });

  it('has one timer for each step that states a duration, equal to that duration', () => {
    const mismatchedSteps = steps.filter(({ text, timerSeconds }) => {
      const durations = [...text.matchAll(DURATION)].map(
        ([, count, unit]) => count * SECONDS_BY_UNIT[unit],
      );
      return durations.length > 1 || durations[0] !== timerSeconds;
    });

    expect(mismatchedSteps).toEqual([]);
  });

  it('has a quantity for every ingredient', () => {
    const ingredients = samples.flatMap((recipe) => recipe.ingredients);

    expect(ingredients.filter(({ qty }) => /^0 |^$/.test(qty))).toEqual([]);
  });

  it('uses every ingredient in a step', () => {
    const unusedIngredients = samples.flatMap((recipe) =>
      recipe.ingredients
        .map(({ name }) => (name === 'salt and black pepper' ? 'season' : shortenName(name)))
        .filter(
          (name) =>
            !new RegExp(name === 'salt' ? 'salt|season' : name, 'i').test(joinSteps(recipe)),
        )
        .map((name) => `${name} in ${recipe.title}`),
    );

    expect(unusedIngredients).toEqual([]);
  });

  it.each(SAFE_TEMPERATURES)('cooks %s to %s', (foodPattern, temperaturePattern) => {
    const recipes = samples.filter(({ ingredients }) =>
      ingredients.some(({ name }) => foodPattern.test(name)),
    );

    const unsafeRecipes = recipes.filter((recipe) => !temperaturePattern.test(joinSteps(recipe)));

    expect(recipes).not.toEqual([]);
    expect(listTitles(unsafeRecipes)).toEqual([]);
  });
});
