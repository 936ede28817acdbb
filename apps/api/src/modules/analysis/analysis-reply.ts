import {
  FOOD_CATEGORIES,
  MAX_DETECTED_ITEM_COUNT,
  MAX_ESTIMATED_DAYS,
  MAX_FOOD_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SCORE,
  rawDetectedItemSchema,
  type BoundingBox,
  type RawDetectedItem,
} from '@crisper/shared';
import * as z from 'zod';
import type { BoxOrder } from '../../config/settings';

/** Vision models are trained to give box coordinates as integers from 0 to this value. */
export const BOX_SCALE = 1000;
/** An item takes about 80 tokens. */
export const MAX_ANALYSIS_TOKEN_COUNT = MAX_DETECTED_ITEM_COUNT * 80;

/** The model writes the fields in this order, so it describes an item before it scores it. */
export function createAnalysisGenerationSchema(photoCount: number): z.ZodType {
  const itemSchema = z.object({
    name: z.string().min(2).max(MAX_FOOD_NAME_LENGTH),
    category: z.enum(FOOD_CATEGORIES),
    photoIndex: z
      .int()
      .min(0)
      .max(photoCount - 1),
    box: z.array(z.int().min(0).max(BOX_SCALE)).length(4),
    reason: z.string().min(3).max(MAX_REASON_LENGTH),
    score: z.int().min(0).max(MAX_SCORE),
    daysLeft: z.int().min(0).max(MAX_ESTIMATED_DAYS),
  });
  return z.object({ items: z.array(itemSchema).max(MAX_DETECTED_ITEM_COUNT) });
}

const cornersSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

const replyItemSchema = rawDetectedItemSchema
  .omit({ boundingBox: true })
  .extend({ box: cornersSchema.optional().catch(undefined) });
export type ReplyItem = z.infer<typeof replyItemSchema>;

export const analysisReplySchema = z.object({ items: z.array(replyItemSchema) });

/** Converts to the contract's shape. A location on a photo that was not sent is dropped. */
export function convertReplyItem(
  { box, photoIndex, ...item }: ReplyItem,
  photoCount: number,
  boxOrder: BoxOrder,
): RawDetectedItem {
  if (photoIndex === undefined || photoIndex >= photoCount) return item;
  return { ...item, photoIndex, boundingBox: box && convertCorners(box, boxOrder) };
}

function convertCorners(corners: z.infer<typeof cornersSchema>, boxOrder: BoxOrder): BoundingBox {
  const [left, top, right, bottom] =
    boxOrder === 'xyxy' ? corners : [corners[1], corners[0], corners[3], corners[2]];
  return {
    x: left / BOX_SCALE,
    y: top / BOX_SCALE,
    width: (right - left) / BOX_SCALE,
    height: (bottom - top) / BOX_SCALE,
  };
}
