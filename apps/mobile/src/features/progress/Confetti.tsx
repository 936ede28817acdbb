import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import type { ToneName } from '../../theme/colors';
import { useColors } from '../../theme/hooks';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';

const PIECE_DELAY_MS = 45;
const AREA_HEIGHT = 200;

/** Positions are percentages of the area; they leave the middle clear. */
const PIECES: { left: number; top: number; degrees: number; tone: ToneName }[] = [
  { left: 4, top: 10, degrees: -30, tone: 'use_today' },
  { left: 93, top: 4, degrees: 40, tone: 'frozen' },
  { left: 20, top: 2, degrees: 60, tone: 'use_soon' },
  { left: 96, top: 42, degrees: -50, tone: 'use_soon' },
  { left: 3, top: 45, degrees: 20, tone: 'frozen' },
  { left: 70, top: 1, degrees: -20, tone: 'fresh' },
  { left: 10, top: 72, degrees: -60, tone: 'fresh' },
  { left: 88, top: 68, degrees: 15, tone: 'use_today' },
  { left: 4, top: 92, degrees: 45, tone: 'use_soon' },
  { left: 94, top: 90, degrees: -40, tone: 'frozen' },
];

/** Falls into place over its parent, piece by piece. */
export function Confetti(): ReactNode {
  const { tones } = useColors();
  return (
    <View aria-hidden style={styles.area}>
      {PIECES.map(({ left, top, degrees, tone }, index) => (
        <Animated.View
          key={index}
          entering={FadeInUp.duration(MOTION_DURATION_MS).delay(
            MOTION_DURATION_MS + index * PIECE_DELAY_MS,
          )}
          style={[styles.position, { left: `${left}%`, top: `${top}%` }]}
        >
          <View
            style={[
              styles.piece,
              { backgroundColor: tones[tone].accent, transform: [{ rotate: `${degrees}deg` }] },
            ]}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', width: '100%', height: AREA_HEIGHT, pointerEvents: 'none' },
  position: { position: 'absolute' },
  piece: { width: spacing.sm - 2, height: spacing.lg, borderRadius: radius.pill },
});
