import {
  CABBAGES,
  PODS,
  RAW_VEGETABLES,
  ROOTS,
  SALAD_LEAVES,
  WILTING_LEAVES,
} from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  GARLIC,
  HERBS,
  LEMON,
  preferOneOf,
  requireButter,
  requireOliveOil,
  requireSugar,
  requireVinegar,
  SEASONING,
} from './slots';
import { STEAM_CRISP_VEGETABLES } from './steps';

const PICKLE_SLOTS = {
  vegetables: buildAround(
    ['cucumber', 'radishes', 'carrots', 'red cabbage', 'fennel', 'red onions'],
    {
      maxCount: 2,
      amount: 0.7,
      defaults: ['cucumber', 'carrots'],
      prep: 'Trim the * and slice as thinly as you can',
    },
  ),
  vinegar: requireVinegar('3 tbsp'),
  sugar: requireSugar('2 tsp'),
  salt: preferOneOf('½ tsp', 'salt'),
};
const PICKLE_STEPS = [
  '{prep: vegetables}.',
  'Stir the {vinegar, sugar, salt} together. Toss in the {vegetables} and leave for 10 minutes.',
];

/** For food that is already cooked and needs only reheating, or something fresh beside it. */
export const LEFTOVER_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{dish} with sizzled {vegetables}',
    kind: 'leftovers',
    styles: ['quick'],
    untimedMinutes: 5,
    slots: {
      dish: buildAround(
        [
          'leftovers',
          'casserole',
          'curry',
          'stew',
          'soup',
          'stir-fry',
          'fried rice',
          'risotto',
          'takeaway',
          'ready meal',
        ],
        { amount: '2 portions' },
      ),
      vegetables: buildAround([...CABBAGES, ...WILTING_LEAVES, ...PODS, 'broccoli', 'peas'], {
        maxCount: 2,
        defaults: ['broccoli', 'frozen peas'],
      }),
      garlic: GARLIC,
      lemon: LEMON,
      herbs: HERBS,
      oil: requireOliveOil('1 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      'Reheat the {dish} in a covered pan with a splash of water for 8 minutes, stirring, until steaming and 74°C/165°F throughout.',
      '{prep: vegetables, garlic}. Heat the {oil} in a frying pan.',
      STEAM_CRISP_VEGETABLES,
      'Stir in the {garlic} until fragrant. Add the {vegetables.delicate} and toss for 2 minutes. Season well. Squeeze in the {lemon}.',
      'Serve the {vegetables} with the {dish}. Scatter with the chopped {herbs}.',
    ],
  },
  {
    title: 'Oven-crisped {dish} with {vegetables} salad',
    kind: 'leftovers',
    styles: ['quick'],
    untimedMinutes: 5,
    slots: {
      dish: buildAround(['pizza', 'lasagne', 'quiche', 'pie', 'fried chicken', 'falafel'], {
        amount: '2 portions',
      }),
      vegetables: buildAround([...SALAD_LEAVES, ...RAW_VEGETABLES, 'spinach'], {
        maxCount: 3,
        defaults: ['rocket', 'cucumber'],
      }),
      oil: requireOliveOil('2 tbsp'),
      vinegar: requireVinegar('2 tsp'),
      seasoning: SEASONING,
    },
    steps: [
      'Heat the oven to 180°C/350°F. Put the {dish} on a tray, and cover any thick pieces loosely with foil.',
      'Bake for 12 minutes, then check. Carry on, uncovered, until crisp and 74°C/165°F in the middle.',
      '{prep: vegetables}.',
      'Toss the {vegetables} with the {oil, vinegar}, season and serve beside the {dish}.',
    ],
  },
  {
    title: '{dish} with quick-pickled {vegetables}',
    kind: 'leftovers',
    styles: ['quick'],
    untimedMinutes: 5,
    slots: {
      dish: buildAround(['sushi', 'sandwich', 'pasta salad', 'potato salad', 'coleslaw'], {
        amount: '2 portions',
      }),
      ...PICKLE_SLOTS,
      seeds: preferOneOf('1 tsp', 'sesame seeds'),
    },
    steps: [
      ...PICKLE_STEPS,
      'Drain the {vegetables} and squeeze lightly. Sprinkle with the {seeds}.',
      'Take the {dish} out of the fridge at the last moment and serve cold, with the {vegetables} on the side.',
    ],
  },
  {
    title: '{pate} toasts with pickled {vegetables}',
    kind: 'side',
    styles: ['quick'],
    untimedMinutes: 6,
    slots: {
      pate: buildAround(['pâté'], { amount: '120 g' }),
      ...PICKLE_SLOTS,
      bread: buildAround(['bread', 'sourdough', 'baguette'], {
        defaults: ['bread', 'gluten-free bread'],
        amount: '4 slices',
      }),
    },
    steps: [
      ...PICKLE_STEPS,
      'Grill the {bread} for 3 minutes, turning once, until golden.',
      'Spread thickly with the {pate} and top with the drained {vegetables}.',
    ],
  },
  {
    title: '{roots} mash and gravy with {vegetables}',
    kind: 'leftovers',
    styles: ['batch'],
    untimedMinutes: 8,
    slots: {
      gravy: buildAround(['gravy'], { amount: '200 ml' }),
      roots: buildAround(['potatoes', 'sweet potatoes', ...ROOTS], {
        maxCount: 2,
        amount: 1.5,
        defaults: ['potatoes', 'carrots'],
      }),
      vegetables: buildAround([...CABBAGES, 'peas', 'green beans', 'broccoli'], {
        defaults: ['frozen peas', 'cabbage'],
      }),
      butter: requireButter('30 g'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: roots, vegetables}. Boil the {roots} for 15 minutes, until soft.',
      'Boil the {vegetables} in another pan for 4 minutes, then drain.',
      'Bring the {gravy} to a rolling boil, at least 74°C/165°F, thinning with water if needed.',
      'Drain the {roots}, mash with the {butter} and season. Serve with the {vegetables}, and pour the {gravy} on top.',
    ],
  },
];
