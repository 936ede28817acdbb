import {
  completeRecipes,
  deriveDietTags,
  recipeResponseSchema,
  selectTemplateRecipes,
  type RecipeRequest,
  type RecipeResponse,
  type RecipeSuggestion,
} from '@crisper/shared';
import { findProfile } from '../../database/repositories/profiles';
import {
  findRecipeDay,
  insertRecipeSet,
  replaceRecipeDay,
} from '../../database/repositories/recipes';
import {
  countRegenerationsLeft,
  getCurrentDay,
  REGENERATION_LIMIT_MESSAGE,
} from '../../domain/recipes/recipe-day';
import { createProfileKey, createRecipeRequest } from '../../domain/recipes/recipe-set';
import type { ApiFailure, ApiResult } from '../../services/api/api-client';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { showNotice } from '../notices';
import { cancelRequest, runRequest } from '../requests';
import { loadIdeas, type IdeaOptions, type RecipeIdeas } from './load-ideas';

const REQUEST_KEY = 'recipes';

export interface SuggestionOptions extends IdeaOptions {
  /** True for Regenerate and for a changed pick, which count toward the daily limit. */
  isRegeneration?: boolean;
}

interface StoreOptions {
  pickedItemIds?: string[];
  isCounted?: boolean;
  isFallback?: boolean;
}

function readIdeas({ database, services }: AppContext, options: IdeaOptions): Promise<RecipeIdeas> {
  return database.read((connection) => loadIdeas(connection, services.clock.getMoment(), options));
}

function createRequest(ideas: RecipeIdeas, { isRegeneration }: SuggestionOptions): RecipeRequest {
  const previousTitles = isRegeneration ? ideas.recentTitles : undefined;
  return { ...createRecipeRequest(ideas.pick, ideas.profile), previousTitles };
}

/** Sends `request`, and sends it once more when the reply is malformed. */
async function fetchRecipes(
  context: AppContext,
  request: RecipeRequest,
): Promise<ApiResult<RecipeResponse>> {
  const sendRequest = (): Promise<ApiResult<RecipeResponse>> =>
    runRequest(context, REQUEST_KEY, async (signal) => {
      const result = await context.services.apiClient.suggestRecipes(request, signal);
      const isMalformed = result.ok && !recipeResponseSchema.safeParse(result.data).success;
      return isMalformed ? { ok: false, failure: 'malformed' } : result;
    });
  const result = await sendRequest();
  return !result.ok && result.failure === 'malformed' ? sendRequest() : result;
}

function storeSuggestions(
  context: AppContext,
  { pick, profile }: RecipeIdeas,
  suggestions: RecipeSuggestion[],
  { pickedItemIds, isCounted = false, isFallback = false }: StoreOptions,
): Promise<void> {
  const profileKey = createProfileKey(profile);
  return commit(context, async (connection, { now, today }) => {
    // Delete all data replaces the Profile, so this also drops a reply that would outlive it.
    const currentProfile = await findProfile(connection);
    if (!currentProfile || createProfileKey(currentProfile) !== profileKey) return;

    const recipes = suggestions.map((suggestion) => ({
      ...suggestion,
      id: context.services.createId(),
      dietTags: deriveDietTags(suggestion),
      usesItemIds: pick.items
        .filter((item) => suggestion.usedItemNames.includes(item.name))
        .map((item) => item.id),
      saved: false,
      createdAt: now,
    }));
    const itemIds = pick.items.map((item) => item.id);
    const itemNames = pick.items.map((item) => item.name);
    await insertRecipeSet(connection, { recipes, itemIds, itemNames, profileKey, isFallback });

    const day = getCurrentDay(await findRecipeDay(connection), today);
    await replaceRecipeDay(connection, {
      date: day.date,
      regenerationCount: day.regenerationCount + (isCounted ? 1 : 0),
      pickedItemIds: pickedItemIds ?? day.pickedItemIds,
    });
  });
}

/** Stores templates when a failed request leaves no set to show. */
async function storeFallback(context: AppContext, failedIdeas: RecipeIdeas): Promise<void> {
  const ideas = await readIdeas(context, { featuredItemId: failedIdeas.featuredItemId });
  if (ideas.recipeSet || ideas.profile.id !== failedIdeas.profile.id) return;
  const templates = selectTemplateRecipes(createRecipeRequest(ideas.pick, ideas.profile));
  await storeSuggestions(context, ideas, templates, { isFallback: true });
}

/** Requests a set, unless a stored one is current. Resolves to the failure when there is one. */
export async function suggestRecipes(
  context: AppContext,
  options: SuggestionOptions = {},
): Promise<ApiFailure | undefined> {
  const { isRegeneration, pickedItemIds } = options;
  const ideas = await readIdeas(context, options);
  if (!isRegeneration && !ideas.needsRequest) return undefined;
  if (isRegeneration && countRegenerationsLeft(ideas.day) === 0) {
    showNotice(context, { message: REGENERATION_LIMIT_MESSAGE });
    return undefined;
  }

  const request = createRequest(ideas, options);
  const result = await fetchRecipes(context, request);
  if (!result.ok) {
    if (result.failure !== 'cancelled') await storeFallback(context, ideas);
    return result.failure;
  }
  const suggestions = completeRecipes(result.data.recipes, request);
  await storeSuggestions(context, ideas, suggestions, { pickedItemIds, isCounted: isRegeneration });
  return undefined;
}

/** Cancels the request in flight and stores templates instead. It is never counted. */
export async function suggestQuickRecipes(
  context: AppContext,
  options: SuggestionOptions = {},
): Promise<undefined> {
  const ideas = await readIdeas(context, options);
  cancelRequest(context, REQUEST_KEY);
  const templates = selectTemplateRecipes(createRequest(ideas, options));
  await storeSuggestions(context, ideas, templates, { pickedItemIds: options.pickedItemIds });
}
