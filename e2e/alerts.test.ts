import { expect } from 'vitest';
import { createFoodItem } from '../dev/fixtures/records';
import { pressControl, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

it('schedules the alert again after a reload, and opens its recipes from the dev panel', async ({
  page,
}) => {
  const spinach = createFoodItem({ name: 'Spinach', daysLeft: 3 });
  await seedRecords(page, { foodItems: [spinach] });
  await page.reload();

  await pressControl(page, 'Dev panel');
  await pressControl(page, /^(Time to check )?Spinach( will need|, The estimate)/);

  await waitForText(page, 'Featuring Spinach');
  expect(page.url()).toContain(`/recipes?itemId=${spinach.id}`);
});
