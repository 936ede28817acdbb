import { normalizeFoodName, tokenizeFoodText, type Ingredient } from '@crisper/shared';
import type { LocalDate } from '../dates';
import { sortByUrgency } from '../items/expiry';
import type { FoodItem } from '../items/food-item';
import { findSafetyExclusion } from './item-concerns';
import type { Recipe } from './recipe';

/** What a kitchen is assumed to have; matched against folded, singular words. */
const BASIC_INGREDIENT =
  /^(?:(?:hot|cold|warm|boiling|iced) )?water$|^(?:(?:olive|vegetable|sunflower|cooking) )?oil$|^(?:sea )?salt(?: and (?:black )?pepper)?$|^(?:freshly )?(?:ground )?black pepper$|^ice(?: cube)?$|^sugar$/;

export interface IngredientStock {
  inStock: { ingredient: Ingredient; item: FoodItem }[];
  missing: Ingredient[];
  basics: Ingredient[];
  /** The items that the recipe would use and that should not be eaten. */
  unsafeItems: FoodItem[];
}

function isBasicIngredient({ name }: Ingredient): boolean {
  return BASIC_INGREDIENT.test(tokenizeFoodText(name).join(' '));
}

/**
 * An item that the recipe was built on can be listed under another wording: "young leeks". It is
 * then the ingredient that has the most words in common with it.
 */
function findIngredientsFor(item: FoodItem, recipe: Recipe): Ingredient[] {
  const exactMatches = recipe.ingredients.filter(
    ({ name }) => normalizeFoodName(name) === item.normalizedName,
  );
  if (exactMatches.length > 0 || !recipe.usesItemIds.includes(item.id)) return exactMatches;

  const itemWords = tokenizeFoodText(`${item.name} ${item.normalizedName}`);
  // The last word names the food, so it counts twice.
  const scoreMatch = ({ name }: Ingredient): number => {
    const words = tokenizeFoodText(name);
    return [...words, ...words.slice(-1)].filter((word) => itemWords.includes(word)).length;
  };
  return recipe.ingredients
    .filter((ingredient) => !isBasicIngredient(ingredient) && scoreMatch(ingredient) > 0)
    .sort((first, second) => scoreMatch(second) - scoreMatch(first))
    .slice(0, 1);
}

/** Sorts the ingredients of `recipe` into what the household has and what it lacks. */
export function checkIngredientStock(
  recipe: Recipe,
  activeItems: FoodItem[],
  today: LocalDate,
): IngredientStock {
  const ingredientNames = new Set(recipe.ingredients.map(({ name }) => normalizeFoodName(name)));
  const relatedItems = activeItems.filter(
    (item) => ingredientNames.has(item.normalizedName) || recipe.usesItemIds.includes(item.id),
  );
  const stock: IngredientStock = { inStock: [], missing: [], basics: [], unsafeItems: [] };

  for (const ingredient of recipe.ingredients) {
    const items = sortByUrgency(relatedItems, today).filter((item) =>
      findIngredientsFor(item, recipe).includes(ingredient),
    );
    const item = items.find((candidate) => !findSafetyExclusion(candidate, today));
    if (item) stock.inStock.push({ ingredient, item });
    else stock[isBasicIngredient(ingredient) ? 'basics' : 'missing'].push(ingredient);
  }
  const safeNames = stock.inStock.map(({ item }) => item.normalizedName);
  stock.unsafeItems = relatedItems.filter(
    (item) =>
      findSafetyExclusion(item, today) &&
      (recipe.usesItemIds.includes(item.id) || !safeNames.includes(item.normalizedName)),
  );
  return stock;
}
