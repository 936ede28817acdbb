import type { Records } from '../../apps/mobile/src/database/records';
import type { Timestamp } from '../../apps/mobile/src/domain/dates';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import type { ApiFaults } from './api-faults';

/** What the dev panel does, and what browser tests do through `globalThis.devControls`. */
export interface DevControls {
  context: AppContext;
  seedRecords(records: Partial<Records>): Promise<void>;
  loadDemoData(): Promise<void>;
  setApiFaults(faults: ApiFaults): void;
  navigate(url: string): void;
  setTime(now: Timestamp): void;
  advanceDays(dayCount: number): void;
}

declare global {
  var devControls: DevControls;
}
