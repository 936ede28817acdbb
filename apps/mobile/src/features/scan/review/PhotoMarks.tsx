import type { BoundingBox } from '@crisper/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import type { Size } from '../../../domain/scan/photo-geometry';
import { lightColors, photoOverlayColors } from '../../../theme/colors';
import { useIsStacked } from '../../../theme/hooks';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { sortLargestFirst, type PhotoMark } from './marked-photos';

/** On a more crowded photo, or a smaller box, only the selected mark shows its name. */
const MAX_LABELLED_MARK_COUNT = 16;
const MIN_LABELLED_EDGE = 44;
/** Room for a short name, even on a box that is narrower. */
const MIN_LABEL_SPACE = 64;
const MAX_SELECTED_LABEL_WIDTH = 160;

export interface MarkSelection {
  selectedId: string | undefined;
  onSelect(reviewItemId: string): void;
}

interface PhotoMarksProps extends MarkSelection {
  marks: PhotoMark[];
  /** The size at which the photo is displayed. */
  size: Size;
}

function scaleBox(box: BoundingBox, size: Size): Size & { left: number; top: number } {
  return {
    left: box.x * size.width,
    top: box.y * size.height,
    width: box.width * size.width,
    height: box.height * size.height,
  };
}

function hasRoomForLabel(box: BoundingBox, size: Size): boolean {
  const { width, height } = scaleBox(box, size);
  return Math.min(width, height) >= MIN_LABELLED_EDGE;
}

interface MarkLabelProps {
  mark: PhotoMark;
  size: Size;
  isSelected: boolean;
}

function MarkLabel({ mark, size, isSelected }: MarkLabelProps): ReactNode {
  const { left, top, width, height } = scaleBox(mark.box, size);
  // A selected label may be wider than its box, and grows towards the middle of the photo.
  const growsLeftwards = isSelected && left + MAX_SELECTED_LABEL_WIDTH > size.width;
  // Inside a small box, the label would hide the food.
  const isAboveBox = !hasRoomForLabel(mark.box, size) && top >= MIN_LABELLED_EDGE;
  return (
    <View
      aria-hidden
      style={[
        styles.label,
        isSelected && styles.selectedLabel,
        { bottom: size.height - top - (isAboveBox ? 0 : height) },
        {
          maxWidth: isSelected
            ? MAX_SELECTED_LABEL_WIDTH
            : Math.max(width + spacing.sm, MIN_LABEL_SPACE),
        },
        growsLeftwards ? { right: size.width - left - width } : { left },
      ]}
    >
      <View style={[styles.dot, { backgroundColor: lightColors.tones[mark.group].accent }]} />
      <ThemedText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixedFrame}
        style={{ color: isSelected ? lightColors.onPrimary : lightColors.text }}
      >
        {mark.name}
      </ThemedText>
    </View>
  );
}

/** The boxes and names that lie on a photo. */
export function PhotoMarks({ marks, size, selectedId, onSelect }: PhotoMarksProps): ReactNode {
  const showsAllLabels = !useIsStacked() && marks.length <= MAX_LABELLED_MARK_COUNT;
  const isLabelled = ({ id, box }: PhotoMark): boolean =>
    id === selectedId || (showsAllLabels && hasRoomForLabel(box, size));

  return (
    <>
      {sortLargestFirst(marks).map((mark) => {
        const frame = scaleBox(mark.box, size);
        const isSelected = mark.id === selectedId;
        return (
          <Touchable
            key={mark.id}
            label={`${mark.name} on the photo`}
            aria-selected={isSelected}
            onPress={() => onSelect(mark.id)}
            hitSlop={Math.max(0, (sizes.touchTarget - Math.min(frame.width, frame.height)) / 2)}
            style={[
              styles.box,
              { borderColor: lightColors.tones[mark.group].accent },
              isSelected && styles.selectedBox,
              frame,
            ]}
          />
        );
      })}
      {marks.filter(isLabelled).map((mark) => (
        <MarkLabel key={mark.id} mark={mark} size={size} isSelected={mark.id === selectedId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderRadius: radius.chip,
    borderWidth: 2,
    // The outline keeps the box visible against food of the same colour.
    boxShadow: `0 0 0 1px ${photoOverlayColors.foreground}`,
  },
  selectedBox: {
    borderWidth: 3,
    borderColor: lightColors.primary,
    boxShadow: `0 0 0 2px ${photoOverlayColors.foreground}`,
  },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: photoOverlayColors.foreground,
    boxShadow: `0 1px 3px ${lightColors.shadow}`,
    pointerEvents: 'none',
  },
  selectedLabel: { zIndex: 1, backgroundColor: lightColors.primary },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
