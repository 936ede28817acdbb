import {
  addCalendarDays,
  toLocalDate,
  toTimestamp,
  type LocalDate,
  type Moment,
  type Timestamp,
} from '../dates';
import { sortByUrgency } from '../items/expiry';
import { isFrozen, type FoodItem } from '../items/food-item';
import type { Profile } from '../profile';
import type { AlertSchedule } from './alert-schedule';
import { getAlertText, type AlertText } from './alert-text';

/** iOS keeps 64 pending notifications and drops the rest. The remainder is for cooking timers. */
export const MAX_PENDING_ALERTS = 48;

type AlertSettings = Pick<Profile, 'alertsEnabled' | 'alertLeadDays' | 'alertTime'>;

export interface AlertInputs {
  activeItems: FoodItem[];
  /** Undefined before onboarding. */
  settings: AlertSettings | undefined;
  schedules: AlertSchedule[];
  hasPermission: boolean;
}

export interface PlannedAlert extends AlertText {
  id: string;
  fireAt: Timestamp;
  /** The most urgent of the alert's items. */
  itemId: string;
}

export interface AlertPlan {
  /** What the phone must hold, soonest first. */
  alerts: PlannedAlert[];
  /** Replaces the stored schedules. */
  schedules: AlertSchedule[];
  /** Stored schedules that have fired. Each one's `announcedExpiry` becomes `alertedExpiry`. */
  deliveredSchedules: AlertSchedule[];
}

function getRegularAlertDate(item: FoodItem, settings: AlertSettings): LocalDate {
  return addCalendarDays(item.estimatedExpiry, -settings.alertLeadDays);
}

function needsAlert(item: FoodItem, settings: AlertSettings, timeZone: string): boolean {
  if (isFrozen(item)) return false;
  if (item.alertedExpiry === null) return true;
  return (
    getRegularAlertDate(item, settings) > item.alertedExpiry &&
    // False after a rescan at 0 days, which moves the expiry and says nothing new.
    item.estimatedExpiry > toLocalDate(item.lastSeenAt, timeZone)
  );
}

/** Earliest date first. */
function groupByAlertDate(
  items: FoodItem[],
  upcomingSchedules: AlertSchedule[],
  settings: AlertSettings,
  { now, today, timeZone }: Moment,
): [LocalDate, FoodItem[]][] {
  const tomorrow = addCalendarDays(today, 1);
  const earliestDate = toTimestamp(today, settings.alertTime, timeZone) > now ? today : tomorrow;
  const storedDates = new Map(upcomingSchedules.map((row) => [row.itemId, row.alertDate]));

  function getAlertDate(item: FoodItem): LocalDate {
    const regularDate = getRegularAlertDate(item, settings);
    if (regularDate >= earliestDate) return regularDate;
    // The regular moment has passed. An alert that is already due today is not postponed.
    return (storedDates.get(item.id) ?? tomorrow) <= today ? earliestDate : tomorrow;
  }

  const itemsByDate = new Map<LocalDate, FoodItem[]>();
  for (const item of items) {
    const alertDate = getAlertDate(item);
    itemsByDate.set(alertDate, [...(itemsByDate.get(alertDate) ?? []), item]);
  }
  return [...itemsByDate].sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1));
}

function applyDeliveries(items: FoodItem[], deliveredSchedules: AlertSchedule[]): FoodItem[] {
  const expiries = new Map(deliveredSchedules.map((row) => [row.itemId, row.announcedExpiry]));
  return items.map((item) => ({
    ...item,
    alertedExpiry: expiries.get(item.id) ?? item.alertedExpiry,
  }));
}

/** Decides every spoilage notification from `moment` on; see docs/rules/alerts.md. */
export function planAlerts(
  { activeItems, settings, schedules, hasPermission }: AlertInputs,
  moment: Moment,
): AlertPlan {
  const { now, timeZone } = moment;
  const upcomingSchedules = schedules.filter((row) => row.fireAt > now);
  const deliveredSchedules = schedules.filter(
    (row) => row.fireAt <= now && row.notificationId !== null,
  );
  const alerts: PlannedAlert[] = [];
  // A cancelled alert keeps its schedule until it is due, so that Undo restores the same date.
  const schedulesByItemId = new Map<string, AlertSchedule>(
    upcomingSchedules.map((row) => [row.itemId, { ...row, notificationId: null }]),
  );

  if (settings?.alertsEnabled && hasPermission) {
    const items = applyDeliveries(activeItems, deliveredSchedules).filter((item) =>
      needsAlert(item, settings, timeZone),
    );
    const groups = groupByAlertDate(items, upcomingSchedules, settings, moment);
    for (const [alertDate, groupItems] of groups.slice(0, MAX_PENDING_ALERTS)) {
      const fireAt = toTimestamp(alertDate, settings.alertTime, timeZone);
      // Unique to its time, so a delivered notification's identifier is never used again.
      const id = `spoilage-${fireAt}`;
      const sortedItems = sortByUrgency(groupItems, alertDate);
      for (const [index, { id: itemId, estimatedExpiry }] of sortedItems.entries()) {
        if (index === 0) {
          alerts.push({ id, fireAt, itemId, ...getAlertText(sortedItems, alertDate) });
        }
        schedulesByItemId.set(itemId, {
          itemId,
          notificationId: id,
          alertDate,
          fireAt,
          announcedExpiry: estimatedExpiry,
        });
      }
    }
  }
  return { alerts, schedules: [...schedulesByItemId.values()], deliveredSchedules };
}
