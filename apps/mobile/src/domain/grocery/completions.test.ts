import { expect, it } from 'vitest';
import { findCompletions, listCandidates } from './completions';

const CANDIDATES = listCandidates([
  { name: 'Zucchini', isStaple: true },
  { name: 'chai tea', isStaple: false },
]);

function completeNames(text, excludedNames = []) {
  return findCompletions(text, CANDIDATES, excludedNames).map(({ name }) => name);
}

it("lists the household's names before the catalog's", () => {
  expect(completeNames('ch')[0]).toBe('Chai tea');
});

it('matches a later word after the names that start with the text', () => {
  const names = completeNames('milk');

  expect([names[0], names.includes('Oat milk')]).toEqual(['Milk', true]);
});

it('ignores letter case and accents', () => {
  expect(completeNames(' CREME F')).toEqual(['Crème fraîche']);
});

it('lists a food once among its synonyms', () => {
  expect(completeNames('zucc')).toEqual(['Zucchini']);
});

it('leaves out a food that is in To buy under another name', () => {
  expect(completeNames('zucc', ['courgette'])).toEqual([]);
});

it('offers the staples while the text is empty', () => {
  expect(completeNames('')).toEqual(['Zucchini']);
});

it('offers nothing for text without a letter or digit', () => {
  expect(completeNames('?')).toEqual([]);
});
