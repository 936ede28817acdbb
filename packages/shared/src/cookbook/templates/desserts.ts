import { CREAMS, MILKS, YOGHURTS } from '../foods/dairy';
import { BERRIES, BREAKFAST_FRUIT, COOKING_FRUIT, DESSERT_FRUIT } from '../foods/fruit';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CINNAMON,
  garnishIfPresent,
  includeIfPresent,
  LIME,
  preferOneOf,
  requireButter,
  requireFlour,
  requireOneOf,
  requireSugar,
  requireWater,
  SYRUP,
} from './slots';

export const DESSERT_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{fruit} crumble',
    kind: 'dessert',
    styles: ['batch'],
    untimedMinutes: 15,
    slots: {
      fruit: buildAround(COOKING_FRUIT, {
        maxCount: 3,
        amount: 1.3,
        defaults: ['apples', 'frozen berries'],
      }),
      flour: requireFlour('70 g'),
      butter: { ...requireButter('50 g'), isMain: true },
      oats: preferOneOf('30 g', 'porridge oats', 'gluten-free oats', 'flaked almonds'),
      sugar: requireOneOf('60 g', 'sugar'),
      cinnamon: CINNAMON,
      topping: includeIfPresent(['custard', 'ice cream', ...CREAMS], { amount: '120 ml' }),
    },
    steps: [
      'Heat the oven to 190°C/375°F. {prep: fruit}.',
      'Toss the {fruit, cinnamon} in a baking dish with a third of the {sugar}, or half if the fruit is sharp.',
      'Rub the {butter} into the {flour} until it looks like coarse sand. Stir in the rest of the {sugar}. Add the {oats}.',
      'Scatter over the fruit and bake for 35 minutes, until golden and bubbling at the edges. Serve with the {topping}.',
    ],
  },
  {
    title: '{base} with warm {fruit} compote',
    kind: 'dessert',
    styles: ['quick'],
    untimedMinutes: 5,
    slots: {
      base: buildAround(
        [
          'cake',
          'cheesecake',
          'muffins',
          'pancakes',
          'croissants',
          'ice cream',
          'custard',
          'mascarpone',
          ...YOGHURTS,
        ],
        {
          defaults: ['Greek yoghurt', 'coconut yoghurt'],
          amount: '200 g',
        },
      ),
      fruit: buildAround(COOKING_FRUIT, { maxCount: 2, defaults: ['frozen berries', 'apples'] }),
      sugar: requireSugar('2 tbsp'),
      liquid: { ...requireWater('3 tbsp'), accepts: ['orange juice', 'apple juice'] },
      vanilla: preferOneOf('½ tsp', 'vanilla extract'),
    },
    steps: [
      '{prep: fruit}. Put the {fruit, sugar, liquid} in a small pan.',
      'Simmer gently for 8 minutes, stirring now and then, until soft and syrupy.',
      'Stir in the {vanilla}. Taste, sweeten if too sharp, and cool for 5 minutes.',
      'Share the {base} between bowls and spoon the compote over.',
    ],
  },
  {
    title: 'Fruit salad with {fruit}',
    kind: 'dessert',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      fruit: buildAround(DESSERT_FRUIT, {
        minCount: 3,
        maxCount: 3,
        amount: 1.5,
        defaults: ['bananas', 'grapes', 'apples'],
      }),
      lime: LIME,
      syrup: SYRUP,
      mint: garnishIfPresent('5 g', ['mint', 'basil']),
    },
    steps: [
      '{prep: fruit}.',
      'Put the {fruit} in a bowl, with any juice from the board.',
      'Zest and squeeze in the {lime}. Add the {syrup}. Toss gently and chill for 10 minutes, to draw out the juices.',
      'Tear over the {mint}. Spoon into bowls with the juices.',
    ],
  },
  {
    title: '{drink} granita with {fruit}',
    kind: 'dessert',
    styles: ['adventurous'],
    untimedMinutes: 10,
    slots: {
      drink: buildAround(
        ['orange juice', 'apple juice', 'juice', 'lemonade', 'cola', 'coconut water', 'smoothie'],
        { amount: '400 ml' },
      ),
      fruit: buildAround([...BERRIES, 'cherries', 'peaches', 'mangoes', 'pineapple'], {
        amount: 0.6,
        defaults: ['cherries', 'raspberries'],
      }),
      lime: LIME,
    },
    steps: [
      'Pour the {drink} into a shallow, freezer-proof dish and stir out any fizz. Squeeze in the {lime}.',
      'Freeze for 1 hour, then scrape the icy edges into the middle with a fork.',
      'Freeze for 2 hours more, scraping a few times, until it is all fine crystals.',
      '{prep: fruit}. Spoon the granita into cold glasses and top with the {fruit}.',
    ],
  },
  {
    title: 'Rice pudding with {fruit}',
    kind: 'dessert',
    styles: ['batch'],
    untimedMinutes: 5,
    slots: {
      milk: buildAround([...MILKS, 'coconut milk'], { defaults: MILKS, amount: '600 ml' }),
      fruit: buildAround(BREAKFAST_FRUIT, { amount: 0.7, defaults: ['raspberries', 'bananas'] }),
      rice: requireOneOf('80 g', 'pudding rice'),
      sugar: requireSugar('2 tbsp'),
      cinnamon: CINNAMON,
      cream: garnishIfPresent('60 ml', CREAMS),
    },
    steps: [
      'Bring the {rice, milk, sugar} to a gentle simmer in a heavy pan.',
      'Cook on a low heat for 30 minutes, stirring often, until the rice is soft and the pudding is thick.',
      '{prep: fruit}. Stir in the {cream}. Rest the pudding off the heat for 5 minutes.',
      'Spoon into bowls and top with the {fruit, cinnamon}.',
    ],
  },
  {
    title: 'Meringues with {fruit}',
    kind: 'dessert',
    styles: ['adventurous', 'batch'],
    untimedMinutes: 15,
    slots: {
      whites: buildAround(['egg whites'], { amount: '2' }),
      sugar: requireOneOf('110 g', 'caster sugar'),
      fruit: buildAround(
        [...BERRIES, 'peaches', 'nectarines', 'mangoes', 'kiwis', 'passion fruit', 'redcurrants'],
        {
          maxCount: 2,
          defaults: ['raspberries', 'mangoes'],
        },
      ),
      cream: buildAround(['double cream', 'whipping cream', 'greek yoghurt'], {
        defaults: ['double cream', 'coconut yoghurt'],
        amount: '120 ml',
        isOptional: true,
      }),
    },
    steps: [
      'Heat the oven to 120°C/250°F. Whisk the {whites} in a very clean bowl to stiff peaks.',
      'Whisk in the {sugar} a spoonful at a time, until thick and glossy. Spoon into nests on a lined tray.',
      'Bake for 75 minutes, until dry, crisp and at least 71°C/160°F inside. Leave to cool in the oven.',
      '{prep: fruit}. Whisk the {cream} until thick.',
      'Top the meringues with the {cream, fruit}.',
    ],
  },
];
