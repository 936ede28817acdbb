import type { IngredientFamily } from '../food-groups';
import { BAKED_GOOD_FAMILIES } from './baked-goods';
import { BRAND_FAMILIES } from './brands';
import { DAIRY_AND_EGG_FAMILIES } from './dairy-and-eggs';
import { DISH_FAMILIES } from './dishes';
import { GRAIN_FAMILIES } from './grains';
import { LOOKALIKE_FAMILIES } from './lookalikes';
import { MEAT_FAMILIES } from './meat';
import { NON_FOOD_FAMILIES } from './non-food';
import { PLANT_FAMILIES } from './plants';
import { SAUCE_FAMILIES } from './sauces';
import { SEAFOOD_FAMILIES } from './seafood';
import { SWEET_AND_DRINK_FAMILIES } from './sweets-and-drinks';

export const INGREDIENT_FAMILIES: IngredientFamily[] = [
  ...BAKED_GOOD_FAMILIES,
  ...BRAND_FAMILIES.map((family) => ({ ...family, isBrand: true })),
  ...DAIRY_AND_EGG_FAMILIES,
  ...DISH_FAMILIES,
  ...GRAIN_FAMILIES,
  ...LOOKALIKE_FAMILIES,
  ...MEAT_FAMILIES,
  ...NON_FOOD_FAMILIES,
  ...PLANT_FAMILIES,
  ...SAUCE_FAMILIES,
  ...SEAFOOD_FAMILIES,
  ...SWEET_AND_DRINK_FAMILIES,
];
