import { expect, it } from 'vitest';
import { getDishIllustration } from './dish-illustration';

it.each([
  ['Spinach and tomato frittata', 'cooking'],
  ['One-pot courgette PASTA', 'spaghetti'],
  ['Chicken noodle soup', 'pot-of-food'],
  ['Chicken stir-fry', 'shallow-pan-of-food'],
  ['Oven-crisped pizza with rocket salad', 'pizza'],
  ['French toast with berries', 'pancakes'],
  ['Rice pudding with plums', 'bowl-with-spoon'],
  ['Smoky bean chilli', 'pot-of-food'],
  ['Chilli prawns', 'shrimp'],
  ['Борщ', 'shallow-pan-of-food'],
])('illustrates "%s" with %s', (title, expectedIllustration) => {
  expect(getDishIllustration(title)).toBe(expectedIllustration);
});
