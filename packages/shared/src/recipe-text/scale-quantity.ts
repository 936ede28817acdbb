import pluralize from 'pluralize';

import { findCatalogEntry } from '../catalog';
import { AMOUNT_PATTERN, parseAmount, RANGE_SEPARATOR_PATTERN } from './amount';
import { formatFraction, roundAmount, type UnitKind } from './round-amount';

const SMALL_METRIC_UNIT = 'g|grams?|grammes?|ml|millilit(?:re|er)s?';
const LARGE_METRIC_UNIT = 'kg|kilos?|kilograms?|l|lit(?:re|er)s?';
const CUSTOMARY_UNIT =
  'cups?|tsps?|tbsps?|tbs|teaspoons?|tablespoons?|(?:fl )?oz|ounces?|lbs?|pounds?|pints?|quarts?';
const MEASURE_UNIT = String.raw`(?:${SMALL_METRIC_UNIT}|${LARGE_METRIC_UNIT}|${CUSTOMARY_UNIT})\b`;
const CONTAINER = String.raw`\b(?:tin|can|jar|pack|packet|package|bag|bottle|carton|tub|pot|block|box|pouch|punnet)(?:e?s)?\b`;
const PORTION = String.raw`\b(?:clove|slice|sprig|stick|stalk|rasher|fillet|handful|bunch|head|piece|sheet|knob|pinch|dash|splash|drop|breast|thigh|steak|chop|leaf|leaves|bulb|ball|cube|wedge|ear|cob|nest|scoop|strip|spear|portion|serving|sachet|loaf|loaves|glass|mug)(?:e?s)?\b`;

/** Captures the lower bound, the separator and the upper bound. */
const AMOUNT_OR_RANGE = String.raw`(${AMOUNT_PATTERN})(?:(${RANGE_SEPARATOR_PATTERN})(${AMOUNT_PATTERN}))?`;
const FIRST_AMOUNT = new RegExp(AMOUNT_OR_RANGE, 'i');
const MEASURE = new RegExp(
  String.raw`${AMOUNT_OR_RANGE}(\s*(?:(?:heaped|heaping|level|rounded|scant)\s+)?)(${MEASURE_UNIT})`,
  'gi',
);
const SINGLE_CONTAINER = new RegExp(
  String.raw`^${AMOUNT_PATTERN}[\s-]*${MEASURE_UNIT}\s+${CONTAINER}`,
  'i',
);
const IMPLICIT_ONE = new RegExp(
  String.raw`^an? (?=(?:small |large )?(?:${MEASURE_UNIT}|${CONTAINER}|clove|slice|bunch|head))`,
  'i',
);
/** Marks a weight or volume as that of one unit, which stays the same when the count changes. */
const PER_UNIT_SIZE = new RegExp(String.raw`^\s*(?:[x×]\s*\d|\(?\d)|\beach\b|${CONTAINER}`, 'i');
/** A doubled "2 cm piece" is one longer piece. */
const LENGTH_SUFFIX = /^[\s-]*(?:cm|mm|inch)/i;
const COUNTED_NOUN = new RegExp(`${CONTAINER}|${PORTION}`, 'i');
/** Text after a number that makes it something other than a quantity: "70% cocoa", "2 cm deep". */
const NON_QUANTITY_SUFFIX = /^\s*(?:%|°|per\b|(?:cm|mm|inch(?:es)?) (?:deep|thick)\b)/i;

const SMALL_METRIC_WORD = new RegExp(`^(?:${SMALL_METRIC_UNIT})$`, 'i');
const LARGE_METRIC_WORD = new RegExp(`^(?:${LARGE_METRIC_UNIT})$`, 'i');

function getUnitKind(unit: string): UnitKind {
  if (SMALL_METRIC_WORD.test(unit)) return 'small_metric';
  return LARGE_METRIC_WORD.test(unit) ? 'large_metric' : 'customary';
}

function inflectNoun(noun: string, amount: number): string {
  return amount > 1 ? pluralize.plural(noun) : pluralize.singular(noun);
}

/** Scales the amount or range that `match` captured with `AMOUNT_OR_RANGE`. */
function scaleRange(
  match: (string | undefined)[],
  factor: number,
  unitKind: UnitKind,
): { text: string; upperBound: number } {
  const [, lowerText = '', separator, upperText = lowerText] = match;
  const lowerBound = roundAmount(parseAmount(lowerText) * factor, unitKind);
  const upperBound = roundAmount(parseAmount(upperText) * factor, unitKind);
  const isMetric = unitKind === 'small_metric' || unitKind === 'large_metric';
  const usesSlash = `${lowerText}${upperText}`.includes('/');
  const bounds = lowerBound === upperBound ? [lowerBound] : [lowerBound, upperBound];
  const text = bounds
    .map((bound) => (isMetric ? String(bound) : formatFraction(bound, usesSlash)))
    .join(separator);
  return { text, upperBound };
}

/** Returns the metric unit that suits `amount` of `unit` better: 1500 g is 1.5 kg. */
function findMetricConversion(
  amount: number,
  unit: string,
): { unit: string; ratio: number } | undefined {
  const isMass = /^[gk]/i.test(unit);
  const unitKind = getUnitKind(unit);
  if (unitKind === 'small_metric' && amount >= 1000) {
    return { unit: isMass ? 'kg' : 'litre', ratio: 0.001 };
  }
  if (unitKind === 'large_metric' && amount < 1) return { unit: isMass ? 'g' : 'ml', ratio: 1000 };
  return undefined;
}

/** Scales every weight and volume, so that both halves of "1 cup (240 ml)" stay in step. */
function scaleMeasures(text: string, factor: number): string {
  return text.replace(MEASURE, (...match: string[]) => {
    const [, lowerText = '', , , spacing = '', originalUnit = ''] = match;
    const conversion = findMetricConversion(parseAmount(lowerText) * factor, originalUnit);
    const unit = conversion?.unit ?? originalUnit;
    const range = scaleRange(match, factor * (conversion?.ratio ?? 1), getUnitKind(unit));
    const isAbbreviation = /^(?:k?g|m?l|tb?sps?|tbs|(?:fl )?oz|lbs?)$/i.test(unit);
    return isAbbreviation
      ? `${range.text}${spacing}${unit}`
      : `${range.text}${spacing || ' '}${inflectNoun(unit, range.upperBound)}`;
  });
}

/** Makes the noun that follows a count agree with `count`: "large clove, crushed". */
function inflectCountedNoun(text: string, count: number): string {
  if (LENGTH_SUFFIX.test(text)) return text;
  if (COUNTED_NOUN.test(text))
    return text.replace(COUNTED_NOUN, (noun) => inflectNoun(noun, count));
  return text.replace(
    /^([a-z\s-]*?)([a-z]+)(?=\s*(?:$|[,(])|\s+(?:of|or|for|to|plus)\b)/i,
    (phrase, adjectives: string, noun: string) =>
      findCatalogEntry(noun) ? `${adjectives}${inflectNoun(noun, count)}` : phrase,
  );
}

/** Writes out a count that the wording only implies: "a tin", "half a lemon", "400 g tin". */
function makeCountExplicit(quantity: string): string {
  if (SINGLE_CONTAINER.test(quantity)) return `1 x ${quantity}`;
  return quantity.replace(/^half(?: an?)?\b/i, '½').replace(IMPLICIT_ONE, '1 ');
}

/** Multiplies a recipe quantity by `factor`. Text with no amount ("to taste") is unchanged. */
export function scaleQuantity(quantity: string, factor: number): string {
  if (!Number.isFinite(factor) || factor <= 0) {
    throw new RangeError(`factor must be a positive finite number, received ${factor}`);
  }
  if (factor === 1) return quantity;

  const text = makeCountExplicit(quantity.trim());
  const amountMatch = FIRST_AMOUNT.exec(text);
  if (!amountMatch) return quantity;
  if (text.search(MEASURE) === amountMatch.index) return scaleMeasures(text, factor);

  const suffix = text.slice(amountMatch.index + amountMatch[0].length);
  if (NON_QUANTITY_SUFFIX.test(suffix)) return quantity;
  const count = scaleRange(amountMatch, factor, 'count');
  const scaledSuffix = PER_UNIT_SIZE.test(suffix) ? suffix : scaleMeasures(suffix, factor);
  const prefix = text.slice(0, amountMatch.index);
  return `${prefix}${count.text}${inflectCountedNoun(scaledSuffix, count.upperBound)}`;
}
