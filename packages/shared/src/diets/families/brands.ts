import type { IngredientFamily } from '../food-groups';

/** Brands that stand for their best-known product, as on a label: "Kerrygold unsalted". */
export const BRAND_FAMILIES: IngredientFamily[] = [
  {
    groups: ['dairy'],
    genericTerms: 'butter, buttered, milk, cream, yogurt, yoghurt, chocolate',
    terms: `lurpak, elmlea, kerrygold, anchor, land o lakes, land olakes, president butter, president unsalted, president salted,
      horizon organic, organic valley, flora buttery, clover spread, munch bunch, bertolli spread, country life, utterly butterly, plugra, arla,
      cravendale, lactaid, fairlife, lactofree, yeo valley, carnation, nesquik, yazoo, frijj,
      reddi wip, fage, chobani, muller, mullerlight, activia, danone, dannon, yoplait, oikos, onken,
      siggi, stonyfield, noosa, frube, gogurt, go gurt, danimal, ambrosia, angel delight, cadbury,
      hershey, lindt, lindor, milka, milkybar, rolo, aero`,
  },
  {
    groups: ['dairy', 'cheese'],
    genericTerms: 'cheese, cheesy',
    terms: `kraft single, sargento, tillamook, cabot, galbani, pilgrim choice, davidstow, kiri,
      roule, st agur, saint andre, cheeto, wotsit, babybel, boursin, philadelphia, cathedral city`,
  },
  {
    groups: ['dairy', 'egg'],
    terms: `haagen dazs, ben and jerry, breyer, carte dor, viennetta, talenti, hidden valley`,
  },
  { groups: ['dairy', 'peanut'], terms: 'reese, snickers, butterfinger' },
  { groups: ['dairy', 'tree_nut'], terms: 'toblerone' },
  { groups: ['dairy', 'tree_nut', 'gluten'], terms: 'ferrero rocher, kinder bueno' },
  { groups: ['dairy', 'gluten'], terms: 'cornetto, cheez it, pop tart, mcvitie' },
  { groups: ['egg'], terms: 'hellmann, hellman, eggland' },
  { groups: ['peanut'], terms: 'skippy, jif creamy, jif crunchy, sun pat, pb2' },
  {
    groups: ['meat', 'pork'],
    terms: 'oscar mayer, johnsonville, jimmy dean, slim jim, boar head, mattesson, hormel',
  },
  {
    groups: ['meat', 'pork', 'gluten'],
    terms: 'richmond, ginster, hot pocket, lunchable, rustler',
  },
  { groups: ['meat', 'poultry'], terms: 'butterball, bernard matthew, fridge raider' },
  { groups: ['sesame'], terms: 'sabra' },
  {
    groups: ['gluten', 'alcohol'],
    terms: `heineken, budweiser, bud light, coors, miller lite, corona extra, modelo, stella artois,
      peroni, carlsberg, carling, san miguel, brewdog, asahi`,
  },
  { groups: ['fish'], terms: 'john west, starkist' },
  {
    groups: ['gluten'],
    terms: 'warburton, kingsmill, pillsbury, jus rol, barilla, wondra, pringle',
  },
  {
    groups: ['non_food'],
    terms: `fairy liquid, persil, cif, cillit bang, mr muscle, drano, febreze, whiskas, felix, sheba,
      purina, pedigree chum, friskies, fancy feast, iams, benadryl, pepto bismol, nyquil, lemsip,
      lantus, humalog, novorapid, humira, vaseline, nivea, wd 40, tide pod`,
  },
];
