import { AVOIDABLE_GROUP_NAMES, MAX_AVOIDED_INGREDIENT_COUNT } from '@crisper/shared';
import type { Page } from 'playwright-core';
import { createProfile } from '../../../dev/fixtures/records';
import {
  loadDemoData,
  navigateTo,
  pressControl,
  seedRecords,
  waitForText,
} from '../../support/app-actions';
import { downloadExport, uploadFile } from '../../support/data-actions';
import type { Scenario } from '../scenario';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

export const captureProfile: Scenario = async (page, capture) => {
  await seedRecords(page, { profiles: [createProfile({ diets: ['vegetarian', 'gluten_free'] })] });
  await navigateTo(page, '/settings');
  await waitForText(page, 'Your kitchen');
  await capture('settings');
  for (const [rowName, stateName] of [
    [/^Household/, 'settings-household'],
    [/^Shopping/, 'settings-shopping'],
    [/^Cooking style/, 'settings-cooking-style'],
    [/^Diet/, 'settings-diets'],
  ] as const) {
    await pressControl(page, rowName);
    await capture(stateName);
    await pressControl(page, 'Close');
  }
  await pressControl(page, /^Ingredients to avoid/);
  await pressControl(page, 'Nuts', 'checkbox');
  await page.getByLabel('Add an ingredient').fill('coriander, blue cheese');
  await pressControl(page, 'Add');
  await capture('settings-avoided');
};

export const captureFullAvoidedList: Scenario = async (page, capture) => {
  const avoidedIngredients = [
    'Slow-roasted sun-dried tomatoes in extra virgin olive oil',
    ...AVOIDABLE_GROUP_NAMES,
    ...Array.from({ length: MAX_AVOIDED_INGREDIENT_COUNT }, (_, index) => `Spice ${index + 1}`),
  ].slice(0, MAX_AVOIDED_INGREDIENT_COUNT);
  await seedRecords(page, { profiles: [createProfile({ avoidedIngredients })] });
  await navigateTo(page, '/settings');
  await pressControl(page, /^Ingredients to avoid/);
  await page.getByLabel('Add an ingredient').fill('olives');
  await pressControl(page, 'Add');
  await capture('settings-avoided-full');
};

export const captureData: Scenario = async (page, capture) => {
  await loadDemoData(page);
  await navigateTo(page, '/settings');
  await scrollToText(page, 'Your data');
  await capture('settings-data');
  await scrollToText(page, 'Coming later');
  await capture('settings-about');
  const exportedText = await downloadExport(page);
  await uploadFile(page, /^Restore data/, exportedText.replace('"fridge"', '"garage"'));
  await waitForText(page, 'This file is damaged');
  await capture('settings-restore-damaged');
  await uploadFile(page, 'Choose another file', 'Milk, eggs');
  await waitForText(page, "This isn't a Crisper export");
  await capture('settings-restore-foreign');
  await uploadFile(page, 'Choose another file', exportedText);
  await waitForText(page, 'Restore this file?');
  await capture('settings-restore');
  await pressControl(page, 'Cancel');
  await pressControl(page, /^Delete all data/);
  await capture('settings-delete');
  await pressControl(page, 'Delete everything');
  await waitForText(page, 'All your data has been deleted');
  await capture('settings-deleted');
};

export const captureAboutPages: Scenario = async (page, capture) => {
  await seedRecords(page);
  await navigateTo(page, '/privacy');
  await waitForText(page, 'When you scan');
  await capture('privacy');
  await scrollToText(page, 'Exporting and deleting');
  await capture('privacy-end');
  await navigateTo(page, '/credits');
  await waitForText(page, 'Typeface');
  await capture('credits');
};
