import { desc, eq, inArray } from 'drizzle-orm/sql';
import type { Scan } from '../../domain/scan/scan';
import type { Connection } from '../database';
import { scans } from '../schema';

/** Newest first. */
export function listUnconfirmedScans(connection: Connection): Promise<Scan[]> {
  return connection
    .select()
    .from(scans)
    .where(inArray(scans.status, ['pending', 'analysed', 'failed']))
    .orderBy(desc(scans.takenAt));
}

export function findLastConfirmedScan(connection: Connection): Promise<Scan | undefined> {
  return connection
    .select()
    .from(scans)
    .where(eq(scans.status, 'confirmed'))
    .orderBy(desc(scans.takenAt))
    .limit(1)
    .get();
}
