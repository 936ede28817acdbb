import { fitsRestrictions, hasUncheckedContent, type DietaryRestrictions } from '@crisper/shared';
import type { LocalDate } from '../dates';
import { isFrozen, type FoodItem } from '../items/food-item';

const MAX_SPOILED_SCORE = 15;

/** No recipe may use the item. */
type ItemExclusion = SafetyExclusion | 'not_food' | 'off_diet';
export type SafetyExclusion = 'spoiled' | 'expired';

/** The user may choose the item, but it is never picked automatically. */
export type ItemCaution = 'past_estimate' | 'frozen' | 'unchecked_content';

export function findSafetyExclusion(item: FoodItem, today: LocalDate): SafetyExclusion | undefined {
  if (item.freshnessScore !== null && item.freshnessScore <= MAX_SPOILED_SCORE) return 'spoiled';
  const isHighRisk = item.category === 'meat' || item.category === 'leftovers';
  return isHighRisk && !isFrozen(item) && today > item.estimatedExpiry ? 'expired' : undefined;
}

export function findExclusion(
  item: FoodItem,
  restrictions: DietaryRestrictions,
  today: LocalDate,
): ItemExclusion | undefined {
  const safetyExclusion = findSafetyExclusion(item, today);
  if (safetyExclusion) return safetyExclusion;
  if (fitsRestrictions(item.name, restrictions)) return undefined;
  return fitsRestrictions(item.name, { diets: [] }) ? 'off_diet' : 'not_food';
}

export function listCautions(
  item: FoodItem,
  restrictions: DietaryRestrictions,
  today: LocalDate,
): ItemCaution[] {
  const cautions: ItemCaution[] = [];
  if (isFrozen(item)) cautions.push('frozen');
  else if (today >= item.estimatedExpiry) cautions.push('past_estimate');
  if (hasUncheckedContent(item, restrictions)) cautions.push('unchecked_content');
  return cautions;
}
