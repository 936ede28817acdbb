import ChartLine from 'lucide-react-native/icons/chart-line';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { createStylesHook, useColors } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'recipes', label: 'Recipes', icon: ChefHat },
  { routeName: 'grocery', label: 'Grocery', icon: ShoppingBasket },
  { routeName: 'progress', label: 'Progress', icon: ChartLine },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

// iOS has no trait for `tablist` or `tab`. VoiceOver identifies tabs by their parent's trait.
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface TabBarProps {
  selectedRouteName: string | undefined;
  onSelect(routeName: string): void;
}

export function TabBar({ selectedRouteName, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {TABS.map(({ routeName, label, icon: Icon }) => {
          const isSelected = routeName === selectedRouteName;
          const tone = isSelected ? 'primary' : 'neutral';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              // The label hardly scales, so iOS enlarges it during a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon size={sizes.largeIcon - 2} color={tones[tone].text} />
              </View>
              <ThemedText
                variant={isSelected ? 'label' : 'caption'}
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.fixedFrame}
              >
                {label}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm - 2 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.tones.primary.container },
}));
