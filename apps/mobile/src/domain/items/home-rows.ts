import type { LocalDate } from '../dates';
import { getDaysLeft, getItemGroup, sortByUrgency, URGENCY_GROUPS, type ItemGroup } from './expiry';
import type { FoodItem } from './food-item';

export type GroupedItems = Record<ItemGroup, FoodItem[]>;

export type HomeRow =
  | { type: 'title'; key: string; group: ItemGroup; itemIds: string[] }
  | {
      type: 'item';
      key: string;
      group: ItemGroup;
      item: FoodItem;
      daysLeft: number;
      isFirst: boolean;
      isLast: boolean;
    };

const ITEM_GROUPS: ItemGroup[] = [...URGENCY_GROUPS, 'frozen'];

/** Each group is sorted by urgency. */
export function groupItems(items: FoodItem[], today: LocalDate): GroupedItems {
  const groupedItems: GroupedItems = { use_today: [], use_soon: [], fresh: [], frozen: [] };
  for (const item of sortByUrgency(items, today)) {
    groupedItems[getItemGroup(item, today)].push(item);
  }
  return groupedItems;
}

/** Flattens the groups that have items into the rows of one list. */
export function createHomeRows(groupedItems: GroupedItems, today: LocalDate): HomeRow[] {
  return ITEM_GROUPS.flatMap((group): HomeRow[] => {
    const items = groupedItems[group];
    if (items.length === 0) return [];
    return [
      { type: 'title', key: group, group, itemIds: items.map((item) => item.id) },
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        group,
        item,
        daysLeft: getDaysLeft(item, today),
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ];
  });
}
