import { findCatalogEntry } from '../catalog';
import type { DietaryRestrictions } from '../contracts/recipes';
import { AVOIDABLE_FOODS, GROUP_ALIASES } from './avoidable-groups';
import type { Mention } from './find-mentions';
import { type FoodGroup, GROUPS_EXCLUDED_BY_DIET, splitTermList } from './food-groups';
import { hasWordsAt } from './term-index';
import { PAUSE_TOKEN, STOP_TOKEN, tokenizeText } from './tokenize';

interface AvoidedFood {
  phrases: string[][];
  firstWords: Set<string | undefined>;
  lookalikes: string[][];
}

interface AvoidedExclusions {
  groups: FoodGroup[];
  foods: AvoidedFood[];
}

/** `DietaryRestrictions` in the form that texts are checked against. */
export interface Exclusions {
  groups: Set<FoodGroup>;
  foods: AvoidedFood[];
}

const LIST_SEPARATORS = new Set([PAUSE_TOKEN, STOP_TOKEN, 'and', 'or']);
/** What people type around a name: "I'm allergic to nuts", "no egg please", "soy-free". */
const LEADING_FILLER =
  /^(?:(?:i|im|am|we|are|is|no|not|do|dont|cant|eat|like|hate|avoid|any|all|fresh|allergic|allergy|intolerant|to) )+/;
const TRAILING_FILLER = /(?: (?:allergy|intolerance|intolerant|free|food|product|please))+$/;

/** Reads the names in what a user typed: "nut allergy" is "nut"; "egg, soy" is two names. */
function parseAvoidedNames(avoidedIngredient: string): string[] {
  return tokenizeText(avoidedIngredient)
    .map((token) => (LIST_SEPARATORS.has(token) ? PAUSE_TOKEN : token))
    .join(' ')
    .split(PAUSE_TOKEN)
    .map((name) => name.trim().replace(LEADING_FILLER, '').replace(TRAILING_FILLER, ''))
    .filter(Boolean);
}

function createAvoidedFood(name: string): AvoidedFood {
  const food = AVOIDABLE_FOODS.find(({ names }) => splitTermList(names).includes(name));
  const catalogEntry = findCatalogEntry(name);
  const catalogNames = catalogEntry ? [catalogEntry.name, ...catalogEntry.aliases] : [];
  const relatedNames = [food?.names, food?.members].flatMap((list) =>
    list ? splitTermList(list) : [],
  );
  const phrases = [name, ...catalogNames, ...relatedNames].map(tokenizeText);
  return {
    phrases,
    firstWords: new Set(phrases.map(([firstWord]) => firstWord)),
    lookalikes: food?.lookalikes ? splitTermList(food.lookalikes).map(tokenizeText) : [],
  };
}

function createAvoidedExclusions(avoidedIngredients: string[]): AvoidedExclusions {
  const groups: FoodGroup[] = [];
  const foods: AvoidedFood[] = [];
  for (const name of avoidedIngredients.flatMap(parseAvoidedNames)) {
    const alias = GROUP_ALIASES.find(({ names }) => splitTermList(names).includes(name));
    if (alias) groups.push(...alias.groups);
    else foods.push(createAvoidedFood(name));
  }
  return { groups, foods };
}

/** Callers check many names in a row against one list, so the latest list stays parsed. */
let latestAvoided: { key: string; exclusions: AvoidedExclusions } | undefined;

function getAvoidedExclusions(avoidedIngredients: string[]): AvoidedExclusions {
  if (avoidedIngredients.length === 0) return { groups: [], foods: [] };
  const key = avoidedIngredients.join('\n');
  if (latestAvoided?.key !== key) {
    latestAvoided = { key, exclusions: createAvoidedExclusions(avoidedIngredients) };
  }
  return latestAvoided.exclusions;
}

export function createExclusions({
  diets,
  avoidedIngredients = [],
}: DietaryRestrictions): Exclusions {
  const { groups, foods } = getAvoidedExclusions(avoidedIngredients);
  const dietGroups = diets.flatMap((diet) => GROUPS_EXCLUDED_BY_DIET[diet]);
  return { groups: new Set(['non_food', ...dietGroups, ...groups]), foods };
}

function findAvoidedPhrase(tokens: string[], food: AvoidedFood): string[] | undefined {
  if (!tokens.some((token) => food.firstWords.has(token))) return undefined;
  let index = 0;
  while (index < tokens.length) {
    const lookalike = food.lookalikes.find((words) => hasWordsAt(tokens, index, words));
    const phrase = food.phrases.find((words) => hasWordsAt(tokens, index, words));
    if (!lookalike && phrase && tokens[index + phrase.length] !== 'free') return phrase;
    index += lookalike?.length ?? 1;
  }
  return undefined;
}

/** Returns the terms of one text that `exclusions` rule out. */
export function findExcludedTerms(
  tokens: string[],
  mentions: Mention[],
  exclusions: Exclusions,
): string[] {
  const groupTerms = mentions
    .filter(({ groups }) => groups.some((group) => exclusions.groups.has(group)))
    .map(({ term }) => term.text);
  const foodTerms = exclusions.foods.flatMap(
    (food) => findAvoidedPhrase(tokens, food)?.join(' ') ?? [],
  );
  return [...groupTerms, ...foodTerms];
}
