import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { CardSegment } from '../../../components/Card';
import { RecyclingList } from '../../../components/RecyclingList';
import { layoutStyles } from '../../../components/ScreenLayout';
import { SectionTitle } from '../../../components/SectionTitle';
import { ThemedText } from '../../../components/ThemedText';
import type { ReviewRow, ScanReview, UnseenRow } from '../../../domain/scan/review';
import { spacing } from '../../../theme/metrics';
import { ReviewItemRow } from './ReviewItemRow';
import { UnseenItemRow } from './UnseenItemRow';

type Entry = { key: string } & (
  | { type: 'review_item'; row: ReviewRow }
  | { type: 'unseen_item'; row: UnseenRow }
  | { type: 'add_button' | 'unseen_title' }
);

function listEntries({ rows, unseenRows }: ScanReview): Entry[] {
  const entries: Entry[] = [
    ...rows.map((row): Entry => ({ type: 'review_item', key: row.reviewItem.id, row })),
    { type: 'add_button', key: 'add_button' },
  ];
  if (unseenRows.length === 0) return entries;
  return [
    ...entries,
    { type: 'unseen_title', key: 'unseen_title' },
    ...unseenRows.map((row): Entry => ({ type: 'unseen_item', key: row.item.id, row })),
  ];
}

export interface ReviewListHandle {
  scrollToRow(rowIndex: number): void;
}

interface ReviewListProps {
  ref: Ref<ReviewListHandle>;
  review: ScanReview;
  header: ReactElement;
  selectedId: string | undefined;
  onPressRow(reviewItemId: string): void;
  onAdd(): void;
}

export function ReviewList({
  ref,
  review,
  header,
  selectedId,
  onPressRow,
  onAdd,
}: ReviewListProps): ReactNode {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const entries = listEntries(review);
  const scanId = review.scan.id;

  useImperativeHandle(ref, () => ({
    async scrollToRow(index) {
      const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
      await listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
    },
  }));

  function renderEntry(entry: Entry, index: number): ReactNode {
    const segment = {
      isFirst: entries[index - 1]?.type !== entry.type,
      isLast: entries[index + 1]?.type !== entry.type,
    };
    switch (entry.type) {
      case 'review_item':
        return (
          <CardSegment {...segment}>
            <ReviewItemRow
              scanId={scanId}
              row={entry.row}
              isSelected={entry.key === selectedId}
              onPress={() => onPressRow(entry.key)}
            />
          </CardSegment>
        );
      case 'add_button':
        return (
          <ActionButton label="Add a missed item" icon={Plus} variant="text" onPress={onAdd} />
        );
      case 'unseen_title':
        return (
          <View style={styles.unseenTitle}>
            <SectionTitle title="Not seen this time" count={review.unseenRows.length} />
            <ThemedText variant="secondary" tone="neutral" style={styles.unseenHint}>
              Out of sight, or gone? They stay unless you say so.
            </ThemedText>
          </View>
        );
      case 'unseen_item':
        return (
          <CardSegment {...segment}>
            <UnseenItemRow scanId={scanId} row={entry.row} />
          </CardSegment>
        );
    }
  }

  return (
    <RecyclingList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item, index }) => (
        <View style={layoutStyles.column}>{renderEntry(item, index)}</View>
      )}
      ListHeaderComponent={<View style={layoutStyles.column}>{header}</View>}
      // An added row must appear at the top, not push itself out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  unseenTitle: { paddingBottom: spacing.sm },
  unseenHint: { paddingLeft: spacing.xs },
});
