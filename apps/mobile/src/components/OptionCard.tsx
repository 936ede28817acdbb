import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useIsStacked } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';
import { Checkmark } from './Checkmark';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustration-files';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const ILLUSTRATION_SIZE = 36;

export interface OptionDescription {
  title: string;
  detail: string;
  illustration: IllustrationName;
}

interface OptionCardProps extends OptionDescription {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({
  title,
  detail,
  illustration,
  role,
  isSelected,
  onPress,
}: OptionCardProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {!isStacked && <Illustration name={illustration} size={ILLUSTRATION_SIZE} />}
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        <ThemedText variant="secondary" tone="neutral">
          {detail}
        </ThemedText>
      </View>
      <Checkmark isChecked={isSelected} isRound={role === 'radio'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md + 1,
    paddingHorizontal: spacing.lg + 1,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selectedCard: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.tones.primary.container,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  texts: { flex: 1 },
}));
