import type { Page } from 'playwright-core';
import type { Records } from '../../../apps/mobile/src/database/records';
import type { PersonalityType } from '../../../apps/mobile/src/domain/progress/personality';
import { createResolvedItems, createScans } from '../../../dev/fixtures/progress';
import { navigateTo, pressControl, seedRecords, waitForText } from '../../support/app-actions';
import type { Scenario } from '../scenario';

const HISTORY = [
  ...[55, 48, 41, 34, 27, 20, 13, 3].flatMap((daysAgo, weekIndex) =>
    createResolvedItems(3 + weekIndex, 'used', daysAgo),
  ),
  ...[54, 50, 40, 33, 12].flatMap((daysAgo) => createResolvedItems(1, 'discarded', daysAgo)),
  ...[52, 35, 5].flatMap((daysAgo) =>
    createResolvedItems(1, 'discarded', daysAgo, { name: 'Strawberries' }),
  ),
  ...createResolvedItems(1, 'discarded', 19, {
    name: 'Slow-cooked chicken and chickpea curry with coconut rice',
    category: 'leftovers',
  }),
];

async function openProgress(page: Page, records: Partial<Records>): Promise<void> {
  await seedRecords(page, records);
  await navigateTo(page, '/progress');
  await waitForText(page, 'FreshScore');
}

function scrollToText(page: Page, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

function createPersonalityScenario(type: PersonalityType): Scenario {
  return async (page, capture) => {
    await openProgress(page, {
      scans: createScans(17, 60),
      foodItems: HISTORY,
      fridgePersonalities: [{ scanCount: 15, type, isCelebrated: false }],
    });
    const name = type.replace('_', '-');
    await capture(`progress-unlock-${name}`);
    await pressControl(page, 'See my progress');
    await scrollToText(page, 'Scans');
    await capture(`progress-${name}`);
  };
}

export const captureNewUser: Scenario = async (page, capture) => {
  await openProgress(page, {});
  await capture('progress-new-user');
};

export const captureFirstWeek: Scenario = async (page, capture) => {
  await openProgress(page, { scans: createScans(1), foodItems: createResolvedItems(2, 'used', 0) });
  await capture('progress-first-week');
};

export const captureLockedPersonality: Scenario = async (page, capture) => {
  await openProgress(page, { scans: createScans(11, 60), foodItems: HISTORY });
  await capture('progress');
  await scrollToText(page, 'Make these last longer');
  await capture('progress-tips');
};

export const captureMealPrepper = createPersonalityScenario('meal_prepper');
export const captureSnacker = createPersonalityScenario('snacker');
export const captureImpulseBuyer = createPersonalityScenario('impulse_buyer');
