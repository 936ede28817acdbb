import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Illustration } from '../../components/Illustration';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/wording';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';

export function StreakButton({ streakDays }: { streakDays: number }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={`Waste-free streak, ${formatCount(streakDays, 'day')}`}
      onPress={() => router.navigate('/progress')}
      hitSlop={spacing.xs}
      style={styles.pill}
    >
      <Illustration name="fire" size={sizes.icon} />
      <ThemedText variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.fixedFrame}>
        {streakDays}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
}));
