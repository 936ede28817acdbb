import type { IngredientFamily } from '../food-groups';

export const DAIRY_AND_EGG_FAMILIES: IngredientFamily[] = [
  {
    groups: ['dairy'],
    terms: `dairy, milk, milky, buttermilk, butterfat, milkfat, whey, casein, caseinate, lactose,
      lactalbumin, curd, condensed milk, evaporated milk, half and half, creamer, khoa, khoya, mawa,
      leche, lait, goat milk, buffalo milk, sheep milk`,
  },
  {
    groups: ['dairy'],
    genericTerms: 'butter',
    terms: 'butter, buttered, ghee, beurre, margarine, goat butter, smen, lurpak',
  },
  {
    groups: ['dairy'],
    genericTerms: 'cream',
    terms: `cream, single cream, double cream, whipping cream, sour cream, creme, creme fraiche,
      crema, smetana, chantilly, malai, kaymak, cool whip, elmlea, creamed spinach`,
  },
  {
    groups: ['dairy'],
    genericTerms: 'yogurt, yoghurt',
    terms: `yogurt, yoghurt, yogourt, yoghourt, kefir, skyr, labneh, labne, dahi, lassi, ayran,
      yakult, actimel, froyo, fromage frais, goat yogurt, goat yoghurt`,
  },
  {
    groups: ['dairy', 'cheese'],
    genericTerms: 'cheese',
    terms: `cheese, cheesy, cream cheese, goat cheese, goat curd, buffalo mozzarella, fromage,
      formaggio, queso, appenzeller, asiago, babybel, beaufort, bel paese, bleu, bocconcini,
      boursin, brie, burrata, caciocavallo, caerphilly, cambozola, camembert, cantal, cashel blue,
      chaource, cheddar, cheshire, chevre, colby, comte, cotija, dairylea, danish blue, dolcelatte,
      double gloucester, edam, emmental, emmenthal, emmentaler, epoisses, feta, fior di latte,
      fontina, gjetost, gouda, graviera, gruyere, halloumi, haloumi, havarti, jarlsberg, kasseri,
      kefalotyri, lancashire, leerdammer, limburger, maasdam, mahon, manchego, mascarpone,
      mimolette, monterey jack, morbier, mozzarella, muenster, munster, neufchatel, oaxaca, paneer,
      pepper jack, philadelphia, port salut, provolone, quark, raclette, reblochon, red leicester,
      ricotta, saint agur, scamorza, shropshire blue, stilton, stracchino, stracciatella, taleggio,
      tilsit, tomme, twarog, vacherin, velveeta, wensleydale, yarg`,
  },
  // The protected recipes of these cheeses require animal rennet.
  {
    groups: ['dairy', 'cheese', 'slaughter_product'],
    genericTerms: 'cheese',
    terms: `parmesan, parmigiano, parmigiano reggiano, grana, grana padano, pecorino, romano,
      gorgonzola, roquefort`,
  },
  {
    groups: ['egg'],
    genericTerms: 'egg',
    terms: `egg, eggy, yolk, egg yolk, egg white, albumen, albumin, lysozyme, oeuf, huevo, duck egg,
      quail egg, hen egg, goose egg, chicken egg, quorn, mycoprotein`,
  },
];
