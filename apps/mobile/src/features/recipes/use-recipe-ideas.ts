import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { createProfileKey } from '../../domain/recipes/recipe-set';
import type { ApiFailure } from '../../services/api/api-client';
import type { AppContext, Query } from '../../store/app-context';
import { useAction, useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { loadIdeas, type RecipeIdeas } from '../../store/recipes/load-ideas';
import {
  suggestQuickRecipes,
  suggestRecipes,
  type SuggestionOptions,
} from '../../store/recipes/suggest-recipes';
import { useQuery } from '../../store/use-query';

/** The latest request. */
interface Attempt {
  /** What the screen showed when it started. */
  ideas: RecipeIdeas;
  options: SuggestionOptions;
  isFinished?: boolean;
  failure?: ApiFailure;
}

interface RecipeIdeasState {
  ideas: RecipeIdeas | undefined;
  isPending: boolean;
  isRegeneration: boolean;
  failure: ApiFailure | undefined;
  regenerate(pickedItemIds?: string[]): void;
  retry(): void;
  showQuickIdeas(): void;
}

/** Identifies the date, pick and Profile. */
function createInputKey({ day, pick, profile }: RecipeIdeas): string {
  const items = pick.items.map(({ id, name }) => [id, name]);
  return JSON.stringify([day.date, items, pick.featuredItem?.id, createProfileKey(profile)]);
}

/** Returns undefined for a result that was read for another Profile or featured item. */
function useCurrentIdeas(featuredItemId: string | undefined): RecipeIdeas | undefined {
  const profile = useAppState(selectProfile);
  const ideas = useQuery(
    useCallback<Query<RecipeIdeas>>(
      (connection, moment) => loadIdeas(connection, moment, { featuredItemId }),
      [featuredItemId],
    ),
  );
  const isCurrent =
    ideas !== undefined &&
    ideas.featuredItemId === featuredItemId &&
    createProfileKey(ideas.profile) === createProfileKey(profile);
  return isCurrent ? ideas : undefined;
}

/** Requests ideas while the screen has focus, at most once for each date, pick and Profile. */
export function useRecipeIdeas(featuredItemId: string | undefined): RecipeIdeasState {
  const isFocused = useIsFocused();
  const ideas = useCurrentIdeas(featuredItemId);
  const [attempt, setAttempt] = useState<Attempt>();

  const runAttempt = useAction(
    useCallback(async (context: AppContext, suggest: typeof suggestRecipes, started: Attempt) => {
      setAttempt(started);
      // It stays when `suggest` throws, so that a failed write is not repeated either.
      let failure: ApiFailure | undefined = 'unavailable';
      try {
        failure = await suggest(context, started.options);
      } finally {
        const finished = { ...started, isFinished: true, failure };
        setAttempt((latest) => (latest === started ? finished : latest));
      }
    }, []),
  );

  const isPending =
    attempt !== undefined &&
    !attempt.isFinished &&
    attempt.options.featuredItemId === featuredItemId;
  const hasSameInput = attempt && ideas && createInputKey(attempt.ideas) === createInputKey(ideas);
  const failure = hasSameInput ? attempt.failure : undefined;
  // The query runs again after an attempt has stored its set; until then `needsRequest` is stale.
  const mayRequest = isFocused && !isPending && !failure && attempt?.ideas !== ideas;

  useEffect(() => {
    if (!mayRequest || !ideas?.needsRequest) return;
    void runAttempt(suggestRecipes, { ideas, options: { featuredItemId: ideas.featuredItemId } });
  }, [mayRequest, ideas, runAttempt]);

  function startAttempt(suggest: typeof suggestRecipes, options?: SuggestionOptions): void {
    if (ideas) void runAttempt(suggest, { ideas, options: { ...options, featuredItemId } });
  }

  return {
    ideas,
    isPending,
    isRegeneration: attempt?.options.isRegeneration === true,
    failure,
    regenerate: (pickedItemIds) =>
      startAttempt(suggestRecipes, { pickedItemIds, isRegeneration: true }),
    retry: () => startAttempt(suggestRecipes, attempt?.options),
    showQuickIdeas: () => startAttempt(suggestQuickRecipes, attempt?.options),
  };
}
