import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '../../components/navigation';
import { RoundButton } from '../../components/RoundButton';
import { ThemedText } from '../../components/ThemedText';
import { createStylesHook } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

interface ItemTopBarProps {
  /** Makes the bar opaque, for when the picture has scrolled away. */
  title: string | undefined;
  onEdit: (() => void) | undefined;
}

/** The buttons that float over the item's picture. */
export function ItemTopBar({ title, onEdit }: ItemTopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, title !== undefined && styles.opaqueBar]}>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <View style={styles.row}>
        <RoundButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
        <ThemedText aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
        {onEdit && <RoundButton label="Rename or delete" icon={Ellipsis} onPress={onEdit} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { position: 'absolute', width: '100%' },
  opaqueBar: { backgroundColor: colors.background },
  // Keeps the status bar legible over any photo.
  statusBarBackdrop: { opacity: 0.6, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
}));
