import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsStacked } from '../theme/hooks';
import { radius, sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  /** The current value, or what the row does. */
  detail?: string;
  isDestructive?: boolean;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  accessory?: ReactNode;
}

/** A row of a `CardList`, in a menu or in Settings. */
export function MenuRow({
  icon: Icon,
  title,
  detail,
  isDestructive,
  onPress,
  accessory,
}: MenuRowProps): ReactNode {
  const colors = useColors();
  const isStacked = useIsStacked();
  const iconTone = colors.tones[isDestructive ? 'use_today' : 'primary'];
  const content = (
    <>
      {!isStacked && (
        <View style={[styles.iconTile, { backgroundColor: iconTone.container }]}>
          <Icon size={sizes.icon} color={iconTone.text} />
        </View>
      )}
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong" tone={isDestructive ? 'use_today' : undefined}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="secondary" tone="neutral">
            {detail}
          </ThemedText>
        )}
      </View>
      {onPress ? <ChevronRight size={sizes.icon} color={colors.controlBorder} /> : accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  iconTile: { padding: spacing.sm + 2, borderRadius: radius.chip },
  texts: { flex: 1 },
});
