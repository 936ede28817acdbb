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
