import { describe, expect, it } from 'vitest';
import { createSession } from '../../../../../dev/fixtures/cooking';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE, TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { createMoment } from '../dates';
import { createLeftoversItem, listFinishItems } from './finish';

describe('listFinishItems', () => {
  it('lists the linked item, not another pack of the same food', () => {
    const packs = [createFoodItem({ daysLeft: 1 }), createFoodItem({ daysLeft: 5 })];

    const items = listFinishItems(createSession({ usesItemIds: [packs[1].id] }), packs, TEST_DATE);

    expect(items).toEqual({ recipeItems: [packs[1]], otherItems: [] });
  });

  it('takes the most urgent item of the same name when the linked one is gone', () => {
    const packs = [5, 1].map((daysLeft) => createFoodItem({ name: 'tomato', daysLeft }));

    const items = listFinishItems(createSession({ usesItemIds: ['gone'] }), packs, TEST_DATE);

    expect(items.recipeItems).toEqual([packs[1]]);
  });

  it('does not match a frozen item by name', () => {
    const frozenSpinach = createFoodItem({ frozenAt: TEST_TIME });

    expect(listFinishItems(createSession(), [frozenSpinach], TEST_DATE).recipeItems).toEqual([]);
  });

  it('lists the other ingredients in stock separately', () => {
    const [eggs, milk] = ['Eggs', 'Milk'].map((name) => createFoodItem({ name }));

    const items = listFinishItems(createSession(), [eggs, milk], TEST_DATE);

    expect(items).toEqual({ recipeItems: [], otherItems: [eggs] });
  });
});

it.each([
  ['Chicken curry', 'Chicken curry leftovers'],
  ['Leftover rice fritters', 'Leftover rice fritters'],
  [
    'Slow-roasted lamb shoulder with rosemary potatoes and charred spring greens',
    'Slow-roasted lamb shoulder with rosemary potatoes and',
  ],
])('names the leftovers of "%s" "%s"', (title, expectedName) => {
  const moment = createMoment(TEST_TIME, TEST_TIME_ZONE);

  expect(createLeftoversItem('id', title, moment).name).toBe(expectedName);
});
