import { and, desc, eq, gte, ne, sql } from 'drizzle-orm/sql';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Timestamp } from '../../domain/dates';
import {
  MIN_STAPLE_SCAN_COUNT,
  MISSING_SCAN_COUNT,
  type StapleHistory,
  type StockUnit,
} from '../../domain/grocery/staple';
import type { Connection } from '../database';
import { foodItems, staples } from '../schema';

/** Enough for the last five gaps, even when each purchase was recorded four times. */
const PURCHASE_TIME_LIMIT = 24;

// Each subquery below reads a few rows from the end of an index, however long the history is.

const IS_ITEM_OF_STAPLE = sql`item.normalized_name = staples.normalized_name
  and item.status != 'deleted' and item.category != 'leftovers'`;

const NEWEST_ITEM_ID = sql`(select item.id from food_items item where ${IS_ITEM_OF_STAPLE}
  order by item.first_seen_at desc limit 1)`;

const LAST_RESOLVED_ITEM_ID = sql`(select item.id from food_items item
  where ${IS_ITEM_OF_STAPLE} and item.resolved_at is not null
  order by item.resolved_at desc limit 1)`;

const LAST_CHECK_OFF_TIME = sql<Timestamp | null>`(select max(purchased_at) from purchases
  where purchases.normalized_name = staples.normalized_name)`;

const RECENT_PURCHASE_TIMES = sql`(select json_group_array(time) from (
  select item.first_seen_at as time from food_items item where ${IS_ITEM_OF_STAPLE}
  union
  select purchased_at from purchases where purchases.normalized_name = staples.normalized_name
  order by time desc limit ${PURCHASE_TIME_LIMIT}))`.mapWith((json): Timestamp[] =>
  JSON.parse(json),
);

const MISSING_SINCE = sql<Timestamp | null>`(select taken_at from scans
  where scans.status = 'confirmed' and scans.storage_area = food_items.storage_area
    and scans.taken_at > food_items.last_seen_at and food_items.frozen_at is null
  order by taken_at limit 1 offset ${MISSING_SCAN_COUNT - 1})`;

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

/** Leaves out a staple whose items were all deleted or renamed. */
export function listStapleHistories(connection: Connection): Promise<StapleHistory[]> {
  const resolvedItem = alias(foodItems, 'resolved_item');
  return connection
    .select({
      name: foodItems.name,
      normalizedName: staples.normalizedName,
      lastSeenAt: staples.lastSeenAt,
      initialDaysLeft: foodItems.initialDaysLeft,
      lastResolvedAt: resolvedItem.resolvedAt,
      lastResolvedStatus: resolvedItem.status,
      lastCheckOffAt: LAST_CHECK_OFF_TIME,
      purchaseTimes: RECENT_PURCHASE_TIMES,
    })
    .from(staples)
    .innerJoin(foodItems, eq(foodItems.id, NEWEST_ITEM_ID))
    .leftJoin(resolvedItem, eq(resolvedItem.id, LAST_RESOLVED_ITEM_ID))
    .where(gte(staples.timesSeen, MIN_STAPLE_SCAN_COUNT));
}

export function listStockUnits(connection: Connection): Promise<StockUnit[]> {
  return connection
    .select({ normalizedName: foodItems.normalizedName, missingSince: MISSING_SINCE })
    .from(foodItems)
    .where(and(eq(foodItems.status, 'active'), ne(foodItems.category, 'leftovers')));
}

/** The names that scans have seen, most often seen first. */
export function listScannedNames(
  connection: Connection,
  limit: number,
): Promise<{ name: string; timesSeen: number }[]> {
  return connection
    .select({ name: foodItems.name, timesSeen: staples.timesSeen })
    .from(staples)
    .innerJoin(foodItems, eq(foodItems.id, NEWEST_ITEM_ID))
    .orderBy(desc(staples.timesSeen), staples.normalizedName)
    .limit(limit);
}
