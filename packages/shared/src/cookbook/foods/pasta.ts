import { defineProfiles } from './define-profiles';

export const PASTA_PROFILES = defineProfiles({}, [
  [['dried pasta'], 180, undefined, 10],
  [['gluten-free pasta'], 180, undefined, 9],
  [['fresh pasta'], 250, undefined, 3],
]);
