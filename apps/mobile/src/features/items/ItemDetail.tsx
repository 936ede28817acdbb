import { findCatalogEntry } from '@crisper/shared';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ResolveButtons } from '../../components/food/ResolveButtons';
import { Footnote } from '../../components/Footnote';
import { navigateBack } from '../../components/navigation';
import { layoutStyles, ScreenLayout } from '../../components/ScreenLayout';
import { getItemGroup } from '../../domain/items/expiry';
import { isInFridge } from '../../domain/items/food-item';
import { useAction, useAppState } from '../../store/hooks';
import type { ItemDetails } from '../../store/item-queries';
import { putBackItem } from '../../store/items';
import { createStylesHook } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { DaysSheet } from './DaysSheet';
import { EditItemSheet } from './EditItemSheet';
import { ItemFacts } from './ItemFacts';
import { ItemPicture, usePictureHeight } from './ItemPicture';
import { ItemShortcuts } from './ItemShortcuts';
import { ItemTopBar } from './ItemTopBar';
import { NutritionCard } from './NutritionCard';
import { ScoreHistoryCard } from './ScoreHistoryCard';

export function ItemDetail({ item, observations }: ItemDetails): ReactNode {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const putBack = useAction(putBackItem);
  const [openSheet, setOpenSheet] = useState<'edit_item' | 'edit_days' | 'thaw'>();
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  const visiblePictureHeight = usePictureHeight() - radius.card - sizes.touchTarget - spacing.xl;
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
          <ActionButton label="Put back" icon={Undo2} onPress={() => putBack(item.id)} />
        )
      }
    >
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPictureHidden(nativeEvent.contentOffset.y > visiblePictureHeight)
        }
      >
        <ItemPicture item={item} tone={tone} />
        <View style={styles.panel}>
          <View style={[layoutStyles.column, styles.content]}>
            <ItemFacts item={item} tone={tone} />
            {isActive && <ItemShortcuts item={item} onOpenSheet={setOpenSheet} />}
            {observations.length > 0 && (
              <ScoreHistoryCard
                observations={observations}
                tone={tone}
                canRescan={isInFridge(item)}
              />
            )}
            <Footnote>
              {`This is ${item.freshnessScore === null ? 'an' : 'an AI'} estimate. It doesn't replace your own judgement about food safety.`}
            </Footnote>
            {nutrition && <NutritionCard nutrition={nutrition} />}
          </View>
        </View>
      </ScrollView>
      <ItemTopBar
        title={isPictureHidden ? item.name : undefined}
        onEdit={isActive ? () => setOpenSheet('edit_item') : undefined}
      />
      {openSheet === 'edit_item' && <EditItemSheet item={item} onClose={closeSheet} />}
      {(openSheet === 'edit_days' || openSheet === 'thaw') && (
        <DaysSheet item={item} purpose={openSheet} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    marginTop: -radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingTop: spacing.lg + spacing.xs, paddingBottom: spacing.xl },
}));
