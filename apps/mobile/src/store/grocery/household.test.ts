import { beforeAll, describe, expect, it } from 'vitest';
import { createProfile } from '../../../../../dev/fixtures/records';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { readGroceryList } from '../../../../../dev/testing/read-grocery-list';
import { scanFoods } from '../../../../../dev/testing/scan-foods';
import { resolveItems } from '../items';
import { loadProgress } from '../progress/queries';
import { addGroceryEntries, addTypedEntry } from './add-entries';
import { checkEntry } from './entries';

const HOUR_MS = 3_600_000;
const SIMULATION_TIMEOUT_MS = 60_000;

// Day 0 is a Sunday, and the household shops on Sundays and Wednesdays.
const DAYS = Array.from({ length: 8 * 7 }, (_, day) => day);
const LAST_DAY = DAYS.length - 1;
const SHOPPING_DAYS = DAYS.filter((day) => day % 7 === 0 || day % 7 === 3);

/** A pack that lasts `lifetimeDays` is finished that evening, which can be after the next shop. */
const HABITS = [
  { name: 'Milk', isBoughtOn: () => true, lifetimeDays: 2 },
  { name: 'Yoghurt', isBoughtOn: () => true, lifetimeDays: 4 },
  { name: 'Eggs', isBoughtOn: (day) => day % 7 === 0, lifetimeDays: 7 },
  { name: 'Cheddar', isBoughtOn: (day) => day % 14 === 0, lifetimeDays: 14 },
  { name: 'Spinach', isBoughtOn: (day) => day % 7 === 3, lifetimeDays: 5, wastedDays: [3, 10, 38] },
  { name: 'Salmon', isBoughtOn: (day) => day === 17, lifetimeDays: 2, wastedDays: [17] },
];

const PACKS = HABITS.flatMap(({ name, isBoughtOn, lifetimeDays, wastedDays = [] }) =>
  SHOPPING_DAYS.filter(isBoughtOn).map((boughtDay) => ({
    name,
    boughtDay,
    finishedDay: boughtDay + lifetimeDays,
    status: wastedDays.includes(boughtDay) ? 'discarded' : 'used',
  })),
);

/** The model reports packs of one food as one entry. */
function listVisibleNames(day) {
  const packs = PACKS.filter((pack) => pack.boughtDay <= day && day <= pack.finishedDay);
  return [...new Set(packs.map((pack) => pack.name))];
}

async function buyPacks(context, day) {
  const { suggested } = await readGroceryList(context);
  for (const { name } of PACKS.filter((pack) => pack.boughtDay === day)) {
    const suggestion = suggested.find((candidate) => candidate.name === name);
    if (suggestion) await addGroceryEntries(context, [suggestion]);
    else await addTypedEntry(context, { name });
  }
  const listInShop = await readGroceryList(context);
  for (const entry of listInShop.toBuy) await checkEntry(context, entry.id);
  return listInShop;
}

async function finishPacks(context, day) {
  for (const { name, status } of PACKS.filter((pack) => pack.finishedDay === day)) {
    const [oldestItem] = context.store
      .getState()
      .activeItems.filter((item) => item.name === name)
      .sort((first, second) => first.firstSeenAt - second.firstSeenAt);
    await resolveItems(context, [oldestItem.id], status);
  }
}

/** Returns what the app showed on each day. */
async function simulateHousehold() {
  const context = await createTestContext({
    profiles: [createProfile({ shoppingFrequency: 'twice_weekly' })],
  });
  const { clock } = context.services;
  const snapshots = [];
  for (const day of DAYS) {
    clock.now = TEST_TIME + day * DAY_MS;
    const morningList = await readGroceryList(context);
    const listInShop = await buyPacks(context, day);
    clock.now += HOUR_MS;
    if (SHOPPING_DAYS.includes(day)) await scanFoods(context, listVisibleNames(day));
    const listAfterShop = await readGroceryList(context);
    clock.now += 8 * HOUR_MS;
    await finishPacks(context, day);
    const progress = await context.database.read((connection) =>
      loadProgress(connection, clock.getMoment()),
    );
    snapshots.push({ morningList, listInShop, listAfterShop, progress });
  }
  return snapshots;
}

function isStapleWithKnownGap({ name, boughtDay }) {
  const scanDays = SHOPPING_DAYS.filter(
    (day) => day < boughtDay && listVisibleNames(day).includes(name),
  );
  const earlierPacks = PACKS.filter((pack) => pack.name === name && pack.boughtDay < boughtDay);
  return scanDays.length >= 3 && earlierPacks.length >= 2;
}

function getExpectedStreak(day) {
  const discards = PACKS.filter((pack) => pack.status === 'discarded' && pack.finishedDay <= day);
  return day - Math.max(0, ...discards.map((pack) => pack.finishedDay));
}

function getExpectedFreshScore(day) {
  const packs = PACKS.filter((pack) => day - 30 < pack.finishedDay && pack.finishedDay <= day);
  const usedPacks = packs.filter((pack) => pack.status === 'used');
  return packs.length === 0 ? 50 : Math.round((100 * usedPacks.length) / packs.length);
}

describe('a household that shops twice a week for eight weeks', () => {
  let snapshots;

  beforeAll(async () => {
    snapshots = await simulateHousehold();
  }, SIMULATION_TIMEOUT_MS);

  it.each(['Milk', 'Yoghurt', 'Eggs', 'Cheddar', 'Spinach'])(
    'gets %s suggested before each purchase, once a gap is known',
    (name) => {
      const packs = PACKS.filter((pack) => pack.name === name && isStapleWithKnownGap(pack));

      const wasSuggested = packs.map(({ boughtDay }) =>
        snapshots[boughtDay].morningList.suggested.some((suggestion) => suggestion.name === name),
      );

      expect(new Set(wasSuggested)).toEqual(new Set([true]));
    },
  );

  it('gets no suggestion for a food that it has just bought', () => {
    const suggestedPacks = PACKS.filter(({ name, boughtDay }) =>
      snapshots[boughtDay].listAfterShop.suggested.some((suggestion) => suggestion.name === name),
    );

    expect(suggestedPacks).toEqual([]);
  });

  it('gets no suggestion for a one-off purchase', () => {
    const suggestions = snapshots.flatMap(({ morningList }) => morningList.suggested);

    expect(suggestions.map(({ name }) => name)).not.toContain('Salmon');
  });

  it('never sees a name twice', () => {
    const nameLists = snapshots
      .flatMap((snapshot) => [snapshot.morningList, snapshot.listInShop, snapshot.listAfterShop])
      .map((list) => [...list.toBuy, ...list.suggested, ...list.bought].map(({ name }) => name));

    expect(nameLists.filter((names) => new Set(names).size < names.length)).toEqual([]);
  });

  it('has the expected streak every evening', () => {
    const streaks = snapshots.map(({ progress }) => progress.streakDays);

    expect(streaks).toEqual(DAYS.map(getExpectedStreak));
  });

  it('has the expected FreshScore every evening', () => {
    const scores = snapshots.map(({ progress }) => progress.freshScore);

    expect(scores).toEqual(DAYS.map(getExpectedFreshScore));
  });

  it('ends with a chart of the last seven Sundays and today', () => {
    const scores = snapshots[LAST_DAY].progress.weeklyScores.map(({ score }) => score);

    expect(scores).toEqual([7, 14, 21, 28, 35, 42, 49, LAST_DAY].map(getExpectedFreshScore));
  });
});
