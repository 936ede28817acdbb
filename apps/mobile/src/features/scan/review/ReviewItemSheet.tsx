import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { FoodThumbnail } from '../../../components/food/FoodThumbnail';
import { ItemFields } from '../../../components/food/ItemFields';
import { Sheet } from '../../../components/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { addCalendarDays } from '../../../domain/dates';
import { getDaysLeft } from '../../../domain/items/expiry';
import { itemFormSchema } from '../../../domain/items/item-input';
import type { ReviewRow } from '../../../domain/scan/review';
import { useAction, useAppState, useServices } from '../../../store/hooks';
import {
  addReviewItem,
  removeReviewItem,
  updateReviewItem,
} from '../../../store/scans/corrections';
import { useIsStacked } from '../../../theme/hooks';
import { spacing } from '../../../theme/metrics';

interface ReviewItemSheetProps {
  scanId: string;
  /** Undefined to add an item. */
  row: ReviewRow | undefined;
  onSaved(reviewItemId: string): void;
  onClose(): void;
}

/** Corrects a row of the review, or adds a food that the model missed. */
export function ReviewItemSheet({
  scanId,
  row,
  onSaved,
  onClose,
}: ReviewItemSheetProps): ReactNode {
  const { createId } = useServices();
  const isStacked = useIsStacked();
  const today = useAppState((state) => state.today);
  const add = useAction(addReviewItem);
  const update = useAction(updateReviewItem);
  const remove = useAction(removeReviewItem);
  // Chosen once, so that a repeated submit cannot add the food twice.
  const [id] = useState(() => row?.reviewItem.id ?? createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: {
      name: row?.result.name ?? '',
      days: row ? String(getDaysLeft(row.result, today)) : '',
    },
  });
  const { dirtyFields, isDirty } = formState;

  const save = handleSubmit(async ({ name, days }) => {
    const editedExpiry = days === null ? null : addCalendarDays(today, days);
    // Untouched days stay an estimate, so that a new name can change them.
    const changes = {
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.days && { editedExpiry }),
    };
    const { ok } = await (row
      ? update(scanId, id, changes)
      : add(scanId, { id, name, editedExpiry }));
    if (ok) onSaved(id);
  });

  async function removeRow(): Promise<void> {
    if ((await remove(scanId, id)).ok) onClose();
  }

  const removeButton = row && (
    <ActionButton label="Remove" icon={Trash2} variant="destructive" onPress={removeRow} />
  );

  return (
    <Sheet
      title={row ? 'Edit item' : 'Add an item'}
      onClose={onClose}
      hasUnsavedInput={isDirty}
      footer={
        <ButtonRow>
          {!isStacked && removeButton}
          <ActionButton label={row ? 'Save' : 'Add item'} onPress={save} />
        </ButtonRow>
      }
    >
      {row && row.result.reason !== '' && (
        <View style={styles.reason}>
          <FoodThumbnail food={row.result} />
          <ThemedText variant="secondary" tone="neutral">
            {row.result.reason}
          </ThemedText>
        </View>
      )}
      <ItemFields control={control} isNewItem={!row} onSubmit={save} />
      {isStacked && removeButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
