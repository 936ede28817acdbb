import { expect, it } from 'vitest';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE } from '../../../../../dev/fixtures/time';
import { checkIngredientStock } from './ingredient-stock';

function checkStock(ingredientNames, activeItems, usesItemIds = []) {
  const ingredients = ingredientNames.map((name) => ({ name, qty: '1' }));
  return checkIngredientStock(createRecipe({ ingredients, usesItemIds }), activeItems, TEST_DATE);
}

const listNames = (records) => records.map((record) => record.name);

it('finds an item under a synonym, also when the recipe was not built on it', () => {
  const zucchini = createFoodItem({ name: 'Zucchini' });

  expect(checkStock(['courgettes'], [zucchini]).inStock).toMatchObject([{ item: zucchini }]);
});

it('finds an item that the recipe was built on and lists with a qualifier', () => {
  const leeks = createFoodItem({ name: 'Leeks' });

  expect(checkStock(['young leeks'], [leeks], [leeks.id]).missing).toEqual([]);
});

it.each([
  ['Red peppers', ['red onion', 'black pepper', 'sweet red peppers']],
  ['Baby leeks', ['baby potatoes', 'young leeks']],
  ['Chicken thighs', ['chicken stock', 'skinless chicken thighs, diced']],
])('links %s to the last of %j', (name, ingredientNames) => {
  const item = createFoodItem({ name });

  const { inStock } = checkStock(ingredientNames, [item], [item.id]);

  expect(inStock).toMatchObject([{ ingredient: { name: ingredientNames.at(-1) } }]);
});

it('does not take milk for oat milk', () => {
  const milk = createFoodItem({ name: 'Milk' });

  const { missing } = checkStock(['oat milk', 'milk'], [milk], [milk.id]);

  expect(listNames(missing)).toEqual(['oat milk']);
});

it('does not count water, oil and seasoning as missing', () => {
  const names = ['Boiling water', 'olive oil', 'salt & black pepper', 'red pepper', 'sesame oil'];

  expect(listNames(checkStock(names, []).missing)).toEqual(['red pepper', 'sesame oil']);
});

it('reports meat after its expiry date as unsafe and missing', () => {
  const chicken = createFoodItem({ name: 'Chicken', daysLeft: -1 });

  expect(checkStock(['chicken'], [chicken])).toMatchObject({
    unsafeItems: [chicken],
    missing: [{ name: 'chicken' }],
  });
});

it('uses the good pack when another one is unsafe', () => {
  const [oldPack, newPack] = [-1, 2].map((daysLeft) => createFoodItem({ name: 'Ham', daysLeft }));

  expect(checkStock(['ham'], [oldPack, newPack])).toMatchObject({
    inStock: [{ item: newPack }],
    unsafeItems: [],
  });
});
