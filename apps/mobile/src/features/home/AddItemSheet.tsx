import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { ItemFields } from '../../components/food/ItemFields';
import { Sheet } from '../../components/Sheet';
import { itemFormSchema } from '../../domain/items/item-input';
import { useAction, useServices } from '../../store/hooks';
import { addItem } from '../../store/items';

/** For food that a photo cannot show, or for when there is no connection. */
export function AddItemSheet({ onClose }: { onClose(): void }): ReactNode {
  const [id] = useState(useServices().createId);
  const saveItem = useAction(addItem);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: { name: '', days: '' },
  });
  const submitForm = handleSubmit(async ({ name, days }) => {
    if ((await saveItem(id, name, days)).ok) onClose();
  });

  return (
    <Sheet
      title="Add an item"
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<ActionButton label="Add item" onPress={submitForm} />}
    >
      <ItemFields control={control} isNewItem onSubmit={submitForm} />
    </Sheet>
  );
}
