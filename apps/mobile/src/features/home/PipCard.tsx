import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pip } from '../../components/Pip';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, useColors, useIsNarrow, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import type { PipAdvice } from './pip-advice';

const PIP_SIZE = 84;
const NARROW_PIP_SIZE = 64;

const LINKS = {
  cook: { label: "Cook with what's expiring", url: '/recipes' },
  scan: { label: 'Scan your fridge', url: '/scan' },
} as const;

export function PipCard({ message, expression, action }: PipAdvice): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsStacked();
  const pipSize = useIsNarrow() ? NARROW_PIP_SIZE : PIP_SIZE;
  const { label, url } = LINKS[action];
  return (
    <View style={styles.card}>
      {!isStacked && <Pip size={pipSize} expression={expression} />}
      <View style={styles.speech}>
        <View style={styles.bubble}>
          <ThemedText variant="bodyStrong">{message}</ThemedText>
        </View>
        <Touchable
          label={label}
          onPress={() => router.navigate(url)}
          hitSlop={spacing.xs}
          style={styles.link}
        >
          <ThemedText variant="secondaryStrong" tone="primary">
            {label}
          </ThemedText>
          <ChevronRight
            size={sizes.smallIcon}
            color={colors.tones.primary.text}
            strokeWidth={2.5}
          />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.container,
  },
  speech: { flex: 1, paddingTop: spacing.md, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    minHeight: sizes.chip,
    paddingLeft: spacing.xs,
  },
}));
