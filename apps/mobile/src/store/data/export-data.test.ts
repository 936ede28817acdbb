import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import {
  createStockedContext,
  exportFile,
  exportText,
  loadUserData,
} from '../../../../../dev/testing/user-data';
import { MAX_EXPORT_BYTE_COUNT } from '../../database/export-file/export-file';
import { startCooking } from '../cooking/session';
import { finishCooking } from '../cooking/finish';
import { addGroceryEntries } from '../grocery/add-entries';
import { checkEntry } from '../grocery/entries';
import { suggestQuickRecipes } from '../recipes/suggest-recipes';
import { analyseScan } from '../scans/analyse-scan';
import { confirmScan } from '../scans/confirm-scan';
import { addScanPhoto } from '../scans/scan-photos';
import { exportData } from './export-data';

/** Scans until the personality unlocks, then cooks and shops. */
async function simulateHousehold(context) {
  for (let index = 0; index < 15; index += 1) {
    const id = context.services.createId();
    await addScanPhoto(context, { id, storageArea: 'fridge' }, 'file:///cache/photo.jpg');
    await analyseScan(context, id);
    await confirmScan(context, id);
  }
  await suggestQuickRecipes(context);
  await addGroceryEntries(context, [{ name: 'Bread', quantity: '2' }]);
  const { recipes, groceryEntries } = await loadUserData(context);
  await checkEntry(context, groceryEntries[0].id);
  await startCooking(context, recipes[0], 2);
  const [session] = (await loadUserData(context)).cookingSessions;
  await finishCooking(context, session.id, {
    usedItemIds: session.usesItemIds,
    hasLeftovers: true,
  });
}

it("writes a valid file from the rows that the app's own actions leave in every table", async () => {
  const context = await createTestContext();
  await simulateHousehold(context);

  const { records } = await exportFile(context);

  expect(Object.keys(records).filter((tableName) => records[tableName].length === 0)).toEqual([]);
});

it("names the file after today's date", async () => {
  const context = await createTestContext();

  await exportData(context);

  expect(context.services.fileTransfer.sharedFile?.fileName).toBe('crisper-2027-01-10.json');
});

it.each(['pending', 'analysed', 'failed'])('leaves out a scan that is %s', async (status) => {
  const context = await createTestContext({ scans: [createScan({ status })] });

  const file = await exportFile(context);

  expect(file.records.scans).toEqual([]);
});

it('writes no file path', async () => {
  const context = await createStockedContext(['Kale']);

  expect(await exportText(context)).not.toContain('.jpg');
});

it('writes ASCII only', async () => {
  const context = await createStockedContext(['Crème', '豆腐', '🥑']);

  expect(await exportText(context)).toMatch(/^[ -~]+$/);
});

it('exports an item whose crop file is missing', async () => {
  const context = await createStockedContext(['Kale']);
  context.services.photoStorage.files.clear();

  const file = await exportFile(context);

  expect(file).toMatchObject({ records: { foodItems: [{ name: 'Kale' }] }, crops: [] });
});

it('leaves out the oldest crops, and says so, when the file would be too large to restore', async () => {
  const olderItem = createFoodItem({
    status: 'used',
    resolvedAt: TEST_TIME - DAY_MS,
    photoCropPath: 'large.jpg',
  });
  const newerItem = createFoodItem({ status: 'used', photoCropPath: 'newer.jpg' });
  const activeItem = createFoodItem({ photoCropPath: 'active.jpg' });
  const context = await createTestContext({ foodItems: [olderItem, newerItem, activeItem] });
  const { files } = context.services.photoStorage;
  files.set('large.jpg', 'A'.repeat(MAX_EXPORT_BYTE_COUNT));
  files.set('newer.jpg', 'AAAA').set('active.jpg', 'AAAA');

  const file = await exportFile(context);

  expect(file.crops.map((crop) => crop.itemId)).toEqual([activeItem.id, newerItem.id]);
  expect(context.store.getState().notice?.message).toContain("1 older photo didn't fit");
});
