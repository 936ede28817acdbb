import { expect, it } from 'vitest';
import { formatIngredient, listStepIngredients } from './step-ingredients';

it.each([
  ['Beat the EGG.', ['eggs', 'milk'], ['eggs']],
  ['Stir in the creme fraiche.', ['Crème fraîche'], ['Crème fraîche']],
  ['Heat the oil.', ['olive oil'], ['olive oil']],
  ['Crush the garlic.', ['garlic cloves, peeled'], ['garlic cloves, peeled']],
  ['Brown the chicken.', ['chicken thighs', 'chicken stock'], ['chicken thighs']],
  ['Add the chicken stock.', ['chicken', 'chicken stock'], ['chicken stock']],
  ['Add the tinned tomatoes.', ['tomatoes', 'tinned tomatoes'], ['tinned tomatoes']],
  ['Chop the tomatoes.', ['tomatoes', 'tinned tomatoes'], ['tomatoes']],
  ['Season with salt and pepper.', ['peppers', 'salt'], ['salt']],
  ['Season with salt and pepper.', ['salt', 'pepper'], ['salt', 'pepper']],
  ['Slice the eggplant.', ['eggs'], []],
  ['Simmer until the sauce thickens.', ['soy sauce'], []],
  ['Heat the oil.', ['olive oil', 'sesame oil'], []],
  ['Нарежьте лук.', ['лук', '🧂'], ['лук']],
])('"%s" with %j names %j', (stepText, names, expectedNames) => {
  const ingredients = names.map((name) => ({ name, qty: '1' }));

  const stepIngredients = listStepIngredients(stepText, ingredients);

  expect(stepIngredients.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['100 g', '100 g basil'],
  ['½ bunch', '½ bunch basil'],
  ['to taste', 'basil, to taste'],
  ['', 'basil'],
])('writes the quantity "%s" as "%s"', (qty, expectedText) => {
  expect(formatIngredient({ name: 'basil', qty })).toBe(expectedText);
});
