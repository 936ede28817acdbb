import type { Connection } from '../database/database';
import { findItem, listItemsResolvedSince, listObservations } from '../database/repositories/items';
import type { Moment } from '../domain/dates';
import { getHistoryStart, type FoodItem, type ItemObservation } from '../domain/items/food-item';

export interface ItemDetails {
  item: FoodItem;
  /** Oldest first. */
  observations: ItemObservation[];
}

/** Returns null for an unknown `itemId`. */
export async function loadItemDetails(
  connection: Connection,
  itemId: string,
): Promise<ItemDetails | null> {
  const item = await findItem(connection, itemId);
  return item ? { item, observations: await listObservations(connection, itemId) } : null;
}

export function loadHistory(connection: Connection, moment: Moment): Promise<FoodItem[]> {
  return listItemsResolvedSince(connection, getHistoryStart(moment));
}
