import { MAX_SCORE } from '@crisper/shared';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays, getStartOfDay, type LocalDate, type Timestamp } from '../dates';

export const FRESH_SCORE_DAYS = 30;
export const CHART_WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;
const SCORE_WITHOUT_DATA = 50;

export interface OutcomeCounts {
  usedCount: number;
  discardedCount: number;
}

/** `start` is included and `end` is excluded. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export interface WeeklyScore {
  /** A Sunday, or today for the current week. */
  date: LocalDate;
  /** Null for a week that ended before the first scan. */
  score: number | null;
}

export function computeFreshScore({ usedCount, discardedCount }: OutcomeCounts): number {
  const totalCount = usedCount + discardedCount;
  return totalCount === 0 ? SCORE_WITHOUT_DATA : Math.round((MAX_SCORE * usedCount) / totalCount);
}

/** The `dayCount` calendar days that end with `lastDate`. */
export function getDayRange(lastDate: LocalDate, dayCount: number, timeZone: string): TimeRange {
  return {
    start: getStartOfDay(addCalendarDays(lastDate, 1 - dayCount), timeZone),
    end: getStartOfDay(addCalendarDays(lastDate, 1), timeZone),
  };
}

/** The last day of each week of the chart, oldest first. Weeks run from Monday to Sunday. */
export function listWeekEndDates(today: LocalDate): LocalDate[] {
  const lastSunday = addCalendarDays(today, -(getDay(parseISO(today)) || DAYS_PER_WEEK));
  const sundays = Array.from({ length: CHART_WEEK_COUNT - 1 }, (_, weekCount) =>
    addCalendarDays(lastSunday, -weekCount * DAYS_PER_WEEK),
  );
  return [...sundays.reverse(), today];
}

/** Undefined while last week has no score. */
export function getWeeklyChange(weeklyScores: WeeklyScore[]): number | undefined {
  const [lastScore, currentScore] = weeklyScores.slice(-2).flatMap(({ score }) => score ?? []);
  if (lastScore === undefined || currentScore === undefined) return undefined;
  return currentScore - lastScore;
}
