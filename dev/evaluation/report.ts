import type { Evaluation, RequestOutcome } from './run-evaluation';
import {
  countInventedItems,
  scoreBoxOverlap,
  scoreNamingPrecision,
  scoreNamingRecall,
  scoreReplacedRecipes,
  scoreRipenessOrder,
} from './scoring';

type Measure = [
  name: string,
  samples: number[],
  sampleUnit: string,
  summarize: (samples: number[]) => string,
];

function computeMean(samples: number[]): number {
  return samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
}

function formatMean(samples: number[]): string {
  return computeMean(samples).toFixed(2);
}

function formatShare(samples: number[]): string {
  return `${(100 * computeMean(samples)).toFixed(1)}%`;
}

/** Uses nearest-rank percentiles, which are durations that occurred. */
function formatLatency(durationsMs: number[]): string {
  const sortedDurations = durationsMs.toSorted((first, second) => first - second);
  const formatPercentile = (percentile: number): string => {
    const durationMs =
      sortedDurations[Math.ceil((percentile * sortedDurations.length) / 100) - 1] ?? NaN;
    return `p${percentile} ${(durationMs / 1000).toFixed(1)} s`;
  };
  return `${formatPercentile(50)}, ${formatPercentile(95)}`;
}

function getSuccessfulDurations(outcomes: RequestOutcome<unknown>[]): number[] {
  return outcomes.flatMap(({ failure, durationMs }) => (failure ? [] : durationMs));
}

function formatMeasure([name, samples, sampleUnit, summarize]: Measure): string {
  const value = samples.length > 0 ? summarize(samples) : 'not measured';
  return `${name.padEnd(24)}${value.padEnd(26)}${sampleUnit}: ${samples.length}`;
}

export function formatReport({ scans, recipeSets }: Evaluation): string {
  const scanResults = scans.map(({ labels, body }) => ({ labels, items: body?.items }));
  const recipes = recipeSets.flatMap(({ body }) => body?.recipes ?? []);
  const outcomes = [...scans, ...recipeSets];

  const measures: Measure[] = [
    ['Naming precision', scoreNamingPrecision(scanResults), 'detected names', formatShare],
    ['Naming recall', scoreNamingRecall(scanResults), 'labelled foods', formatShare],
    ['Box overlap', scoreBoxOverlap(scanResults), 'named items', formatMean],
    ['Ripeness order', scoreRipenessOrder(scanResults), 'pairs', formatShare],
    ['Invented items', countInventedItems(scanResults), 'non-food photos', formatMean],
    ['Recipes replaced', scoreReplacedRecipes(recipes), 'recipes', formatShare],
    ['Scan latency', getSuccessfulDurations(scans), 'scans', formatLatency],
    ['Recipe latency', getSuccessfulDurations(recipeSets), 'recipe requests', formatLatency],
    ['Failed requests', outcomes.map(({ failure }) => (failure ? 1 : 0)), 'requests', formatShare],
  ];
  const failureLines = outcomes.flatMap(({ requestName, failure }) =>
    failure ? `  ${requestName}: ${failure}` : [],
  );
  return [...measures.map(formatMeasure), ...failureLines].join('\n');
}
