import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { vi, type MockInstance } from 'vitest';
import type { Records } from '../../apps/mobile/src/database/records';
import type { Recipe } from '../../apps/mobile/src/domain/recipes/recipe';
import {
  loadIdeas,
  type IdeaOptions,
  type RecipeIdeas,
} from '../../apps/mobile/src/store/recipes/load-ideas';
import type { FakeApiClient } from '../fakes/fake-api-client';
import { createTestContext, type TestContext } from './create-test-context';

interface RecipeTestContext {
  context: TestContext;
  apiClient: FakeApiClient;
  sendRequest: MockInstance<FakeApiClient['suggestRecipes']>;
  readIdeas(options?: IdeaOptions): Promise<RecipeIdeas>;
  readRecipes(options?: IdeaOptions): Promise<Recipe[] | undefined>;
  readRegenerationCount(): Promise<number>;
  readRows(table: SQLiteTable): Promise<unknown[]>;
}

/** A test context with a spy on recipe requests, and readers of what the Recipes tab shows. */
export async function createRecipeTestContext(
  records: Partial<Records>,
): Promise<RecipeTestContext> {
  const context = await createTestContext(records);
  const { apiClient, clock } = context.services;
  const readIdeas = (options: IdeaOptions = {}): Promise<RecipeIdeas> =>
    context.database.read((connection) => loadIdeas(connection, clock.getMoment(), options));
  return {
    context,
    apiClient,
    sendRequest: vi.spyOn(apiClient, 'suggestRecipes'),
    readIdeas,
    readRecipes: async (options) => (await readIdeas(options)).recipeSet?.recipes,
    readRegenerationCount: async () => (await readIdeas()).day.regenerationCount,
    readRows: (table) => context.database.read((connection) => connection.select().from(table)),
  };
}
