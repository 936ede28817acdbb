import type { Diet, DietaryRestrictions } from '../contracts/recipes';
import { createExclusions, findExcludedTerms } from './exclusions';
import { findMentions } from './find-mentions';
import { tokenizeText } from './tokenize';

/** Returns false when `foodName` breaks a diet, is avoided, or is not a food at all. */
export function fitsRestrictions(foodName: string, restrictions: DietaryRestrictions): boolean {
  const tokens = tokenizeText(foodName);
  const exclusions = createExclusions(restrictions);
  return findExcludedTerms(tokens, findMentions(tokens), exclusions).length === 0;
}

/** Returns those of `diets` that `ingredientName` breaks. A non-food breaks all of them. */
export function findViolatedDiets(ingredientName: string, diets: Diet[]): Diet[] {
  return diets.filter((diet) => !fitsRestrictions(ingredientName, { diets: [diet] }));
}
