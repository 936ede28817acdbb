import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Checkmark } from '../../components/Checkmark';
import { describeFood, FoodSummary } from '../../components/food/FoodSummary';
import { playLightHaptic } from '../../components/haptics';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Touchable } from '../../components/Touchable';
import type { ItemGroup } from '../../domain/items/expiry';
import type { FoodItem } from '../../domain/items/food-item';
import { useAction } from '../../store/hooks';
import { resolveItems } from '../../store/items';
import { spacing } from '../../theme/metrics';

const SWIPE_EQUIVALENTS = [
  { name: 'used', label: 'Mark used' },
  { name: 'discarded', label: 'Mark discarded' },
];

interface ItemRowProps {
  item: FoodItem;
  daysLeft: number;
  group: ItemGroup;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined unless the user is selecting several items. */
  isSelected: boolean | undefined;
  onToggle(itemId: string): void;
}

export const ItemRow = memo(function ItemRow({
  item,
  daysLeft,
  group,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: ItemRowProps): ReactNode {
  const markItems = useAction(resolveItems);
  const isSelecting = isSelected !== undefined;
  const summary = { food: item, daysLeft, group };

  function markItem(status: 'used' | 'discarded'): Promise<unknown> {
    playLightHaptic();
    return markItems([item.id], status);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeableRow
        isEnabled={!isSelecting}
        startAction={{ label: 'Used', icon: Check, tone: 'fresh', onSwipe: () => markItem('used') }}
        endAction={{
          label: 'Discarded',
          icon: Trash,
          tone: 'use_today',
          onSwipe: () => markItem('discarded'),
        }}
      >
        <Touchable
          label={describeFood(summary)}
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={() => (isSelecting ? onToggle(item.id) : router.navigate(`/item/${item.id}`))}
          onLongPress={() => onToggle(item.id)}
          accessibilityActions={SWIPE_EQUIVALENTS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            if (actionName === 'used' || actionName === 'discarded') void markItem(actionName);
          }}
          style={styles.row}
        >
          {isSelecting && <Checkmark isChecked={isSelected} isRound />}
          <FoodSummary {...summary} />
        </Touchable>
      </SwipeableRow>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
});
