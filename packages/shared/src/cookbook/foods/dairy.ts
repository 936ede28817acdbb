import { defineProfiles } from './define-profiles';

export const MILKS = [
  'milk',
  'oat milk',
  'soya milk',
  'almond milk',
  'rice milk',
  'lactose-free milk',
];
export const CULTURED_MILKS = ['buttermilk', 'kefir'];
export const YOGHURTS = ['yoghurt', 'greek yoghurt'];
export const CREAMS = [
  'cream',
  'single cream',
  'double cream',
  'whipping cream',
  'half and half',
  'crème fraîche',
];
export const SPREADING_CHEESES = ['cream cheese', 'ricotta', 'cottage cheese', 'quark'];

export const GRATING_CHEESES = ['cheddar', 'cheese', 'gruyère', 'emmental', 'gouda'];
export const SAUCE_CHEESES = [...GRATING_CHEESES, 'grated cheese', 'vegan cheese'];
export const MELTING_CHEESES = [...SAUCE_CHEESES, 'mozzarella', 'brie', 'camembert'];
export const SALAD_CHEESES = ['feta', "goat's cheese", 'blue cheese', 'mozzarella'];

export const DAIRY_PROFILES = defineProfiles({}, [
  [[...GRATING_CHEESES, 'vegan cheese'], 80, 'Grate the *'],
  [['parmesan'], 40, 'Grate the *'],
  [['grated cheese', 'cheese slices'], 80],
  [['mozzarella'], 125, 'Tear the *'],
  [['brie', 'camembert'], 100, 'Slice the *'],
  [['feta', "goat's cheese", 'blue cheese'], 80, 'Break up the *'],
]);
