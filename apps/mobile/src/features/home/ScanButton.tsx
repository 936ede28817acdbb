import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';

export function ScanButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <ActionButton
      label="Scan"
      icon={ScanLine}
      onPress={() => router.navigate('/scan')}
      style={isFloating && styles.floating}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  floating: {
    minHeight: sizes.button + spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
