import { type FoodGroup, splitTermList } from './food-groups';
import { findTermAt, type Term } from './term-index';
import { PAUSE_TOKEN, STOP_TOKEN } from './tokenize';

/** One occurrence of a term in a text. */
export interface Mention {
  term: Term;
  startIndex: number;
  /** The groups of `term` that no qualifier or substitution has removed. */
  groups: FoodGroup[];
  /** True when the word before `term` names what it is made of: "cauliflower steak". */
  isSubstitute: boolean;
}

/** Tokens that end a phrase, and with it the reach of a qualifier. */
const PHRASE_BOUNDARIES = new Set([
  PAUSE_TOKEN,
  STOP_TOKEN,
  ...splitTermList(`and, or, with, without, in, into, on, onto, over, under, to, for, from, plus,
    then, but, if, until, while, before, after, alongside, through, using, instead, the, a, an, n`),
]);
const QUALIFIER_JOINERS = new Set([PAUSE_TOKEN, 'and']);

function removeGroups(mention: Mention, removedGroups: readonly FoodGroup[]): void {
  mention.groups = mention.groups.filter((group) => !removedGroups.includes(group));
}

function createMention(term: Term, tokens: string[], startIndex: number): Mention {
  const mention = { term, startIndex, groups: term.groups, isSubstitute: false };
  for (const { bases, removedGroups } of term.substitutions) {
    if (bases.has(tokens[startIndex - 1] ?? '')) {
      removeGroups(mention, removedGroups);
      mention.isSubstitute = true;
    }
  }
  return mention;
}

/** Reads consecutive qualifiers from `startIndex`: "vegan, gluten-free and nut-free". */
function readQualifiers(
  tokens: string[],
  startIndex: number,
): { removedGroups: FoodGroup[]; endIndex: number } {
  const term = findTermAt(tokens, startIndex);
  if (!term?.removedGroups.length) return { removedGroups: [], endIndex: startIndex };

  const endIndex = startIndex + term.words.length;
  const joinerLength = QUALIFIER_JOINERS.has(tokens[endIndex] ?? '') ? 1 : 0;
  const rest = readQualifiers(tokens, endIndex + joinerLength);
  return {
    removedGroups: [...term.removedGroups, ...rest.removedGroups],
    endIndex: rest.removedGroups.length > 0 ? rest.endIndex : endIndex,
  };
}

/**
 * Finds the terms in `tokens`. A qualifier applies to the rest of its phrase; one before
 * punctuation applies to the food before it, as in "pasta (gluten-free)".
 */
export function findMentions(tokens: string[]): Mention[] {
  const mentions: Mention[] = [];
  let phraseRemovedGroups: FoodGroup[] = [];
  /** The mentions that a trailing qualifier would describe. */
  let precedingMentions: Mention[] = [];
  let index = 0;

  while (index < tokens.length) {
    const term = findTermAt(tokens, index);
    if (!term) {
      const token = tokens[index] ?? '';
      if (PHRASE_BOUNDARIES.has(token)) {
        phraseRemovedGroups = [];
        const isBeforeQualifier = findTermAt(tokens, index + 1)?.removedGroups.length;
        if (token !== PAUSE_TOKEN || !isBeforeQualifier) precedingMentions = [];
      }
      index += 1;
    } else if (term.removedGroups.length > 0) {
      const { removedGroups, endIndex } = readQualifiers(tokens, index);
      const isTrailing = [PAUSE_TOKEN, STOP_TOKEN].includes(tokens[endIndex] ?? STOP_TOKEN);
      const isSamePhrase = tokens[index - 1] !== PAUSE_TOKEN;
      precedingMentions
        .filter((mention) => isTrailing || (isSamePhrase && mention.term.isBrand))
        .forEach((mention) => removeGroups(mention, removedGroups));
      phraseRemovedGroups = [...phraseRemovedGroups, ...removedGroups];
      precedingMentions = [];
      index = endIndex;
    } else {
      const mention = createMention(term, tokens, index);
      removeGroups(mention, phraseRemovedGroups);
      mentions.push(mention);
      precedingMentions.push(mention);
      index += term.words.length;
    }
  }
  return mentions;
}
