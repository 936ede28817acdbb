import { describe, expect, it } from 'vitest';

import type { DietaryRestrictions } from '../contracts/recipes';
import { deriveDietTags, findRecipeViolations } from '.';

const STRICTEST: DietaryRestrictions = { diets: ['vegan', 'gluten_free'] };

function createRecipe({ title = 'Supper', ingredients = ['carrots'], steps = ['Serve.'] }) {
  return {
    title,
    ingredients: ingredients.map((name) => ({ name, qty: '1' })),
    steps: steps.map((text) => ({ text })),
  };
}

describe('findRecipeViolations', () => {
  it('finds honey in a recipe that calls itself vegan', () => {
    const recipe = createRecipe({
      title: 'Vegan glazed carrots',
      ingredients: ['carrots', 'Runny honey'],
    });

    expect(findRecipeViolations(recipe, { diets: ['vegan'] })).toEqual(['Runny honey']);
  });

  it('finds a non-food with no restriction at all', () => {
    const recipe = createRecipe({ ingredients: ['carrots', 'bleach'] });

    expect(findRecipeViolations(recipe, { diets: [] })).toEqual(['bleach']);
  });

  it('finds a food that only the title names', () => {
    const recipe = createRecipe({ title: 'Chicken and carrot soup' });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual(['chicken']);
  });

  it.each([
    ['Finish with a knob of butter.', 'butter'],
    ['Butter the dish.', 'butter'],
    ['Serve with crusty bread.', 'bread'],
    ['Pile on toast.', 'toast'],
    ['Serve with salad and toast for dipping.', 'toast'],
    ['Top with berries and cream for dessert.', 'cream'],
    ['Brown the mince.', 'mince'],
    ['Add the vegan spread and honey.', 'honey'],
    ['Add the ribs and brown well.', 'rib'],
  ])('finds the food that "%s" brings in', (step, expectedTerm) => {
    const recipe = createRecipe({ steps: [step] });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual([expectedTerm]);
  });

  it.each([
    ['gluten-free pasta', 'Boil the pasta.'],
    ['gluten-free penne', 'Drain the pasta.'],
    ['rice noodles', 'Soak the noodles.'],
    ['almond milk', 'Warm the milk.'],
    ['vegan cheddar', 'Scatter the cheese on top.'],
    ['vegetable stock', 'Pour in the stock.'],
    ['gluten-free bread', 'Spoon over the toast.'],
    ['gram flour', 'Whisk the flour to a smooth batter.'],
    ['kale', 'Strip the leaves from the ribs.'],
  ])('reads a step as referring to the listed %s', (ingredient, step) => {
    const recipe = createRecipe({ ingredients: [ingredient], steps: [step] });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual([]);
  });

  it.each([
    ['peanut butter', 'Add a knob of butter.', 'butter'],
    ['butter beans', 'Melt the butter.', 'butter'],
    ['vegan cheddar', 'Top with parmesan.', 'parmesan'],
    ['almond milk', 'Thin with whole milk.', 'whole milk'],
    ['vegetable stock', 'Add chicken stock.', 'chicken'],
  ])('does not let the listed %s excuse "%s"', (ingredient, step, expectedTerm) => {
    const recipe = createRecipe({ ingredients: [ingredient], steps: [step] });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual([expectedTerm]);
  });

  it.each([
    'Toast the seeds.',
    'Add the cumin and toast for 1 minute.',
    'Finely mince the garlic.',
    'Peel and chop.',
    'Roll into walnut-sized balls.',
    'Poke holes in the top and wrap in foil.',
    'Fish out the bay leaf.',
    'Pulse until it resembles coarse breadcrumbs.',
    'Line a loaf tin.',
    'Wash your hands with soap.',
    'Cut into batons.',
  ])('finds no food in "%s"', (step) => {
    const recipe = createRecipe({ steps: [step] });

    expect(findRecipeViolations(recipe, { ...STRICTEST, avoidedIngredients: ['nuts'] })).toEqual(
      [],
    );
  });

  it.each([
    ['Banana pancakes', 'Flip the pancakes.'],
    ['Rice pudding', 'Stir until the pudding is thick.'],
    ['Cauliflower steaks', 'Turn the steaks.'],
  ])('judges the home-made dish "%s" by its ingredients', (title, step) => {
    const recipe = createRecipe({ title, steps: [step] });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual([]);
  });

  it('does not assume that an accompaniment in the title is home-made', () => {
    const recipe = createRecipe({ title: 'Baked apples with custard' });

    expect(findRecipeViolations(recipe, STRICTEST)).toEqual(['custard']);
  });

  it('finds an avoided ingredient in a step', () => {
    const recipe = createRecipe({ steps: ['Garnish with cilantro.'] });

    const violations = findRecipeViolations(recipe, {
      diets: [],
      avoidedIngredients: ['coriander'],
    });

    expect(violations).toEqual(['cilantro']);
  });

  it('reports an ingredient once when the steps name it too', () => {
    const recipe = createRecipe({ ingredients: ['Red onions'], steps: ['Slice the onions.'] });

    const violations = findRecipeViolations(recipe, { diets: [], avoidedIngredients: ['onion'] });

    expect(violations).toEqual(['Red onions']);
  });
});

describe('deriveDietTags', () => {
  it.each([
    [
      ['carrots', 'rice'],
      ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'],
    ],
    [
      ['eggs', 'feta'],
      ['vegetarian', 'gluten_free'],
    ],
    [['chicken', 'soy sauce'], ['dairy_free']],
    [['bacon', 'pasta', 'cream'], []],
  ])('tags a recipe of %j as %j', (ingredients, expectedTags) => {
    expect(deriveDietTags(createRecipe({ ingredients }))).toEqual(expectedTags);
  });

  it('takes a food that only a step names into account', () => {
    const recipe = createRecipe({ steps: ['Serve with naan.'] });

    expect(deriveDietTags(recipe)).toEqual(['vegetarian']);
  });
});
