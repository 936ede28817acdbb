import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/Card';
import { Checkmark } from '../../components/Checkmark';
import { FoodThumbnail } from '../../components/food/FoodThumbnail';
import { OptionCard } from '../../components/OptionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { LEFTOVERS_DAYS, listFinishItems } from '../../domain/cooking/finish';
import { hasRunningTimer, type CookingSession } from '../../domain/cooking/session';
import type { FoodItem } from '../../domain/items/food-item';
import { formatCount } from '../../domain/wording';
import { toggleValue } from '../../domain/lists';
import { finishCooking } from '../../store/cooking/finish';
import { useAction, useAppContext } from '../../store/hooks';
import { sizes, spacing } from '../../theme/metrics';

interface ItemChecklistProps {
  items: FoodItem[];
  checkedIds: string[];
  onToggle(itemId: string): void;
}

function ItemChecklist({ items, checkedIds, onToggle }: ItemChecklistProps): ReactNode {
  return (
    <CardList>
      {items.map((item) => (
        <Touchable
          key={item.id}
          role="checkbox"
          label={item.name}
          aria-checked={checkedIds.includes(item.id)}
          onPress={() => onToggle(item.id)}
          style={styles.row}
        >
          <FoodThumbnail food={item} size={sizes.chip} />
          <ThemedText variant="bodyStrong" style={styles.name}>
            {item.name}
          </ThemedText>
          <Checkmark isChecked={checkedIds.includes(item.id)} />
        </Touchable>
      ))}
    </CardList>
  );
}

interface FinishSheetProps {
  session: CookingSession;
  onClose(): void;
}

export function FinishSheet({ session, onClose }: FinishSheetProps): ReactNode {
  const { store, services } = useAppContext();
  // Read once: the rows must not change between the commit and the closing of the sheet.
  const [{ recipeItems, otherItems }] = useState(() =>
    listFinishItems(session, store.getState().activeItems, store.getState().today),
  );
  const [usedItemIds, setUsedItemIds] = useState(recipeItems.map((item) => item.id));
  const [hasLeftovers, setHasLeftovers] = useState(false);
  const finish = useAction(finishCooking);
  const hasItems = recipeItems.length + otherItems.length > 0;

  function toggleItem(itemId: string): void {
    setUsedItemIds((ids) => toggleValue(ids, itemId));
  }

  return (
    <Sheet
      title={hasItems ? 'What did you use?' : 'Ready to serve'}
      subtitle={hasItems ? 'Ticked items are marked as used.' : session.title}
      onClose={onClose}
      footer={
        <ActionButton
          label="Finish cooking"
          onPress={() => finish(session.id, { usedItemIds, hasLeftovers })}
        />
      }
    >
      {hasRunningTimer(session, services.clock.getMoment().now) && (
        <Callout tone="use_soon" icon={Timer} message="Finishing stops the running timers." />
      )}
      {recipeItems.length > 0 && (
        <ItemChecklist items={recipeItems} checkedIds={usedItemIds} onToggle={toggleItem} />
      )}
      {otherItems.length > 0 && (
        <>
          {recipeItems.length > 0 && <SectionTitle title="Used up any of these too?" />}
          <ItemChecklist items={otherItems} checkedIds={usedItemIds} onToggle={toggleItem} />
        </>
      )}
      <OptionCard
        role="checkbox"
        title="Save leftovers"
        detail={`Adds them to your fridge for ${formatCount(LEFTOVERS_DAYS, 'day')}`}
        illustration="takeout-box"
        isSelected={hasLeftovers}
        onPress={() => setHasLeftovers(!hasLeftovers)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
});
