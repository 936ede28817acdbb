export { AVOIDABLE_GROUP_NAMES } from './avoidable-groups';
export { deriveDietTags, findRecipeViolations } from './check-recipe';
export { findViolatedDiets, fitsRestrictions } from './check-food';
export { hasUncheckedContent } from './unknown-dishes';
