import type { RecipeTemplate } from '../types';
import { BAKE_TEMPLATES } from './bakes';
import { BREAD_TEMPLATES } from './breads';
import { BREAKFAST_TEMPLATES } from './breakfasts';
import { CURRY_TEMPLATES } from './curries';
import { DESSERT_TEMPLATES } from './desserts';
import { EGG_TEMPLATES } from './eggs';
import { LEFTOVER_TEMPLATES } from './leftovers';
import { PAN_TEMPLATES } from './pan-dishes';
import { PASTA_TEMPLATES } from './pasta';
import { RICE_TEMPLATES } from './rice';
import { ROAST_TEMPLATES } from './roasts';
import { SALAD_TEMPLATES } from './salads';
import { SIDE_TEMPLATES } from './sides';
import { SOUP_TEMPLATES } from './soups';
import { STEW_TEMPLATES } from './stews';
import { STIR_FRY_TEMPLATES } from './stir-fries';

/** The earlier template wins a tie in the ranking, so everyday main courses come first. */
export const RECIPE_TEMPLATES: RecipeTemplate[] = [
  ...PASTA_TEMPLATES,
  ...EGG_TEMPLATES,
  ...STIR_FRY_TEMPLATES,
  ...CURRY_TEMPLATES,
  ...SOUP_TEMPLATES,
  ...STEW_TEMPLATES,
  ...RICE_TEMPLATES,
  ...ROAST_TEMPLATES,
  ...BAKE_TEMPLATES,
  ...PAN_TEMPLATES,
  ...SALAD_TEMPLATES,
  ...BREAD_TEMPLATES,
  ...SIDE_TEMPLATES,
  ...BREAKFAST_TEMPLATES,
  ...DESSERT_TEMPLATES,
  ...LEFTOVER_TEMPLATES,
];
