import { findRecipeViolations } from '@crisper/shared';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigation';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { layoutStyles, ScreenLayout } from '../../components/ScreenLayout';
import { listSavedRecipes } from '../../database/repositories/recipes';
import type { Recipe } from '../../domain/recipes/recipe';
import { formatCount } from '../../domain/wording';
import { useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { useQuery } from '../../store/use-query';
import { spacing } from '../../theme/metrics';
import { RecipeCard } from './RecipeCard';

/** Checks the diet as the row is drawn, so that a long list costs no more than a short one. */
function SavedRecipeRow({ recipe }: { recipe: Recipe }): ReactNode {
  const profile = useAppState(selectProfile);
  const violations = useMemo(() => findRecipeViolations(recipe, profile), [recipe, profile]);
  return (
    <View style={[layoutStyles.column, styles.row]}>
      <RecipeCard recipe={recipe} isOffDiet={violations.length > 0} />
    </View>
  );
}

export function SavedRecipesScreen(): ReactNode {
  const recipes = useQuery(listSavedRecipes);
  const insets = useSafeAreaInsets();
  const isEmpty = recipes?.length === 0;

  return (
    <ScreenLayout
      hasOwnScrolling={!isEmpty}
      header={
        <ScreenHeader
          title="Saved recipes"
          subtitle={recipes?.length ? formatCount(recipes.length, 'recipe') : undefined}
          onBack={navigateBack}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          title="No saved recipes yet"
          message="Tap the bookmark on a recipe to keep it here, even offline."
          illustrations={['spaghetti', 'green-salad', 'pot-of-food', 'pancakes']}
        >
          <ActionButton label="See ideas" onPress={() => router.dismissTo('/recipes')} />
        </EmptyState>
      ) : (
        <RecyclingList
          data={recipes}
          keyExtractor={(recipe) => recipe.id}
          renderItem={({ item }) => <SavedRecipeRow recipe={item} />}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
