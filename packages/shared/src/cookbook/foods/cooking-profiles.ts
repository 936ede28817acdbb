import { normalizeTemplateName } from '../food-names';
import type { CookingProfile, Food } from '../types';
import { DAIRY_PROFILES } from './dairy';
import { FRUIT_PROFILES } from './fruit';
import { PASTA_PROFILES } from './pasta';
import { PROTEIN_PROFILES } from './proteins';
import { VEGETABLE_PROFILES } from './vegetables';

let profilesByNormalizedName: Map<string, CookingProfile> | undefined;

/** Returns an empty profile for a food that needs no handling, such as oil. */
export function getCookingProfile(food: Food): CookingProfile {
  profilesByNormalizedName ??= new Map(
    [
      ...VEGETABLE_PROFILES,
      ...FRUIT_PROFILES,
      ...PROTEIN_PROFILES,
      ...DAIRY_PROFILES,
      ...PASTA_PROFILES,
    ].map(([name, profile]) => [normalizeTemplateName(name), profile]),
  );
  return profilesByNormalizedName.get(food.normalizedName) ?? {};
}
