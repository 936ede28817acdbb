import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { ResolveButtons } from '../../components/food/ResolveButtons';
import { RoundButton } from '../../components/RoundButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useBackButton } from '../../components/use-back-button';
import type { UrgencyGroup } from '../../domain/items/expiry';
import { createHomeRows, groupItems } from '../../domain/items/home-rows';
import { searchItems } from '../../domain/items/search';
import { formatCount, formatPastDate } from '../../domain/wording';
import type { HomeSummary } from '../../store/home-summary';
import { useAppState } from '../../store/hooks';
import { useIsNarrow, useIsStacked } from '../../theme/hooks';
import { FridgeLinks } from './FridgeLinks';
import { HomePrompts } from './HomePrompts';
import { ItemList } from './ItemList';
import { getPipAdvice } from './pip-advice';
import { PipCard } from './PipCard';
import { ScanButton } from './ScanButton';
import { SearchBar } from './SearchBar';
import { StreakButton } from './StreakButton';
import { UrgencyCounters } from './UrgencyCounters';
import { useSelection } from './use-selection';

/** Home while there are items. `summary` is undefined until it has loaded. */
export function FridgeOverview({ summary }: { summary: HomeSummary | undefined }): ReactNode {
  const items = useAppState((state) => state.activeItems);
  const today = useAppState((state) => state.today);
  const isStacked = useIsStacked();
  const isNarrow = useIsNarrow();
  const selection = useSelection();
  const { selectedIds, stopSelecting } = selection;
  const [searchText, setSearchText] = useState<string>();
  const [selectedGroup, setSelectedGroup] = useState<UrgencyGroup>();

  const isSearching = searchText !== undefined;
  const groupedItems = groupItems(searchItems(items, searchText ?? ''), today);
  const rows = createHomeRows(groupedItems, today).filter(
    (row) => isSearching || !selectedGroup || row.group === selectedGroup,
  );
  const lastScanDate = summary?.lastScanDate;

  const closeSearch = (): void => setSearchText(undefined);
  const closeMode = selectedIds ? stopSelecting : closeSearch;
  useBackButton(selectedIds || isSearching ? closeMode : undefined);

  function renderHeader(): ReactNode {
    if (selectedIds) {
      return (
        <ScreenHeader title={`${selectedIds.length} selected`} subtitle="Tap the items to mark">
          <RoundButton label="Stop selecting" icon={X} onPress={stopSelecting} />
        </ScreenHeader>
      );
    }
    if (isSearching) {
      return <SearchBar searchText={searchText} onChange={setSearchText} onClose={closeSearch} />;
    }
    const scanAge =
      lastScanDate && !isNarrow ? ` · scanned ${formatPastDate(lastScanDate, today)}` : '';
    return (
      <ScreenHeader title="Your fridge" subtitle={`${formatCount(items.length, 'item')}${scanAge}`}>
        {summary && !isStacked && <StreakButton streakDays={summary.streakDays} />}
        <RoundButton label="Search" icon={Search} onPress={() => setSearchText('')} />
      </ScreenHeader>
    );
  }

  function renderListFooter(): ReactNode {
    if (isSearching && rows.length === 0) {
      return (
        <EmptyState
          title="Nothing by that name"
          message="If it was used or discarded, you'll find it in History."
          expression="thinking"
        >
          <FridgeLinks />
        </EmptyState>
      );
    }
    if (selectedGroup && !isSearching) {
      return (
        <ActionButton
          label={rows.length === 0 ? 'Nothing here. Show all items' : 'Show all items'}
          variant="tonal"
          onPress={() => setSelectedGroup(undefined)}
        />
      );
    }
    return <FridgeLinks />;
  }

  return (
    <ScreenLayout
      isTab
      hasOwnScrolling
      header={renderHeader()}
      footer={selectedIds && <ResolveButtons itemIds={selectedIds} onResolved={stopSelecting} />}
      floatingButton={!selectedIds && !isSearching && <ScanButton isFloating />}
    >
      <ItemList
        rows={rows}
        selection={selection}
        header={
          !isSearching && (
            <>
              <HomePrompts />
              <PipCard {...getPipAdvice(groupedItems, lastScanDate, today)} />
              {/* Large text would fill the screen with counts that the section titles repeat. */}
              {!isStacked && (
                <UrgencyCounters
                  groupedItems={groupedItems}
                  selectedGroup={selectedGroup}
                  onSelect={setSelectedGroup}
                />
              )}
            </>
          )
        }
        footer={renderListFooter()}
      />
    </ScreenLayout>
  );
}
