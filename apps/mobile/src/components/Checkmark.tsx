import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';

interface CheckmarkProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The picture of a checkbox. The control around it has the role and the state. */
export function Checkmark({ isChecked, isRound }: CheckmarkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, isRound && styles.roundBox, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={sizes.smallIcon} color={colors.onPrimary} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  roundBox: { borderRadius: radius.pill },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
