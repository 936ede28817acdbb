import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { RecyclingList } from '../../components/RecyclingList';
import { layoutStyles } from '../../components/ScreenLayout';
import type { GroceryEntry } from '../../domain/grocery/grocery-entry';
import type { GroceryList } from '../../domain/grocery/grocery-list';
import { sizes, spacing } from '../../theme/metrics';
import { AisleLabel } from './AisleLabel';
import { EntryRow } from './EntryRow';
import type { GroceryRow, RowContent } from './grocery-rows';
import { GrocerySectionTitle } from './GrocerySectionTitle';
import { NothingToBuyRow } from './NothingToBuyRow';
import { SuggestionRow } from './SuggestionRow';

interface GrocerySectionsProps {
  list: GroceryList;
  rows: GroceryRow[];
  onEdit(entry: GroceryEntry): void;
}

export function GrocerySections({ list, rows, onEdit }: GrocerySectionsProps): ReactNode {
  function renderContent(row: RowContent): ReactNode {
    switch (row.type) {
      case 'aisle':
        return <AisleLabel aisle={row.aisle} />;
      case 'entry':
        return <EntryRow entry={row.entry} onEdit={onEdit} />;
      case 'suggestion':
        return <SuggestionRow suggestion={row.suggestion} />;
      case 'nothing_to_buy':
        return <NothingToBuyRow list={list} />;
    }
  }

  return (
    <RecyclingList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // The default would scroll along with a checked row as it moves to Bought.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item: row, index }) => (
        <View style={layoutStyles.column}>
          {row.type === 'title' ? (
            <View style={[styles.title, index > 0 && styles.laterTitle]}>
              <GrocerySectionTitle section={row.section} list={list} />
            </View>
          ) : (
            <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
              {renderContent(row)}
            </CardSegment>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of a notice.
  content: { paddingBottom: sizes.button + spacing.lg },
  title: { paddingBottom: spacing.sm + 2 },
  laterTitle: { paddingTop: spacing.md },
});
