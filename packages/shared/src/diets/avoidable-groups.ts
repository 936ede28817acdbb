import { type FoodGroup, MEAT_GROUPS, SEAFOOD_GROUPS } from './food-groups';

/** Suggestions for the list of ingredients to avoid, as users see them. */
export const AVOIDABLE_GROUP_NAMES: string[] = [
  'Nuts',
  'Peanuts',
  'Shellfish',
  'Fish',
  'Egg',
  'Soy',
  'Sesame',
  'Pork',
  'Mushrooms',
  'Alcohol',
];

/** Names that stand for every food of the given groups. */
export const GROUP_ALIASES: { names: string; groups: readonly FoodGroup[] }[] = [
  { names: 'nut', groups: ['tree_nut', 'peanut'] },
  { names: 'tree nut, treenut', groups: ['tree_nut'] },
  { names: 'peanut, groundnut', groups: ['peanut'] },
  { names: 'shellfish, shell fish, crustacean, mollusc, mollusk', groups: ['shellfish'] },
  { names: 'fish', groups: ['fish'] },
  { names: 'seafood, sea food', groups: SEAFOOD_GROUPS },
  { names: 'egg', groups: ['egg'] },
  { names: 'soy, soya, soybean, soy bean, soya bean', groups: ['soy'] },
  { names: 'sesame, sesame seed', groups: ['sesame'] },
  { names: 'meat', groups: MEAT_GROUPS },
  { names: 'red meat', groups: ['pork', 'beef', 'lamb'] },
  { names: 'pork, pig', groups: ['pork'] },
  { names: 'beef', groups: ['beef'] },
  { names: 'lamb, mutton', groups: ['lamb'] },
  { names: 'poultry', groups: ['poultry'] },
  { names: 'dairy, milk, cow milk, lactose', groups: ['dairy'] },
  { names: 'cheese', groups: ['cheese'] },
  { names: 'gluten, wheat', groups: ['gluten'] },
  { names: 'mushroom, fungi', groups: ['mushroom'] },
  { names: 'alcohol', groups: ['alcohol'] },
];

interface AvoidableFood {
  /** Synonyms: avoiding one avoids all of them, and the `members`. */
  names: string;
  members?: string;
  /** Phrases that contain a name or a member but are another food. */
  lookalikes?: string;
}

/** Foods that no diet excludes, but that go by several names or hide in other foods. */
export const AVOIDABLE_FOODS: AvoidableFood[] = [
  { names: 'coriander, cilantro, dhania' },
  { names: 'prawn, shrimp', members: 'scampi, langoustine' },
  {
    names: 'chickpea, chick pea, garbanzo',
    members: 'hummus, houmous, falafel, gram flour, besan, aquafaba, chana',
  },
  { names: 'onion', members: 'shallot, scallion' },
  { names: 'garlic', members: 'aioli, pesto, tzatziki' },
  { names: 'allium', members: 'onion, shallot, scallion, leek, garlic, chive, aioli' },
  {
    names: 'tomato',
    members: 'passata, ketchup, marinara, salsa, bolognese, baked bean, gazpacho',
  },
  {
    names: 'pepper, bell pepper, sweet pepper, capsicum',
    members: 'pimento, romesco, ratatouille',
    lookalikes: `black pepper, white pepper, ground pepper, cracked pepper, cayenne pepper,
      salt and pepper, salt pepper, season with pepper, pinch of pepper, pepper flake,
      sichuan pepper, chilli pepper, chili pepper`,
  },
  {
    names: 'chilli, chili, chile, chily, chilly, hot pepper, spicy',
    members: `jalapeno, habanero, scotch bonnet, chipotle, cayenne, sriracha, tabasco, harissa,
      gochujang, gochugaru, sambal, hot sauce, pepper flake, kimchi, nduja, curry paste`,
  },
  { names: 'celery', members: 'celeriac, mirepoix' },
  { names: 'mustard', members: 'dijon, piccalilli' },
  { names: 'olive', members: 'tapenade, kalamata', lookalikes: 'olive oil' },
  { names: 'avocado', members: 'guacamole' },
  {
    names: 'corn, sweetcorn, maize',
    members: 'cornflour, cornstarch, cornmeal, polenta, popcorn, masa, grits',
  },
  {
    names: 'citrus',
    members:
      'lemon, lime, orange, grapefruit, clementine, mandarin, satsuma, tangerine, yuzu, pomelo, marmalade',
  },
  {
    names: 'berry',
    members:
      'strawberry, raspberry, blueberry, blackberry, cranberry, gooseberry, blackcurrant, redcurrant',
  },
  {
    names: 'legume, pulse',
    members:
      'bean, lentil, chickpea, pea, dal, dhal, hummus, houmous, falafel, edamame, tofu, tempeh, soy, soya, peanut',
  },
  {
    names: 'nightshade',
    members:
      'tomato, potato, aubergine, eggplant, bell pepper, red pepper, green pepper, yellow pepper, chilli, chili, paprika, cayenne, passata',
    lookalikes: 'sweet potato',
  },
  { names: 'gelatine, gelatin', members: 'jelly, jello, marshmallow, gummy, aspic, panna cotta' },
  {
    names: 'offal',
    members: 'liver, kidney, tripe, sweetbread, giblet, haggis, pate',
    lookalikes: 'kidney bean',
  },
  { names: 'blue cheese', members: 'stilton, gorgonzola, roquefort, dolcelatte, danish blue' },
  { names: 'yogurt, yoghurt', members: 'tzatziki, raita, labneh, skyr' },
];
