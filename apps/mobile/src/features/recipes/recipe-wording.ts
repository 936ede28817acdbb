import type { Diet } from '@crisper/shared';
import type { SafetyExclusion } from '../../domain/recipes/item-concerns';
import type { Recipe } from '../../domain/recipes/recipe';

export const COOKBOOK_NAME = "Pip's cookbook";

export const SAFETY_REASONS: Record<SafetyExclusion, string> = {
  spoiled: 'The last scan showed signs of spoilage.',
  expired: 'Meat and leftovers past their estimate can be unsafe even when they look fine.',
};

const MINUTES_PER_HOUR = 60;

export function describeSaveAction({ title, saved }: Recipe): string {
  return saved ? `Remove ${title} from saved` : `Save ${title}`;
}

/** "20 min", "1 h", "2 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** The household's own diets first, then the other tags that "vegan" does not already imply. */
export function orderDietTags(dietTags: Diet[], householdDiets: Diet[]): Diet[] {
  const impliedDiets: Diet[] = dietTags.includes('vegan') ? ['vegetarian', 'dairy_free'] : [];
  return [
    ...dietTags.filter((diet) => householdDiets.includes(diet)),
    ...dietTags.filter((diet) => !householdDiets.includes(diet) && !impliedDiets.includes(diet)),
  ];
}
