import { RECIPE_SOURCES, type Diet, type Ingredient, type RecipeStep } from '@crisper/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  title: text().notNull(),
  minutes: integer().notNull(),
  servings: integer().notNull(),
  dietTags: text({ mode: 'json' }).$type<Diet[]>().notNull(),
  usedItemNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  usesItemIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  ingredients: text({ mode: 'json' }).$type<Ingredient[]>().notNull(),
  steps: text({ mode: 'json' }).$type<RecipeStep[]>().notNull(),
  source: text({ enum: RECIPE_SOURCES }).notNull(),
  saved: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
});

/** The latest sets of suggestions. The highest `sequenceNumber` is the newest. */
export const recipeSets = sqliteTable('recipe_sets', {
  sequenceNumber: integer().primaryKey(),
  recipeIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  itemIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  itemNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  profileKey: text().notNull(),
  isFallback: integer({ mode: 'boolean' }).notNull(),
});

/** At most one row. */
export const recipeDays = sqliteTable('recipe_days', {
  date: text().primaryKey(),
  regenerationCount: integer().notNull(),
  pickedItemIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});
