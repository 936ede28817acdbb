// The iOS adapter; Metro selects device-widget.android.tsx on Android. Expo Go supports neither.
import { createWidget } from 'expo-widgets';
import { getWidgetTimeline, WIDGET_NAME } from '../../domain/widget/widget-content';
import { getIosWidgetProps, IosWidget } from '../../widgets/IosWidget';
import type { WidgetUpdater } from './widget-updater';

export function registerWidget(): void {
  // The iOS widget runs in its own extension and never starts the app's JavaScript.
}

export function createWidgetUpdater(): WidgetUpdater {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async updateWidget(snapshot, moment) {
      widget.updateTimeline(
        getWidgetTimeline(snapshot, moment).map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: getIosWidgetProps(content),
        })),
      );
    },
  };
}
