import type { GroceryAisle } from '@crisper/shared';
import type { GroceryEntry } from '../../domain/grocery/grocery-entry';
import type { AisleEntry, GroceryList } from '../../domain/grocery/grocery-list';
import type { Suggestion } from '../../domain/grocery/suggestions';

/** A shorter list is read at a glance, and aisle labels would double its height. */
const MIN_LABELLED_ENTRY_COUNT = 6;

export type SectionName = keyof GroceryList;

export type RowContent =
  | { type: 'aisle'; key: string; aisle: GroceryAisle }
  | { type: 'entry'; key: string; entry: GroceryEntry }
  | { type: 'suggestion'; key: string; suggestion: Suggestion }
  | { type: 'nothing_to_buy'; key: string };

export type GroceryRow =
  | { type: 'title'; key: string; section: SectionName }
  | (RowContent & { isFirst: boolean; isLast: boolean });

function createEntryRow(entry: GroceryEntry): RowContent {
  return { type: 'entry', key: `${entry.state}-${entry.id}`, entry };
}

function buildToBuyRows(toBuy: AisleEntry[]): RowContent[] {
  if (toBuy.length === 0) return [{ type: 'nothing_to_buy', key: 'nothing_to_buy' }];
  if (toBuy.length < MIN_LABELLED_ENTRY_COUNT) return toBuy.map(createEntryRow);
  return toBuy.flatMap((entry, index) => {
    const { aisle } = entry;
    const row = createEntryRow(entry);
    return aisle === toBuy[index - 1]?.aisle ? [row] : [{ type: 'aisle', key: aisle, aisle }, row];
  });
}

function buildSection(section: SectionName, contents: RowContent[]): GroceryRow[] {
  if (contents.length === 0) return [];
  return [
    { type: 'title', key: section, section },
    ...contents.map((content, index) => ({
      ...content,
      isFirst: index === 0,
      isLast: index === contents.length - 1,
    })),
  ];
}

/** Flattens the three sections for FlashList. An empty list has no rows. */
export function buildRows({ toBuy, suggested, bought }: GroceryList): GroceryRow[] {
  if (toBuy.length + suggested.length + bought.length === 0) return [];
  const suggestionRows = suggested.map((suggestion): RowContent => ({
    type: 'suggestion',
    key: `suggestion-${suggestion.normalizedName}`,
    suggestion,
  }));
  return [
    ...buildSection('toBuy', buildToBuyRows(toBuy)),
    ...buildSection('suggested', suggestionRows),
    ...buildSection('bought', bought.map(createEntryRow)),
  ];
}
