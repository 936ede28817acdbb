import {
  GRATING_CHEESES,
  MELTING_CHEESES,
  SAUCE_CHEESES,
  SPREADING_CHEESES,
  YOGHURTS,
} from '../foods/dairy';
import { MINCES, QUICK_PROTEINS, SLICED_MEATS } from '../foods/proteins';
import { LETTUCES, PEPPERS, SALAD_LEAVES, TOMATOES } from '../foods/vegetables';
import type { RecipeTemplate } from '../types';
import {
  buildAround,
  CUMIN,
  garnishIfPresent,
  HERBS,
  includeIfPresent,
  LEMON,
  LIME,
  MUSTARD,
  PAPRIKA,
  preferOneOf,
  requireButter,
  requireNeutralOil,
  requireOliveOil,
  SEASONING,
} from './slots';
import { STEAM_FIRM_VEGETABLES } from './steps';

const BREAD_DEFAULTS = ['bread', 'gluten-free bread'];

export const BREAD_TEMPLATES: RecipeTemplate[] = [
  {
    title: '{protein, vegetables} tacos',
    kind: 'bread',
    styles: ['quick', 'adventurous'],
    untimedMinutes: 10,
    slots: {
      protein: includeIfPresent([...QUICK_PROTEINS, ...MINCES, 'chorizo', 'halloumi']),
      vegetables: buildAround(
        [
          ...PEPPERS,
          'mushrooms',
          'courgettes',
          'sweetcorn',
          'sweet potatoes',
          'butternut squash',
          'plantains',
        ],
        {
          maxCount: 2,
          defaults: ['red peppers', 'tinned sweetcorn'],
        },
      ),
      beans: {
        ...preferOneOf('120 g', 'tinned black beans'),
        accepts: ['black beans', 'kidney beans'],
      },
      toppings: includeIfPresent(
        [...TOMATOES, ...LETTUCES, 'avocados', 'red cabbage', 'radishes'],
        { maxCount: 2, amount: 0.6 },
      ),
      sauce: buildAround(['salsa', 'guacamole', 'soured cream'], {
        defaults: ['salsa'],
        amount: '4 tbsp',
        isOptional: true,
      }),
      tortillas: buildAround(['tortillas'], { defaults: ['corn tortillas'], amount: '6' }),
      cumin: CUMIN,
      paprika: PAPRIKA,
      lime: LIME,
      herbs: garnishIfPresent('10 g', ['coriander']),
      oil: requireNeutralOil('2 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, toppings, beans}.',
      'Heat the {oil} in a large frying pan. Fry the {vegetables.soft} for 6 minutes, until charred in places, then push to one side.',
      STEAM_FIRM_VEGETABLES,
      '{prep: protein}. Add the {protein} and fry for {minutes: protein} minutes, until {doneness: protein}.',
      'Stir in the {beans, vegetables.delicate, cumin, paprika} and cook for 3 minutes. Season well. Squeeze in the {lime}.',
      'Warm the {tortillas} in a dry pan and pile in the filling. Top with the {toppings, sauce, herbs}.',
    ],
  },
  {
    title: '{cheese, fillings} toastie',
    kind: 'bread',
    styles: ['quick'],
    untimedMinutes: 6,
    slots: {
      cheese: buildAround([...MELTING_CHEESES, 'cheese slices'], {
        amount: 1.3,
        defaults: ['cheddar', 'vegan cheese'],
      }),
      bread: buildAround(['bread', 'sourdough'], { defaults: BREAD_DEFAULTS, amount: '4 slices' }),
      fillings: buildAround(
        [
          ...SLICED_MEATS,
          'tomatoes',
          'spinach',
          'spring onions',
          'kimchi',
          'sauerkraut',
          'apples',
          'pears',
        ],
        {
          maxCount: 2,
          amount: '60 g',
          defaults: ['tomatoes'],
        },
      ),
      spread: { ...MUSTARD, accepts: ['mustard', 'chutney', 'pesto'], amount: '2 tsp' },
      butter: requireButter('20 g'),
    },
    steps: [
      '{prep: cheese, fillings}. Set a frying pan on a medium-low heat.',
      'Spread the outside of the {bread} with the {butter}. Spread the inside with the {spread}.',
      'Fill with the {cheese, fillings}, close and press together.',
      'Fry for 7 minutes, turning once and pressing down, until golden outside and molten inside.',
    ],
  },
  {
    title: '{spread, toppings} on toast',
    kind: 'bread',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      spread: buildAround(
        [...SPREADING_CHEESES, 'avocados', 'hummus', 'guacamole', "goat's cheese"],
        { amount: '150 g', defaults: ['cream cheese', 'avocados', 'hummus'] },
      ),
      toppings: buildAround(
        [
          ...TOMATOES,
          'cucumber',
          'radishes',
          'smoked salmon',
          'boiled eggs',
          'prosciutto',
          'rocket',
          'watercress',
        ],
        {
          maxCount: 2,
          amount: 0.7,
          defaults: ['tomatoes', 'cucumber'],
        },
      ),
      bread: buildAround(['bread', 'sourdough', 'baguette', 'bagels', 'bread rolls'], {
        defaults: BREAD_DEFAULTS,
        amount: '160 g',
      }),
      lemon: LEMON,
      herbs: HERBS,
      oil: requireOliveOil('1 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: toppings, spread}. Slice or split the {bread}.',
      'Work the {spread} with a fork until soft, and season. Squeeze in the {lemon}.',
      'Grill the {bread} for 3 minutes, turning once, until golden.',
      'Spread thickly, pile on the {toppings} and drizzle with the {oil}. Scatter with the chopped {herbs}.',
    ],
  },
  {
    title: '{filling, vegetables} wraps',
    kind: 'bread',
    styles: ['quick'],
    untimedMinutes: 10,
    slots: {
      filling: buildAround([
        ...SLICED_MEATS,
        'cooked chicken',
        'falafel',
        'smoked salmon',
        'boiled eggs',
        'tinned tuna',
      ]),
      vegetables: buildAround(
        [...SALAD_LEAVES, ...PEPPERS, ...TOMATOES, 'cucumber', 'avocados', 'spinach'],
        {
          maxCount: 3,
          amount: 0.7,
          defaults: ['lettuce', 'cucumber'],
        },
      ),
      spread: buildAround(['hummus', 'cream cheese', 'mayonnaise', 'guacamole', ...YOGHURTS], {
        defaults: ['hummus', 'mayonnaise'],
        amount: '4 tbsp',
      }),
      wraps: buildAround(['tortillas'], {
        defaults: ['tortillas', 'gluten-free tortillas'],
        amount: '2',
      }),
      lemon: LEMON,
      seasoning: SEASONING,
    },
    steps: [
      '{prep: vegetables, filling}.',
      'Season the {vegetables}. Squeeze over the {lemon}.',
      'Warm the {wraps} in a dry pan for 30 seconds, until pliable, and cover with the {spread}.',
      'Lay the {filling, vegetables} down the middle. Fold in the sides, roll up tightly and cut in half.',
    ],
  },
  {
    title: '{meat, vegetables} flatbread pizzas',
    kind: 'bread',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      bases: buildAround(['naan', 'pitta', 'tortillas'], {
        defaults: ['pitta', 'gluten-free pitta'],
        amount: '2',
      }),
      cheese: buildAround(['mozzarella', ...SAUCE_CHEESES, "goat's cheese"], {
        defaults: ['mozzarella', 'vegan cheese'],
      }),
      meat: includeIfPresent(['pepperoni', 'salami', 'ham', 'prosciutto'], { amount: 0.5 }),
      vegetables: buildAround(
        [...PEPPERS, ...TOMATOES, 'mushrooms', 'courgettes', 'sweetcorn', 'spinach'],
        {
          maxCount: 2,
          amount: 0.5,
          defaults: ['mushrooms', 'red peppers'],
        },
      ),
      sauce: buildAround(['tomato purée', 'pasta sauce', 'pesto'], {
        defaults: ['passata', 'pesto'],
        amount: '3 tbsp',
      }),
      herbs: garnishIfPresent('10 g', ['basil', 'oregano', 'rocket']),
      oil: requireOliveOil('1 tbsp'),
      seasoning: SEASONING,
    },
    steps: [
      'Heat the oven to 220°C/425°F, with a tray inside. {prep: vegetables, cheese, meat}.',
      'Spread the {bases} with the {sauce}, almost to the edge.',
      'Toss the {vegetables} with the {oil} and season. Arrange on top with the {cheese, meat}.',
      'Bake on the hot tray for 9 minutes, until bubbling and crisp at the edges. Scatter with the {herbs}.',
    ],
  },
  {
    title: '{burgers} with {toppings}',
    kind: 'bread',
    styles: ['quick'],
    untimedMinutes: 8,
    slots: {
      burgers: buildAround(['burgers']),
      toppings: buildAround([...LETTUCES, 'tomatoes'], {
        maxCount: 2,
        amount: 0.5,
        prep: 'Slice the *',
        defaults: ['tomatoes', 'lettuce'],
      }),
      cheese: garnishIfPresent(0.5, ['cheese slices', ...GRATING_CHEESES, 'blue cheese']),
      rolls: buildAround(['bread rolls'], {
        defaults: ['bread rolls', 'gluten-free bread rolls'],
        amount: '2',
      }),
      sauce: preferOneOf('2 tbsp', 'mayonnaise', 'ketchup'),
      oil: requireNeutralOil('1 tsp'),
      seasoning: SEASONING,
    },
    steps: [
      '{prep: toppings, cheese}. Split the {rolls}.',
      'Season the {burgers}. Fry in the {oil} for {minutes: burgers} minutes, turning once, until {doneness: burgers}.',
      'Top with the {cheese} and cover to melt. Brown the cut sides of the {rolls} in the pan for 1 minute.',
      'Spread with the {sauce}. Stack up the {burgers, toppings} and serve at once.',
    ],
  },
];
