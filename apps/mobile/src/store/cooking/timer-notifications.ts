import { Mutex } from 'async-mutex';
import { findCookingSession } from '../../database/repositories/cooking';
import { hasRunningTimer, type CookingSession } from '../../domain/cooking/session';
import { findTimedSentence } from '../../domain/cooking/timer-text';
import type { PendingNotification } from '../../services/notifier/notifier';
import type { AppContext } from '../app-context';
import { refreshState, subscribeToRevisions } from '../commit';
import { setFlag } from '../flags';
import { showNotice } from '../notices';

function planNotifications({ id, title, steps, timers }: CookingSession): PendingNotification[] {
  return timers
    .filter((timer) => timer.state === 'running')
    .map(({ stepIndex, deadline }) => ({
      // The system reports one tap per identifier, so each deadline has its own.
      id: `timer-${id}-${stepIndex}-${deadline}`,
      fireAt: deadline,
      payload: {
        title: `Time's up for step ${stepIndex + 1}`,
        body: `${title}: ${findTimedSentence(steps[stepIndex]?.text ?? '')}`,
        subject: { kind: 'timer' },
      },
    }));
}

/** Makes the pending timer notifications match the running timers. It leaves alerts alone. */
export async function reconcileTimerNotifications(context: AppContext): Promise<void> {
  const { notifier, clock } = context.services;
  const session = await context.database.read(findCookingSession);
  const plan = session ? planNotifications(session) : [];

  for (const { id, payload } of await notifier.listPending()) {
    const isPlanned = plan.some((notification) => notification.id === id);
    if (payload.subject.kind === 'timer' && !isPlanned) await notifier.cancel(id);
  }
  if ((await notifier.getPermission()) !== 'granted') return;
  // Pending ones are scheduled again: Android makes an alarm exact only when it is scheduled, and
  // the app cannot tell whether the user has allowed that since.
  for (const { id, fireAt, payload } of plan) {
    if (fireAt > clock.getMoment().now) await notifier.schedule(id, fireAt, payload);
  }
}

/** Reconciles now and after each revision, one run at a time. Returns the stopper. */
export function watchTimerNotifications(context: AppContext): () => void {
  const mutex = new Mutex();

  async function reportFailure(error: unknown): Promise<void> {
    console.error(error);
    const session = await context.database.read(findCookingSession).catch(() => undefined);
    if (!session || !hasRunningTimer(session, context.services.clock.getMoment().now)) return;
    showNotice(context, {
      message: 'Your timer is running, but it may not ring. Keep an eye on it.',
      isError: true,
    });
  }

  function queueRun(): void {
    mutex.runExclusive(() => reconcileTimerNotifications(context)).catch(reportFailure);
  }

  queueRun();
  return subscribeToRevisions(context, queueRun);
}

/** Opens "Alarms & reminders". The revision on return schedules every notification again. */
export async function acceptExactAlarmOffer(context: AppContext): Promise<void> {
  await setFlag(context, 'exact_alarms_offered');
  await context.services.systemSettings.openExactAlarmSettings();
  refreshState(context);
}
