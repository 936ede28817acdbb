import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './src/root/AppRoot';
import { createAxiosApiClient } from './src/services/api/axios-api-client';
import { createDeviceServices } from './src/services/device-services';
import type { Services } from './src/services/services';
import { createWidgetUpdater, registerWidget } from './src/services/widget-updater/device-widget';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set. Build with the API's HTTPS address.");

const services: Services = {
  ...createDeviceServices(),
  apiClient: createAxiosApiClient(apiUrl),
  widgetUpdater: createWidgetUpdater(),
};

registerWidget();
registerRootComponent(() => createElement(AppRoot, { services }));
