import type { WidgetTone } from '../domain/widget/widget-content';
import type { Colors } from '../theme/colors';

type HexColor = `#${string}`;

export type WidgetPalette = Record<'background' | 'title' | 'accent' | 'button', HexColor>;

export function getWidgetPalette(tone: WidgetTone, colors: Colors): WidgetPalette {
  return {
    background: colors.tones[tone].container,
    title: colors.text,
    accent: colors.tones[tone].text,
    button: colors.surface,
  } as WidgetPalette;
}

/** Lucide's icons on their 24-unit grid, as Home shows them. A widget cannot run its components. */
const ICON_SHAPES: Record<WidgetTone, string> = {
  use_today: '<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>',
  use_soon: '<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>',
  fresh: '<circle cx="12" cy="12" r="10"/><path d="m9 12 2 2 4-4"/>',
  primary:
    '<path d="M3 7V5a2 2 0 0 1 2-2h2M17 3h2a2 2 0 0 1 2 2v2M21 17v2a2 2 0 0 1-2 2h-2M7 21H5a2 2 0 0 1-2-2v-2M7 12h10"/>',
};

export function getIconSvg(tone: WidgetTone, color: HexColor): string {
  const stroke = `stroke="${color}" stroke-width="2.25" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" ${stroke}>${ICON_SHAPES[tone]}</svg>`;
}
