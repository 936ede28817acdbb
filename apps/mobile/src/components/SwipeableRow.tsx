import type { LucideIcon } from 'lucide-react-native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ToneName } from '../theme/colors';
import { createStylesHook, useColors } from '../theme/hooks';
import { sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';

const COMMIT_DISTANCE = 96;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: ToneName;
  onSwipe(): Promise<unknown>;
}

function SwipeHint({
  label,
  icon: Icon,
  tone,
  isAtEnd,
}: SwipeAction & { isAtEnd?: boolean }): ReactNode {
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

interface SwipeableRowProps extends PropsWithChildren {
  /** Runs on a swipe to the right. */
  startAction?: SwipeAction;
  /** Runs on a swipe to the left. */
  endAction: SwipeAction;
  isEnabled?: boolean;
}

/** A list row whose swipe runs an action at once. */
export function SwipeableRow({
  startAction,
  endAction,
  isEnabled = true,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  async function runAction(direction: SwipeDirection): Promise<void> {
    await (direction === SwipeDirection.RIGHT ? startAction : endAction)?.onSwipe();
    // The list recycles this view for another row, and a failed action leaves the row in it.
    swipeable.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      renderLeftActions={startAction && (() => <SwipeHint {...startAction} />)}
      renderRightActions={() => <SwipeHint {...endAction} isAtEnd />}
      onSwipeableOpen={runAction}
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
