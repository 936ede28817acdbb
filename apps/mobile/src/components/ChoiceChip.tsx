import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustration-files';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  illustration?: IllustrationName;
  /** Replaces `label` for a screen reader, where the visible text lacks context. */
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon: Icon,
  illustration,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = isSelected ? colors.tones.primary.text : colors.text;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={contentColor} />}
      {illustration && <Illustration name={illustration} size={sizes.icon} />}
      <ThemedText variant="secondaryStrong" style={{ color: contentColor }}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** A row of chips or tags that wraps. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selectedChip: { backgroundColor: colors.tones.primary.container, borderColor: colors.primary },
}));
