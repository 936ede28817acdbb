import isDeepEqual from 'fast-deep-equal';
import { createWidgetSnapshot } from '../../domain/widget/widget-snapshot';
import type { AppContext } from '../app-context';
import { subscribeToRevisions } from '../commit';
import { reconcileAlerts } from './reconcile-alerts';

interface DeviceSync {
  /**
   * Makes the next revision schedule every alert again. Android can drop alarms or change their
   * precision while the app is away, and still lists their notifications as pending.
   */
  invalidateAlerts(): void;
  stop(): void;
}

/** Returns a function that runs `task`. Calls during a run add up to one more run after it. */
function createCoalescedRunner(task: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  return async () => {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      // The user can do nothing about a failure, and the next revision runs the task again.
      await task().catch(console.error);
    }
    isRunning = false;
  };
}

/** Keeps the spoilage alerts and the widget up to date: now, and after each revision. */
export function startDeviceSync(context: AppContext): DeviceSync {
  const { clock, widgetUpdater } = context.services;
  let shouldRescheduleAll = true;
  let lastWidgetInputs: unknown;

  const syncAlerts = createCoalescedRunner(() => {
    const options = { shouldRescheduleAll };
    shouldRescheduleAll = false;
    return reconcileAlerts(context, options);
  });

  const syncWidget = createCoalescedRunner(async () => {
    const moment = clock.getMoment();
    const snapshot = createWidgetSnapshot(context.store.getState().activeItems, moment.today);
    const inputs = [snapshot, moment.today, moment.timeZone];
    if (isDeepEqual(inputs, lastWidgetInputs)) return;
    // After a failure, what the widget holds is unknown.
    lastWidgetInputs = undefined;
    await widgetUpdater.updateWidget(snapshot, moment);
    lastWidgetInputs = inputs;
  });

  function syncDevice(): void {
    void syncAlerts();
    void syncWidget();
  }

  syncDevice();
  return {
    invalidateAlerts() {
      shouldRescheduleAll = true;
    },
    stop: subscribeToRevisions(context, syncDevice),
  };
}
