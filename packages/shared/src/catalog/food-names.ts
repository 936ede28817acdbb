import { FOOD_CATALOG } from './food-catalog';
import { tokenizeFoodText } from './text';
import type { FoodCatalogEntry } from './types';

interface IndexedEntry {
  entry: FoodCatalogEntry;
  normalizedName: string;
}

/** What follows the food in "pasta with ham", "cheddar (opened)" and "beef mince 500 g". */
const TRAILING_DETAIL_PATTERN = /(?:\s(?:with|in|on|for|from)\s|\s\(|\s\d).*/i;

/** Words that can follow a food's name without making it another food: "salmon portions". */
const FORM_WORDS = new Set(
  tokenizeFoodText(`bag block bottle box breast bunch can carton chop chunk container cube cutlet
    fillet filet floret half jar joint leaf leg loin opened pack package packet piece portion pot
    punnet rasher raw shank shoulder slice stick strip tender thigh tin tray tub wedge wing`),
);

let catalogIndex: Map<string, IndexedEntry> | undefined;

function createLookupKey(name: string): string {
  return tokenizeFoodText(name).join(' ');
}

/** Built on first use, to keep it out of the app's start. */
function getCatalogIndex(): Map<string, IndexedEntry> {
  catalogIndex ??= new Map(
    FOOD_CATALOG.flatMap((entry) => {
      const indexedEntry = { entry, normalizedName: createLookupKey(entry.name) };
      return [entry.name, ...entry.aliases].map(
        (name) => [createLookupKey(name), indexedEntry] as const,
      );
    }),
  );
  return catalogIndex;
}

/**
 * Returns the key under which two names are the same food: "Zucchini" and "courgettes" both give
 * "courgette". A name with no letter or digit, such as an emoji, is its own key.
 */
export function normalizeFoodName(name: string): string {
  const key = createLookupKey(name);
  return getCatalogIndex().get(key)?.normalizedName ?? (key || name.trim());
}

/** Matches the whole name only: "oat milk" is not "milk". */
export function findCatalogEntry(name: string): FoodCatalogEntry | undefined {
  return getCatalogIndex().get(createLookupKey(name))?.entry;
}

/** Returns the entry for the longest run of `words` that ends at the last word. */
export function findEntryByLastWords(words: string[]): FoodCatalogEntry | undefined {
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const indexedEntry = getCatalogIndex().get(words.slice(startIndex).join(' '));
    if (indexedEntry) return indexedEntry.entry;
  }
  return undefined;
}

/**
 * Returns the entry for the head noun of `name`: soup for "chicken soup", salmon for "wild salmon
 * portions". It tells what kind of food a name is, never that two names are the same food.
 */
export function findHeadNounEntry(name: string): FoodCatalogEntry | undefined {
  const words = tokenizeFoodText(name.replace(TRAILING_DETAIL_PATTERN, ''));
  let entry = findEntryByLastWords(words);
  while (!entry && FORM_WORDS.has(words.pop() ?? '')) entry = findEntryByLastWords(words);
  return entry;
}
