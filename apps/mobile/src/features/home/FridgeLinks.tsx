import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { AddItemSheet } from './AddItemSheet';

/** The secondary actions below the items. */
export function FridgeLinks(): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ButtonRow>
        <ActionButton
          label="Add by hand"
          icon={Plus}
          variant="text"
          onPress={() => setIsAdding(true)}
        />
        <ActionButton
          label="History"
          icon={History}
          variant="text"
          onPress={() => router.navigate('/history')}
        />
      </ButtonRow>
      {isAdding && <AddItemSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
