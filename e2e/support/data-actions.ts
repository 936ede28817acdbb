import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { pressControl } from './app-actions';

/** Taps Export data in Settings, and returns the content of the downloaded file. */
export async function downloadExport(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, /^Export data/),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Taps a button that opens the file picker, and picks a file that contains `text`. */
export async function uploadFile(
  page: Page,
  buttonName: string | RegExp,
  text: string,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'crisper.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
