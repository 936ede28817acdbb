// Each measure is a list of samples, one per label, name, pair or recipe. The report shows the mean.
import {
  findCatalogEntry,
  findHeadNounEntry,
  normalizeFoodName,
  type BoundingBox,
  type RawDetectedItem,
  type RecipeSuggestion,
} from '@crisper/shared';
import type { PhotoLabels } from './dataset';

interface ScanResult {
  labels: PhotoLabels;
  /** Absent when the request failed. */
  items?: RawDetectedItem[];
}

function getLabelledNames({ foods }: PhotoLabels): Set<string> {
  return new Set(foods.map((food) => normalizeFoodName(food.name)));
}

/** "Ripe bananas" counts as the label "banana". "Sweet potato" is its own food, not "potato". */
function getComparableName(item: RawDetectedItem, labels: PhotoLabels): string {
  const normalizedName = normalizeFoodName(item.name);
  if (getLabelledNames(labels).has(normalizedName) || findCatalogEntry(item.name)) {
    return normalizedName;
  }
  return normalizeFoodName(findHeadNounEntry(item.name)?.name ?? item.name);
}

function findItems({ labels, items = [] }: ScanResult, foodName: string): RawDetectedItem[] {
  return items.filter((item) => getComparableName(item, labels) === normalizeFoodName(foodName));
}

/** 1 for each labelled food that was detected. A failed request misses all of its foods. */
export function scoreNamingRecall(results: ScanResult[]): number[] {
  return results.flatMap((result) =>
    [...getLabelledNames(result.labels)].map((name) => Number(findItems(result, name).length > 0)),
  );
}

/** 1 for each distinct detected name that is labelled, on completely labelled photos only. */
export function scoreNamingPrecision(results: ScanResult[]): number[] {
  return results.flatMap(({ labels, items = [] }) => {
    if (!labels.boxes) return [];
    const detectedNames = new Set(items.map((item) => getComparableName(item, labels)));
    return [...detectedNames].map((name) => Number(getLabelledNames(labels).has(name)));
  });
}

function computeIntersectionOverUnion(first: BoundingBox, second: BoundingBox): number {
  const enclosingBox = encloseBoxes([first, second]);
  const width = Math.max(0, first.width + second.width - enclosingBox.width);
  const height = Math.max(0, first.height + second.height - enclosingBox.height);
  const intersection = width * height;
  return intersection / (first.width * first.height + second.width * second.height - intersection);
}

function encloseBoxes(boxes: BoundingBox[]): BoundingBox {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** The intersection over union of each correctly named item's box; 0 when it has none. */
export function scoreBoxOverlap(results: ScanResult[]): number[] {
  return results.flatMap(({ labels, items = [] }) =>
    items.flatMap((item) => {
      const name = getComparableName(item, labels);
      const boxes = labels.boxes?.filter((box) => normalizeFoodName(box.name) === name) ?? [];
      if (boxes.length === 0) return [];

      const { boundingBox } = item;
      if (!boundingBox) return 0;
      // The prompt asks for one entry per group, so a box around all like things is right too.
      const expectedBoxes = [...boxes, encloseBoxes(boxes)];
      return Math.max(
        ...expectedBoxes.map((box) => computeIntersectionOverUnion(box, boundingBox)),
      );
    }),
  );
}

/** For each pair of one food at two stages: 1 when the riper one scores lower, 0.5 for a tie. */
export function scoreRipenessOrder(results: ScanResult[]): number[] {
  const observations = results.flatMap((result) =>
    result.labels.foods.flatMap(({ name, ripenessRank }) => {
      const scores = findItems(result, name).map((item) => item.score);
      if (ripenessRank === undefined || scores.length === 0) return [];
      return { name: normalizeFoodName(name), ripenessRank, score: Math.min(...scores) };
    }),
  );

  return observations.flatMap((fresher) =>
    observations
      .filter((riper) => riper.name === fresher.name && riper.ripenessRank > fresher.ripenessRank)
      .map((riper) => (Math.sign(fresher.score - riper.score) + 1) / 2),
  );
}

/** The item count of each answered photo that shows no food. */
export function countInventedItems(results: ScanResult[]): number[] {
  return results.flatMap(({ labels, items }) => (labels.isNonFood && items ? items.length : []));
}

/** 1 for each recipe that the API had to replace with a template. */
export function scoreReplacedRecipes(recipes: Pick<RecipeSuggestion, 'source'>[]): number[] {
  return recipes.map((recipe) => Number(recipe.source === 'template'));
}
