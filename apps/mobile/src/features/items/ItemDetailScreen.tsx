import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigation';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { Connection } from '../../database/database';
import { loadItemDetails } from '../../store/item-queries';
import { useQuery } from '../../store/use-query';
import { ItemDetail } from './ItemDetail';

export function ItemDetailScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const details = useQuery(
    useCallback((connection: Connection) => loadItemDetails(connection, itemId), [itemId]),
  );

  if (details === undefined) return <ScreenLayout />;
  if (details) return <ItemDetail {...details} />;
  return (
    <ScreenLayout>
      <EmptyState
        title="That item is no longer here"
        message="It may have been removed with the rest of your data."
        expression="thinking"
      >
        <ActionButton label="Back to your fridge" onPress={navigateBack} />
      </EmptyState>
    </ScreenLayout>
  );
}
