import type { Page } from 'playwright-core';
import type { Records } from '../../apps/mobile/src/database/records';
import type { ApiFaults } from '../../dev/fakes/api-faults';

type Role = Parameters<Page['getByRole']>[0];

/** Taps the visible control that has this accessible name. */
export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Adds `records`, which finishes onboarding, and waits for Home. */
export async function seedRecords(page: Page, records: Partial<Records> = {}): Promise<void> {
  await page.evaluate((json) => devControls.seedRecords(JSON.parse(json)), JSON.stringify(records));
  await waitForText(page, 'Your fridge');
}

export async function loadDemoData(page: Page): Promise<void> {
  await page.evaluate(() => devControls.loadDemoData());
  await waitForText(page, 'Your fridge');
}

export function navigateTo(page: Page, url: string): Promise<void> {
  return page.evaluate((target) => devControls.navigate(target), url);
}

export function setApiFaults(page: Page, faults: Partial<ApiFaults>): Promise<void> {
  return page.evaluate((values) => devControls.setApiFaults(values), {
    failure: undefined,
    delayMs: 0,
    ...faults,
  });
}

export function advanceDays(page: Page, dayCount: number): Promise<void> {
  return page.evaluate((count) => devControls.advanceDays(count), dayCount);
}

/** Sets the status that a fake permission reports. */
export async function setPermission(
  page: Page,
  serviceName: 'camera' | 'notifier',
  status: 'granted' | 'denied' | 'undetermined',
): Promise<void> {
  await page.evaluate(
    `devControls.context.services.${serviceName}.permission.status = '${status}'`,
  );
  await advanceDays(page, 0);
}
