export { FOOD_CATALOG } from './food-catalog';
export { resolveFoodCategory } from './food-category';
export * from './food-illustration';
export { findCatalogEntry, findHeadNounEntry, normalizeFoodName } from './food-names';
export { getFoodIllustration } from './get-food-illustration';
export { sanitizeDetectedItems } from './sanitize-detected-items';
export { getDefaultDays } from './storage-days';
export { foldText, singularizeWord, tokenizeFoodText } from './text';
export * from './types';
