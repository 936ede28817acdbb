import { SAUCE_CHEESES } from '../foods/dairy';
import { CHILLIES, SOFT_HERBS, WOODY_HERBS } from '../foods/vegetables';
import type { IngredientSlot } from '../types';

type SlotOptions = Partial<Omit<IngredientSlot, 'accepts' | 'isMain'>>;

/** What the dish is built around. Without `defaults`, the template needs an item to fill it. */
export function buildAround(accepts: readonly string[], options?: SlotOptions): IngredientSlot {
  return { accepts, defaults: [], amount: 1, isMain: true, ...options };
}

/** A main ingredient that joins the dish only when it is among the items. */
export function includeIfPresent(
  accepts: readonly string[],
  options?: SlotOptions,
): IngredientSlot {
  return buildAround(accepts, { isOptional: true, ...options });
}

/** A seasoning or topping that joins the dish only when it is among the items. */
export function garnishIfPresent(
  amount: IngredientSlot['amount'],
  accepts: readonly string[],
): IngredientSlot {
  return { accepts, defaults: [], amount, isOptional: true };
}

/** The first allowed of `names`. The template is unavailable when none is allowed. */
export function requireOneOf(amount: string, ...names: string[]): IngredientSlot {
  return { accepts: names, defaults: names, amount };
}

/** The first allowed of `names`. The dish does without when none is allowed. */
export function preferOneOf(amount: string, ...names: string[]): IngredientSlot {
  return { ...requireOneOf(amount, ...names), isOptional: true };
}

const NEUTRAL_OILS = ['vegetable oil', 'sunflower oil', 'rapeseed oil'];

export function requireOliveOil(amount: string): IngredientSlot {
  return requireOneOf(amount, 'olive oil', ...NEUTRAL_OILS);
}

export function requireNeutralOil(amount: string): IngredientSlot {
  return requireOneOf(amount, ...NEUTRAL_OILS, 'olive oil');
}

export function requireButter(amount: string): IngredientSlot {
  const defaults = ['butter', 'vegan butter', 'coconut oil'];
  return { accepts: [...defaults, 'margarine'], defaults, amount };
}

export function requireStock(amount: string): IngredientSlot {
  const defaults = ['vegetable stock', 'gluten-free vegetable stock', 'water'];
  return { accepts: ['vegetable stock', 'chicken stock', 'stock'], defaults, amount };
}

export function requireWater(amount: string): IngredientSlot {
  return { accepts: [], defaults: ['water'], amount };
}

export function requireFlour(amount: string): IngredientSlot {
  return requireOneOf(amount, 'plain flour', 'gluten-free flour');
}

export function requireSugar(amount: string): IngredientSlot {
  return requireOneOf(amount, 'sugar', 'maple syrup');
}

export function requireVinegar(amount: string): IngredientSlot {
  return requireOneOf(amount, 'cider vinegar', 'lemon juice', 'rice vinegar');
}

export const SEASONING = preferOneOf('to taste', 'salt and black pepper', 'salt');
export const ONION: IngredientSlot = {
  ...preferOneOf('1', 'onions'),
  accepts: ['onions', 'red onions'],
};
export const GARLIC = preferOneOf('2 cloves', 'garlic');
export const GINGER = preferOneOf('20 g', 'ginger');
export const FRESH_CHILLI = garnishIfPresent('1', CHILLIES);
export const CHILLI_FLAKES = preferOneOf('½ tsp', 'chilli flakes');
export const CUMIN = preferOneOf('1 tsp', 'ground cumin');
export const PAPRIKA = preferOneOf('1 tsp', 'smoked paprika');
export const CINNAMON = preferOneOf('½ tsp', 'ground cinnamon');
export const MUSTARD = preferOneOf('1 tsp', 'Dijon mustard');
export const LEMON = preferOneOf('½', 'lemons', 'limes');
export const LIME = preferOneOf('1', 'limes', 'lemons');
export const SYRUP = preferOneOf('1 tbsp', 'honey', 'maple syrup');
export const SOY_SAUCE = requireOneOf('2 tbsp', 'soy sauce', 'tamari', 'coconut aminos');
export const TINNED_TOMATOES = requireOneOf('400 g', 'tinned tomatoes');
export const HERBS = garnishIfPresent('10 g', SOFT_HERBS);
export const ITALIAN_HERBS = garnishIfPresent('10 g', ['basil', 'parsley', 'oregano', 'herbs']);
export const CORIANDER = garnishIfPresent('10 g', ['coriander', 'mint', 'herbs']);
export const COOKING_HERBS: IngredientSlot = {
  ...preferOneOf('1 tsp', 'dried mixed herbs'),
  accepts: WOODY_HERBS,
};
export const PASTA_CHEESE: IngredientSlot = {
  ...preferOneOf('30 g', 'Parmesan', 'cheddar'),
  accepts: ['parmesan', ...SAUCE_CHEESES],
};
export const PASTA: IngredientSlot = {
  accepts: ['fresh pasta'],
  defaults: ['dried pasta', 'gluten-free pasta'],
  amount: 1,
};
export const SIDE_RICE = preferOneOf('150 g', 'basmati rice');
