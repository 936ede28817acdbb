import type { NutritionFacts } from '../types';
import { UNKNOWN } from './define-foods';

type NutritionRow = [
  kilocalories: number,
  carbohydrateGrams: number,
  sugarGrams: number | undefined,
  fibreGrams: number | undefined,
  proteinGrams: number,
  vitaminCMilligrams: number,
  potassiumMilligrams: number,
];

/** Per 100 g of raw fruit, from the USDA National Nutrient Database, release 28. */
const NUTRITION_BY_FRUIT_NAME: Record<string, NutritionRow> = {
  apples: [52, 13.81, 10.39, 2.4, 0.26, 4.6, 107],
  'green apples': [52, 13.81, 10.39, 2.4, 0.26, 4.6, 107],
  apricots: [48, 11.12, 9.24, 2, 1.4, 10, 259],
  avocados: [160, 8.53, 0.66, 6.7, 2, 10, 485],
  bananas: [89, 22.84, 12.23, 2.6, 1.09, 8.7, 358],
  blackberries: [43, 9.61, 4.88, 5.3, 1.39, 21, 162],
  blackcurrants: [63, 15.38, UNKNOWN, UNKNOWN, 1.4, 181, 322],
  blueberries: [57, 14.49, 9.96, 2.4, 0.74, 9.7, 77],
  cantaloupe: [34, 8.16, 7.86, 0.9, 0.84, 36.7, 267],
  cherries: [63, 16.01, 12.82, 2.1, 1.06, 7, 222],
  clementines: [47, 12.02, 9.18, 1.7, 0.85, 48.8, 177],
  cranberries: [46, 11.97, 4.27, 3.6, 0.46, 14, 80],
  figs: [74, 19.18, 16.26, 2.9, 0.75, 2, 232],
  gooseberries: [44, 10.18, UNKNOWN, 4.3, 0.88, 27.7, 198],
  grapefruit: [32, 8.08, 6.98, 1.1, 0.63, 34.4, 139],
  grapes: [69, 18.1, 15.48, 0.9, 0.72, 3.2, 191],
  guavas: [68, 14.32, 8.92, 5.4, 2.55, 228.3, 417],
  'honeydew melon': [36, 9.09, 8.12, 0.8, 0.54, 18, 228],
  kiwis: [61, 14.66, 8.99, 3, 1.14, 92.7, 312],
  kumquats: [71, 15.9, 9.36, 6.5, 1.88, 43.9, 186],
  lemons: [29, 9.32, 2.5, 2.8, 1.1, 53, 138],
  limes: [30, 10.54, 1.69, 2.8, 0.7, 29.1, 102],
  lychees: [66, 16.53, 15.23, 1.3, 0.83, 71.5, 171],
  mandarins: [53, 13.34, 10.58, 1.8, 0.81, 26.7, 166],
  mangoes: [60, 14.98, 13.66, 1.6, 0.82, 36.4, 168],
  nectarines: [44, 10.55, 7.89, 1.7, 1.06, 5.4, 201],
  oranges: [47, 11.75, 9.35, 2.4, 0.94, 53.2, 181],
  papaya: [43, 10.82, 7.82, 1.7, 0.47, 60.9, 182],
  'passion fruit': [97, 23.38, 11.2, 10.4, 2.2, 30, 348],
  peaches: [39, 9.54, 8.39, 1.5, 0.91, 6.6, 190],
  pears: [57, 15.23, 9.75, 3.1, 0.36, 4.3, 116],
  persimmons: [70, 18.59, 12.53, 3.6, 0.58, 7.5, 161],
  pineapple: [50, 13.12, 9.85, 1.4, 0.54, 47.8, 109],
  plantains: [122, 31.89, 15, 2.3, 1.3, 18.4, 499],
  plums: [46, 11.42, 9.92, 1.4, 0.7, 9.5, 157],
  pomegranate: [83, 18.7, 13.67, 4, 1.67, 10.2, 236],
  raspberries: [52, 11.94, 4.42, 6.5, 1.2, 26.2, 151],
  redcurrants: [56, 13.8, 7.37, 4.3, 1.4, 41, 275],
  rhubarb: [21, 4.54, 1.1, 1.8, 0.9, 8, 288],
  strawberries: [32, 7.68, 4.89, 2, 0.67, 58.8, 153],
  watermelon: [30, 7.55, 6.2, 0.4, 0.61, 8.1, 112],
  tomatoes: [18, 3.89, 2.63, 1.2, 0.88, 13.7, 237],
  'cherry tomatoes': [18, 3.89, 2.63, 1.2, 0.88, 13.7, 237],
};

export function findFruitNutrition(catalogName: string): NutritionFacts | undefined {
  const row = NUTRITION_BY_FRUIT_NAME[catalogName];
  return (
    row && {
      kilocalories: row[0],
      carbohydrateGrams: row[1],
      sugarGrams: row[2],
      fibreGrams: row[3],
      proteinGrams: row[4],
      vitaminCMilligrams: row[5],
      potassiumMilligrams: row[6],
    }
  );
}
