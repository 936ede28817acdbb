import type { DatabaseDriver } from '../database/driver';
import type { ApiClient } from './api/api-client';
import type { Camera } from './camera/camera';
import type { Clock } from './clock';
import type { ImageEditor } from './images/image-editor';
import type { PhotoPicker } from './images/photo-picker';
import type { PhotoStorage } from './images/photo-storage';
import type { KeyValueStorage } from './key-value-storage';
import type { Notifier } from './notifier/notifier';
import type { FileTransfer, TextSharer } from './sharing/sharing';
import type { SystemSettings } from './system-settings/system-settings';
import type { TimePickerComponent } from './time-picker/time-picker';
import type { WidgetUpdater } from './widget-updater/widget-updater';

/** Everything that the app needs from the device. An entry point passes adapters or fakes. */
export interface Services {
  openDatabaseDriver(): Promise<DatabaseDriver>;
  createId(): string;
  clock: Clock;
  keyValueStorage: KeyValueStorage;
  apiClient: ApiClient;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageEditor: ImageEditor;
  photoStorage: PhotoStorage;
  notifier: Notifier;
  widgetUpdater: WidgetUpdater;
  systemSettings: SystemSettings;
  textSharer: TextSharer;
  fileTransfer: FileTransfer;
  TimePicker: TimePickerComponent;
}
