import { MAX_RECIPE_ITEM_COUNT, type DietaryRestrictions } from '@crisper/shared';
import type { LocalDate } from '../dates';
import { sortByUrgency } from '../items/expiry';
import { isFrozen, isInFridge, type FoodItem } from '../items/food-item';
import { findExclusion, listCautions } from './item-concerns';

interface PickOptions {
  activeItems: FoodItem[];
  restrictions: DietaryRestrictions;
  today: LocalDate;
  featuredItemId?: string;
  /** The user's own pick. When it is empty, the most urgent items are picked. */
  pickedItemIds?: string[];
}

export interface ItemPick {
  /** The items that recipes are built on, led by `featuredItem`. */
  items: FoodItem[];
  /** Undefined when `featuredItemId` names no item that recipes may use. */
  featuredItem: FoodItem | undefined;
  /** `featuredItemId`, when recipes may not use that item. */
  rejectedItemId: string | undefined;
  isManual: boolean;
}

/** The items that the user may pick: most urgent first, frozen ones last. */
export function listUsableItems({ activeItems, restrictions, today }: PickOptions): FoodItem[] {
  const items = sortByUrgency(activeItems, today).filter(
    (item) => !findExclusion(item, restrictions, today),
  );
  return [...items.filter(isInFridge), ...items.filter(isFrozen)];
}

function removeRepeatedFoods(items: FoodItem[]): FoodItem[] {
  const names = items.map((item) => item.normalizedName);
  return items.filter((item, index) => names.indexOf(item.normalizedName) === index);
}

export function pickItems(options: PickOptions): ItemPick {
  const { restrictions, today, featuredItemId, pickedItemIds = [] } = options;
  const usableItems = listUsableItems(options);
  const featuredItem = usableItems.find((item) => item.id === featuredItemId);
  const manualItems = usableItems.filter((item) => pickedItemIds.includes(item.id));
  const isManual = manualItems.length > 0;
  const candidates = isManual
    ? manualItems
    : usableItems.filter((item) => listCautions(item, restrictions, today).length === 0);

  const items = removeRepeatedFoods(featuredItem ? [featuredItem, ...candidates] : candidates);
  return {
    items: items.slice(0, MAX_RECIPE_ITEM_COUNT),
    featuredItem,
    rejectedItemId: featuredItem ? undefined : featuredItemId,
    isManual,
  };
}

export function hasSameIds(firstIds: string[], secondIds: string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}
