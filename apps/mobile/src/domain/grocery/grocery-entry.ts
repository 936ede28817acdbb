import { MAX_FOOD_NAME_LENGTH, normalizeFoodName } from '@crisper/shared';
import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import type { Timestamp } from '../dates';
import { nameInputSchema } from '../items/item-input';

export const MAX_QUANTITY_LENGTH = 40;

export const GROCERY_SOURCES = ['manual', 'staple', 'replace', 'predicted'] as const;
type GrocerySource = (typeof GROCERY_SOURCES)[number];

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

/** An entry as the user types it. */
export const entryFormSchema = z.object({
  name: nameInputSchema,
  quantity: z
    .string()
    .trim()
    .max(MAX_QUANTITY_LENGTH, `Use ${MAX_QUANTITY_LENGTH} characters or fewer.`),
});

/** Cuts text that exceeds the form's limits, as a recipe's can, so that the entry stays editable. */
export function createEntry(id: string, input: GroceryInput, now: Timestamp): GroceryEntry {
  const name = input.name.trim().slice(0, MAX_FOOD_NAME_LENGTH);
  return {
    id,
    name,
    normalizedName: normalizeFoodName(name),
    quantity: input.quantity?.trim().slice(0, MAX_QUANTITY_LENGTH) || null,
    source: input.source ?? 'manual',
    state: 'to_buy',
    createdAt: now,
    boughtAt: null,
    dismissedAt: null,
  };
}

/** Whether the entry was checked off less than a day before `now`, in the current shop. */
export function isRecentlyBought({ boughtAt }: GroceryEntry, now: Timestamp): boolean {
  return boughtAt !== null && now - boughtAt < millisecondsInDay;
}
