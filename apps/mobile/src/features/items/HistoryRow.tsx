import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FoodThumbnail } from '../../components/food/FoodThumbnail';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useDeferredAction } from '../../components/use-deferred-action';
import { toLocalDate } from '../../domain/dates';
import type { FoodItem } from '../../domain/items/food-item';
import { capitalize, formatPastDate } from '../../domain/wording';
import { useAction, useAppState } from '../../store/hooks';
import { putBackItem } from '../../store/items';
import { useIsStacked } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

export function HistoryRow({ item }: { item: FoodItem }): ReactNode {
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const putBack = useAction(putBackItem);
  const { isPending, deferAction } = useDeferredAction(item.id);
  const isStacked = useIsStacked();
  const resolvedDate = item.resolvedAt === null ? today : toLocalDate(item.resolvedAt, timeZone);
  const outcome = `${capitalize(item.status)} ${formatPastDate(resolvedDate, today)}`;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <Touchable
        label={`${item.name}, ${outcome}`}
        onPress={() => router.navigate(`/item/${item.id}`)}
        style={[styles.row, !isStacked && styles.filler]}
      >
        <FoodThumbnail food={item} size={sizes.touchTarget} />
        <View style={styles.filler}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </ThemedText>
          <ThemedText variant="secondary" tone={item.status === 'used' ? 'fresh' : 'neutral'}>
            {outcome}
          </ThemedText>
        </View>
      </Touchable>
      <ActionButton
        label="Put back"
        accessibilityLabel={`Put back ${item.name}`}
        variant="tonal"
        isSmall
        isDisabled={isPending}
        onPress={() => deferAction(() => putBack(item.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  filler: { flex: 1 },
});
