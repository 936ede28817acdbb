import { foldText, singularizeWord } from '../catalog';
import { isKnownWord } from './term-index';

/** The token for a comma, an opening bracket or a dash: what follows can describe what precedes. */
export const PAUSE_TOKEN = ',';
/** The token for all other punctuation that ends a phrase. */
export const STOP_TOKEN = '.';

const PUNCTUATION = /([,([–—]| - |[.;:!?)\]/\n])/;
const PAUSE_PUNCTUATION = /[,([–—-]/;

/** Known words skip `singularizeWord`, which would make non-words of "carnitas" or "toasties". */
function normalizeWord(word: string): string {
  if (!word.endsWith('s') || isKnownWord(word)) return word;
  const stem = word.slice(0, -1);
  return isKnownWord(stem) ? stem : singularizeWord(word);
}

/** Splits `text` into folded singular words and punctuation tokens. */
export function tokenizeText(text: string): string[] {
  const tokens: string[] = [];
  const segments = text
    .replace(/['’]s\b/gi, '')
    .replace(/\+/g, ' and ')
    .split(PUNCTUATION);
  segments.forEach((segment, index) => {
    const isPunctuation = index % 2 === 1;
    if (isPunctuation) {
      tokens.push(PAUSE_PUNCTUATION.test(segment) ? PAUSE_TOKEN : STOP_TOKEN);
      return;
    }
    for (const word of foldText(segment).split(' ')) {
      if (word) tokens.push(normalizeWord(word));
    }
  });
  return tokens;
}
