import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import {
  getWidgetContent,
  WIDGET_NAME,
  type WidgetContent,
} from '../../domain/widget/widget-content';
import type { WidgetSnapshot } from '../../domain/widget/widget-snapshot';
import { darkColors, lightColors } from '../../theme/colors';
import { AndroidWidget, type WidgetSize } from '../../widgets/AndroidWidget';
import { createSystemClock } from '../clock';
import type { WidgetUpdater } from './widget-updater';

const SNAPSHOT_KEY = 'widget-snapshot';

function renderBothThemes(content: WidgetContent, size: WidgetSize): WidgetRepresentation {
  return {
    light: <AndroidWidget content={content} colors={lightColors} size={size} />,
    dark: <AndroidWidget content={content} colors={darkColors} size={size} />,
  };
}

/**
 * Call it from the entry file. Android runs the handler without the app's screens or database: when
 * the widget is added or resized, and every 30 minutes.
 */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot: WidgetSnapshot = JSON.parse((await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? '[]');
    const { today } = createSystemClock().getMoment();
    renderWidget(renderBothThemes(getWidgetContent(snapshot, today), widgetInfo));
  });
}

export function createWidgetUpdater(): WidgetUpdater {
  return {
    async updateWidget(snapshot, { today }) {
      await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => renderBothThemes(getWidgetContent(snapshot, today), size),
      });
    },
  };
}
