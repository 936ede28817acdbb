import { describe, expect, it } from 'vitest';
import { foldText, singularizeWord, tokenizeFoodText } from './text';

describe('foldText', () => {
  it.each([
    ['  Crème-Fraîche ', 'creme fraiche'],
    ['Goat’s   cheese', 'goats cheese'],
    ['Mac & cheese', 'mac and cheese'],
    ['Weißwurst', 'weisswurst'],
    ['Smørrebrød', 'smorrebrod'],
    ['İNCİR', 'incir'],
    ['Ｍｉｌｋ 🥛', 'milk'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(['чай', 'だいこん', 'पनीर', '김치', 'حليب'])(
    'keeps the letters and marks of %s',
    (text) => {
      expect(foldText(text)).toBe(text);
    },
  );
});

describe('singularizeWord', () => {
  it.each([
    ['tomatoes', 'tomato'],
    ['berries', 'berry'],
    ['leaves', 'leaf'],
    ['olives', 'olive'],
    ['radishes', 'radish'],
    ['cheeses', 'cheese'],
    ['kiwis', 'kiwi'],
    ['pies', 'pie'],
    ['cookies', 'cookie'],
    ['smoothies', 'smoothie'],
    ['quiches', 'quiche'],
    ['mousses', 'mousse'],
    ['chillies', 'chilli'],
  ])('turns %s into %s', (word, expected) => {
    expect(singularizeWord(word)).toBe(expected);
  });

  it.each(['bass', 'hummus', 'houmous', 'couscous', 'asparagus', 'molasses', 'ramen', 'cos'])(
    'leaves %s unchanged',
    (word) => {
      expect(singularizeWord(word)).toBe(word);
    },
  );
});

describe('tokenizeFoodText', () => {
  it('returns folded, singular words', () => {
    expect(tokenizeFoodText('Sun-dried Tomatoes')).toEqual(['sun', 'dried', 'tomato']);
  });

  it('returns no word for punctuation', () => {
    expect(tokenizeFoodText(' … ')).toEqual([]);
  });
});
