import { describe, expect, it } from 'vitest';
import { createGroceryEntry } from '../../../../../dev/fixtures/grocery';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { readGroceryList } from '../../../../../dev/testing/read-grocery-list';
import { findLastCheckOffTimes } from '../../database/repositories/purchases';
import { purchases } from '../../database/schema';
import { undoNotice } from '../notices';
import { addGroceryEntries, addTypedEntry } from './add-entries';
import {
  checkEntry,
  clearBought,
  deleteEntry,
  editEntry,
  shareEntries,
  uncheckEntry,
} from './entries';
import { loadPastNames } from './queries';

async function createContextWithEntry(overrides) {
  const entry = createGroceryEntry(overrides);
  return { entry, context: await createTestContext({ groceryEntries: [entry] }) };
}

const readToBuy = async (context) => (await readGroceryList(context)).toBuy;
const readPurchases = (context) =>
  context.database.read((connection) => connection.select().from(purchases));

describe('addTypedEntry', () => {
  it.each(['Limes', 'lime', ' LIMES '])(
    'keeps one entry when "%s" follows "Limes"',
    async (name) => {
      const context = await createTestContext();
      await addTypedEntry(context, { name: 'Limes', quantity: '2' });

      await addTypedEntry(context, { name, quantity: '' });

      expect(await readToBuy(context)).toMatchObject([{ name: 'Limes', quantity: '2' }]);
    },
  );

  it('adds once on a double tap', async () => {
    const context = await createTestContext();

    await Promise.all([1, 2].map(() => addTypedEntry(context, { name: 'Limes' })));

    expect(await readToBuy(context)).toHaveLength(1);
  });

  it('replaces the quantity of a repeated name', async () => {
    const { context } = await createContextWithEntry({ name: 'Limes', quantity: '2' });

    await addTypedEntry(context, { name: 'lime', quantity: '6' });

    expect(await readToBuy(context)).toMatchObject([{ name: 'Limes', quantity: '6' }]);
  });

  it('restores the replaced quantity on Undo', async () => {
    const { context, entry } = await createContextWithEntry({ name: 'Limes', quantity: '2' });
    await addTypedEntry(context, { name: 'Limes', quantity: '6' });

    await undoNotice(context);

    expect(await readToBuy(context)).toMatchObject([entry]);
  });

  it('leaves no purchase when an entry is checked off and its addition is then undone', async () => {
    const context = await createTestContext();
    await addTypedEntry(context, { name: 'Limes' });
    await checkEntry(context, (await readToBuy(context))[0].id);

    await undoNotice(context);

    expect(await readPurchases(context)).toEqual([]);
  });

  it('moves a bought name back to To buy', async () => {
    const { context, entry } = await createContextWithEntry();
    await checkEntry(context, entry.id);

    await addTypedEntry(context, { name: entry.name });

    expect(await readGroceryList(context)).toMatchObject({
      toBuy: [{ name: entry.name }],
      bought: [],
    });
  });
});

describe('addGroceryEntries', () => {
  it("keeps the user's quantity when a recipe asks for the same food", async () => {
    const { context, entry } = await createContextWithEntry({ name: 'Eggs', quantity: '2 dozen' });

    await addGroceryEntries(context, [{ name: 'egg', quantity: '1' }]);

    expect(await readToBuy(context)).toMatchObject([entry]);
  });

  it('says so when every name is already on the list', async () => {
    const { context, entry } = await createContextWithEntry();

    await addGroceryEntries(context, [{ name: entry.name }]);

    expect(context.store.getState().notice.message).toBe('Already on your grocery list');
  });

  it('removes only the added entries on Undo', async () => {
    const { context, entry } = await createContextWithEntry();
    await addGroceryEntries(context, [{ name: entry.name }, { name: 'Rice' }, { name: 'Peas' }]);

    await undoNotice(context);

    expect(await readToBuy(context)).toMatchObject([entry]);
  });
});

describe('checkEntry and uncheckEntry', () => {
  it('records one purchase on a double tap', async () => {
    const { context, entry } = await createContextWithEntry();

    await Promise.all([checkEntry(context, entry.id), checkEntry(context, entry.id)]);

    expect(await readPurchases(context)).toHaveLength(1);
  });

  it('returns an unchecked entry to To buy', async () => {
    const { context, entry } = await createContextWithEntry();
    await checkEntry(context, entry.id);

    await uncheckEntry(context, entry.id);

    expect(await readToBuy(context)).toMatchObject([entry]);
  });

  it("keeps the purchase when last week's entry is unchecked to be bought again", async () => {
    const { context, entry } = await createContextWithEntry();
    await checkEntry(context, entry.id);
    context.services.clock.advanceDays(7);

    await uncheckEntry(context, entry.id);

    expect(await readPurchases(context)).toHaveLength(1);
  });

  it('takes back only the purchase of the unchecked entry', async () => {
    const earlierPurchase = {
      id: 'earlier',
      name: 'Bread',
      normalizedName: 'bread',
      purchasedAt: TEST_TIME - 7 * DAY_MS,
    };
    const entry = createGroceryEntry({ name: 'Bread' });
    const context = await createTestContext({
      groceryEntries: [entry],
      purchases: [earlierPurchase],
    });
    await checkEntry(context, entry.id);

    await uncheckEntry(context, entry.id);

    expect(await readPurchases(context)).toEqual([earlierPurchase]);
  });
});

describe('editEntry', () => {
  it('changes the name and removes the quantity', async () => {
    const { context, entry } = await createContextWithEntry({ quantity: '2' });

    await editEntry(context, entry.id, { name: 'Bagels', quantity: '' });

    expect(await readToBuy(context)).toMatchObject([
      { name: 'Bagels', normalizedName: 'bagel', quantity: null },
    ]);
  });

  it('merges an entry that is renamed to another one', async () => {
    const limes = createGroceryEntry({ name: 'Limes', quantity: '4' });
    const lemons = createGroceryEntry({ name: 'Lemons' });
    const context = await createTestContext({ groceryEntries: [limes, lemons] });

    await editEntry(context, lemons.id, { name: 'Limes', quantity: '' });

    expect(await readToBuy(context)).toMatchObject([{ name: 'Limes', quantity: '4' }]);
  });
});

describe('deleteEntry', () => {
  it('restores the entry on Undo, after a double tap too', async () => {
    const { context, entry } = await createContextWithEntry({ quantity: '2' });
    await Promise.all([deleteEntry(context, entry), deleteEntry(context, entry)]);

    await undoNotice(context);

    expect(await readToBuy(context)).toMatchObject([entry]);
  });
});

describe('clearBought', () => {
  async function createContextWithClearedEntry() {
    const { context, entry } = await createContextWithEntry({ name: 'Bin bags' });
    await checkEntry(context, entry.id);
    await clearBought(context, (await readGroceryList(context)).bought);
    return context;
  }

  it('keeps the purchase', async () => {
    const context = await createContextWithClearedEntry();

    const checkOffTimes = await context.database.read((connection) =>
      findLastCheckOffTimes(connection, ['bin bag', 'milk']),
    );

    expect(checkOffTimes).toEqual(new Map([['bin bag', TEST_TIME]]));
  });

  it('keeps the name for completion', async () => {
    const context = await createContextWithClearedEntry();

    const pastNames = await context.database.read(loadPastNames);

    expect(pastNames).toEqual([{ name: 'Bin bags', isStaple: false }]);
  });

  it('restores Bought on Undo', async () => {
    const context = await createContextWithClearedEntry();

    await undoNotice(context);

    expect((await readGroceryList(context)).bought).toMatchObject([{ name: 'Bin bags' }]);
  });
});

describe('shareEntries', () => {
  it('shares one line for each entry of To buy, by aisle', async () => {
    const context = await createTestContext();
    await addGroceryEntries(context, [
      { name: 'Bin bags' },
      { name: 'salted butter', quantity: '250 g' },
      { name: 'Bread', quantity: ' ' },
      { name: 'Lemons', quantity: '3' },
    ]);

    await shareEntries(context, await readToBuy(context));

    expect(context.services.textSharer.sharedTexts).toEqual([
      '• Lemons (3)\n• Bread\n• Salted butter (250 g)\n• Bin bags',
    ]);
  });
});
