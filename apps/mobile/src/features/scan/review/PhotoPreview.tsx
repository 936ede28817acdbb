import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RoundButton } from '../../../components/RoundButton';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { photoOverlayColors } from '../../../theme/colors';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import type { MarkedPhoto } from './marked-photos';
import { PhotoFrame } from './PhotoFrame';
import type { MarkSelection } from './PhotoMarks';

const SHARE_OF_SCREEN_HEIGHT = 0.24;

interface PhotoPreviewProps extends MarkSelection {
  photos: MarkedPhoto[];
  photoIndex: number;
  onShowPhoto(photoIndex: number): void;
  onExpand(): void;
}

/** The part of one photo that is around the selected mark. */
export function PhotoPreview({
  photos,
  photoIndex,
  onShowPhoto,
  onExpand,
  ...selection
}: PhotoPreviewProps): ReactNode {
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN_HEIGHT);
  const photo = photos[photoIndex];
  if (!photo) return null;
  return (
    <View>
      <PhotoFrame key={photo.path} photo={photo} height={height} {...selection} />
      <View style={styles.buttons}>
        {photos.length > 1 && (
          <Touchable
            label={`Photo ${photoIndex + 1} of ${photos.length}. Show the next photo`}
            onPress={() => onShowPhoto((photoIndex + 1) % photos.length)}
            style={styles.pager}
          >
            <ThemedText
              variant="secondaryStrong"
              maxFontSizeMultiplier={maxFontScales.fixedFrame}
              style={styles.pagerText}
            >
              {photoIndex + 1}/{photos.length}
            </ThemedText>
          </Touchable>
        )}
        <RoundButton
          label="Show the whole photo"
          icon={Maximize2}
          variant="overlay"
          onPress={onExpand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  pager: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: photoOverlayColors.scrim,
  },
  pagerText: { color: photoOverlayColors.foreground },
});
