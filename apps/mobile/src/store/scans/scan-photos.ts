import { MAX_PHOTO_COUNT, type StorageArea } from '@crisper/shared';
import { deleteUnconfirmedScan, findScan, saveScan } from '../../database/repositories/scans';
import { createPendingScan, replacePhotos, type Scan } from '../../domain/scan/scan';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { createPhotoPath, discardPhotoFiles } from '../photo-files';
import { discardScanFiles } from './remove-scan';

// The first photo creates a pending scan, so that leaving the screen or the app loses nothing.

/** The scan that is being photographed. It has no row before its first photo. */
type ScanDraft = Pick<Scan, 'id' | 'storageArea'>;

export async function addScanPhoto(
  context: AppContext,
  draft: ScanDraft,
  sourceUri: string,
): Promise<void> {
  const { imageEditor, photoStorage } = context.services;
  const path = createPhotoPath(context);
  await photoStorage.saveFile(await imageEditor.preparePhoto(sourceUri), path);
  const wasAdded = await commit(context, async (connection, { now }) => {
    const scan =
      (await findScan(connection, draft.id)) ?? createPendingScan(draft.id, draft.storageArea, now);
    if (scan.photoCount >= MAX_PHOTO_COUNT) return false;
    await saveScan(connection, replacePhotos(scan, [...scan.photoPaths, path]));
    return true;
  });
  if (!wasAdded) await discardPhotoFiles(context, [path]);
}

export async function captureScanPhoto(
  context: AppContext,
  draft: ScanDraft,
  takePhoto: () => Promise<string>,
): Promise<void> {
  await addScanPhoto(context, draft, await takePhoto());
}

export async function importScanPhotos(context: AppContext, draft: ScanDraft): Promise<void> {
  const scan = context.store.getState().unconfirmedScans.find(({ id }) => id === draft.id);
  const freeSlotCount = MAX_PHOTO_COUNT - (scan?.photoCount ?? 0);
  for (const sourceUri of await context.services.photoPicker.pickPhotos(freeSlotCount)) {
    await addScanPhoto(context, draft, sourceUri);
  }
}

/** Removing the last photo removes the scan. */
export async function removeScanPhoto(
  context: AppContext,
  scanId: string,
  path: string,
): Promise<void> {
  const remainingCount = await commit(context, async (connection) => {
    const scan = await findScan(connection, scanId);
    const photoPaths = scan?.photoPaths.filter((otherPath) => otherPath !== path) ?? [];
    if (scan && photoPaths.length > 0) await saveScan(connection, replacePhotos(scan, photoPaths));
    else await deleteUnconfirmedScan(connection, scanId);
    return photoPaths.length;
  });
  if (remainingCount > 0) await discardPhotoFiles(context, [path]);
  else await discardScanFiles(context, [path]);
}

export function setScanStorageArea(
  context: AppContext,
  scanId: string,
  storageArea: StorageArea,
): Promise<void> {
  return commit(context, async (connection) => {
    const scan = await findScan(connection, scanId);
    if (scan) await saveScan(connection, { ...scan, storageArea });
  });
}
