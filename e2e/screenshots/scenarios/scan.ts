import { FOOD_CATALOG, type RawDetectedItem } from '@crisper/shared';
import type { Page } from 'playwright-core';
import { DEMO_FRIDGE_ITEMS } from '../../../dev/fixtures/demo-fridge';
import { createFoodItem } from '../../../dev/fixtures/records';
import { DAY_MS, TEST_TIME } from '../../../dev/fixtures/time';
import {
  advanceDays,
  navigateTo,
  pressControl,
  seedRecords,
  setApiFaults,
  setPermission,
  waitForText,
} from '../../support/app-actions';
import type { Scenario } from '../scenario';

async function takePhotos(page: Page, photoCount: number): Promise<void> {
  await navigateTo(page, '/scan');
  for (let count = 1; count <= photoCount; count += 1) {
    await pressControl(page, 'Take photo');
    await waitForText(page, `${count} of 3 photos`);
  }
}

async function replyWithItems(page: Page, items: RawDetectedItem[]): Promise<void> {
  await page.route('**/analyse', (route) =>
    route.fulfill({ json: { items }, headers: { 'access-control-allow-origin': '*' } }),
  );
}

async function openReview(page: Page, photoCount: number): Promise<void> {
  await takePhotos(page, photoCount);
  await pressControl(page, 'Analyse');
  await waitForText(page, /items? found/);
}

async function scrollList(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 520);
  await page.mouse.wheel(0, distance);
}

export const captureCamera: Scenario = async (page, capture) => {
  await seedRecords(page);
  await takePhotos(page, 0);
  await waitForText(page, 'Fit one or two shelves');
  await capture('scan-first-use');
  await page.evaluate("devControls.context.store.setState({ flags: ['upload_notice_seen'] })");
  await takePhotos(page, 2);
  await pressControl(page, 'Torch', 'switch');
  await capture('scan-photos');
  await setApiFaults(page, { delayMs: 40_000 });
  await pressControl(page, 'Analyse');
  await capture('scan-analysing');
  await pressControl(page, 'Cancel');
  await setApiFaults(page, { failure: 'offline' });
  await pressControl(page, 'Analyse');
  await capture('scan-offline');
  await setApiFaults(page, { failure: 'busy' });
  await pressControl(page, 'Retry');
  await capture('scan-failed');
  await setApiFaults(page, {});
  await replyWithItems(page, []);
  await pressControl(page, 'Retry');
  await waitForText(page, 'Take new photos');
  await capture('scan-nothing-recognised');
};

export const capturePermission: Scenario = async (page, capture) => {
  await seedRecords(page);
  await setPermission(page, 'camera', 'undetermined');
  await takePhotos(page, 0);
  await capture('scan-permission');
  await setPermission(page, 'camera', 'denied');
  await capture('scan-permission-denied');
};

export const captureReview: Scenario = async (page, capture) => {
  await seedRecords(page);
  await openReview(page, 1);
  await capture('review');
  await pressControl(page, 'Show the whole photo');
  await capture('review-whole-photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Milk on the photo' }).click();
  await capture('review-selected');
  await pressControl(page, /^Milk, /);
  await capture('review-correct');
  await pressControl(page, 'Remove');
  await capture('review-removed');
  await pressControl(page, 'Add an item');
  await page.getByLabel('Days left (optional)').fill('400');
  await pressControl(page, 'Add item');
  await capture('review-add-invalid');
};

export const captureMatches: Scenario = async (page, capture) => {
  const firstSeenAt = TEST_TIME - 7 * DAY_MS;
  const foodItems = [
    createFoodItem({ name: 'Milk', daysLeft: -1, firstSeenAt }),
    createFoodItem({ name: 'Spinach', daysLeft: 5, userEdited: true, firstSeenAt }),
    createFoodItem({ name: 'Feta', daysLeft: 12, firstSeenAt }),
    createFoodItem({ name: 'Slow-roasted tomato and red pepper pasta sauce', firstSeenAt }),
  ];
  await seedRecords(page, { foodItems });
  await replyWithItems(
    page,
    DEMO_FRIDGE_ITEMS.filter(({ name }) => ['Milk', 'Spinach'].includes(name)),
  );
  await openReview(page, 1);
  await capture('review-matches');
  await pressControl(page, 'Used: Feta', 'radio');
  await scrollList(page, 2000);
  await capture('review-not-seen');
};

export const captureCrowdedReview: Scenario = async (page, capture) => {
  const items = FOOD_CATALOG.slice(0, 60).map(({ name, category }, index) => ({
    name: index === 0 ? 'Half a tub of homemade roasted vegetable and lentil lasagne' : name,
    category,
    score: 20 + index,
    daysLeft: 3 + Math.floor(index / 5),
    reason: 'The skin is starting to wrinkle, with a few soft spots near the stem',
    photoIndex: index % 3,
    boundingBox: {
      x: 0.03 + (index % 5) * 0.19,
      y: 0.1 + Math.floor(index / 5) * 0.07,
      width: 0.16,
      height: 0.1,
    },
  }));
  await seedRecords(page);
  await replyWithItems(page, items);
  // In a browser, the image manipulator encodes the whole photo for each of the 60 crops.
  page.setDefaultTimeout(60_000);
  await openReview(page, 3);
  await advanceDays(page, 2);
  await capture('review-60-items-late');
};

export const captureEmptyReview: Scenario = async (page, capture) => {
  await seedRecords(page);
  await replyWithItems(page, DEMO_FRIDGE_ITEMS.slice(0, 1));
  await openReview(page, 1);
  await pressControl(page, /^Spinach, /);
  await pressControl(page, 'Remove');
  await capture('review-empty');
  await navigateTo(page, '/review/unknown');
  await capture('review-missing');
};
