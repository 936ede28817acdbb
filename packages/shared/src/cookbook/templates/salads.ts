import { SALAD_CHEESES, YOGHURTS } from '../foods/dairy';
import { ORCHARD_FRUIT, SALAD_FRUIT } from '../foods/fruit';
import { BEANS } from '../foods/proteins';
import { PEPPERS, RAW_VEGETABLES, SALAD_LEAVES, SQUASHES } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CUMIN,
  garnishIfPresent,
  HERBS,
  includeIfPresent,
  MUSTARD,
  preferOneOf,
  requireOliveOil,
  requireOneOf,
  requireVinegar,
  SEASONING,
} from './slots';
import { HEAT_OVEN } from './steps';

const DRESSING_SLOTS = {
  oil: requireOliveOil('3 tbsp'),
  vinegar: requireVinegar('1 tbsp'),
  mustard: MUSTARD,
  seasoning: SEASONING,
};
const WHISK_DRESSING = 'Whisk the {oil, vinegar, mustard} in a large bowl and season.';

export const SALAD_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{vegetables, topping, leaves} salad with {beans}',
    kind: 'salad',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      vegetables: buildAround([...RAW_VEGETABLES, 'avocados', 'spring onions'], {
        minCount: 2,
        maxCount: 3,
        amount: 1.3,
        defaults: ['cucumber', 'tomatoes'],
      }),
      beans: buildAround(BEANS, { defaults: ['tinned chickpeas', 'tinned cannellini beans'] }),
      leaves: includeIfPresent([...SALAD_LEAVES, 'spinach'], { amount: 0.6 }),
      topping: includeIfPresent(['feta', 'mozzarella', 'tinned tuna', 'boiled eggs']),
      olives: garnishIfPresent('40 g', ['olives', 'sun-dried tomatoes']),
      herbs: HERBS,
      ...DRESSING_SLOTS,
    },
    steps: [
      WHISK_DRESSING,
      '{prep: beans}. Toss the {beans} in the bowl and leave for 5 minutes to soak up the flavour.',
      '{prep: vegetables, leaves, topping}.',
      'Fold in the {vegetables, leaves, olives}. Top with the {topping}. Scatter with the chopped {herbs}.',
    ],
  },
  {
    title: 'Warm {protein, leaves} salad',
    kind: 'salad',
    styles: ['quick'],
    untimedMinutes: 10,
    slots: {
      leaves: buildAround([...SALAD_LEAVES, 'spinach', 'radicchio'], {
        maxCount: 2,
        defaults: ['lettuce'],
      }),
      protein: buildAround(
        [
          'chicken',
          'chicken breasts',
          'turkey',
          'cooked chicken',
          'bacon',
          'chorizo',
          'halloumi',
          'prawns',
          'scallops',
          'tempeh',
        ],
        {
          defaults: ['halloumi', 'tofu'],
        },
      ),
      vegetables: includeIfPresent([...RAW_VEGETABLES, 'avocados'], { maxCount: 2, amount: 0.8 }),
      dressing: buildAround(['salad dressing'], {
        defaults: ['lemon juice', 'cider vinegar'],
        amount: '2 tbsp',
      }),
      seeds: preferOneOf('2 tbsp', 'pumpkin seeds'),
      oil: requireOliveOil('3 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: leaves, vegetables}. Dry the {leaves} well.',
      'Warm the {seeds} in a dry frying pan for 2 minutes, until they pop, then tip out.',
      '{prep: protein}. Fry the {protein} in a little of the {oil} for {minutes: protein} minutes, until {doneness: protein}.',
      'Toss the {leaves, vegetables} with the {dressing} and the rest of the {oil}, and season.',
      'Top with the {protein, seeds} and serve at once.',
    ],
  },
  {
    title: '{fruit, cheese, meat, leaves} salad',
    kind: 'salad',
    styles: ['quick', 'adventurous'],
    untimedMinutes: 10,
    slots: {
      fruit: buildAround(SALAD_FRUIT, { amount: 0.8, defaults: ['pears', 'apples'] }),
      cheese: includeIfPresent([...SALAD_CHEESES, 'brie']),
      meat: includeIfPresent(['prosciutto'], { amount: 0.7 }),
      leaves: buildAround([...SALAD_LEAVES, 'spinach', 'radicchio'], { defaults: ['rocket'] }),
      nuts: requireOneOf('40 g', 'walnuts', 'almonds', 'pumpkin seeds'),
      herbs: garnishIfPresent('10 g', ['mint', 'basil']),
      ...DRESSING_SLOTS,
    },
    steps: [
      'Warm the {nuts} in a dry pan for 3 minutes, shaking often, until fragrant.',
      '{prep: fruit, leaves, cheese}.',
      `${WHISK_DRESSING} Toss the {leaves} in it.`,
      'Arrange on plates with the {fruit, cheese, meat}. Scatter with the {nuts}. Tear over the {herbs}.',
    ],
  },
  {
    title: 'Crunchy {vegetables, fruit} slaw',
    kind: 'salad',
    styles: ['quick'],
    untimedMinutes: 10,
    slots: {
      vegetables: buildAround(
        [
          'cabbage',
          'red cabbage',
          'carrots',
          'kohlrabi',
          'celeriac',
          'fennel',
          'beetroot',
          'brussels sprouts',
          'radishes',
          'celery',
        ],
        {
          minCount: 2,
          maxCount: 3,
          amount: 1.2,
          defaults: ['carrots', 'cabbage'],
          prep: 'Trim the *, peel as needed and shred finely',
        },
      ),
      fruit: includeIfPresent(ORCHARD_FRUIT, {
        amount: 0.5,
        prep: 'Core the * and cut into matchsticks',
      }),
      creamy: garnishIfPresent('2 tbsp', [...YOGHURTS, 'mayonnaise', 'buttermilk', 'soured cream']),
      seeds: preferOneOf('2 tbsp', 'sunflower seeds'),
      herbs: HERBS,
      ...DRESSING_SLOTS,
    },
    steps: [
      '{prep: vegetables, fruit}.',
      `${WHISK_DRESSING} Stir in the {creamy}.`,
      'Add the {vegetables, fruit}, scrunch together with your hands and leave for 10 minutes to soften.',
      'Toss again and taste. Scatter with the {seeds}. Finish with the chopped {herbs}.',
    ],
  },
  {
    title: 'Roasted {vegetables} quinoa salad',
    kind: 'salad',
    styles: ['batch'],
    untimedMinutes: 10,
    slots: {
      vegetables: buildAround(
        [
          ...SQUASHES,
          ...PEPPERS,
          'beetroot',
          'carrots',
          'parsnips',
          'courgettes',
          'aubergines',
          'cauliflower',
          'fennel',
        ],
        {
          maxCount: 2,
          amount: 1.4,
          defaults: ['carrots', 'sweet potatoes'],
        },
      ),
      quinoa: buildAround(['quinoa'], { defaults: ['quinoa'], amount: '120 g' }),
      leaves: includeIfPresent(['rocket', 'spinach', 'watercress', 'salad leaves'], {
        amount: 0.5,
      }),
      cheese: includeIfPresent(['feta', "goat's cheese"]),
      fruit: garnishIfPresent(0.5, ['pomegranate', 'dates']),
      cumin: CUMIN,
      herbs: HERBS,
      vinegar: { ...requireOneOf('2 tbsp', 'lemon juice', 'cider vinegar'), isMain: true },
      oil: requireOliveOil('3 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      `${HEAT_OVEN} {prep: vegetables}.`,
      'Toss the {vegetables, cumin} with half the {oil}, season and roast for 30 minutes, until tender and browned.',
      'Rinse the {quinoa} and simmer until tender, unless already cooked. Drain and toss with the {vinegar} and the rest of the {oil}.',
      '{prep: leaves, cheese, fruit}. Fold in the {vegetables, leaves}. Top with the {cheese, fruit}. Scatter with the chopped {herbs}.',
    ],
  },
  {
    title: 'Potato salad with {topping, vegetables}',
    kind: 'salad',
    styles: ['batch'],
    untimedMinutes: 10,
    slots: {
      potatoes: buildAround(['potatoes'], { amount: 1.3, defaults: ['potatoes'] }),
      topping: includeIfPresent(['boiled eggs', 'smoked salmon', 'tinned tuna', 'ham']),
      vegetables: buildAround(
        ['green beans', 'asparagus', 'broad beans', 'peas', 'sugar snap peas'],
        { defaults: ['green beans', 'frozen peas'] },
      ),
      crunch: includeIfPresent(['radishes', 'spring onions', 'celery'], { amount: 0.6 }),
      herbs: includeIfPresent(['dill', 'chives', 'parsley', 'mint', 'herbs'], { amount: 0.4 }),
      ...DRESSING_SLOTS,
    },
    steps: [
      'Scrub the {potatoes}, cut into chunks and boil for 12 minutes, until almost tender.',
      '{prep: vegetables}. Add the {vegetables} and boil for 3 minutes more, then drain.',
      `${WHISK_DRESSING} Toss in the {potatoes, vegetables} while hot, and leave to cool a little.`,
      '{prep: crunch, topping}. Fold in the {crunch, topping}. Add the chopped {herbs}. Taste, and serve just warm.',
    ],
  },
];
