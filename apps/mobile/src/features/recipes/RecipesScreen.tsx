import { RECIPE_COUNT } from '@crisper/shared';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import type { ItemPick } from '../../domain/recipes/pick-items';
import { countRegenerationsLeft, MAX_DAILY_REGENERATIONS } from '../../domain/recipes/recipe-day';
import { FeaturedItemCallouts } from './FeaturedItemCallouts';
import { ItemPickerSheet } from './ItemPickerSheet';
import { PickedItemsRow } from './PickedItemsRow';
import { RecipeCard, RecipeCardSkeleton } from './RecipeCard';
import { FailureCallout, PendingCallout, TooFewRecipesCallout } from './RequestCallouts';
import { useRecipeIdeas } from './use-recipe-ideas';

function describePick(pick: ItemPick | undefined): string {
  if (pick?.featuredItem) return `Featuring ${pick.featuredItem.name}`;
  if (pick?.isManual) return 'Built on the items you picked';
  return pick?.items.length === 0 ? 'Built on cupboard staples' : 'Built on what needs using first';
}

export function RecipesScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string | string[] }>();
  const featuredItemId = (Array.isArray(itemId) ? itemId[0] : itemId) || undefined;
  const { ideas, isPending, failure, regenerate, retry, showQuickIdeas } =
    useRecipeIdeas(featuredItemId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recipes = ideas?.recipeSet?.recipes;

  return (
    <ScreenLayout
      isTab
      header={
        <>
          <ScreenHeader title="Cook tonight" subtitle={describePick(ideas?.pick)}>
            <RoundButton
              label="Saved recipes"
              icon={Bookmark}
              onPress={() => router.push('/saved-recipes')}
            />
          </ScreenHeader>
          {ideas && <PickedItemsRow pick={ideas.pick} onChange={() => setIsPickerOpen(true)} />}
        </>
      }
    >
      {ideas && <FeaturedItemCallouts ideas={ideas} />}
      {isPending && <PendingCallout onShowQuickIdeas={showQuickIdeas} />}
      {failure && (
        <FailureCallout
          failure={failure}
          recipeSet={ideas?.recipeSet}
          onRetry={retry}
          onShowQuickIdeas={showQuickIdeas}
        />
      )}
      {ideas && recipes && recipes.length < RECIPE_COUNT && (
        <TooFewRecipesCallout avoidedIngredients={ideas.profile.avoidedIngredients} />
      )}

      {recipes?.map((recipe) => (
        <RecipeCard key={recipe.id} recipe={recipe} />
      ))}
      {!recipes &&
        !failure &&
        Array.from({ length: RECIPE_COUNT }, (_, index) => <RecipeCardSkeleton key={index} />)}

      {ideas && recipes && recipes.length > 0 && (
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
