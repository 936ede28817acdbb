import type { Ingredient, RecipeStep } from '@crisper/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CookingTimer } from '../../domain/cooking/timer';

/** One row while a recipe is being cooked. `recipeId` may name a recipe that has been deleted. */
export const cookingSessions = sqliteTable('cooking_sessions', {
  id: text().primaryKey(),
  recipeId: text().notNull(),
  title: text().notNull(),
  servings: integer().notNull(),
  ingredients: text({ mode: 'json' }).$type<Ingredient[]>().notNull(),
  steps: text({ mode: 'json' }).$type<RecipeStep[]>().notNull(),
  usesItemIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  usedItemNames: text({ mode: 'json' }).$type<string[]>().notNull(),
  stepIndex: integer().notNull(),
  timers: text({ mode: 'json' }).$type<CookingTimer[]>().notNull(),
});
