import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';

export function HistoryLink(): ReactNode {
  return (
    <ActionButton
      label="History"
      icon={History}
      variant="text"
      onPress={() => router.navigate('/history')}
    />
  );
}
