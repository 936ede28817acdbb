import { expect, it } from 'vitest';
import { createResolvedItems, createScans } from '../../../../../dev/fixtures/progress';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { findPersonality } from '../../database/repositories/progress';
import { commit } from '../commit';
import { updatePersonality } from './personality';

const createUsedItems = (itemCount) => createResolvedItems(itemCount, 'used', 0);
const createCookedItems = (itemCount) =>
  createResolvedItems(itemCount, 'used', 0, { usedInCookingMode: true });
const createEarlyDiscards = (itemCount) =>
  createResolvedItems(itemCount, 'discarded', 0, { firstSeenAt: TEST_TIME });
const createItems = (itemCount, status) =>
  Array.from({ length: itemCount }, () => createFoodItem({ status }));

async function computePersonality(records, timeZone) {
  const context = await createTestContext({ scans: createScans(15), ...records });
  if (timeZone) context.services.clock.timeZone = timeZone;
  await commit(context, updatePersonality);
  return context.database.read(findPersonality);
}

it('stays locked at 14 confirmed scans and an unconfirmed one', async () => {
  const scans = [...createScans(14), createScan({ status: 'analysed' })];

  expect(await computePersonality({ scans })).toBeUndefined();
});

it.each([
  ['no items', [], 'snacker'],
  ['40% cooked', [createCookedItems(2), createUsedItems(3)], 'meal_prepper'],
  ['39% cooked', [createCookedItems(39), createUsedItems(61)], 'snacker'],
  ['30% discarded early', [createEarlyDiscards(3), createItems(7, 'active')], 'impulse_buyer'],
  ['29% discarded early', [createEarlyDiscards(29), createItems(71, 'active')], 'snacker'],
  ['late discards', [createResolvedItems(5, 'discarded', 0)], 'snacker'],
  ['many deleted items', [createEarlyDiscards(1), createItems(9, 'deleted')], 'impulse_buyer'],
  ['both habits', [createCookedItems(1), createEarlyDiscards(9)], 'meal_prepper'],
])('classifies a household with %s', async (_, itemGroups, expectedType) => {
  const personality = await computePersonality({ foodItems: itemGroups.flat() });

  expect(personality.type).toBe(expectedType);
});

it.each([
  ['2027-01-06T00:10:00-08:00', '2027-01-08T23:50:00-08:00', 'impulse_buyer'],
  ['2027-01-05T23:50:00-08:00', '2027-01-08T00:10:00-08:00', 'snacker'],
])('counts local calendar days from %s to %s', async (firstSeen, discarded, expectedType) => {
  const item = createFoodItem({
    status: 'discarded',
    firstSeenAt: Date.parse(firstSeen),
    resolvedAt: Date.parse(discarded),
  });

  const personality = await computePersonality({ foodItems: [item] }, 'America/Los_Angeles');

  expect(personality.type).toBe(expectedType);
});

it.each([
  [19, { scanCount: 15, type: 'snacker', isCelebrated: true }],
  [20, { scanCount: 20, type: 'meal_prepper', isCelebrated: true }],
])('at %i scans, after a change of habit, stores %j', async (scanCount, expectedPersonality) => {
  const personality = await computePersonality({
    scans: createScans(scanCount),
    foodItems: createCookedItems(1),
    fridgePersonalities: [{ scanCount: 15, type: 'snacker', isCelebrated: true }],
  });

  expect(personality).toEqual(expectedPersonality);
});
