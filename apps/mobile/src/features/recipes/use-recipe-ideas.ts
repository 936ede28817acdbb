import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { createProfileKey } from '../../domain/recipes/recipe-set';
import type { ApiFailure } from '../../services/api/api-client';
import type { AppContext } from '../../store/app-context';
import { useAction, useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { loadIdeas, type RecipeIdeas } from '../../store/recipes/load-ideas';
import {
  suggestQuickRecipes,
  suggestRecipes,
  type SuggestionOptions,
} from '../../store/recipes/suggest-recipes';
import { useQuery, type Query } from '../../store/use-query';

/** The latest request, while it is pending and after it has failed. */
interface Attempt {
  /** Identifies the date, pick and Profile that it was made for. */
  inputKey: string;
  options: SuggestionOptions;
  failure?: ApiFailure;
}

interface RecipeIdeasState {
  ideas: RecipeIdeas | undefined;
  isPending: boolean;
  failure: ApiFailure | undefined;
  regenerate(pickedItemIds?: string[]): void;
  retry(): void;
  showQuickIdeas(): void;
}

function createInputKey({ day, pick, profile }: RecipeIdeas): string {
  const itemIds = pick.items.map((item) => item.id);
  return JSON.stringify([day.date, itemIds, pick.featuredItem?.id, createProfileKey(profile)]);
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
  const inputKey = ideas ? createInputKey(ideas) : '';
  const [attempt, setAttempt] = useState<Attempt>();

  const runAttempt = useAction(
    useCallback(async (context: AppContext, suggest: typeof suggestRecipes, started: Attempt) => {
      setAttempt(started);
      // It stays when `suggest` throws, so that a failed write is not repeated either.
      let failure: ApiFailure | undefined = 'unavailable';
      try {
        failure = await suggest(context, started.options);
      } finally {
        const finished = failure && { ...started, failure };
        setAttempt((latest) => (latest === started ? finished : latest));
      }
    }, []),
  );

  const isPending =
    attempt !== undefined && !attempt.failure && attempt.options.featuredItemId === featuredItemId;
  const failure = attempt?.inputKey === inputKey ? attempt.failure : undefined;
  const shouldRequest = isFocused && ideas?.needsRequest === true && !isPending && !failure;

  useEffect(() => {
    if (shouldRequest) void runAttempt(suggestRecipes, { inputKey, options: { featuredItemId } });
  }, [shouldRequest, inputKey, featuredItemId, runAttempt]);

  const options = { ...attempt?.options, featuredItemId };
  return {
    ideas,
    isPending,
    failure,
    regenerate: (pickedItemIds) =>
      runAttempt(suggestRecipes, {
        inputKey,
        options: { featuredItemId, pickedItemIds, isRegeneration: true },
      }),
    retry: () => runAttempt(suggestRecipes, { inputKey, options }),
    showQuickIdeas: () => runAttempt(suggestQuickRecipes, { inputKey, options }),
  };
}
