import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { maxFontScales, typography } from '../theme/typography';
import { useIosLiveRegion } from './announcements';
import { ThemedText } from './ThemedText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a search or quick-add field, whose icon and placeholder say what it is for. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  /** A button at the end of the field. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon: Icon,
  accessory,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useIosLiveRegion(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <ThemedText variant="secondaryStrong">{label}</ThemedText>}
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, !!error && styles.invalidFrame]}
      >
        {Icon && <Icon size={sizes.icon} color={colors.secondaryText} style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          // iOS takes the caret's colour from this. Android paints it, opaque, behind the text.
          selectionColor={Platform.OS === 'ios' ? colors.primary : colors.tones.primary.container}
          maxFontSizeMultiplier={maxFontScales.body}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {message !== undefined && (
        <ThemedText variant="secondary" tone={error ? 'use_today' : 'neutral'} aria-live="polite">
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.xs + 2 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFrame: {
    borderColor: colors.tones.use_today.text,
    boxShadow: `0 0 0 1px ${colors.tones.use_today.text}`,
  },
  icon: { marginLeft: spacing.lg, flexShrink: 0 },
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
