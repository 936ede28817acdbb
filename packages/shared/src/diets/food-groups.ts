import type { Diet } from '../contracts/recipes';

export const MEAT_GROUPS = ['meat', 'pork', 'beef', 'lamb', 'poultry'] as const;
export const SEAFOOD_GROUPS = ['fish', 'shellfish'] as const;
export const DAIRY_GROUPS = ['dairy', 'cheese'] as const;

/** `slaughter_product` is gelatine, animal rennet and the like. */
export const NON_VEGETARIAN_GROUPS = [
  ...MEAT_GROUPS,
  ...SEAFOOD_GROUPS,
  'slaughter_product',
] as const;
export const NON_VEGAN_GROUPS = [
  ...NON_VEGETARIAN_GROUPS,
  ...DAIRY_GROUPS,
  'egg',
  'insect_product',
] as const;

/** Something that a food contains and that a diet or an avoided ingredient can exclude. */
export type FoodGroup =
  | (typeof NON_VEGAN_GROUPS)[number]
  | 'gluten'
  | 'tree_nut'
  | 'peanut'
  | 'soy'
  | 'sesame'
  | 'mushroom'
  | 'alcohol'
  | 'non_food';

export const GROUPS_EXCLUDED_BY_DIET: Record<Diet, readonly FoodGroup[]> = {
  vegetarian: NON_VEGETARIAN_GROUPS,
  vegan: NON_VEGAN_GROUPS,
  gluten_free: ['gluten'],
  dairy_free: DAIRY_GROUPS,
};

/** Foods that usually contain the same groups. A term in several families has all their groups. */
export interface IngredientFamily {
  groups: FoodGroup[];
  /** A term list: comma-separated, in lower case, singular, without accents or punctuation. */
  terms: string;
  /** A term list of what a step may call any member: "the pasta" for penne. */
  genericTerms?: string;
  /** True when a recipe can make these itself, so that its title proves nothing about them. */
  isDish?: boolean;
  /** True when a qualifier after the term applies to it: "Hellmann's vegan mayo". */
  isBrand?: boolean;
}

export function splitTermList(termList: string): string[] {
  return termList.trim().split(/,\s*/);
}
