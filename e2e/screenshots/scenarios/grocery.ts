import {
  createDemoGroceryRecords,
  createGroceryEntry,
  createStapleRecords,
} from '../../../dev/fixtures/grocery';
import { createFoodItem } from '../../../dev/fixtures/records';
import { navigateTo, pressControl, seedRecords, waitForText } from '../../support/app-actions';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Extra mature farmhouse cheddar with caramelised red onions';

export const captureGroceryList: Scenario = async (page, capture) => {
  await seedRecords(page, createDemoGroceryRecords());
  await navigateTo(page, '/grocery');
  await waitForText(page, 'Lemons');
  await capture('grocery-list');
  await page.getByLabel('Add an item').focus();
  await capture('grocery-staples');
  await page.getByLabel('Add an item').fill('Ch');
  await capture('grocery-completions');
  await page.getByLabel('Add an item').fill(`${LONG_NAME} and chives`);
  await pressControl(page, 'Add to list');
  await capture('grocery-name-too-long');
  await page.getByLabel('Add an item').fill('');
  await pressControl(page, 'Edit Lemons');
  await capture('grocery-edit');
  await pressControl(page, 'Delete');
  await waitForText(page, 'Lemons deleted');
  await capture('grocery-deleted');
};

export const captureEmptyGroceryList: Scenario = async (page, capture) => {
  await seedRecords(page);
  await navigateTo(page, '/grocery');
  await waitForText(page, 'Your list is empty');
  await capture('grocery-empty');
  await page.getByLabel('Add an item').fill('Bread');
  await pressControl(page, 'Add to list');
  await pressControl(page, 'Bread', 'checkbox');
  await waitForText(page, 'All bought');
  await capture('grocery-all-bought');
};

export const captureGrocerySuggestions: Scenario = async (page, capture) => {
  const items = [
    createFoodItem({ name: 'Eggs', status: 'used' }),
    createFoodItem({ name: 'Spinach', status: 'discarded' }),
    createFoodItem({ name: LONG_NAME, status: 'used' }),
  ];
  await seedRecords(page, createStapleRecords(items));
  await navigateTo(page, '/grocery');
  await waitForText(page, 'Nothing yet');
  await capture('grocery-only-suggestions');
  await pressControl(page, 'Add Eggs to the list');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await capture('grocery-accepted');
};

export const captureLongGroceryList: Scenario = async (page, capture) => {
  const names = ['Avocados', 'Sourdough', 'Salmon', 'Oat milk', 'Rice', 'Coffee', 'Bin bags'];
  const groceryEntries = [
    ...names.map((name) => createGroceryEntry({ name })),
    createGroceryEntry({ name: 'Basil', quantity: '2 large bunches, or a pot if they have one' }),
    createGroceryEntry({ name: LONG_NAME, quantity: '400 g' }),
  ];
  await seedRecords(page, { groceryEntries });
  await navigateTo(page, '/grocery');
  await waitForText(page, 'Avocados');
  await capture('grocery-aisles');
};
