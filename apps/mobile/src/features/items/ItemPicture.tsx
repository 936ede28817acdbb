import { getFoodIllustration } from '@crisper/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration } from '../../components/Illustration';
import type { FoodItem } from '../../domain/items/food-item';
import { useServices } from '../../store/hooks';
import type { ToneName } from '../../theme/colors';
import { useColors } from '../../theme/hooks';
import { radius, sizes } from '../../theme/metrics';

const SHARE_OF_SCREEN_HEIGHT = 0.31;

/** Excludes the part under the status bar. */
export function usePictureHeight(): number {
  return useWindowDimensions().height * SHARE_OF_SCREEN_HEIGHT;
}

interface ItemPictureProps {
  item: FoodItem;
  tone: ToneName;
}

/** The top of Item Detail: the crop, or the food's illustration. */
export function ItemPicture({ item, tone }: ItemPictureProps): ReactNode {
  const { photoStorage } = useServices();
  const paddingTop = useSafeAreaInsets().top;
  const height = usePictureHeight();
  const backgroundColor = useColors().tones[tone].container;
  return (
    <View style={[styles.frame, { height: height + paddingTop, paddingTop, backgroundColor }]}>
      {item.photoCropPath ? (
        <Image
          source={photoStorage.getUri(item.photoCropPath)}
          cachePolicy="memory"
          accessible
          accessibilityLabel={`Photo of ${item.name}`}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Illustration name={getFoodIllustration(item.name, item.category)} size={height / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a tablet, a crop that filled the width would be a blur.
  frame: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: radius.card,
  },
});
