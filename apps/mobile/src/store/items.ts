import { getDefaultDays, resolveFoodCategory } from '@crisper/shared';
import {
  findItem,
  insertItem,
  reactivateItems,
  resolveActiveItems,
  updateItem,
} from '../database/repositories/items';
import { addCalendarDays, type Moment } from '../domain/dates';
import { createItem } from '../domain/items/create-item';
import { getDaysLeft } from '../domain/items/expiry';
import {
  isFrozen,
  REACTIVATION_CHANGES,
  type FoodItem,
  type ResolvedStatus,
} from '../domain/items/food-item';
import { canFreeze, getFreezeChanges, getThawChanges } from '../domain/items/freezer';
import { getRenameChanges } from '../domain/items/rename';
import { capitalize, describeItems, formatDaysLeft } from '../domain/wording';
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
    message: `${capitalize(name)} added, with ${formatDaysLeft(initialDaysLeft)}`,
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
  if (resolvedItems.length === 0) return;

  const resolvedIds = resolvedItems.map((item) => item.id);
  showNotice(context, {
    message: `${describeItems(resolvedItems)} ${RESOLUTION_PHRASES[status]}`,
    undo: () => commit(context, (connection) => reactivateItems(connection, resolvedIds)),
  });
}

/**
 * Changes an item, and offers an Undo that restores only the changed fields. Nothing happens
 * when `getChanges` returns undefined or changes no value, as on the second tap of a double tap.
 */
async function changeItem(
  context: AppContext,
  itemId: string,
  getChanges: (item: FoodItem, moment: Moment) => Partial<FoodItem> | undefined,
  getMessage: (name: string, daysLeftText: string) => string,
): Promise<void> {
  const change = await commit(context, async (connection, moment) => {
    const item = await findItem(connection, itemId);
    if (!item) return undefined;
    const changedItem = { ...item, ...getChanges(item, moment) };
    const previousFields = Object.entries(item).filter(
      ([key, value]) => value !== changedItem[key as keyof FoodItem],
    );
    if (previousFields.length === 0) return undefined;

    await updateItem(connection, itemId, changedItem);
    const daysLeftText = formatDaysLeft(getDaysLeft(changedItem, moment.today));
    return { previousFields, message: getMessage(capitalize(changedItem.name), daysLeftText) };
  });
  if (!change) return;

  const previousValues = Object.fromEntries(change.previousFields);
  showNotice(context, {
    message: change.message,
    undo: () => commit(context, (connection) => updateItem(connection, itemId, previousValues)),
  });
}

/** Undo restores the original outcome and its date, and so the streak and the FreshScore. */
export function putBackItem(context: AppContext, itemId: string): Promise<void> {
  return changeItem(
    context,
    itemId,
    () => REACTIVATION_CHANGES,
    (name) => `${name} put back`,
  );
}

export function setDaysLeft(context: AppContext, itemId: string, daysLeft: number): Promise<void> {
  return changeItem(
    context,
    itemId,
    (_item, { today }) => ({ estimatedExpiry: addCalendarDays(today, daysLeft), userEdited: true }),
    (name, daysLeftText) => `${name} set to ${daysLeftText}`,
  );
}

export function renameItem(context: AppContext, itemId: string, newName: string): Promise<void> {
  return changeItem(
    context,
    itemId,
    (item, { timeZone }) => getRenameChanges(item, newName, timeZone),
    (name, daysLeftText) => `Renamed to ${name}, with ${daysLeftText}`,
  );
}

export function freezeItem(context: AppContext, itemId: string): Promise<void> {
  return changeItem(
    context,
    itemId,
    (item, moment) => (canFreeze(item, moment.today) ? getFreezeChanges(item, moment) : undefined),
    (name) => `${name} moved to the freezer`,
  );
}

export function thawItem(context: AppContext, itemId: string, daysLeft: number): Promise<void> {
  return changeItem(
    context,
    itemId,
    (item, moment) => (isFrozen(item) ? getThawChanges(daysLeft, moment) : undefined),
    (name, daysLeftText) => `${name} moved to the fridge, with ${daysLeftText}`,
  );
}
