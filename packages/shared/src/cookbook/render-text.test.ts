import { describe, expect, it } from 'vitest';
import { normalizeFoodName } from '../catalog';
import { renderSteps, renderTitle } from './render-text';

function createFilledTemplate({ title = '', steps = [], vegetables = [], protein = [] }) {
  const fillSlot = (names) => ({
    slot: {},
    foods: names.map((name) => ({ name, normalizedName: normalizeFoodName(name) })),
  });
  return {
    template: { title, steps },
    slots: { vegetables: fillSlot(vegetables), protein: fillSlot(protein) },
  };
}

describe('renderSteps', () => {
  it('lists the foods of several slots together', () => {
    const filledTemplate = createFilledTemplate({
      steps: ['Add the {protein, vegetables}.'],
      protein: ['tofu'],
      vegetables: ['leeks', 'frozen peas'],
    });

    expect(renderSteps(filledTemplate)).toEqual(['Add the tofu, leeks and peas.']);
  });

  it('adds each vegetable at the step for its texture', () => {
    const filledTemplate = createFilledTemplate({
      steps: ['Simmer the {vegetables.firm}.', 'Wilt the {vegetables.delicate}.'],
      vegetables: ['spinach', 'carrots'],
    });

    expect(renderSteps(filledTemplate)).toEqual(['Simmer the carrots.', 'Wilt the spinach.']);
  });

  it('joins foods that are prepared alike into one sentence', () => {
    const filledTemplate = createFilledTemplate({
      steps: ['{prep: vegetables}.'],
      vegetables: ['zucchini', 'cabbage', 'mushrooms'],
    });

    expect(renderSteps(filledTemplate)).toEqual([
      'Slice the zucchini and mushrooms. Shred the cabbage.',
    ]);
  });

  it("states a protein's own time and temperature", () => {
    const filledTemplate = createFilledTemplate({
      steps: ['Fry for {minutes: protein} minutes, until {doneness: protein}.'],
      protein: ['chicken'],
    });

    expect(renderSteps(filledTemplate)).toEqual([
      'Fry for 8 minutes, until golden and 74°C/165°F inside.',
    ]);
  });

  it('omits a sentence about an empty slot', () => {
    const filledTemplate = createFilledTemplate({ steps: ['Heat the pan. Fry the {protein}.'] });

    expect(renderSteps(filledTemplate)).toEqual(['Heat the pan.']);
  });

  it('omits a step that has no sentence left', () => {
    const filledTemplate = createFilledTemplate({ steps: ['Fry the {protein}.', 'Serve.'] });

    expect(renderSteps(filledTemplate)).toEqual(['Serve.']);
  });

  it('names a misspelt slot in its error', () => {
    const filledTemplate = createFilledTemplate({ steps: ['Fry the {protien}.'] });

    expect(() => renderSteps(filledTemplate)).toThrow('unknown slot: protien');
  });
});

describe('renderTitle', () => {
  it.each([
    ['{vegetables} frittata', ['spinach', 'tomatoes', 'leeks'], 'Spinach and tomato frittata'],
    ['{vegetables} soup', ['spring greens', 'frozen peas'], 'Spring greens and pea soup'],
    ['{vegetables} tart', ['asparagus spears', 'jalapeños'], 'Asparagus and jalapeño tart'],
    ['{vegetables} curry', ['peppers', 'red peppers', 'okra'], 'Pepper and okra curry'],
    ['Pasta with {vegetables}', ['leeks'], 'Pasta with leeks'],
    ['{vegetables} on toast', ['mushrooms'], 'Mushrooms on toast'],
  ])('fills "%s" with %j', (title, vegetables, expectedTitle) => {
    expect(renderTitle(createFilledTemplate({ title, vegetables }))).toBe(expectedTitle);
  });
});
