import type { IngredientFamily } from '../food-groups';

export const SAUCE_FAMILIES: IngredientFamily[] = [
  {
    groups: ['gluten', 'soy'],
    terms: `soy sauce, soya sauce, shoyu, teriyaki, hoisin, kecap manis, ketjap manis,
      black bean sauce, yellow bean sauce, doubanjiang, gochujang, doenjang, ssamjang, miso,
      stir fry sauce, tonkatsu sauce, maggi, dark soy, light soy, sweet soy, sodium soy, salt soy,
      splash of soy, dash of soy, sweet bean sauce, brown bean sauce, chilli bean sauce`,
  },
  {
    groups: ['soy'],
    genericTerms: 'miso',
    terms: 'white miso, rice miso',
  },
  {
    groups: ['soy'],
    terms: 'tamari, liquid amino, light soy milk',
  },
  {
    groups: ['gluten', 'soy', 'shellfish'],
    terms: 'oyster sauce, xo sauce',
  },
  {
    groups: ['gluten', 'soy', 'fish'],
    terms: 'ponzu, mentsuyu',
  },
  {
    groups: ['gluten'],
    terms: `brown sauce, hp sauce, english mustard, marmite, vegemite, branston, piccalilli,
      black vinegar, chinkiang, yeast extract`,
  },
  {
    groups: ['fish'],
    terms: `nam pla, nuoc mam, nuoc cham, garum, colatura, patis, tapenade, puttanesca, bagna cauda,
      gentleman relish, anchoiade, padaek, prahok, nam jim, tonnato`,
  },
  {
    groups: ['fish', 'gluten'],
    terms: 'worcestershire, worcester sauce, perrins',
  },
  {
    groups: ['fish', 'shellfish'],
    terms: 'kimchi',
  },
  {
    groups: ['shellfish'],
    terms: `red curry paste, green curry paste, yellow curry paste, thai curry paste, massaman,
      panang, laksa, tom yum, nam prik`,
  },
  {
    groups: ['egg'],
    genericTerms: 'mayonnaise, mayo',
    terms: 'mayonnaise, mayo, kewpie, miracle whip, salad cream, mayonaise',
  },
  {
    groups: ['egg'],
    isDish: true,
    terms: `aioli, alioli, tartar sauce, tartare sauce, remoulade, marie rose, thousand island,
      burger sauce, rouille, coleslaw, potato salad, russian dressing, gribiche, kaya, fry sauce,
      slaw`,
  },
  {
    groups: ['egg', 'dairy'],
    isDish: true,
    terms: 'hollandaise, bearnaise, ranch, horseradish sauce, creamed horseradish, green goddess',
  },
  {
    groups: ['egg', 'dairy', 'cheese', 'fish', 'slaughter_product'],
    isDish: true,
    terms: 'caesar',
  },
  {
    groups: ['dairy'],
    isDish: true,
    terms: 'tzatziki, raita, cacik, buffalo sauce, vodka sauce, peppercorn sauce, creamy dressing',
  },
  {
    groups: ['dairy', 'gluten'],
    isDish: true,
    terms: `bechamel, white sauce, parsley sauce, bread sauce, veloute, cream of mushroom,
      cream of tomato, cream of celery, cream of broccoli, cream of asparagus, cream of potato,
      cream of onion, cream of chicken, condensed soup, mushroom soup`,
  },
  {
    groups: ['mushroom'],
    terms: 'cream of mushroom, mushroom soup',
  },
  {
    groups: ['meat', 'poultry'],
    terms: 'cream of chicken',
  },
  {
    groups: ['dairy', 'gluten', 'cheese'],
    isDish: true,
    terms: 'mornay, cheese sauce, rarebit',
  },
  {
    groups: ['dairy', 'cheese', 'slaughter_product'],
    isDish: true,
    terms: 'pesto, alfredo',
  },
  {
    groups: ['tree_nut'],
    isDish: true,
    terms: 'pesto, romesco, muhammara, dukkah, mole, korma, waldorf',
  },
  {
    groups: ['peanut'],
    isDish: true,
    terms: 'satay, kung pao, pad thai, gado gado, massaman, mole',
  },
  {
    groups: ['sesame'],
    isDish: true,
    terms: `hummus, houmous, humous, hommus, baba ganoush, baba ghanoush, moutabal, dukkah,
      hummous`,
  },
];
