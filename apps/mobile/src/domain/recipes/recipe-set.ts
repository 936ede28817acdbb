import {
  findRecipeViolations,
  MAX_PREVIOUS_TITLE_COUNT,
  RECIPE_COUNT,
  type RecipeRequest,
} from '@crisper/shared';
import type { Profile } from '../profile';
import { hasSameIds, type ItemPick } from './pick-items';
import type { Recipe } from './recipe';

/** As many sets are kept as one request can name in `previousTitles`. */
export const MAX_STORED_SET_COUNT = MAX_PREVIOUS_TITLE_COUNT / RECIPE_COUNT;

/** The suggestions that one request produced. */
export interface RecipeSet {
  recipes: Recipe[];
  /** The picked items, in the order of the request. */
  itemIds: string[];
  /** The names that they had in the request. */
  itemNames: string[];
  profileKey: string;
  /** True for templates that were stored because the request failed. */
  isFallback: boolean;
}

export interface SetSelection {
  recipeSet: RecipeSet | undefined;
  /** True when the API has not answered for the current pick and Profile. */
  needsRequest: boolean;
}

/** Changes when the Profile is replaced, or one of the answers that tune recipes changes. */
export function createProfileKey(profile: Profile): string {
  const { id, diets, avoidedIngredients, cookingStyle, householdSize } = profile;
  const restrictions = [[...diets].sort(), [...avoidedIngredients].sort()];
  return JSON.stringify([id, restrictions, cookingStyle, householdSize]);
}

export function createRecipeRequest(pick: ItemPick, profile: Profile): RecipeRequest {
  const { diets, avoidedIngredients, cookingStyle, householdSize } = profile;
  const itemNames = pick.items.map((item) => item.name);
  return { itemNames, diets, avoidedIngredients, cookingStyle, householdSize };
}

function hasRenamedItem({ itemIds, itemNames }: RecipeSet, pick: ItemPick): boolean {
  return pick.items.some(({ id, name }) => itemIds.includes(id) && !itemNames.includes(name));
}

function isBuiltFor(recipeSet: RecipeSet, pick: ItemPick, profile: Profile): boolean {
  const pickedIds = pick.items.map((item) => item.id);
  return (
    recipeSet.profileKey === createProfileKey(profile) &&
    hasSameIds(recipeSet.itemIds, pickedIds) &&
    !hasRenamedItem(recipeSet, pick) &&
    (!pick.featuredItem || recipeSet.itemIds[0] === pick.featuredItem.id)
  );
}

function fitsProfile({ recipes }: RecipeSet, profile: Profile): boolean {
  return recipes.every((recipe) => findRecipeViolations(recipe, profile).length === 0);
}

/**
 * Selects from `storedSets`, newest first, the set that was built for `pick` and `profile`. When
 * there is none, the newest set shows meanwhile if it fits and leads with the featured item.
 */
export function selectRecipeSet(
  storedSets: RecipeSet[],
  pick: ItemPick,
  profile: Profile,
): SetSelection {
  const matchingSet = storedSets.find((recipeSet) => isBuiltFor(recipeSet, pick, profile));
  if (matchingSet && fitsProfile(matchingSet, profile)) {
    return { recipeSet: matchingSet, needsRequest: matchingSet.isFallback };
  }

  const [newestSet] = storedSets;
  const isSuitable =
    newestSet?.recipes.length === RECIPE_COUNT &&
    // Templates for the current pick are better than templates for an earlier one.
    !newestSet.isFallback &&
    !lacksFeaturedItem(newestSet, pick) &&
    !hasRenamedItem(newestSet, pick) &&
    !newestSet.itemIds.some((itemId) => itemId === pick.rejectedItemId) &&
    fitsProfile(newestSet, profile);
  return { recipeSet: isSuitable ? newestSet : undefined, needsRequest: true };
}

export function lacksFeaturedItem({ recipes }: RecipeSet, { featuredItem }: ItemPick): boolean {
  return featuredItem !== undefined && !recipes[0]?.usesItemIds.includes(featuredItem.id);
}
