import { chromium, type Browser, type Page } from 'playwright-core';
import which from 'which';
import type {} from '../../dev/fakes/dev-controls';
import { TEST_TIME, TEST_TIME_ZONE } from '../../dev/fixtures/time';

const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
}

/** Opens a fresh installation of the dev app, with its clock at the test time. */
export async function openApp(browser: Browser, previewUrl: string): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: TEST_TIME_ZONE,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS });
  await page.waitForFunction('globalThis.devControls', null, { timeout: BUNDLE_TIMEOUT_MS });
  await page.evaluate((now) => devControls.setTime(now), TEST_TIME);
  return page;
}
