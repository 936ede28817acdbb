import { defineProfiles } from './define-profiles';

export const PEPPERS = ['peppers', 'red peppers', 'yellow peppers', 'green peppers'];
export const TOMATOES = ['tomatoes', 'cherry tomatoes'];
export const ONIONS = ['onions', 'red onions', 'shallots'];
export const SQUASHES = ['butternut squash', 'pumpkin', 'sweet potatoes'];
export const ROOTS = ['carrots', 'parsnips', 'swede', 'turnips', 'celeriac', 'kohlrabi'];
export const CABBAGES = ['cabbage', 'spring greens', 'kale', 'brussels sprouts'];
export const PODS = ['green beans', 'mangetout', 'sugar snap peas'];
const PEAS_AND_CORN = ['peas', 'sweetcorn'];
export const WILTING_LEAVES = ['spinach', 'chard'];
export const LETTUCES = ['lettuce', 'iceberg lettuce', 'romaine lettuce'];
export const SALAD_LEAVES = [...LETTUCES, 'salad leaves', 'rocket', 'watercress'];
export const SOFT_HERBS = ['parsley', 'basil', 'coriander', 'dill', 'mint', 'chives', 'herbs'];
export const WOODY_HERBS = ['thyme', 'rosemary', 'sage', 'oregano'];
export const CHILLIES = ['chillies', 'jalapeños'];

export const MEDITERRANEAN_VEGETABLES = [...PEPPERS, ...TOMATOES, 'courgettes', 'aubergines'];

export const GREEN_VEGETABLES = [
  ...WILTING_LEAVES,
  'peas',
  'broad beans',
  'asparagus',
  'broccoli',
  'courgettes',
  'leeks',
  'kale',
];

export const ROASTING_VEGETABLES = [
  ...ROOTS,
  ...SQUASHES,
  ...MEDITERRANEAN_VEGETABLES,
  'potatoes',
  'beetroot',
  'cauliflower',
  'broccoli',
  'brussels sprouts',
  'fennel',
  'leeks',
  'mushrooms',
  'asparagus',
  'green beans',
];

export const STEWING_VEGETABLES = [
  ...ROOTS,
  ...SQUASHES,
  ...MEDITERRANEAN_VEGETABLES,
  ...WILTING_LEAVES,
  'potatoes',
  'cauliflower',
  'green beans',
  'mushrooms',
  'kale',
  'cabbage',
  'spring greens',
];

export const WOK_VEGETABLES = [
  ...PEPPERS,
  ...CABBAGES,
  ...PODS,
  ...PEAS_AND_CORN,
  ...WILTING_LEAVES,
  'broccoli',
  'carrots',
  'mushrooms',
  'pak choi',
  'bean sprouts',
  'spring onions',
  'edamame',
  'asparagus',
  'courgettes',
  'celery',
  'red cabbage',
  'cauliflower',
];

export const RAW_VEGETABLES = [...PEPPERS, ...TOMATOES, 'cucumber', 'radishes', 'celery'];

export const VEGETABLE_PROFILES = [
  ...defineProfiles({ texture: 'firm' }, [
    [['carrots'], 250, 'Peel and thinly slice the *'],
    [['potatoes', 'sweet potatoes', 'beetroot'], 350, 'Peel and dice the *'],
    [['parsnips', 'swede', 'turnips', 'celeriac', 'kohlrabi'], 300, 'Peel and dice the *'],
    [['butternut squash', 'pumpkin'], 400, 'Peel, deseed and dice the *'],
  ]),
  ...defineProfiles({ texture: 'soft' }, [
    [PEPPERS, 250, 'Deseed and slice the *'],
    [['courgettes', 'mushrooms', 'fennel'], 250, 'Slice the *'],
    [['celery', 'okra'], 180, 'Slice the *'],
    [['leeks'], 250, 'Slice and rinse the *'],
    [['aubergines'], 300, 'Cut the * into small cubes'],
    [['plantains'], 300, 'Peel and slice the *'],
  ]),
  ...defineProfiles({ texture: 'crisp' }, [
    [['broccoli', 'cauliflower'], 300, 'Cut the * into small florets'],
    [['cabbage', 'red cabbage', 'brussels sprouts'], 250, 'Shred the *'],
    [['kale', 'spring greens'], 150, 'Destalk and shred the *'],
    [['green beans', 'asparagus'], 200, 'Trim and halve the *'],
    [['frozen green beans'], 200],
    [['broad beans', 'edamame'], 180, 'Pod the * if needed'],
  ]),
  ...defineProfiles({ texture: 'delicate' }, [
    [['tomatoes'], 250, 'Chop the *'],
    [['cherry tomatoes'], 200, 'Halve the *'],
    [['spinach', 'bean sprouts'], 150, 'Rinse the *'],
    [['chard', 'pak choi'], 200, 'Shred the *'],
    [['mangetout', 'sugar snap peas'], 150, 'Halve the *'],
    [['peas', 'frozen peas'], 180],
    [['frozen spinach'], 180, 'Thaw and squeeze the *'],
    [['sweetcorn'], 180, 'Cut the * off any cobs'],
    [['tinned sweetcorn'], 180, 'Drain the *'],
    [['spring onions'], 60, 'Slice the *'],
    [[...LETTUCES, 'radicchio'], 150, 'Rinse and tear the *'],
    [['salad leaves', 'rocket', 'watercress'], 80, 'Rinse the *'],
  ]),
  ...defineProfiles({}, [
    [ONIONS, 300, 'Finely chop the *'],
    [['garlic', 'ginger', ...CHILLIES], 20, 'Finely chop the *'],
    [['cucumber'], 250, 'Slice the *'],
    [['radishes'], 120, 'Slice the *'],
    [['avocados'], 200, 'Stone, peel and slice the *'],
    [SOFT_HERBS, 40],
    [WOODY_HERBS, 40, 'Finely chop the *'],
    [['olives'], 60, 'Stone and halve the *'],
    [['kimchi', 'sauerkraut'], 100, 'Drain the *'],
    [['capers'], 20, 'Rinse the *'],
  ]),
];
