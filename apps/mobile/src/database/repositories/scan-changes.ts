import type { Timestamp } from '../../domain/dates';
import type { ScanChanges } from '../../domain/scan/scan-changes';
import type { Connection } from '../database';
import { insertRows } from '../insert-rows';
import { foodItems, itemObservations } from '../schema';
import { resolveActiveItems, updateItem } from './items';
import { saveScan } from './scans';

export async function saveScanChanges(
  connection: Connection,
  changes: ScanChanges,
  resolvedAt: Timestamp,
): Promise<void> {
  await saveScan(connection, changes.confirmedScan);
  await insertRows(connection, foodItems, changes.newItems);
  for (const { id, ...fields } of changes.updatedItems) await updateItem(connection, id, fields);
  await insertRows(connection, itemObservations, changes.observations);
  await resolveActiveItems(connection, changes.usedItemIds, { status: 'used', resolvedAt });
  await resolveActiveItems(connection, changes.discardedItemIds, {
    status: 'discarded',
    resolvedAt,
  });
}
