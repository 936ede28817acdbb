import type { FoodItem } from '../../domain/items/food-item';

export type WidgetSnapshot = Pick<FoodItem, 'id' | 'name' | 'estimatedExpiry' | 'freshnessScore'>[];

export interface WidgetUpdater {
  updateWidget(snapshot: WidgetSnapshot): Promise<void>;
}
