import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { sizes, spacing } from '../theme/metrics';
import { ThemedText } from './ThemedText';

interface SectionTitleProps extends PropsWithChildren {
  title: string;
  count?: number;
  icon?: LucideIcon;
  tone?: ToneName;
}

/** `children` is a small button at the end of the line. */
export function SectionTitle({
  title,
  count,
  icon: Icon,
  tone,
  children,
}: SectionTitleProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {Icon && <Icon size={sizes.icon} color={tone ? colors.tones[tone].text : colors.text} />}
      <ThemedText role="heading" variant="subheading" tone={tone}>
        {title}
      </ThemedText>
      {count !== undefined && (
        <ThemedText variant="secondary" tone="neutral">
          {count}
        </ThemedText>
      )}
      {children && <View style={styles.button}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.xs,
  },
  button: { marginLeft: 'auto', marginVertical: -spacing.sm },
});
