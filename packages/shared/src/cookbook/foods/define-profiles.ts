import type { CookingProfile } from '../types';

type ProfileRow = [names: string[], grams: number, prep?: string, minutes?: number];

/** Expands `rows` to one profile per name, each with the fields of `sharedFields`. */
export function defineProfiles(
  sharedFields: CookingProfile,
  rows: ProfileRow[],
): [name: string, profile: CookingProfile][] {
  return rows.flatMap(([names, grams, prep, minutes]) =>
    names.map((name): [string, CookingProfile] => [
      name,
      { ...sharedFields, grams, prep, minutes },
    ]),
  );
}
