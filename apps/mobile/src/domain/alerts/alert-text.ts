import { formatDate, type LocalDate } from '../dates';
import type { FoodItem } from '../items/food-item';
import { capitalize, summarizeNames } from '../wording';

export interface AlertText {
  title: string;
  body: string;
}

const RECIPE_INVITATION = 'Tap for a recipe idea.';

function listNames(items: FoodItem[]): string[] {
  return [...new Set(items.map((item) => capitalize(item.name)))];
}

function describeDeadline(items: FoodItem[], deadline: LocalDate): string {
  const names = listNames(items);
  // One name can be singular or plural ("Spinach", "Eggs"), and "will need" agrees with both.
  const verb = names.length === 1 ? 'will need' : 'need';
  return `${summarizeNames(names)} ${verb} using by ${formatDate(deadline, 'EEEE')}`;
}

/** The notification that arrives on `alertDate` for `items`, which are sorted by urgency. */
export function getAlertText(items: FoodItem[], alertDate: LocalDate): AlertText {
  const expiredItems = items.filter((item) => item.estimatedExpiry <= alertDate);
  const expiringItems = items.filter((item) => item.estimatedExpiry > alertDate);
  const deadline = expiringItems[0]?.estimatedExpiry;
  const deadlineText = deadline && describeDeadline(expiringItems, deadline);

  if (deadlineText && expiredItems.length === 0) {
    return { title: deadlineText, body: RECIPE_INVITATION };
  }
  const advice = 'The estimate has run out, so have a look before you cook.';
  return {
    title: `Time to check ${summarizeNames(listNames(expiredItems))}`,
    body: deadlineText ? `${advice} ${deadlineText}.` : advice,
  };
}
