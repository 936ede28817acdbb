import type { IngredientFamily } from '../food-groups';

export const GRAIN_FAMILIES: IngredientFamily[] = [
  {
    groups: ['gluten'],
    terms: `gluten, wheat, wheatgerm, wheatberry, wholewheat, wholemeal, durum, semolina, spelt,
      farro, emmer, einkorn, kamut, khorasan, freekeh, bulgur, bulghur, bulgar, burghul, couscous,
      fregola, moghrabieh, ptitim, barley, rye, triticale, malt, malted, bran, farina,
      cream of wheat, graham, seitan, rusk, brewer yeast, sooji, suji, rava, cereal, cornflake,
      corn flake, weetabix, shreddies, cheerio, rice krispies, grape nut, wheat free`,
  },
  {
    groups: ['gluten'],
    genericTerms: 'flour',
    terms: 'flour, floured, atta, maida, wholemeal flour, baking mix, bisquick',
  },
  // Oats are usually milled beside wheat.
  {
    groups: ['gluten'],
    genericTerms: 'oat, porridge',
    terms: 'oat, oatmeal, oatmilk, oatcake, oatly',
  },
  {
    groups: ['gluten'],
    isDish: true,
    terms: 'porridge',
  },
  {
    groups: ['gluten', 'tree_nut'],
    terms: 'muesli, granola',
  },
  {
    groups: ['gluten'],
    genericTerms: 'pasta, noodle',
    terms: `pasta, anelli, angel hair, bigoli, bucatini, campanelle, cannelloni, capellini,
      casarecce, cavatappi, cavatelli, conchiglie, conchiglioni, ditalini, farfalle, fideo, fusilli,
      gemelli, gnocchi, lasagne sheet, lasagna sheet, lasagna noodle, linguine, linguini, lumache,
      macaroni, maccheroni, mafalde, mafaldine, manicotti, orecchiette, orzo, paccheri, pastina,
      penne, pici, radiatori, rigatoni, risoni, rotelle, rotini, spaghetti, spaghettini, stelline,
      strozzapreti, tortiglioni, trofie, vermicelli, ziti, tagliatelle, fettuccine, fettuccini,
      pappardelle, noodle, ramen, udon, soba, somen, yakisoba, lo mein, chow mein`,
  },
  {
    groups: ['gluten', 'egg'],
    genericTerms: 'pasta, noodle',
    terms: `fresh pasta, tagliolini, garganelli, spaetzle, spatzle, wonton wrapper, wonton skin,
      egg roll wrapper`,
  },
  {
    groups: ['gluten', 'egg', 'dairy', 'cheese'],
    genericTerms: 'pasta',
    terms: 'ravioli, tortellini, tortelloni, agnolotti, cappelletti, mezzelune',
  },
  {
    groups: ['gluten'],
    genericTerms: 'bread, toast',
    terms: `bread, loaf, toast, roll, bun, bap, barm, baguette, bagel, baton, batard, bloomer,
      boule, ciabatta, focaccia, sourdough, pumpernickel, granary, ficelle, fougasse,
      pain de campagne, english muffin, crumpet, pikelet, bialy, bolillo, hoagie, panini, pitta,
      pita, lavash, khobz, chapati, chapatti, roti, puri, poori, bao, mantou, burger bun,
      hamburger bun, hot dog bun, hot dog roll, pizza base, pizza dough, pizza crust, matzo, matzah,
      crostini, crouton, bruschetta, grissini, breadstick, pretzel, cracker, water biscuit,
      cream cracker, saltine, ryvita, oyster cracker`,
  },
  {
    groups: ['gluten'],
    genericTerms: 'tortilla, wrap',
    terms: 'tortilla, wrap, flour tortilla',
  },
  {
    groups: ['gluten'],
    genericTerms: 'breadcrumb',
    terms: `breadcrumb, bread crumb, crumb, panko, breaded, breading, battered, tempura, stuffing,
      dough, batter, crust, filo, phyllo, fillo, kataifi, yufka, dumpling wrapper, gyoza wrapper,
      spring roll wrapper`,
  },
  {
    groups: ['gluten', 'dairy'],
    genericTerms: 'bread',
    terms: 'naan, nan, paratha, kulcha, garlic bread, soda bread, teacake',
  },
  {
    groups: ['gluten', 'dairy', 'egg'],
    genericTerms: 'bread, toast',
    terms: 'brioche, cornbread, corn bread, hot cross bun, panettone, pandoro',
  },
  {
    groups: ['gluten', 'egg'],
    genericTerms: 'bread, toast',
    terms: 'challah',
  },
];
