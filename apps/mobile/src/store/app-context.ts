import type { StoreApi } from 'zustand/vanilla';
import type { Connection, Database } from '../database/database';
import type { LocalDate, Moment } from '../domain/dates';
import type { FoodItem } from '../domain/items/food-item';
import type { Profile } from '../domain/profile';
import type { Scan } from '../domain/scan/scan';
import type { Services } from '../services/services';
import type { DeviceFlag } from './flags';
import type { Notice } from './notices';

/** The records that the store mirrors. History stays in SQLite; screens read it with `useQuery`. */
export interface WorkingSet {
  /** Undefined until onboarding is finished. */
  profile: Profile | undefined;
  /** Frozen items included. */
  activeItems: FoodItem[];
  unconfirmedScans: Scan[];
}

export interface AppState extends WorkingSet {
  today: LocalDate;
  timeZone: string;
  /** Increases after each write, on foreground and at midnight. */
  revision: number;
  flags: DeviceFlag[];
  notice: Notice | undefined;
  /** The API requests in flight, by the key that was passed to `runRequest`. */
  requests: ReadonlyMap<string, AbortController>;
}

/** The first parameter of every action. */
export interface AppContext {
  services: Services;
  database: Database;
  store: StoreApi<AppState>;
}

export type Action<Arguments extends unknown[] = [], Result = void> = (
  context: AppContext,
  ...actionArguments: Arguments
) => Promise<Result>;

export type Query<Data> = (connection: Connection, moment: Moment) => Promise<Data>;
