import { expect, it } from 'vitest';
import { deriveDietTags } from './check-recipe';
import { hasUncheckedContent } from './unknown-dishes';

const VEGAN = { diets: ['vegan'] };

function createRecipeWith(name) {
  const ingredients = [name, 'broccoli'].map((ingredientName) => ({ name: ingredientName }));
  return { title: 'Supper', ingredients, steps: [{ text: 'Heat through.' }] };
}

it.each([
  'Leftovers',
  'left-overs',
  'Leftovers from Sunday',
  'leftover curry',
  'Leftover thingy',
  'Vegetable soup',
  'Soups (two tubs)',
  'stir-fry',
  'fried rice',
  'ready meal',
  'Takeaway box',
  'pizza slices',
])('cannot check the content of "%s"', (name) => {
  expect(hasUncheckedContent({ name }, VEGAN)).toBe(true);
});

it.each(['curry powder', 'curry leaves', 'risotto rice', 'leftover rice', 'chilli', 'kohlrabi'])(
  'does not take "%s" for an unknown dish',
  (name) => {
    expect(hasUncheckedContent({ name }, VEGAN)).toBe(false);
  },
);

it('cannot check leftovers that have an unrecognised name', () => {
  expect(hasUncheckedContent({ name: "Gran's special", category: 'leftovers' }, VEGAN)).toBe(true);
});

it('cannot check a dish for avoided ingredients', () => {
  const restrictions = { diets: [], avoidedIngredients: ['nuts'] };

  expect(hasUncheckedContent({ name: 'vegan curry' }, restrictions)).toBe(true);
});

it('has nothing to check without restrictions', () => {
  expect(hasUncheckedContent({ name: 'leftovers' }, { diets: [] })).toBe(false);
});

it('gives no diet tags to a recipe with an unknown dish', () => {
  expect(deriveDietTags(createRecipeWith('leftovers'))).toEqual([]);
});

it('gives the diet tags that the qualifier of a dish covers', () => {
  const expectedTags = ['vegetarian', 'vegan', 'dairy_free'];

  expect(deriveDietTags(createRecipeWith('vegan curry'))).toEqual(expectedTags);
});
