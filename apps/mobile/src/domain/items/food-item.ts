import type { FoodCategory, StorageArea } from '@crisper/shared';
import {
  addCalendarDays,
  getStartOfDay,
  type LocalDate,
  type Moment,
  type Timestamp,
} from '../dates';

export const ITEM_STATUSES = ['active', 'used', 'discarded', 'deleted'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];
export type ResolvedStatus = Exclude<ItemStatus, 'active'>;

/** The most days that a user can enter. */
export const MAX_EDITED_DAYS = 365;

/** How long an item that left active stays in History, with its crop. */
export const HISTORY_DAYS = 30;

export interface FoodItem {
  id: string;
  name: string;
  normalizedName: string;
  category: FoodCategory;
  storageArea: StorageArea;
  /** Null for an item that was added by hand. */
  freshnessScore: number | null;
  /** The days left when the item was first seen. Today's value comes from `getDaysLeft`. */
  initialDaysLeft: number;
  estimatedExpiry: LocalDate;
  reason: string;
  status: ItemStatus;
  firstSeenAt: Timestamp;
  lastSeenAt: Timestamp;
  lastSeenScanId: string | null;
  /** Relative to the photo storage. */
  photoCropPath: string | null;
  /** Whether the user set `estimatedExpiry`. */
  userEdited: boolean;
  /** When the item left active. */
  resolvedAt: Timestamp | null;
  usedInCookingMode: boolean;
  frozenAt: Timestamp | null;
  /** The expiry that the last delivered alert announced. */
  alertedExpiry: LocalDate | null;
}

export interface ItemObservation {
  id: string;
  itemId: string;
  scanId: string;
  score: number;
  daysLeft: number;
  reason: string;
  observedAt: Timestamp;
}

export const REACTIVATION_CHANGES: Partial<FoodItem> = {
  status: 'active',
  resolvedAt: null,
  usedInCookingMode: false,
};

export function isFrozen(item: FoodItem): boolean {
  return item.frozenAt !== null;
}

/** Active and not frozen, in either storage area. */
export function isInFridge(item: FoodItem): boolean {
  return item.status === 'active' && !isFrozen(item);
}

export function getHistoryStart({ today, timeZone }: Moment): Timestamp {
  return getStartOfDay(addCalendarDays(today, -HISTORY_DAYS), timeZone);
}
