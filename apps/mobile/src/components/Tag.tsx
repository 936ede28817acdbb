import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '../theme/colors';
import { useColors } from '../theme/hooks';
import { radius, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { ThemedText } from './ThemedText';

interface TagProps {
  label: string;
  tone: ToneName;
  icon?: LucideIcon;
}

export function Tag({ label, tone, icon: Icon }: TagProps): ReactNode {
  const { container, text } = useColors().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: container }]}>
      {Icon && <Icon size={typography.label.fontSize} color={text} strokeWidth={2.5} />}
      <ThemedText variant="label" tone={tone}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
