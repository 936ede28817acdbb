import { isRunningInExpoGo } from 'expo';
import { createDeviceServices } from '../../apps/mobile/src/services/device-services';
import type { Services } from '../../apps/mobile/src/services/services';
import type { WidgetUpdater } from '../../apps/mobile/src/services/widget-updater/widget-updater';
import { createFakeWidgetUpdater } from '../fakes/fake-widget-updater';

async function loadWidgetUpdater(): Promise<WidgetUpdater> {
  // Expo Go lacks the widgets' native modules, and importing them there throws.
  if (isRunningInExpoGo()) return createFakeWidgetUpdater();
  const widget = await import('../../apps/mobile/src/services/widget-updater/device-widget');
  widget.registerWidget();
  return widget.createWidgetUpdater();
}

/** The production adapters, as far as Expo Go or a development build can run them. */
export async function createPhoneServices(): Promise<Omit<Services, 'clock' | 'apiClient'>> {
  return { ...createDeviceServices(), widgetUpdater: await loadWidgetUpdater() };
}
