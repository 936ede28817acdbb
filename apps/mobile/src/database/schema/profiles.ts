import { COOKING_STYLES, type Diet } from '@crisper/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SHOPPING_FREQUENCIES } from '../../domain/profile';

/** One row once onboarding is finished. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  householdSize: integer().notNull(),
  shoppingFrequency: text({ enum: SHOPPING_FREQUENCIES }).notNull(),
  diets: text({ mode: 'json' }).$type<Diet[]>().notNull(),
  cookingStyle: text({ enum: COOKING_STYLES }).notNull(),
  avoidedIngredients: text({ mode: 'json' }).$type<string[]>().notNull(),
  alertsEnabled: integer({ mode: 'boolean' }).notNull(),
  alertLeadDays: integer().notNull(),
  alertTime: text().notNull(),
  createdAt: integer().notNull(),
});
