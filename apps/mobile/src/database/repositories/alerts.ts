import type { AlertSchedule } from '../../domain/alerts/alert-schedule';
import type { Connection } from '../database';
import { insertRows } from '../insert-rows';
import { alertSchedules } from '../schema';

export function listAlertSchedules(connection: Connection): Promise<AlertSchedule[]> {
  return connection.select().from(alertSchedules);
}

export async function replaceAlertSchedules(
  connection: Connection,
  schedules: AlertSchedule[],
): Promise<void> {
  await connection.delete(alertSchedules);
  await insertRows(connection, alertSchedules, schedules);
}
