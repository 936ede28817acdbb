import { MAX_AVOIDED_INGREDIENT_COUNT, normalizeFoodName } from '@crisper/shared';
import * as z from 'zod';
import { nameInputSchema } from './items/item-input';
import { capitalize } from './wording';

export const AVOIDED_LIMIT_MESSAGE = `You can avoid up to ${MAX_AVOIDED_INGREDIENT_COUNT} ingredients. Remove one first.`;

/** "olives, blue cheese" is two names: as one name it would match no ingredient. */
function splitNames(text: string): string[] {
  return text
    .split(/[,;，、]/)
    .map((name) => capitalize(name.trim()))
    .filter(Boolean);
}

/** Names as the user types them. A name's error is the error of the whole field. */
export const avoidedNamesInputSchema = z.string().transform((text, context) => {
  const { data: names, error } = z.array(nameInputSchema).safeParse(splitNames(text));
  for (const { message } of error?.issues ?? []) context.addIssue(message);
  return names ?? z.NEVER;
});

export function includesIngredient(names: string[], name: string): boolean {
  return names.some((otherName) => normalizeFoodName(otherName) === normalizeFoodName(name));
}

/** Skips the names that are already listed. Returns undefined when the list would be too long. */
export function addIngredients(names: string[], addedNames: string[]): string[] | undefined {
  const result = [...names];
  for (const name of addedNames) {
    if (!includesIngredient(result, name)) result.push(name);
  }
  return result.length > MAX_AVOIDED_INGREDIENT_COUNT ? undefined : result;
}

export function removeIngredient(names: string[], removedName: string): string[] {
  return names.filter((name) => !includesIngredient([removedName], name));
}
