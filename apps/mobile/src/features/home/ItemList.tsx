import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ITEM_GROUP_LABELS } from '../../components/food/item-groups';
import { RecyclingList } from '../../components/RecyclingList';
import { layoutStyles } from '../../components/ScreenLayout';
import { SectionTitle } from '../../components/SectionTitle';
import type { HomeRow } from '../../domain/items/home-rows';
import { sizes, spacing } from '../../theme/metrics';
import { ItemRow } from './ItemRow';
import type { Selection } from './use-selection';

interface ItemListProps {
  rows: HomeRow[];
  selection: Selection;
  header: ReactNode;
  footer: ReactNode;
}

export function ItemList({ rows, selection, header, footer }: ItemListProps): ReactNode {
  const { selectedIds, selectItems, toggleItem } = selection;

  function renderRow(row: HomeRow, index: number): ReactElement {
    if (row.type === 'title') {
      return (
        <View style={[layoutStyles.column, styles.title]}>
          <SectionTitle
            {...ITEM_GROUP_LABELS[row.group]}
            tone={row.group}
            count={row.itemIds.length}
          >
            {index === 0 && !selectedIds && (
              <ActionButton label="Select" variant="text" isSmall onPress={() => selectItems([])} />
            )}
            {selectedIds && row.itemIds.length > 1 && (
              <ActionButton
                label="Select all"
                accessibilityLabel={`Select all in ${ITEM_GROUP_LABELS[row.group].title}`}
                variant="text"
                isSmall
                onPress={() => selectItems(row.itemIds)}
              />
            )}
          </SectionTitle>
        </View>
      );
    }
    return (
      <View style={layoutStyles.column}>
        <ItemRow
          item={row.item}
          daysLeft={row.daysLeft}
          group={row.group}
          isFirst={row.isFirst}
          isLast={row.isLast}
          isSelected={selectedIds?.includes(row.item.id)}
          onToggle={toggleItem}
        />
      </View>
    );
  }

  return (
    <RecyclingList
      data={rows}
      renderItem={({ item: row, index }) => renderRow(row, index)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={[layoutStyles.column, styles.header]}>{header}</View>}
      ListFooterComponent={<View style={[layoutStyles.column, styles.footer]}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  title: { paddingVertical: spacing.sm + 2 },
  // The padding keeps the last row clear of the floating Scan button.
  footer: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: sizes.button + spacing.xxl },
});
