import type { DetectedItem, StorageArea } from '@crisper/shared';
import type { LocalDate, Timestamp } from '../dates';

export const SCAN_STATUSES = ['pending', 'analysed', 'failed', 'confirmed'] as const;
type ScanStatus = (typeof SCAN_STATUSES)[number];

/** A detected or added food, with the user's corrections. */
export interface ReviewItem {
  /** Becomes the id of the FoodItem, when confirming creates one. */
  id: string;
  name: string;
  /** What the model reported; corrections leave it unchanged. Null for an item added by hand. */
  detection: DetectedItem | null;
  photoCropPath: string | null;
  editedExpiry: LocalDate | null;
  /** The answer to "Same one" or "New one". It applies only while the match is `itemId`. */
  matchChoice: { itemId: string; isSame: boolean } | null;
}

/** What happens to an active item that a scan did not see. */
export type UnseenDecision = 'keep' | 'used' | 'discarded';

export interface Scan {
  id: string;
  takenAt: Timestamp;
  photoCount: number;
  storageArea: StorageArea;
  status: ScanStatus;
  /** Why the analysis did not succeed, in the user's words. Null before the first attempt. */
  errorMessage: string | null;
  /** Relative to the photo storage. Empty once the scan is confirmed. */
  photoPaths: string[];
  /** Empty before the analysis and once the scan is confirmed. */
  reviewItems: ReviewItem[];
  /** By item id; the default is `keep`. Empty once the scan is confirmed. */
  unseenDecisions: Record<string, UnseenDecision>;
}

export function createPendingScan(id: string, storageArea: StorageArea, takenAt: Timestamp): Scan {
  return {
    id,
    takenAt,
    photoCount: 0,
    storageArea,
    status: 'pending',
    errorMessage: null,
    photoPaths: [],
    reviewItems: [],
    unseenDecisions: {},
  };
}

/** An earlier outcome says nothing about a different set of photos, so it is cleared. */
export function replacePhotos(scan: Scan, photoPaths: string[]): Scan {
  return {
    ...scan,
    photoPaths,
    photoCount: photoPaths.length,
    status: 'pending',
    errorMessage: null,
    reviewItems: [],
  };
}

export function isAwaitingAnalysis({ status }: Scan): boolean {
  return status === 'pending' || status === 'failed';
}

export function collectCropPaths(items: { photoCropPath: string | null }[]): string[] {
  return items.flatMap((item) => item.photoCropPath ?? []);
}

export function listScanFilePaths(scan: Scan): string[] {
  return [...scan.photoPaths, ...collectCropPaths(scan.reviewItems)];
}
