import { FOOD_CATALOG, foldText, normalizeFoodName } from '@crisper/shared';
import { capitalize } from '../wording';

const MAX_COMPLETION_COUNT = 8;

export interface KnownName {
  name: string;
  isStaple: boolean;
}

interface CompletionCandidate extends KnownName {
  foldedName: string;
}

/** The household's names in the given order, then the catalog's names, then their aliases. */
export function listCandidates(pastNames: KnownName[]): CompletionCandidate[] {
  const catalogNames = [
    ...FOOD_CATALOG.map((entry) => entry.name),
    ...FOOD_CATALOG.flatMap((entry) => entry.aliases),
  ].map((name) => ({ name, isStaple: false }));
  return [...pastNames, ...catalogNames].map(({ name, isStaple }) => ({
    name: capitalize(name),
    foldedName: foldText(name),
    isStaple,
  }));
}

function findMatches(text: string, candidates: CompletionCandidate[]): CompletionCandidate[] {
  if (text.trim() === '') return candidates.filter((candidate) => candidate.isStaple);
  const prefix = foldText(text);
  if (prefix === '') return [];
  return [
    ...candidates.filter(({ foldedName }) => foldedName.startsWith(prefix)),
    ...candidates.filter(({ foldedName }) => foldedName.includes(` ${prefix}`)),
  ];
}

/**
 * Names that start with `text`, then names in which a later word does; the staples while `text` is
 * empty. A food appears once, and not at all when its normalized name is in `excludedNames`.
 */
export function findCompletions(
  text: string,
  candidates: CompletionCandidate[],
  excludedNames: string[],
): KnownName[] {
  const takenNames = new Set(excludedNames);
  const completions: KnownName[] = [];
  for (const { name, isStaple } of findMatches(text, candidates)) {
    const normalizedName = normalizeFoodName(name);
    if (!takenNames.has(normalizedName)) completions.push({ name, isStaple });
    if (completions.length === MAX_COMPLETION_COUNT) break;
    takenNames.add(normalizedName);
  }
  return completions;
}
