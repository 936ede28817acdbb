import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { photoOverlayColors } from '../theme/colors';
import { createStylesHook, useColors } from '../theme/hooks';
import { radius, sizes } from '../theme/metrics';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** `overlay` is for a button on a photo or the camera preview. */
  variant?: 'outlined' | 'tonal' | 'plain' | 'overlay';
  isDisabled?: boolean;
}

export function RoundButton({
  label,
  icon: Icon,
  onPress,
  variant = 'outlined',
  isDisabled,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const iconColor = {
    outlined: colors.text,
    tonal: colors.tones.primary.text,
    plain: colors.secondaryText,
    overlay: photoOverlayColors.foreground,
  }[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon size={sizes.icon} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.cardBorder },
  tonal: { backgroundColor: colors.tones.primary.container },
  plain: {},
  overlay: { backgroundColor: photoOverlayColors.scrim },
}));
