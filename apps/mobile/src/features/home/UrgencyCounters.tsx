import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ITEM_GROUP_LABELS } from '../../components/food/item-groups';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { URGENCY_GROUPS, type UrgencyGroup } from '../../domain/items/expiry';
import type { GroupedItems } from '../../domain/items/home-rows';
import { formatCount } from '../../domain/wording';
import { useColors, useIsNarrow } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';

interface UrgencyCountersProps {
  groupedItems: GroupedItems;
  selectedGroup: UrgencyGroup | undefined;
  onSelect(group: UrgencyGroup | undefined): void;
}

/** A tap on a counter shows only its group, and a second tap shows all again. */
export function UrgencyCounters({
  groupedItems,
  selectedGroup,
  onSelect,
}: UrgencyCountersProps): ReactNode {
  const { tones } = useColors();
  const labelVariant = useIsNarrow() ? 'label' : 'secondaryStrong';
  return (
    <View style={styles.row}>
      {URGENCY_GROUPS.map((group) => {
        const { title, icon: Icon } = ITEM_GROUP_LABELS[group];
        const { container, text } = tones[group];
        const itemCount = groupedItems[group].length;
        const isSelected = group === selectedGroup;
        return (
          <Touchable
            key={group}
            label={`${title}, ${formatCount(itemCount, 'item')}`}
            accessibilityHint={isSelected ? 'Shows all items' : 'Shows only these items'}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : group)}
            style={[
              styles.counter,
              { backgroundColor: container, borderColor: isSelected ? text : container },
            ]}
          >
            <ThemedText variant="heading" tone={group}>
              {itemCount}
            </ThemedText>
            <ThemedText variant={labelVariant} tone={group}>
              {title}
            </ThemedText>
            <View style={styles.cornerIcon}>
              <Icon size={sizes.icon} color={text} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  counter: {
    flex: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  cornerIcon: { position: 'absolute', top: spacing.sm + 2, right: spacing.sm + 2 },
});
