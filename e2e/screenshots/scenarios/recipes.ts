import type { Page } from 'playwright-core';
import { createRecipe } from '../../../dev/fixtures/recipes';
import { createFoodItem, createProfile } from '../../../dev/fixtures/records';
import {
  loadDemoData,
  navigateTo,
  pressControl,
  seedRecords,
  setApiFaults,
  waitForText,
} from '../../support/app-actions';
import type { Scenario } from '../scenario';

function openFirstRecipe(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /serves \d/ })
    .first()
    .click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

export const captureIdeas: Scenario = async (page, capture) => {
  await loadDemoData(page);
  await navigateTo(page, '/recipes');
  await waitForText(page, '5 of 5 left today');
  await capture('recipes');
  await pressControl(page, 'Change items');
  await capture('recipes-picker');
  await pressControl(page, 'Close');
  await openFirstRecipe(page);
  await waitForText(page, 'Start cooking');
  await capture('recipe');
  await scrollToText(page, "You'll need");
  await capture('recipe-ingredients');
  await scrollToText(page, 'Steps');
  await capture('recipe-steps');
  await pressControl(page, 'Back');
  await setApiFaults(page, { failure: 'offline' });
  await pressControl(page, 'Regenerate');
  await waitForText(page, 'These are your last ideas.');
  await capture('recipes-offline');
  await setApiFaults(page, {});
  for (let leftCount = 4; leftCount >= 0; leftCount -= 1) {
    await pressControl(page, 'Regenerate');
    await waitForText(page, `${leftCount} of 5 left today`);
  }
  await pressControl(page, 'Regenerate');
  await capture('recipes-limit');
};

export const captureEmptyFridge: Scenario = async (page, capture) => {
  await seedRecords(page);
  await setApiFaults(page, { delayMs: 40_000 });
  await navigateTo(page, '/recipes');
  await waitForText(page, 'Show quick ideas');
  await capture('recipes-loading');
  await pressControl(page, 'Show quick ideas');
  await waitForText(page, '5 of 5 left today');
  await capture('recipes-cupboard');
  await pressControl(page, 'Saved recipes');
  await capture('saved-recipes-empty');
  await navigateTo(page, '/recipe/unknown');
  await capture('recipe-gone');
};

export const captureWarnings: Scenario = async (page, capture) => {
  const chicken = createFoodItem({ name: 'Chicken', daysLeft: -2 });
  const spinach = createFoodItem({ name: 'Spinach', daysLeft: 0 });
  const longName = 'Organic heritage purple sprouting broccoli from the market';
  const foodItems = [chicken, spinach, createFoodItem({ name: longName })];
  const savedRecipe = createRecipe({
    title: 'Slow-cooked chicken with spinach, preserved lemon and a crisp herb and garlic crumb',
    minutes: 135,
    saved: true,
    usedItemNames: ['Chicken', 'Spinach', longName],
    usesItemIds: foodItems.map((item) => item.id),
    ingredients: foodItems.map(({ name }) => ({ name, qty: '2 large handfuls, chopped' })),
    steps: [{ text: 'Simmer everything for 2 hours.' }],
    dietTags: ['gluten_free'],
  });
  await seedRecords(page, {
    profiles: [createProfile({ diets: ['vegetarian'] })],
    foodItems,
    recipes: [savedRecipe, createRecipe({ saved: true })],
  });
  await navigateTo(page, `/recipes?itemId=${chicken.id}`);
  await waitForText(page, '5 of 5 left today');
  await capture('recipes-featured-unsafe');
  await setApiFaults(page, { failure: 'unavailable' });
  await navigateTo(page, `/recipes?itemId=${spinach.id}`);
  await waitForText(page, 'Retry');
  await capture('recipes-featured-past-estimate');
  await pressControl(page, 'Saved recipes');
  await waitForText(page, '2 recipes');
  await capture('saved-recipes');
  await navigateTo(page, `/recipe/${savedRecipe.id}`);
  await capture('recipe-warnings');
  await scrollToText(page, 'You have');
  await capture('recipe-long-names');
};

export const captureTooFewRecipes: Scenario = async (page, capture) => {
  await seedRecords(page, { profiles: [createProfile({ avoidedIngredients: ['nuts', 'the'] })] });
  await setApiFaults(page, { failure: 'refused' });
  await navigateTo(page, '/recipes');
  await waitForText(page, 'Open Settings');
  await capture('recipes-too-few');
};
