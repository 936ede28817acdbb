import { MAX_SCORE } from '@crisper/shared';
import { router } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { ProgressRing } from '../../components/ProgressRing';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { formatDate } from '../../domain/dates';
import {
  CHART_WEEK_COUNT,
  FRESH_SCORE_DAYS,
  getWeeklyChange,
  type WeeklyScore,
} from '../../domain/progress/fresh-score';
import type { Progress } from '../../store/progress/queries';
import { useIsStacked } from '../../theme/hooks';
import { spacing } from '../../theme/metrics';
import { maxFontScales } from '../../theme/typography';

const RING_SIZE = 88;
const RING_STROKE_WIDTH = 8;
const LABELLED_WEEK_INDEXES = [0, 3, CHART_WEEK_COUNT - 1];

function ChangeTag({ change }: { change: number }): ReactNode {
  if (change > 0) return <Tag label={`Up ${change} this week`} tone="primary" icon={TrendingUp} />;
  if (change === 0) return <Tag label="Same as last week" tone="neutral" icon={Equal} />;
  return <Tag label={`Down ${-change} this week`} tone="neutral" icon={TrendingDown} />;
}

function WeeklyChart({ weeklyScores }: { weeklyScores: WeeklyScore[] }): ReactNode {
  const weeks = weeklyScores.map(({ date, score }, index) => ({
    score,
    name: index === CHART_WEEK_COUNT - 1 ? 'This week' : formatDate(date, 'd MMM'),
  }));
  const spokenScores = weeks.flatMap(({ name, score }) =>
    score === null ? [] : `${name}: ${score}`,
  );
  return (
    <>
      <LineChart
        variant="grid"
        tone="primary"
        label={`FreshScore over ${CHART_WEEK_COUNT} weeks. ${spokenScores.join(', ')}`}
        points={weeks.map(({ name, score }, index) => ({
          score,
          axisLabel: LABELLED_WEEK_INDEXES.includes(index) ? name : undefined,
        }))}
      />
      <ThemedText variant="caption" tone="neutral">
        {spokenScores.length > 1
          ? `Share of food used in the last ${FRESH_SCORE_DAYS} days`
          : 'Your chart gains a point each week.'}
      </ThemedText>
    </>
  );
}

function FirstScanPrompt(): ReactNode {
  return (
    <>
      <ThemedText variant="secondary" tone="neutral">
        Your streak and your {CHART_WEEK_COUNT}-week chart begin with your first scan.
      </ThemedText>
      <ActionButton
        label="Scan your fridge"
        icon={ScanLine}
        onPress={() => router.navigate('/scan')}
      />
    </>
  );
}

export function FreshScoreCard({ progress }: { progress: Progress }): ReactNode {
  const isStacked = useIsStacked();
  const { freshScore, usedCount, discardedCount, weeklyScores, scanCount } = progress;
  const hasOutcomes = usedCount + discardedCount > 0;
  const change = getWeeklyChange(weeklyScores);
  return (
    <Card>
      <View style={[styles.summary, !isStacked && styles.row]}>
        <ProgressRing
          fraction={freshScore / MAX_SCORE}
          size={RING_SIZE}
          strokeWidth={RING_STROKE_WIDTH}
          tone="primary"
          label={`FreshScore ${freshScore} out of ${MAX_SCORE}`}
        >
          <ThemedText variant="title" maxFontSizeMultiplier={maxFontScales.fixedFrame}>
            {freshScore}
          </ThemedText>
        </ProgressRing>
        <View style={styles.texts}>
          <ThemedText role="heading" variant="heading">
            FreshScore
          </ThemedText>
          <ThemedText variant="secondary" tone="neutral">
            {hasOutcomes
              ? `${usedCount} used${isStacked ? '\n' : ' · '}${discardedCount} discarded`
              : 'Starts at 50 and grows as you use food up.'}
          </ThemedText>
          {hasOutcomes && change !== undefined && <ChangeTag change={change} />}
        </View>
      </View>
      {scanCount > 0 ? <WeeklyChart weeklyScores={weeklyScores} /> : <FirstScanPrompt />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
});
