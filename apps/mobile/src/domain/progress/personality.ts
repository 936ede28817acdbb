export const PERSONALITY_TYPES = ['meal_prepper', 'snacker', 'impulse_buyer'] as const;
export type PersonalityType = (typeof PERSONALITY_TYPES)[number];

const UNLOCK_SCAN_COUNT = 15;
const SCANS_PER_UPDATE = 5;
const MIN_COOKED_PERCENT = 40;
const MIN_EARLY_DISCARD_PERCENT = 30;

/** A discard is early up to this many calendar days after the item was first seen. */
export const MAX_EARLY_DISCARD_DAYS = 2;

export interface FridgePersonality {
  /** The milestone that it was computed for: 15, 20, 25 and so on. */
  scanCount: number;
  type: PersonalityType;
  isCelebrated: boolean;
}

export interface HabitCounts {
  /** Every item that is not deleted. */
  itemCount: number;
  usedCount: number;
  cookedCount: number;
  earlyDiscardCount: number;
}

function reachesPercent(count: number, totalCount: number, percent: number): boolean {
  return totalCount > 0 && 100 * count >= percent * totalCount;
}

export function classifyPersonality(counts: HabitCounts): PersonalityType {
  if (reachesPercent(counts.cookedCount, counts.usedCount, MIN_COOKED_PERCENT)) {
    return 'meal_prepper';
  }
  return reachesPercent(counts.earlyDiscardCount, counts.itemCount, MIN_EARLY_DISCARD_PERCENT)
    ? 'impulse_buyer'
    : 'snacker';
}

/** The scan count at which the personality is next computed. */
export function getNextMilestone(personality: FridgePersonality | undefined): number {
  return personality ? personality.scanCount + SCANS_PER_UPDATE : UNLOCK_SCAN_COUNT;
}

export function getLastMilestone(scanCount: number): number {
  return scanCount - (scanCount % SCANS_PER_UPDATE);
}
