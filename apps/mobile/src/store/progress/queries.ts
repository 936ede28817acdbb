import type { Connection } from '../../database/database';
import {
  countConfirmedScans,
  countOutcomes,
  findPersonality,
  findStreakFacts,
  listMostDiscardedFoods,
  type DiscardedFood,
} from '../../database/repositories/progress';
import type { Moment, Timestamp } from '../../domain/dates';
import {
  computeFreshScore,
  FRESH_SCORE_DAYS,
  getDayRange,
  listWeekEndDates,
  type OutcomeCounts,
  type WeeklyScore,
} from '../../domain/progress/fresh-score';
import type { FridgePersonality } from '../../domain/progress/personality';
import { countStreakDays } from '../../domain/progress/streak';

export const DISCARD_RANKING_DAYS = 90;
const DISCARD_RANKING_LENGTH = 3;

export interface Progress extends OutcomeCounts {
  freshScore: number;
  weeklyScores: WeeklyScore[];
  streakDays: number;
  scanCount: number;
  personality: FridgePersonality | undefined;
  mostDiscardedFoods: DiscardedFood[];
}

export async function loadStreakDays(connection: Connection, moment: Moment): Promise<number> {
  return countStreakDays(await findStreakFacts(connection), moment);
}

async function loadWeeklyScores(
  connection: Connection,
  { today, timeZone }: Moment,
  firstScanAt: Timestamp | null,
): Promise<WeeklyScore[]> {
  const weeklyScores: WeeklyScore[] = [];
  for (const date of listWeekEndDates(today)) {
    const range = getDayRange(date, FRESH_SCORE_DAYS, timeZone);
    const hasScore = firstScanAt !== null && firstScanAt < range.end;
    const score = hasScore ? computeFreshScore(await countOutcomes(connection, range)) : null;
    weeklyScores.push({ date, score });
  }
  return weeklyScores;
}

export async function loadProgress(connection: Connection, moment: Moment): Promise<Progress> {
  const { today, timeZone } = moment;
  const streakFacts = await findStreakFacts(connection);
  const outcomes = await countOutcomes(connection, getDayRange(today, FRESH_SCORE_DAYS, timeZone));
  return {
    ...outcomes,
    freshScore: computeFreshScore(outcomes),
    weeklyScores: await loadWeeklyScores(connection, moment, streakFacts.firstScanAt),
    streakDays: countStreakDays(streakFacts, moment),
    scanCount: await countConfirmedScans(connection),
    personality: await findPersonality(connection),
    mostDiscardedFoods: await listMostDiscardedFoods(
      connection,
      getDayRange(today, DISCARD_RANKING_DAYS, timeZone),
      DISCARD_RANKING_LENGTH,
    ),
  };
}
