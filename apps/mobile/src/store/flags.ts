import type { KeyValueStorage } from '../services/key-value-storage';
import type { AppContext } from './app-context';

/** Facts about this device that are not part of the user's records. */
export type DeviceFlag = 'onboarding_done' | 'upload_notice_seen' | 'exact_alarms_offered';

const STORAGE_KEY = 'device-flags';

export async function loadFlags(storage: KeyValueStorage): Promise<DeviceFlag[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function setFlag({ services, store }: AppContext, flag: DeviceFlag): Promise<void> {
  const flags = [...new Set([...store.getState().flags, flag])];
  store.setState({ flags });
  await services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(flags));
}

export async function clearFlags({ services, store }: AppContext): Promise<void> {
  store.setState({ flags: [] });
  await services.keyValueStorage.removeItem(STORAGE_KEY);
}
