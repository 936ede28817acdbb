import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ThemedText } from '../../components/ThemedText';
import type { CookingSession } from '../../domain/cooking/session';
import type { Recipe } from '../../domain/recipes/recipe';
import { startCooking } from '../../store/cooking/session';
import { useAction } from '../../store/hooks';

interface StartCookingButtonProps {
  recipe: Recipe;
  servings: number;
  session: CookingSession | null;
}

export function StartCookingButton({
  recipe,
  servings,
  session,
}: StartCookingButtonProps): ReactNode {
  const start = useAction(startCooking);
  const isInProgress = session?.recipeId === recipe.id;

  async function openCookingMode(): Promise<void> {
    if ((await start(recipe, servings)).ok) router.navigate('/cooking');
  }

  return (
    <>
      {session && !isInProgress && (
        <ThemedText variant="caption" tone="use_soon" isCentred numberOfLines={3}>
          {`Starting this stops the recipe in progress: ${session.title}`}
        </ThemedText>
      )}
      <ActionButton
        icon={ChefHat}
        label={isInProgress ? 'Resume cooking' : 'Start cooking'}
        onPress={openCookingMode}
      />
    </>
  );
}
