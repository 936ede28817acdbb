import { FOOD_CATEGORIES, STORAGE_AREAS } from '@crisper/shared';
import { sql } from 'drizzle-orm/sql';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ITEM_STATUSES } from '../../domain/items/food-item';
import { scans } from './scans';

export const foodItems = sqliteTable(
  'food_items',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    category: text({ enum: FOOD_CATEGORIES }).notNull(),
    storageArea: text({ enum: STORAGE_AREAS }).notNull(),
    freshnessScore: integer(),
    initialDaysLeft: integer().notNull(),
    estimatedExpiry: text().notNull(),
    reason: text().notNull(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    firstSeenAt: integer().notNull(),
    lastSeenAt: integer().notNull(),
    lastSeenScanId: text(),
    photoCropPath: text(),
    userEdited: integer({ mode: 'boolean' }).notNull(),
    resolvedAt: integer(),
    usedInCookingMode: integer({ mode: 'boolean' }).notNull(),
    frozenAt: integer(),
    alertedExpiry: text(),
  },
  (table) => [
    index('food_items_by_status').on(table.status, table.resolvedAt),
    index('food_items_by_name').on(table.normalizedName, table.resolvedAt),
    index('food_items_by_name_and_first_seen').on(table.normalizedName, table.firstSeenAt),
    index('food_items_with_crop')
      .on(table.resolvedAt)
      .where(sql`photo_crop_path is not null`),
  ],
);

export const itemObservations = sqliteTable(
  'item_observations',
  {
    id: text().primaryKey(),
    itemId: text()
      .notNull()
      .references(() => foodItems.id, { onDelete: 'cascade' }),
    scanId: text()
      .notNull()
      .references(() => scans.id),
    score: integer().notNull(),
    daysLeft: integer().notNull(),
    reason: text().notNull(),
    observedAt: integer().notNull(),
  },
  (table) => [
    index('item_observations_by_item').on(table.itemId, table.observedAt),
    index('item_observations_by_scan').on(table.scanId),
  ],
);
