import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { navigateBack } from '../../components/navigation';
import { Sheet } from '../../components/Sheet';
import type { FoodItem } from '../../domain/items/food-item';
import { nameInputSchema } from '../../domain/items/item-input';
import { useAction } from '../../store/hooks';
import { renameItem, resolveItems } from '../../store/items';

const formSchema = z.object({ name: nameInputSchema });

interface EditItemSheetProps {
  item: FoodItem;
  onClose(): void;
}

export function EditItemSheet({ item, onClose }: EditItemSheetProps): ReactNode {
  const saveName = useAction(renameItem);
  const markItems = useAction(resolveItems);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: item.name },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    if ((await saveName(item.id, name)).ok) onClose();
  });

  async function deleteItem(): Promise<void> {
    if (!(await markItems([item.id], 'deleted')).ok) return;
    onClose();
    navigateBack();
  }

  return (
    <Sheet
      title="Rename or delete"
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <ButtonRow>
          <ActionButton label="Delete" icon={Trash} variant="destructive" onPress={deleteItem} />
          <ActionButton label="Save name" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Footnote>Deleting is for mistakes. It counts as neither used nor discarded.</Footnote>
    </Sheet>
  );
}
