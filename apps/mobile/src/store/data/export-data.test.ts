import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { createStockedContext, exportFile, exportText } from '../../../../../dev/testing/user-data';
import { MAX_EXPORT_BYTE_COUNT } from '../../database/export-file/export-file';
import { exportData } from './export-data';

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
