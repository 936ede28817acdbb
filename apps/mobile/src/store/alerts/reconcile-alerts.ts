import isDeepEqual from 'fast-deep-equal';
import type { Connection } from '../../database/database';
import { listAlertSchedules, replaceAlertSchedules } from '../../database/repositories/alerts';
import { listActiveItems, updateItem } from '../../database/repositories/items';
import { findProfile } from '../../database/repositories/profiles';
import {
  planAlerts,
  type AlertInputs,
  type AlertPlan,
  type PlannedAlert,
} from '../../domain/alerts/plan-alerts';
import type { Notifier, PendingNotification } from '../../services/notifier/notifier';
import type { AppContext } from '../app-context';

type AlertRecords = Omit<AlertInputs, 'hasPermission'>;

async function loadAlertRecords(connection: Connection): Promise<AlertRecords> {
  return {
    activeItems: await listActiveItems(connection),
    settings: await findProfile(connection),
    schedules: await listAlertSchedules(connection),
  };
}

function toNotification({ id, fireAt, title, body, itemId }: PlannedAlert): PendingNotification {
  return { id, fireAt, payload: { title, body, subject: { kind: 'spoilage', itemId } } };
}

async function updateNotifications(
  notifier: Notifier,
  alerts: PlannedAlert[],
  shouldRescheduleAll: boolean,
): Promise<void> {
  const pendingAlerts = (await notifier.listPending()).filter(
    ({ payload }) => payload.subject.kind === 'spoilage',
  );
  for (const { id } of pendingAlerts) {
    if (!alerts.some((alert) => alert.id === id)) await notifier.cancel(id);
  }
  for (const notification of alerts.map(toNotification)) {
    const isPending = pendingAlerts.some((pending) => isDeepEqual(pending, notification));
    if (isPending && !shouldRescheduleAll) continue;
    await notifier.schedule(notification.id, notification.fireAt, notification.payload);
  }
}

async function savePlan(connection: Connection, plan: AlertPlan): Promise<void> {
  for (const { itemId, announcedExpiry } of plan.deliveredSchedules) {
    await updateItem(connection, itemId, { alertedExpiry: announcedExpiry });
  }
  await replaceAlertSchedules(connection, plan.schedules);
}

/**
 * Makes the phone's pending spoilage notifications equal the plan, whatever it holds now. Timers are
 * left alone. `shouldRescheduleAll` also schedules the notifications that are pending already.
 */
export async function reconcileAlerts(
  { services: { notifier, clock }, database }: AppContext,
  { shouldRescheduleAll = false } = {},
): Promise<void> {
  const hasPermission = (await notifier.getPermission()) === 'granted';
  const records = await database.read(loadAlertRecords);
  const plan = planAlerts({ ...records, hasPermission }, clock.getMoment());

  // Notifications come first: if the run stops between the two, an alert repeats and is not lost.
  await updateNotifications(notifier, plan.alerts, shouldRescheduleAll);
  if (isDeepEqual(plan.schedules, records.schedules)) return;

  // Not `commit`, whose revision would start another run.
  await database.write(async (connection) => {
    // A write since the read above has made the plan obsolete, and has queued the next run.
    if (isDeepEqual(await loadAlertRecords(connection), records)) await savePlan(connection, plan);
  });
}
