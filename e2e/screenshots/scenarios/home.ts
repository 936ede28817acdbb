import { FOOD_CATALOG } from '@crisper/shared';
import { capitalize } from '../../../apps/mobile/src/domain/wording';
import { createFoodItem } from '../../../dev/fixtures/records';
import { createScan } from '../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../dev/fixtures/time';
import {
  advanceDays,
  loadDemoData,
  navigateTo,
  pressControl,
  seedRecords,
  waitForText,
} from '../../support/app-actions';
import type { Scenario } from '../scenario';

const LONG_NAME = "Grandmother's slow-roasted tomato and red pepper pasta sauce";

export const captureHome: Scenario = async (page, capture) => {
  await loadDemoData(page);
  await capture('home');
  await pressControl(page, /^Use soon, /);
  await capture('home-filtered');
  await pressControl(page, 'Show all items');
  await pressControl(page, 'Select');
  await pressControl(page, /^Spinach,/, 'checkbox');
  await capture('home-selecting');
  await pressControl(page, 'Mark used');
  await capture('home-undo');
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill('c');
  await capture('home-search');
  await page.getByRole('textbox').fill('kiwi');
  await capture('home-search-empty');
  await pressControl(page, 'Close search');
  await advanceDays(page, 10);
  await capture('home-after-ten-days');
  await navigateTo(page, '/history');
  await capture('history');
};

export const captureCrowdedHome: Scenario = async (page, capture) => {
  const foodItems = FOOD_CATALOG.slice(0, 58).map(({ name }, index) =>
    createFoodItem({ name: capitalize(name), daysLeft: index, freshnessScore: 40 + index }),
  );
  await seedRecords(page, {
    foodItems: [
      ...foodItems,
      createFoodItem({ name: LONG_NAME, daysLeft: 1, freshnessScore: null, reason: '' }),
      createFoodItem({ name: 'Salmon', daysLeft: 80, frozenAt: TEST_TIME }),
    ],
    scans: [createScan({ takenAt: TEST_TIME - DAY_MS })],
  });
  await capture('home-60-items');
  await pressControl(page, 'Search');
  await page.getByRole('textbox').fill('sa');
  await capture('home-frozen');
  await pressControl(page, /^Grandmother/);
  await capture('item-long-name');
};

export const captureHomePrompts: Scenario = async (page, capture) => {
  await seedRecords(page, {
    scans: [
      createScan({ status: 'pending', errorMessage: 'Scanning needs a connection' }),
      createScan({ status: 'analysed', storageArea: 'produce_drawer', photoCount: 2 }),
    ],
  });
  await capture('home-unconfirmed-scans');
  await pressControl(page, 'Add by hand');
  await capture('home-add-item');
  await pressControl(page, 'Close');
  await navigateTo(page, '/history');
  await capture('history-empty');
  await navigateTo(page, '/item/unknown');
  await capture('item-missing');
};

export const captureScanRemoval: Scenario = async (page, capture) => {
  await seedRecords(page, { scans: [createScan({ status: 'pending' })] });
  await pressControl(page, 'Remove');
  await capture('home-remove-scan');
};

export const captureItemDetail: Scenario = async (page, capture) => {
  await loadDemoData(page);
  await pressControl(page, /^Raspberries,/);
  await waitForText(page, 'Freshness over time');
  await capture('item');
  await page.getByText('Potassium').scrollIntoViewIfNeeded();
  await capture('item-nutrition');
  await pressControl(page, 'Edit days');
  await page.getByRole('textbox').fill('400');
  await pressControl(page, 'Save days');
  await capture('item-edit-days');
  await pressControl(page, 'Close');
  await pressControl(page, 'Rename or delete');
  await capture('item-rename');
  await pressControl(page, 'Close');
  await pressControl(page, 'Freeze');
  await capture('item-frozen');
  await pressControl(page, 'Thaw');
  await capture('item-thaw');
};

export const captureDatabaseError: Scenario = async (page, capture) => {
  await page.evaluate(() =>
    devControls.context.database.read((connection) => connection.run('PRAGMA user_version = 99')),
  );
  await page.reload();
  await waitForText(page, "Crisper can't open your records");
  await capture('database-error');
};
