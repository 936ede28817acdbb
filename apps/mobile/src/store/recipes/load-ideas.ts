import type { Connection } from '../../database/database';
import { findItem, listActiveItems } from '../../database/repositories/items';
import { findProfile } from '../../database/repositories/profiles';
import { findRecipeDay, listRecipeSets } from '../../database/repositories/recipes';
import type { Moment } from '../../domain/dates';
import type { FoodItem } from '../../domain/items/food-item';
import type { Profile } from '../../domain/profile';
import { pickItems, type ItemPick } from '../../domain/recipes/pick-items';
import { getCurrentDay, type RecipeDay } from '../../domain/recipes/recipe-day';
import { selectRecipeSet, type SetSelection } from '../../domain/recipes/recipe-set';

export interface IdeaOptions {
  featuredItemId?: string;
  /** Replaces the stored pick. An empty list returns to the automatic pick. */
  pickedItemIds?: string[];
}

/** Everything that the Recipes tab shows, and that a request is built from. */
export interface RecipeIdeas extends SetSelection {
  featuredItemId: string | undefined;
  /** The item that `featuredItemId` names, whatever its status. */
  linkedItem: FoodItem | undefined;
  profile: Profile;
  pick: ItemPick;
  day: RecipeDay;
  recentTitles: string[];
}

export async function loadIdeas(
  connection: Connection,
  { today }: Moment,
  { featuredItemId, pickedItemIds }: IdeaOptions,
): Promise<RecipeIdeas> {
  const profile = await findProfile(connection);
  if (!profile) throw new Error('loadIdeas found no Profile: onboarding is not finished.');
  const day = getCurrentDay(await findRecipeDay(connection), today);
  const storedSets = await listRecipeSets(connection);
  const pick = pickItems({
    activeItems: await listActiveItems(connection),
    restrictions: profile,
    today,
    featuredItemId,
    pickedItemIds: pickedItemIds ?? day.pickedItemIds,
  });

  return {
    ...selectRecipeSet(storedSets, pick, profile),
    featuredItemId,
    linkedItem: featuredItemId ? await findItem(connection, featuredItemId) : undefined,
    profile,
    pick,
    day,
    recentTitles: storedSets.flatMap(({ recipes }) => recipes.map(({ title }) => title)),
  };
}
