import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { entryFormSchema, type GroceryEntry } from '../../domain/grocery/grocery-entry';
import { capitalize } from '../../domain/wording';
import { deleteEntry, editEntry } from '../../store/grocery/entries';
import { useAction } from '../../store/hooks';

interface EditEntrySheetProps {
  entry: GroceryEntry;
  onClose(): void;
}

export function EditEntrySheet({ entry, onClose }: EditEntrySheetProps): ReactNode {
  const edit = useAction(editEntry);
  const remove = useAction(deleteEntry);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: { name: capitalize(entry.name), quantity: entry.quantity ?? '' },
  });

  const saveChanges = handleSubmit(async (input) => {
    if ((await edit(entry.id, input)).ok) onClose();
  });

  async function deleteAndClose(): Promise<void> {
    if ((await remove(entry)).ok) onClose();
  }

  return (
    <Sheet
      title="Edit item"
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={
        <ButtonRow>
          <ActionButton
            label="Delete"
            icon={Trash}
            variant="destructive"
            onPress={deleteAndClose}
          />
          <ActionButton label="Save" onPress={saveChanges} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <FormTextField
        control={control}
        name="quantity"
        label="Quantity (optional)"
        placeholder="3, 250 g, a bunch…"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => saveChanges()}
      />
    </Sheet>
  );
}
