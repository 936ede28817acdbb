import { describe, expect, it } from 'vitest';

import { FOOD_CATALOG } from '../catalog';
import { DIETS } from '../contracts/recipes';
import { AVOIDABLE_GROUP_NAMES, findViolatedDiets, fitsRestrictions } from '.';

const ALL_DIETS = [...DIETS];

describe('findViolatedDiets', () => {
  it.each(['Kerrygold unsalted', 'Müller Corner', "Ben & Jerry's", 'Häagen-Dazs', "Hellmann's"])(
    'knows the brand %s without its product',
    (name) => {
      expect(findViolatedDiets(name, ['vegan'])).toEqual(['vegan']);
    },
  );

  it.each(["Hellmann's vegan mayo", 'Warburtons gluten free loaf'])(
    'applies a qualifier to the brand before it in %s',
    (name) => {
      expect(findViolatedDiets(name, ALL_DIETS)).toEqual([]);
    },
  );

  it('does not apply the qualifier of the next food to a brand', () => {
    expect(findViolatedDiets('Lurpak, vegan cheese', ['vegan'])).toEqual(['vegan']);
  });

  it.each([
    'chicken thighs',
    'pancetta',
    'oxtail',
    'monkfish',
    'fish sauce',
    'gelatin',
    'Parmesan',
    'Worcestershire sauce',
    'lard',
    'stock',
    'kimchi',
    'eye of round',
    'NY strip',
    'steak cut into strips',
    'smoked fish slices',
    'lamb lettuce wraps',
  ])('rules out %s for vegetarians', (name) => {
    expect(findViolatedDiets(name, ['vegetarian'])).toEqual(['vegetarian']);
  });

  it.each(['honey', 'mayonnaise', 'meringues', 'ghee', 'duck eggs', "goat's cheese", 'Quorn'])(
    'rules out %s for vegans but not vegetarians',
    (name) => {
      expect(findViolatedDiets(name, ['vegetarian', 'vegan'])).toEqual(['vegan']);
    },
  );

  it.each([
    'soy sauce',
    'dark soy',
    'couscous',
    'pearl barley',
    'orecchiette',
    'bow ties',
    'flatbreads',
    'panko',
    'lager',
    'seitan',
    'oat milk',
    'vegetable noodles',
    'cream of chicken soup',
    'almond cake',
    'chickpea couscous',
    'pot stickers',
  ])('finds the gluten in %s', (name) => {
    expect(findViolatedDiets(name, ['gluten_free'])).toEqual(['gluten_free']);
  });

  it.each([
    'ghee',
    'whey',
    'Gruyère',
    'pesto',
    'tzatziki',
    'milk chocolate',
    'hazelnut yogurt',
    'brioche',
  ])('finds the dairy in %s', (name) => {
    expect(findViolatedDiets(name, ['dairy_free'])).toEqual(['dairy_free']);
  });

  it.each(['eggplant', 'oat milk', 'peanut butter'])('allows %s for vegans', (name) => {
    expect(findViolatedDiets(name, ['vegan'])).toEqual([]);
  });

  it.each([
    'coconut milk',
    'buckwheat',
    'butter beans',
    'cream of tartar',
    'oyster mushrooms',
    'black turtle beans',
    "lamb's lettuce",
    'beef tomatoes',
    'carrot batons',
    'rice noodles',
    'corn tortillas',
    'gram flour',
    'vegetable stock',
    'cauliflower steaks',
    'spaghetti squash',
    'ginger beer',
    'honeydew',
    'tamari',
    'dark chocolate',
  ])('allows the lookalike %s in every diet', (name) => {
    expect(findViolatedDiets(name, ALL_DIETS)).toEqual([]);
  });

  it.each(['CRÈME FRAÎCHE', ' creme   fraiche ', 'Crème-fraîche'])(
    'ignores case, accents and spacing in "%s"',
    (name) => {
      expect(findViolatedDiets(name, ['dairy_free'])).toEqual(['dairy_free']);
    },
  );

  it.each([
    'gluten-free pasta',
    'vegan butter',
    'pasta (gluten-free)',
    'milk, dairy-free',
    'vegan, gluten-free sausages',
    'gluten- and dairy-free pastry',
    'vegan gluten-free mac and cheese',
  ])('accepts the qualifier in "%s"', (name) => {
    expect(findViolatedDiets(name, ALL_DIETS)).toEqual([]);
  });

  it.each([
    ['gluten-free pasta with bacon', ['vegetarian', 'vegan']],
    ['vegan butter and honey', ['vegan']],
    ['bacon, vegan cheese', ['vegetarian', 'vegan']],
    ['butter or vegan spread', ['vegan', 'dairy_free']],
    ['butter (vegan if you prefer)', ['vegan', 'dairy_free']],
  ])('limits the qualifier in "%s" to its phrase', (name, expectedDiets) => {
    expect(findViolatedDiets(name, ALL_DIETS)).toEqual(expectedDiets);
  });

  it.each([
    ['lactose-free milk', ['vegan', 'dairy_free']],
    ['gluten-free sausages', ['vegetarian', 'vegan']],
    ['vegan pastry', ['gluten_free']],
    ['vegetarian parmesan', ['vegan', 'dairy_free']],
    ['non-vegan mayonnaise', ['vegan']],
  ])('limits the qualifier in "%s" to the diet that it concerns', (name, expectedDiets) => {
    expect(findViolatedDiets(name, ALL_DIETS)).toEqual(expectedDiets);
  });

  it('reports every diet for a non-food', () => {
    expect(findViolatedDiets('bleach', ALL_DIETS)).toEqual(ALL_DIETS);
  });

  it('rules out every meat of the catalog for vegetarians', () => {
    const meatNames = FOOD_CATALOG.filter(({ category }) => category === 'meat').flatMap(
      ({ name, aliases }) => [name, ...aliases],
    );

    const allowedNames = meatNames.filter(
      (name) => findViolatedDiets(name, ['vegetarian']).length === 0,
    );

    expect(allowedNames).toEqual([]);
  });
});

describe('fitsRestrictions', () => {
  const avoid = (...avoidedIngredients: string[]) => ({ diets: [], avoidedIngredients });

  it.each(['bleach', 'Insulin pens', 'cough medicine', 'cat food', 'vegan face cream'])(
    'rejects %s with no restriction at all',
    (name) => {
      expect(fitsRestrictions(name, { diets: [] })).toBe(false);
    },
  );

  it('requires every diet to fit', () => {
    expect(fitsRestrictions('bread', { diets: ['vegan', 'gluten_free'] })).toBe(false);
  });

  const MEMBER_BY_GROUP_NAME: Record<string, string> = {
    Nuts: 'pesto',
    Peanuts: 'satay',
    Shellfish: 'prawns',
    Fish: 'anchovies',
    Egg: 'mayonnaise',
    Soy: 'tofu',
    Sesame: 'hummus',
    Pork: 'chorizo',
    Mushrooms: 'porcini',
    Alcohol: 'mirin',
  };

  it.each(AVOIDABLE_GROUP_NAMES)('covers the members of the suggested group %s', (groupName) => {
    expect(fitsRestrictions(MEMBER_BY_GROUP_NAME[groupName], avoid(groupName))).toBe(false);
  });

  it.each([
    ['nuts', 'almond milk'],
    ['nuts', 'vegan cashew cheese'],
    ['soy', 'gluten-free soy sauce'],
    ['mushrooms', 'mushroom stock'],
  ])('still finds %s in the substitute %s', (avoidedName, name) => {
    expect(fitsRestrictions(name, avoid(avoidedName))).toBe(false);
  });

  it.each([
    ['nuts', 'nutmeg'],
    ['nuts', 'water chestnuts'],
    ['nuts', 'nut-free pesto'],
    ['tree nuts', 'peanuts'],
    ['egg', 'eggplant'],
    ['pork', 'turkey bacon'],
    ['alcohol', 'white wine vinegar'],
    ['peppers', 'black pepper'],
    ['olives', 'olive oil'],
    ['apple', 'pineapple'],
  ])('does not take %s to cover %s', (avoidedName, name) => {
    expect(fitsRestrictions(name, avoid(avoidedName))).toBe(true);
  });

  it.each([
    ['coriander', 'fresh cilantro'],
    ['Cilantro', 'ground coriander'],
    ['zucchini', 'grated courgettes'],
    ['chillies', 'chili flakes'],
    ['shrimp', 'king prawns'],
  ])('treats %s and %s as one food', (avoidedName, name) => {
    expect(fitsRestrictions(name, avoid(avoidedName))).toBe(false);
  });

  it.each([
    'nut allergy',
    'No nuts!',
    'egg, nuts',
    'fish and nuts',
    'nut-free',
    "I'm allergic to nuts",
    'nuts please',
  ])('reads the group name in "%s"', (avoidedText) => {
    expect(fitsRestrictions('walnuts', avoid(avoidedText))).toBe(false);
  });

  it('avoids a food in another script', () => {
    expect(fitsRestrictions('Молоко', avoid('молоко'))).toBe(false);
  });

  it('ignores an avoided entry that has no words', () => {
    expect(fitsRestrictions('rice, cooked', avoid('?!', ' '))).toBe(true);
  });
});
