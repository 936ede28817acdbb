import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';
import { DEMO_FRIDGE_ITEMS } from '../dev/fixtures/demo-fridge';
import { pressControl, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

async function finishOnboarding(page: Page) {
  await pressControl(page, 'Get started');
  for (let index = 0; index < 4; index += 1) await pressControl(page, 'Continue');
  await pressControl(page, 'Finish');
}

/** 2000 x 1500 when upright, red above blue, stored on its side with EXIF orientation 6. */
async function createRotatedPhoto() {
  const redHalf = { create: { width: 750, height: 2000, channels: 3, background: 'red' } } as const;
  return sharp({ create: { width: 1500, height: 2000, channels: 3, background: 'blue' } })
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function importPhoto(page: Page, buffer: Buffer) {
  await seedRecords(page);
  await pressControl(page, 'Scan');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from your photos');
  await (await fileChooser).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
  await waitForText(page, '1 of 3 photos');
}

function getScan(page: Page) {
  return page.evaluate(() => devControls.context.store.getState().unconfirmedScans[0]);
}

async function readStoredImage(page: Page, path: string) {
  const base64 = await page.evaluate(
    (storedPath) => devControls.context.services.photoStorage.readBase64(storedPath),
    path,
  );
  return sharp(Buffer.from(base64, 'base64'));
}

it('goes from onboarding through a four-tap scan to the items on Home', async ({ page }) => {
  await finishOnboarding(page);

  await pressControl(page, 'Scan');
  await pressControl(page, 'Take photo');
  await pressControl(page, 'Analyse');
  await pressControl(page, `Confirm ${DEMO_FRIDGE_ITEMS.length} items`);

  await waitForText(page, `Scan saved: ${DEMO_FRIDGE_ITEMS.length} added`);
  await waitForText(page, 'Your fridge');
  expect(await page.getByRole('button', { name: /^Spinach, 1 day left/ }).count()).toBe(1);
});

it('uploads a rotated photo upright, at 1280 px and without EXIF', async ({ page }) => {
  await importPhoto(page, await createRotatedPhoto());

  const scan = await getScan(page);
  const metadata = await (await readStoredImage(page, scan.photoPaths[0])).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
  expect(metadata.exif).toBeUndefined();
});

it('crops a rotated photo where the box lies on the upright photo', async ({ page }) => {
  await importPhoto(page, await createRotatedPhoto());

  await pressControl(page, 'Analyse');
  await waitForText(page, 'items found');

  // The box of the spinach lies in the lower half, towards the left.
  const spinach = (await getScan(page)).reviewItems.find(({ name }) => name === 'Spinach');
  const { dominant } = await (await readStoredImage(page, spinach.photoCropPath)).stats();
  expect(dominant.b).toBeGreaterThan(dominant.r);
});
