import { findHeadNounEntry, GROCERY_AISLES, type GroceryAisle } from '@crisper/shared';
import { capitalize } from '../wording';
import type { GroceryEntry } from './grocery-entry';
import type { Suggestion } from './suggestions';

export interface AisleEntry extends GroceryEntry {
  aisle: GroceryAisle;
}

export interface GroceryList {
  /** By aisle, then oldest first. */
  toBuy: AisleEntry[];
  suggested: Suggestion[];
  /** Most recently bought first. */
  bought: GroceryEntry[];
}

/** A name appears once: a food that is suggested again leaves Bought. */
export function buildGroceryList(entries: GroceryEntry[], suggested: Suggestion[]): GroceryList {
  const suggestedNames = new Set(suggested.map((suggestion) => suggestion.normalizedName));
  const toBuy = entries
    .filter((entry) => entry.state === 'to_buy')
    .map((entry) => ({ ...entry, aisle: findHeadNounEntry(entry.name)?.aisle ?? 'other' }))
    .sort(
      (first, second) =>
        GROCERY_AISLES.indexOf(first.aisle) - GROCERY_AISLES.indexOf(second.aisle) ||
        first.createdAt - second.createdAt,
    );
  const bought = entries
    .filter((entry) => entry.state === 'bought' && !suggestedNames.has(entry.normalizedName))
    .sort((first, second) => (second.boughtAt ?? 0) - (first.boughtAt ?? 0));
  return { toBuy, suggested, bought };
}

/** "Lemons (3)", "Bread". */
export function formatEntry({ name, quantity }: GroceryEntry): string {
  return quantity ? `${capitalize(name)} (${quantity})` : capitalize(name);
}

export function formatSharedText(toBuy: GroceryEntry[]): string {
  return toBuy.map((entry) => `• ${formatEntry(entry)}`).join('\n');
}
