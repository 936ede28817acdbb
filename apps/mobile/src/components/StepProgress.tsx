import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
}

/** As wide as its parent. In a row, give that parent `flex: 1`. */
export function StepProgress({ stepIndex, stepCount }: StepProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.cardBorder },
  reachedSegment: { backgroundColor: colors.primary },
}));
