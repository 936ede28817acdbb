import Trash from 'lucide-react-native/icons/trash';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ThemedText } from '../../components/ThemedText';
import { createStylesHook, useColors } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

const DELETE_DISTANCE = 96;

function DeleteHint(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.hint}>
      <Trash size={sizes.icon} color={colors.tones.use_today.text} />
      <ThemedText variant="secondaryStrong" tone="use_today">
        Delete
      </ThemedText>
    </View>
  );
}

const renderDeleteHint = (): ReactNode => <DeleteHint />;

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete(): Promise<unknown>;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The list recycles this view for another entry.
    swipeable.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteHint}
      onSwipeableOpen={deleteRow}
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
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.tones.use_today.container,
  },
}));
