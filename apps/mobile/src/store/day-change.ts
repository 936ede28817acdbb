import { addCalendarDays, getStartOfDay } from '../domain/dates';
import type { AppContext } from './app-context';
import { refreshState } from './commit';
import { deleteExpiredCrops } from './photo-files';

/** Refreshes the state at each midnight and deletes expired crops daily. Returns the stopper. */
export function watchDayChanges(context: AppContext): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  // Timers do not count the time that the phone sleeps, so each revision sets this one again.
  function scheduleMidnightRefresh(): void {
    const { now, today, timeZone } = context.services.clock.getMoment();
    const nextMidnight = getStartOfDay(addCalendarDays(today, 1), timeZone);
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => refreshState(context), nextMidnight - now);
  }

  function cleanUpCrops(): void {
    // The next day repeats a failed cleanup, and the user can do nothing about it.
    deleteExpiredCrops(context).catch(() => undefined);
  }

  scheduleMidnightRefresh();
  cleanUpCrops();
  const unsubscribe = context.store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) scheduleMidnightRefresh();
    if (state.today !== previousState.today) cleanUpCrops();
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
