import { createStore } from 'zustand/vanilla';
import { openDatabase } from '../database/database';
import type { Services } from '../services/services';
import type { AppContext, AppState } from './app-context';
import { loadWorkingSet } from './commit';
import { loadFlags } from './flags';
import { deleteOrphanFiles } from './photo-files';

export async function createAppContext(services: Services): Promise<AppContext> {
  const database = await openDatabase(await services.openDatabaseDriver());
  const { today, timeZone } = services.clock.getMoment();
  const initialState: AppState = {
    ...(await database.read(loadWorkingSet)),
    today,
    timeZone,
    revision: 0,
    flags: await loadFlags(services.keyValueStorage),
    notice: undefined,
    requests: new Map(),
  };
  const context = { services, database, store: createStore(() => initialState) };
  // Cleanup must not prevent a launch; the next launch repeats it.
  await deleteOrphanFiles(context).catch(() => undefined);
  return context;
}
