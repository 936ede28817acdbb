import { FOOD_CATEGORIES, type FoodCategory } from '../contracts/analysis';
import { findCatalogEntry, findHeadNounEntry } from './food-names';
import { foldText } from './text';

const MEAT_CATEGORY_PATTERN = /^(?:fish|seafood|shellfish|poultry|meats)$/;
const LEFTOVERS_PATTERN = /\bleft ?overs?\b/;
const RAW_PATTERN = /\b(?:raw|uncooked)\b/;

/** After one of these words the head noun misleads: "vegan sausages", "dried apricots". */
const SUBSTITUTE_OR_PRESERVED_PATTERN =
  /\b(?:vegan|vegetarian|veggie|plant|(?:meat|dairy) free|meatless|quorn|soya?|tofu|oat|almond|cashew|coconut|nut|dried|canned|tinned|pickled)\b/;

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
  const headNounCategory = SUBSTITUTE_OR_PRESERVED_PATTERN.test(foldedName)
    ? undefined
    : findHeadNounEntry(name)?.category;

  if (headNounCategory === 'meat' && RAW_PATTERN.test(foldedName)) return 'meat';
  if (parsedCategory === 'leftovers' || LEFTOVERS_PATTERN.test(foldedName)) return 'leftovers';

  const entry = findCatalogEntry(name);
  if (entry) return entry.category;
  return parsedCategory === 'other' ? (headNounCategory ?? 'other') : parsedCategory;
}
