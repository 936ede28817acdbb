import { MAX_HOUSEHOLD_SIZE, MAX_RECIPE_ITEM_COUNT } from '@crisper/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChoiceChip';
import { Footnote } from '../../components/Footnote';
import { navigateBack } from '../../components/navigation';
import { DIET_OPTIONS } from '../../components/profile/profile-options';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Stepper } from '../../components/Stepper';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { checkIngredientStock } from '../../domain/recipes/ingredient-stock';
import { useAction, useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import type { RecipeDetails } from '../../store/recipes/load-recipe';
import { toggleSavedRecipe } from '../../store/recipes/saved-recipes';
import { radius, spacing } from '../../theme/metrics';
import { DishPicture } from './DishPicture';
import { IngredientSections } from './IngredientSections';
import { MethodSection } from './MethodSection';
import { COOKBOOK_NAME, describeSaveAction, formatMinutes, orderDietTags } from './recipe-wording';
import { RecipeWarnings } from './RecipeWarnings';
import { StartCookingButton } from './StartCookingButton';

/** Two meals for the largest household. */
const MAX_SERVINGS = MAX_HOUSEHOLD_SIZE * 2;
const DISH_SIZE = 96;

export function RecipeView({ recipe, violations, session }: RecipeDetails): ReactNode {
  const activeItems = useAppState((state) => state.activeItems);
  const today = useAppState((state) => state.today);
  const { diets } = useAppState(selectProfile);
  const toggleSaved = useAction(toggleSavedRecipe);
  const [servings, setServings] = useState(
    session?.recipeId === recipe.id ? session.servings : recipe.servings,
  );
  const stock = useMemo(
    () => checkIngredientStock(recipe, activeItems, today),
    [recipe, activeItems, today],
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Recipe" onBack={navigateBack}>
          <RoundButton
            label={describeSaveAction(recipe)}
            icon={recipe.saved ? BookmarkCheck : Bookmark}
            variant={recipe.saved ? 'tonal' : 'outlined'}
            onPress={() => toggleSaved(recipe)}
          />
        </ScreenHeader>
      }
      footer={<StartCookingButton recipe={recipe} servings={servings} session={session} />}
    >
      <RecipeWarnings violations={violations} stock={stock} />
      <DishPicture
        recipe={recipe}
        size={DISH_SIZE}
        maxFoodCount={MAX_RECIPE_ITEM_COUNT}
        style={styles.picture}
      />
      <ThemedText role="heading" variant="title">
        {recipe.title}
      </ThemedText>
      <ChipRow>
        <Tag label={formatMinutes(recipe.minutes)} tone="neutral" icon={Clock} />
        {orderDietTags(recipe.dietTags, diets).map((diet) => (
          <Tag key={diet} label={DIET_OPTIONS[diet].title} tone="primary" />
        ))}
        {recipe.source === 'template' && (
          <Tag label={COOKBOOK_NAME} tone="neutral" icon={BookOpen} />
        )}
      </ChipRow>
      <Footnote>Written by AI. Check labels for allergens.</Footnote>

      <Card style={styles.servings}>
        <ThemedText variant="bodyStrong">Servings</ThemedText>
        <Stepper
          unit="servings"
          value={servings}
          min={1}
          max={MAX_SERVINGS}
          onChange={setServings}
        />
      </Card>
      <IngredientSections stock={stock} scaleFactor={servings / recipe.servings} />
      <MethodSection steps={recipe.steps} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: spacing.md, borderRadius: radius.card },
  servings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
});
