import { normalizeFoodName } from '@crisper/shared';
import type { Timestamp } from '../dates';

export const GROCERY_SOURCES = ['manual', 'staple', 'replace', 'predicted'] as const;
export type GrocerySource = (typeof GROCERY_SOURCES)[number];

/** There is no `suggested` state: suggestions are computed, so that Undo restores them. */
export const GROCERY_STATES = ['to_buy', 'bought', 'dismissed'] as const;

/** A normalized name has one entry at most, in any state. */
export interface GroceryEntry {
  id: string;
  name: string;
  normalizedName: string;
  quantity: string | null;
  source: GrocerySource;
  state: (typeof GROCERY_STATES)[number];
  createdAt: Timestamp;
  boughtAt: Timestamp | null;
  dismissedAt: Timestamp | null;
}

export interface GroceryInput {
  name: string;
  quantity?: string;
  /** Defaults to `manual`. */
  source?: GrocerySource;
}

export function createEntry(id: string, input: GroceryInput, now: Timestamp): GroceryEntry {
  return {
    id,
    name: input.name.trim(),
    normalizedName: normalizeFoodName(input.name),
    quantity: input.quantity?.trim() || null,
    source: input.source ?? 'manual',
    state: 'to_buy',
    createdAt: now,
    boughtAt: null,
    dismissedAt: null,
  };
}
