import { findCatalogEntry, findHeadNounEntry, normalizeFoodName } from '../catalog';
import { formatItemName } from './food-names';
import type { Food } from './types';

/** Words that do not change how a food is cooked, unlike "pickled" or "chocolate". */
const NEUTRAL_PREFIX =
  /^(a|an|of|half|open|opened|bag|pack|punnet|bunch|tub|organic|fresh|ripe|overripe|raw|wild|whole|large|small|baby|new|tenderstem|sliced|diced|chopped|shredded|grated|boneless|skinless|lean|free[ -]range|mature|mild|plain|natural|salted|unsalted|(low|full|reduced)[ -]fat) /;
const NEUTRAL_SUFFIX = / (leaves|florets|spears|pieces|chunks|portions|halves|half|pack|opened)$/;
const LEFTOVER_PREFIX = /^left[ -]?over /;

/** Drops neutral words until the catalog has the name: "half an onion" is "onion". */
function findCatalogName(name: string): string | undefined {
  if (findCatalogEntry(name)) return name;
  const shorterName = name.replace(NEUTRAL_PREFIX.test(name) ? NEUTRAL_PREFIX : NEUTRAL_SUFFIX, '');
  return shorterName === name ? undefined : findCatalogName(shorterName);
}

/** "Leftover rice" is "cooked rice". Leftover meat and vegetables must not be treated as raw. */
function findLeftoverName(foodName: string): string | undefined {
  const category = findCatalogEntry(foodName)?.category;
  const isSameFood = category === 'dairy' || category === 'other' || category === 'leftovers';
  return findCatalogName(`cooked ${foodName}`) ?? (isSameFood ? foodName : undefined);
}

/** Returns the food that `itemName` is to the templates, which know only catalog names. */
export function resolveItem(itemName: string): Food {
  const fullName = formatItemName(itemName);
  const catalogName = LEFTOVER_PREFIX.test(fullName)
    ? findLeftoverName(fullName.replace(LEFTOVER_PREFIX, ''))
    : findCatalogName(fullName);
  if (catalogName) return { name: catalogName, normalizedName: normalizeFoodName(catalogName) };

  // Any curry is reheated like any other, so "chicken curry" fills the slots that take "curry".
  const headNounEntry = findHeadNounEntry(fullName);
  const dishName = headNounEntry?.category === 'leftovers' ? headNounEntry.name : itemName;
  return { name: fullName, normalizedName: normalizeFoodName(dishName) };
}
