import { CREAMS, MELTING_CHEESES, MILKS, SALAD_CHEESES, SAUCE_CHEESES } from '../foods/dairy';
import { PEPPERS, SQUASHES, TOMATOES, WILTING_LEAVES } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  COOKING_HERBS,
  GARLIC,
  garnishIfPresent,
  includeIfPresent,
  MUSTARD,
  PAPRIKA,
  PASTA,
  PASTA_CHEESE,
  preferOneOf,
  requireButter,
  requireFlour,
  requireOliveOil,
  requireOneOf,
  SEASONING,
} from './slots';
import { HEAT_OVEN } from './steps';

export const BAKE_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{meat, vegetables, cheese} pasta bake',
    kind: 'bake',
    styles: ['batch'],
    untimedMinutes: 15,
    slots: {
      cheese: buildAround([...SAUCE_CHEESES, 'blue cheese'], {
        amount: 1.5,
        defaults: ['cheddar', 'vegan cheese'],
      }),
      milk: buildAround(MILKS, { defaults: MILKS, amount: '400 ml' }),
      vegetables: buildAround(
        [...WILTING_LEAVES, 'cauliflower', 'broccoli', 'leeks', 'peas', 'sweetcorn', 'kale'],
        {
          maxCount: 2,
          defaults: ['frozen peas', 'cauliflower'],
        },
      ),
      meat: includeIfPresent(['ham', 'cooked chicken', 'tinned tuna']),
      pasta: {
        ...PASTA,
        accepts: ['pasta', 'cooked pasta', 'spaghetti'],
        amount: '180 g',
        isMain: true,
      },
      butter: requireButter('30 g'),
      flour: requireFlour('30 g'),
      mustard: MUSTARD,
      seasoning: SEASONING,
    },
    steps: [
      `${HEAT_OVEN} {prep: vegetables, meat, cheese}.`,
      'Boil the {pasta} until barely tender, or use twice the weight if already cooked. Boil the {vegetables} for 3 minutes. Drain well.',
      'Melt the {butter} and stir in the {flour}. Whisk in the {milk} little by little and simmer for 4 minutes, until thick.',
      'Stir in most of the {cheese} and season. Fold in the {pasta, vegetables, meat, mustard} and tip into a baking dish.',
      'Top with the rest of the {cheese}. Bake for 20 minutes, until bubbling and 74°C/165°F in the middle.',
    ],
  },
  {
    title: '{vegetables} gratin',
    kind: 'bake',
    styles: ['batch', 'adventurous'],
    untimedMinutes: 15,
    slots: {
      vegetables: buildAround(
        [
          ...SQUASHES,
          'potatoes',
          'celeriac',
          'parsnips',
          'swede',
          'turnips',
          'kohlrabi',
          'fennel',
          'leeks',
          'beetroot',
        ],
        {
          maxCount: 2,
          amount: 1.6,
          defaults: ['potatoes'],
          prep: 'Trim the *, peel as needed and slice very thinly',
        },
      ),
      cream: buildAround(CREAMS, {
        defaults: ['double cream', 'oat cream', 'soya cream'],
        amount: '150 ml',
      }),
      milk: requireOneOf('150 ml', ...MILKS),
      cheese: { ...PASTA_CHEESE, amount: '50 g' },
      garlic: GARLIC,
      herbs: COOKING_HERBS,
      seasoning: SEASONING,
    },
    steps: [
      'Heat the oven to 180°C/350°F. {prep: vegetables, garlic, herbs, cheese}.',
      'Warm the {cream, milk, garlic, herbs} in a wide pan and season well. Add the {vegetables} and simmer gently for 5 minutes.',
      'Spread in a shallow baking dish and press flat. Scatter with the {cheese}.',
      'Bake for 40 minutes, until golden and a knife slides in easily. Let it settle before serving.',
    ],
  },
  {
    title: '{vegetables, cheese} tart',
    kind: 'bake',
    styles: ['adventurous'],
    untimedMinutes: 12,
    slots: {
      pastry: buildAround(['puff pastry'], { amount: '160 g' }),
      vegetables: buildAround(
        [...TOMATOES, ...PEPPERS, 'courgettes', 'asparagus', 'mushrooms', 'leeks'],
        {
          maxCount: 2,
          defaults: ['cherry tomatoes', 'mushrooms'],
        },
      ),
      cheese: includeIfPresent([...MELTING_CHEESES, ...SALAD_CHEESES]),
      spread: {
        ...preferOneOf('1 tbsp', 'Dijon mustard'),
        accepts: ['pesto', 'cream cheese', 'ricotta', 'crème fraîche'],
      },
      herbs: COOKING_HERBS,
      oil: requireOliveOil('1 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      `${HEAT_OVEN} {prep: vegetables, herbs, cheese}.`,
      'Unroll the {pastry} onto a lined tray and score a border 2 cm from the edge. Spread the {spread} inside it.',
      'Toss the {vegetables} with the {oil, herbs}, season and arrange inside the border. Dot with the {cheese}.',
      'Bake for 25 minutes, until risen, deep golden and crisp underneath.',
    ],
  },
  {
    title: 'Jacket {potatoes} with {beans}',
    kind: 'bake',
    styles: ['batch'],
    untimedMinutes: 5,
    slots: {
      potatoes: buildAround(['potatoes', 'sweet potatoes'], {
        amount: 1.6,
        defaults: ['potatoes', 'sweet potatoes'],
      }),
      beans: buildAround(['baked beans'], { defaults: ['baked beans'], amount: '400 g' }),
      paprika: PAPRIKA,
      cheese: includeIfPresent(SAUCE_CHEESES, { amount: 0.7 }),
      topping: includeIfPresent(['soured cream', 'cottage cheese', 'coleslaw'], {
        amount: '4 tbsp',
      }),
      herbs: garnishIfPresent('10 g', ['chives', 'spring onions']),
      oil: requireOliveOil('1 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      `${HEAT_OVEN} Scrub and prick the {potatoes}, rub with the {oil} and season.`,
      'Bake for 1 hour, until crisp outside and soft all the way through.',
      'Simmer the {beans, paprika} for 5 minutes, until thick and 74°C/165°F. {prep: cheese}.',
      'Split the {potatoes}, fluff with a fork and pile on the {beans, cheese, topping}. Snip over the {herbs}.',
    ],
  },
];
