import { defineProfiles } from './define-profiles';

const SMALL_BERRIES = ['berries', 'raspberries', 'blueberries', 'blackberries'];
const CURRANTS = ['blackcurrants', 'redcurrants'];
const STONE_FRUIT = ['peaches', 'nectarines', 'plums', 'apricots'];
const MELONS = ['melon', 'cantaloupe', 'honeydew melon', 'watermelon'];
const EASY_PEELERS = ['clementines', 'mandarins'];
export const ORCHARD_FRUIT = ['apples', 'green apples', 'pears'];
export const BERRIES = [...SMALL_BERRIES, 'strawberries'];

/** Fruit that is good stewed or baked, including kinds that are too sour to eat raw. */
export const COOKING_FRUIT = [
  ...ORCHARD_FRUIT,
  ...BERRIES,
  ...STONE_FRUIT,
  ...CURRANTS,
  'cherries',
  'rhubarb',
  'gooseberries',
  'cranberries',
  'figs',
];

/** Fruit that is good raw and does not curdle milk or turn it bitter. */
export const BREAKFAST_FRUIT = [
  ...ORCHARD_FRUIT,
  ...BERRIES,
  ...STONE_FRUIT,
  'bananas',
  'mangoes',
  'cherries',
  'figs',
  'dates',
  'persimmons',
  'coconut',
];

export const JUICY_FRUIT = [
  ...MELONS,
  ...EASY_PEELERS,
  'oranges',
  'pineapple',
  'kiwis',
  'papaya',
  'grapes',
  'dragon fruit',
  'lychees',
  'passion fruit',
];

export const DESSERT_FRUIT = [
  ...BREAKFAST_FRUIT,
  ...JUICY_FRUIT,
  'grapefruit',
  'pomegranate',
  'guavas',
  'kumquats',
  'redcurrants',
];

/** Fruit that suits leaves, cheese and a sharp dressing. */
export const SALAD_FRUIT = [
  ...ORCHARD_FRUIT,
  ...MELONS,
  'peaches',
  'nectarines',
  'figs',
  'grapes',
  'oranges',
  'grapefruit',
  'pomegranate',
  'persimmons',
  'strawberries',
];

export const FRUIT_PROFILES = defineProfiles({}, [
  [ORCHARD_FRUIT, 300, 'Core and chop the *'],
  [[...SMALL_BERRIES, 'cranberries'], 200, 'Rinse the *'],
  [['frozen berries', 'fruit salad', 'apple sauce'], 200],
  [['strawberries'], 250, 'Hull and halve the *'],
  [[...CURRANTS, 'gooseberries'], 200, 'Pick the stalks off the *'],
  [STONE_FRUIT, 300, 'Stone and slice the *'],
  [['cherries'], 250, 'Stone and halve the *'],
  [['dates'], 60, 'Stone and chop the *'],
  [['rhubarb'], 300, 'Cut the * stalks into short lengths'],
  [['figs', 'guavas'], 200, 'Quarter the *'],
  [['grapes'], 200, 'Halve the *'],
  [['bananas', 'kiwis', 'persimmons', 'dragon fruit'], 240, 'Peel and slice the *'],
  [['mangoes'], 300, 'Peel, stone and chop the *'],
  [['lychees'], 200, 'Peel and stone the *'],
  [['pineapple'], 300, 'Peel, core and chop the *'],
  [[...MELONS, 'papaya'], 400, 'Peel, deseed and chop the *'],
  [[...EASY_PEELERS, 'oranges', 'grapefruit'], 300, 'Peel and segment the *'],
  [['kumquats'], 100, 'Thinly slice and deseed the *'],
  [['passion fruit'], 120, 'Scoop out the *'],
  [['pomegranate'], 150, 'Knock the seeds out of the *'],
  [['coconut'], 60, 'Grate the *'],
]);
