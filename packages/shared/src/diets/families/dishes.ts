import type { IngredientFamily } from '../food-groups';

/** Prepared dishes, as they are usually made. They reach the rules as leftovers. */
export const DISH_FAMILIES: IngredientFamily[] = [
  {
    groups: ['meat'],
    isDish: true,
    terms: `kebab, kabob, kofta, kofte, shawarma, souvlaki, biryani, rogan josh, vindaloo, keema,
      hotpot, hot pot, pho, sunday roast, roast dinner, tamale, birria, barbacoa, adobo,
      mixed grill, irish stew, suya, larb, nihari, pot au feu, leftover roast, cabbage roll, seekh,
      kleftiko, stifado, scouse, sinigang`,
  },
  {
    groups: ['meat', 'beef'],
    isDish: true,
    terms: `bolognese, ragu, chilli con carne, chili con carne, goulash, pot roast, rendang,
      bourguignon, picadillo, ropa vieja, tartare`,
  },
  {
    groups: ['meat', 'pork'],
    isDish: true,
    terms: 'cassoulet, feijoada, pozole, choucroute, amatriciana, saltimbocca, bigos',
  },
  {
    groups: ['meat', 'poultry'],
    isDish: true,
    terms: 'coq au vin, yakitori, cacciatore, oyakodon, karaage',
  },
  {
    groups: ['alcohol'],
    terms: 'coq au vin, bourguignon, vodka sauce',
  },
  {
    groups: ['meat', 'beef', 'gluten'],
    isDish: true,
    terms: `burger, hamburger, sloppy joe, pasty, wellington, bulgogi, spag bol, empanada, bridie,
      scotch pie, steak bake, salisbury steak, lahmacun, slider`,
  },
  {
    groups: ['meat', 'beef', 'gluten', 'egg'],
    isDish: true,
    terms: 'meatball, meatloaf, meat loaf, rissole',
  },
  {
    groups: ['meat', 'beef', 'gluten', 'dairy', 'cheese'],
    isDish: true,
    terms: 'lasagne, lasagna, cheeseburger, cheesesteak, pastitsio, reuben',
  },
  {
    groups: ['meat', 'beef', 'dairy'],
    isDish: true,
    terms: 'cottage pie, stroganoff',
  },
  {
    groups: ['meat', 'lamb', 'dairy'],
    isDish: true,
    terms: 'shepherd pie, moussaka',
  },
  {
    groups: ['meat', 'gluten'],
    isDish: true,
    terms: `doner, gyro, kibbeh, nugget, dim sum, fajita, scotch broth, haleem, pelmeni, manti,
      mandu, baozi, jiaozi, khinkali, pot pie, potpie`,
  },
  {
    groups: ['meat', 'gluten', 'egg'],
    isDish: true,
    terms: 'schnitzel, katsu, tonkatsu, milanese',
  },
  {
    groups: ['meat', 'gluten', 'egg', 'dairy'],
    isDish: true,
    terms: 'kiev, kyiv',
  },
  {
    groups: ['meat', 'pork', 'gluten'],
    isDish: true,
    terms: `gyoza, pot sticker, potsticker, wonton, char siu, blt, banh mi, corn dog, siu mai,
      shumai`,
  },
  {
    groups: ['meat', 'pork', 'gluten', 'egg', 'dairy'],
    isDish: true,
    terms: 'sausage roll, scotch egg, toad in the hole, egg benedict, egg roll',
  },
  {
    groups: ['meat', 'pork', 'gluten', 'egg', 'dairy', 'cheese'],
    isDish: true,
    terms: 'carbonara, quiche lorraine, croque monsieur, croque madame, cordon bleu',
  },
  {
    groups: ['meat', 'shellfish'],
    isDish: true,
    terms: 'paella, jambalaya, gumbo',
  },
  {
    groups: ['fish'],
    isDish: true,
    terms: 'sushi, nigiri, maki, poke, ceviche, nicoise',
  },
  {
    groups: ['fish', 'shellfish'],
    isDish: true,
    terms: 'bouillabaisse, cioppino, pad thai, california roll',
  },
  {
    groups: ['fish', 'egg', 'dairy'],
    isDish: true,
    terms: 'kedgeree, brandade, cullen skink',
  },
  {
    groups: ['fish', 'gluten', 'egg'],
    isDish: true,
    terms: 'fishcake, fish cake',
  },
  {
    groups: ['shellfish', 'dairy', 'gluten'],
    isDish: true,
    terms: 'bisque, chowder, thermidor',
  },
  {
    groups: ['gluten'],
    isDish: true,
    terms: `sandwich, sarnie, butty, dumpling, spring roll, samosa, tabbouleh, tabouli, fattoush,
      panzanella, minestrone, ribollita, onion ring, momo, moussaka, upma, knish, karaage,
      pissaladiere, pastilla, chop suey`,
  },
  {
    groups: ['meat', 'poultry', 'gluten'],
    terms: 'fried chicken, chicken tender, chicken dipper, popcorn chicken',
  },
  {
    groups: ['fish'],
    terms: 'pissaladiere',
  },
  {
    groups: ['gluten', 'dairy', 'cheese'],
    isDish: true,
    terms: `pizza, calzone, stromboli, quesadilla, burrito, enchilada, chimichanga, toastie,
      mac and cheese, macaroni and cheese, mac n cheese, cauliflower cheese, spanakopita, borek,
      pierogi, cacio e pepe, arancini, french onion soup, poutine, pasta bake, gozleme, khachapuri,
      vareniki, flammkuchen, croque, tiropita, grilled cheese, mozzarella stick`,
  },
  {
    groups: ['gluten', 'egg', 'dairy'],
    isDish: true,
    terms: 'croquette, okonomiyaki, latke, hush puppy, kugel',
  },
  {
    groups: ['dairy', 'cheese'],
    isDish: true,
    terms: `risotto, gratin, fondue, nacho, caprese, greek salad, parmigiana, aligot, tartiflette,
      saganaki`,
  },
  {
    groups: ['dairy'],
    isDish: true,
    terms: `dauphinoise, mashed potato, scalloped potato, colcannon, korma, tikka, makhani, pasanda,
      vichyssoise`,
  },
  {
    groups: ['egg'],
    isDish: true,
    terms: `omelette, omelet, frittata, shakshuka, spanish tortilla, tortilla espanola, fried rice,
      nasi goreng, bibimbap, pad thai, menemen, tamagoyaki, foo yung, chawanmushi, omurice,
      oyakodon, tortilla de patata`,
  },
  {
    groups: ['gluten', 'soy'],
    terms: `fried rice, nasi goreng, chow mein, lo mein, yakisoba, bulgogi, char siu, kung pao,
      yakitori, gyoza`,
  },
];
