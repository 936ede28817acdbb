import { normalizeFoodName, singularizeWord } from '../catalog';

const PROPER_WORD =
  /\b(brussels|caesar|chinese|dijon|english|french|greek|italian|parma|parmesan|swiss|thai|worcestershire)\b/g;
/** "Tinned tomatoes" keeps its prefix, because a recipe can have fresh ones too. */
const STORAGE_PREFIX =
  /^((ready-)?cooked|dried|fresh|frozen|ground|raw|(canned|tinned)(?! tomato)) /;
const FORM_SUFFIX =
  / (breast|bulb|clove|fillet|floret|rasher|slice|spear|stalk|stick|on the cob)s?$/;
const NAMED_LEAVES = /(spinach|rocket|basil|mint|coriander) leaves$/;
const INVARIANT_ENDING = /(greens|leaves|cuts)$/;

const normalizedNameCache = new Map<string, string>();

/** `normalizeFoodName`, memoized. Only for the cookbook's own names, which bound the cache. */
export function normalizeTemplateName(name: string): string {
  const normalizedName = normalizedNameCache.get(name) ?? normalizeFoodName(name);
  normalizedNameCache.set(name, normalizedName);
  return normalizedName;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats an item's name for the middle of a sentence: "GREEK  Yoghurt!" is "Greek yoghurt". */
export function formatItemName(itemName: string): string {
  return itemName
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}'’%-]+/gu, ' ')
    .trim()
    .replace(PROPER_WORD, capitalizeText);
}

/** Drops the words that only the ingredient list needs: "frozen cod fillets" is "cod". */
export function shortenName(name: string): string {
  return name.replace(STORAGE_PREFIX, '').replace(FORM_SUFFIX, '').replace(NAMED_LEAVES, '$1');
}

/** The form that qualifies a dish: "peas" is "pea", as in "pea soup". */
export function singularizeName(name: string): string {
  if (INVARIANT_ENDING.test(name)) return name;
  return name.replace(/[a-z]+$/, singularizeWord).replace(/ños$/, 'ño');
}

export function joinNames(names: string[]): string {
  const leadingNames = names.slice(0, -1).join(', ');
  return [leadingNames, ...names.slice(-1)].filter(Boolean).join(' and ');
}
