import { CULTURED_MILKS, MILKS, YOGHURTS } from '../foods/dairy';
import { BERRIES, BREAKFAST_FRUIT, JUICY_FRUIT } from '../foods/fruit';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CINNAMON,
  garnishIfPresent,
  includeIfPresent,
  preferOneOf,
  requireButter,
  requireFlour,
  requireOneOf,
  requireSugar,
  SYRUP,
} from './slots';

const OATS = ['porridge oats', 'gluten-free oats'];

export const BREAKFAST_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{fruit} porridge',
    kind: 'breakfast',
    styles: ['quick'],
    untimedMinutes: 4,
    slots: {
      fruit: buildAround([...BREAKFAST_FRUIT, 'apple sauce'], {
        maxCount: 2,
        amount: 0.7,
        defaults: ['bananas', 'frozen berries'],
      }),
      milk: buildAround(MILKS, { defaults: [...MILKS, 'water'], amount: '500 ml' }),
      oats: requireOneOf('100 g', ...OATS),
      cinnamon: CINNAMON,
      topping: garnishIfPresent('2 tbsp', [...YOGHURTS, 'single cream', 'peanut butter', 'jam']),
      syrup: SYRUP,
    },
    steps: [
      '{prep: fruit}. Put the {oats, milk, cinnamon} in a pan.',
      'Bring to a gentle simmer and cook for 5 minutes, stirring often, until thick and smooth.',
      'Stir in half the {fruit} and cook for 2 minutes more.',
      'Spoon into bowls and top with the rest of the {fruit}. Finish with the {topping, syrup}.',
    ],
  },
  {
    title: '{fruit} smoothie',
    kind: 'drink',
    styles: ['quick'],
    untimedMinutes: 4,
    slots: {
      fruit: buildAround(
        [
          ...BERRIES,
          'bananas',
          'mangoes',
          'peaches',
          'nectarines',
          'apricots',
          'cherries',
          'pears',
          'persimmons',
          'blackcurrants',
        ],
        {
          maxCount: 3,
          amount: 1.2,
          defaults: ['frozen berries', 'bananas'],
        },
      ),
      liquid: buildAround(
        [...MILKS, ...CULTURED_MILKS, 'orange juice', 'apple juice', 'juice', 'coconut water'],
        { defaults: [...MILKS, 'water'], amount: '300 ml' },
      ),
      yoghurt: includeIfPresent([...YOGHURTS, 'quark'], { amount: '150 g' }),
      leaves: garnishIfPresent('30 g', ['spinach']),
      syrup: SYRUP,
    },
    steps: [
      'Put the glasses in the freezer to chill. {prep: fruit}.',
      'Pour the {liquid} into a blender, then add the {fruit, yoghurt, leaves}.',
      'Blend for 1 minute, until completely smooth, thinning with cold water if needed.',
      'Taste, and sweeten with the {syrup} if you like. Pour into the cold glasses and drink at once.',
    ],
  },
  {
    title: 'Fluffy pancakes with {fruit}',
    kind: 'breakfast',
    styles: ['quick'],
    untimedMinutes: 14,
    slots: {
      milk: buildAround([...MILKS, ...CULTURED_MILKS], { defaults: MILKS, amount: '170 ml' }),
      fruit: buildAround(BREAKFAST_FRUIT, {
        maxCount: 2,
        amount: 0.8,
        defaults: ['bananas', 'blueberries'],
      }),
      flour: requireFlour('150 g'),
      bakingPowder: requireOneOf('2 tsp', 'baking powder', 'gluten-free baking powder'),
      sugar: requireSugar('1 tbsp'),
      eggs: preferOneOf('2', 'eggs'),
      butter: requireButter('20 g'),
      syrup: SYRUP,
    },
    steps: [
      'Whisk the {flour, bakingPowder, sugar}. Beat in the {milk, eggs} to make a thick batter, and rest for 5 minutes.',
      '{prep: fruit}. Melt a little of the {butter} in a frying pan on a medium heat.',
      'Drop in spoonfuls and cook for 2 minutes, until bubbles burst on top.',
      'Flip and cook for 1 minute, until set and 71°C/160°F inside. Keep warm while you cook the rest.',
      'Stack up and serve with the {fruit, syrup}.',
    ],
  },
  {
    title: 'French toast with {fruit}',
    kind: 'breakfast',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      bread: buildAround(['bread', 'sourdough', 'baguette', 'croissants', 'bread rolls'], {
        amount: '160 g',
      }),
      fruit: buildAround(BREAKFAST_FRUIT, {
        maxCount: 2,
        amount: 0.8,
        defaults: ['bananas', 'blueberries'],
      }),
      eggs: buildAround(['eggs', 'egg yolks'], { defaults: ['eggs'], amount: '2' }),
      milk: requireOneOf('100 ml', ...MILKS),
      cinnamon: CINNAMON,
      butter: requireButter('20 g'),
      syrup: SYRUP,
    },
    steps: [
      '{prep: fruit}. Beat the {eggs, milk, cinnamon} in a shallow dish.',
      'Slice or split the {bread} and soak in the dish for 2 minutes, turning once.',
      'Fry in the {butter} on a medium heat for 6 minutes, turning once, until golden and 71°C/160°F inside.',
      'Serve hot with the {fruit, syrup}.',
    ],
  },
  {
    title: '{yoghurt} pots with {fruit}',
    kind: 'breakfast',
    styles: ['quick'],
    untimedMinutes: 6,
    slots: {
      yoghurt: buildAround([...YOGHURTS, 'quark', 'ricotta', 'cottage cheese'], {
        defaults: ['yoghurt', 'coconut yoghurt'],
        amount: '300 g',
      }),
      fruit: buildAround([...BREAKFAST_FRUIT, ...JUICY_FRUIT, 'pomegranate', 'fruit salad'], {
        maxCount: 3,
        defaults: ['bananas', 'blueberries'],
      }),
      oats: requireOneOf('40 g', ...OATS),
      nuts: preferOneOf('30 g', 'almonds', 'walnuts', 'pumpkin seeds'),
      syrup: requireOneOf('2 tbsp', 'honey', 'maple syrup'),
    },
    steps: [
      'Get out one glass for each person. {prep: fruit}.',
      'Stir the {oats, nuts} in a dry pan for 3 minutes, until golden.',
      'Add half the {syrup}, stir until sticky and tip onto a plate to cool and crisp.',
      'Layer the {yoghurt, fruit} in the glasses. Top with the crunchy {oats} and the rest of the {syrup}. Eat straight away.',
    ],
  },
];
