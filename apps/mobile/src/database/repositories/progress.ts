import type { FoodCategory } from '@crisper/shared';
import { and, count, desc, eq, gte, lt, max, min, ne, sql, type SQL } from 'drizzle-orm/sql';
import { getStartOfDay, type Moment } from '../../domain/dates';
import type { OutcomeCounts, TimeRange } from '../../domain/progress/fresh-score';
import {
  MAX_EARLY_DISCARD_DAYS,
  type FridgePersonality,
  type HabitCounts,
} from '../../domain/progress/personality';
import type { StreakFacts } from '../../domain/progress/streak';
import type { Connection } from '../database';
import { foodItems, fridgePersonalities, scans } from '../schema';

export interface DiscardedFood {
  name: string;
  category: FoodCategory;
  discardCount: number;
}

const isConfirmed = eq(scans.status, 'confirmed');
const isUsed = eq(foodItems.status, 'used');
const isDiscarded = eq(foodItems.status, 'discarded');

function isResolvedIn({ start, end }: TimeRange): SQL | undefined {
  return and(gte(foodItems.resolvedAt, start), lt(foodItems.resolvedAt, end));
}

function countItems(connection: Connection, ...conditions: (SQL | undefined)[]): Promise<number> {
  return connection.$count(foodItems, and(...conditions));
}

export function countConfirmedScans(connection: Connection): Promise<number> {
  return connection.$count(scans, isConfirmed);
}

export async function findStreakFacts(connection: Connection): Promise<StreakFacts> {
  const [firstScan] = await connection
    .select({ takenAt: min(scans.takenAt) })
    .from(scans)
    .where(isConfirmed);
  const [lastDiscard] = await connection
    .select({ resolvedAt: max(foodItems.resolvedAt) })
    .from(foodItems)
    .where(isDiscarded);
  return {
    firstScanAt: firstScan?.takenAt ?? null,
    lastDiscardAt: lastDiscard?.resolvedAt ?? null,
  };
}

export async function countOutcomes(
  connection: Connection,
  range: TimeRange,
): Promise<OutcomeCounts> {
  return {
    usedCount: await countItems(connection, isUsed, isResolvedIn(range)),
    discardedCount: await countItems(connection, isDiscarded, isResolvedIn(range)),
  };
}

/** Most often discarded first, then most recently. */
export function listMostDiscardedFoods(
  connection: Connection,
  range: TimeRange,
  limit: number,
): Promise<DiscardedFood[]> {
  // With max() in the query, SQLite takes the name and the category from the latest discard.
  return connection
    .select({ name: foodItems.name, category: foodItems.category, discardCount: count() })
    .from(foodItems)
    .where(and(isDiscarded, isResolvedIn(range)))
    .groupBy(foodItems.normalizedName)
    .orderBy(desc(count()), desc(max(foodItems.resolvedAt)))
    .limit(limit);
}

export async function countHabits(
  connection: Connection,
  { today, timeZone }: Moment,
): Promise<HabitCounts> {
  // SQLite has no time zones, so today's UTC offset applies to the whole history.
  const offsetMs = Date.parse(today) - getStartOfDay(today, timeZone);
  const toDayNumber = (column: unknown): SQL =>
    sql`julianday(date((${column} + ${offsetMs}) / 1000, 'unixepoch'))`;
  const dayCount = sql`${toDayNumber(foodItems.resolvedAt)} - ${toDayNumber(foodItems.firstSeenAt)}`;
  return {
    itemCount: await countItems(connection, ne(foodItems.status, 'deleted')),
    usedCount: await countItems(connection, isUsed),
    cookedCount: await countItems(connection, isUsed, eq(foodItems.usedInCookingMode, true)),
    earlyDiscardCount: await countItems(
      connection,
      isDiscarded,
      sql`${dayCount} <= ${MAX_EARLY_DISCARD_DAYS}`,
    ),
  };
}

export function findPersonality(connection: Connection): Promise<FridgePersonality | undefined> {
  return connection.select().from(fridgePersonalities).get();
}

/** Replaces the stored personality. Call it inside a transaction. */
export async function savePersonality(
  connection: Connection,
  personality: FridgePersonality,
): Promise<void> {
  await connection.delete(fridgePersonalities);
  await connection.insert(fridgePersonalities).values(personality);
}
