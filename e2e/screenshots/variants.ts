import type { Page } from 'playwright-core';
import sharp from 'sharp';

export interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale?: number;
}

export const VARIANTS: Variant[] = [
  { name: '390-light', width: 390, height: 800, colorScheme: 'light' },
  { name: '390-dark', width: 390, height: 800, colorScheme: 'dark' },
  { name: '320-light', width: 320, height: 600, colorScheme: 'light' },
  { name: '320-dark', width: 320, height: 600, colorScheme: 'dark' },
  // A browser has no font scale. This width turns on the stacked layouts, and the text has the same
  // share of it as at font scale 2.0 on a 320 pt screen.
  { name: 'large-text', width: 299, height: 620, colorScheme: 'light', textScale: 1.87 },
  { name: 'tablet-light', width: 820, height: 1100, colorScheme: 'light' },
  { name: 'tablet-dark', width: 820, height: 1100, colorScheme: 'dark' },
];

const LAYOUT_DELAY_MS = 400;

/** Runs in the page. The caps mirror `maxFontScales`; a scale of 1 restores the text. */
function scaleText(scale: number): void {
  const elements = document.querySelectorAll<HTMLElement>('[dir=auto], input');
  for (const element of elements) element.style.zoom = '';
  if (scale === 1) return;
  for (const element of elements) {
    const isTitle = parseFloat(getComputedStyle(element).fontSize) >= 28;
    const maxScale = element.closest('[role=tab], [role=img]') ? 1.12 : isTitle ? 1.4 : scale;
    element.style.zoom = String(Math.min(scale, maxScale));
  }
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.waitForTimeout(LAYOUT_DELAY_MS / 2);
  await page.evaluate(scaleText, variant.textScale ?? 1);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Sets the images side by side, at one pixel per point. */
export async function createContactSheet(
  images: { variant: Variant; png: Buffer }[],
): Promise<Buffer> {
  const gap = 12;
  const layers = [];
  let left = gap;
  for (const { variant, png } of images) {
    const width = Math.min(variant.width, 480);
    layers.push({ input: await sharp(png).resize({ width }).toBuffer(), left, top: gap });
    left += width + gap;
  }
  return sharp({ create: { width: left, height: 800 + 2 * gap, channels: 3, background: '#999' } })
    .composite(layers)
    .png()
    .toBuffer();
}
