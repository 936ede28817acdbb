import { writeSavedFlag } from '../../database/repositories/recipes';
import type { Recipe } from '../../domain/recipes/recipe';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';

function setSaved(context: AppContext, recipe: Recipe, isSaved: boolean): Promise<void> {
  return commit(context, (connection) => writeSavedFlag(connection, recipe, isSaved));
}

/** Sets the opposite of `recipe.saved`, so a repeated call with the same record changes nothing. */
export async function toggleSavedRecipe(context: AppContext, recipe: Recipe): Promise<void> {
  await setSaved(context, recipe, !recipe.saved);
  showNotice(
    context,
    recipe.saved
      ? { message: 'Removed from saved recipes', undo: () => setSaved(context, recipe, true) }
      : { message: 'Recipe saved' },
  );
}
