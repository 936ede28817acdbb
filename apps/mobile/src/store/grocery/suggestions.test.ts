import { describe, expect, it } from 'vitest';
import { createStapleRecords } from '../../../../../dev/fixtures/grocery';
import { createFoodItem, createProfile } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { readGroceryList } from '../../../../../dev/testing/read-grocery-list';
import { commit } from '../commit';
import { resolveItems } from '../items';
import { undoNotice } from '../notices';
import { addGroceryEntries, addTypedEntry, dismissSuggestion } from './add-entries';
import { checkEntry } from './entries';
import { recordScanForGrocery } from './record-scan';

const getPastTime = (dayCount) => TEST_TIME - dayCount * DAY_MS;
const createEggs = (overrides) => createFoodItem({ name: 'Eggs', daysLeft: 28, ...overrides });
const createUsedEggs = () => createEggs({ status: 'used', firstSeenAt: getPastTime(3) });
const readSuggestions = async (context) => (await readGroceryList(context)).suggested;

function createContextWithStaple(items, records) {
  return createTestContext({ ...createStapleRecords(items), ...records });
}

async function checkOffName(context, name) {
  await addTypedEntry(context, { name });
  await checkEntry(context, (await readGroceryList(context)).toBuy[0].id);
}

describe('staples', () => {
  it.each([
    ['three scans', 3, [createUsedEggs()], 1],
    ['two scans', 2, [createUsedEggs()], 0],
    ['two scans of two packs', 2, [createUsedEggs(), createUsedEggs()], 0],
    ['three scans of leftovers', 3, [createFoodItem({ category: 'leftovers', status: 'used' })], 0],
  ])('decides whether %s make a staple', async (_title, scanCount, seenItems, expectedCount) => {
    const context = await createTestContext({ foodItems: seenItems });

    for (let index = 0; index < scanCount; index += 1) {
      await commit(context, (connection) =>
        recordScanForGrocery(connection, { scan: createScan(), seenItems }),
      );
    }

    expect(await readSuggestions(context)).toHaveLength(expectedCount);
  });
});

describe('replace', () => {
  it.each([
    ['used', [{ source: 'replace', reason: 'used up today' }]],
    ['discarded', [{ source: 'replace', reason: 'discarded today' }]],
    ['deleted', []],
  ])('follows from a %s staple', async (status, expected) => {
    const eggs = createEggs();
    const context = await createContextWithStaple([eggs]);

    await resolveItems(context, [eggs.id], status);

    expect(await readSuggestions(context)).toMatchObject(expected);
  });

  it('restores the suggestions when a discard is undone', async () => {
    const eggs = createEggs({ firstSeenAt: getPastTime(24) });
    const context = await createContextWithStaple([eggs]);
    await resolveItems(context, [eggs.id], 'discarded');

    await undoNotice(context);

    expect(await readSuggestions(context)).toMatchObject([{ source: 'predicted' }]);
  });

  it.each([
    ['in the fridge', {}],
    ['frozen', { frozenAt: getPastTime(3), firstSeenAt: getPastTime(3) }],
  ])('is absent while another unit is %s', async (_title, overrides) => {
    const scans = [2, 1].map((dayCount) => createScan({ takenAt: getPastTime(dayCount) }));

    const context = await createContextWithStaple([createUsedEggs(), createEggs(overrides)], {
      scans,
    });

    expect(await readSuggestions(context)).toEqual([]);
  });

  it.each([
    ['of its area', {}, [{ source: 'replace', reason: 'not in the last 2 scans' }]],
    ['of another area', { storageArea: 'produce_drawer' }, []],
    ['that is unconfirmed', { status: 'analysed' }, []],
  ])('counts a second missed scan %s', async (_title, overrides, expected) => {
    const scans = [createScan({ takenAt: getPastTime(1) }), createScan(overrides)];

    const context = await createContextWithStaple([createEggs({ firstSeenAt: getPastTime(3) })], {
      scans,
    });

    expect(await readSuggestions(context)).toMatchObject(expected);
  });

  it('ends with a check-off', async () => {
    const context = await createContextWithStaple([createUsedEggs()]);

    await checkOffName(context, 'Eggs');

    expect(await readSuggestions(context)).toEqual([]);
  });

  it.each([
    [1, 0],
    [3, 1],
  ])('after a check-off %i days before the old pack ran out, has %i rows', async (days, count) => {
    const eggs = createEggs({ firstSeenAt: getPastTime(3) });
    const context = await createContextWithStaple([eggs]);
    await checkOffName(context, 'Eggs');
    context.services.clock.advanceDays(days);

    await resolveItems(context, [eggs.id], 'used');

    expect(await readSuggestions(context)).toHaveLength(count);
  });
});

describe('predicted', () => {
  /** The newest pack is in stock, and was seen today. */
  function createPurchasedPacks(purchaseAges, daysLeft = 2) {
    return purchaseAges.map((dayCount, index) =>
      createEggs({
        daysLeft,
        firstSeenAt: getPastTime(dayCount),
        lastSeenAt: index === 0 ? TEST_TIME : getPastTime(dayCount),
        status: index === 0 ? 'active' : 'used',
      }),
    );
  }

  it.each([
    ['before 0.8 of the gap', [7, 17], []],
    ['at 0.8 of the gap', [8, 18], [{ source: 'predicted', reason: 'every 10 days' }]],
    ['with purchases 2 days apart as one', [6, 8, 18], [{ reason: 'every 10 days' }]],
    ['from the last five gaps', [4, 9, 14, 19, 24, 29, 90], [{ reason: 'every 5 days' }]],
  ])('is decided %s', async (_title, purchaseAges, expected) => {
    const context = await createContextWithStaple(createPurchasedPacks(purchaseAges));

    expect(await readSuggestions(context)).toMatchObject(expected);
  });

  it.each([
    ['weekly', 2, 6],
    ['twice_weekly', 2, 3],
    ['weekly', 20, 16],
  ])(
    'without a gap, for a %s shopper and food that keeps %i days, starts on day %i',
    async (shoppingFrequency, daysLeft, firstDay) => {
      const context = await createContextWithStaple(
        createPurchasedPacks([firstDay - 1], daysLeft),
        {
          profiles: [createProfile({ shoppingFrequency })],
        },
      );
      const earlierSuggestions = await readSuggestions(context);

      context.services.clock.advanceDays(1);

      expect([earlierSuggestions, await readSuggestions(context)]).toMatchObject([
        [],
        [{ source: 'predicted', reason: `bought ${firstDay} days ago` }],
      ]);
    },
  );

  it('follows from the last sighting of a food that was bought long ago', async () => {
    const eggs = createEggs({ firstSeenAt: getPastTime(100), lastSeenAt: getPastTime(23) });

    const context = await createContextWithStaple([eggs]);

    expect(await readSuggestions(context)).toMatchObject([{ source: 'predicted' }]);
  });

  it('ends with a check-off', async () => {
    const context = await createContextWithStaple(createPurchasedPacks([8, 18]));

    await checkOffName(context, 'Eggs');

    expect(await readSuggestions(context)).toEqual([]);
  });

  it('takes a name out of Bought when it is due again', async () => {
    const context = await createContextWithStaple(createPurchasedPacks([10, 20]));
    await checkOffName(context, 'Eggs');

    context.services.clock.advanceDays(8);

    expect(await readGroceryList(context)).toMatchObject({
      suggested: [{ name: 'Eggs' }],
      bought: [],
    });
  });
});

describe('any suggestion', () => {
  it('moves to To buy once when it is accepted twice', async () => {
    const context = await createContextWithStaple([createUsedEggs()]);
    const suggestions = await readSuggestions(context);

    await Promise.all([1, 2].map(() => addGroceryEntries(context, suggestions)));

    expect(await readGroceryList(context)).toMatchObject({
      toBuy: [{ name: 'Eggs', source: 'replace' }],
      suggested: [],
    });
  });

  it.each([
    [6, 0],
    [7, 1],
  ])('%i days after it was dismissed, has %i rows', async (dayCount, expectedCount) => {
    const context = await createContextWithStaple([createUsedEggs()]);
    await dismissSuggestion(context, (await readSuggestions(context))[0]);

    context.services.clock.advanceDays(dayCount);

    expect(await readSuggestions(context)).toHaveLength(expectedCount);
  });

  it('returns when a dismissal is undone, after a double tap too', async () => {
    const context = await createContextWithStaple([createUsedEggs()]);
    const [suggestion] = await readSuggestions(context);
    await Promise.all([1, 2].map(() => dismissSuggestion(context, suggestion)));

    await undoNotice(context);

    expect(await readSuggestions(context)).toEqual([suggestion]);
  });

  it('expires for a food that the household stopped buying', async () => {
    const context = await createContextWithStaple([createUsedEggs()]);

    context.services.clock.advanceDays(45);

    expect(await readSuggestions(context)).toEqual([]);
  });

  it('lists "replace" before "predicted"', async () => {
    const apples = createFoodItem({ name: 'Apples', firstSeenAt: getPastTime(6) });
    const eggs = createEggs({ status: 'used', resolvedAt: getPastTime(5) });

    const context = await createContextWithStaple([apples, eggs]);

    expect(await readSuggestions(context)).toMatchObject([{ name: 'Eggs' }, { name: 'Apples' }]);
  });
});
