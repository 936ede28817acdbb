import type { DetectedItem, StorageArea } from '@crisper/shared';
import type { Timestamp } from '../dates';

export const SCAN_STATUSES = ['pending', 'analysed', 'failed', 'confirmed'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

/** A row of Scan Review. */
export interface ReviewItem extends DetectedItem {
  id: string;
  photoCropPath: string | null;
}

export interface Scan {
  id: string;
  takenAt: Timestamp;
  photoCount: number;
  storageArea: StorageArea;
  status: ScanStatus;
  /** Why the analysis did not succeed, in the user's words. */
  errorMessage: string | null;
  /** Relative to the photo storage. Empty once the scan is confirmed. */
  photoPaths: string[];
  /** Empty before the analysis and once the scan is confirmed. */
  reviewItems: ReviewItem[];
}

export function listScanFilePaths(scan: Scan): string[] {
  return [...scan.photoPaths, ...scan.reviewItems.flatMap((item) => item.photoCropPath ?? [])];
}
