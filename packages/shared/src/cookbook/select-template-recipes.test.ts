import { describe, expect, it } from 'vitest';
import { type RecipeRequest, recipeResponseSchema } from '../contracts/recipes';
import { findRecipeViolations } from '../diets';
import { selectTemplateRecipes } from './select-template-recipes';

function selectRecipes(overrides: Partial<RecipeRequest> = {}) {
  return selectTemplateRecipes({ itemNames: [], diets: [], cookingStyle: 'quick', ...overrides });
}

function selectTitles(overrides: Partial<RecipeRequest> = {}) {
  return selectRecipes(overrides).map(({ title }) => title);
}

describe('the items', () => {
  it('builds the first recipe around the featured item, though another would use more items', () => {
    const [recipe] = selectRecipes({ itemNames: ['rhubarb', 'spinach', 'chicken', 'mushrooms'] });

    expect(recipe.usedItemNames).toEqual(['rhubarb']);
  });

  it('uses every item of a mixed fridge in one recipe or another', () => {
    const itemNames = ['spinach', 'tomatoes', 'milk', 'chicken', 'strawberries'];

    const usedItemNames = selectRecipes({ itemNames }).flatMap((recipe) => recipe.usedItemNames);

    expect(new Set(usedItemNames)).toEqual(new Set(itemNames));
  });

  it('turns to a later item before it uses the first two a third time', () => {
    const itemNames = ['bell pepper', 'eggplant', 'ground beef', 'cilantro'];

    const recipes = selectRecipes({ itemNames, cookingStyle: 'batch' });

    expect(recipes.flatMap((recipe) => recipe.usedItemNames)).toContain('ground beef');
  });

  it('spells usedItemNames as the request does', () => {
    const [recipe] = selectRecipes({ itemNames: ['BABY  Spinach'] });

    expect(recipe.usedItemNames).toEqual(['BABY  Spinach']);
  });

  it('calls a food what the user calls it', () => {
    const recipesText = JSON.stringify(selectRecipes({ itemNames: ['Zucchini'] }));

    expect(recipesText).toContain('Slice the zucchini');
    expect(recipesText).not.toMatch(/courgette/i);
  });

  it('lists a food once when two items name it', () => {
    const [recipe] = selectRecipes({ itemNames: ['courgettes', 'zucchini'] });

    expect(recipe.ingredients.filter(({ name }) => /courgette|zucchini/.test(name))).toHaveLength(
      1,
    );
  });

  it('adds no frozen form of a food that the user has fresh', () => {
    const recipes = selectRecipes({ itemNames: ['cooked rice', 'peas'] });

    expect(recipes[0].ingredients.map(({ name }) => name)).not.toContain('frozen peas');
  });

  it.each([
    ['a non-food', 'bleach', []],
    ['an unknown food', 'mystery jar', []],
    ['a food that breaks the diet', 'bacon', ['vegetarian']],
  ])('ignores %s', (_description, itemName, diets) => {
    const recipes = selectRecipes({ itemNames: [itemName], diets });

    expect(recipes).toEqual(selectRecipes({ diets }));
  });

  it('cooks from the pantry when there are no items', () => {
    const titles = selectTitles();

    expect(titles).toEqual([
      'Tomato pasta with olives',
      'Potato frittata',
      'Carrot and green bean stir-fry',
    ]);
  });
});

describe('the restrictions', () => {
  it('swaps an ingredient to keep a dish available', () => {
    const [recipe] = selectRecipes({ itemNames: ['pak choi'], diets: ['gluten_free'] });

    expect(recipe.ingredients.map(({ name }) => name)).toContain('tamari');
  });

  it('keeps a dish but leaves out its avoided seasoning', () => {
    const [recipe] = selectRecipes({ avoidedIngredients: ['garlic'] });

    expect(recipe.title).toBe('Tomato pasta with olives');
    expect(JSON.stringify(recipe)).not.toContain('garlic');
  });

  it('gives three recipes to a gluten-free vegan who avoids 30 common ingredients', () => {
    const restrictions = {
      diets: ['vegan', 'gluten_free'],
      avoidedIngredients:
        `onion garlic tomato oil rice nuts soy mushrooms pepper potato carrot lemon
        chilli coriander beans lentils chickpeas sugar salt coconut celery banana apple oats corn peas
        vinegar spinach sesame mustard`.split(/\s+/),
    };

    const recipes = selectRecipes(restrictions);

    expect(recipes.map((recipe) => findRecipeViolations(recipe, restrictions))).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('gives three recipes when the first ingredient on offer is avoided 30 times over', () => {
    const avoidedIngredients = [];
    while (avoidedIngredients.length < 30) {
      avoidedIngredients.push(selectRecipes({ avoidedIngredients })[0].ingredients[0].name);
    }

    const recipes = selectRecipes({ avoidedIngredients });

    expect(recipeResponseSchema.safeParse({ recipes }).success).toBe(true);
  });
});

describe('the household', () => {
  it('serves two by default', () => {
    expect(selectRecipes().map(({ servings }) => servings)).toEqual([2, 2, 2]);
  });

  it('scales the quantities to householdSize', () => {
    const [recipe] = selectRecipes({ itemNames: ['steak'], householdSize: 4 });

    expect(recipe.ingredients).toContainEqual({ name: 'steak', qty: '700 g' });
    expect(recipe.ingredients).toContainEqual({ name: 'garlic', qty: '4 cloves' });
  });

  it.each([
    [2, { name: 'onion', qty: '1' }],
    [4, { name: 'onions', qty: '2' }],
  ])('makes a counted name agree with its count for %i people', (householdSize, ingredient) => {
    const [recipe] = selectRecipes({ itemNames: ['meatballs'], householdSize });

    expect(recipe.ingredients).toContainEqual(ingredient);
  });

  it.each([
    [3, 6],
    [8, 10],
  ])('gives a batch cook with a household of %i a pot for %i', (householdSize, servings) => {
    const [recipe] = selectRecipes({ cookingStyle: 'batch', householdSize });

    expect(recipe.servings).toBe(servings);
  });

  it.each([
    ['quick', 'Beef and carrot stir-fry'],
    ['batch', 'Slow-braised beef with carrots'],
    ['adventurous', 'Beef and carrot noodles'],
  ])('offers the %s cook "%s"', (cookingStyle, title) => {
    expect(selectTitles({ itemNames: ['beef', 'carrots'], cookingStyle })).toContain(title);
  });
});

describe('previousTitles', () => {
  it('gives 18 different titles in six rounds', () => {
    const previousTitles = [];

    for (let round = 0; round < 6; round++) {
      previousTitles.push(...selectTitles({ itemNames: ['spinach', 'carrots'], previousTitles }));
    }

    expect(new Set(previousTitles).size).toBe(18);
  });

  it('repeats the only title that uses the featured item', () => {
    const [title] = selectTitles({ itemNames: ['mussels'], previousTitles: ['Steamed mussels'] });

    expect(title).toBe('Steamed mussels');
  });
});
