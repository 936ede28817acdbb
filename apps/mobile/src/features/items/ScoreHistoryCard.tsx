import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { ThemedText } from '../../components/ThemedText';
import { formatDate, toLocalDate } from '../../domain/dates';
import type { ItemObservation } from '../../domain/items/food-item';
import { useAppState } from '../../store/hooks';
import type { ToneName } from '../../theme/colors';

/** As many dates as fit side by side on the narrowest screen. */
const MAX_POINT_COUNT = 5;

interface ScoreHistoryCardProps {
  /** Oldest first. */
  observations: ItemObservation[];
  tone: ToneName;
  canRescan: boolean;
}

/** Spreads the points over the whole history, from the first observation to the last. */
function sampleEvenly(observations: ItemObservation[]): ItemObservation[] {
  const step = Math.max(1, (observations.length - 1) / (MAX_POINT_COUNT - 1));
  return Array.from({ length: MAX_POINT_COUNT }).flatMap(
    (_, index) => observations[Math.round(index * step)] ?? [],
  );
}

export function ScoreHistoryCard({
  observations,
  tone,
  canRescan,
}: ScoreHistoryCardProps): ReactNode {
  const timeZone = useAppState((state) => state.timeZone);
  const points = sampleEvenly(observations).map(({ score, observedAt }) => ({
    score,
    axisLabel: formatDate(toLocalDate(observedAt, timeZone), 'd MMM'),
  }));
  const description = points.map(({ score, axisLabel }) => `${score} on ${axisLabel}`).join(', ');
  return (
    <Card>
      <ThemedText role="heading" variant="subheading">
        Freshness over time
      </ThemedText>
      {points.length > 1 ? (
        <LineChart points={points} tone={tone} variant="values" label={description} />
      ) : (
        <ThemedText variant="secondary" tone="neutral">
          Scored {description}.{canRescan && ' Scan again in a day or two to see how it changes.'}
        </ThemedText>
      )}
    </Card>
  );
}
