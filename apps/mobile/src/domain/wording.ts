import { countDaysBetween, formatDate, type LocalDate } from './dates';

const MAX_RELATIVE_DAY_COUNT = 6;

/** "1 day", "3 days". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDaysLeft(daysLeft: number): string {
  return `${formatCount(daysLeft, 'day')} left`;
}

/** "today", "yesterday", "3 days ago", "on 2 Jan". */
export function formatPastDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return `${dayCount} days ago`;
  return `on ${formatDate(date, 'd MMM')}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Spinach", "Spinach and Milk", "Spinach and 2 more". */
export function summarizeNames(names: string[]): string {
  return names.length <= 2 ? names.join(' and ') : `${names[0]} and ${names.length - 1} more`;
}

/** The subject of a notice: "Spinach", "3 items". */
export function describeItems(items: { name: string }[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? capitalize(firstItem.name)
    : formatCount(items.length, 'item');
}
