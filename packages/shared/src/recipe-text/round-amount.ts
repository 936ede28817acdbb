import { FRACTION_GLYPHS, parseAmount } from './amount';

/** Grams and millilitres, kilograms and litres, cups and spoons, or whole things. */
export type UnitKind = 'small_metric' | 'large_metric' | 'customary' | 'count';

const MEASURABLE_FRACTIONS = ['⅛', '⅙', '¼', '⅓', '½', '⅔', '¾'].map((glyph) => ({
  glyph,
  value: parseAmount(glyph),
}));

/** Rounds to a multiple of `step`, and never to zero: an ingredient must not vanish. */
function roundToStep(value: number, step: number): number {
  return Number((Math.max(1, Math.round(value / step)) * step).toFixed(2));
}

function roundToMeasurableFraction(value: number): number {
  const whole = Math.floor(value);
  return [0, ...MEASURABLE_FRACTIONS.map((fraction) => fraction.value), 1]
    .map((fraction) => whole + fraction)
    .filter((candidate) => candidate > 0)
    .reduce((best, candidate) =>
      Math.abs(candidate - value) < Math.abs(best - value) ? candidate : best,
    );
}

/** Rounds `value` to what a cook can measure in a unit of `unitKind`. */
export function roundAmount(value: number, unitKind: UnitKind): number {
  switch (unitKind) {
    case 'small_metric':
      if (value < 5) return roundToStep(value, 0.5);
      return roundToStep(value, value < 50 ? 1 : 5);
    case 'large_metric':
      return roundToStep(value, 0.05);
    case 'customary':
      return value < 10 ? roundToMeasurableFraction(value) : Math.round(value);
    case 'count':
      if (value < 1) return roundToStep(value, 0.25);
      return roundToStep(value, value < 2 ? 0.5 : 1);
  }
}

/** Formats a result of `roundAmount` as "1½", or as "1 1/2" when `usesSlash` is true. */
export function formatFraction(value: number, usesSlash: boolean): string {
  const whole = Math.floor(value);
  const fraction = MEASURABLE_FRACTIONS.find(
    (candidate) => Math.abs(whole + candidate.value - value) < 0.01,
  );
  if (!fraction) return String(value);
  const wholeText = whole > 0 ? String(whole) : '';
  return usesSlash
    ? `${wholeText} ${FRACTION_GLYPHS[fraction.glyph]}`.trim()
    : `${wholeText}${fraction.glyph}`;
}
