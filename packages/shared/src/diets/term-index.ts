import { INGREDIENT_FAMILIES } from './families';
import { type FoodGroup, splitTermList } from './food-groups';
import { QUALIFIERS, SUBSTITUTIONS } from './qualifiers';

export interface Term {
  text: string;
  words: string[];
  groups: FoodGroup[];
  genericTerms: string[];
  isDish: boolean;
  isBrand: boolean;
  /** Not empty only for a qualifier. */
  removedGroups: readonly FoodGroup[];
  substitutions: { bases: Set<string>; removedGroups: readonly FoodGroup[] }[];
}

interface TermIndex {
  termsByFirstWord: Map<string, Term[]>;
  vocabulary: Set<string>;
}

function getOrAddTerm({ termsByFirstWord, vocabulary }: TermIndex, text: string): Term {
  const words = text.split(' ');
  const [firstWord = ''] = words;
  const terms = termsByFirstWord.get(firstWord) ?? [];
  const existingTerm = terms.find((term) => term.text === text);
  if (existingTerm) return existingTerm;

  const term: Term = {
    text,
    words,
    groups: [],
    genericTerms: [],
    isDish: false,
    isBrand: false,
    removedGroups: [],
    substitutions: [],
  };
  terms.push(term);
  termsByFirstWord.set(firstWord, terms);
  words.forEach((word) => vocabulary.add(word));
  return term;
}

function buildTermIndex(): TermIndex {
  const index: TermIndex = { termsByFirstWord: new Map(), vocabulary: new Set() };
  for (const family of INGREDIENT_FAMILIES) {
    const genericTerms = family.genericTerms ? splitTermList(family.genericTerms) : [];
    for (const text of splitTermList(family.terms)) {
      const term = getOrAddTerm(index, text);
      term.groups.push(...family.groups);
      term.genericTerms.push(...genericTerms);
      if (family.isDish) term.isDish = true;
      if (family.isBrand) term.isBrand = true;
    }
  }
  for (const { terms, removedGroups } of QUALIFIERS) {
    for (const text of splitTermList(terms))
      getOrAddTerm(index, text).removedGroups = removedGroups;
  }
  for (const { bases, products, removedGroups } of SUBSTITUTIONS) {
    const substitution = { bases: new Set(splitTermList(bases)), removedGroups };
    for (const text of splitTermList(products)) {
      getOrAddTerm(index, text).substitutions.push(substitution);
    }
  }
  return index;
}

let termIndex: TermIndex | undefined;

/** Built on first use, to keep it out of the app's start-up. */
function getTermIndex(): TermIndex {
  termIndex ??= buildTermIndex();
  return termIndex;
}

export function isKnownWord(word: string): boolean {
  return getTermIndex().vocabulary.has(word);
}

export function hasWordsAt(tokens: string[], startIndex: number, words: string[]): boolean {
  return words.every((word, offset) => tokens[startIndex + offset] === word);
}

/** English compounds take the groups of their last part: "monkfish", "flatbread", "bierwurst". */
const COMPOUND_HEAD = /.(fish|bread|brot|wurst|cake|burger|cheese|steak)$/;

/** Finds the longest term that starts at `startIndex`, so that "butter bean" hides "butter". */
export function findTermAt(tokens: string[], startIndex: number): Term | undefined {
  const { termsByFirstWord } = getTermIndex();
  const token = tokens[startIndex] ?? '';
  const terms = termsByFirstWord.get(token);
  if (!terms) {
    const head = COMPOUND_HEAD.exec(token)?.[1];
    return head ? findTermAt([head], 0) : undefined;
  }

  let longestTerm: Term | undefined;
  for (const term of terms) {
    const isLonger = term.words.length > (longestTerm?.words.length ?? 0);
    if (isLonger && hasWordsAt(tokens, startIndex, term.words)) longestTerm = term;
  }
  return longestTerm;
}
