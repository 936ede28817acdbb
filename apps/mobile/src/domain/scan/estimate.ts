import {
  findCatalogEntry,
  getDefaultDays,
  MAX_ESTIMATED_DAYS,
  resolveFoodCategory,
  sanitizeDetectedItems,
  type DetectedItem,
  type FoodCategory,
  type StorageArea,
} from '@crisper/shared';
import { addCalendarDays, toLocalDate, type LocalDate } from '../dates';
import type { FoodItem } from '../items/food-item';
import { getRenamedCategory } from '../items/rename';
import type { ReviewItem } from './scan';

/** What a scan says about a food under its current name, before any edit of its days. */
export interface Estimate {
  category: FoodCategory;
  /** Counted from the scan date. */
  daysLeft: number;
  expiry: LocalDate;
}

/** Sanitizing again applies the caps for meat and leftovers to the new name. */
function renameDetection(detection: DetectedItem, name: string): DetectedItem {
  const category = getRenamedCategory(name, detection.category);
  return sanitizeDetectedItems([{ ...detection, name, category }])[0] ?? detection;
}

function getCategoryAndDays({ name, detection }: ReviewItem): Omit<Estimate, 'expiry'> {
  if (detection) return name === detection.name ? detection : renameDetection(detection, name);
  const category = resolveFoodCategory(name);
  return { category, daysLeft: getDefaultDays(name, category) };
}

export function getEstimate(reviewItem: ReviewItem, scanDate: LocalDate): Estimate {
  const { category, daysLeft } = getCategoryAndDays(reviewItem);
  return { category, daysLeft, expiry: addCalendarDays(scanDate, daysLeft) };
}

/** Returns the expiry of `item` after a scan of `storageArea` has detected it again. */
export function getRescannedExpiry(
  item: FoodItem,
  estimate: Estimate,
  storageArea: StorageArea,
  timeZone: string,
): LocalDate {
  if (item.userEdited) return item.estimatedExpiry;
  if (estimate.expiry <= item.estimatedExpiry) return estimate.expiry;

  // Produce shows its age. Anything else can look the same every day, as a sealed carton does.
  const isProduce = item.category === 'produce' && estimate.category === 'produce';
  if (isProduce && item.storageArea === storageArea) return estimate.expiry;

  const catalogDays = findCatalogEntry(item.name)?.refrigeratedDays ?? 0;
  const hasLongDuration = catalogDays > MAX_ESTIMATED_DAYS && item.category !== 'leftovers';
  if (!hasLongDuration) return item.estimatedExpiry;

  const catalogExpiry = addCalendarDays(toLocalDate(item.firstSeenAt, timeZone), catalogDays);
  if (catalogExpiry <= item.estimatedExpiry) return item.estimatedExpiry;
  return estimate.expiry < catalogExpiry ? estimate.expiry : catalogExpiry;
}
