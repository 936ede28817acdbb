import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ThemedText } from '../../components/ThemedText';
import { useColors } from '../../theme/hooks';
import { sizes, spacing } from '../../theme/metrics';

export interface Topic {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

/** One subject of a page that is only read, such as Privacy. */
export function TopicCard({ icon: Icon, title, paragraphs }: Topic): ReactNode {
  const { tones } = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon size={sizes.icon} color={tones.primary.text} style={styles.icon} />
        <ThemedText role="heading" variant="subheading">
          {title}
        </ThemedText>
      </View>
      {paragraphs.map((paragraph) => (
        <ThemedText key={paragraph} variant="secondary" tone="neutral">
          {paragraph}
        </ThemedText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { flexShrink: 0 },
});
