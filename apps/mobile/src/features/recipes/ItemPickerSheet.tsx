import { MAX_RECIPE_ITEM_COUNT } from '@crisper/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/Card';
import { Checkmark } from '../../components/Checkmark';
import { describeFood, FoodSummary } from '../../components/food/FoodSummary';
import { Footnote } from '../../components/Footnote';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { getDaysLeft, getItemGroup } from '../../domain/items/expiry';
import type { FoodItem } from '../../domain/items/food-item';
import { toggleValue } from '../../domain/lists';
import { listCautions, type ItemCaution } from '../../domain/recipes/item-concerns';
import { hasSameIds, listUsableItems, pickItems } from '../../domain/recipes/pick-items';
import {
  countRegenerationsLeft,
  REGENERATION_LIMIT_MESSAGE,
} from '../../domain/recipes/recipe-day';
import { formatCount } from '../../domain/wording';
import { useAppState } from '../../store/hooks';
import type { RecipeIdeas } from '../../store/recipes/load-ideas';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

const CAUTION_NOTES: Record<ItemCaution, string> = {
  past_estimate: 'Check it first',
  frozen: 'Thaw it first',
  unchecked_content: 'May not fit your diet',
};

interface ItemPickerSheetProps {
  ideas: RecipeIdeas;
  /** Receives an empty list for the automatic pick. */
  onApply(pickedItemIds: string[]): void;
  onClose(): void;
}

function listIds(items: FoodItem[]): string[] {
  return items.map((item) => item.id);
}

export function ItemPickerSheet({ ideas, onApply, onClose }: ItemPickerSheetProps): ReactNode {
  const { pick, profile, day, featuredItemId } = ideas;
  const activeItems = useAppState((state) => state.activeItems);
  const today = useAppState((state) => state.today);
  const isStacked = useIsStacked();
  const [selectedIds, setSelectedIds] = useState(listIds(pick.items));
  const { usableItems, automaticIds } = useMemo(() => {
    const options = { activeItems, restrictions: profile, today, featuredItemId };
    return {
      usableItems: listUsableItems(options),
      automaticIds: listIds(pickItems(options).items),
    };
  }, [activeItems, profile, today, featuredItemId]);

  const isAutomatic = hasSameIds(selectedIds, automaticIds);
  const isChanged = !hasSameIds(selectedIds, listIds(pick.items));
  const isFull = selectedIds.length >= MAX_RECIPE_ITEM_COUNT;
  const isAtLimit = countRegenerationsLeft(day) === 0;
  const omittedCount = activeItems.length - usableItems.length;

  function applyPick(): void {
    onClose();
    onApply(isAutomatic ? [] : selectedIds);
  }

  function renderItem(item: FoodItem): ReactNode {
    const isSelected = selectedIds.includes(item.id);
    const isFeatured = item.id === pick.featuredItem?.id;
    const notes = listCautions(item, profile, today).map((caution) => CAUTION_NOTES[caution]);
    const reason = (isFeatured ? ['Featured', ...notes] : notes).join(' · ');
    const summary = {
      food: { ...item, freshnessScore: null, reason },
      daysLeft: getDaysLeft(item, today),
      group: getItemGroup(item, today),
    };
    return (
      <Touchable
        key={item.id}
        role="checkbox"
        label={describeFood(summary)}
        aria-checked={isSelected}
        disabled={isFeatured || (isFull && !isSelected)}
        onPress={() => setSelectedIds(toggleValue(selectedIds, item.id))}
        style={styles.row}
      >
        <FoodSummary {...summary} />
        <View style={isStacked && styles.cornerCheckmark}>
          <Checkmark isChecked={isSelected} />
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet
      title="Cook with"
      subtitle={`${selectedIds.length} of ${MAX_RECIPE_ITEM_COUNT} picked${isFull ? ' · untick to swap' : ''}`}
      onClose={onClose}
      hasUnsavedInput={isChanged}
      footer={
        <>
          <ActionButton
            label="Get ideas"
            isDisabled={!isChanged || isAtLimit || (selectedIds.length === 0 && !isAutomatic)}
            onPress={applyPick}
          />
          {!isAtLimit && (
            <ThemedText variant="caption" tone="neutral" isCentred>
              {`Counts as a Regenerate · ${countRegenerationsLeft(day)} left today`}
            </ThemedText>
          )}
        </>
      }
    >
      {isAtLimit && <Callout tone="use_soon" message={REGENERATION_LIMIT_MESSAGE} />}
      <CardList>{usableItems.map(renderItem)}</CardList>
      {omittedCount > 0 && (
        <Footnote>
          {`${formatCount(omittedCount, 'item')} left out: not for your diet, or no longer good to cook.`}
        </Footnote>
      )}
      {!isAutomatic && (
        <ActionButton
          label="Reset to most urgent"
          variant="text"
          onPress={() => setSelectedIds(automaticIds)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  // Large text needs the whole width of the row.
  cornerCheckmark: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
