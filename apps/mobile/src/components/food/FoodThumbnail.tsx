import { getFoodIllustration } from '@crisper/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FoodItem } from '../../domain/items/food-item';
import { useServices } from '../../store/hooks';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes } from '../../theme/metrics';
import { Illustration } from '../Illustration';

interface FoodThumbnailProps {
  food: Pick<FoodItem, 'name' | 'category' | 'photoCropPath'>;
  size?: number;
}

/** The food's crop, or its illustration when it has none. */
export function FoodThumbnail({ food, size = sizes.thumbnail }: FoodThumbnailProps): ReactNode {
  const styles = useStyles();
  const { photoStorage } = useServices();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {food.photoCropPath ? (
        <Image
          source={photoStorage.getUri(food.photoCropPath)}
          recyclingKey={food.photoCropPath}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={getFoodIllustration(food.name, food.category)} size={size * 0.62} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.insetSurface,
  },
}));
