import { getDefaultDays, normalizeFoodName, resolveFoodCategory } from '@crisper/shared';
import {
  findItem,
  insertItem,
  reactivateItems,
  resolveActiveItems,
  updateItem,
} from '../database/repositories/items';
import { addCalendarDays } from '../domain/dates';
import { createItem } from '../domain/items/create-item';
import type { FoodItem, ResolvedStatus } from '../domain/items/food-item';
import { canFreeze, getFreezeChanges } from '../domain/items/freezer';
import { capitalize, formatCount } from '../domain/wording';
import type { AppContext } from './app-context';
import { commit } from './commit';
import { showNotice } from './notices';

const RESOLUTION_PHRASES: Record<ResolvedStatus, string> = {
  used: 'marked as used',
  discarded: 'marked as discarded',
  deleted: 'deleted',
};

/** Null `days` takes the food's usual duration. A second call with the same `id` adds nothing. */
export async function addItem(
  context: AppContext,
  id: string,
  name: string,
  days: number | null,
): Promise<void> {
  const category = resolveFoodCategory(name);
  const initialDaysLeft = days ?? getDefaultDays(name, category);
  const fields = { id, name, category, initialDaysLeft, userEdited: days !== null };
  await commit(context, (connection, { now, today }) =>
    insertItem(connection, createItem(fields, now, today)),
  );
  showNotice(context, {
    message: `${capitalize(name)} added, with ${formatCount(initialDaysLeft, 'day')} left`,
  });
}

/** Marks items as used, discarded or deleted, and offers Undo. */
export async function resolveItems(
  context: AppContext,
  itemIds: string[],
  status: ResolvedStatus,
): Promise<void> {
  const resolvedItems = await commit(context, (connection, { now }) =>
    resolveActiveItems(connection, itemIds, { status, resolvedAt: now }),
  );
  const [firstItem] = resolvedItems;
  if (!firstItem) return;

  const resolvedIds = resolvedItems.map((item) => item.id);
  const subject =
    resolvedIds.length === 1 ? capitalize(firstItem.name) : formatCount(resolvedIds.length, 'item');
  showNotice(context, {
    message: `${subject} ${RESOLUTION_PHRASES[status]}`,
    undo: () => commit(context, (connection) => reactivateItems(connection, resolvedIds)),
  });
}

export async function putBackItem(context: AppContext, item: FoodItem): Promise<void> {
  await commit(context, (connection) => reactivateItems(connection, [item.id]));
  showNotice(context, { message: `${capitalize(item.name)} put back` });
}

export function setDaysLeft(context: AppContext, itemId: string, daysLeft: number): Promise<void> {
  return commit(context, (connection, { today }) =>
    updateItem(connection, itemId, {
      estimatedExpiry: addCalendarDays(today, daysLeft),
      userEdited: true,
    }),
  );
}

export function renameItem(context: AppContext, item: FoodItem, name: string): Promise<void> {
  return commit(context, (connection) =>
    updateItem(connection, item.id, {
      name,
      normalizedName: normalizeFoodName(name),
      category: resolveFoodCategory(name, item.category),
    }),
  );
}

export async function freezeItem(context: AppContext, itemId: string): Promise<void> {
  const itemBeforeFreezing = await commit(context, async (connection, moment) => {
    const item = await findItem(connection, itemId);
    if (!item || !canFreeze(item, moment.today)) return undefined;
    await updateItem(connection, itemId, getFreezeChanges(item, moment));
    return item;
  });
  if (!itemBeforeFreezing) return;

  const { name, estimatedExpiry } = itemBeforeFreezing;
  showNotice(context, {
    message: `${capitalize(name)} moved to the freezer`,
    undo: () =>
      commit(context, (connection) =>
        updateItem(connection, itemId, { frozenAt: null, estimatedExpiry }),
      ),
  });
}

export function thawItem(context: AppContext, itemId: string, daysLeft: number): Promise<void> {
  return commit(context, (connection, { now, today }) =>
    updateItem(connection, itemId, {
      frozenAt: null,
      // The scans taken while it was frozen must not count as having missed it.
      lastSeenAt: now,
      estimatedExpiry: addCalendarDays(today, daysLeft),
      userEdited: true,
    }),
  );
}
