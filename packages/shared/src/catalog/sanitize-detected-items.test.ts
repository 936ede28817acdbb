import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { RawDetectedItem } from '../contracts/analysis';
import { sanitizeDetectedItems } from './sanitize-detected-items';

const APPLE = { name: 'Apple', category: 'produce', score: 40, daysLeft: 2, reason: 'Soft spots' };
const BOX = { x: 0.5, y: 0.25, width: 0.25, height: 0.5 };

function sanitizeItem(overrides: Partial<RawDetectedItem>) {
  return sanitizeDetectedItems([{ ...APPLE, ...overrides }])[0];
}

describe('sanitizeDetectedItems', () => {
  it('leaves a valid item unchanged', () => {
    const item = { ...APPLE, photoIndex: 2, boundingBox: BOX };

    expect(sanitizeDetectedItems([item])).toStrictEqual([item]);
  });

  it('clamps score 130 and daysLeft -4 to 100 and 0', () => {
    expect(sanitizeItem({ score: 130, daysLeft: -4 })).toMatchObject({ score: 100, daysLeft: 0 });
  });

  it('clamps daysLeft to 30', () => {
    expect(sanitizeItem({ daysLeft: 90 })?.daysLeft).toBe(30);
  });

  it('rounds fractions', () => {
    expect(sanitizeItem({ score: 39.6, daysLeft: 2.4 })).toMatchObject({ score: 40, daysLeft: 2 });
  });

  it.each(['', ' \n', '\u200b', '\u0000'])('drops an item named %j', (name) => {
    expect(sanitizeItem({ name })).toBeUndefined();
  });

  it('keeps the spelling of a name and tidies its spacing', () => {
    expect(sanitizeItem({ name: ' Crème\n fraîche ' })?.name).toBe('Crème fraîche');
  });

  it('cuts a name to 60 characters without splitting an emoji', () => {
    expect(sanitizeItem({ name: `${'a'.repeat(59)}🍎` })?.name).toBe('a'.repeat(59));
  });

  it('cuts a reason to 120 characters', () => {
    expect(sanitizeItem({ reason: 'a'.repeat(200) })?.reason).toHaveLength(120);
  });

  it('keeps the first 60 named items', () => {
    const items = [{ ...APPLE, name: '' }, ...Array(70).fill(APPLE)];

    expect(sanitizeDetectedItems(items)).toHaveLength(60);
  });

  it.each([
    ['Chicken', 'meat', 2],
    ['Raw chicken breast', 'other', 2],
    ['Salmon fillets', 'other', 2],
    ['Hake', 'fish', 2],
    ['Bacon', 'meat', 7],
    ['Bacon-wrapped chicken', 'meat', 2],
    ['Chicken soup', 'leftovers', 4],
    ['Bacon', 'leftovers', 4],
  ])('caps %s, reported as %s, at %i days', (name, category, expected) => {
    expect(sanitizeItem({ name, category, daysLeft: 20 })?.daysLeft).toBe(expected);
  });

  it('does not raise an estimate to the cap', () => {
    expect(sanitizeItem({ name: 'Bacon', daysLeft: 1 })?.daysLeft).toBe(1);
  });

  it.each([{ x: -0.1 }, { y: 1 }, { width: 0 }, { height: -0.2 }, { width: 0.8 }, { x: NaN }])(
    'drops a box with %o and keeps its item',
    (overrides) => {
      expect(sanitizeItem({ boundingBox: { ...BOX, ...overrides } })).toStrictEqual(APPLE);
    },
  );

  it('trims a box that passes the edge through rounding', () => {
    expect(sanitizeItem({ boundingBox: { ...BOX, width: 0.501 } })?.boundingBox?.width).toBe(0.5);
  });

  it.each([-1, 0.5, 3])('drops the box of photoIndex %d', (photoIndex) => {
    expect(sanitizeItem({ photoIndex, boundingBox: BOX })).toStrictEqual(APPLE);
  });

  it('is idempotent', () => {
    const fraction = fc.integer({ min: -50, max: 1050 }).map((value) => value / 1000);
    const word = fc.constantFrom('raw', 'leftover', 'vegan', 'chicken', 'soup', 'milk', 'slices');
    const itemArbitrary = fc.record({
      name: fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
        fc.array(word, { maxLength: 3 }).map((words) => words.join(' ')),
      ),
      category: fc.constantFrom('produce', 'dairy', 'meat', 'leftovers', 'other', 'fish', ''),
      score: fc.double(),
      daysLeft: fc.integer({ min: -5, max: 50 }),
      reason: fc.string({ maxLength: 150, size: 'max' }),
      photoIndex: fc.option(fc.integer({ min: -1, max: 3 }), { nil: undefined }),
      boundingBox: fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }),
    });

    fc.assert(
      fc.property(fc.array(itemArbitrary).map(sanitizeDetectedItems), (items) => {
        expect(sanitizeDetectedItems(items)).toStrictEqual(items);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
