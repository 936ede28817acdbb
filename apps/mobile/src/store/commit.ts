import isDeepEqual from 'fast-deep-equal';
import type { Connection } from '../database/database';
import { listActiveItems } from '../database/repositories/items';
import { findProfile } from '../database/repositories/profiles';
import { listUnconfirmedScans } from '../database/repositories/scans';
import type { Moment } from '../domain/dates';
import type { AppContext, WorkingSet } from './app-context';

export async function loadWorkingSet(connection: Connection): Promise<WorkingSet> {
  return {
    profile: await findProfile(connection),
    activeItems: await listActiveItems(connection),
    unconfirmedScans: await listUnconfirmedScans(connection),
  };
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return isDeepEqual(previous, next) ? (previous as Value) : next;
}

/** Unchanged records keep their identity, so that their rows do not render again. */
function reuseRecords<Row extends { id: string }>(previous: Row[], next: Row[]): Row[] {
  const previousById = new Map(previous.map((row) => [row.id, row]));
  return reuseIfEqual(
    previous,
    next.map((row) => reuseIfEqual(previousById.get(row.id), row)),
  );
}

/** Runs `work` in one transaction and, when that succeeds, brings the store up to date. */
export async function commit<Result>(
  { services, database, store }: AppContext,
  work: (connection: Connection, moment: Moment) => Promise<Result>,
): Promise<Result> {
  const moment = services.clock.getMoment();
  const { result, workingSet } = await database.write(async (connection) => ({
    result: await work(connection, moment),
    workingSet: await loadWorkingSet(connection),
  }));
  store.setState((state) => ({
    profile: reuseIfEqual(state.profile, workingSet.profile),
    activeItems: reuseRecords(state.activeItems, workingSet.activeItems),
    unconfirmedScans: reuseRecords(state.unconfirmedScans, workingSet.unconfirmedScans),
    today: moment.today,
    timeZone: moment.timeZone,
    revision: state.revision + 1,
  }));
  return result;
}

/** Reads the clock again, and makes every query and subscriber run again. */
export function refreshState({ services, store }: AppContext): void {
  const { today, timeZone } = services.clock.getMoment();
  store.setState((state) => ({ today, timeZone, revision: state.revision + 1 }));
}

/** Calls `listener` after each write, on foreground and at midnight. Returns the unsubscriber. */
export function subscribeToRevisions({ store }: AppContext, listener: () => void): () => void {
  return store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) listener();
  });
}
