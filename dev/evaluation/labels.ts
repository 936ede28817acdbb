/** A lower rank should get a higher freshness score. */
const RANK_BY_RIPENESS = new Map([
  ['unripe', 0],
  ['fresh', 1],
  ['ripe', 1],
  ['overripe', 2],
  ['rotten', 3],
]);

/** Notes a photo's EXIF orientation. It names no food. */
const ORIENTATION_LABEL_PATTERN = /^orientation\s*:\s*[1-8]$/i;

export interface FoodLabel {
  name: string;
  ripenessRank?: number;
}

function parseLabel(label: string): FoodLabel {
  const [name, ...qualifiers] = label.split(':').map((part) => part.trim());
  if (!name) throw new Error(`label "${label}" has no food name`);
  if (qualifiers.length === 0) return { name };

  const ripenessRank = RANK_BY_RIPENESS.get(qualifiers.join(':').toLowerCase());
  if (ripenessRank === undefined) {
    const expectedValues = [...RANK_BY_RIPENESS.keys()].join(', ');
    throw new Error(`label "${label}" has an unknown ripeness; expected one of ${expectedValues}`);
  }
  return { name, ripenessRank };
}

/** Parses a `labels` cell of the manifest, such as "milk|banana:overripe". */
export function parseLabels(cell: string): FoodLabel[] {
  return cell
    .split('|')
    .map((label) => label.trim())
    .filter((label) => label !== '' && !ORIENTATION_LABEL_PATTERN.test(label))
    .map(parseLabel);
}
