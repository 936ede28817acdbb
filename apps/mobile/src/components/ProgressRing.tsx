import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  tone: ToneName;
  /** What a screen reader says in place of the ring. Undefined inside a labelled control. */
  label: string | undefined;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  tone,
  label,
  children,
}: ProgressRingProps): ReactNode {
  const { accent, container } = useColors().tones[tone];
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.circles}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={container} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
