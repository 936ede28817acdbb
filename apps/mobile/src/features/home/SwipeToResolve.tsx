import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ThemedText } from '../../components/ThemedText';
import type { ToneName } from '../../theme/colors';
import { createStylesHook, useColors } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

const COMMIT_DISTANCE = 96;

interface SwipeHintProps {
  label: string;
  icon: LucideIcon;
  tone: ToneName;
  isAtEnd?: boolean;
}

function SwipeHint({ label, icon: Icon, tone, isAtEnd }: SwipeHintProps): ReactNode {
  const styles = useStyles();
  const { container, text } = useColors().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.hint, isAtEnd && styles.endHint, { backgroundColor: container }]}
    >
      <Icon size={sizes.icon} color={text} />
      <ThemedText variant="secondaryStrong" tone={tone}>
        {label}
      </ThemedText>
    </View>
  );
}

const renderUsedHint = (): ReactNode => <SwipeHint label="Used" icon={Check} tone="fresh" />;
const renderDiscardedHint = (): ReactNode => (
  <SwipeHint label="Discarded" icon={Trash} tone="use_today" isAtEnd />
);

interface SwipeToResolveProps extends PropsWithChildren {
  isEnabled: boolean;
  onResolve(status: 'used' | 'discarded'): Promise<unknown>;
}

/** A swipe to the right marks the row as used, and one to the left as discarded. */
export function SwipeToResolve({ isEnabled, onResolve, children }: SwipeToResolveProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  async function resolveRow(direction: SwipeDirection): Promise<void> {
    await onResolve(direction === SwipeDirection.RIGHT ? 'used' : 'discarded');
    // The list recycles this view for another item, and a failed action leaves the item in it.
    swipeable.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      renderLeftActions={renderUsedHint}
      renderRightActions={renderDiscardedHint}
      onSwipeableOpen={resolveRow}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { backgroundColor: colors.surface },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  endHint: { justifyContent: 'flex-end' },
}));
