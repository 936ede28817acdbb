import {
  COOKING_STYLES,
  DIETS,
  FOOD_CATEGORIES,
  foodNameSchema,
  MAX_AVOIDED_INGREDIENT_COUNT,
  MAX_HOUSEHOLD_SIZE,
  MAX_PHOTO_COUNT,
  MAX_SCORE,
  recipeSuggestionSchema,
  STORAGE_AREAS,
} from '@crisper/shared';
import * as z from 'zod';
import { ALERT_LEAD_DAYS } from '../../domain/alerts/alert-schedule';
import { GROCERY_SOURCES, GROCERY_STATES } from '../../domain/grocery/grocery-entry';
import { ITEM_STATUSES } from '../../domain/items/food-item';
import { SHOPPING_FREQUENCIES } from '../../domain/profile';
import { PERSONALITY_TYPES } from '../../domain/progress/personality';

// These must accept every row that the app can write, or an export could not be restored.

/** Date formatting throws on a timestamp or a year that is far out of range. */
const END_DATE = '3000-01-01';

export const idSchema = z.guid();
export const timestampSchema = z.int().min(0).max(Date.parse(END_DATE));
const localDateSchema = z.iso.date().refine((date) => date < END_DATE);
const nameSchema = z.string().min(1);
const countSchema = z.int().min(0);
const scoreSchema = countSchema.max(MAX_SCORE);

const profileSchema = z.object({
  id: idSchema,
  householdSize: z.int().min(1).max(MAX_HOUSEHOLD_SIZE),
  shoppingFrequency: z.enum(SHOPPING_FREQUENCIES),
  diets: z.array(z.enum(DIETS)).max(DIETS.length),
  cookingStyle: z.enum(COOKING_STYLES),
  avoidedIngredients: z.array(foodNameSchema).max(MAX_AVOIDED_INGREDIENT_COUNT),
  alertsEnabled: z.boolean(),
  alertLeadDays: z
    .int()
    .min(Math.min(...ALERT_LEAD_DAYS))
    .max(Math.max(...ALERT_LEAD_DAYS)),
  alertTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  createdAt: timestampSchema,
});

const confirmedScanSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  photoCount: countSchema.max(MAX_PHOTO_COUNT),
  storageArea: z.enum(STORAGE_AREAS),
});

const foodItemSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    normalizedName: nameSchema,
    category: z.enum(FOOD_CATEGORIES),
    storageArea: z.enum(STORAGE_AREAS),
    freshnessScore: scoreSchema.nullable(),
    initialDaysLeft: z.int(),
    estimatedExpiry: localDateSchema,
    reason: z.string(),
    status: z.enum(ITEM_STATUSES),
    firstSeenAt: timestampSchema,
    lastSeenAt: timestampSchema,
    lastSeenScanId: idSchema.nullable(),
    userEdited: z.boolean(),
    resolvedAt: timestampSchema.nullable(),
    usedInCookingMode: z.boolean(),
    frozenAt: timestampSchema.nullable(),
    alertedExpiry: localDateSchema.nullable(),
  })
  .refine((item) => (item.status === 'active') === (item.resolvedAt === null), {
    path: ['resolvedAt'],
  });

const itemObservationSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  scanId: idSchema,
  score: scoreSchema,
  daysLeft: countSchema,
  reason: z.string(),
  observedAt: timestampSchema,
});

const recipeSchema = recipeSuggestionSchema.extend({
  id: idSchema,
  title: nameSchema,
  usesItemIds: z.array(idSchema),
  saved: z.boolean(),
  createdAt: timestampSchema,
});

const recipeSetSchema = z.object({
  sequenceNumber: countSchema,
  recipeIds: z.array(idSchema),
  itemIds: z.array(idSchema),
  itemNames: z.array(nameSchema),
  profileKey: z.string(),
  isFallback: z.boolean(),
});

const recipeDaySchema = z.object({
  date: localDateSchema,
  regenerationCount: countSchema,
  pickedItemIds: z.array(idSchema),
});

const groceryEntrySchema = z.object({
  id: idSchema,
  name: nameSchema,
  normalizedName: nameSchema,
  quantity: z.string().nullable(),
  source: z.enum(GROCERY_SOURCES),
  state: z.enum(GROCERY_STATES),
  createdAt: timestampSchema,
  boughtAt: timestampSchema.nullable(),
  dismissedAt: timestampSchema.nullable(),
});

const stapleSchema = z.object({
  normalizedName: nameSchema,
  timesSeen: countSchema,
  lastSeenAt: timestampSchema,
});

const purchaseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  normalizedName: nameSchema,
  purchasedAt: timestampSchema,
});

const fridgePersonalitySchema = z.object({
  scanCount: countSchema,
  type: z.enum(PERSONALITY_TYPES),
  isCelebrated: z.boolean(),
});

/** Parsing drops unknown keys, so nothing else in a file reaches the database. */
export const exportedRecordsSchema = z.object({
  profiles: z.array(profileSchema).length(1),
  scans: z.array(confirmedScanSchema),
  foodItems: z.array(foodItemSchema),
  itemObservations: z.array(itemObservationSchema),
  recipes: z.array(recipeSchema),
  recipeSets: z.array(recipeSetSchema),
  recipeDays: z.array(recipeDaySchema).max(1),
  groceryEntries: z.array(groceryEntrySchema),
  staples: z.array(stapleSchema),
  purchases: z.array(purchaseSchema),
  fridgePersonalities: z.array(fridgePersonalitySchema).max(1),
});
