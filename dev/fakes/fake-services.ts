import { randomUUID } from 'node:crypto';
import type { DatabaseDriver } from '../../apps/mobile/src/database/driver';
import type { KeyValueStorage } from '../../apps/mobile/src/services/key-value-storage';
import type { Services } from '../../apps/mobile/src/services/services';
import { createFakeApiClient, type FakeApiClient } from './fake-api-client';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';
import { createFakePhotoStorage, type FakePhotoStorage } from './fake-photo-storage';
import {
  createFakeFileTransfer,
  createFakeTextSharer,
  type FakeFileTransfer,
  type FakeTextSharer,
} from './fake-sharing';
import { createFakeSystemSettings, type FakeSystemSettings } from './fake-system-settings';
import { createFakeWidgetUpdater, type FakeWidgetUpdater } from './fake-widget-updater';
import { openSqlJsDriver } from './sql-js-driver';

/** A simulated phone. It keeps its data when the app is launched on it again. */
export interface FakeServices extends Services {
  databaseDriver: DatabaseDriver;
  clock: FakeClock;
  apiClient: FakeApiClient;
  camera: FakeCamera;
  photoStorage: FakePhotoStorage;
  notifier: FakeNotifier;
  widgetUpdater: FakeWidgetUpdater;
  systemSettings: FakeSystemSettings;
  textSharer: FakeTextSharer;
  fileTransfer: FakeFileTransfer;
}

function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export async function createFakeServices(): Promise<FakeServices> {
  const databaseDriver = await openSqlJsDriver();
  return {
    databaseDriver,
    openDatabaseDriver: async () => databaseDriver,
    createId: () => randomUUID(),
    clock: createFakeClock(),
    keyValueStorage: createFakeKeyValueStorage(),
    apiClient: createFakeApiClient(),
    camera: createFakeCamera(),
    photoPicker: { pickPhotos: async () => ['file:///cache/picked.jpg'] },
    imageEditor: {
      preparePhoto: async (sourceUri) => `${sourceUri}#prepared`,
      cropPhoto: async (sourceUri, { x, y }) => `${sourceUri}#crop-${x}-${y}`,
    },
    photoStorage: createFakePhotoStorage(),
    notifier: createFakeNotifier(),
    widgetUpdater: createFakeWidgetUpdater(),
    systemSettings: createFakeSystemSettings(),
    textSharer: createFakeTextSharer(),
    fileTransfer: createFakeFileTransfer(),
    TimePicker: () => null,
  };
}
