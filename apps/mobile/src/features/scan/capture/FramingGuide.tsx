import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { photoOverlayColors } from '../../../theme/colors';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { DarkText } from './DarkText';

/** Drawn twice: the dark outline keeps it visible against the white walls of a fridge. */
const CORNER_PATH = {
  d: 'M4 36V18A14 14 0 0 1 18 4H36',
  fill: 'none',
  strokeLinecap: 'round',
} as const;

const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** The corner marks and the hint on the camera preview. */
export function FramingGuide({ hint }: { hint: string }): ReactNode {
  return (
    <View style={styles.guide}>
      <View style={styles.frame}>
        {CORNER_STYLES.map((cornerStyle, index) => (
          <Svg
            key={index}
            width={sizes.chip}
            height={sizes.chip}
            viewBox="0 0 40 40"
            style={[styles.corner, cornerStyle]}
          >
            <Path
              {...CORNER_PATH}
              stroke={photoOverlayColors.scrim}
              strokeOpacity={0.5}
              strokeWidth={7}
            />
            <Path {...CORNER_PATH} stroke={photoOverlayColors.foreground} strokeWidth={4} />
          </Svg>
        ))}
      </View>
      <View aria-live="polite" style={styles.hint}>
        <DarkText
          variant="secondary"
          isCentred
          color={photoOverlayColors.foreground}
          maxFontSizeMultiplier={maxFontScales.title}
        >
          {hint}
        </DarkText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  frame: { flex: 1, minHeight: 2 * sizes.chip },
  corner: { position: 'absolute' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 2,
    borderRadius: radius.control,
    backgroundColor: photoOverlayColors.scrim,
  },
});
