import { describe, expect, it } from 'vitest';
import { resolveFoodCategory } from './food-category';

describe('resolveFoodCategory', () => {
  it("prefers the catalog's category to the model's", () => {
    expect(resolveFoodCategory('Salmon', 'produce')).toBe('meat');
  });

  it.each(['Chicken', 'Chicken soup', 'Rice'])(
    'keeps %s as leftovers when the model says so',
    (name) => {
      expect(resolveFoodCategory(name, 'leftovers')).toBe('leftovers');
    },
  );

  it('treats a name that says leftover as leftovers', () => {
    expect(resolveFoodCategory('Leftover roast potatoes', 'produce')).toBe('leftovers');
  });

  it('treats raw meat as meat even when the model says leftovers', () => {
    expect(resolveFoodCategory('Raw chicken breast', 'leftovers')).toBe('meat');
  });

  it.each([
    ['fish', 'meat'],
    [' Seafood', 'meat'],
    ['DAIRY', 'dairy'],
    ['condiment', 'other'],
  ])('reads the category %j as %s', (modelCategory, expected) => {
    expect(resolveFoodCategory('Unlisted food', modelCategory)).toBe(expected);
  });

  it.each([
    ['organic chicken thighs', 'meat'],
    ['soy-glazed salmon fillets', 'meat'],
    ['coconut prawns', 'meat'],
    ['chicken soup', 'leftovers'],
    ['vegan curry', 'leftovers'],
    ['oyster mushrooms', 'produce'],
    ['strawberry yoghurt', 'dairy'],
    ['beef stock', 'other'],
  ])('judges %s by its head noun as %s', (name, expected) => {
    expect(resolveFoodCategory(name)).toBe(expected);
  });

  it.each(['vegan sausages', 'plant-based mince', 'cashew milk', 'dried apricots'])(
    'does not judge %s by its head noun',
    (name) => {
      expect(resolveFoodCategory(name)).toBe('other');
    },
  );

  it.each(['Pork belly', 'Skin on salmon', 'Pack of 6 sausages', 'Fish cakes', 'Hake', 'Raw meat'])(
    'finds the meat in %s',
    (name) => {
      expect(resolveFoodCategory(name)).toBe('meat');
    },
  );

  it.each(['beef tomatoes', 'duck eggs', 'burger buns', 'steak sauce', 'meat-free nuggets'])(
    'finds no meat in %s',
    (name) => {
      expect(resolveFoodCategory(name)).not.toBe('meat');
    },
  );

  it("keeps the model's category for a name outside the catalog", () => {
    expect(resolveFoodCategory('cauliflower steak', 'produce')).toBe('produce');
  });
});
