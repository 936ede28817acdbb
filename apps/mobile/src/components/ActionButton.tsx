import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Colors } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outlined' | 'tonal' | 'text' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Replaces `label` for a screen reader, where the visible text lacks context. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  content: string;
  border?: string;
}

function getButtonColors(variant: ButtonVariant, colors: Colors): ButtonColors {
  const { primary, use_today: danger } = colors.tones;
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    outlined: { fill: colors.surface, content: primary.text, border: colors.controlBorder },
    tonal: { fill: primary.container, content: primary.text },
    text: { fill: 'transparent', content: primary.text },
    destructive: { fill: danger.container, content: danger.text },
  }[variant];
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel = label,
  isSmall,
  isDisabled,
  isBusy,
  style,
}: ActionButtonProps): ReactNode {
  const { fill, content, border = 'transparent' } = getButtonColors(variant, useColors());
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      hitSlop={isSmall ? spacing.xs : undefined}
      style={[
        styles.button,
        isSmall && styles.smallButton,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size={sizes.icon} color={content} />}
      {!isBusy && Icon && <Icon size={isSmall ? sizes.smallIcon : sizes.icon} color={content} />}
      <ThemedText
        variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
        isCentred
        style={{ color: content }}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  smallButton: { minHeight: sizes.chip, borderRadius: radius.chip, paddingVertical: spacing.xs },
});
