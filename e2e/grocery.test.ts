import { expect } from 'vitest';
import { createGroceryEntry } from '../dev/fixtures/grocery';
import { navigateTo, seedRecords, waitForText } from './support/app-actions';
import { it } from './support/browser-test';

async function openGroceryList(page, names) {
  await seedRecords(page, { groceryEntries: names.map((name) => createGroceryEntry({ name })) });
  await navigateTo(page, '/grocery');
  await waitForText(page, names.length > 0 ? `${names.length} to buy` : 'Your list is empty');
}

it('keeps the focus in the field, so that several entries are typed in a row', async ({ page }) => {
  await openGroceryList(page, []);
  await page.getByLabel('Add an item').click();

  for (const [index, name] of ['Bread', 'Limes', 'Milk'].entries()) {
    await page.keyboard.type(`${name}\n`);
    await waitForText(page, `${index + 1} to buy`);
  }

  expect(await page.getByRole('checkbox').count()).toBe(3);
});

it('checks off one entry on a double tap', async ({ page }) => {
  await openGroceryList(page, ['Apples', 'Bread', 'Milk']);

  await page.getByRole('checkbox', { name: 'Apples' }).dblclick({ delay: 60 });
  await waitForText(page, 'Bought');

  expect(await page.getByRole('checkbox', { checked: true }).allInnerTexts()).toEqual(['Apples']);
});

it('deletes an entry with a swipe', async ({ page }) => {
  await openGroceryList(page, ['Apples', 'Bread']);
  const { x, y, width, height } = await page
    .getByRole('checkbox', { name: 'Apples' })
    .boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await waitForText(page, 'Apples deleted');

  await expect.poll(() => page.getByRole('checkbox').allInnerTexts()).toEqual(['Bread']);
});
