import { sql } from 'drizzle-orm/sql';
import type { Timestamp } from '../../domain/dates';
import type { Connection } from '../database';
import { staples } from '../schema';

/** `normalizedNames` must hold no duplicate. */
export async function recordSightings(
  connection: Connection,
  normalizedNames: string[],
  seenAt: Timestamp,
): Promise<void> {
  if (normalizedNames.length === 0) return;
  await connection
    .insert(staples)
    .values(
      normalizedNames.map((normalizedName) => ({
        normalizedName,
        timesSeen: 1,
        lastSeenAt: seenAt,
      })),
    )
    .onConflictDoUpdate({
      target: staples.normalizedName,
      set: {
        timesSeen: sql`${staples.timesSeen} + 1`,
        lastSeenAt: sql`max(${staples.lastSeenAt}, ${seenAt})`,
      },
    });
}
