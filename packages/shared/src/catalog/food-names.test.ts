import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCatalogEntry, findHeadNounEntry, normalizeFoodName } from './food-names';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const nameArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[a-z]{1,6}(s|es|ies|ses|ves|oes)$/),
);

describe('normalizeFoodName', () => {
  it.each([
    ['banana', 'Bananas'],
    ['cookie', 'Cookies'],
    ['Courgette', 'zucchinis'],
    ['Spring onions', 'scallion'],
    ['yogurt', 'Yoghurts'],
    ['jalapeno', 'JALAPEÑOS'],
    ['chili', 'chillies'],
    ['stir fry', 'Stir-fries'],
    ['Öl', 'öl'],
    ['Молоко', 'молоко'],
    ['ΑΝΑΝΑΣ', 'ανανας'],
  ])('treats %s and %s as one food', (firstName, secondName) => {
    expect(normalizeFoodName(firstName)).toBe(normalizeFoodName(secondName));
  });

  it.each([
    ['milk', 'oat milk'],
    ['butter', 'peanut butter'],
    ['chicken', 'chicken soup'],
    ['🍎', '🍐'],
  ])('keeps %s and %s apart', (firstName, secondName) => {
    expect(normalizeFoodName(firstName)).not.toBe(normalizeFoodName(secondName));
  });

  it.each(['sea bass', 'hummus'])('does not shorten %s', (name) => {
    expect(normalizeFoodName(name)).toBe(name);
  });

  it('keeps names in every script', () => {
    expect(['Öl', 'Молоко', '豆腐'].map(normalizeFoodName)).toEqual(['ol', 'молоко', '豆腐']);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(nameArbitrary.map(normalizeFoodName), (normalizedName) => {
        expect(normalizeFoodName(normalizedName)).toBe(normalizedName);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is empty only for a blank name', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(normalizeFoodName(name) === '').toBe(name.trim() === '');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findCatalogEntry', () => {
  it('finds an entry by an alias in any case and number', () => {
    expect(findCatalogEntry(' EGGPLANT ')?.name).toBe('aubergines');
  });

  it.each(['chocolate milk', 'constructor', ''])('finds nothing for %j', (name) => {
    expect(findCatalogEntry(name)).toBeUndefined();
  });
});

describe('findHeadNounEntry', () => {
  it.each([
    ['organic baby spinach', 'spinach'],
    ['chicken soup', 'soup'],
    ['wild salmon portions', 'salmon'],
    ['crunchy peanut butter', 'peanut butter'],
    ['pasta with ham', 'pasta'],
    ['Cheddar (half a block)', 'cheddar'],
    ['Chicken thighs, 500 g', 'chicken thighs'],
    ['Beef mince 5%', 'beef mince'],
  ])('reads %s as %s', (name, expected) => {
    expect(findHeadNounEntry(name)?.name).toBe(expected);
  });

  it('finds nothing when the head noun is unknown', () => {
    expect(findHeadNounEntry('chicken seasoning')).toBeUndefined();
  });
});
