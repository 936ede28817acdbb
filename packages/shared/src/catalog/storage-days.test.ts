import { describe, expect, it } from 'vitest';
import { getDefaultDays } from './storage-days';

describe('getDefaultDays', () => {
  it("takes the catalog's duration", () => {
    expect(getDefaultDays('Carrot', 'produce')).toBe(21);
  });

  it.each([
    ['produce', 5],
    ['dairy', 7],
    ['meat', 2],
    ['leftovers', 3],
    ['other', 7],
  ] as const)('gives an unknown food in %s %i days', (category, expected) => {
    expect(getDefaultDays('Unlisted food', category)).toBe(expected);
  });

  it("takes the category's days when the catalog has no duration", () => {
    expect(getDefaultDays('Milk', 'dairy')).toBe(7);
  });

  it('does not give leftovers the duration of the raw food', () => {
    expect(getDefaultDays('Carrots', 'leftovers')).toBe(3);
  });

  it('gives leftovers 4 days at most', () => {
    expect(getDefaultDays('Cooked rice', 'leftovers')).toBe(4);
  });
});
