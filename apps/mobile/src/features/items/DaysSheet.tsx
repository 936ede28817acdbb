import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { DaysField } from '../../components/DaysField';
import { Sheet } from '../../components/Sheet';
import { getDaysLeft } from '../../domain/items/expiry';
import type { FoodItem } from '../../domain/items/food-item';
import { DEFAULT_THAWED_DAYS } from '../../domain/items/freezer';
import { daysInputSchema } from '../../domain/items/item-input';
import { useAction, useAppState } from '../../store/hooks';
import { setDaysLeft, thawItem } from '../../store/items';

const formSchema = z.object({ daysLeft: daysInputSchema });

const PURPOSES = {
  edit_days: {
    title: 'Edit days',
    hint: 'Later scans will keep your date.',
    buttonLabel: 'Save days',
    action: setDaysLeft,
  },
  thaw: {
    title: 'Thaw',
    hint: 'Most thawed food is best within a day or two.',
    buttonLabel: 'Move to the fridge',
    action: thawItem,
  },
};

interface DaysSheetProps {
  item: FoodItem;
  purpose: keyof typeof PURPOSES;
  onClose(): void;
}

export function DaysSheet({ item, purpose, onClose }: DaysSheetProps): ReactNode {
  const { title, hint, buttonLabel, action } = PURPOSES[purpose];
  const today = useAppState((state) => state.today);
  const saveDays = useAction(action);
  const initialDays = purpose === 'thaw' ? DEFAULT_THAWED_DAYS : getDaysLeft(item, today);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { daysLeft: String(initialDays) },
  });
  const submitForm = handleSubmit(async ({ daysLeft }) => {
    if ((await saveDays(item.id, daysLeft)).ok) onClose();
  });

  return (
    <Sheet
      title={title}
      subtitle={item.name}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<ActionButton label={buttonLabel} onPress={submitForm} />}
    >
      <DaysField control={control} name="daysLeft" hint={hint} />
    </Sheet>
  );
}
