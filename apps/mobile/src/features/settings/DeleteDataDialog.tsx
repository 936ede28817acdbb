import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { deleteAllData } from '../../store/data/delete-all-data';
import { useAction } from '../../store/hooks';

export function DeleteDataDialog({ onClose }: { onClose(): void }): ReactNode {
  const deleteData = useAction(deleteAllData);

  async function confirmDeletion(): Promise<void> {
    const { ok } = await deleteData();
    onClose();
    if (ok) router.navigate('/');
  }

  return (
    <ConfirmationDialog
      icon={Trash}
      tone="use_today"
      title="Delete all data?"
      paragraphs={[
        "Your items, scans, recipes, grocery list, progress and settings will be erased from this phone. This can't be undone.",
        'Only copies saved elsewhere remain, such as a file you exported or a phone backup.',
      ]}
      confirmLabel="Delete everything"
      cancelLabel="Keep my data"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
