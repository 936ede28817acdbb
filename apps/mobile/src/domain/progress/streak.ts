import { countDaysBetween, toLocalDate, type Moment, type Timestamp } from '../dates';

export interface StreakFacts {
  firstScanAt: Timestamp | null;
  lastDiscardAt: Timestamp | null;
}

/** Counts the calendar days since the later of the two events. It is 0 when neither exists. */
export function countStreakDays(facts: StreakFacts, { today, timeZone }: Moment): number {
  const timestamps = [facts.firstScanAt, facts.lastDiscardAt].filter((value) => value !== null);
  if (timestamps.length === 0) return 0;
  return Math.max(0, countDaysBetween(toLocalDate(Math.max(...timestamps), timeZone), today));
}
