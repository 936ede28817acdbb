import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { GROCERY_SOURCES, GROCERY_STATES } from '../../domain/grocery/grocery-entry';

export const groceryEntries = sqliteTable('grocery_entries', {
  id: text().primaryKey(),
  name: text().notNull(),
  normalizedName: text().notNull().unique('grocery_entries_by_name'),
  quantity: text(),
  source: text({ enum: GROCERY_SOURCES }).notNull(),
  state: text({ enum: GROCERY_STATES }).notNull(),
  createdAt: integer().notNull(),
  boughtAt: integer(),
  dismissedAt: integer(),
});

/** Every name that a confirmed scan has seen. It is a staple once `timesSeen` is high enough. */
export const staples = sqliteTable('staples', {
  normalizedName: text().primaryKey(),
  timesSeen: integer().notNull(),
  lastSeenAt: integer().notNull(),
});

/**
 * Check-offs, which outlive their entries. A new item is a purchase too, but is read from
 * `food_items`, so that renaming or deleting the item corrects the purchase.
 */
export const purchases = sqliteTable(
  'purchases',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    normalizedName: text().notNull(),
    purchasedAt: integer().notNull(),
  },
  (table) => [
    index('purchases_by_name').on(table.normalizedName, table.purchasedAt),
    index('purchases_by_time').on(table.purchasedAt),
  ],
);
