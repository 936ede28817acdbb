import { detachExpiredCrops, listCropPaths } from '../database/repositories/items';
import { listUnconfirmedScans } from '../database/repositories/scans';
import { getHistoryStart } from '../domain/items/food-item';
import { listScanFilePaths } from '../domain/scan/scan';
import type { AppContext } from './app-context';

// A file is written under a new path before the transaction that refers to it, and is deleted after
// the transaction that drops it. A failure at any point leaves an orphan, never a missing file.

export function createPhotoPath({ services }: AppContext): string {
  return `${services.createId()}.jpg`;
}

/** Never rejects: a file that remains is an orphan, which the next launch deletes. */
export async function discardPhotoFiles({ services }: AppContext, paths: string[]): Promise<void> {
  await services.photoStorage.deleteFiles(paths).catch(() => undefined);
}

export async function deleteExpiredCrops(context: AppContext): Promise<void> {
  const cutoff = getHistoryStart(context.services.clock.getMoment());
  const paths = await context.database.write((connection) =>
    detachExpiredCrops(connection, cutoff),
  );
  await discardPhotoFiles(context, paths);
}

/** Safe only while no action is between writing a file and committing its path, as at launch. */
export async function deleteOrphanFiles(context: AppContext): Promise<void> {
  const referencedPaths = await context.database.read(async (connection) => {
    const scans = await listUnconfirmedScans(connection);
    return new Set([...(await listCropPaths(connection)), ...scans.flatMap(listScanFilePaths)]);
  });
  const storedPaths = await context.services.photoStorage.listPaths();
  await discardPhotoFiles(
    context,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}
