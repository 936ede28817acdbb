import { expect } from 'vitest';
import { createFoodItem } from '../dev/fixtures/records';
import { seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

async function swipeSpinachRow(page, distance) {
  await seedRecords(page, { foodItems: [createFoodItem(), createFoodItem({ name: 'Milk' })] });
  const { x, y, width, height } = await page
    .getByRole('button', { name: /^Spinach,/ })
    .boundingBox();
  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

it('marks a swiped item without opening it', async ({ page }) => {
  await swipeSpinachRow(page, 200);

  await waitForText(page, 'Spinach marked as used');

  expect(new URL(page.url()).pathname).toBe('/');
});
