import {
  getDefaultDays,
  normalizeFoodName,
  resolveFoodCategory,
  type FoodCategory,
} from '@crisper/shared';
import { addCalendarDays, toLocalDate } from '../dates';
import { isFrozen, type FoodItem } from './food-item';

/** `category` was chosen for the old name, so `name` overrides it. Leftovers stay leftovers. */
export function getRenamedCategory(name: string, category: FoodCategory): FoodCategory {
  const categoryFromName = resolveFoodCategory(name);
  const keepsCategory = category === 'leftovers' || categoryFromName === 'other';
  return keepsCategory ? resolveFoodCategory(name, category) : categoryFromName;
}

/** An estimate for another food is unsafe for meat and leftovers, so their duration caps it. */
export function getRenameChanges(
  item: FoodItem,
  name: string,
  timeZone: string,
): Partial<FoodItem> {
  const category = getRenamedCategory(name, item.category);
  const changes = { name, normalizedName: normalizeFoodName(name), category };
  const needsCap = category === 'meat' || (category === 'leftovers' && item.category !== category);
  if (!needsCap || item.userEdited || isFrozen(item)) return changes;

  const firstSeenDate = toLocalDate(item.firstSeenAt, timeZone);
  const maxExpiry = addCalendarDays(firstSeenDate, getDefaultDays(name, category));
  return maxExpiry < item.estimatedExpiry ? { ...changes, estimatedExpiry: maxExpiry } : changes;
}
