import { findCatalogEntry } from '@crisper/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { ResolveButtons } from '../../components/food/ResolveButtons';
import { Footnote } from '../../components/Footnote';
import { navigateBack } from '../../components/navigation';
import { RoundButton } from '../../components/RoundButton';
import { layoutStyles, ScreenLayout } from '../../components/ScreenLayout';
import { getItemGroup } from '../../domain/items/expiry';
import type { FoodItem, ItemObservation } from '../../domain/items/food-item';
import { useAction, useAppState } from '../../store/hooks';
import { putBackItem } from '../../store/items';
import { createStylesHook } from '../../theme/hooks';
import { radius, spacing } from '../../theme/metrics';
import { DaysSheet } from './DaysSheet';
import { ItemFacts } from './ItemFacts';
import { EditItemSheet } from './EditItemSheet';
import { ItemPicture } from './ItemPicture';
import { ItemShortcuts } from './ItemShortcuts';
import { NutritionCard } from './NutritionCard';
import { ScoreHistoryCard } from './ScoreHistoryCard';

interface ItemDetailProps {
  item: FoodItem;
  observations: ItemObservation[];
}

export function ItemDetail({ item, observations }: ItemDetailProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const today = useAppState((state) => state.today);
  const putBack = useAction(putBackItem);
  const [openSheet, setOpenSheet] = useState<'edit_item' | 'edit_days' | 'thaw'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const isActive = item.status === 'active';
  const tone = isActive ? getItemGroup(item, today) : 'neutral';
  const nutrition = findCatalogEntry(item.name)?.nutrition;

  return (
    <ScreenLayout
      isFullBleed
      hasOwnScrolling
      footer={
        isActive ? (
          <ResolveButtons itemIds={[item.id]} onResolved={navigateBack} />
        ) : (
          <ActionButton label="Put back" icon={Undo2} onPress={() => putBack(item)} />
        )
      }
    >
      <ScrollView>
        <ItemPicture item={item} tone={tone} />
        <View style={styles.panel}>
          <View style={[layoutStyles.column, styles.content]}>
            <ItemFacts item={item} tone={tone} />
            {isActive && <ItemShortcuts item={item} onOpenSheet={setOpenSheet} />}
            {observations.length > 0 && (
              <ScoreHistoryCard observations={observations} tone={tone} />
            )}
            <Footnote>
              {`This is ${item.freshnessScore === null ? 'an' : 'an AI'} estimate. It doesn't replace your own judgement about food safety.`}
            </Footnote>
            {nutrition && <NutritionCard nutrition={nutrition} />}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <View style={[styles.topButtons, { top: insets.top + spacing.md }]}>
        <RoundButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
        {isActive && (
          <RoundButton
            label="Rename or delete"
            icon={Ellipsis}
            onPress={() => setOpenSheet('edit_item')}
          />
        )}
      </View>
      {openSheet === 'edit_item' && <EditItemSheet item={item} onClose={closeSheet} />}
      {(openSheet === 'edit_days' || openSheet === 'thaw') && (
        <DaysSheet item={item} purpose={openSheet} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    marginTop: -radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingTop: spacing.lg + spacing.xs, paddingBottom: spacing.xl },
  // Keeps the status bar legible over the photo and over scrolled content.
  statusBarBackdrop: {
    position: 'absolute',
    width: '100%',
    opacity: 0.7,
    backgroundColor: colors.background,
  },
  topButtons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
