import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`, with no time and no zone. String order is date order. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** The current time, as every rule receives it. */
export interface Moment {
  now: Timestamp;
  timeZone: string;
  today: LocalDate;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the zone's local time, to the minute, as if it were UTC. It reads numeric fields because
 * Hermes lacks the `longOffset` option that time zone libraries depend on.
 */
function toWallTime(timestamp: Timestamp, timeZone: string): number {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(timestamp).split(/\D+/);
  // Some engines print midnight as hour 24.
  return Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour) % 24, Number(minute));
}

export function toLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  return new Date(toWallTime(timestamp, timeZone)).toISOString().slice(0, 10);
}

/**
 * Returns when the zone's clocks show `time` ("HH:mm") on `date`. Across a daylight saving change,
 * a repeated time is its first occurrence and a skipped time moves forward.
 */
export function toTimestamp(date: LocalDate, time: string, timeZone: string): Timestamp {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (reference: Timestamp): Timestamp =>
    wallTime - (toWallTime(reference, timeZone) - reference);
  const withEarlierOffset = applyOffsetAt(wallTime - millisecondsInDay);
  const withLaterOffset = applyOffsetAt(wallTime + millisecondsInDay);
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (candidate) => toWallTime(candidate, timeZone) === wallTime,
  );
  return exactMatch ?? withEarlierOffset;
}

export function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  return toTimestamp(date, '00:00', timeZone);
}

export function createMoment(now: Timestamp, timeZone: string): Moment {
  return { now, timeZone, today: toLocalDate(now, timeZone) };
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** `pattern` is a date-fns pattern, such as "EEE d MMM". */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}
