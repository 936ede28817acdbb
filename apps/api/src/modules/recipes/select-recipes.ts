import {
  findRecipeViolations,
  foldText,
  RECIPE_COUNT,
  selectTemplateRecipes,
  type RecipeRequest,
  type RecipeSuggestion,
} from '@crisper/shared';
import { createInvalidReplyError } from '../model/model-errors';

/**
 * Returns three recipes with distinct titles, led by one for the featured item where there is one.
 * A template replaces each model recipe that breaks the restrictions or repeats a title.
 */
export function selectRecipes(
  modelRecipes: RecipeSuggestion[],
  request: RecipeRequest,
): RecipeSuggestion[] {
  const previousTitles = new Set(request.previousTitles?.map(foldText));
  const acceptedRecipes = modelRecipes.filter(
    (recipe) =>
      findRecipeViolations(recipe, request).length === 0 &&
      !previousTitles.has(foldText(recipe.title)),
  );
  const candidates = [...acceptedRecipes, ...selectTemplateRecipes(request)];
  const featuredRecipe = candidates.find(({ usedItemNames }) =>
    usedItemNames.some((name) => name === request.itemNames[0]),
  );

  const recipes = removeRepeatedTitles(
    featuredRecipe ? [featuredRecipe, ...candidates] : candidates,
  );
  if (recipes.length < RECIPE_COUNT) {
    throw createInvalidReplyError(
      `Only ${recipes.length} model and template recipes fit the restrictions.`,
    );
  }
  return recipes.slice(0, RECIPE_COUNT);
}

function removeRepeatedTitles(recipes: RecipeSuggestion[]): RecipeSuggestion[] {
  const titles = recipes.map(({ title }) => foldText(title));
  return recipes.filter(({ title }, index) => titles.indexOf(foldText(title)) === index);
}
