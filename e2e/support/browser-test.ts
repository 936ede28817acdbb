import type { Page } from 'playwright-core';
import { expect, inject, test } from 'vitest';
import { launchBrowser, openApp } from './browser';

/** Gives each test a fresh installation of the app, and fails it on an uncaught error. */
export const it = test.extend<{ page: Page }>({
  page: async ({ task: _task }, providePage) => {
    const browser = await launchBrowser();
    const page = await openApp(browser, inject('previewUrl'));
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await providePage(page);
    await browser.close();
    expect(pageErrors).toEqual([]);
  },
});
