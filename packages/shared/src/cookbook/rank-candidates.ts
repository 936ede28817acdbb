import type { RecipeRequest } from '../contracts/recipes';
import { renderTitle } from './render-text';
import type { FilledTemplate } from './types';

const FEATURED_ITEM_INDEX = 0;
/** Points for using an item, by its index in `itemNames`. */
const ITEM_POINTS = [10, 8, 7, 6, 5];
const COOKING_STYLE_POINTS = 4;
/** Applies to an item that only seasons or tops the dish. */
const MINOR_USE_FACTOR = 0.3;
/** Applies to an item that an already selected recipe is built around. */
const REPEATED_USE_FACTOR = 0.45;

interface ItemUse {
  itemIndex: number;
  isMain: boolean;
}

export interface Candidate {
  filledTemplate: FilledTemplate;
  itemUses: ItemUse[];
  hasNewTitle: boolean;
  matchesCookingStyle: boolean;
}

export function createCandidate(filledTemplate: FilledTemplate, request: RecipeRequest): Candidate {
  return {
    filledTemplate,
    itemUses: Object.values(filledTemplate.slots).flatMap(({ slot: { isMain = false }, foods }) =>
      foods.flatMap(({ itemIndex }) => (itemIndex === undefined ? [] : [{ itemIndex, isMain }])),
    ),
    hasNewTitle: !request.previousTitles?.includes(renderTitle(filledTemplate)),
    matchesCookingStyle: filledTemplate.template.styles.includes(request.cookingStyle),
  };
}

function findItemUse(candidate: Candidate, itemIndex: number): ItemUse | undefined {
  return candidate.itemUses.find((itemUse) => itemUse.itemIndex === itemIndex);
}

function calculateScore(candidate: Candidate, selectedCandidates: Candidate[]): number {
  let score = candidate.matchesCookingStyle ? COOKING_STYLE_POINTS : 0;
  for (const { itemIndex, isMain } of candidate.itemUses) {
    const isRepeated = selectedCandidates.some((other) => findItemUse(other, itemIndex)?.isMain);
    score +=
      (ITEM_POINTS[itemIndex] ?? 0) *
      (isMain ? 1 : MINOR_USE_FACTOR) *
      (isRepeated ? REPEATED_USE_FACTOR : 1);
  }
  return score;
}

/** The ranking criteria, most significant first; higher is better. */
function createSortKey(candidate: Candidate, selectedCandidates: Candidate[]): number[] {
  const { kind } = candidate.filledTemplate.template;
  const featuredUse =
    selectedCandidates.length === 0 ? findItemUse(candidate, FEATURED_ITEM_INDEX) : undefined;
  return [
    Number(featuredUse !== undefined),
    Number(selectedCandidates.every((other) => other.filledTemplate.template.kind !== kind)),
    Number(candidate.hasNewTitle),
    Number(featuredUse?.isMain === true),
    Number(candidate.itemUses.some(({ isMain }) => isMain)),
    calculateScore(candidate, selectedCandidates),
  ];
}

function compareSortKeys(left: number[], right: number[]): number {
  const differences = left.map((value, index) => (right[index] ?? 0) - value);
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Sorts `candidates` for the next position, best first. A tie keeps the templates' order. */
export function rankCandidates(
  candidates: Candidate[],
  selectedCandidates: Candidate[],
): Candidate[] {
  return candidates
    .map((candidate, index) => ({
      candidate,
      sortKey: [...createSortKey(candidate, selectedCandidates), -index],
    }))
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey))
    .map(({ candidate }) => candidate);
}
