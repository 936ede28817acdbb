import { describe, expect, it } from 'vitest';
import { parseLabels } from './labels';
import {
  countInventedItems,
  scoreBoxOverlap,
  scoreNamingPrecision,
  scoreNamingRecall,
  scoreReplacedRecipes,
  scoreRipenessOrder,
} from './scoring';

const LEFT_BOX = { x: 0, y: 0, width: 0.25, height: 0.5 };
const RIGHT_BOX = { x: 0.75, y: 0, width: 0.25, height: 0.5 };

function createItem(name: string, overrides = {}) {
  return { name, category: 'produce', score: 80, daysLeft: 5, reason: '', ...overrides };
}

function createLabels(cell: string, overrides = {}) {
  return { foods: parseLabels(cell), isNonFood: false, ...overrides };
}

function createResult(cell: string, detectedNames: string[], labelOverrides = {}) {
  return {
    labels: createLabels(cell, labelOverrides),
    items: detectedNames.map((name) => createItem(name)),
  };
}

describe('scoreNamingRecall', () => {
  it('scores each labelled food', () => {
    expect(scoreNamingRecall([createResult('milk|lime|ham', ['Milk', 'Ham'])])).toEqual([1, 0, 1]);
  });

  it.each([
    ['zucchini', 'Courgettes'],
    ['banana', 'Ripe bananas'],
    ['goat milk', 'Goat milk'],
  ])('accepts for the label %s the name %s', (label, name) => {
    expect(scoreNamingRecall([createResult(label, [name])])).toEqual([1]);
  });

  it('does not accept another food with the same last word', () => {
    expect(scoreNamingRecall([createResult('potato', ['Sweet potato'])])).toEqual([0]);
  });

  it('counts the foods of a failed request as missed', () => {
    expect(scoreNamingRecall([{ labels: createLabels('milk|ham') }])).toEqual([0, 0]);
  });
});

describe('scoreNamingPrecision', () => {
  it('scores each distinct detected name', () => {
    const result = createResult('milk', ['Milk', 'milk', 'Ham'], { boxes: [] });

    expect(scoreNamingPrecision([result])).toEqual([1, 0]);
  });

  it('ignores a photo with incomplete labels', () => {
    expect(scoreNamingPrecision([createResult('milk', ['Milk', 'Ham'])])).toEqual([]);
  });
});

describe('scoreBoxOverlap', () => {
  const labels = createLabels('lime', {
    boxes: [LEFT_BOX, RIGHT_BOX].map((box) => ({ name: 'lime', ...box })),
  });

  it.each([
    ['one labelled box', RIGHT_BOX, 1],
    ['the box around the group', { ...LEFT_BOX, width: 1 }, 1],
    ['a box shifted by half its width', { ...LEFT_BOX, x: 0.125 }, 1 / 3],
    ['a box elsewhere', { x: 0.4, y: 0.75, width: 0.1, height: 0.1 }, 0],
    ['a missing box', undefined, 0],
  ])('scores %s', (_description, boundingBox, expected) => {
    const items = [createItem('Limes', { boundingBox })];

    expect(scoreBoxOverlap([{ labels, items }])).toEqual([expected]);
  });

  it('ignores an item whose name has no labelled box', () => {
    const items = [createItem('Lemon', { boundingBox: LEFT_BOX })];

    expect(scoreBoxOverlap([{ labels, items }])).toEqual([]);
  });
});

describe('scoreRipenessOrder', () => {
  function createBananaResult(ripeness: string, score: number) {
    return { labels: createLabels(`banana:${ripeness}`), items: [createItem('Banana', { score })] };
  }

  it.each([
    [10, 1],
    [70, 0.5],
    [90, 0],
  ])('gives ripe at 70 and rotten at %i the value %d', (rottenScore, expected) => {
    const results = [createBananaResult('rotten', rottenScore), createBananaResult('ripe', 70)];

    expect(scoreRipenessOrder(results)).toEqual([expected]);
  });

  it('does not compare photos of one stage', () => {
    expect(
      scoreRipenessOrder([createBananaResult('ripe', 70), createBananaResult('fresh', 90)]),
    ).toEqual([]);
  });

  it('does not compare different foods', () => {
    const results = [createBananaResult('ripe', 70), createResult('apple:rotten', ['Apple'])];

    expect(scoreRipenessOrder(results)).toEqual([]);
  });

  it('leaves out a food that was not detected', () => {
    const results = [createBananaResult('ripe', 70), createResult('banana:rotten', ['Aubergine'])];

    expect(scoreRipenessOrder(results)).toEqual([]);
  });
});

describe('countInventedItems', () => {
  it('counts the items of non-food photos only', () => {
    const results = [
      createResult('', ['Ham', 'Milk'], { isNonFood: true }),
      createResult('', ['Ham']),
    ];

    expect(countInventedItems(results)).toEqual([2]);
  });

  it('does not credit a failed request', () => {
    expect(countInventedItems([{ labels: createLabels('', { isNonFood: true }) }])).toEqual([]);
  });
});

describe('scoreReplacedRecipes', () => {
  it('marks template recipes', () => {
    expect(scoreReplacedRecipes([{ source: 'model' }, { source: 'template' }])).toEqual([0, 1]);
  });
});
