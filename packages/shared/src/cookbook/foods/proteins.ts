import { defineProfiles } from './define-profiles';

const POULTRY = ['chicken', 'chicken breasts', 'chicken thighs', 'turkey'];
const RED_MEAT_STRIPS = ['beef', 'pork', 'pork loin', 'lamb'];
const RED_MINCES = ['beef mince', 'pork mince', 'lamb mince'];
export const BEANS = ['chickpeas', 'black beans', 'kidney beans'];
const TINNED_BEANS = ['chickpeas', 'black beans', 'kidney beans', 'cannellini beans'].map(
  (name) => `tinned ${name}`,
);
const STEAKS = ['steak', 'veal', 'lamb chops', 'pork chops'];

export const MINCES = [...RED_MINCES, 'mince', 'turkey mince'];
export const STEAKS_AND_CHOPS = [...STEAKS, 'venison', 'gammon', 'duck'];
export const CHICKEN_JOINTS = ['chicken thighs', 'chicken drumsticks', 'chicken wings'];
export const WHITE_FISH = ['fish', 'white fish', 'cod', 'haddock'];
export const FISH = [...WHITE_FISH, 'salmon', 'trout', 'sea bass', 'mackerel', 'sardines', 'tuna'];
export const SHELLFISH = ['prawns', 'scallops', 'squid', 'crab', 'lobster'];
export const CURED_PORK = ['bacon', 'ham', 'chorizo'];
export const SLICED_MEATS = [
  'ham',
  'prosciutto',
  'salami',
  'pepperoni',
  'deli meat',
  'chicken slices',
  'turkey slices',
];

/** Proteins that are cut small and fried in minutes. */
export const QUICK_PROTEINS = [
  ...POULTRY,
  ...RED_MEAT_STRIPS,
  'cooked chicken',
  'prawns',
  'tofu',
  'tempeh',
];

const BITE_SIZED = 'Cut the * into bite-sized pieces';

export const PROTEIN_PROFILES = [
  ...defineProfiles({ doneness: 'golden and 74°C/165°F inside' }, [
    [['chicken', 'chicken thighs'], 300, 'Cut the * into boneless, bite-sized pieces', 8],
    [['chicken breasts', 'turkey'], 300, BITE_SIZED, 7],
    [['chicken drumsticks', 'chicken wings'], 500],
    [['duck'], 350, 'Score the skin of the * and start it skin side down', 16],
  ]),
  // Unnamed mince can be poultry, so it takes the higher temperature.
  ...defineProfiles({ doneness: 'browned and 74°C/165°F' }, [
    [['mince', 'turkey mince'], 250, undefined, 8],
  ]),
  ...defineProfiles({ doneness: 'browned and 71°C/160°F' }, [[RED_MINCES, 250, undefined, 8]]),
  ...defineProfiles({ doneness: 'browned and 71°C/160°F inside' }, [
    [['sausages'], 300, 'Cut the * into chunks', 12],
    [['liver'], 250, undefined, 6],
    [['burgers'], 230, undefined, 12],
    [['chorizo'], 100, 'Dice the *', 5],
    [['venison'], 300, 'Cut the * into steaks 2 cm thick', 10],
  ]),
  ...defineProfiles({ doneness: 'browned and at least 63°C/145°F inside' }, [
    [RED_MEAT_STRIPS, 300, 'Cut the * into thin strips', 4],
    [['steak', 'veal'], 350, undefined, 7],
    [['lamb chops'], 400, undefined, 8],
    [['pork chops'], 400, undefined, 10],
    [['gammon'], 350, 'Cut the * into steaks 1 cm thick', 8],
  ]),
  ...defineProfiles({ doneness: 'opaque and 63°C/145°F inside' }, [
    [[...WHITE_FISH, 'salmon', 'tuna'], 280, undefined, 12],
    [['trout', 'sea bass', 'mackerel', 'sardines'], 280, undefined, 10],
    [['prawns'], 200, 'Peel the * if needed', 3],
    [['scallops'], 200, 'Pat the * dry', 4],
    [['squid'], 250, 'Clean the * and cut into rings', 2],
    [['lobster'], 250, 'Shell and chop the *', 4],
  ]),
  ...defineProfiles({ doneness: 'piping hot, 74°C/165°F' }, [
    [['cooked chicken'], 200, 'Shred the *', 4],
    [['ham'], 100, 'Chop the *', 2],
    [['hot dogs'], 200, 'Slice the *', 4],
    [['crab'], 150, 'Pick over the * for shell', 3],
  ]),
  ...defineProfiles({ doneness: 'crisp' }, [[['bacon'], 100, 'Chop the *', 5]]),
  ...defineProfiles({ doneness: 'golden' }, [
    [['tofu'], 280, 'Pat the * dry and cut into cubes', 8],
    [['tempeh'], 200, 'Cut the * into cubes', 8],
    [['paneer', 'halloumi'], 200, 'Cut the * into cubes', 5],
  ]),
  ...defineProfiles({}, [
    [[...BEANS, ...TINNED_BEANS], 240, 'Drain and rinse the *'],
    [['anchovies'], 20, 'Chop the *'],
    [['falafel'], 160, 'Halve the *'],
    [['tinned tuna'], 120, 'Drain and flake the *'],
    [['boiled eggs'], 120, 'Peel and slice the *'],
    [[...SLICED_MEATS.filter((name) => name !== 'ham'), 'smoked salmon'], 100],
  ]),
];
