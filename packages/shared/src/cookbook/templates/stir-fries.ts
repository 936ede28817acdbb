import { QUICK_PROTEINS } from '../foods/proteins';
import { WOK_VEGETABLES } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CHILLI_FLAKES,
  CORIANDER,
  FRESH_CHILLI,
  GARLIC,
  GINGER,
  includeIfPresent,
  LIME,
  preferOneOf,
  requireNeutralOil,
  requireOneOf,
  SIDE_RICE,
  SOY_SAUCE,
  SYRUP,
} from './slots';
import { FRY_PROTEIN } from './steps';

const STIR_FRY_VEGETABLES =
  'Stir-fry the {vegetables.firm, vegetables.soft, vegetables.crisp} for 5 minutes, with a splash of water, until just tender.';

export const STIR_FRY_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{protein, vegetables} stir-fry',
    kind: 'stir_fry',
    styles: ['quick'],
    untimedMinutes: 10,
    slots: {
      protein: includeIfPresent([...QUICK_PROTEINS, 'squid']),
      vegetables: buildAround(WOK_VEGETABLES, {
        minCount: 2,
        maxCount: 3,
        amount: 1.6,
        defaults: ['carrots', 'frozen green beans'],
      }),
      garlic: GARLIC,
      ginger: { ...GINGER, isMain: true },
      chilli: FRESH_CHILLI,
      soySauce: SOY_SAUCE,
      syrup: SYRUP,
      cashews: preferOneOf('40 g', 'cashews', 'sunflower seeds'),
      rice: SIDE_RICE,
      oil: requireNeutralOil('2 tbsp'),
    },
    steps: [
      '{prep: vegetables, garlic, ginger, chilli}.',
      'Put the {rice} on to cook as the packet says. {prep: protein}. Heat the {oil} in a wok until it shimmers.',
      FRY_PROTEIN,
      STIR_FRY_VEGETABLES,
      'Stir in the {garlic, ginger, chilli} until fragrant. Add the {vegetables.delicate} and toss for 2 minutes.',
      'Add the {protein, soySauce, syrup, cashews} and toss until hot and glossy. Serve over the {rice}.',
    ],
  },
  {
    title: '{protein, vegetables} noodles',
    kind: 'stir_fry',
    styles: ['quick', 'adventurous'],
    untimedMinutes: 12,
    slots: {
      protein: includeIfPresent([...QUICK_PROTEINS, 'pork mince']),
      vegetables: buildAround(WOK_VEGETABLES, {
        minCount: 2,
        maxCount: 3,
        amount: 1.2,
        defaults: ['carrots', 'cabbage'],
      }),
      noodles: buildAround(['noodles'], { defaults: ['rice noodles'], amount: '150 g' }),
      nutButter: requireOneOf('3 tbsp', 'peanut butter', 'tahini'),
      soySauce: SOY_SAUCE,
      lime: LIME,
      garlic: GARLIC,
      chilli: CHILLI_FLAKES,
      herbs: CORIANDER,
      oil: requireNeutralOil('1 tbsp'),
    },
    steps: [
      '{prep: vegetables, garlic}.',
      'Whisk the {nutButter, soySauce, chilli} with enough hot water to make a pourable sauce. Squeeze in the {lime}.',
      'Cook the {noodles} as the packet says, unless already cooked, and rinse. {prep: protein}. Heat the {oil} in a wok.',
      FRY_PROTEIN,
      STIR_FRY_VEGETABLES,
      'Stir in the {garlic} until fragrant. Add the {vegetables.delicate} and toss for 2 minutes.',
      'Add the {protein, noodles}, pour in the sauce and toss until piping hot, 74°C/165°F. Scatter with the chopped {herbs}.',
    ],
  },
  {
    title: '{kimchi, protein, vegetables} fried rice',
    kind: 'stir_fry',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      rice: buildAround(['cooked rice', 'rice'], {
        defaults: ['ready-cooked rice'],
        amount: '400 g',
      }),
      kimchi: includeIfPresent(['kimchi'], { amount: '120 g' }),
      protein: includeIfPresent([...QUICK_PROTEINS, 'bacon', 'ham'], { amount: 0.7 }),
      vegetables: buildAround(WOK_VEGETABLES, {
        minCount: 2,
        maxCount: 3,
        defaults: ['frozen peas', 'carrots'],
      }),
      eggs: preferOneOf('2', 'eggs'),
      garlic: GARLIC,
      soySauce: SOY_SAUCE,
      oil: requireNeutralOil('2 tbsp'),
    },
    steps: [
      '{prep: vegetables, garlic, protein}. Pour the {oil} into a wok.',
      FRY_PROTEIN,
      STIR_FRY_VEGETABLES,
      'Stir in the {garlic} until fragrant. Add the {kimchi, vegetables.delicate} and toss for 2 minutes.',
      'Add the cold, cooked {rice} and break up any lumps. Stir-fry for 4 minutes, until steaming hot and 74°C/165°F.',
      'Push everything aside, crack in the {eggs} and scramble until firm, 71°C/160°F.',
      'Add the {protein, soySauce}, toss everything together and serve at once.',
    ],
  },
];
