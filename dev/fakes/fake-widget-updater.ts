import type {
  WidgetSnapshot,
  WidgetUpdater,
} from '../../apps/mobile/src/services/widget-updater/widget-updater';

export interface FakeWidgetUpdater extends WidgetUpdater {
  snapshot: WidgetSnapshot | undefined;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  const updater: FakeWidgetUpdater = {
    snapshot: undefined,
    async updateWidget(snapshot) {
      updater.snapshot = snapshot;
    },
  };
  return updater;
}
