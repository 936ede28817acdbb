import { expect } from 'vitest';
import { loadDemoData, pressControl, waitForText } from './support/app-actions';
import { it } from './support/browser-test';
import { downloadExport, uploadFile } from './support/data-actions';

it('gets every record and crop back after export, delete, restore and a restart', async ({
  page,
}) => {
  await loadDemoData(page);
  await pressControl(page, 'Settings', 'tab');
  const exportedText = await downloadExport(page);

  await pressControl(page, /^Delete all data/);
  await pressControl(page, 'Delete everything');
  await waitForText(page, 'All your data has been deleted');
  await pressControl(page, 'Settings', 'tab');
  await uploadFile(page, /^Restore data/, exportedText);
  await pressControl(page, 'Replace my data');
  await waitForText(page, 'Your data is restored');
  await page.reload();
  await pressControl(page, 'Settings', 'tab');

  const { records, crops } = JSON.parse(exportedText);
  expect(crops.length).toBeGreaterThan(0);
  expect(JSON.parse(await downloadExport(page))).toMatchObject({ records, crops });
});
