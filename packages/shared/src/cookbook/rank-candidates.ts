import { findCatalogEntry } from '../catalog';
import type { RecipeRequest } from '../contracts/recipes';
import { shortenName, singularizeName } from './food-names';
import { renderTitle } from './render-text';
import type { FilledTemplate, Food } from './types';

const FEATURED_ITEM_INDEX = 0;
/** Points for using an item, by its index in `itemNames`. */
const ITEM_POINTS = [10, 8, 7, 6, 5];
const COOKING_STYLE_POINTS = 4;
const FRESH_PURCHASE_POINTS = -1.5;
/** Applies to an item once for each selected recipe that is built around it. */
const REPEATED_USE_FACTOR = 0.35;

/** The share of an item's points that a recipe earns, by the item's part in it. */
const PROMINENCE = { title: 1, main: 0.7, garnish: 0.3, unused: 0 };

/** Fresh food that most kitchens have, so a recipe can assume it. */
const FRESH_STAPLES = ['potatoes', 'carrots', 'onions', 'garlic', 'ginger', 'lemons', 'limes'];

export interface Candidate {
  filledTemplate: FilledTemplate;
  prominenceByItemIndex: Map<number, number>;
  hasNewTitle: boolean;
  /** The points that do not depend on the recipes already selected. */
  basePoints: number;
}

function isFreshPurchase({ name, itemIndex }: Food): boolean {
  if (itemIndex !== undefined || FRESH_STAPLES.includes(name)) return false;
  const category = findCatalogEntry(name)?.category;
  return category === 'produce' || category === 'meat';
}

function isNamedInTitle({ name }: Food, title: string): boolean {
  const shortName = shortenName(name).toLowerCase();
  return [shortName, singularizeName(shortName)].some((form) => title.toLowerCase().includes(form));
}

export function createCandidate(filledTemplate: FilledTemplate, request: RecipeRequest): Candidate {
  const title = renderTitle(filledTemplate);
  const prominenceByItemIndex = new Map<number, number>();
  let basePoints = filledTemplate.template.styles.includes(request.cookingStyle)
    ? COOKING_STYLE_POINTS
    : 0;

  for (const { slot, foods } of Object.values(filledTemplate.slots)) {
    for (const food of foods) {
      if (slot.isMain && isFreshPurchase(food)) basePoints += FRESH_PURCHASE_POINTS;
      if (food.itemIndex === undefined) continue;
      const mainProminence = isNamedInTitle(food, title) ? PROMINENCE.title : PROMINENCE.main;
      prominenceByItemIndex.set(food.itemIndex, slot.isMain ? mainProminence : PROMINENCE.garnish);
    }
  }

  const hasNewTitle = !request.previousTitles?.includes(title);
  return { filledTemplate, prominenceByItemIndex, hasNewTitle, basePoints };
}

function getProminence(candidate: Candidate, itemIndex: number): number {
  return candidate.prominenceByItemIndex.get(itemIndex) ?? PROMINENCE.unused;
}

function calculateScore(candidate: Candidate, selectedCandidates: Candidate[]): number {
  return ITEM_POINTS.reduce((score, points, itemIndex) => {
    const useCount = selectedCandidates.filter(
      (other) => getProminence(other, itemIndex) >= PROMINENCE.main,
    ).length;
    return score + points * REPEATED_USE_FACTOR ** useCount * getProminence(candidate, itemIndex);
  }, candidate.basePoints);
}

/** The ranking criteria, most significant first; higher is better. */
function createSortKey(candidate: Candidate, selectedCandidates: Candidate[]): number[] {
  const { kind } = candidate.filledTemplate.template;
  const featuredProminence =
    selectedCandidates.length === 0
      ? getProminence(candidate, FEATURED_ITEM_INDEX)
      : PROMINENCE.unused;
  return [
    featuredProminence > PROMINENCE.unused,
    selectedCandidates.every((other) => other.filledTemplate.template.kind !== kind),
    candidate.hasNewTitle,
    featuredProminence >= PROMINENCE.main,
    Math.max(...candidate.prominenceByItemIndex.values()) >= PROMINENCE.main,
    calculateScore(candidate, selectedCandidates),
  ].map(Number);
}

function isHigherSortKey(sortKey: number[], otherSortKey: number[]): boolean {
  const differences = sortKey.map((value, index) => value - (otherSortKey[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

/** The best of `candidates` to follow `selectedCandidates`. The earlier one wins a tie. */
export function findBestCandidate(
  candidates: Candidate[],
  selectedCandidates: Candidate[],
): Candidate | undefined {
  let best: { candidate: Candidate; sortKey: number[] } | undefined;
  for (const candidate of candidates) {
    const sortKey = createSortKey(candidate, selectedCandidates);
    if (!best || isHigherSortKey(sortKey, best.sortKey)) best = { candidate, sortKey };
  }
  return best?.candidate;
}
