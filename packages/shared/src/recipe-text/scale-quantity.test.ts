import { describe, expect, it } from 'vitest';

import { scaleQuantity } from '.';

describe('scaleQuantity', () => {
  it.each([
    ['1 1/2 cups', 2, '3 cups'],
    ['1½ tbsp', 2, '3 tbsp'],
    ['¼ tsp', 3, '¾ tsp'],
    ['1/2 cup', 3, '1 1/2 cups'],
    ['1 cup', 1 / 3, '⅓ cup'],
    ['⅓ cup', 1 / 2, '⅙ cup'],
    ['0.5 tsp', 2, '1 tsp'],
    ['half a lemon', 4, '2 lemons'],
  ])('scales the fraction in "%s" by %d', (quantity, factor, expectedQuantity) => {
    expect(scaleQuantity(quantity, factor)).toBe(expectedQuantity);
  });

  it.each([
    ['2-3 tbsp', '4-6 tbsp'],
    ['1 to 2 cloves', '2 to 4 cloves'],
    ['100–150 g', '200–300 g'],
  ])('doubles both bounds of "%s"', (quantity, expectedQuantity) => {
    expect(scaleQuantity(quantity, 2)).toBe(expectedQuantity);
  });

  it.each([
    ['1 clove', 2, '2 cloves'],
    ['2 cloves, crushed', 0.5, '1 clove, crushed'],
    ['1 small bunch', 3, '3 small bunches'],
    ['1 large', 2, '2 large'],
    ['1 ripe tomato', 2, '2 ripe tomatoes'],
    ['1, sliced', 2, '2, sliced'],
    ['juice of 1 lime', 2, 'juice of 2 limes'],
    ['a tin', 2, '2 tins'],
    ['2 cm piece', 2, '4 cm piece'],
    ['2 large ripe', 2, '4 large ripe'],
    ['2 red', 2, '4 red'],
    ['4 skinless', 2, '8 skinless'],
    ['2 free-range', 2, '4 free-range'],
  ])('makes the noun of "%s" agree when scaled by %d', (quantity, factor, expectedQuantity) => {
    expect(scaleQuantity(quantity, factor)).toBe(expectedQuantity);
  });

  it.each([
    ['2 x 400 g tins', '4 x 400 g tins'],
    ['1 tin (400 g)', '2 tins (400 g)'],
    ['1 (14 oz) can', '2 (14 oz) cans'],
    ['400 g tin', '2 x 400 g tins'],
    ['2 fillets, 150 g each', '4 fillets, 150 g each'],
    ['2x400g', '4x400g'],
  ])('doubles only the count of "%s"', (quantity, expectedQuantity) => {
    expect(scaleQuantity(quantity, 2)).toBe(expectedQuantity);
  });

  it.each([
    ['1 cup (240 ml)', '2 cups (480 ml)'],
    ['200g/7oz', '400g/14oz'],
    ['2 medium (about 300 g)', '4 medium (about 600 g)'],
    ['200 g, in 2 cm cubes', '400 g, in 2 cm cubes'],
  ])('keeps the equivalent measures of "%s" in step', (quantity, expectedQuantity) => {
    expect(scaleQuantity(quantity, 2)).toBe(expectedQuantity);
  });

  it.each([
    ['200 g', 1 / 3, '65 g'],
    ['25ml', 0.5, '13ml'],
    ['750 g', 2, '1.5 kg'],
    ['600 ml', 2, '1.2 litres'],
    ['1 kg', 0.25, '250 g'],
    ['1,5 l', 2, '3 l'],
    ['1,000 g', 0.5, '500 g'],
    ['3', 1.25, '4'],
    ['¼ tsp', 0.1, '⅛ tsp'],
  ])('rounds "%s" times %d to what a cook can measure', (quantity, factor, expectedQuantity) => {
    expect(scaleQuantity(quantity, factor)).toBe(expectedQuantity);
  });

  it.each(['to taste', 'a pinch', 'a little, for frying', '', '1 per person'])(
    'leaves "%s" unchanged',
    (quantity) => {
      expect(scaleQuantity(quantity, 3)).toBe(quantity);
    },
  );

  it('changes nothing at a factor of 1', () => {
    expect(scaleQuantity('1234 g', 1)).toBe('1234 g');
  });

  it.each([0, -1, Number.NaN])('rejects a factor of %d', (factor) => {
    expect(() => scaleQuantity('1 cup', factor)).toThrow(RangeError);
  });
});
