import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pip } from '../../components/Pip';
import { ThemedText } from '../../components/ThemedText';
import { isRecentlyBought } from '../../domain/grocery/grocery-entry';
import type { GroceryList } from '../../domain/grocery/grocery-list';
import { useServices } from '../../store/hooks';
import { useIsStacked } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

/** Fills To buy while only the other sections have rows. */
export function NothingToBuyRow({ list }: { list: GroceryList }): ReactNode {
  const isStacked = useIsStacked();
  const { now } = useServices().clock.getMoment();
  const isShopDone = list.bought.some((entry) => isRecentlyBought(entry, now));
  const hint =
    list.suggested.length > 0 ? 'pick from the suggestions' : 'untick one to buy it again';
  return (
    <View style={styles.row}>
      {!isStacked && (
        <Pip size={sizes.thumbnail} expression={isShopDone ? 'celebrating' : 'thinking'} />
      )}
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong">{isShopDone ? 'All bought' : 'Nothing yet'}</ThemedText>
        <ThemedText variant="secondary" tone="neutral">
          {isShopDone
            ? 'Scan your fridge once the shopping is put away.'
            : `Add an item above, or ${hint}.`}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
