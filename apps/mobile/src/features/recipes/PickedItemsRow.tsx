import { getFoodIllustration } from '@crisper/shared';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipRow, ChoiceChip } from '../../components/ChoiceChip';
import type { ItemPick } from '../../domain/recipes/pick-items';
import { capitalize } from '../../domain/wording';
import { useAppState } from '../../store/hooks';
import { spacing } from '../../theme/metrics';

interface PickedItemsRowProps {
  pick: ItemPick;
  onChange(): void;
}

export function PickedItemsRow({ pick, onChange }: PickedItemsRowProps): ReactNode {
  const hasActiveItems = useAppState((state) => state.activeItems.length > 0);

  if (pick.items.length === 0) {
    return (
      <ChipRow>
        {hasActiveItems ? (
          <ChoiceChip role="button" label="Pick items" icon={Plus} onPress={onChange} />
        ) : (
          <ChoiceChip
            role="button"
            label="Scan to use what you have"
            icon={Camera}
            onPress={() => router.navigate('/scan')}
          />
        )}
      </ChipRow>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        role="button"
        label={String(pick.items.length)}
        accessibilityLabel="Change items"
        icon={SlidersHorizontal}
        onPress={onChange}
      />
      {pick.items.map((item) => (
        <ChoiceChip
          key={item.id}
          role="button"
          isSelected
          label={capitalize(item.name)}
          illustration={getFoodIllustration(item.name, item.category)}
          onPress={onChange}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edge of the screen, and their hit slop stays inside the row.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
