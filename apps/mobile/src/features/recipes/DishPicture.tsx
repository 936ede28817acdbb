import { getFoodIllustration, type FoodIllustration } from '@crisper/shared';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { getDishIllustration } from '../../domain/recipes/dish-illustration';
import type { Recipe } from '../../domain/recipes/recipe';
import type { ToneName } from '../../theme/colors';
import { createStylesHook, useColors } from '../../theme/hooks';
import { radius, spacing } from '../../theme/metrics';

const DISHES_BY_TONE: [ToneName, FoodIllustration[]][] = [
  ['fresh', ['pot-of-food', 'green-salad', 'taco', 'burrito', 'falafel', 'potato', 'sandwich']],
  ['use_today', ['spaghetti', 'pizza', 'pie', 'shortcake', 'hamburger', 'cooked-rice']],
  ['frozen', ['fish', 'shrimp', 'ice-cream', 'cup-with-straw', 'pancakes', 'curry-rice']],
];

interface DishPictureProps {
  recipe: Recipe;
  /** The size of the dish; the foods under it are half as large. */
  size: number;
  maxFoodCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The dish on a tinted tile, above the first of the user's foods that it uses. */
export function DishPicture({ recipe, size, maxFoodCount, style }: DishPictureProps): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const dish = getDishIllustration(recipe.title);
  const tone = DISHES_BY_TONE.find(([, dishes]) => dishes.includes(dish))?.[0] ?? 'use_soon';
  const foods = [...new Set(recipe.usedItemNames.map((name) => getFoodIllustration(name)))];
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].container }, style]}>
      <Illustration name={dish} size={size} />
      <View style={styles.foods}>
        {foods.slice(0, maxFoodCount).map((food) => (
          <View key={food} style={[styles.food, { padding: size / 10 }]}>
            <Illustration name={food} size={size / 3} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  foods: { flexDirection: 'row', gap: spacing.xs },
  food: { borderRadius: radius.pill, backgroundColor: colors.surface },
}));
