import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow, ChoiceChip } from '../../../components/ChoiceChip';
import { FoodThumbnail } from '../../../components/food/FoodThumbnail';
import { Tag } from '../../../components/Tag';
import { ThemedText } from '../../../components/ThemedText';
import { getDaysLeft, getItemGroup } from '../../../domain/items/expiry';
import type { UnseenRow } from '../../../domain/scan/review';
import type { UnseenDecision } from '../../../domain/scan/scan';
import { capitalize, formatCount } from '../../../domain/wording';
import { useAction, useAppState } from '../../../store/hooks';
import { decideUnseenItem } from '../../../store/scans/corrections';
import { sizes, spacing } from '../../../theme/metrics';

const DECISIONS: UnseenDecision[] = ['keep', 'used', 'discarded'];

export function UnseenItemRow({ scanId, row }: { scanId: string; row: UnseenRow }): ReactNode {
  const today = useAppState((state) => state.today);
  const decide = useAction(decideUnseenItem);
  const { item } = row;
  return (
    <View style={styles.row}>
      <View style={styles.food}>
        <FoodThumbnail food={item} size={sizes.chip} />
        <ThemedText variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </ThemedText>
        <Tag
          label={formatCount(getDaysLeft(item, today), 'day')}
          tone={getItemGroup(item, today)}
        />
      </View>
      <ChipRow>
        {DECISIONS.map((decision) => (
          <ChoiceChip
            key={decision}
            label={capitalize(decision)}
            accessibilityLabel={`${capitalize(decision)}: ${item.name}`}
            isSelected={decision === row.decision}
            onPress={() => decide(scanId, item.id, decision)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
  food: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
