import { expect } from 'vitest';
import { createFoodItem } from '../dev/fixtures/records';
import { pressControl, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

it('marks an item used by cooking a recipe that Home leads to', async ({ page }) => {
  await seedRecords(page, { foodItems: [createFoodItem({ name: 'Spinach', daysLeft: 1 })] });

  await pressControl(page, "Cook with what's expiring");
  await page
    .getByRole('button', { name: /Uses spinach/ })
    .first()
    .click();
  await pressControl(page, 'Start cooking');
  await waitForText(page, /^Step 1 of/);
  const nextButton = page.getByRole('button', { name: /^Next/ });
  while (await nextButton.isVisible()) await nextButton.click();
  await pressControl(page, 'Finish');

  expect(await page.evaluate(() => devControls.context.store.getState().activeItems)).toEqual([]);
});
