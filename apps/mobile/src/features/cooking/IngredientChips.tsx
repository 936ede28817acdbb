import { getFoodIllustration, type Ingredient } from '@crisper/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChoiceChip';
import { Illustration } from '../../components/Illustration';
import { ThemedText } from '../../components/ThemedText';
import { formatIngredient } from '../../domain/cooking/step-ingredients';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';

export function IngredientChips({ ingredients }: { ingredients: Ingredient[] }): ReactNode {
  const styles = useStyles();
  if (ingredients.length === 0) return null;
  return (
    <ChipRow>
      {ingredients.map((ingredient, index) => (
        <View key={index} style={styles.chip}>
          <Illustration name={getFoodIllustration(ingredient.name)} size={sizes.icon} />
          <ThemedText variant="secondaryStrong">{formatIngredient(ingredient)}</ThemedText>
        </View>
      ))}
    </ChipRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
