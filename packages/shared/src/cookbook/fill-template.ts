import { normalizeTemplateName, shortenName } from './food-names';
import type { FilledSlot, FilledTemplate, Food, IngredientSlot, RecipeTemplate } from './types';

const acceptedNamesBySlot = new WeakMap<IngredientSlot, Set<string>>();

function acceptsItem({ slot, foods }: FilledSlot, item: Food): boolean {
  const acceptedNames =
    acceptedNamesBySlot.get(slot) ?? new Set(slot.accepts.map(normalizeTemplateName));
  acceptedNamesBySlot.set(slot, acceptedNames);
  return foods.length < (slot.maxCount ?? 1) && acceptedNames.has(item.normalizedName);
}

/**
 * Puts each of `items` into the first slot that accepts it, and pantry foods into the remaining
 * slots. Returns undefined when a required slot stays empty.
 */
export function fillTemplate(
  template: RecipeTemplate,
  items: Food[],
  isAllowed: (name: string) => boolean,
): FilledTemplate | undefined {
  const slots: Record<string, FilledSlot> = Object.fromEntries(
    Object.entries(template.slots).map(([key, slot]) => [key, { slot, foods: [] }]),
  );
  const filledSlots = Object.values(slots);
  const usedNames = new Set<string>();

  function addFood(foods: Food[], food: Food): void {
    foods.push(food);
    usedNames.add(food.normalizedName);
  }

  function addPantryFoods(foods: Food[], names: readonly string[], targetCount: number): void {
    for (const name of names) {
      if (foods.length >= targetCount) return;
      // "Frozen peas" would repeat the user's own peas.
      const isUsed = [name, shortenName(name)].some((form) =>
        usedNames.has(normalizeTemplateName(form)),
      );
      if (!isUsed && isAllowed(name))
        addFood(foods, { name, normalizedName: normalizeTemplateName(name) });
    }
  }

  for (const item of items) {
    const filledSlot = filledSlots.find((candidate) => acceptsItem(candidate, item));
    if (filledSlot) addFood(filledSlot.foods, item);
  }

  for (const { slot, foods } of filledSlots) {
    addPantryFoods(foods, slot.defaults, slot.minCount ?? 1);
    if (slot.isOptional) continue;
    // When all of its defaults are excluded, any other food that the slot accepts will do.
    if (slot.defaults.length > 0) addPantryFoods(foods, slot.accepts, 1);
    if (foods.length === 0) return undefined;
  }

  return { template, slots };
}
