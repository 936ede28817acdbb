import { normalizeFoodName } from '@crisper/shared';
import type { Connection } from '../../database/database';
import { listActiveItems, listItemsResolvedSince } from '../../database/repositories/items';
import { findLastCheckOffTimes } from '../../database/repositories/purchases';
import { findScan } from '../../database/repositories/scans';
import type { Moment } from '../../domain/dates';
import { buildScanReview, type ScanReview } from '../../domain/scan/review';

/** Returns null unless the scan is waiting for its review. */
export async function loadScanReview(
  connection: Connection,
  moment: Moment,
  scanId: string,
): Promise<ScanReview | null> {
  const scan = await findScan(connection, scanId);
  if (scan?.status !== 'analysed') return null;

  const items = [
    ...(await listActiveItems(connection)),
    ...(await listItemsResolvedSince(connection, scan.takenAt)),
  ];
  const normalizedNames = scan.reviewItems.map(({ name }) => normalizeFoodName(name));
  const checkOffTimes = await findLastCheckOffTimes(connection, normalizedNames);
  return buildScanReview(scan, { items, checkOffTimes }, moment);
}
