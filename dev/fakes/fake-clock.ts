import { createMoment, type Timestamp } from '../../apps/mobile/src/domain/dates';
import type { Clock } from '../../apps/mobile/src/services/clock';
import { DAY_MS, TEST_TIME, TEST_TIME_ZONE } from '../fixtures/time';

export interface FakeClock extends Clock {
  now: Timestamp;
  timeZone: string;
  advanceDays(dayCount: number): void;
}

/** Stands still until a test moves it. */
export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    now: TEST_TIME,
    timeZone: TEST_TIME_ZONE,
    getMoment: () => createMoment(clock.now, clock.timeZone),
    advanceDays(dayCount) {
      clock.now += dayCount * DAY_MS;
    },
  };
  return clock;
}
