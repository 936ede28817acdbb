import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemGroup } from '../../domain/items/expiry';
import type { FoodItem } from '../../domain/items/food-item';
import { getPastEstimateLabel } from '../../domain/items/group-wording';
import { formatCount, formatDaysLeft } from '../../domain/wording';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';
import { Tag } from '../Tag';
import { ThemedText } from '../ThemedText';
import { FoodThumbnail } from './FoodThumbnail';
import { describeScore, ScoreRing } from './ScoreRing';

export interface FoodSummaryProps {
  food: Pick<FoodItem, 'name' | 'category' | 'photoCropPath' | 'freshnessScore' | 'reason'>;
  daysLeft: number;
  group: ItemGroup;
}

/** The accessibility label of a control that contains a `FoodSummary`. */
export function describeFood({ food, daysLeft, group }: FoodSummaryProps): string {
  return [
    food.name,
    formatDaysLeft(daysLeft),
    daysLeft === 0 && getPastEstimateLabel(group),
    food.freshnessScore !== null && describeScore(food.freshnessScore),
    food.reason,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The content of a food's row: thumbnail, name, days left, reason and score. */
export function FoodSummary({ food, daysLeft, group }: FoodSummaryProps): ReactNode {
  const isStacked = useIsStacked();
  const scoreRing = food.freshnessScore !== null && (
    <ScoreRing score={food.freshnessScore} tone={group} />
  );
  return (
    <View style={styles.row}>
      <View style={styles.pictures}>
        <FoodThumbnail food={food} />
        {isStacked && scoreRing}
      </View>
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <ThemedText variant="bodyStrong" numberOfLines={isStacked ? 3 : 2}>
            {food.name}
          </ThemedText>
          <Tag label={formatCount(daysLeft, 'day')} tone={group} />
        </View>
        {(daysLeft === 0 || food.reason !== '') && (
          <ThemedText variant="secondary" tone="neutral" numberOfLines={isStacked ? 3 : 1}>
            {daysLeft === 0 && (
              <ThemedText variant="secondaryStrong" tone={group}>
                {getPastEstimateLabel(group)}
              </ThemedText>
            )}
            {daysLeft === 0 && food.reason !== '' && ' · '}
            {food.reason}
          </ThemedText>
        )}
      </View>
      {!isStacked && scoreRing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pictures: { alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
