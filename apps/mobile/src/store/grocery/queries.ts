import type { Connection } from '../../database/database';
import { listEntries } from '../../database/repositories/grocery-entries';
import { findProfile } from '../../database/repositories/profiles';
import { listCheckedOffNames } from '../../database/repositories/purchases';
import {
  listScannedNames,
  listStapleHistories,
  listStockUnits,
} from '../../database/repositories/staples';
import type { Moment } from '../../domain/dates';
import type { KnownName } from '../../domain/grocery/completions';
import { buildGroceryList, type GroceryList } from '../../domain/grocery/grocery-list';
import { MIN_STAPLE_SCAN_COUNT } from '../../domain/grocery/staple';
import { computeSuggestions } from '../../domain/grocery/suggestions';
import { DEFAULT_SETUP_ANSWERS } from '../../domain/profile';

const PAST_NAME_LIMIT = 500;

export async function loadGroceryList(
  connection: Connection,
  moment: Moment,
): Promise<GroceryList> {
  const { shoppingFrequency } = (await findProfile(connection)) ?? DEFAULT_SETUP_ANSWERS;
  const entries = await listEntries(connection);
  const staples = await listStapleHistories(connection);
  const stockUnits = await listStockUnits(connection);
  const suggested = computeSuggestions({ staples, stockUnits, entries, shoppingFrequency }, moment);
  return buildGroceryList(entries, suggested);
}

/** The names that scans have seen, then those that were checked off. */
export async function loadPastNames(connection: Connection): Promise<KnownName[]> {
  const scannedNames = await listScannedNames(connection, PAST_NAME_LIMIT);
  const checkedOffNames = new Set(await listCheckedOffNames(connection, PAST_NAME_LIMIT));
  return [
    ...scannedNames.map(({ name, timesSeen }) => ({
      name,
      isStaple: timesSeen >= MIN_STAPLE_SCAN_COUNT,
    })),
    ...[...checkedOffNames].map((name) => ({ name, isStaple: false })),
  ];
}
