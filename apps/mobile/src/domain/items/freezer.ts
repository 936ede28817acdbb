import { findCatalogEntry } from '@crisper/shared';
import { addCalendarDays, type LocalDate, type Moment } from '../dates';
import { isInFridge, type FoodItem } from './food-item';

const DEFAULT_FROZEN_DAYS = 90;
export const DEFAULT_THAWED_DAYS = 1;

export function canFreeze(item: FoodItem, today: LocalDate): boolean {
  return (
    isInFridge(item) &&
    today <= item.estimatedExpiry &&
    findCatalogEntry(item.name)?.frozenDays !== 'not_recommended'
  );
}

export function getFreezeChanges(item: FoodItem, { now, today }: Moment): Partial<FoodItem> {
  const catalogDays = findCatalogEntry(item.name)?.frozenDays;
  const frozenDays = typeof catalogDays === 'number' ? catalogDays : DEFAULT_FROZEN_DAYS;
  return { frozenAt: now, estimatedExpiry: addCalendarDays(today, frozenDays) };
}

export function getThawChanges(daysLeft: number, { now, today }: Moment): Partial<FoodItem> {
  return {
    frozenAt: null,
    storageArea: 'fridge',
    // The scans taken while it was frozen must not count as having missed it.
    lastSeenAt: now,
    estimatedExpiry: addCalendarDays(today, daysLeft),
    userEdited: true,
  };
}
