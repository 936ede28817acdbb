import { describe, expect, it } from 'vitest';
import { FOOD_CATALOG } from './food-catalog';
import { findCatalogEntry } from './food-names';

describe('FOOD_CATALOG', () => {
  it('holds at least 150 foods with a refrigerated duration', () => {
    const entries = FOOD_CATALOG.filter((entry) => entry.refrigeratedDays !== undefined);

    expect(entries.length).toBeGreaterThanOrEqual(150);
  });

  it('gives each name and alias to one entry only', () => {
    const sharedNames = FOOD_CATALOG.flatMap((entry) =>
      [entry.name, ...entry.aliases].filter((name) => findCatalogEntry(name) !== entry),
    );

    expect(sharedNames).toEqual([]);
  });

  it('keeps every duration within the year that a user can edit', () => {
    const durations = FOOD_CATALOG.flatMap((entry) => [entry.refrigeratedDays, entry.frozenDays]);

    expect(
      durations.filter((days) => typeof days === 'number' && (days < 1 || days > 365)),
    ).toEqual([]);
  });

  it('takes the most perishable form that a name can mean', () => {
    expect(findCatalogEntry('chicken')?.refrigeratedDays).toBe(2);
  });

  it('marks foods that should not be frozen', () => {
    expect(findCatalogEntry('lettuce')?.frozenDays).toBe('not_recommended');
  });

  it('has nutrition facts for fruit', () => {
    expect(findCatalogEntry('apple')?.nutrition).toEqual({
      kilocalories: 52,
      carbohydrateGrams: 13.81,
      sugarGrams: 10.39,
      fibreGrams: 2.4,
      proteinGrams: 0.26,
      vitaminCMilligrams: 4.6,
      potassiumMilligrams: 107,
    });
  });

  it('leaves an unpublished nutrient unknown, not zero', () => {
    expect(findCatalogEntry('blackcurrants')?.nutrition).toMatchObject({ sugarGrams: undefined });
  });
});
