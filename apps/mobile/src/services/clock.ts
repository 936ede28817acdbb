import { createMoment, type Moment } from '../domain/dates';

export interface Clock {
  getMoment(): Moment;
}

export function createSystemClock(): Clock {
  return {
    // Hermes caches the zone of `Date` until restart, so it is read from `Intl` on every call.
    getMoment: () => createMoment(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone),
  };
}
