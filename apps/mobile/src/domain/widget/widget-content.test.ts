import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE, TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { addCalendarDays, createMoment, toTimestamp } from '../dates';
import { getWidgetContent, getWidgetTimeline } from './widget-content';
import { createWidgetSnapshot } from './widget-snapshot';

function getContentOn(date, items) {
  return getWidgetContent(createWidgetSnapshot(items, TEST_DATE), date);
}

describe('getWidgetContent', () => {
  it('offers a scan when there are no items', () => {
    expect(getContentOn(TEST_DATE, [])).toMatchObject({
      title: 'Scan your fridge',
      url: 'crisper://scan',
    });
  });

  it('shows the item with the fewest days, then the lowest score', () => {
    const items = [
      createFoodItem({ name: 'Apple', daysLeft: 3, freshnessScore: 10 }),
      createFoodItem({ name: 'Milk', daysLeft: 2, freshnessScore: 80 }),
      createFoodItem({ name: 'spinach', daysLeft: 2, freshnessScore: 40 }),
    ];

    expect(getContentOn(TEST_DATE, items).title).toBe('Spinach');
  });

  it('leaves out frozen items', () => {
    const items = [createFoodItem({ frozenAt: TEST_TIME })];

    expect(getContentOn(TEST_DATE, items).title).toBe('Scan your fridge');
  });

  it.each([
    [-2, 'use_today', 'Past estimate', '0 days left'],
    [1, 'use_today', 'Use today', '1 day left'],
    [3, 'use_soon', 'Use soon', '3 days left'],
    [30, 'fresh', 'Fresh', '30 days left'],
    [31, 'fresh', 'Fresh', '30+ days left'],
  ])('describes an expiry in %i days', (daysLeft, tone, status, detail) => {
    const items = [createFoodItem({ daysLeft })];

    expect(getContentOn(TEST_DATE, items)).toMatchObject({ tone, status, detail });
  });

  it('links to Recipes with the item', () => {
    const items = [createFoodItem({ id: 'a&b' })];

    expect(getContentOn(TEST_DATE, items).url).toBe('crisper://recipes?itemId=a%26b');
  });

  it('shows 1 day for an item that had 2 when the app was closed the day before', () => {
    const items = [createFoodItem({ daysLeft: 2 })];

    expect(getContentOn('2027-01-11', items).detail).toBe('1 day left');
  });
});

describe('getWidgetTimeline', () => {
  it('changes at local midnight across daylight saving', () => {
    const moment = createMoment(Date.parse('2027-03-13T15:00Z'), 'America/New_York');

    const timeline = getWidgetTimeline([createFoodItem({ estimatedExpiry: '2027-03-15' })], moment);

    expect(timeline.map(({ startsAt, content }) => [startsAt, content.detail])).toEqual([
      [moment.now, '2 days left'],
      [Date.parse('2027-03-14T05:00Z'), '1 day left'],
      [Date.parse('2027-03-15T04:00Z'), '0 days left'],
    ]);
  });

  it('shows on any later day what the app would show from all its items', () => {
    const fridgeArbitrary = fc.uniqueArray(
      fc.record({ daysLeft: fc.integer({ min: -5, max: 70 }), freshnessScore: fc.nat(100) }),
      { selector: (fields) => fields.freshnessScore, maxLength: 8 },
    );

    const property = fc.property(fridgeArbitrary, fc.nat(80), (fridge, dayCount) => {
      const items = fridge.map((fields) => createFoodItem(fields));
      const date = addCalendarDays(TEST_DATE, dayCount);
      const noon = toTimestamp(date, '12:00', TEST_TIME_ZONE);

      const timeline = getWidgetTimeline(
        createWidgetSnapshot(items, TEST_DATE),
        createMoment(TEST_TIME, TEST_TIME_ZONE),
      );

      const currentEntry = timeline.findLast(({ startsAt }) => startsAt <= noon);
      expect(currentEntry.content).toEqual(getWidgetContent(items, date));
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
