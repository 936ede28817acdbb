import { describe, expect, it } from 'vitest';
import { darkColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const grounds = [colors.background, colors.surface, colors.insetSurface];
  return [
    [colors.onPrimary, colors.primary],
    [colors.onInverseSurface, colors.inverseSurface],
    [colors.inversePrimary, colors.inverseSurface],
    ...grounds.map((ground) => [colors.text, ground]),
    ...Object.values(colors.tones).flatMap(({ text, container }) => [
      ...[container, ...grounds].map((ground) => [text, ground]),
      [colors.text, container],
      [colors.secondaryText, container],
    ]),
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it('gives all text a contrast of at least 4.5', () => {
    const weakPairs = listTextPairs(colors).filter((pair) => getContrastRatio(...pair) < 4.5);

    expect(weakPairs).toEqual([]);
  });

  it('gives control borders a contrast of at least 3', () => {
    expect(getContrastRatio(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
