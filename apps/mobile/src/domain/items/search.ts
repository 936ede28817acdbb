import { foldText, normalizeFoodName } from '@crisper/shared';
import type { FoodItem } from './food-item';

/** Matches part of a name, whatever its case and accents, and synonyms such as zucchini. */
export function searchItems(items: FoodItem[], searchText: string): FoodItem[] {
  if (searchText.trim() === '') return items;
  const foldedText = foldText(searchText);
  const normalizedText = normalizeFoodName(searchText);
  return items.filter(
    (item) =>
      item.normalizedName.includes(normalizedText) ||
      (foldedText !== '' && foldText(item.name).includes(foldedText)),
  );
}
