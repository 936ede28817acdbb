import { and, desc, eq, inArray, sql } from 'drizzle-orm/sql';
import type { Timestamp } from '../../domain/dates';
import type { Connection } from '../database';
import { purchases } from '../schema';

export async function insertPurchase(
  connection: Connection,
  purchase: typeof purchases.$inferInsert,
): Promise<void> {
  await connection.insert(purchases).values(purchase);
}

export async function deletePurchase(
  connection: Connection,
  normalizedName: string,
  purchasedAt: Timestamp,
): Promise<void> {
  await connection
    .delete(purchases)
    .where(
      and(eq(purchases.normalizedName, normalizedName), eq(purchases.purchasedAt, purchasedAt)),
    );
}

/** Newest first, with repeats. */
export async function listCheckedOffNames(
  connection: Connection,
  limit: number,
): Promise<string[]> {
  const rows = await connection
    .select({ name: purchases.name })
    .from(purchases)
    .orderBy(desc(purchases.purchasedAt))
    .limit(limit);
  return rows.map((row) => row.name);
}

/** When each name was last checked off the grocery list. A name that never was has no key. */
export async function findLastCheckOffTimes(
  connection: Connection,
  normalizedNames: string[],
): Promise<Map<string, Timestamp>> {
  const rows = await connection
    .select({
      normalizedName: purchases.normalizedName,
      purchasedAt: sql<Timestamp>`max(${purchases.purchasedAt})`,
    })
    .from(purchases)
    .where(inArray(purchases.normalizedName, normalizedNames))
    .groupBy(purchases.normalizedName);
  return new Map(rows.map((row) => [row.normalizedName, row.purchasedAt]));
}
