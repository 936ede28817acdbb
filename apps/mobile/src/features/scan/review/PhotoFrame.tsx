import type { BoundingBox } from '@crisper/shared';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { centreWindowOnBox, type Size } from '../../../domain/scan/photo-geometry';
import { useServices } from '../../../store/hooks';
import { createStylesHook } from '../../../theme/hooks';
import { MOTION_DURATION_MS, radius } from '../../../theme/metrics';
import type { MarkedPhoto } from './marked-photos';
import { PhotoMarks, type MarkSelection } from './PhotoMarks';

const WHOLE_PHOTO: BoundingBox = { x: 0, y: 0, width: 1, height: 1 };
/** A phone's portrait photo, assumed until the image has loaded. */
const DEFAULT_ASPECT_RATIO = 3 / 4;

interface PhotoFrameProps extends MarkSelection {
  photo: MarkedPhoto;
  /** Shows only this much of the photo, around the selected mark or else the first. */
  height?: number;
}

/** A photo with its marks, as wide as its parent. */
export function PhotoFrame({ photo, height, ...selection }: PhotoFrameProps): ReactNode {
  const styles = useStyles();
  const { photoStorage } = useServices();
  const [width, setWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  const frameSize: Size = { width, height: height ?? width / aspectRatio };
  const photoWidth = Math.max(width, frameSize.height * aspectRatio);
  const photoSize: Size = { width: photoWidth, height: photoWidth / aspectRatio };
  const centredMark = photo.marks.find(({ id }) => id === selection.selectedId) ?? photo.marks[0];
  const { originX, originY } = centreWindowOnBox(
    centredMark?.box ?? WHOLE_PHOTO,
    photoSize,
    frameSize,
  );
  const panStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(-originX, { duration: MOTION_DURATION_MS }) },
      { translateY: withTiming(-originY, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height: frameSize.height }]}
    >
      <Animated.View style={[styles.photo, photoSize, panStyle]}>
        <Image
          source={photoStorage.getUri(photo.path)}
          cachePolicy="memory"
          accessibilityLabel=""
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
        <PhotoMarks marks={photo.marks} size={photoSize} {...selection} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.insetSurface },
  photo: { position: 'absolute' },
}));
