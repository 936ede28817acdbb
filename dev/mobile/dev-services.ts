import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createMoment } from '../../apps/mobile/src/domain/dates';
import { createAxiosApiClient } from '../../apps/mobile/src/services/api/axios-api-client';
import { createSystemClock, type Clock } from '../../apps/mobile/src/services/clock';
import type { Services } from '../../apps/mobile/src/services/services';
import { addApiFaults, type FaultyApiClient } from '../fakes/api-faults';

/** The system's time, shifted by `offsetMs`. */
export interface DevClock extends Clock {
  offsetMs: number;
}

export interface DevServices extends Services {
  clock: DevClock;
  apiClient: FaultyApiClient;
}

function createDevClock(): DevClock {
  const systemClock = createSystemClock();
  const clock: DevClock = {
    offsetMs: 0,
    getMoment() {
      const { now, timeZone } = systemClock.getMoment();
      return createMoment(now + clock.offsetMs, timeZone);
    },
  };
  return clock;
}

/** The dev API runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const bundlerUrl = new URL(
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${bundlerUrl.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`
  );
}

export async function createDevServices(): Promise<DevServices> {
  // Imported on demand, because each side has modules that throw when the other loads them.
  const platformServices =
    Platform.OS === 'web'
      ? await (await import('./browser/browser-services')).createBrowserServices()
      : await (await import('./phone-services')).createPhoneServices();
  return {
    ...platformServices,
    clock: createDevClock(),
    apiClient: addApiFaults(createAxiosApiClient(getApiUrl())),
  };
}
