import type { CookingStyle } from '../contracts/recipes';

/**
 * Decides when a vegetable goes into the pan: `firm` needs a long simmer (carrots), `soft` is
 * fried (peppers), `crisp` needs a short simmer (broccoli) and `delicate` goes in last (spinach).
 */
type Texture = 'firm' | 'soft' | 'crisp' | 'delicate';

/** How one food is handled, in whichever template it appears. */
export interface CookingProfile {
  /** One portion for `TEMPLATE_SERVINGS` people. */
  grams?: number;
  /** An instruction without a full stop, in which `*` stands for the food's name. */
  prep?: string;
  texture?: Texture;
  /** Cooking time after `prep`, for a food whose time varies within a slot. */
  minutes?: number;
  /** Completes "until …". It holds the USDA safe temperature where one applies. */
  doneness?: string;
}

/** A position in a template's ingredient list, filled from the request's items or the pantry. */
export interface IngredientSlot {
  /** The foods that a request's item may be to fill the slot. */
  accepts: readonly string[];
  /** Pantry foods in order of preference, for when no item fills the slot. */
  defaults: readonly string[];
  /** A quantity as text, or a number of `CookingProfile.grams` portions that the foods share. */
  amount: string | number;
  /** The number of items that the slot takes; 1 when absent. */
  maxCount?: number;
  /** Pantry foods top the slot up to this number of foods; 1 when absent. */
  minCount?: number;
  /** Replaces `CookingProfile.prep`. */
  prep?: string;
  isOptional?: boolean;
  /** Whether the dish is built around the slot, as opposed to seasoned or topped with it. */
  isMain?: boolean;
}

type DishKind =
  | 'bake'
  | 'bread'
  | 'breakfast'
  | 'curry'
  | 'dessert'
  | 'drink'
  | 'eggs'
  | 'leftovers'
  | 'pan'
  | 'pasta'
  | 'rice'
  | 'salad'
  | 'side'
  | 'soup'
  | 'stew'
  | 'stir_fry';

/** `title` and `steps` contain placeholders; see docs/cookbook.md. */
export interface RecipeTemplate {
  title: string;
  kind: DishKind;
  styles: readonly CookingStyle[];
  /** Working time that no step's timer covers. */
  untimedMinutes: number;
  slots: Record<string, IngredientSlot>;
  steps: readonly string[];
}

export interface Food {
  /** The name as the recipe prints it. */
  name: string;
  normalizedName: string;
  /** Index in the request's `itemNames`; absent for a pantry food. */
  itemIndex?: number;
}

export interface FilledSlot {
  slot: IngredientSlot;
  foods: Food[];
}

export interface FilledTemplate {
  template: RecipeTemplate;
  slots: Record<string, FilledSlot>;
}
