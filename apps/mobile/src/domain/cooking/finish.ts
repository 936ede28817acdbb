import { MAX_FOOD_NAME_LENGTH, normalizeFoodName } from '@crisper/shared';
import type { LocalDate, Moment } from '../dates';
import { createItem } from '../items/create-item';
import { sortByUrgency } from '../items/expiry';
import { isFrozen, type FoodItem } from '../items/food-item';
import type { CookingSession } from './session';

export const LEFTOVERS_DAYS = 3;

interface FinishItems {
  /** The items that the recipe was built around. */
  recipeItems: FoodItem[];
  /** Other ingredients that are in stock, such as the butter; most are not used up. */
  otherItems: FoodItem[];
}

/** A saved recipe outlives its items, so a name stands for the most urgent item that has it. */
export function listFinishItems(
  session: CookingSession,
  activeItems: FoodItem[],
  today: LocalDate,
): FinishItems {
  const sortedItems = sortByUrgency(activeItems, today);
  const linkedItems = sortedItems.filter((item) => session.usesItemIds.includes(item.id));
  const listedNames = new Set(linkedItems.map((item) => item.normalizedName));

  function findUnlistedItems(names: string[]): FoodItem[] {
    return names.map(normalizeFoodName).flatMap((name) => {
      if (listedNames.has(name)) return [];
      listedNames.add(name);
      return sortedItems.find((item) => item.normalizedName === name && !isFrozen(item)) ?? [];
    });
  }

  return {
    recipeItems: [...linkedItems, ...findUnlistedItems(session.usedItemNames)],
    otherItems: findUnlistedItems(session.ingredients.map(({ name }) => name)),
  };
}

/** A name that is too long loses "leftovers" first, then the last words of `title`. */
function createLeftoversName(title: string): string {
  const name = /^leftover/i.test(title) ? title : `${title} leftovers`;
  if (name.length <= MAX_FOOD_NAME_LENGTH) return name;
  if (title.length <= MAX_FOOD_NAME_LENGTH) return title;
  return title.slice(0, MAX_FOOD_NAME_LENGTH).replace(/\s+\S*$/, '');
}

export function createLeftoversItem(id: string, title: string, { now, today }: Moment): FoodItem {
  const name = createLeftoversName(title);
  return createItem(
    { id, name, category: 'leftovers', initialDaysLeft: LEFTOVERS_DAYS, reason: 'Cooked at home' },
    now,
    today,
  );
}
