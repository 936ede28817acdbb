import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/recipes/recipe';
import { useAction } from '../../store/hooks';
import { toggleSavedRecipe } from '../../store/recipes/saved-recipes';
import { useColors } from '../../theme/hooks';
import { sizes } from '../../theme/metrics';
import { describeSaveAction } from './recipe-wording';

interface SaveButtonProps {
  recipe: Recipe;
  style: StyleProp<ViewStyle>;
}

/** The bookmark on a recipe's card. */
export function SaveButton({ recipe, style }: SaveButtonProps): ReactNode {
  const colors = useColors();
  const toggleSaved = useAction(toggleSavedRecipe);
  return (
    <Touchable
      label={describeSaveAction(recipe)}
      onPress={() => toggleSaved(recipe)}
      style={[styles.button, style]}
    >
      <Bookmark
        size={sizes.icon}
        color={recipe.saved ? colors.primary : colors.secondaryText}
        fill={recipe.saved ? colors.primary : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
