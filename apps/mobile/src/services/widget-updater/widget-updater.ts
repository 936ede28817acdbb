import type { Moment } from '../../domain/dates';
import type { WidgetSnapshot } from '../../domain/widget/widget-snapshot';

export interface WidgetUpdater {
  /** Replaces all that the widget stores. The widget then counts the days down without the app. */
  updateWidget(snapshot: WidgetSnapshot, moment: Moment): Promise<void>;
}
