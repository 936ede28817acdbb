import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { searchItems } from './search';

const items = ['Crème fraîche', 'Courgettes', 'Raspberries', 'Молоко'].map((name) =>
  createFoodItem({ name }),
);

it.each([
  ['  CREME ', ['Crème fraîche']],
  ['zucchini', ['Courgettes']],
  ['berri', ['Raspberries']],
  ['raspberry', ['Raspberries']],
  ['мол', ['Молоко']],
  ['%', []],
])('finds the items for "%s"', (searchText, expectedNames) => {
  expect(searchItems(items, searchText).map((item) => item.name)).toEqual(expectedNames);
});
