import { expect, it } from 'vitest';
import { resolveItem } from './resolve-item';

it.each([
  ['Baby spinach leaves', 'spinach'],
  ['Sliced mushrooms', 'mushroom'],
  ['Half an onion', 'onion'],
  ['Organic boneless chicken thighs', 'chicken thigh'],
  ['Leftover rice', 'cooked rice'],
  ['Leftover chicken', 'cooked chicken'],
  ['Leftover curry', 'curry'],
  ['Leftover tomato soup', 'soup'],
])('cooks %s as %s', (itemName, expectedName) => {
  expect(resolveItem(itemName).normalizedName).toBe(expectedName);
});

it.each([
  ['Chocolate milk', 'milk'],
  ['Pickled onions', 'onion'],
  ['Leftover salmon', 'salmon'],
])('does not cook %s as %s', (itemName, otherName) => {
  expect(resolveItem(itemName).normalizedName).not.toBe(otherName);
});

it("keeps a dish's full name, which the diet check reads", () => {
  expect(resolveItem('Chicken curry').name).toBe('chicken curry');
});
