import { MAX_AVOIDED_INGREDIENT_COUNT } from '@crisper/shared';
import { expect, it } from 'vitest';
import { addIngredients, avoidedNamesInputSchema, removeIngredient } from './avoided-ingredients';

const FULL_LIST = Array.from(
  { length: MAX_AVOIDED_INGREDIENT_COUNT },
  (_, index) => `Spice ${index}`,
);

it.each([
  ['  blue   cheese ', ['Blue cheese']],
  ['olives, capers; dill,', ['Olives', 'Capers', 'Dill']],
  ['豆腐、納豆', ['豆腐', '納豆']],
  [' ', []],
])('reads the input %j as %j', (text, expectedNames) => {
  expect(avoidedNamesInputSchema.parse(text)).toEqual(expectedNames);
});

it('rejects a name of more than 60 characters', () => {
  expect(avoidedNamesInputSchema.safeParse('a'.repeat(61)).success).toBe(false);
});

it.each([
  ['Egg', 'EGGS'],
  ['Jalapeño', 'Jalapenos'],
  ['Courgette', 'Zucchini'],
])('keeps one entry when %s is listed and %s is added', (listedName, addedName) => {
  expect(addIngredients([listedName], [addedName])).toEqual([listedName]);
});

it('keeps one entry for a name that is added twice at once', () => {
  expect(addIngredients([], ['Olives', 'Olive'])).toEqual(['Olives']);
});

it('refuses a new name when the list is full', () => {
  expect(addIngredients(FULL_LIST, ['Olives'])).toBeUndefined();
});

it('accepts a listed name when the list is full', () => {
  expect(addIngredients(FULL_LIST, ['Spice 1'])).toEqual(FULL_LIST);
});

it('removes a name in any spelling', () => {
  expect(removeIngredient(['Eggs', 'Soy'], 'Egg')).toEqual(['Soy']);
});
