import type { Connection } from '../../database/database';
import { recordSightings } from '../../database/repositories/staples';
import type { FoodItem } from '../../domain/items/food-item';
import type { Scan } from '../../domain/scan/scan';

interface ConfirmedScan {
  scan: Pick<Scan, 'takenAt'>;
  /** Every item of the scan: matched, new and added by hand. */
  seenItems: Pick<FoodItem, 'normalizedName' | 'category'>[];
}

/** Counts a scan towards the staples. Call it once, in the transaction that confirms the scan. */
export function recordScanForGrocery(
  connection: Connection,
  { scan, seenItems }: ConfirmedScan,
): Promise<void> {
  const normalizedNames = seenItems
    .filter((item) => item.category !== 'leftovers')
    .map((item) => item.normalizedName);
  return recordSightings(connection, [...new Set(normalizedNames)], scan.takenAt);
}
