import { millisecondsInDay } from 'date-fns/constants';
import {
  countDaysBetween,
  getStartOfDay,
  toLocalDate,
  type Moment,
  type Timestamp,
} from '../dates';
import type { ShoppingFrequency } from '../profile';
import { formatCount, formatPastDate } from '../wording';
import type { GroceryEntry } from './grocery-entry';
import {
  estimateDaysBetweenBuys,
  getAvgDaysBetweenBuys,
  mergePurchaseDays,
  MISSING_SCAN_COUNT,
  SAME_PURCHASE_DAYS,
  type StapleHistory,
  type StockUnit,
} from './staple';

/** The share of the usual gap after which a staple is predicted to run low. */
const PREDICTION_RATIO = 0.8;

export const DISMISSAL_DAYS = 7;

/** A suggestion that nobody acts on expires: the household has stopped buying that food. */
const SUGGESTION_LIFETIME_DAYS = 21;

export interface Suggestion {
  name: string;
  normalizedName: string;
  source: 'replace' | 'predicted';
  /** In the user's words: "used up yesterday". */
  reason: string;
}

interface SuggestionFacts {
  staples: StapleHistory[];
  stockUnits: StockUnit[];
  entries: GroceryEntry[];
  shoppingFrequency: ShoppingFrequency;
}

interface Cause extends Pick<Suggestion, 'source' | 'reason'> {
  /** The day on which the suggestion became due. */
  day: number;
}

interface Calendar extends Moment {
  /** Numbers the calendar days: today is 0, yesterday is -1. */
  getDay(timestamp: Timestamp): number;
}

/**
 * Counts from today's midnight, because thousands of `Intl` calls would be slow on a phone. Across a
 * daylight saving change, a time within an hour of midnight can count for the neighbouring day.
 */
function createCalendar(moment: Moment): Calendar {
  const midnight = getStartOfDay(moment.today, moment.timeZone);
  return {
    ...moment,
    getDay: (timestamp) => Math.floor((timestamp - midnight) / millisecondsInDay),
  };
}

function isDue(day: number): boolean {
  return day <= 0 && day > -SUGGESTION_LIFETIME_DAYS;
}

/** A check-off just before the old unit ran out is its replacement, until a scan shows otherwise. */
function isReplaced(staple: StapleHistory, absentSince: Timestamp, { getDay }: Calendar): boolean {
  const { lastCheckOffAt, lastSeenAt } = staple;
  if (lastCheckOffAt === null) return false;
  return (
    lastCheckOffAt >= absentSince ||
    (lastCheckOffAt > lastSeenAt &&
      getDay(absentSince) - getDay(lastCheckOffAt) <= SAME_PURCHASE_DAYS)
  );
}

function describeAbsence(staple: StapleHistory, absentSince: Timestamp, moment: Moment): string {
  if (absentSince !== staple.lastResolvedAt) return `not in the last ${MISSING_SCAN_COUNT} scans`;
  const verb = staple.lastResolvedStatus === 'used' ? 'used up' : 'discarded';
  return `${verb} ${formatPastDate(toLocalDate(absentSince, moment.timeZone), moment.today)}`;
}

function findReplaceCause(
  staple: StapleHistory,
  units: StockUnit[],
  calendar: Calendar,
): Cause | undefined {
  if (units.some((unit) => unit.missingSince === null)) return undefined;
  const eventTimes = [staple.lastResolvedAt, ...units.map((unit) => unit.missingSince)];
  const absentSince = Math.max(...eventTimes.map((time) => time ?? -Infinity));
  // An event lies in the future when the phone's clock was set back.
  const day = Math.min(0, calendar.getDay(absentSince));
  if (!isDue(day) || isReplaced(staple, absentSince, calendar)) return undefined;
  return { source: 'replace', day, reason: describeAbsence(staple, absentSince, calendar) };
}

function findPredictedCause(
  staple: StapleHistory,
  shoppingFrequency: ShoppingFrequency,
  { getDay }: Calendar,
): Cause | undefined {
  const purchaseDays = mergePurchaseDays(staple.purchaseTimes.map(getDay));
  const averageDays = getAvgDaysBetweenBuys(purchaseDays);
  const gapDays = averageDays ?? estimateDaysBetweenBuys(staple, shoppingFrequency);
  const lastPurchaseDay = Math.max(...purchaseDays);
  // A check-off restarts the count as a sighting does.
  const lastSeenDay = Math.max(lastPurchaseDay, getDay(staple.lastSeenAt));
  const day = [lastPurchaseDay, lastSeenDay]
    .map((startDay) => startDay + Math.ceil(gapDays * PREDICTION_RATIO))
    .find(isDue);
  if (day === undefined) return undefined;

  const reason =
    averageDays === undefined
      ? `bought ${formatCount(-lastPurchaseDay, 'day')} ago`
      : `every ${formatCount(Math.round(averageDays), 'day')}`;
  return { source: 'predicted', day, reason };
}

/** True while the name is in To buy or was dismissed recently. */
export function blocksSuggestion(entry: GroceryEntry, { today, timeZone }: Moment): boolean {
  if (entry.dismissedAt === null) return entry.state === 'to_buy';
  return countDaysBetween(toLocalDate(entry.dismissedAt, timeZone), today) < DISMISSAL_DAYS;
}

/** One suggestion a name at most: "replace" before "predicted", then the newest first. */
export function computeSuggestions(facts: SuggestionFacts, moment: Moment): Suggestion[] {
  const calendar = createCalendar(moment);
  const blockedNames = new Set(
    facts.entries
      .filter((entry) => blocksSuggestion(entry, calendar))
      .map((entry) => entry.normalizedName),
  );
  return facts.staples
    .filter((staple) => !blockedNames.has(staple.normalizedName))
    .flatMap((staple) => {
      const { name, normalizedName } = staple;
      const units = facts.stockUnits.filter((unit) => unit.normalizedName === normalizedName);
      const cause =
        findReplaceCause(staple, units, calendar) ??
        findPredictedCause(staple, facts.shoppingFrequency, calendar);
      return cause ? { name, normalizedName, ...cause } : [];
    })
    .sort(
      (first, second) =>
        Number(second.source === 'replace') - Number(first.source === 'replace') ||
        second.day - first.day,
    )
    .map(({ name, normalizedName, source, reason }) => ({ name, normalizedName, source, reason }));
}
