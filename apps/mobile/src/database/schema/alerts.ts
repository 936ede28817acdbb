import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { foodItems } from './items';

export const alertSchedules = sqliteTable('alert_schedules', {
  itemId: text()
    .primaryKey()
    .references(() => foodItems.id, { onDelete: 'cascade' }),
  notificationId: text(),
  alertDate: text().notNull(),
  fireAt: integer().notNull(),
  announcedExpiry: text().notNull(),
});
