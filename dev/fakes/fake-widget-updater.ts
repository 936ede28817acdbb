import {
  getWidgetContent,
  type WidgetContent,
} from '../../apps/mobile/src/domain/widget/widget-content';
import type { WidgetSnapshot } from '../../apps/mobile/src/domain/widget/widget-snapshot';
import type { WidgetUpdater } from '../../apps/mobile/src/services/widget-updater/widget-updater';

export interface FakeWidgetUpdater extends WidgetUpdater {
  snapshot: WidgetSnapshot | undefined;
  /** What the widget showed after the last update. */
  content: WidgetContent | undefined;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  const updater: FakeWidgetUpdater = {
    snapshot: undefined,
    content: undefined,
    async updateWidget(snapshot, { today }) {
      updater.snapshot = snapshot;
      updater.content = getWidgetContent(snapshot, today);
    },
  };
  return updater;
}
