import { describe, expect, it } from 'vitest';
import { getFoodIllustration } from './get-food-illustration';

describe('getFoodIllustration', () => {
  it.each([
    ['Zucchini', 'cucumber'],
    ['organic baby spinach', 'leafy-green'],
    ['leftover curry', 'curry-rice'],
    ['tomato soup with basil', 'steaming-bowl'],
    ['chicken salad', 'green-salad'],
    ['lemon curd', 'lemon'],
  ])('shows %s as %s', (name, expected) => {
    expect(getFoodIllustration(name)).toBe(expected);
  });

  it("falls back to the category's picture", () => {
    expect(getFoodIllustration('Молоко', 'dairy')).toBe('glass-of-milk');
  });
});
