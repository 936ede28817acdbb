import { DAIRY, DAIRY_ALTERNATIVES } from './foods/dairy';
import { FRUIT } from './foods/fruit';
import { findFruitNutrition } from './foods/fruit-nutrition';
import { DELI_MEAT, MEAT, SEAFOOD } from './foods/meat';
import { CONDIMENTS, DRINKS, FROZEN_DESSERTS, STAPLES, TINNED_FISH } from './foods/pantry';
import { BAKERY, DELI, LEFTOVERS } from './foods/prepared';
import { HERBS, VEGETABLES } from './foods/vegetables';
import type { FoodCatalogEntry } from './types';

export const FOOD_CATALOG: readonly FoodCatalogEntry[] = [
  FRUIT.map((fruit) => ({ ...fruit, nutrition: findFruitNutrition(fruit.name) })),
  VEGETABLES,
  HERBS,
  DAIRY,
  DAIRY_ALTERNATIVES,
  MEAT,
  SEAFOOD,
  DELI_MEAT,
  LEFTOVERS,
  DELI,
  BAKERY,
  CONDIMENTS,
  STAPLES,
  TINNED_FISH,
  DRINKS,
  FROZEN_DESSERTS,
].flat();
