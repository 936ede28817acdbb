import pluralize from 'pluralize';

/** Letters that Unicode decomposition leaves alone, though they have a plain spelling. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Food words that `pluralize` gets wrong. */
const INVARIANT_WORD_PATTERN = /(?:ous|molasses|cassis|pastis|anis|calvados|speculoos|schnapps)$/;
const PLAIN_PLURAL_PATTERN =
  /(?:cookie|brownie|blondie|smoothie|veggie|hoagie|toastie|sarnie|potpie|brie|quiche|brioche|ganache|ceviche|mousse|tiramisu|tofu|yuzu)s$/;
const I_PLURAL_PATTERN = /(?:chill?i|pierogi)es$/;

/**
 * Folds case, Latin accents, punctuation and spacing: "Crème-Fraîche " becomes "creme fraiche".
 * Other scripts keep their marks, which distinguish letters there ("й" and "и").
 */
export function foldText(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’ʼ`\u00ad\u200b]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return words?.join(' ') ?? '';
}

/** Makes one folded English word singular. Any other word is returned unchanged. */
export function singularizeWord(word: string): string {
  if (!/^[a-z]{3,}s$/.test(word) || INVARIANT_WORD_PATTERN.test(word)) return word;
  if (PLAIN_PLURAL_PATTERN.test(word)) return word.slice(0, -1);
  if (I_PLURAL_PATTERN.test(word)) return word.slice(0, -2);
  return pluralize.singular(word);
}

/** Splits text into folded, singular words: "Sun-dried Tomatoes" gives sun, dried, tomato. */
export function tokenizeFoodText(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean).map(singularizeWord);
}
