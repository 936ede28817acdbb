import { WOODY_HERBS } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CORIANDER,
  FRESH_CHILLI,
  ONION,
  preferOneOf,
  requireNeutralOil,
  requireOliveOil,
  requireOneOf,
  requireVinegar,
  requireWater,
  SEASONING,
} from './slots';

export const SIDE_TEMPLATES: RecipeTemplate[] = [
  {
    title: 'Crisp {potatoes} with {herbs}',
    kind: 'side',
    styles: ['batch'],
    untimedMinutes: 10,
    slots: {
      herbs: buildAround(WOODY_HERBS, { maxCount: 2, amount: 0.5 }),
      potatoes: buildAround(['potatoes', 'parsnips'], {
        amount: 1.5,
        defaults: ['potatoes', 'parsnips'],
      }),
      garlic: preferOneOf('4 cloves', 'garlic'),
      oil: requireOliveOil('3 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      'Heat the oven to 220°C/425°F, with the {oil} in a roasting tin. Peel the {potatoes} and cut into chunks.',
      'Boil the {potatoes} for 7 minutes. Drain, then shake in the pan to roughen the edges.',
      'Turn carefully in the hot oil, season and roast for 25 minutes.',
      'Bruise the {herbs, garlic} and toss in. Roast for 12 minutes more, until deep golden.',
    ],
  },
  {
    title: 'Spiced {vegetables} fritters',
    kind: 'side',
    styles: ['adventurous', 'quick'],
    untimedMinutes: 12,
    slots: {
      vegetables: buildAround(
        [
          'courgettes',
          'carrots',
          'parsnips',
          'sweet potatoes',
          'beetroot',
          'potatoes',
          'kohlrabi',
          'celeriac',
          'cauliflower',
        ],
        {
          maxCount: 2,
          defaults: ['carrots', 'potatoes'],
          prep: 'Peel the * as needed, grate coarsely and squeeze dry in a clean tea towel',
        },
      ),
      flour: requireOneOf('100 g', 'gram flour'),
      water: requireWater('80 ml'),
      onion: { ...ONION, prep: 'Thinly slice the *' },
      chilli: FRESH_CHILLI,
      spice: requireOneOf('2 tsp', 'garam masala', 'ground cumin'),
      herbs: CORIANDER,
      dip: preferOneOf('4 tbsp', 'yoghurt', 'mango chutney'),
      oil: requireNeutralOil('4 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, onion, chilli}.',
      'Whisk the {flour, spice, water} to a thick batter and season well. Fold in the {vegetables, onion, chilli}. Add the chopped {herbs}.',
      'Heat the {oil} in a frying pan. Drop in spoonfuls, flatten and fry for 8 minutes, turning once, until deep golden and cooked through.',
      'Drain on kitchen paper and fry the rest the same way. Serve hot with the {dip}.',
    ],
  },
  {
    title: '{artichokes} with a mustard dip',
    kind: 'side',
    styles: ['adventurous'],
    untimedMinutes: 10,
    slots: {
      artichokes: buildAround(['artichokes'], { amount: '2' }),
      mustard: requireOneOf('2 tsp', 'Dijon mustard'),
      vinegar: requireVinegar('1 tbsp'),
      oil: requireOliveOil('4 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      'Snap the stalks off the {artichokes} and trim any sharp tips.',
      'Simmer in a covered pan of water for 35 minutes, until a leaf pulls out easily. Drain upside down.',
      'Whisk the {mustard, vinegar, oil} until thick, and season.',
      'Pull off the leaves and dip their fleshy ends. Scrape away the hairy choke, then eat the heart.',
    ],
  },
];
