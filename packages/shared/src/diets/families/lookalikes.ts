import type { IngredientFamily } from '../food-groups';

/** Phrases that contain a term but not its food. The longest match wins, so these hide it. */
export const LOOKALIKE_FAMILIES: IngredientFamily[] = [
  // Dairy
  {
    groups: [],
    terms: `butter bean, butter lettuce, butter squash, cocoa butter, cacao butter, shea butter,
      apple butter, pumpkin butter, coconut butter, seed butter, sunflower butter, butter knife,
      cream of tartar, cream of coconut, cream of rice, cream soda, nice cream, balsamic cream,
      milk thistle, tiger milk, custard apple, romano pepper, romano bean, caramel colour,
      caramel color, cheese grater, ice cream scoop, ice cream maker, pudding rice, pudding basin,
      risotto rice, tikka paste, tikka powder, butter leaf, chocolate habanero, honey nut squash,
      honey dew, honey pomelo, cream style corn`,
  },
  {
    groups: [],
    genericTerms: 'chocolate',
    terms: `cocoa, cacao, dark chocolate, plain chocolate, bittersweet chocolate,
      unsweetened chocolate`,
  },
  // Eggs
  {
    groups: [],
    terms: 'egg plant, egg replacer, egg substitute, egg timer, coleslaw mix, slaw mix',
  },
  // Meat
  {
    groups: [],
    terms: `kidney bean, beef tomato, beefsteak tomato, lamb lettuce, blood orange, coconut meat,
      pigeon pea, horse gram, celery rib, rib of celery, wing bean, duck sauce, poultry seasoning,
      steak seasoning, steak knife, meat thermometer, stock pot, kebab skewer, chipotle in adobo,
      adobo sauce, adobo seasoning, paella rice, paella pan, buffalo tomato, turtle bean,
      drumstick leaf, brown turkey fig, blood plum, blood peach, steak fry, steak chip, mango cheek,
      leaf from the rib, tough rib, thick rib, centre rib, center rib, seed and rib,
      lamb quarter, goat horn pepper, frank redhot, frank red hot, frank hot sauce`,
  },
  // Fish and shellfish
  {
    groups: [],
    terms: `crab apple, oyster plant, sushi rice, sushi nori, sushi vinegar, sushi ginger,
      a fish slice`,
  },
  // Gluten
  {
    groups: [],
    terms: `rice cake, ricecake, corn cake, spaghetti squash, rice paper roll, summer roll,
      tortilla chip, corn taco, ginger ale, ginger beer, root beer, plastic wrap, cling wrap,
      foil wrap, cake tin, cake pan, loaf tin, loaf pan, muffin tin, muffin pan, muffin tray,
      pie dish, pie plate, pie pan, tart tin, tart pan, cookie sheet, cookie cutter, pastry brush,
      pizza stone, pizza cutter, bread knife, pie spice, pie pumpkin, tart apple, tart cherry,
      pasta sauce, spaghetti sauce, pizza sauce, enchilada sauce, fajita seasoning,
      bread and butter pickle, bread soda, yorkshire tea, corn couscous, maize couscous, wafer thin,
      rice wrapper`,
  },
  {
    groups: [],
    genericTerms: 'noodle',
    terms: 'rice vermicelli, rice stick, bean thread, shirataki',
  },
  // Nuts and alcohol
  {
    groups: [],
    terms: `water chestnut, tiger nut, wine vinegar, cider vinegar, sherry vinegar,
      champagne vinegar`,
  },
  // Negated qualifiers
  {
    groups: [],
    terms: `non vegan, not vegan, non vegetarian, not vegetarian, not gluten free, non gluten free,
      not dairy free, kosher salt`,
  },
  // Hygiene advice in a step
  {
    groups: [],
    terms: 'hand with soap, soap and water, soap and warm water, soap and hot water',
  },
];
