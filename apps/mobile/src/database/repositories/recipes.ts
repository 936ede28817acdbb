import { and, desc, eq, inArray, lte, notInArray } from 'drizzle-orm/sql';
import type { Recipe } from '../../domain/recipes/recipe';
import type { RecipeDay } from '../../domain/recipes/recipe-day';
import { MAX_STORED_SET_COUNT, type RecipeSet } from '../../domain/recipes/recipe-set';
import type { Connection } from '../database';
import { insertRows } from '../insert-rows';
import { recipeDays, recipes, recipeSets } from '../schema';

export function findRecipe(connection: Connection, recipeId: string): Promise<Recipe | undefined> {
  return connection.select().from(recipes).where(eq(recipes.id, recipeId)).get();
}

/** Newest first. */
export function listSavedRecipes(connection: Connection): Promise<Recipe[]> {
  return connection
    .select()
    .from(recipes)
    .where(eq(recipes.saved, true))
    .orderBy(desc(recipes.createdAt));
}

/** Inserts the recipe again when it was pruned while it was on screen. */
export async function writeSavedFlag(
  connection: Connection,
  recipe: Recipe,
  saved: boolean,
): Promise<void> {
  await connection
    .insert(recipes)
    .values({ ...recipe, saved })
    .onConflictDoUpdate({ target: recipes.id, set: { saved } });
}

/** Newest first. */
export async function listRecipeSets(connection: Connection): Promise<RecipeSet[]> {
  const rows = await connection.select().from(recipeSets).orderBy(desc(recipeSets.sequenceNumber));
  const allRecipeIds = rows.flatMap((row) => row.recipeIds);
  const allRecipes = await connection
    .select()
    .from(recipes)
    .where(inArray(recipes.id, allRecipeIds));
  return rows.map(({ sequenceNumber, recipeIds, ...fields }) => ({
    recipes: recipeIds.flatMap((id) => allRecipes.find((recipe) => recipe.id === id) ?? []),
    ...fields,
  }));
}

/** Also deletes the oldest sets, and every unsaved recipe that no set contains. */
export async function insertRecipeSet(
  connection: Connection,
  { recipes: newRecipes, ...fields }: RecipeSet,
): Promise<void> {
  await insertRows(connection, recipes, newRecipes);
  const { sequenceNumber } = await connection
    .insert(recipeSets)
    .values({ ...fields, recipeIds: newRecipes.map((recipe) => recipe.id) })
    .returning()
    .get();

  await connection
    .delete(recipeSets)
    .where(lte(recipeSets.sequenceNumber, sequenceNumber - MAX_STORED_SET_COUNT));
  const keptIds = (await connection.select().from(recipeSets)).flatMap((row) => row.recipeIds);
  await connection
    .delete(recipes)
    .where(and(eq(recipes.saved, false), notInArray(recipes.id, keptIds)));
}

export function findRecipeDay(connection: Connection): Promise<RecipeDay | undefined> {
  return connection.select().from(recipeDays).get();
}

export async function replaceRecipeDay(connection: Connection, day: RecipeDay): Promise<void> {
  await connection.delete(recipeDays);
  await connection.insert(recipeDays).values(day);
}
