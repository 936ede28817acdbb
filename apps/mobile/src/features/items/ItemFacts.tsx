import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { ChipRow } from '../../components/ChoiceChip';
import { ITEM_GROUP_LABELS } from '../../components/food/item-groups';
import { ScoreRing } from '../../components/food/ScoreRing';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { formatDate, toLocalDate, type LocalDate } from '../../domain/dates';
import { getDaysLeft, getItemGroup } from '../../domain/items/expiry';
import { isInFridge, type FoodItem } from '../../domain/items/food-item';
import { getPastEstimateLabel } from '../../domain/items/group-wording';
import { capitalize, formatDaysLeft } from '../../domain/wording';
import { useAppState } from '../../store/hooks';
import type { ToneName } from '../../theme/colors';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

function StatusTags({ item, today }: { item: FoodItem; today: LocalDate }): ReactNode {
  if (item.status !== 'active') return <Tag label={capitalize(item.status)} tone="neutral" />;
  const group = getItemGroup(item, today);
  const daysLeft = getDaysLeft(item, today);
  const { title, icon } = ITEM_GROUP_LABELS[group];
  return (
    <>
      <Tag label={formatDaysLeft(daysLeft)} tone={group} icon={icon} />
      {daysLeft === 0 && <Tag label={getPastEstimateLabel(group)} tone={group} />}
      {daysLeft > 0 && group === 'frozen' && <Tag label={title} tone={group} />}
    </>
  );
}

interface ItemFactsProps {
  item: FoodItem;
  tone: ToneName;
}

export function ItemFacts({ item, tone }: ItemFactsProps): ReactNode {
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const isStacked = useIsStacked();
  const firstSeenDate = toLocalDate(item.firstSeenAt, timeZone);
  const hasPackDate = item.category === 'meat' || item.category === 'dairy';
  return (
    <>
      <View style={isStacked ? styles.titleColumn : styles.titleRow}>
        <View style={styles.titles}>
          <ThemedText role="heading" variant="title">
            {item.name}
          </ThemedText>
          <ChipRow>
            <StatusTags item={item} today={today} />
            <ThemedText variant="secondary" tone="neutral">
              First seen {formatDate(firstSeenDate, 'EEE d MMM')}
            </ThemedText>
          </ChipRow>
        </View>
        {item.freshnessScore !== null && (
          <ScoreRing score={item.freshnessScore} tone={tone} isLarge />
        )}
      </View>
      {item.reason !== '' && <ThemedText>{item.reason}</ThemedText>}
      {hasPackDate && isInFridge(item) && (
        <Callout
          tone="neutral"
          icon={Package}
          message="Check the date on the pack. A photo can't show bacteria."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleColumn: { gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xs + 2 },
});
