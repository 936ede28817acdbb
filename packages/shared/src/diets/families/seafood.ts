import type { IngredientFamily } from '../food-groups';

export const SEAFOOD_FAMILIES: IngredientFamily[] = [
  {
    groups: ['fish'],
    genericTerms: 'fish, fillet',
    terms: `fish, anchovy, arctic char, barramundi, basa, bass, seabass, bloater, bonito, branzino,
      bream, seabream, brill, carp, cod, coley, dab, dogfish, dorade, eel, flounder, fluke, grouper,
      gurnard, haddock, hake, halibut, hamachi, herring, hoki, huss, john dory, kipper, ling,
      mackerel, mahi, marlin, mullet, orange roughy, pangasius, perch, pike, pilchard, plaice,
      pollock, pollack, pomfret, pompano, ray, redfish, rollmop, sablefish, saithe, salmon, sardine,
      shad, shark, skate, smelt, snapper, sockeye, sole, sprat, sturgeon, swai, tilapia, trout,
      tuna, ahi, albacore, skipjack, yellowfin, yellowtail, turbot, wahoo, walleye, whitebait,
      whiting, zander, bacalao, bacalhau, baccala, boquerones, gravlax, gravadlax, lox, unagi,
      katsuobushi, niboshi, caviar, roe, ikura, tobiko, masago, bottarga, dashi, sashimi, amberjack,
      barracuda, bluefin, chinook, coho, steelhead, cobia, conger, corvina, croaker, elver, escolar,
      hilsa, rohu, lingcod, megrim, opah, porgy, pouting, red drum, black drum, scrod, scup, tench,
      wrasse, capelin, menhaden, smokie, finnan haddie, buckling, matjes, sild, brisling, lutefisk,
      mentaiko, tarama, kamaboko, ikan, hondashi, saba, maguro, poisson, pesce, pescado, saumon,
      thon, tonno, mojama, bangus`,
  },
  {
    groups: ['shellfish'],
    terms: `shellfish, prawn, shrimp, langoustine, lobster, crab, crabmeat, crayfish, crawfish,
      crawdad, krill, crevette, gambas, mussel, moule, clam, vongole, quahog, geoduck, cockle,
      oyster, scallop, whelk, winkle, periwinkle, limpet, abalone, conch, squid, calamari,
      cuttlefish, octopus, pulpo, sea urchin, sea cucumber, jellyfish, snail, escargot, belacan,
      bagoong, crustacean, mollusc, mollusk, littleneck, cherrystone, moreton bay bug, yabby,
      yabbie, uni, percebes, seppia, scungilli, langostino, camarones, gamberi, ebi, terasi,
      clamato, queenie`,
  },
  {
    groups: ['fish', 'shellfish'],
    terms: 'seafood, frutti di mare, fruit de mer',
  },
  {
    groups: ['fish', 'dairy'],
    terms: 'salmon pate, mackerel pate, trout pate, tuna pate',
  },
  {
    groups: ['shellfish', 'gluten'],
    terms: 'scampi',
  },
  {
    groups: ['fish', 'shellfish', 'gluten', 'egg'],
    terms: 'surimi, crab stick, crabstick, seafood stick, imitation crab',
  },
  {
    groups: ['fish', 'gluten'],
    terms: 'fish finger, fish stick, fish and chip, taramasalata, goujon',
  },
];
