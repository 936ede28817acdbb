// Text that several templates share. It names the slots `protein`, `vegetables` and `pasta`.

export const FRY_PROTEIN =
  'Fry the {protein} for {minutes: protein} minutes, until {doneness: protein}, then lift out and rest on a plate.';

export const STEAM_FIRM_VEGETABLES =
  'Add the {vegetables.firm} with a good splash of water, cover and cook for 10 minutes, stirring now and then, until just tender.';

export const STEAM_CRISP_VEGETABLES =
  'Add the {vegetables.crisp} with a splash of water, cover and cook for 4 minutes, until just tender.';

export const BOIL_PASTA =
  'Boil the {pasta} in a large pan for {minutes: pasta} minutes, or as the packet says. Save a mug of the cooking water, then drain.';

export const HEAT_OVEN = 'Heat the oven to 200°C/400°F.';

export const CUT_INTO_CHUNKS = 'Trim the *, peel as needed and cut into chunks';
