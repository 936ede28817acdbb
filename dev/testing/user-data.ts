import type { ExportFile } from '../../apps/mobile/src/database/export-file/export-file';
import { parseExportFile } from '../../apps/mobile/src/database/export-file/parse-export-file';
import { loadRecords, type Records } from '../../apps/mobile/src/database/records';
import { exportData } from '../../apps/mobile/src/store/data/export-data';
import { createFoodItem, createObservation, createProfile } from '../fixtures/records';
import { createScan } from '../fixtures/scans';
import { createTestContext, type TestContext } from './create-test-context';

/** An app with a confirmed scan, and an item with an observation and a crop for each name. */
export async function createStockedContext(
  itemNames: string[],
  otherRecords: Partial<Records> = {},
): Promise<TestContext> {
  const scan = createScan();
  const foodItems = itemNames.map((name) => createFoodItem({ name, photoCropPath: `${name}.jpg` }));
  const context = await createTestContext({
    profiles: [createProfile({ householdSize: 4, diets: ['vegan'] })],
    ...otherRecords,
    scans: [scan, ...(otherRecords.scans ?? [])],
    foodItems,
    itemObservations: foodItems.map(({ id }) => createObservation({ itemId: id, scanId: scan.id })),
  });
  for (const name of itemNames) {
    const jpegBase64 = Buffer.from(`crop of ${name}`).toString('base64');
    await context.services.photoStorage.writeBase64(`${name}.jpg`, jpegBase64);
  }
  return context;
}

export async function exportText(context: TestContext): Promise<string> {
  await exportData(context);
  return context.services.fileTransfer.sharedFile?.text ?? '';
}

/** Exports the data, and parses the file as Restore does. */
export async function exportFile(context: TestContext): Promise<ExportFile> {
  const parsedFile = parseExportFile(await exportText(context));
  if (parsedFile.ok) return parsedFile.file;
  throw new Error(`parseExportFile refused an export: ${JSON.stringify(parsedFile.refusal)}.`);
}

/** Every row, with each crop's content in place of its path. It rejects when a crop is missing. */
export async function loadUserData({ database, services }: TestContext): Promise<Records> {
  const records = await database.read(loadRecords);
  for (const item of records.foodItems) {
    item.photoCropPath &&= await services.photoStorage.readBase64(item.photoCropPath);
  }
  return records;
}
