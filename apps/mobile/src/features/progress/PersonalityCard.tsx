import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { Pip } from '../../components/Pip';
import { ThemedText } from '../../components/ThemedText';
import { getNextMilestone, type FridgePersonality } from '../../domain/progress/personality';
import { formatCount } from '../../domain/wording';
import { createStylesHook, useColors, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { PERSONALITY_DESCRIPTIONS } from './personality-descriptions';

const PICTURE_SIZE = 80;

interface PersonalityCardProps {
  personality: FridgePersonality | undefined;
  scanCount: number;
}

export function PersonalityCard({ personality, scanCount }: PersonalityCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const rowStyle = [styles.summary, !useIsStacked() && styles.row];
  const milestone = getNextMilestone(personality);
  const remainingScans = formatCount(Math.max(1, milestone - scanCount), 'more scan');

  if (!personality) {
    return (
      <View style={[styles.card, rowStyle]}>
        <Pip size={PICTURE_SIZE} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <ThemedText role="heading" aria-label="Fridge Personality, locked" variant="subheading">
              Fridge Personality
            </ThemedText>
            <Lock size={sizes.smallIcon} color={colors.text} />
          </View>
          <ThemedText variant="secondary" tone="neutral">
            {remainingScans} to find out yours.
          </ThemedText>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * scanCount) / milestone}%` }]} />
          </View>
          <ThemedText variant="secondaryStrong" tone="primary">
            {scanCount}/{milestone} scans
          </ThemedText>
        </View>
      </View>
    );
  }

  const { title, summary, tip, illustration, tone } = PERSONALITY_DESCRIPTIONS[personality.type];
  return (
    <View style={[styles.card, { backgroundColor: colors.tones[tone].container }]}>
      <View style={rowStyle}>
        <View style={styles.badge}>
          <Illustration name={illustration} size={sizes.touchTarget} />
        </View>
        <View style={styles.texts}>
          <ThemedText variant="label" tone={tone}>
            Your Fridge Personality
          </ThemedText>
          <ThemedText role="heading" variant="heading">
            {title}
          </ThemedText>
          <ThemedText variant="secondary">{summary}</ThemedText>
        </View>
      </View>
      <View style={[styles.line, styles.tip]}>
        <Lightbulb size={sizes.icon} color={colors.tones[tone].text} />
        <ThemedText variant="secondary" style={styles.tipText}>
          {tip}
        </ThemedText>
      </View>
      <ThemedText variant="caption" tone={tone}>
        Pip takes another look after {remainingScans}.
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.container,
  },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    height: spacing.sm,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  badge: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  tip: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.surface },
  tipText: { flex: 1 },
}));
