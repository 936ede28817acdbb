import { addCalendarDays, type LocalDate } from '../dates';

export const MAX_DAILY_REGENERATIONS = 5;

/** What the Recipes tab remembers until the date advances. */
export interface RecipeDay {
  date: LocalDate;
  regenerationCount: number;
  /** The user's own pick; empty when there is none. */
  pickedItemIds: string[];
}

/**
 * A date that moves back by one day, as on a flight west, keeps the count. A larger step corrects a
 * wrong clock, and keeping the count would refuse every regeneration until the wrong date.
 */
export function getCurrentDay(storedDay: RecipeDay | undefined, today: LocalDate): RecipeDay {
  if (storedDay && [today, addCalendarDays(today, 1)].includes(storedDay.date)) return storedDay;
  return { date: today, regenerationCount: 0, pickedItemIds: [] };
}

export function countRegenerationsLeft(day: RecipeDay): number {
  return Math.max(0, MAX_DAILY_REGENERATIONS - day.regenerationCount);
}

export const REGENERATION_LIMIT_MESSAGE = `You've used today's ${MAX_DAILY_REGENERATIONS} regenerations. You get ${MAX_DAILY_REGENERATIONS} more tomorrow.`;
