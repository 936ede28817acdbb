import { RECIPE_COUNT, type RecipeRequest, type RecipeSuggestion } from '../contracts/recipes';
import { findRecipeViolations, fitsRestrictions } from '../diets';
import { buildRecipe } from './build-recipe';
import { fillTemplate } from './fill-template';
import { createCandidate, findBestCandidate, type Candidate } from './rank-candidates';
import { resolveItem } from './resolve-item';
import { RECIPE_TEMPLATES } from './templates';
import type { Food } from './types';

/** The request's items that fit its restrictions, each food once, most urgent first. */
function listUsableItems(request: RecipeRequest): Food[] {
  return request.itemNames
    .map((itemName, itemIndex) => ({ ...resolveItem(itemName), itemIndex }))
    .filter(({ name }) => fitsRestrictions(name, request))
    .filter(
      (item, index, items) =>
        items.findIndex((other) => other.normalizedName === item.normalizedName) === index,
    );
}

function listCandidates(request: RecipeRequest): Candidate[] {
  const items = listUsableItems(request);
  // Most templates ask about the same few pantry foods.
  const isAllowedByName = new Map<string, boolean>();
  const isAllowed = (name: string): boolean => {
    const isNameAllowed = isAllowedByName.get(name) ?? fitsRestrictions(name, request);
    isAllowedByName.set(name, isNameAllowed);
    return isNameAllowed;
  };

  return RECIPE_TEMPLATES.flatMap((template) => {
    const filledTemplate = fillTemplate(template, items, isAllowed);
    return filledTemplate ? [createCandidate(filledTemplate, request)] : [];
  });
}

/**
 * Returns three built-in recipes for `request`; see docs/cookbook.md. Pure and deterministic.
 * Returns fewer only when `avoidedIngredients` has a word that every recipe contains, such as "the".
 */
export function selectTemplateRecipes(request: RecipeRequest): RecipeSuggestion[] {
  let candidates = listCandidates(request);
  const selectedCandidates: Candidate[] = [];
  const recipes: RecipeSuggestion[] = [];

  while (recipes.length < RECIPE_COUNT) {
    const bestCandidate = findBestCandidate(candidates, selectedCandidates);
    if (!bestCandidate) break;
    candidates = candidates.filter((candidate) => candidate !== bestCandidate);

    const recipe = buildRecipe(bestCandidate.filledTemplate, request);
    // The ingredients already fit, but the fixed wording of a step can name an avoided food.
    if (findRecipeViolations(recipe, request).length > 0) continue;
    selectedCandidates.push(bestCandidate);
    recipes.push(recipe);
  }
  return recipes;
}
