import {
  extractRecords,
  MAX_EXPORT_BYTE_COUNT,
  type ExportedCrop,
  type ExportFile,
} from '../../database/export-file/export-file';
import {
  parseExportFile,
  refuseFile,
  type ParsedExportFile,
} from '../../database/export-file/parse-export-file';
import { replaceRecords } from '../../database/records';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { setFlag } from '../flags';
import { showNotice } from '../notices';
import { createPhotoPath, deleteOrphanFiles } from '../photo-files';
import { resetNotifications, runReplacement } from './replace-data';

/** Lets the user pick a file and validates it. Returns undefined when the user cancels. */
export async function pickExportFile({
  services,
}: AppContext): Promise<ParsedExportFile | undefined> {
  const pickedFile = await services.fileTransfer.pickFile();
  if (!pickedFile) return undefined;
  if (pickedFile.byteCount > MAX_EXPORT_BYTE_COUNT) return refuseFile({ cause: 'too_large' });
  // iOS rejects the read of a file that is not text.
  return pickedFile.readText().then(parseExportFile, () => refuseFile({ cause: 'unreadable' }));
}

/** Writes each crop under a new path, and returns the paths by item id. */
async function writeCrops(
  context: AppContext,
  crops: ExportedCrop[],
): Promise<Map<string, string>> {
  const pathsByItemId = new Map<string, string>();
  for (const { itemId, jpegBase64 } of crops) {
    const path = createPhotoPath(context);
    await context.services.photoStorage.writeBase64(path, jpegBase64);
    pathsByItemId.set(itemId, path);
  }
  return pathsByItemId;
}

/** Replaces all data with the content of `file`. When it rejects, the old data is intact. */
export function restoreData(context: AppContext, file: ExportFile): Promise<void> {
  return runReplacement(context, async () => {
    try {
      const records = extractRecords(file, await writeCrops(context, file.crops));
      await commit(context, (connection) => replaceRecords(connection, records));
      // The data is restored now, so a failure of these must not be reported as a failed restore.
      await Promise.allSettled([setFlag(context, 'onboarding_done'), resetNotifications(context)]);
      showNotice(context, { message: 'Your data is restored' });
    } finally {
      // The old files after a success, the new ones after a failure. The next launch repeats it.
      await deleteOrphanFiles(context).catch(() => undefined);
    }
  });
}
