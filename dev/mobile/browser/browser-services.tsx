import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openExpoSqliteDriver } from '../../../apps/mobile/src/database/expo-sqlite-driver';
import type { CameraPreviewProps } from '../../../apps/mobile/src/services/camera/camera';
import { createExpoImageEditor } from '../../../apps/mobile/src/services/images/expo-image-editor';
import { createExpoPhotoPicker } from '../../../apps/mobile/src/services/images/expo-photo-picker';
import type { Services } from '../../../apps/mobile/src/services/services';
import { useFakeCapture } from '../../fakes/fake-camera';
import { createFakeNotifier } from '../../fakes/fake-notifier';
import { createFakePermission } from '../../fakes/fake-permission';
import { createFakeSystemSettings } from '../../fakes/fake-system-settings';
import { createFakeWidgetUpdater } from '../../fakes/fake-widget-updater';
import { loadDemoPhotoUri } from '../demo-photo';
import { openBrowserPhotoStorage } from './browser-photo-storage';
import { createBrowserFileTransfer, createBrowserTextSharer } from './browser-sharing';
import { BrowserTimePicker } from './BrowserTimePicker';
import { treatMouseDragsAsSwipes } from './mouse-drags';

/** The adapters that work in a browser, and fakes for the rest. */
export async function createBrowserServices(): Promise<Omit<Services, 'clock' | 'apiClient'>> {
  treatMouseDragsAsSwipes();
  const demoPhotoUri = await loadDemoPhotoUri();

  function DemoFridgePreview(props: CameraPreviewProps): ReactNode {
    useFakeCapture(props, demoPhotoUri);
    return <Image source={demoPhotoUri} style={StyleSheet.absoluteFill} />;
  }

  return {
    openDatabaseDriver: openExpoSqliteDriver,
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    camera: { ...createFakePermission('granted'), Preview: DemoFridgePreview },
    photoPicker: createExpoPhotoPicker(),
    imageEditor: createExpoImageEditor(),
    photoStorage: await openBrowserPhotoStorage(),
    notifier: createFakeNotifier(),
    widgetUpdater: createFakeWidgetUpdater(),
    systemSettings: createFakeSystemSettings(),
    textSharer: createBrowserTextSharer(),
    fileTransfer: createBrowserFileTransfer(),
    TimePicker: BrowserTimePicker,
  };
}
