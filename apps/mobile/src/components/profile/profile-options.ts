import type { CookingStyle, Diet } from '@crisper/shared';
import type { ShoppingFrequency } from '../../domain/profile';
import type { OptionDescription } from '../OptionCard';

export const SHOPPING_FREQUENCY_OPTIONS: Record<ShoppingFrequency, OptionDescription> = {
  weekly: { title: 'Weekly', detail: 'One big shop', illustration: 'shopping-cart' },
  twice_weekly: { title: 'Twice weekly', detail: 'A shop and a top-up', illustration: 'basket' },
  ad_hoc: { title: 'Ad hoc', detail: 'Whenever we run out', illustration: 'shopping-bags' },
};

export const DIET_OPTIONS: Record<Diet, OptionDescription> = {
  vegetarian: { title: 'Vegetarian', detail: 'No meat or fish', illustration: 'broccoli' },
  vegan: { title: 'Vegan', detail: 'Nothing from animals', illustration: 'seedling' },
  gluten_free: {
    title: 'Gluten-free',
    detail: 'No wheat, barley or rye',
    illustration: 'sheaf-of-rice',
  },
  dairy_free: { title: 'Dairy-free', detail: 'No milk, butter or cheese', illustration: 'coconut' },
};

export const NO_DIET_OPTION: OptionDescription = {
  title: 'None',
  detail: 'We eat everything',
  illustration: 'fork-and-knife-with-plate',
};

export const COOKING_STYLE_OPTIONS: Record<CookingStyle, OptionDescription> = {
  quick: { title: 'Quick', detail: 'On the table in half an hour', illustration: 'high-voltage' },
  batch: { title: 'Batch', detail: 'Cook once, eat twice', illustration: 'pot-of-food' },
  adventurous: {
    title: 'Adventurous',
    detail: 'New flavours and techniques',
    illustration: 'hot-pepper',
  },
};

export function describeHouseholdSize(householdSize: number): string {
  return householdSize === 1 ? 'Just me' : `${householdSize} people`;
}
