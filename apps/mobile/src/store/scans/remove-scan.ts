import { deleteUnconfirmedScan } from '../../database/repositories/scans';
import { listScanFilePaths } from '../../domain/scan/scan';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { discardPhotoFiles } from '../photo-files';
import { cancelRequest } from '../requests';

/** Deletes `paths`, and the originals that the camera and the picker left in the cache. */
export async function discardScanFiles(context: AppContext, paths: string[]): Promise<void> {
  await discardPhotoFiles(context, paths);
  // The next scan repeats a failed cleanup, and the system may purge the cache too.
  await context.services.photoStorage.clearCaches().catch(() => undefined);
}

/** Removes an unconfirmed scan with its photos and crops. */
export async function removeScan(context: AppContext, scanId: string): Promise<void> {
  cancelRequest(context, scanId);
  const scan = await commit(context, (connection) => deleteUnconfirmedScan(connection, scanId));
  if (scan) await discardScanFiles(context, listScanFilePaths(scan));
}
