import type { IngredientFamily } from '../food-groups';

/** Plants and fungi that no diet excludes but that households often avoid. */
export const PLANT_FAMILIES: IngredientFamily[] = [
  {
    groups: ['tree_nut', 'peanut'],
    terms: 'nut, nut butter, trail mix',
  },
  {
    groups: ['tree_nut'],
    genericTerms: 'nut',
    terms: `almond, brazil nut, cashew, chestnut, cobnut, filbert, hazelnut, macadamia, pecan,
      pine nut, pinenut, pine kernel, pignoli, pistachio, walnut, candlenut, marzipan, orgeat,
      almondmilk, almond butter, cashew butter, hazelnut butter, pecan butter, pistachio butter,
      walnut butter, macadamia butter, chestnut cream, marcona`,
  },
  {
    groups: ['peanut'],
    genericTerms: 'nut',
    terms: 'peanut, groundnut, monkey nut, arachis, peanut butter',
  },
  {
    groups: ['soy'],
    terms: `soy, soya, soybean, soymilk, edamame, tofu, bean curd, beancurd, tempeh, natto, yuba,
      tvp, textured vegetable protein`,
  },
  {
    groups: ['sesame'],
    terms: `sesame, tahini, tahina, halva, halvah, zaatar, za atar, gomasio, benne, gingelly,
      shichimi, furikake, sesame butter, everything bagel, everything seasoning, simit, bagel seasoning,
      everything bagel seasoning`,
  },
  {
    groups: ['fish'],
    terms: 'furikake',
  },
  {
    groups: ['mushroom'],
    terms: `mushroom, porcini, cep, shiitake, portobello, portabella, cremini, crimini, chanterelle,
      girolle, morel, enoki, maitake, shimeji, matsutake, champignon, funghi, truffle, wood ear,
      duxelles, quorn, mycoprotein, oyster mushroom, king oyster, chestnut mushroom,
      chicken of the wood, hen of the wood, lobster mushroom`,
  },
];
