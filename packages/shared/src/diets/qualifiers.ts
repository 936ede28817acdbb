import {
  DAIRY_GROUPS,
  type FoodGroup,
  MEAT_GROUPS,
  NON_VEGAN_GROUPS,
  NON_VEGETARIAN_GROUPS,
  SEAFOOD_GROUPS,
} from './food-groups';

interface Qualifier {
  terms: string;
  removedGroups: readonly FoodGroup[];
}

/** Wording that removes groups from every food in its phrase: "gluten-free wholemeal pasta". */
export const QUALIFIERS: Qualifier[] = [
  { terms: 'vegan, plant based', removedGroups: NON_VEGAN_GROUPS },
  {
    terms: 'vegetarian, meat free, meatless, mock, no meat, without meat',
    removedGroups: NON_VEGETARIAN_GROUPS,
  },
  { terms: 'fish free, fishless', removedGroups: SEAFOOD_GROUPS },
  { terms: 'gelatine free, gelatin free, rennet free', removedGroups: ['slaughter_product'] },
  { terms: 'pork free, halal, kosher', removedGroups: ['pork'] },
  {
    terms: 'dairy free, non dairy, nondairy, milk free, no dairy, without dairy',
    removedGroups: DAIRY_GROUPS,
  },
  { terms: 'egg free, eggless, no egg, without egg', removedGroups: ['egg'] },
  {
    terms: 'gluten free, glutenfree, gf, no gluten, without gluten, flourless',
    removedGroups: ['gluten'],
  },
  {
    terms: 'gluten and dairy free, dairy and gluten free',
    removedGroups: ['gluten', ...DAIRY_GROUPS],
  },
  { terms: 'egg and dairy free, dairy and egg free', removedGroups: ['egg', ...DAIRY_GROUPS] },
  { terms: 'nut free, no nut, without nut', removedGroups: ['tree_nut', 'peanut'] },
  { terms: 'peanut free', removedGroups: ['peanut'] },
  { terms: 'soy free, soya free', removedGroups: ['soy'] },
  { terms: 'sesame free', removedGroups: ['sesame'] },
  { terms: 'alcohol free, non alcoholic, no alcohol', removedGroups: ['alcohol'] },
];

interface Substitution {
  /** A term list of single words. */
  bases: string;
  products: string;
  removedGroups: readonly FoodGroup[];
}

/** A base directly before a product says what the product is made of: "oat milk", "rice flour". */
export const SUBSTITUTIONS: Substitution[] = [
  {
    bases: `almond, cashew, coconut, flax, hazelnut, hemp, macadamia, nut, oat, pea, peanut,
      pistachio, plant, potato, quinoa, rice, sesame, soy, soya, tigernut, walnut`,
    products: 'milk, creamer, condensed milk, evaporated milk',
    removedGroups: DAIRY_GROUPS,
  },
  {
    bases: 'almond, cashew, coconut, oat, plant, soy, soya, tofu',
    products: `cream, single cream, double cream, whipping cream, sour cream, creme fraiche,
      yogurt, yoghurt, kefir`,
    removedGroups: DAIRY_GROUPS,
  },
  {
    bases: 'cashew, plant, soy, soya, tofu',
    products:
      'butter, margarine, cheese, cream cheese, ricotta, feta, parmesan, ice cream, custard',
    removedGroups: [...DAIRY_GROUPS, 'egg', 'slaughter_product'],
  },
  {
    bases: `almond, amaranth, arrowroot, banana, bean, besan, buckwheat, cassava, chestnut,
      chickpea, coconut, corn, dal, fava, flax, flaxseed, garbanzo, gram, hazelnut, hemp, lentil,
      linseed, lupin, maize, manioc, masa, millet, nut, pea, peanut, plantain, potato, quinoa, ragi,
      rice, sesame, sorghum, soy, soya, soybean, tapioca, teff, tigernut, walnut, yam`,
    products: 'flour, bran, semolina',
    removedGroups: ['gluten'],
  },
  {
    bases: 'bean, cassava, chickpea, corn, edamame, konjac, lentil, maize, quinoa, rice',
    products: `pasta, noodle, vermicelli, spaghetti, penne, fusilli, macaroni, tortilla, cracker`,
    removedGroups: ['gluten'],
  },
  {
    bases: `carrot, cellophane, courgette, cucumber, glass, kelp, potato, shirataki, squash, thread,
      vermicelli, zucchini`,
    products: 'noodle, vermicelli',
    removedGroups: ['gluten'],
  },
  { bases: 'cabbage, collard, lettuce, nori', products: 'wrap', removedGroups: ['gluten'] },
  {
    bases: 'hemp, pea, plant, rice, soy, soya',
    products: 'protein powder',
    removedGroups: DAIRY_GROUPS,
  },
  { bases: 'tamari', products: 'soy sauce, soya sauce', removedGroups: ['gluten'] },
  {
    bases: `aubergine, bean, beetroot, cabbage, cauliflower, celeriac, chickpea, eggplant, falafel,
      halloumi, jackfruit, lentil, mushroom, plant, portobello, quorn, seitan, soy, soya, squash,
      tempeh, tofu, veg, vegetable, veggie`,
    products: `burger, sausage, mince, steak, meatball, nugget, hot dog, kebab, patty, cutlet, fillet,
      schnitzel, meat, bolognese, ragu, kofta, suet, gravy, haggis, shepherd pie, cottage pie,
      lasagne, lasagna, moussaka, paella, gyoza, dumpling, jerky`,
    removedGroups: [...MEAT_GROUPS, ...SEAFOOD_GROUPS],
  },
  {
    bases: 'coconut, quorn, seitan, soy, soya, tempeh, tofu, veggie',
    products: 'bacon, ham, chorizo, pepperoni, rasher',
    removedGroups: MEAT_GROUPS,
  },
  {
    bases: `cod, crab, dashi, fish, haddock, halibut, kombu, lobster, miso, mushroom, prawn, salmon,
      seafood, shrimp, swordfish, tuna, veg, vegetable, veggie`,
    products: 'stock, broth, bouillon, stock cube, steak, fillet, burger, meat, kebab, patty',
    removedGroups: MEAT_GROUPS,
  },
  {
    bases: 'kombu, mushroom, shiitake',
    products: 'dashi, oyster sauce',
    removedGroups: SEAFOOD_GROUPS,
  },
  {
    bases: 'beef, chicken, duck, lamb, turkey, venison',
    products: 'bacon, rasher, sausage, ham, salami, pepperoni, chorizo, hot dog, meatball',
    removedGroups: ['pork'],
  },
  {
    bases: 'chicken, gammon, lamb, pork, turkey, venison',
    products: 'mince, steak, burger, meatball, sirloin, rump, shin',
    removedGroups: ['beef'],
  },
  { bases: 'chia, flax, flaxseed, linseed', products: 'egg', removedGroups: ['egg'] },
  { bases: 'chickpea, tofu', products: 'omelette, omelet, frittata', removedGroups: ['egg'] },
];
