import { findHeadNounEntry } from '../catalog';
import type { FoodCategory } from '../contracts/analysis';
import type { DietaryRestrictions } from '../contracts/recipes';
import { type FoodGroup, GROUPS_EXCLUDED_BY_DIET, splitTermList } from './food-groups';
import { findTermAt } from './term-index';
import { PAUSE_TOKEN, tokenizeText } from './tokenize';

/** Last words of dishes whose name does not list what is in them, even in "vegetable soup". */
const DISH_WORDS = new Set(
  splitTermList(`leftover, over, takeaway, takeout, meal, dinner, lunch, supper, dish, food, curry,
    soup, stew, casserole, chowder, bake, gratin, fry, stirfry, risotto, paella, lasagne, lasagna,
    pizza, pie, quiche, tart, sandwich, burrito, sushi, dumpling, gyoza, dal, dhal, tagine`),
);
const PORTION_WORDS = new Set(splitTermList('slice, portion, pot, tub, box, container, bowl'));
const DETAIL_STARTS = new Set([PAUSE_TOKEN, 'with', 'from', 'in', 'on', 'for']);
/** Dishes that end in the name of a plain food. */
const MIXED_DISH = /\b(?:fried rice|(?:pasta|potato|rice|noodle) salad)$/;

interface Food {
  name: string;
  category?: FoodCategory;
}

function isUnknownDish({ name, category }: Food, tokens: string[]): boolean {
  const detailIndex = tokens.findIndex((token) => DETAIL_STARTS.has(token));
  const words = tokens
    .slice(0, detailIndex === -1 ? undefined : detailIndex)
    .filter((word) => !PORTION_WORDS.has(word));
  if (DISH_WORDS.has(words[words.length - 1] ?? '') || MIXED_DISH.test(words.join(' ')))
    return true;

  const isLeftover = category === 'leftovers' || tokens.includes('leftover');
  return isLeftover && findHeadNounEntry(name) === undefined;
}

/**
 * Returns true when `food` is a dish of unknown content, so that passing `fitsRestrictions` proves
 * nothing. A qualifier settles the diets that it covers: "vegan curry" is also dairy-free.
 */
export function hasUncheckedContent(
  food: Food,
  { diets, avoidedIngredients = [] }: DietaryRestrictions,
): boolean {
  const tokens = tokenizeText(food.name);
  if (!isUnknownDish(food, tokens)) return false;

  const absentGroups = tokens.flatMap<FoodGroup>(
    (_token, index) => findTermAt(tokens, index)?.removedGroups ?? [],
  );
  const excludedGroups = diets.flatMap((diet) => GROUPS_EXCLUDED_BY_DIET[diet]);
  return (
    avoidedIngredients.length > 0 || excludedGroups.some((group) => !absentGroups.includes(group))
  );
}
