import { expect } from 'vitest';
import { createFoodItem } from '../dev/fixtures/records';
import { pressControl, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

it('opens the recipes of a pending alert from the dev panel', async ({ page }) => {
  const spinach = createFoodItem({ name: 'Spinach', daysLeft: 3 });
  await seedRecords(page, { foodItems: [spinach] });

  await pressControl(page, 'Dev panel');
  await pressControl(page, /^Spinach will need using by Wednesday/);

  await waitForText(page, 'Featuring Spinach');
  expect(page.url()).toContain(`/recipes?itemId=${spinach.id}`);
});
