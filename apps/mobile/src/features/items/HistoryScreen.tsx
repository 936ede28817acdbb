import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { navigateBack } from '../../components/navigation';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { layoutStyles, ScreenLayout } from '../../components/ScreenLayout';
import { HISTORY_DAYS } from '../../domain/items/food-item';
import { loadHistory } from '../../store/item-queries';
import { useQuery } from '../../store/use-query';
import { spacing } from '../../theme/metrics';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactNode {
  const items = useQuery(loadHistory);
  const insets = useSafeAreaInsets();
  const header = (
    <ScreenHeader title="History" subtitle={`Last ${HISTORY_DAYS} days`} onBack={navigateBack} />
  );

  if (items?.length === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          title="Nothing here yet"
          message="Food that you use, discard or delete appears here, in case you want to put it back."
        >
          <ActionButton label="Go back" variant="tonal" onPress={navigateBack} />
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} hasOwnScrolling>
      <RecyclingList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        renderItem={({ item, index }) => (
          <View style={layoutStyles.column}>
            <CardSegment isFirst={index === 0} isLast={item === items?.at(-1)}>
              <HistoryRow item={item} />
            </CardSegment>
          </View>
        )}
      />
    </ScreenLayout>
  );
}
