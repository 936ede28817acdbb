export const FRACTION_GLYPHS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
  '⅙': '1/6',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};

const GLYPH = `[${Object.keys(FRACTION_GLYPHS).join('')}]`;
const FRACTION = String.raw`(?:[1-9][/⁄][1-9]\d?|${GLYPH})`;
const MIXED_NUMBER = String.raw`\d+(?:\s+and\s+|\s+|-)${FRACTION}|\d+${GLYPH}`;
const DECIMAL = String.raw`\d{1,3}(?:,\d{3})+|\d+(?:[.,]\d+)?|\.\d+`;
const TENS_AND_UNITS = String.raw`(?:twenty|thirty|forty|fifty)[ -](?:one|two|three|four|five|six|seven|eight|nine)`;
const WORD_NUMBER = String.raw`\b(?:${TENS_AND_UNITS}|${Object.keys(NUMBER_WORDS).join('|')})\b`;

/** Regular expression source, with no capture group, for "2", "1.5", "1 1/2", "1½" or "ten". */
export const AMOUNT_PATTERN = String.raw`(?:${MIXED_NUMBER}|${FRACTION}|(?:${DECIMAL}|${WORD_NUMBER})(?:\s+and\s+a\s+half)?)`;

/** Regular expression source for what separates the two bounds of a range. */
export const RANGE_SEPARATOR_PATTERN = String.raw`(?:\s*[-–—~]\s*|[\s-]+(?:to|or)[\s-]+)`;

function parseAmountPart(part: string): number {
  if (part === 'half') return 0.5;
  const [numerator = '', denominator = '1'] = part.split(/[/⁄]/);
  const decimal = numerator.replace(/,(?=\d{3})/g, '').replace(',', '.');
  return NUMBER_WORDS[part] ?? Number(decimal) / Number(denominator);
}

/** Returns the value of `amountText`, which must match `AMOUNT_PATTERN` or be "half". */
export function parseAmount(amountText: string): number {
  return amountText
    .toLowerCase()
    .replace(new RegExp(GLYPH), (glyph) => ` ${FRACTION_GLYPHS[glyph]}`)
    .split(/[\s-]+/)
    .filter((part) => !['', 'and', 'a'].includes(part))
    .reduce((sum, part) => sum + parseAmountPart(part), 0);
}
