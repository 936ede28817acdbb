import {
  MAX_ACTIVE_ITEM_NAME_COUNT,
  sanitizeDetectedItems,
  type DetectedItem,
  type StorageArea,
} from '@crisper/shared';
import { findScan, saveScan } from '../../database/repositories/scans';
import { isInFridge, type FoodItem } from '../../domain/items/food-item';
import { locateDetection } from '../../domain/scan/photo-geometry';
import {
  collectCropPaths,
  isAwaitingAnalysis,
  type ReviewItem,
  type Scan,
} from '../../domain/scan/scan';
import type { ApiResult } from '../../services/api/api-client';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { createPhotoPath, discardPhotoFiles } from '../photo-files';
import { runRequest } from '../requests';
import { SCAN_STATE_BY_OUTCOME, type ScanOutcome } from './scan-outcome';

/** The names that the model should reuse, those of the scanned area first. */
function listActiveItemNames(activeItems: FoodItem[], storageArea: StorageArea): string[] {
  const fridgeItems = activeItems.filter(isInFridge);
  const names = [
    ...fridgeItems.filter((item) => item.storageArea === storageArea),
    ...fridgeItems,
  ].map((item) => item.name);
  return [...new Set(names)].slice(0, MAX_ACTIVE_ITEM_NAME_COUNT);
}

async function saveCrop(
  context: AppContext,
  scan: Scan,
  detection: DetectedItem,
): Promise<string | null> {
  const { imageEditor, photoStorage } = context.services;
  const location = locateDetection(detection, scan.photoPaths);
  if (!location) return null;
  const path = createPhotoPath(context);
  try {
    const photoUri = photoStorage.getUri(location.photoPath);
    await photoStorage.saveFile(await imageEditor.cropPhoto(photoUri, location.box), path);
    return path;
  } catch {
    // The item shows its illustration, which is better than losing the analysis.
    return null;
  }
}

async function requestReviewItems(
  context: AppContext,
  scan: Scan,
  signal: AbortSignal,
): Promise<ApiResult<ReviewItem[]>> {
  const { apiClient, photoStorage, createId } = context.services;
  const { storageArea, photoPaths } = scan;
  const activeItemNames = listActiveItemNames(context.store.getState().activeItems, storageArea);
  const response = await apiClient.analysePhotos(
    photoPaths.map((path) => photoStorage.createUploadPart(path)),
    { storageArea, activeItemNames },
    signal,
  );
  if (!response.ok) return response;

  const detections = sanitizeDetectedItems(response.data.items).sort(
    (first, second) => first.daysLeft - second.daysLeft || first.score - second.score,
  );
  const reviewItems: ReviewItem[] = [];
  // One crop at a time, because each holds a decoded photo in memory.
  for (const detection of detections) {
    reviewItems.push({
      id: createId(),
      name: detection.name,
      detection,
      photoCropPath: signal.aborted ? null : await saveCrop(context, scan, detection),
      editedExpiry: null,
      matchChoice: null,
    });
  }
  return { ok: true, data: reviewItems };
}

function getOutcome(result: ApiResult<ReviewItem[]>): ScanOutcome {
  if (!result.ok) return result.failure;
  return result.data.length > 0 ? 'analysed' : 'nothing_recognised';
}

/** Analyses a pending or failed scan, and stores the outcome. The request key is `scanId`. */
export async function analyseScan(context: AppContext, scanId: string): Promise<ScanOutcome> {
  const scan = context.store.getState().unconfirmedScans.find(({ id }) => id === scanId);
  if (!scan) return 'cancelled';
  if (!isAwaitingAnalysis(scan)) return 'analysed';

  // A reply that has arrived is kept: a timeout or Cancel after it only skips the remaining crops.
  let reply: ApiResult<ReviewItem[]> | undefined;
  const requestResult = await runRequest(context, scanId, async (signal) => {
    reply = await requestReviewItems(context, scan, signal);
    return reply;
  });
  const result = reply?.ok ? reply : requestResult;
  const outcome = getOutcome(result);
  const reviewItems = result.ok ? result.data : [];
  const wasSaved = await commit(context, async (connection) => {
    const currentScan = await findScan(connection, scanId);
    if (!currentScan || !isAwaitingAnalysis(currentScan)) return false;
    await saveScan(connection, { ...currentScan, ...SCAN_STATE_BY_OUTCOME[outcome], reviewItems });
    return true;
  });
  if (wasSaved) return outcome;

  await discardPhotoFiles(context, collectCropPaths(reviewItems));
  return 'cancelled';
}
