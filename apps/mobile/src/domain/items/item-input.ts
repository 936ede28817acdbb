import { MAX_FOOD_NAME_LENGTH } from '@crisper/shared';
import * as z from 'zod';
import { MAX_EDITED_DAYS } from './food-item';

const DAYS_ERROR = `Enter a whole number from 0 to ${MAX_EDITED_DAYS}.`;

/** A food name as the user types it. */
export const nameInputSchema = z
  .string()
  .overwrite((name) => name.trim().replace(/\s+/g, ' '))
  .min(1, 'Enter a name.')
  .max(MAX_FOOD_NAME_LENGTH, `Use ${MAX_FOOD_NAME_LENGTH} characters or fewer.`);

/** A number of days as the user types it. */
export const daysInputSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, DAYS_ERROR)
  .transform(Number)
  .pipe(z.number().max(MAX_EDITED_DAYS, DAYS_ERROR));

/** Empty days become null, which stands for the estimate. */
export const itemFormSchema = z.object({
  name: nameInputSchema,
  days: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(daysInputSchema.nullable()),
});
