import type { Timestamp } from '../../apps/mobile/src/domain/dates';
import type {
  NotificationSubject,
  Notifier,
  PendingNotification,
} from '../../apps/mobile/src/services/notifier/notifier';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeNotifier extends Notifier, FakePermission {
  /** Soonest first. */
  pending: PendingNotification[];
  delivered: PendingNotification[];
  /** Delivers what is due at `now`, as the system does whether or not the app runs. */
  deliverDue(now: Timestamp): void;
  /** With no subscriber, the tap waits for the next one, as a tap that launches the app does. */
  tap(subject: NotificationSubject): void;
}

export function createFakeNotifier(): FakeNotifier {
  let tapListener: ((subject: NotificationSubject) => void) | undefined;
  let launchSubject: NotificationSubject | undefined;

  const notifier: FakeNotifier = {
    ...createFakePermission('granted'),
    pending: [],
    delivered: [],
    async schedule(id, fireAt, payload) {
      const others = notifier.pending.filter((notification) => notification.id !== id);
      notifier.pending = [...others, { id, fireAt, payload }].sort(
        (first, second) => first.fireAt - second.fireAt,
      );
    },
    async cancel(id) {
      notifier.pending = notifier.pending.filter((notification) => notification.id !== id);
    },
    async cancelAll() {
      notifier.pending = [];
      notifier.delivered = [];
    },
    listPending: async () => notifier.pending,
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchSubject) listener(launchSubject);
      launchSubject = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    deliverDue(now) {
      notifier.delivered.push(...notifier.pending.filter(({ fireAt }) => fireAt <= now));
      notifier.pending = notifier.pending.filter(({ fireAt }) => fireAt > now);
    },
    tap(subject) {
      if (tapListener) tapListener(subject);
      else launchSubject = subject;
    },
  };
  return notifier;
}
