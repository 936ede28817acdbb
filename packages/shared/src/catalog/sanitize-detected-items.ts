import {
  MAX_DETECTED_ITEM_COUNT,
  MAX_FOOD_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_REASON_LENGTH,
  MAX_SCORE,
  type BoundingBox,
  type DetectedItem,
  type RawDetectedItem,
} from '../contracts/analysis';
import { resolveFoodCategory } from './food-category';
import { getMaxEstimatedDays } from './storage-days';

/** A box may pass the photo's far edges by this fraction, through rounding, and is then trimmed. */
const BOX_OVERFLOW_TOLERANCE = 0.01;

function sanitizeText(text: string, maxLength: number): string {
  return text
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]+$/, '') // The cut may have split a surrogate pair.
    .trimEnd();
}

function roundAndClamp(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value) || 0, 0), maximum);
}

function isValidSpan(start: number, length: number): boolean {
  return start >= 0 && start < 1 && length > 0 && start + length <= 1 + BOX_OVERFLOW_TOLERANCE;
}

function sanitizeBoundingBox({ x, y, width, height }: BoundingBox): BoundingBox | undefined {
  if (!isValidSpan(x, width) || !isValidSpan(y, height)) return undefined;
  return {
    x,
    y,
    width: x + width > 1 ? 1 - x : width,
    height: y + height > 1 ? 1 - y : height,
  };
}

function sanitizeLocation({
  photoIndex,
  boundingBox,
}: RawDetectedItem): Pick<DetectedItem, 'photoIndex' | 'boundingBox'> {
  const validBox = boundingBox && sanitizeBoundingBox(boundingBox);
  const boxField = validBox && { boundingBox: validBox };
  if (photoIndex === undefined) return { ...boxField };

  // A box on an unknown photo would crop the wrong food.
  const isValidIndex =
    Number.isInteger(photoIndex) && photoIndex >= 0 && photoIndex < MAX_PHOTO_COUNT;
  return isValidIndex ? { photoIndex, ...boxField } : {};
}

function sanitizeDetectedItem(item: RawDetectedItem): DetectedItem {
  const name = sanitizeText(item.name, MAX_FOOD_NAME_LENGTH);
  const category = resolveFoodCategory(name, item.category);
  return {
    name,
    category,
    score: roundAndClamp(item.score, MAX_SCORE),
    daysLeft: roundAndClamp(item.daysLeft, getMaxEstimatedDays(name, category)),
    reason: sanitizeText(item.reason, MAX_REASON_LENGTH),
    ...sanitizeLocation(item),
  };
}

/**
 * Brings a model's items within the contract and the food-safety caps. It is idempotent, because it
 * runs on the server and again on the device.
 */
export function sanitizeDetectedItems(items: RawDetectedItem[]): DetectedItem[] {
  return items
    .map(sanitizeDetectedItem)
    .filter((item) => item.name !== '')
    .slice(0, MAX_DETECTED_ITEM_COUNT);
}
