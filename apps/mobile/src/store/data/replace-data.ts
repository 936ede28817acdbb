import { Mutex } from 'async-mutex';
import type { AppContext } from '../app-context';
import { refreshState } from '../commit';
import { dismissNotice } from '../notices';
import { cancelAllRequests } from '../requests';

const replacementMutex = new Mutex();

/**
 * Runs `replaceData` after cancelling whatever could write the old data back: requests and Undo.
 * One replacement runs at a time, because each deletes the files that its records do not use.
 */
export function runReplacement(
  context: AppContext,
  replaceData: () => Promise<void>,
): Promise<void> {
  return replacementMutex.runExclusive(() => {
    cancelAllRequests(context);
    dismissNotice(context);
    return replaceData();
  });
}

/** Call it after the commit, so that a failed replacement keeps its alerts and timers. */
export async function resetNotifications(context: AppContext): Promise<void> {
  await context.services.notifier.cancelAll();
  // The subscribers may already have scheduled the new data's alerts; this makes them do it again.
  refreshState(context);
}
