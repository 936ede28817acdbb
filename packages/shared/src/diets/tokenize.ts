import { foldText, singularizeWord } from '../catalog';
import { isKnownWord } from './term-index';

/** The token for a comma, an opening bracket or a dash: what follows can describe what precedes. */
export const PAUSE_TOKEN = ',';
/** The token for all other punctuation that ends a phrase. */
export const STOP_TOKEN = '.';

/** Matches one punctuation mark, a spaced hyphen, or a run of anything else up to a space. */
const CHUNK = /[,([–—.;:!?)\]/\n+]| - |[^\s,([–—.;:!?)\]/+]+/g;
const PAUSE_CHUNK = /^(?:[,([–—]| - )$/;
const STOP_CHUNK = /^[.;:!?)\]/\n]$/;

/** Folding is the slowest part of a check, and recipes repeat a small vocabulary. */
const tokensByChunk = new Map<string, string[]>();
const MAX_CACHED_CHUNK_COUNT = 5000;

/** Known words skip `singularizeWord`, which would make non-words of "carnitas" or "toasties". */
function normalizeWord(word: string): string {
  if (!word.endsWith('s') || isKnownWord(word)) return word;
  const stem = word.slice(0, -1);
  return isKnownWord(stem) ? stem : singularizeWord(word);
}

function tokenizeChunk(chunk: string): string[] {
  if (PAUSE_CHUNK.test(chunk)) return [PAUSE_TOKEN];
  if (STOP_CHUNK.test(chunk)) return [STOP_TOKEN];
  if (chunk === '+') return ['and'];
  const chunkWithoutPossessive = chunk.replace(/['’]s\b/gi, '');
  return foldText(chunkWithoutPossessive).split(' ').filter(Boolean).map(normalizeWord);
}

/** Splits `text` into folded singular words and punctuation tokens. */
export function tokenizeText(text: string): string[] {
  if (tokensByChunk.size > MAX_CACHED_CHUNK_COUNT) tokensByChunk.clear();
  const tokens: string[] = [];
  for (const chunk of text.match(CHUNK) ?? []) {
    let chunkTokens = tokensByChunk.get(chunk);
    if (!chunkTokens) {
      chunkTokens = tokenizeChunk(chunk);
      tokensByChunk.set(chunk, chunkTokens);
    }
    tokens.push(...chunkTokens);
  }
  return tokens;
}
