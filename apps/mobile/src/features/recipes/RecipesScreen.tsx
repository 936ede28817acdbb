import { RECIPE_COUNT } from '@crisper/shared';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { layoutStyles, ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import type { ItemPick } from '../../domain/recipes/pick-items';
import { countRegenerationsLeft, MAX_DAILY_REGENERATIONS } from '../../domain/recipes/recipe-day';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';
import { FeaturedItemCallouts } from './FeaturedItemCallouts';
import { ItemPickerSheet } from './ItemPickerSheet';
import { PickedItemsRow } from './PickedItemsRow';
import { RecipeCard, RecipeCardSkeleton } from './RecipeCard';
import { FailureCallout, PendingCallout, TooFewRecipesMessage } from './RequestCallouts';
import { useRecipeIdeas } from './use-recipe-ideas';

function describePick(pick: ItemPick | undefined): string {
  if (pick?.featuredItem) return `Featuring ${pick.featuredItem.name}`;
  if (pick?.isManual) return 'Built on the items you picked';
  return pick?.items.length === 0 ? 'Built on cupboard staples' : 'Built on what needs using first';
}

export function RecipesScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string | string[] }>();
  const featuredItemId = (Array.isArray(itemId) ? itemId[0] : itemId) || undefined;
  const { ideas, isPending, isRegeneration, failure, regenerate, retry, showQuickIdeas } =
    useRecipeIdeas(featuredItemId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isStacked = useIsStacked();
  const scrollView = useRef<ScrollView>(null);
  const recipes = ideas?.recipeSet?.recipes;
  const hasTooFewRecipes = recipes !== undefined && recipes.length < RECIPE_COUNT;

  // Regenerate is at the bottom, while progress, errors and the first idea are at the top.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isPending, featuredItemId]);

  const header = (
    <ScreenHeader title="Cook tonight" subtitle={describePick(ideas?.pick)}>
      <RoundButton
        label="Saved recipes"
        icon={Bookmark}
        onPress={() => router.navigate('/saved-recipes')}
      />
    </ScreenHeader>
  );

  return (
    // At large text sizes a fixed header would take half of the screen.
    <ScreenLayout isTab hasOwnScrolling header={!isStacked && header}>
      <ScrollView ref={scrollView} contentContainerStyle={[layoutStyles.column, styles.content]}>
        {isStacked && header}
        {ideas && <PickedItemsRow pick={ideas.pick} onChange={() => setIsPickerOpen(true)} />}
        {ideas && <FeaturedItemCallouts ideas={ideas} />}
        {isPending && <PendingCallout onShowQuickIdeas={showQuickIdeas} />}
        {failure && !hasTooFewRecipes && (
          <FailureCallout
            failure={failure}
            recipeSet={ideas?.recipeSet}
            isRegeneration={isRegeneration}
            onRetry={retry}
            onShowQuickIdeas={showQuickIdeas}
          />
        )}

        {recipes?.map((recipe) => (
          <RecipeCard key={recipe.id} recipe={recipe} />
        ))}
        {!recipes &&
          !failure &&
          Array.from({ length: RECIPE_COUNT }, (_, index) => <RecipeCardSkeleton key={index} />)}

        {ideas && hasTooFewRecipes && (
          <TooFewRecipesMessage avoidedIngredients={ideas.profile.avoidedIngredients} />
        )}

        {ideas && recipes && !hasTooFewRecipes && (
          <>
            <ActionButton
              label="Regenerate"
              variant="outlined"
              icon={RefreshCw}
              isBusy={isPending}
              onPress={() => regenerate()}
            />
            <ThemedText variant="caption" tone="neutral" isCentred>
              {`${countRegenerationsLeft(ideas.day)} of ${MAX_DAILY_REGENERATIONS} left today`}
            </ThemedText>
          </>
        )}
      </ScrollView>

      {ideas && isPickerOpen && (
        <ItemPickerSheet
          ideas={ideas}
          onApply={regenerate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
