import { router, type Href } from 'expo-router';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { refreshState } from '../../apps/mobile/src/store/commit';
import type { DevControls } from '../fakes/dev-controls';
import { seedRecords } from '../fixtures/seed-records';
import { DAY_MS } from '../fixtures/time';
import { loadDemoData } from './demo-data';
import type { DevServices } from './dev-services';

export function createDevControls(context: AppContext, services: DevServices): DevControls {
  const { clock, apiClient } = services;
  return {
    context,
    seedRecords: (records) => seedRecords(context, records),
    loadDemoData: () => loadDemoData(context),
    setApiFaults: (faults) => void Object.assign(apiClient.faults, faults),
    navigate: (url) => router.navigate(url as Href),
    setTime(now) {
      clock.offsetMs = now - Date.now();
      refreshState(context);
    },
    advanceDays(dayCount) {
      clock.offsetMs += dayCount * DAY_MS;
      refreshState(context);
    },
  };
}
