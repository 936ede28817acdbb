import type { Connection } from '../database/database';
import { findLastConfirmedScan } from '../database/repositories/scans';
import { toLocalDate, type LocalDate, type Moment } from '../domain/dates';
import { loadStreakDays } from './progress/queries';

/** What Home shows besides the working set. */
export interface HomeSummary {
  lastScanDate: LocalDate | undefined;
  streakDays: number;
}

export async function loadHomeSummary(
  connection: Connection,
  moment: Moment,
): Promise<HomeSummary> {
  const lastScan = await findLastConfirmedScan(connection);
  return {
    lastScanDate: lastScan && toLocalDate(lastScan.takenAt, moment.timeZone),
    streakDays: await loadStreakDays(connection, moment),
  };
}
