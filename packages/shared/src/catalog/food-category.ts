import { FOOD_CATEGORIES, type FoodCategory } from '../contracts/analysis';
import { findCatalogEntry, findHeadNounEntry } from './food-names';
import { foldText } from './text';

const MEAT_CATEGORY_PATTERN = /^(?:fish|seafood|shellfish|poultry|meats)$/;
const LEFTOVERS_PATTERN = /\bleft ?overs?\b/;
const RAW_PATTERN = /\b(?:raw|uncooked)\b/;

/** Words after which a head noun of the category misleads: "vegan sausages", "dried apricots". */
const EXCEPTION_PATTERN_BY_CATEGORY: Partial<Record<FoodCategory, RegExp>> = {
  meat: /\b(?:vegan|vegetarian|veggie|plant based|meat free|meatless|quorn|tofu)\b/,
  dairy: /\b(?:vegan|plant based|dairy free|soya?|oat|almond|cashew|coconut|nut)\b/,
  produce: /\b(?:dried|canned|tinned|pickled)\b/,
};

function inferCategoryFromHeadNoun(name: string): FoodCategory {
  const category = findHeadNounEntry(name)?.category ?? 'other';
  return EXCEPTION_PATTERN_BY_CATEGORY[category]?.test(foldText(name)) ? 'other' : category;
}

function parseCategory(category: string): FoodCategory {
  const foldedCategory = foldText(category);
  if (MEAT_CATEGORY_PATTERN.test(foldedCategory)) return 'meat';
  if (LEFTOVERS_PATTERN.test(foldedCategory)) return 'leftovers';
  return FOOD_CATEGORIES.find((candidate) => candidate === foldedCategory) ?? 'other';
}

/**
 * Decides a food's category from its name and, for a detected item, the model's category. A name
 * outside the catalog is judged by its head noun when the model gives no usable category, so that
 * "organic chicken thighs" cannot escape the cap on meat.
 */
export function resolveFoodCategory(name: string, modelCategory = 'other'): FoodCategory {
  const foldedName = foldText(name);
  const parsedCategory = parseCategory(modelCategory);
  const headNounCategory = inferCategoryFromHeadNoun(name);

  if (headNounCategory === 'meat' && RAW_PATTERN.test(foldedName)) return 'meat';
  if (parsedCategory === 'leftovers' || LEFTOVERS_PATTERN.test(foldedName)) return 'leftovers';

  const entry = findCatalogEntry(name);
  if (entry) return entry.category;
  return parsedCategory === 'other' ? headNounCategory : parsedCategory;
}
