import { expect } from 'vitest';
import { createFoodItem } from '../dev/fixtures/records';
import { pressControl, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

async function goToLastStep(page) {
  const position = await page
    .getByText(/^Step 1 of \d+$/)
    .filter({ visible: true })
    .textContent();
  const stepCount = Number(position.split(' ').pop());
  for (let stepNumber = 2; stepNumber <= stepCount; stepNumber += 1) {
    await pressControl(page, 'Next');
    await waitForText(page, `Step ${stepNumber} of ${stepCount}`);
  }
}

it('marks an item used by cooking a recipe that Home leads to', async ({ page }) => {
  await seedRecords(page, { foodItems: [createFoodItem({ name: 'Spinach', daysLeft: 1 })] });

  await pressControl(page, "Cook with what's expiring");
  await page
    .getByRole('button', { name: /Uses spinach/ })
    .first()
    .click();
  await pressControl(page, 'Start cooking');
  await goToLastStep(page);
  await pressControl(page, 'Finish');
  await pressControl(page, 'Finish cooking');

  await expect
    .poll(() => page.evaluate(() => devControls.context.store.getState().activeItems))
    .toEqual([]);
});
