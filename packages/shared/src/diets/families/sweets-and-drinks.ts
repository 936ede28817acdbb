import type { IngredientFamily } from '../food-groups';

export const SWEET_AND_DRINK_FAMILIES: IngredientFamily[] = [
  {
    groups: ['dairy'],
    genericTerms: 'chocolate',
    terms: `chocolate, milk chocolate, white chocolate, chocolate truffle, smarties, m and m,
      galaxy bar`,
  },
  {
    groups: ['dairy'],
    isDish: true,
    terms: `caramel, toffee, fudge, butterscotch, ganache, buttercream, frosting, dulce de leche,
      gelato, kulfi, sherbet, sundae, milkshake, posset, syllabub, blancmange, barfi, burfi,
      rasgulla, rasmalai, latte, cappuccino, flat white, macchiato, mocha, frappe, frappuccino,
      hot chocolate, parfait, cajeta, masala chai, ras malai, cortado, horchata`,
  },
  {
    groups: ['dairy'],
    genericTerms: 'pudding',
    isDish: true,
    terms: 'rice pudding, kheer',
  },
  {
    groups: ['dairy', 'egg'],
    isDish: true,
    terms: `ice cream, icecream, custard, pudding, creme brulee, creme caramel, creme anglaise,
      creme patissiere, flan, mousse, semifreddo, lemon curd, lime curd, orange curd, eggnog,
      eton mess, pavlova`,
  },
  {
    groups: ['egg'],
    isDish: true,
    terms: 'meringue, royal icing, zabaglione, sabayon',
  },
  {
    groups: ['dairy', 'slaughter_product'],
    isDish: true,
    terms: 'panna cotta, pannacotta, bavarois',
  },
  {
    groups: ['slaughter_product'],
    terms: `marshmallow, gummy, gummi, jello, jell o, jelly cube, jelly baby, jelly bean, wine gum,
      haribo`,
  },
  {
    groups: ['dairy', 'tree_nut'],
    terms: 'nutella, chocolate spread, gianduja, praline',
  },
  {
    groups: ['dairy', 'gluten'],
    terms: 'horlicks, ovaltine, malteser, kit kat, kitkat, twix, mars bar, gulab jamun',
  },
  {
    groups: ['gluten'],
    terms: 'liquorice, licorice, jalebi',
  },
  {
    groups: ['gluten', 'alcohol'],
    genericTerms: 'beer',
    terms: `beer, ale, lager, stout, porter, pilsner, ipa, guinness, shandy, shaoxing, hefeweizen,
      weissbier, kvass, saison, pils`,
  },
  {
    groups: ['alcohol'],
    terms: `alcohol, wine, champagne, prosecco, cava, sherry, port, madeira, marsala, vermouth,
      sake, mirin, soju, cider, perry, mead, brandy, cognac, armagnac, calvados, grappa, kirsch,
      rum, whisky, whiskey, bourbon, vodka, gin, tequila, mezcal, liqueur, liquor, cointreau,
      triple sec, grand marnier, curacao, kahlua, limoncello, campari, aperol, pernod, pastis, ouzo,
      sambuca, schnapps, absinthe, angostura, pimm, sangria, creme de cassis, creme de menthe,
      creme de cacao, chardonnay, sauvignon, merlot, pinot, riesling, rioja, shiraz, malbec,
      chianti, cream sherry`,
  },
  {
    groups: ['alcohol', 'tree_nut'],
    terms: 'amaretto, frangelico',
  },
  {
    groups: ['alcohol', 'dairy'],
    terms: 'bailey, irish cream',
  },
  {
    groups: ['alcohol', 'egg'],
    terms: 'advocaat',
  },
];
