import { FOOD_CATEGORIES, type FoodCategory } from '../contracts/analysis';
import { findCatalogEntry, findHeadNounEntry } from './food-names';
import { foldText, tokenizeFoodText } from './text';

const MEAT_CATEGORY_PATTERN = /^(?:fish|seafood|shellfish|poultry|meats)$/;
const LEFTOVERS_PATTERN = /\bleft ?overs?\b/;
const RAW_PATTERN = /\b(?:raw|uncooked)\b/;

/** Words that rule out the category which the other words suggest: "vegan sausages", "dried apricots". */
const EXCEPTION_PATTERN_BY_CATEGORY: Partial<Record<FoodCategory, RegExp>> = {
  meat: /\b(?:vegan|vegetarian|veggie|plant based|meat free|meatless|quorn|tofu)\b/,
  dairy: /\b(?:vegan|plant based|dairy free|soya?|oat|almond|cashew|coconut|nut)\b/,
  produce: /\b(?:dried|canned|tinned|pickled)\b/,
};

/** Cuts and kinds of meat and fish that have no catalog entry. */
const OTHER_MEAT_WORDS = new Set(
  tokenizeFoodText(`meat poultry seafood shellfish fillet brisket sirloin ribeye oxtail mutton rabbit
    goose pancetta pastrami bratwurst kebab hake halibut pollock plaice tilapia herring octopus`),
);

/** Last words that follow a meat's name in foods that are not meat: "beef tomatoes", "burger buns". */
const NON_MEAT_LAST_WORDS = new Set(
  tokenizeFoodText(`apple broth bun cracker crisp cube dripping egg fat gravy jerky lettuce marinade
    mushroom oil paste rub sauce seasoning stock tomato`),
);

/** True for "pork belly" and "fish cakes", whose head nouns do not show that they are meat. */
function mentionsMeat(name: string): boolean {
  const words = tokenizeFoodText(name);
  return (
    !NON_MEAT_LAST_WORDS.has(words[words.length - 1] ?? '') &&
    words.some((word) => OTHER_MEAT_WORDS.has(word) || findCatalogEntry(word)?.category === 'meat')
  );
}

function inferCategoryFromWords(name: string): FoodCategory {
  const headNounCategory = findHeadNounEntry(name)?.category ?? 'other';
  const category =
    headNounCategory !== 'leftovers' && mentionsMeat(name) ? 'meat' : headNounCategory;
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
 * outside the catalog is judged by its words when the model gives no usable category, so that
 * "organic chicken thighs" cannot escape the cap on meat.
 */
export function resolveFoodCategory(name: string, modelCategory = 'other'): FoodCategory {
  const foldedName = foldText(name);
  const parsedCategory = parseCategory(modelCategory);
  const inferredCategory = inferCategoryFromWords(name);

  if (inferredCategory === 'meat' && RAW_PATTERN.test(foldedName)) return 'meat';
  if (parsedCategory === 'leftovers' || LEFTOVERS_PATTERN.test(foldedName)) return 'leftovers';

  const entry = findCatalogEntry(name);
  if (entry) return entry.category;
  return parsedCategory === 'other' ? inferredCategory : parsedCategory;
}
