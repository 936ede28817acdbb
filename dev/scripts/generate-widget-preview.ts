// Renders the picture that Android's widget picker shows.
import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import { getWidgetContent } from '../../apps/mobile/src/domain/widget/widget-content';
import { lightColors } from '../../apps/mobile/src/theme/colors';
import { radius, sizes, spacing } from '../../apps/mobile/src/theme/metrics';
import { typography, type TextVariant } from '../../apps/mobile/src/theme/typography';
import { getIconSvg, getWidgetPalette } from '../../apps/mobile/src/widgets/widget-style';
import { createFoodItem } from '../fixtures/records';
import { TEST_DATE } from '../fixtures/time';

const OUTPUT_PATH = 'apps/mobile/assets/widget-preview.png';
const PIXELS_PER_DP = 3;
const WIDGET_SIZE = 164;
const BUTTON_HEIGHT = 32;
const BUTTON_TOP = WIDGET_SIZE - spacing.md - BUTTON_HEIGHT;

const content = getWidgetContent([createFoodItem({ name: 'Spinach', daysLeft: 2 })], TEST_DATE);
const palette = getWidgetPalette(content.tone, lightColors);

function renderShapes(): Buffer {
  const icon = getIconSvg(content.tone, palette.accent).replace(
    '<svg',
    `<svg x="${spacing.md}" y="${spacing.md}" width="${sizes.smallIcon}" height="${sizes.smallIcon}"`,
  );
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDGET_SIZE} ${WIDGET_SIZE}"
      width="${WIDGET_SIZE * PIXELS_PER_DP}" height="${WIDGET_SIZE * PIXELS_PER_DP}">
      <rect width="100%" height="100%" rx="${radius.card}" fill="${palette.background}"/>
      <rect x="${spacing.md}" y="${BUTTON_TOP}" width="${WIDGET_SIZE - 2 * spacing.md}"
        height="${BUTTON_HEIGHT}" rx="${radius.chip}" fill="${palette.button}"/>
      ${icon}
    </svg>`);
}

/** `top` and `left` are in dp. Without `left`, the text is centred. */
async function renderText(
  text: string,
  variant: TextVariant,
  color: string,
  { top, left }: { top: number; left?: number },
): Promise<OverlayOptions> {
  const { fontFamily, fontSize } = typography[variant];
  const weightDirectory = fontFamily.replace('Inter_', '');
  const fontfile = createRequire(__filename).resolve(
    `@expo-google-fonts/inter/${weightDirectory}/${fontFamily}.ttf`,
  );
  const markup = `<span color="${color}" weight="${parseInt(weightDirectory)}">${text}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: `Inter ${fontSize * PIXELS_PER_DP}`, fontfile, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const centredLeft = Math.round((WIDGET_SIZE * PIXELS_PER_DP - info.width) / 2);
  return {
    input: data,
    top: top * PIXELS_PER_DP,
    left: left === undefined ? centredLeft : left * PIXELS_PER_DP,
  };
}

async function renderPreview(): Promise<void> {
  const left = spacing.md;
  const statusLeft = left + sizes.smallIcon + spacing.xs;
  await sharp(renderShapes())
    .composite([
      await renderText(content.status, 'label', palette.accent, { top: 15, left: statusLeft }),
      await renderText(content.title, 'heading', palette.title, { top: 73, left }),
      await renderText(content.detail, 'secondaryStrong', palette.accent, { top: 97, left }),
      await renderText(content.action, 'label', palette.title, { top: BUTTON_TOP + 11 }),
    ])
    .png({ compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
}

void renderPreview();
