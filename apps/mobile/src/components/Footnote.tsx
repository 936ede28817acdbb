import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/hooks';
import { sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';

/** Small print with an information icon, such as the AI disclaimer. */
export function Footnote({ children }: { children: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Info size={sizes.smallIcon} color={colors.secondaryText} />
      <ThemedText variant="caption" tone="neutral" style={styles.text}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
