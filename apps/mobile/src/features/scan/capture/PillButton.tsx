import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { darkColors } from '../../../theme/colors';
import { radius, sizes, spacing } from '../../../theme/metrics';

import { DarkText } from './DarkText';

interface PillButtonProps {
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** The button of the Scan screen, which is dark in both themes. */
export function PillButton({ label, onPress, isPrimary, isDisabled }: PillButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <DarkText
        variant="bodyStrong"
        isCentred
        color={isPrimary ? darkColors.onPrimary : darkColors.text}
      >
        {label}
      </DarkText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: darkColors.insetSurface,
  },
  primary: { backgroundColor: darkColors.primary },
});
