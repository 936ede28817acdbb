import { normalizeTemplateName } from './food-names';
import type { FilledSlot, FilledTemplate, Food, IngredientSlot, RecipeTemplate } from './types';

function acceptsItem({ slot, foods }: FilledSlot, item: Food): boolean {
  return (
    foods.length < (slot.maxCount ?? 1) &&
    slot.accepts.some((name) => normalizeTemplateName(name) === item.normalizedName)
  );
}

/** A required slot whose defaults are all excluded falls back to any other food that it accepts. */
function listPantryNames({ defaults, accepts, isOptional }: IngredientSlot): readonly string[] {
  return isOptional || defaults.length === 0 ? defaults : [...defaults, ...accepts];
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
  const isUnused = (name: string): boolean =>
    filledSlots.every(({ foods }) =>
      foods.every((food) => food.normalizedName !== normalizeTemplateName(name)),
    );

  for (const item of items) {
    filledSlots.find((filledSlot) => acceptsItem(filledSlot, item))?.foods.push(item);
  }

  for (const { slot, foods } of filledSlots) {
    if (foods.length > 0) continue;
    const name = listPantryNames(slot).find((option) => isUnused(option) && isAllowed(option));
    if (name !== undefined) foods.push({ name, normalizedName: normalizeTemplateName(name) });
    else if (!slot.isOptional) return undefined;
  }

  return { template, slots };
}
