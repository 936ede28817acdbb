import { describe, expect, it } from 'vitest';
import { createResolvedItems, createScans } from '../../../../../dev/fixtures/progress';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { createMoment } from '../../domain/dates';
import { resolveItems } from '../items';
import { undoNotice } from '../notices';
import { loadProgress } from './queries';

function readProgress(context, now = TEST_TIME, timeZone = TEST_TIME_ZONE) {
  return context.database.read((connection) =>
    loadProgress(connection, createMoment(now, timeZone)),
  );
}

async function computeProgress(records, now, timeZone) {
  return readProgress(await createTestContext(records), now, timeZone);
}

describe('streak', () => {
  it.each([
    ['is 0 before the first scan', {}, 0],
    ['counts from the first scan', { scans: createScans(3, 9) }, 9],
    [
      'counts from the last discard',
      { scans: createScans(3, 9), foodItems: createResolvedItems(1, 'discarded', 4) },
      4,
    ],
    [
      'ignores a deleted item',
      { scans: createScans(3, 9), foodItems: [createFoodItem({ status: 'deleted' })] },
      9,
    ],
    [
      'ignores an unconfirmed scan',
      { scans: [createScan({ status: 'pending', takenAt: TEST_TIME - DAY_MS })] },
      0,
    ],
    [
      'is not negative after the clock is set back',
      { scans: [createScan({ takenAt: TEST_TIME + 2 * DAY_MS })] },
      0,
    ],
  ])('%s', async (_, records, expectedDays) => {
    expect((await computeProgress(records)).streakDays).toBe(expectedDays);
  });

  it.each([
    ['2027-03-13T23:59:00-05:00', 0],
    ['2027-03-14T00:00:00-05:00', 1],
    ['2027-03-14T23:59:00-04:00', 1],
    ['2027-03-15T00:00:00-04:00', 2],
    ['2027-11-07T23:59:00-05:00', 239],
    ['2027-11-08T00:00:00-05:00', 240],
  ])('gains one per calendar day across daylight saving: %s is day %i', async (time, dayCount) => {
    const scans = [createScan({ takenAt: Date.parse('2027-03-13T18:00:00-05:00') })];

    const progress = await computeProgress({ scans }, Date.parse(time), 'America/New_York');

    expect(progress.streakDays).toBe(dayCount);
  });
});

describe('FreshScore', () => {
  it('is 50 without data', async () => {
    expect((await computeProgress({})).freshScore).toBe(50);
  });

  it('is the rounded share of used items in today and the 29 days before', async () => {
    const foodItems = [
      ...createResolvedItems(2, 'used', 0),
      ...createResolvedItems(1, 'discarded', 29),
      ...createResolvedItems(5, 'discarded', 30),
      createFoodItem({ status: 'deleted' }),
    ];

    expect((await computeProgress({ foodItems })).freshScore).toBe(67);
  });

  it('is charted at the end of each week, from the week of the first scan', async () => {
    const foodItems = [
      ...createResolvedItems(1, 'discarded', 28),
      ...createResolvedItems(1, 'used', 20),
      ...createResolvedItems(2, 'used', 7),
    ];
    const wednesday = TEST_TIME + 3 * DAY_MS;

    const progress = await computeProgress({ scans: createScans(1, 36), foodItems }, wednesday);

    expect(progress.weeklyScores).toEqual([
      { date: '2026-11-29', score: null },
      { date: '2026-12-06', score: 50 },
      { date: '2026-12-13', score: 0 },
      { date: '2026-12-20', score: 0 },
      { date: '2026-12-27', score: 50 },
      { date: '2027-01-03', score: 75 },
      { date: '2027-01-10', score: 75 },
      { date: '2027-01-13', score: 100 },
    ]);
  });
});

it('restores the streak and the FreshScore when a discard is undone', async () => {
  const item = createFoodItem();
  const context = await createTestContext({
    scans: createScans(1, 5),
    foodItems: [item, ...createResolvedItems(3, 'used', 2)],
  });
  await resolveItems(context, [item.id], 'discarded');

  await undoNotice(context);

  expect(await readProgress(context)).toMatchObject({ streakDays: 5, freshScore: 100 });
});

it('ranks the three most discarded foods of 90 days, counting synonyms as one', async () => {
  const foodItems = [
    ['Zucchini', 2, 9],
    ['Courgettes', 1, 3],
    ['Milk', 2, 8],
    ['Ham', 1, 7],
    ['Basil', 1, 2],
    ['Bread', 9, 90],
  ].flatMap(([name, itemCount, daysAgo]) =>
    createResolvedItems(itemCount, 'discarded', daysAgo, { name }),
  );

  const { mostDiscardedFoods } = await computeProgress({ foodItems });

  expect(mostDiscardedFoods).toMatchObject([
    { name: 'Courgettes', discardCount: 3 },
    { name: 'Milk', discardCount: 2 },
    { name: 'Basil', discardCount: 1 },
  ]);
});
