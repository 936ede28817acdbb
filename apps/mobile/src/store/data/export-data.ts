import {
  createExportFile,
  MAX_EXPORT_BYTE_COUNT,
  serializeExportFile,
  type ExportedCrop,
} from '../../database/export-file/export-file';
import { loadRecords } from '../../database/records';
import type { FoodItem } from '../../domain/items/food-item';
import { formatCount } from '../../domain/wording';
import type { PhotoStorage } from '../../services/images/photo-storage';
import type { AppContext } from '../app-context';
import { showNotice } from '../notices';

/** A crop's keys, item id and punctuation, with room for indentation. */
const CROP_OVERHEAD_BYTE_COUNT = 120;

/** Reads the crops that fit in `maxByteCount`: active items' first, then the latest resolved. */
async function readCrops(
  photoStorage: PhotoStorage,
  items: FoodItem[],
  maxByteCount: number,
): Promise<{ crops: ExportedCrop[]; omittedCount: number }> {
  // A crop whose file has gone missing must not prevent the export.
  const storedPaths = new Set(await photoStorage.listPaths());
  const sources = items
    .flatMap(({ id, photoCropPath: path, resolvedAt }) =>
      path && storedPaths.has(path)
        ? { id, path, rank: resolvedAt ?? Number.MAX_SAFE_INTEGER }
        : [],
    )
    .sort((first, second) => second.rank - first.rank);

  const crops: ExportedCrop[] = [];
  let byteCount = 0;
  for (const { id, path } of sources) {
    const jpegBase64 = await photoStorage.readBase64(path);
    byteCount += jpegBase64.length + CROP_OVERHEAD_BYTE_COUNT;
    if (byteCount > maxByteCount) break;
    crops.push({ itemId: id, jpegBase64 });
  }
  return { crops, omittedCount: sources.length - crops.length };
}

/** Opens the share sheet with an export file that is within Restore's size limit. */
export async function exportData(context: AppContext): Promise<void> {
  const { clock, photoStorage, fileTransfer } = context.services;
  const { now, today } = clock.getMoment();
  const records = await context.database.read(loadRecords);
  const file = createExportFile(records, now);
  // The records count twice, so that the file still restores after an editor has indented it.
  const freeByteCount = MAX_EXPORT_BYTE_COUNT - 2 * serializeExportFile(file).length;
  const { crops, omittedCount } = await readCrops(photoStorage, records.foodItems, freeByteCount);

  await fileTransfer.shareFile(`crisper-${today}.json`, serializeExportFile({ ...file, crops }));
  if (omittedCount > 0) {
    showNotice(context, {
      message: `All your records are in the file, but ${formatCount(omittedCount, 'older photo')} didn't fit.`,
    });
  }
}
