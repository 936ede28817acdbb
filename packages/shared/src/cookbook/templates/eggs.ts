import { MELTING_CHEESES, SAUCE_CHEESES } from '../foods/dairy';
import { CURED_PORK } from '../foods/proteins';
import { GREEN_VEGETABLES, PEPPERS, SQUASHES, TOMATOES, WILTING_LEAVES } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CUMIN,
  FRESH_CHILLI,
  GARLIC,
  garnishIfPresent,
  HERBS,
  includeIfPresent,
  ONION,
  PAPRIKA,
  preferOneOf,
  requireOliveOil,
  requireOneOf,
  SEASONING,
} from './slots';
import { STEAM_CRISP_VEGETABLES } from './steps';

export const EGG_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{meat, vegetables, cheese} frittata',
    kind: 'eggs',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      eggs: buildAround(['eggs'], { defaults: ['eggs'], amount: '4' }),
      vegetables: buildAround(
        [
          ...GREEN_VEGETABLES,
          ...PEPPERS,
          ...TOMATOES,
          ...SQUASHES,
          'potatoes',
          'mushrooms',
          'spring onions',
        ],
        { maxCount: 3, defaults: ['potatoes', 'frozen peas'] },
      ),
      meat: includeIfPresent(CURED_PORK),
      cheese: includeIfPresent([...MELTING_CHEESES, 'feta', "goat's cheese", 'parmesan'], {
        amount: 0.7,
      }),
      onion: ONION,
      herbs: HERBS,
      oil: requireOliveOil('2 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, onion, meat}.',
      'Heat the {oil} in an ovenproof frying pan. Fry the {onion, meat, vegetables.soft} for 6 minutes, until golden.',
      'Add the {vegetables.firm} with a good splash of water, cover and cook for 10 minutes, until tender.',
      STEAM_CRISP_VEGETABLES,
      'Stir in the {vegetables.delicate} and cook for 2 minutes, until any liquid has gone.',
      '{prep: cheese}. Beat and season the {eggs}. Snip in the {herbs}. Pour in and cook on a low heat for 5 minutes, until the edges set.',
      'Top with the {cheese}. Finish under a hot grill for 3 minutes, until puffed, set and 71°C/160°F in the middle.',
    ],
  },
  {
    title: '{vegetables} shakshuka',
    kind: 'eggs',
    styles: ['adventurous'],
    untimedMinutes: 8,
    slots: {
      eggs: buildAround(['eggs'], { defaults: ['eggs'], amount: '4' }),
      vegetables: buildAround(
        [...PEPPERS, ...WILTING_LEAVES, 'courgettes', 'aubergines', 'leeks'],
        {
          maxCount: 2,
          defaults: ['frozen spinach', 'red peppers'],
        },
      ),
      tomatoes: buildAround(['tinned tomatoes', 'pasta sauce'], {
        defaults: ['tinned tomatoes'],
        amount: '400 g',
      }),
      cheese: garnishIfPresent('60 g', ['feta', "goat's cheese"]),
      onion: ONION,
      garlic: GARLIC,
      chilli: FRESH_CHILLI,
      cumin: CUMIN,
      paprika: PAPRIKA,
      herbs: HERBS,
      oil: requireOliveOil('2 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, onion, garlic, chilli}.',
      'Heat the {oil} in a wide pan. Fry the {onion, vegetables.soft} for 8 minutes, until soft. Stir in the {garlic, chilli, cumin, paprika}.',
      'Add the {tomatoes}, season and simmer for 8 minutes, until thick. Stir in the {vegetables.delicate} to wilt.',
      'Make hollows and crack in the {eggs}. Cover and cook gently for 7 minutes, until set and 71°C/160°F.',
      'Scatter with the {cheese, herbs}. Serve straight from the pan.',
    ],
  },
  {
    title: '{fillings, meat, cheese} omelette',
    kind: 'eggs',
    styles: ['quick'],
    untimedMinutes: 6,
    slots: {
      eggs: buildAround(['eggs', 'egg whites'], { amount: '4' }),
      fillings: buildAround(['mushrooms', 'spinach', 'spring onions', ...PEPPERS, ...TOMATOES], {
        maxCount: 2,
        amount: 0.6,
        defaults: ['mushrooms', 'tomatoes'],
      }),
      meat: includeIfPresent(['ham', 'smoked salmon'], { amount: 0.6, prep: 'Chop the *' }),
      cheese: includeIfPresent([...SAUCE_CHEESES, 'brie', 'feta', "goat's cheese"], {
        amount: 0.6,
      }),
      herbs: HERBS,
      fat: requireOneOf('2 tbsp', 'butter', 'olive oil', 'vegetable oil'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: fillings, meat, cheese}. Beat and season the {eggs}. Stir in the chopped {herbs}.',
      'Fry the {fillings} in half the {fat} for 4 minutes, until soft and no longer wet. Tip onto a plate.',
      'Heat the rest of the {fat} and pour in the {eggs}, one serving at a time. Draw the edges in for 2 minutes, until set and 71°C/160°F.',
      'Lay the {fillings, meat, cheese} over one half, fold and slide onto a warm plate.',
    ],
  },
  {
    title: 'Scrambled {tofu} with {vegetables}',
    kind: 'eggs',
    styles: ['quick'],
    untimedMinutes: 6,
    slots: {
      tofu: buildAround(['tofu']),
      vegetables: buildAround(
        [...PEPPERS, ...TOMATOES, ...WILTING_LEAVES, 'mushrooms', 'spring onions'],
        {
          maxCount: 2,
          defaults: ['tomatoes', 'frozen spinach'],
        },
      ),
      garlic: GARLIC,
      turmeric: preferOneOf('½ tsp', 'ground turmeric'),
      cumin: CUMIN,
      herbs: HERBS,
      oil: requireOliveOil('2 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, garlic}. Squeeze the {tofu} dry and mash roughly with a fork.',
      'Heat the {oil} in a frying pan. Fry the {vegetables.soft} for 5 minutes, until golden. Stir in the {garlic, turmeric, cumin}.',
      'Add the {tofu} and fry for 5 minutes, stirring now and then, until lightly browned.',
      'Fold in the {vegetables.delicate} and cook for 2 minutes. Season well and serve hot. Finish with the chopped {herbs}.',
    ],
  },
];
