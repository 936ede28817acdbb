import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkmark } from '../../components/Checkmark';
import { playLightHaptic } from '../../components/haptics';
import { Illustration } from '../../components/Illustration';
import { SwipeableRow } from '../../components/SwipeableRow';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useDeferredAction } from '../../components/use-deferred-action';
import type { GroceryEntry } from '../../domain/grocery/grocery-entry';
import { formatEntry } from '../../domain/grocery/grocery-list';
import { capitalize } from '../../domain/wording';
import { checkEntry, deleteEntry, uncheckEntry } from '../../store/grocery/entries';
import { useAction } from '../../store/hooks';
import { useColors, useIsStacked } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';
import { getEntryIllustration } from './get-entry-illustration';

interface EntryRowProps {
  entry: GroceryEntry;
  onEdit(entry: GroceryEntry): void;
}

export function EntryRow({ entry, onEdit }: EntryRowProps): ReactNode {
  const colors = useColors();
  const isStacked = useIsStacked();
  const isBought = entry.state === 'bought';
  const toggle = useAction(isBought ? uncheckEntry : checkEntry);
  const remove = useAction(deleteEntry);
  const { isPending, deferAction } = useDeferredAction(`${entry.state}-${entry.id}`);
  const isChecked = isPending ? !isBought : isBought;
  const name = capitalize(entry.name);

  function toggleEntry(): void {
    playLightHaptic();
    deferAction(() => toggle(entry.id));
  }

  return (
    <SwipeableRow
      endAction={{ label: 'Delete', icon: Trash, tone: 'use_today', onSwipe: () => remove(entry) }}
    >
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          label={formatEntry(entry)}
          aria-checked={isChecked}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={() => remove(entry)}
          onPress={toggleEntry}
          style={[styles.checkbox, isBought && styles.fullWidthCheckbox]}
        >
          <Checkmark isChecked={isChecked} isRound />
          {!isStacked && <Illustration name={getEntryIllustration(name)} size={spacing.xxl} />}
          <View style={styles.texts}>
            <ThemedText
              variant={isChecked ? 'body' : 'bodyStrong'}
              tone={isChecked ? 'neutral' : undefined}
              style={isChecked && styles.checkedName}
            >
              {name}
            </ThemedText>
            {entry.quantity !== null && (
              <ThemedText variant="secondary" tone="neutral">
                {entry.quantity}
              </ThemedText>
            )}
          </View>
        </Touchable>
        {!isBought && (
          <Touchable label={`Edit ${name}`} onPress={() => onEdit(entry)} style={styles.editButton}>
            <Pencil size={sizes.smallIcon} color={colors.secondaryText} />
          </Touchable>
        )}
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  fullWidthCheckbox: { paddingRight: spacing.lg },
  // The quantity sits at the end of the name's line, or wraps below the name.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  checkedName: { textDecorationLine: 'line-through' },
  editButton: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
