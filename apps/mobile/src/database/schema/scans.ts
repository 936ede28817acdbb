import { STORAGE_AREAS } from '@crisper/shared';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SCAN_STATUSES, type ReviewItem, type Scan } from '../../domain/scan/scan';

export const scans = sqliteTable(
  'scans',
  {
    id: text().primaryKey(),
    takenAt: integer().notNull(),
    photoCount: integer().notNull(),
    storageArea: text({ enum: STORAGE_AREAS }).notNull(),
    status: text({ enum: SCAN_STATUSES }).notNull(),
    errorMessage: text(),
    photoPaths: text({ mode: 'json' }).$type<string[]>().notNull(),
    reviewItems: text({ mode: 'json' }).$type<ReviewItem[]>().notNull(),
    unseenDecisions: text({ mode: 'json' }).$type<Scan['unseenDecisions']>().notNull(),
  },
  (table) => [index('scans_by_status').on(table.status, table.takenAt)],
);
