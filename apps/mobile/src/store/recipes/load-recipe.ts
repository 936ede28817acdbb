import { findRecipeViolations } from '@crisper/shared';
import type { Connection } from '../../database/database';
import { findProfile } from '../../database/repositories/profiles';
import { findRecipe } from '../../database/repositories/recipes';
import type { CookingSession } from '../../domain/cooking/session';
import type { Recipe } from '../../domain/recipes/recipe';
import { loadCookingSession } from '../cooking/session';

export interface RecipeDetails {
  recipe: Recipe;
  /** What the Profile now rules out. Only a saved recipe has any. */
  violations: string[];
  session: CookingSession | null;
}

/** Returns null for an unknown recipe, and for a suggestion that no longer fits the Profile. */
export async function loadRecipeDetails(
  connection: Connection,
  recipeId: string,
): Promise<RecipeDetails | null> {
  const recipe = await findRecipe(connection, recipeId);
  const profile = await findProfile(connection);
  if (!recipe || !profile) return null;

  const violations = findRecipeViolations(recipe, profile);
  if (violations.length > 0 && !recipe.saved) return null;
  return { recipe, violations, session: await loadCookingSession(connection) };
}
