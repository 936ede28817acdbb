import type { SystemSettings } from '../../apps/mobile/src/services/system-settings/system-settings';

export interface FakeSystemSettings extends SystemSettings {
  openedPages: ('app' | 'exact_alarms')[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: FakeSystemSettings['openedPages'] = [];
  return {
    openedPages,
    hasExactAlarmSetting: false,
    openAppSettings: async () => void openedPages.push('app'),
    openExactAlarmSettings: async () => void openedPages.push('exact_alarms'),
  };
}
