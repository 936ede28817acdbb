import { and, desc, eq, gte, inArray, isNotNull, lt } from 'drizzle-orm/sql';
import type { Timestamp } from '../../domain/dates';
import {
  REACTIVATION_CHANGES,
  type FoodItem,
  type ItemObservation,
  type ResolvedStatus,
} from '../../domain/items/food-item';
import type { Connection } from '../database';
import { foodItems, itemObservations } from '../schema';

/** Frozen items included. */
export function listActiveItems(connection: Connection): Promise<FoodItem[]> {
  return connection.select().from(foodItems).where(eq(foodItems.status, 'active'));
}

export function findItem(connection: Connection, itemId: string): Promise<FoodItem | undefined> {
  return connection.select().from(foodItems).where(eq(foodItems.id, itemId)).get();
}

/** Most recently resolved first. */
export function listItemsResolvedSince(
  connection: Connection,
  since: Timestamp,
): Promise<FoodItem[]> {
  return connection
    .select()
    .from(foodItems)
    .where(
      and(
        inArray(foodItems.status, ['used', 'discarded', 'deleted']),
        gte(foodItems.resolvedAt, since),
      ),
    )
    .orderBy(desc(foodItems.resolvedAt));
}

export async function insertItem(connection: Connection, item: FoodItem): Promise<void> {
  await connection.insert(foodItems).values(item).onConflictDoNothing();
}

export async function updateItem(
  connection: Connection,
  itemId: string,
  changes: Partial<FoodItem>,
): Promise<void> {
  await connection.update(foodItems).set(changes).where(eq(foodItems.id, itemId));
}

/** Unlike the `deleted` status, it leaves nothing in History. */
export async function deleteItemRow(connection: Connection, itemId: string): Promise<void> {
  await connection.delete(foodItems).where(eq(foodItems.id, itemId));
}

interface Resolution {
  status: ResolvedStatus;
  resolvedAt: Timestamp;
  usedInCookingMode?: boolean;
}

/** Skips the items that are no longer active, and returns the others. */
export function resolveActiveItems(
  connection: Connection,
  itemIds: string[],
  resolution: Resolution,
): Promise<FoodItem[]> {
  return connection
    .update(foodItems)
    .set(resolution)
    .where(and(inArray(foodItems.id, itemIds), eq(foodItems.status, 'active')))
    .returning();
}

export async function reactivateItems(connection: Connection, itemIds: string[]): Promise<void> {
  await connection
    .update(foodItems)
    .set(REACTIVATION_CHANGES)
    .where(inArray(foodItems.id, itemIds));
}

/** Oldest first. */
export function listObservations(
  connection: Connection,
  itemId: string,
): Promise<ItemObservation[]> {
  return connection
    .select()
    .from(itemObservations)
    .where(eq(itemObservations.itemId, itemId))
    .orderBy(itemObservations.observedAt);
}

export async function listCropPaths(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ path: foodItems.photoCropPath })
    .from(foodItems)
    .where(isNotNull(foodItems.photoCropPath));
  return rows.flatMap((row) => row.path ?? []);
}

/** Removes the crop from each item that was resolved before `cutoff`, and returns the paths. */
export async function detachExpiredCrops(
  connection: Connection,
  cutoff: Timestamp,
): Promise<string[]> {
  const hasExpiredCrop = and(isNotNull(foodItems.photoCropPath), lt(foodItems.resolvedAt, cutoff));
  const rows = await connection
    .select({ path: foodItems.photoCropPath })
    .from(foodItems)
    .where(hasExpiredCrop);
  await connection.update(foodItems).set({ photoCropPath: null }).where(hasExpiredCrop);
  return rows.flatMap((row) => row.path ?? []);
}
