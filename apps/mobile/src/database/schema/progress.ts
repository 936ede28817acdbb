import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PERSONALITY_TYPES } from '../../domain/progress/personality';

/** One row once the personality is unlocked. The rest of Progress is computed from other tables. */
export const fridgePersonalities = sqliteTable('fridge_personalities', {
  scanCount: integer().primaryKey(),
  type: text({ enum: PERSONALITY_TYPES }).notNull(),
  isCelebrated: integer({ mode: 'boolean' }).notNull(),
});
