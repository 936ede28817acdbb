import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE } from '../../../../../dev/fixtures/time';
import { getAlertText } from './alert-text';

it.each([
  [['spinach'], 'Spinach will need using by Tuesday'],
  [['Eggs'], 'Eggs will need using by Tuesday'],
  [['Spinach', 'Milk'], 'Spinach and Milk need using by Tuesday'],
  [['Spinach', 'Milk', 'Eggs'], 'Spinach and 2 more need using by Tuesday'],
  [['Milk', 'milk'], 'Milk will need using by Tuesday'],
])('names %j and the day', (names, expectedTitle) => {
  const items = names.map((name) => createFoodItem({ name, daysLeft: 2 }));

  expect(getAlertText(items, TEST_DATE).title).toBe(expectedTitle);
});

it.each([0, -1])('says to check an item that has %i days left on the alert date', (daysLeft) => {
  const chicken = createFoodItem({ name: 'Chicken', daysLeft });

  expect(getAlertText([chicken], TEST_DATE).title).toBe('Time to check Chicken');
});

it('names the food that still has time below the food to check', () => {
  const chicken = createFoodItem({ name: 'Chicken', daysLeft: 0 });
  const milk = createFoodItem({ name: 'Milk', daysLeft: 2 });

  expect(getAlertText([chicken, milk], TEST_DATE)).toEqual({
    title: 'Time to check Chicken',
    body: 'The estimate has run out, so have a look before you cook. Milk will need using by Tuesday.',
  });
});
