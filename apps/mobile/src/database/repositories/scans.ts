import { and, desc, eq, inArray, ne } from 'drizzle-orm/sql';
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

export function findScan(connection: Connection, scanId: string): Promise<Scan | undefined> {
  return connection.select().from(scans).where(eq(scans.id, scanId)).get();
}

export async function saveScan(connection: Connection, scan: Scan): Promise<void> {
  await connection.insert(scans).values(scan).onConflictDoUpdate({ target: scans.id, set: scan });
}

/** Returns the deleted scan. A confirmed scan is never deleted. */
export async function deleteUnconfirmedScan(
  connection: Connection,
  scanId: string,
): Promise<Scan | undefined> {
  const [scan] = await connection
    .delete(scans)
    .where(and(eq(scans.id, scanId), ne(scans.status, 'confirmed')))
    .returning();
  return scan;
}
