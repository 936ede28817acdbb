import type { LocalDate } from '../dates';

export const MAX_DAILY_REGENERATIONS = 5;

/** What the Recipes tab remembers until the date advances. */
export interface RecipeDay {
  date: LocalDate;
  regenerationCount: number;
  /** The user's own pick; empty when there is none. */
  pickedItemIds: string[];
}

/** A date that moves back, as on a flight west, keeps the count. */
export function getCurrentDay(storedDay: RecipeDay | undefined, today: LocalDate): RecipeDay {
  if (storedDay && storedDay.date >= today) return storedDay;
  return { date: today, regenerationCount: 0, pickedItemIds: [] };
}

export function countRegenerationsLeft(day: RecipeDay): number {
  return Math.max(0, MAX_DAILY_REGENERATIONS - day.regenerationCount);
}

export const REGENERATION_LIMIT_MESSAGE = `You've used today's ${MAX_DAILY_REGENERATIONS} regenerations. You get ${MAX_DAILY_REGENERATIONS} more tomorrow.`;
