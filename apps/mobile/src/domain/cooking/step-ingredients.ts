import { tokenizeFoodText, type Ingredient } from '@crisper/shared';

/** What follows the food in "onion, finely chopped" and "feta (optional)". */
const NAME_DETAIL = /[,(].*/;

const PEPPER_SEASONING = /^pepper$|black pepper\b|(salt (?:and|&) )pepper\b/gi;

/** A step can leave these last words out: "the garlic" means the garlic cloves. */
const OPTIONAL_LAST_WORDS = new Set(
  'breast cheese chop clove cube fillet floret leaf piece slice sprig stick thigh'.split(' '),
);

/** Alone, these last words name no ingredient: "until the sauce thickens" is not the soy sauce. */
const GENERIC_LAST_WORDS = new Set('juice mix paste powder sauce seasoning water'.split(' '));

interface Phrase {
  ingredient: Ingredient;
  text: string;
}

/** The padding makes a substring search match whole words only. */
function joinWords(words: string[]): string {
  return ` ${words.join(' ')} `;
}

/** Gives the seasoning a word of its own, because the vegetable has the same singular. */
function tokenize(text: string): string[] {
  return tokenizeFoodText(text.replace(PEPPER_SEASONING, '$1peppercorn'));
}

/** "dried mixed herbs" is also "mixed herbs" and "herbs". */
function listShortNames(words: string[]): string[][] {
  const hasOptionalWord = words.length > 1 && OPTIONAL_LAST_WORDS.has(words.at(-1) ?? '');
  const coreWords = hasOptionalWord ? words.slice(0, -1) : words;
  return coreWords
    .map((_, index) => coreWords.slice(index))
    .filter((name) => !GENERIC_LAST_WORDS.has(name.join(' ')));
}

/** Longest first. A short name that could mean two ingredients is left out. */
function listPhrases(ingredients: Ingredient[]): Phrase[] {
  const fullNames: Phrase[] = [];
  const shortNames: Phrase[] = [];
  for (const ingredient of ingredients) {
    const words = tokenize(ingredient.name.replace(NAME_DETAIL, ''));
    fullNames.push({ ingredient, text: joinWords(words) });
    shortNames.push(
      ...listShortNames(words).map((name) => ({ ingredient, text: joinWords(name) })),
    );
  }
  const phrases = [...fullNames, ...shortNames];
  const isUnambiguous = ({ ingredient, text }: Phrase): boolean =>
    phrases.every((other) => other.text !== text || other.ingredient === ingredient);
  return [...fullNames, ...shortNames.filter(isUnambiguous)].sort(
    (first, second) => second.text.length - first.text.length,
  );
}

/** Returns the ingredients that `stepText` names, in the order of the recipe. */
export function listStepIngredients(stepText: string, ingredients: Ingredient[]): Ingredient[] {
  let unmatchedText = joinWords(tokenize(stepText));
  const mentionedIngredients = new Set<Ingredient>();
  for (const { ingredient, text } of listPhrases(ingredients)) {
    if (!unmatchedText.includes(text)) continue;
    mentionedIngredients.add(ingredient);
    // Removed, so that "tinned tomatoes" does not count as the fresh tomatoes too.
    unmatchedText = unmatchedText.replaceAll(text, ' | ');
  }
  return ingredients.filter((ingredient) => mentionedIngredients.has(ingredient));
}

/** "100 g spinach", "salt, to taste". */
export function formatIngredient({ name, qty }: Ingredient): string {
  const quantity = qty.trim();
  if (quantity === '') return name;
  return /^[\d¼-¾⅐-⅞]/.test(quantity) ? `${quantity} ${name}` : `${name}, ${quantity}`;
}
