import { foldText } from '../catalog';
import { RECIPE_COUNT, type RecipeRequest, type RecipeSuggestion } from '../contracts/recipes';
import { findRecipeViolations } from '../diets';
import { selectTemplateRecipes } from './select-template-recipes';

function removeRepeatedTitles(recipes: RecipeSuggestion[]): RecipeSuggestion[] {
  const titles = recipes.map(({ title }) => foldText(title));
  return recipes.filter(({ title }, index) => titles.indexOf(foldText(title)) === index);
}

/**
 * Returns three recipes with distinct titles, led by one for the featured item where there is one.
 * A template replaces each of `proposedRecipes` that breaks the restrictions or repeats a title.
 * Returns fewer only when `selectTemplateRecipes` does.
 */
export function completeRecipes(
  proposedRecipes: RecipeSuggestion[],
  request: RecipeRequest,
): RecipeSuggestion[] {
  const [featuredName] = request.itemNames;
  const usesFeaturedItem = ({ usedItemNames }: RecipeSuggestion): boolean =>
    featuredName === undefined || usedItemNames.includes(featuredName);
  const previousTitles = new Set(request.previousTitles?.map(foldText));
  const acceptedRecipes = removeRepeatedTitles(
    proposedRecipes.filter(
      (recipe) =>
        findRecipeViolations(recipe, request).length === 0 &&
        !previousTitles.has(foldText(recipe.title)),
    ),
  );

  const isComplete =
    acceptedRecipes.length >= RECIPE_COUNT && acceptedRecipes.some(usesFeaturedItem);
  const candidates = [...acceptedRecipes, ...(isComplete ? [] : selectTemplateRecipes(request))];
  const featuredRecipe = candidates.find(usesFeaturedItem);
  const orderedRecipes = featuredRecipe ? [featuredRecipe, ...candidates] : candidates;
  return removeRepeatedTitles(orderedRecipes).slice(0, RECIPE_COUNT);
}
