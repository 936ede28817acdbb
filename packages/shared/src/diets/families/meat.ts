import type { IngredientFamily } from '../food-groups';

export const MEAT_FAMILIES: IngredientFamily[] = [
  {
    groups: ['meat'],
    genericTerms: 'meat',
    terms: `meat, venison, deer, elk, moose, reindeer, bison, buffalo, goat, rabbit, hare, game,
      kangaroo, horse, horsemeat, alligator, crocodile, frog, turtle, offal, liver, kidney, tripe,
      sweetbread, tongue, giblet, gizzard, blood, bone, bone marrow, marrowbone, rib, sparerib,
      shank, loin, tenderloin, fillet, filet, cutlet, escalope, drumstick, thigh, breast, wing,
      jerky, biltong, cold cut, lunchmeat, patty, carne, dripping, animal fat, cricket, mealworm,
      chop, cheek, brain, neck bone, scrag, knuckle, caul, cabrito, chevon, antelope, caribou,
      camel, squirrel, pemmican, cecina, viande, fleisch, roasting joint, deli slice, burnt end`,
  },
  {
    groups: ['meat'],
    genericTerms: 'stock, broth',
    terms: 'stock, broth, bouillon, consomme, jus, demi glace, aspic',
  },
  {
    groups: ['meat', 'gluten'],
    genericTerms: 'stock, broth',
    terms: 'stock cube, bouillon cube, oxo, gravy, gravy granule, bisto',
  },
  {
    groups: ['meat', 'beef'],
    genericTerms: 'meat, mince',
    terms: `beef, veal, ox, oxtail, calf, steak, brisket, sirloin, ribeye, rib eye, rump, chuck,
      silverside, topside, t bone, porterhouse, filet mignon, chateaubriand, entrecote, bavette,
      onglet, picanha, tri tip, flank, wagyu, angus, mince, ground round, pastrami, bresaola,
      tallow, suet, bovril, boeuf, ossobuco, osso buco, carpaccio, new york strip, oxcheek, bullock,
      flat iron, hanger, london broil, tomahawk, tournedos, shin, bistec, bistecca, manzo, vitello,
      basturma, pastirma, sucuk, sujuk, galbi, kalbi, carne asada, short rib`,
  },
  {
    groups: ['meat', 'lamb'],
    genericTerms: 'meat',
    terms: 'lamb, mutton, hogget, merguez, gosht, agneau, agnello, cordero',
  },
  {
    groups: ['meat', 'pork'],
    genericTerms: 'meat',
    terms: `pork, pig, hog, boar, ham, gammon, bacon, rasher, lardon, pancetta, guanciale,
      prosciutto, jamon, jambon, speck, coppa, capicola, capocollo, culatello, lomo, lardo, lard,
      fatback, crackling, chicharron, trotter, hock, chitterling, porchetta, salami, salame, salumi,
      pepperoni, chorizo, chourico, nduja, soppressata, mortadella, bologna, baloney, saucisson,
      salchichon, fuet, sobrasada, kielbasa, kabanos, andouille, linguica, longaniza, wurst, brat,
      boerewors, morcilla, boudin, charcuterie, spam, luncheon meat, pate, rillette, terrine, brawn,
      head cheese, carnitas, boston butt, spare rib, baby back rib, lap cheong, porc, cerdo, maiale,
      piglet, collar bacon, streaky, scratching, capicollo, gabagool, finocchiona, lonza, iberico,
      bayonne, schinken, kassler, landjaeger, landjager, cervelat, braunschweiger, cotechino,
      zampone, luganega, salsiccia, chistorra, butifarra, cabanossi, peperami, tasso, lechon,
      cochinita, al pastor, bak kwa, rousong, lap chong`,
  },
  // British sausages and puddings are bound with rusk or oats.
  {
    groups: ['meat', 'pork', 'gluten'],
    genericTerms: 'meat, sausage',
    terms: `sausage, sausagemeat, banger, chipolata, saveloy, hot dog, hotdog, frankfurter, wiener,
      black pudding, white pudding, faggot, scrapple, haslet, pig in blanket, cumberland ring,
      frank, weiner, boudin blanc`,
  },
  {
    groups: ['meat', 'lamb', 'gluten'],
    terms: 'haggis',
  },
  {
    groups: ['meat', 'poultry'],
    genericTerms: 'meat',
    terms: `chicken, poultry, turkey, duck, duckling, goose, hen, capon, poussin, fowl, quail,
      pheasant, partridge, grouse, pigeon, squab, woodcock, ostrich, emu, foie gras, schmaltz,
      pollo, poulet, murgh, spatchcock, mallard, canard, magret, cockerel, rooster, pullet,
      drumette, turducken`,
  },
  {
    groups: ['slaughter_product'],
    terms: 'gelatine, gelatin, collagen, rennet, isinglass, carmine, cochineal, pepsin, e120, e441',
  },
  {
    groups: ['insect_product'],
    terms: `honey, honeyed, honeycomb, beeswax, royal jelly, bee pollen, propolis, shellac, mead,
      hydromel`,
  },
];
