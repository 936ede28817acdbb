import type { IngredientFamily } from '../food-groups';

export const BAKED_GOOD_FAMILIES: IngredientFamily[] = [
  {
    groups: ['gluten', 'dairy'],
    genericTerms: 'pastry',
    terms: `pastry, puff pastry, shortcrust, pie crust, piecrust, pie shell, tart shell,
      pate brisee, vol au vent, croissant, crescent roll, palmier, cheese straw, cheese twist`,
  },
  {
    groups: ['cheese'],
    terms: 'cheese straw, cheese twist',
  },
  {
    groups: ['gluten', 'dairy'],
    isDish: true,
    terms: `pie, tart, tartlet, tarte, galette, turnover, strudel, crumble, cobbler, biscuit,
      shortbread, shortcake, digestive, hobnob, wafer, flapjack, scone, roux, mince pie,
      eccles cake, apple crisp, ice cream cone, rich tea, custard cream, jammie dodger, fig newton,
      fig roll, basbousa, kunafa, knafeh, maamoul, tarte tatin, halwa`,
  },
  {
    groups: ['gluten', 'dairy', 'egg'],
    isDish: true,
    terms: `cake, cupcake, sponge, gateau, torte, muffin, brownie, blondie, cookie, gingerbread,
      banana bread, doughnut, donut, beignet, churro, cruller, danish, eclair, profiterole, choux,
      madeleine, pancake, crepe, blini, waffle, fritter, french toast, yorkshire pudding, popover,
      bread pudding, bread and butter pudding, sticky toffee pudding, christmas pudding,
      cinnamon roll, cinnamon bun, swiss roll, roulade, babka, stollen, parkin, clafoutis,
      pastel de nata, mille feuille, cannoli, stroopwafel, snickerdoodle, gingersnap, ginger nut,
      gingernut,
      dutch baby, souffle, battenberg, lamington, rugelach, blintz, torta, kuchen, crostata, canele,
      dorayaki, rock bun, chelsea bun, bundt, zeppole, sfogliatelle, bomboloni, spotted dick,
      roly poly, steamed pudding, summer pudding, drop scone, hotcake, lemon drizzle, yorkshire,
      yorkie, red velvet, pain au chocolat, pain au raisin, pain suisse, viennoiserie`,
  },
  {
    groups: ['gluten', 'dairy', 'cheese', 'egg'],
    isDish: true,
    terms: 'cheesecake, quiche, gougere',
  },
  {
    groups: ['gluten', 'dairy', 'egg', 'alcohol'],
    isDish: true,
    terms: 'tiramisu, trifle, rum baba',
  },
  {
    groups: ['gluten', 'egg'],
    terms: 'ladyfinger, savoiardi, sponge finger',
  },
  {
    groups: ['gluten'],
    terms: `oreo, biscoff, speculoos, cookie butter, ginger snap, brandy snap, energy bar,
      protein bar, breakfast bar, crispy onion, crispy fried onion, french fried onion, suet,
      wasabi pea, bombay mix`,
  },
  {
    groups: ['gluten', 'dairy', 'egg', 'tree_nut'],
    isDish: true,
    terms: `frangipane, bakewell, financier, friand, biscotti, cantucci, florentine, baklava,
      carrot cake, fruitcake, fruit cake`,
  },
  {
    groups: ['egg', 'tree_nut'],
    isDish: true,
    terms: 'macaron, macaroon, amaretti, nougat, turron, torrone',
  },
];
