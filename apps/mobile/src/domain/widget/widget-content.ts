import {
  addCalendarDays,
  getStartOfDay,
  type LocalDate,
  type Moment,
  type Timestamp,
} from '../dates';
import { getDaysLeft, getUrgencyGroup, sortByUrgency, type UrgencyGroup } from '../items/expiry';
import { getPastEstimateLabel, GROUP_TITLES } from '../items/group-wording';
import { capitalize, formatDaysLeft } from '../wording';
import type { WidgetSnapshot } from './widget-snapshot';

/** The widget's name in app.config.ts, on both platforms. */
export const WIDGET_NAME = 'UrgentItem';

/** Larger counts read "30+ days left", which bounds the length of the iOS timeline. */
const MAX_COUNTED_DAYS = 30;

/** Selects the widget's colours and icon. `primary` is the empty fridge. */
export type WidgetTone = UrgencyGroup | 'primary';

export interface WidgetContent {
  tone: WidgetTone;
  status: string;
  title: string;
  detail: string;
  action: string;
  url: string;
  accessibilityLabel: string;
}

const EMPTY_CONTENT: WidgetContent = {
  tone: 'primary',
  status: 'Crisper',
  title: 'Scan your fridge',
  detail: 'One photo will do',
  action: 'Scan',
  url: 'crisper://scan',
  accessibilityLabel: 'Scan your fridge. Opens the camera in Crisper.',
};

/** What both widgets show on `date`. */
export function getWidgetContent(snapshot: WidgetSnapshot, date: LocalDate): WidgetContent {
  const [item] = sortByUrgency(snapshot, date);
  if (!item) return EMPTY_CONTENT;

  const daysLeft = getDaysLeft(item, date);
  const tone = getUrgencyGroup(daysLeft);
  const status = daysLeft === 0 ? getPastEstimateLabel(tone) : GROUP_TITLES[tone];
  const title = capitalize(item.name);
  const detail =
    daysLeft > MAX_COUNTED_DAYS ? `${MAX_COUNTED_DAYS}+ days left` : formatDaysLeft(daysLeft);
  return {
    tone,
    status,
    title,
    detail,
    action: 'Find a recipe',
    url: `crisper://recipes?itemId=${encodeURIComponent(item.id)}`,
    accessibilityLabel: `${title}, ${detail}. ${status}. Opens recipes in Crisper.`,
  };
}

interface WidgetTimelineEntry {
  startsAt: Timestamp;
  content: WidgetContent;
}

/** The content now, and at each later midnight that changes it. The last entry stays right. */
export function getWidgetTimeline(
  snapshot: WidgetSnapshot,
  { now, today, timeZone }: Moment,
): WidgetTimelineEntry[] {
  const expiries = snapshot.map((item) => item.estimatedExpiry);
  const countdownDates = expiries
    .slice(0, 1)
    .flatMap((expiry) =>
      Array.from({ length: MAX_COUNTED_DAYS }, (_, index) =>
        addCalendarDays(expiry, index - MAX_COUNTED_DAYS),
      ),
    );
  const laterEntries = [...countdownDates, ...expiries]
    .filter((date) => date > today)
    .map((date) => ({
      startsAt: getStartOfDay(date, timeZone),
      content: getWidgetContent(snapshot, date),
    }));
  return [{ startsAt: now, content: getWidgetContent(snapshot, today) }, ...laterEntries];
}
