import * as z from 'zod';

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_EDGE_PIXELS = 1280;
export const MAX_DETECTED_ITEM_COUNT = 60;
export const MAX_ACTIVE_ITEM_NAME_COUNT = 60;
export const MAX_FOOD_NAME_LENGTH = 60;
export const MAX_REASON_LENGTH = 120;
export const MAX_SCORE = 100;
export const MAX_ESTIMATED_DAYS = 30;

export const FOOD_CATEGORIES = ['produce', 'dairy', 'meat', 'leftovers', 'other'] as const;
export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

export const STORAGE_AREAS = ['fridge', 'produce_drawer'] as const;
export type StorageArea = (typeof STORAGE_AREAS)[number];

export const foodNameSchema = z.string().trim().min(1).max(MAX_FOOD_NAME_LENGTH);

/** The fields of `POST /analyse` besides the photos. */
export const analysisOptionsSchema = z.object({
  storageArea: z.enum(STORAGE_AREAS).default('fridge'),
  activeItemNames: z.array(foodNameSchema).max(MAX_ACTIVE_ITEM_NAME_COUNT).default([]),
});
export type AnalysisOptions = z.infer<typeof analysisOptionsSchema>;

/** A rectangle in fractions of the upright photo, measured from its top left corner. */
const boundingBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** An item as it arrives. Ranges are unchecked: `sanitizeDetectedItems` clamps the values. */
export const rawDetectedItemSchema = z.object({
  name: z.string(),
  category: z.string(),
  score: z.number(),
  daysLeft: z.number(),
  reason: z.string(),
  photoIndex: z.number().optional().catch(undefined),
  boundingBox: boundingBoxSchema.optional().catch(undefined),
});
export type RawDetectedItem = z.infer<typeof rawDetectedItemSchema>;

export interface DetectedItem extends RawDetectedItem {
  category: FoodCategory;
}

export const analysisResponseSchema = z.object({ items: z.array(rawDetectedItemSchema) });
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
