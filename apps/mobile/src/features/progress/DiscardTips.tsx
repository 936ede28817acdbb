import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/Card';
import { ChipRow } from '../../components/ChoiceChip';
import { FoodThumbnail } from '../../components/food/FoodThumbnail';
import { SectionTitle } from '../../components/SectionTitle';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { DiscardedFood } from '../../database/repositories/progress';
import { getStorageTip } from '../../domain/progress/storage-tips';
import { capitalize, formatCount } from '../../domain/wording';
import { DISCARD_RANKING_DAYS } from '../../store/progress/queries';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';

/** The foods that are most often discarded, each with a storage tip. */
export function DiscardTips({ foods }: { foods: DiscardedFood[] }): ReactNode {
  const isStacked = useIsStacked();
  if (foods.length === 0) return null;
  return (
    <>
      <View>
        <SectionTitle title="Make these last longer" />
        <ThemedText variant="secondary" tone="neutral" style={styles.subtitle}>
          Most often discarded in the last {DISCARD_RANKING_DAYS} days
        </ThemedText>
      </View>
      <CardList>
        {foods.map(({ name, category, discardCount }) => (
          <View key={name} accessible style={[styles.food, !isStacked && styles.row]}>
            <FoodThumbnail food={{ name, category, photoCropPath: null }} />
            <View style={styles.texts}>
              <ChipRow>
                <ThemedText variant="bodyStrong">{capitalize(name)}</ThemedText>
                <Tag
                  label={discardCount === 1 ? 'Once' : formatCount(discardCount, 'time')}
                  tone="neutral"
                />
              </ChipRow>
              <ThemedText variant="secondary" tone="neutral">
                {getStorageTip(name, category)}
              </ThemedText>
            </View>
          </View>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingLeft: spacing.xs },
  food: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: spacing.xs },
});
