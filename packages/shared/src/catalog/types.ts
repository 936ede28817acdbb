import type { FoodCategory } from '../contracts/analysis';
import type { FoodIllustration } from './food-illustration';

/** In the order of a walk through a shop. */
export const GROCERY_AISLES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'deli',
  'pantry',
  'drinks',
  'other',
] as const;
export type GroceryAisle = (typeof GROCERY_AISLES)[number];

/** Per 100 g. An absent value is unknown, not zero. */
export interface NutritionFacts {
  kilocalories: number;
  carbohydrateGrams: number;
  sugarGrams?: number;
  fibreGrams?: number;
  proteinGrams: number;
  vitaminCMilligrams?: number;
  potassiumMilligrams?: number;
}

export interface FoodCatalogEntry {
  /** As a shopper writes it, in lower case and British spelling: "tomatoes", "courgettes". */
  name: string;
  aliases: string[];
  category: FoodCategory;
  aisle: GroceryAisle;
  illustration: FoodIllustration;
  /** Absent when unknown. */
  refrigeratedDays?: number;
  /** Absent when unknown. */
  frozenDays?: number | 'not_recommended';
  nutrition?: NutritionFacts;
}
