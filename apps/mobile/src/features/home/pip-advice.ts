import { findHeadNounEntry, formatItemName } from '@crisper/shared';
import type { PipExpression } from '../../components/Pip';
import { countDaysBetween, type LocalDate } from '../../domain/dates';
import { getDaysLeft } from '../../domain/items/expiry';
import type { FoodItem } from '../../domain/items/food-item';
import type { GroupedItems } from '../../domain/items/home-rows';
import { findSafetyExclusion } from '../../domain/recipes/item-concerns';
import { summarizeNames } from '../../domain/wording';

export interface PipAdvice {
  message: string;
  expression: PipExpression;
  action: 'cook' | 'scan';
}

const STALE_SCAN_DAYS = 7;

/** A name with a known head noun is a common noun. Any other may be a brand, and keeps its capitals. */
function listNames(items: FoodItem[]): string {
  const names = items.map(({ name }) => (findHeadNounEntry(name) ? formatItemName(name) : name));
  return summarizeNames([...new Set(names)]);
}

/** Picks the one thing that is most worth saying. */
export function getPipAdvice(
  { use_today: useToday, use_soon: useSoon, fresh }: GroupedItems,
  lastScanDate: LocalDate | undefined,
  today: LocalDate,
): PipAdvice {
  const daysSinceScan = lastScanDate ? countDaysBetween(lastScanDate, today) : 0;
  if (daysSinceScan >= STALE_SCAN_DAYS) {
    const message = `Your last scan was ${daysSinceScan} days ago. Shall we take a fresh look?`;
    return { message, expression: 'thinking', action: 'scan' };
  }
  const spoiledItems = [...useToday, ...useSoon, ...fresh].filter(
    (item) => findSafetyExclusion(item, today) === 'spoiled',
  );
  if (spoiledItems.length > 0) {
    const message = `The ${listNames(spoiledItems)} looked spoiled. Best not to cook with that.`;
    return { message, expression: 'concerned', action: 'cook' };
  }
  const withinEstimate = useToday.filter((item) => getDaysLeft(item, today) > 0);
  if (withinEstimate.length > 0) {
    const message = `Today's the day for the ${listNames(withinEstimate)}.`;
    return { message, expression: 'happy', action: 'cook' };
  }
  if (useToday.length > 0) {
    const message = `Time to check on the ${listNames(useToday)}.`;
    return { message, expression: 'concerned', action: 'cook' };
  }
  if (useSoon.length > 0) {
    const message = `Nothing urgent. Next up: ${listNames(useSoon)}.`;
    return { message, expression: 'happy', action: 'cook' };
  }
  if (fresh.length > 0) {
    const message = 'Everything has a few days to go. Lovely!';
    return { message, expression: 'celebrating', action: 'cook' };
  }
  const message = "Everything's in the freezer. Been shopping?";
  return { message, expression: 'thinking', action: 'scan' };
}
