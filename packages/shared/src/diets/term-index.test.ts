import { expect, it } from 'vitest';

import { INGREDIENT_FAMILIES } from './families';
import { splitTermList } from './food-groups';
import { QUALIFIERS, SUBSTITUTIONS } from './qualifiers';
import { isKnownWord } from './term-index';
import { tokenizeText } from './tokenize';

const TERMS = [
  ...INGREDIENT_FAMILIES.map(({ terms }) => terms),
  ...QUALIFIERS.map(({ terms }) => terms),
  ...SUBSTITUTIONS.flatMap(({ bases, products }) => [bases, products]),
].flatMap(splitTermList);

it('spells every term as the tokenizer does, so that it can match', () => {
  const unreachableTerms = TERMS.filter((term) => tokenizeText(term).join(' ') !== term);

  expect(unreachableTerms).toEqual([]);
});

it('has no plural that would stop its singular from matching', () => {
  const words = TERMS.flatMap((term) => term.split(' '));

  const plurals = words.filter((word) => word.endsWith('s') && isKnownWord(word.slice(0, -1)));

  expect(plurals).toEqual([]);
});
