import type { Page } from 'playwright-core';
import { createFoodItem } from '../../../dev/fixtures/records';
import {
  advanceDays,
  pressControl,
  seedRecords,
  setPermission,
  waitForText,
} from '../../support/app-actions';
import type { Scenario } from '../scenario';

/** Returns a capture that first scrolls the heading to the top, where a resize keeps it. */
function captureFromHeading(
  page: Page,
  capture: Parameters<Scenario>[1],
  headingName: string,
): typeof capture {
  return async (name) => {
    const heading = page.getByRole('heading', { name: headingName, exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
    await capture(name);
  };
}

export const captureAlertSettings: Scenario = async (page, capture) => {
  const captureSection = captureFromHeading(page, capture, 'Alerts');
  await seedRecords(page);
  await page.evaluate(() => {
    devControls.context.services.systemSettings.hasExactAlarmSetting = true;
  });
  await pressControl(page, 'Settings', 'tab');
  await captureSection('alert-settings');
  await setPermission(page, 'notifier', 'denied');
  await waitForText(page, 'Notifications are off');
  await captureSection('alert-settings-denied');
  await setPermission(page, 'notifier', 'undetermined');
  await pressControl(page, 'Spoilage alerts', 'switch');
  await captureSection('alert-settings-off');
  await pressControl(page, 'Spoilage alerts', 'switch');
  await pressControl(page, 'Time of day, 18:00');
  await capture('alert-settings-time');
};

export const captureWidget: Scenario = async (page, capture) => {
  const captureSection = captureFromHeading(page, capture, 'Widget');
  await seedRecords(page);
  await pressControl(page, 'Dev panel');
  await captureSection('widget-empty');
  await seedRecords(page, {
    foodItems: [
      createFoodItem({ name: 'Leftover slow-roasted butternut squash risotto', daysLeft: 4 }),
      createFoodItem({ name: 'Spinach', daysLeft: 5, freshnessScore: 30 }),
      createFoodItem({ name: 'Milk', daysLeft: 5 }),
      createFoodItem({ name: 'Eggs', daysLeft: 5 }),
    ],
  });
  await waitForText(page, 'Spinach and 2 more');
  await captureSection('widget-long-name');
  await advanceDays(page, 2);
  await captureSection('widget-use-soon');
  await advanceDays(page, 3);
  await captureSection('widget-past-estimate');
};
