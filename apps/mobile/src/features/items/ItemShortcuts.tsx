import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Droplets from 'lucide-react-native/icons/droplets';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { isFrozen, type FoodItem } from '../../domain/items/food-item';
import { canFreeze } from '../../domain/items/freezer';
import { addGroceryEntries } from '../../store/grocery/add-entries';
import { useAction, useAppState } from '../../store/hooks';
import { freezeItem } from '../../store/items';
import { createStylesHook, useColors, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';

interface ShortcutProps {
  label: string;
  accessibilityLabel?: string;
  icon: LucideIcon;
  onPress(): void;
}

function Shortcut({ label, accessibilityLabel, icon: Icon, onPress }: ShortcutProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsStacked();
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.shortcut, isStacked && styles.wideShortcut]}
    >
      <Icon size={sizes.icon} color={colors.tones.primary.text} />
      <ThemedText variant="label" isCentred>
        {label}
      </ThemedText>
    </Touchable>
  );
}

interface ItemShortcutsProps {
  item: FoodItem;
  onOpenSheet(sheet: 'edit_days' | 'thaw'): void;
}

export function ItemShortcuts({ item, onOpenSheet }: ItemShortcutsProps): ReactNode {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const freeze = useAction(freezeItem);
  const addToGroceryList = useAction(addGroceryEntries);
  return (
    <View style={styles.row}>
      <Shortcut
        label="Find recipe"
        icon={ChefHat}
        onPress={() => router.dismissTo({ pathname: '/recipes', params: { itemId: item.id } })}
      />
      <Shortcut label="Edit days" icon={Calendar} onPress={() => onOpenSheet('edit_days')} />
      {canFreeze(item, today) && (
        <Shortcut label="Freeze" icon={Snowflake} onPress={() => freeze(item.id)} />
      )}
      {isFrozen(item) && (
        <Shortcut label="Thaw" icon={Droplets} onPress={() => onOpenSheet('thaw')} />
      )}
      <Shortcut
        label="Add to list"
        accessibilityLabel="Add to grocery list"
        icon={ListPlus}
        onPress={() => addToGroceryList([{ name: item.name }])}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  wideShortcut: { flexBasis: '40%' },
}));
