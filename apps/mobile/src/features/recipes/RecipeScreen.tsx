import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigation';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { Query } from '../../store/app-context';
import { loadRecipeDetails, type RecipeDetails } from '../../store/recipes/load-recipe';
import { useQuery } from '../../store/use-query';
import { RecipeView } from './RecipeView';

export function RecipeScreen(): ReactNode {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const details = useQuery(
    useCallback<Query<RecipeDetails | null>>(
      (connection) => loadRecipeDetails(connection, recipeId),
      [recipeId],
    ),
  );

  if (details) return <RecipeView key={details.recipe.id} {...details} />;
  return (
    <ScreenLayout header={<ScreenHeader title="Recipe" onBack={navigateBack} />}>
      {details === null && (
        <EmptyState
          expression="thinking"
          title="This recipe is no longer here"
          message="Newer ideas have replaced it. Save a recipe to keep it."
        >
          <ActionButton label="See ideas" onPress={() => router.dismissTo('/recipes')} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
