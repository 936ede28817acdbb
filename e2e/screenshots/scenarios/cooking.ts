import type { Page } from 'playwright-core';
import type { CookingSession } from '../../../apps/mobile/src/domain/cooking/session';
import { createRunningTimer, createSession } from '../../../dev/fixtures/cooking';
import { createFoodItem } from '../../../dev/fixtures/records';
import { TEST_TIME } from '../../../dev/fixtures/time';
import {
  navigateTo,
  pressControl,
  seedRecords,
  setPermission,
  waitForText,
} from '../../support/app-actions';
import type { Scenario } from '../scenario';

const LONG_RECIPE: Partial<CookingSession> = {
  title: 'Slow-roasted lamb shoulder with rosemary potatoes, charred greens and mint yoghurt',
  servings: 6,
  usedItemNames: [],
  ingredients: [
    { name: 'lamb shoulder', qty: '1.8 kg' },
    { name: 'garlic', qty: '6 cloves' },
    { name: 'rosemary', qty: '3 sprigs' },
    { name: 'potatoes', qty: '1.2 kg' },
    { name: 'spring greens', qty: '400 g' },
    { name: 'salt and black pepper', qty: 'to taste' },
  ],
  steps: [
    {
      text: 'Rub the lamb shoulder with the garlic and rosemary, cover tightly with foil and roast for 3½ hours, until it pulls apart.',
    },
    { text: 'Boil the potatoes for 10 minutes.' },
    { text: 'Roast the potatoes for 45 minutes.' },
    { text: 'Rest the lamb for 20 minutes.' },
    { text: 'Char the spring greens and season with salt and pepper.' },
  ],
};

async function openCookingMode(page: Page, overrides: Partial<CookingSession>): Promise<void> {
  await seedRecords(page, {
    cookingSessions: [createSession(overrides)],
    foodItems: ['Spinach', 'Tomatoes', 'Eggs'].map((name) => createFoodItem({ name })),
  });
  await page.evaluate((now) => devControls.setTime(now), TEST_TIME);
  await navigateTo(page, '/cooking');
  await waitForText(page, /^Step \d of \d$/);
}

export const captureSteps: Scenario = async (page, capture) => {
  await openCookingMode(page, {});
  await capture('cooking-first-step');
  await pressControl(page, 'Next');
  await capture('cooking-timer-idle');
  await pressControl(page, 'Start timer');
  await pressControl(page, 'Next');
  await waitForText(page, 'Step 3 of 4');
  await pressControl(page, 'Start timer');
  await capture('cooking-timer-running');
  await pressControl(page, 'All steps and ingredients');
  await capture('cooking-all-steps');
  await pressControl(page, /^Step 4,/);
  await pressControl(page, 'Finish');
  await pressControl(page, 'Save leftovers', 'checkbox');
  await capture('cooking-finish');
  await pressControl(page, 'Finish cooking');
  await waitForText(page, 'Enjoy!');
  await capture('cooking-finished');
};

export const captureFinishedTimer: Scenario = async (page, capture) => {
  await openCookingMode(page, {
    stepIndex: 1,
    timers: [createRunningTimer(1, 0, 60), createRunningTimer(2, 252, 360)],
  });
  await capture('cooking-timer-finished');
  await pressControl(page, 'Next');
  await pressControl(page, 'Pause timer');
  await capture('cooking-timer-paused');
};

export const captureLongRecipe: Scenario = async (page, capture) => {
  await openCookingMode(page, {
    ...LONG_RECIPE,
    timers: [
      createRunningTimer(0, 9000, 12_600),
      createRunningTimer(1, 0, 600),
      createRunningTimer(2, 2000, 2700),
      { stepIndex: 3, durationMs: 1_200_000, state: 'paused', remainingMs: 900_000 },
    ],
  });
  await capture('cooking-long-recipe');
  await pressControl(page, 'Leave and continue later');
  await capture('cooking-bar');
};

export const capturePermissions: Scenario = async (page, capture) => {
  await setPermission(page, 'notifier', 'undetermined');
  await openCookingMode(page, { stepIndex: 1 });
  await capture('cooking-notifications-not-asked');
  await setPermission(page, 'notifier', 'denied');
  await capture('cooking-notifications-denied');
  await page.evaluate('devControls.context.services.systemSettings.hasExactAlarmSetting = true');
  await setPermission(page, 'notifier', 'granted');
  await pressControl(page, 'Start timer');
  await capture('cooking-exact-alarm-offer');
};
