import { normalizeFoodName } from '@crisper/shared';
import { addCalendarDays, type LocalDate, type Timestamp } from '../dates';
import type { FoodItem } from './food-item';

type NewItemFields = Pick<FoodItem, 'id' | 'name' | 'category' | 'initialDaysLeft'> &
  Partial<FoodItem>;

/** An active item. Unless `fields` say otherwise, it is in the fridge and no scan has seen it. */
export function createItem(
  fields: NewItemFields,
  firstSeenAt: Timestamp,
  firstSeenDate: LocalDate,
): FoodItem {
  return {
    normalizedName: normalizeFoodName(fields.name),
    storageArea: 'fridge',
    freshnessScore: null,
    estimatedExpiry: addCalendarDays(firstSeenDate, fields.initialDaysLeft),
    reason: '',
    status: 'active',
    firstSeenAt,
    lastSeenAt: firstSeenAt,
    lastSeenScanId: null,
    photoCropPath: null,
    userEdited: false,
    resolvedAt: null,
    usedInCookingMode: false,
    frozenAt: null,
    alertedExpiry: null,
    ...fields,
  };
}
