import type { FoodCategory } from '../contracts/analysis';
import type { FoodIllustration } from './food-illustration';
import { findEntryByLastWords, findHeadNounEntry } from './food-names';
import { tokenizeFoodText } from './text';

const ILLUSTRATION_BY_CATEGORY: Record<FoodCategory, FoodIllustration> = {
  produce: 'leafy-green',
  dairy: 'glass-of-milk',
  meat: 'cut-of-meat',
  leftovers: 'takeout-box',
  other: 'fork-and-knife-with-plate',
};

/** Kinds of food that are too vague for a catalog entry. */
const ILLUSTRATION_BY_GENERIC_WORD = new Map<string, FoodIllustration>([
  ['bean', 'beans'],
  ['burrito', 'burrito'],
  ['dip', 'bowl-with-spoon'],
  ['dressing', 'jar'],
  ['drink', 'cup-with-straw'],
  ['fruit', 'red-apple'],
  ['meat', 'cut-of-meat'],
  ['oil', 'jar'],
  ['omelette', 'cooking'],
  ['paste', 'jar'],
  ['pudding', 'custard'],
  ['salad', 'green-salad'],
  ['sauce', 'jar'],
  ['soda', 'cup-with-straw'],
  ['taco', 'taco'],
  ['vegetable', 'broccoli'],
]);

/** Picks a picture by the head noun, else by the last known food in `name`, else by `category`. */
export function getFoodIllustration(
  name: string,
  category: FoodCategory = 'other',
): FoodIllustration {
  const headNounEntry = findHeadNounEntry(name);
  if (headNounEntry) return headNounEntry.illustration;

  for (const words = tokenizeFoodText(name); words.length > 0; words.pop()) {
    const illustration =
      findEntryByLastWords(words)?.illustration ??
      ILLUSTRATION_BY_GENERIC_WORD.get(words[words.length - 1] ?? '');
    if (illustration) return illustration;
  }
  return ILLUSTRATION_BY_CATEGORY[category];
}
