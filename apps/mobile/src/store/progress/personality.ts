import type { Connection } from '../../database/database';
import {
  countConfirmedScans,
  countHabits,
  findPersonality,
  savePersonality,
} from '../../database/repositories/progress';
import type { Moment } from '../../domain/dates';
import {
  classifyPersonality,
  getLastMilestone,
  getNextMilestone,
} from '../../domain/progress/personality';
import type { AppContext } from '../app-context';
import { commit } from '../commit';

/**
 * Computes the personality when the confirmed scans have reached a new milestone. Returns whether
 * this call unlocked it, so that the caller can point the user to Progress.
 */
export async function updatePersonality(connection: Connection, moment: Moment): Promise<boolean> {
  const scanCount = await countConfirmedScans(connection);
  const personality = await findPersonality(connection);
  if (scanCount < getNextMilestone(personality)) return false;

  await savePersonality(connection, {
    scanCount: getLastMilestone(scanCount),
    type: classifyPersonality(await countHabits(connection, moment)),
    isCelebrated: personality?.isCelebrated ?? false,
  });
  return personality === undefined;
}

export function markPersonalityCelebrated(context: AppContext): Promise<void> {
  return commit(context, async (connection) => {
    const personality = await findPersonality(connection);
    if (personality) await savePersonality(connection, { ...personality, isCelebrated: true });
  });
}
