import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE, TEST_TIME } from '../../../../../dev/fixtures/time';
import { groupItems } from '../../domain/items/home-rows';
import { getPipAdvice } from './pip-advice';

function getMessage(itemOverrides, lastScanDate = TEST_DATE) {
  const items = itemOverrides.map((overrides) => createFoodItem(overrides));
  return getPipAdvice(groupItems(items, TEST_DATE), lastScanDate, TEST_DATE).message;
}

it('names the food to use today', () => {
  const message = getMessage([
    { name: 'Spinach', daysLeft: 1 },
    { name: 'Raspberries', daysLeft: 1 },
    { name: 'Milk', daysLeft: 2 },
  ]);

  expect(message).toBe("Today's the day for the spinach and raspberries.");
});

it('asks for a check instead of recommending food that is past its estimate', () => {
  expect(getMessage([{ name: 'Chicken', daysLeft: 0 }])).toBe('Time to check on the chicken.');
});

it('does not recommend food that looked spoiled', () => {
  expect(getMessage([{ name: 'Spinach', daysLeft: 1, freshnessScore: 10 }])).toBe(
    'The spinach looked spoiled. Best not to cook with that.',
  );
});

it('writes a described food in lower case', () => {
  expect(getMessage([{ name: 'Leftover curry', daysLeft: 1 }])).toMatch('the leftover curry.');
});

it('keeps the capitals of a name outside the catalog', () => {
  expect(getMessage([{ name: 'Yakult', daysLeft: 2 }])).toBe('Nothing urgent. Next up: Yakult.');
});

it('asks for a scan after a week without one', () => {
  expect(getMessage([{ daysLeft: 1 }], '2027-01-03')).toMatch(/last scan was 7 days ago/);
});

it('does not treat frozen food as urgent', () => {
  expect(getMessage([{ daysLeft: 0, frozenAt: TEST_TIME }])).toMatch(/in the freezer/);
});
