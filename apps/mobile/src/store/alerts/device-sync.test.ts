import { setImmediate as waitForSync } from 'node:timers/promises';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import { foodItems } from '../../database/schema';
import { commit, refreshState } from '../commit';
import { createAppContext } from '../create-app-context';
import { freezeItem, resolveItems, setDaysLeft } from '../items';
import { undoNotice } from '../notices';
import { updateProfile } from '../profile';
import { startDeviceSync } from './device-sync';

const TIMER_PAYLOAD = { title: 'Timer', body: 'Done', subject: { kind: 'timer' } };

async function startApp(...items) {
  const context = await createTestContext({ foodItems: items });
  const deviceSync = startDeviceSync(context);
  await waitForSync();
  return { context, deviceSync, ...context.services };
}

async function launchAndClose(services) {
  const deviceSync = startDeviceSync(await createAppContext(services));
  await waitForSync();
  deviceSync.stop();
}

async function returnToApp(context, durationMs = 0) {
  const { clock, notifier } = context.services;
  clock.now += durationMs;
  notifier.deliverDue(clock.now);
  refreshState(context);
  await waitForSync();
}

function allowErrorLogs() {
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
}

afterEach(() => vi.restoreAllMocks());

describe('launches', () => {
  it('leave one pending notification for one item after six launches', async () => {
    const { services } = await createTestContext({ foodItems: [createFoodItem()] });

    for (let index = 0; index < 6; index += 1) await launchAndClose(services);

    expect(services.notifier.pending).toHaveLength(1);
  });

  it('alert once for an expired item in a week of daily launches', async () => {
    const { services } = await createTestContext({ foodItems: [createFoodItem({ daysLeft: -1 })] });

    for (let index = 0; index < 7; index += 1) {
      await launchAndClose(services);
      services.clock.advanceDays(1);
      services.notifier.deliverDue(services.clock.now);
    }

    expect(services.notifier.delivered).toHaveLength(1);
  });
});

describe('alerts', () => {
  it.each([
    ['used', (context, item) => resolveItems(context, [item.id], 'used')],
    ['frozen', (context, item) => freezeItem(context, item.id)],
  ])('are cancelled when the item is %s', async (_title, changeItem) => {
    const item = createFoodItem({ name: 'Chicken' });
    const { context, notifier } = await startApp(item);

    await changeItem(context, item);
    await waitForSync();

    expect(notifier.pending).toEqual([]);
  });

  it('are restored by undoing a discard, also on the day that a late one is due', async () => {
    const item = createFoodItem({ daysLeft: 1 });
    const { context, notifier } = await startApp(item);
    const expectedPending = notifier.pending;
    await returnToApp(context, DAY_MS);
    await resolveItems(context, [item.id], 'discarded');
    await waitForSync();

    await undoNotice(context);
    await waitForSync();

    expect(notifier.pending).toEqual(expectedPending);
  });

  it('are not repeated by undoing a discard after they arrived', async () => {
    const item = createFoodItem({ daysLeft: 2 });
    const { context, notifier } = await startApp(item);
    await returnToApp(context, DAY_MS);
    await resolveItems(context, [item.id], 'discarded');
    await waitForSync();

    await undoNotice(context);
    await waitForSync();

    expect(notifier.pending).toEqual([]);
  });

  it('are not repeated by a change of settings after they arrived', async () => {
    const { context, notifier } = await startApp(createFoodItem({ daysLeft: 3 }));
    await returnToApp(context, 1.4 * DAY_MS);

    await updateProfile(context, { alertLeadDays: 1 });
    await waitForSync();

    expect(notifier.pending).toEqual([]);
  });

  it('leave timers alone when they are switched off', async () => {
    const { context, notifier } = await startApp(createFoodItem());
    await notifier.schedule('timer', TEST_TIME + 60_000, TIMER_PAYLOAD);

    await updateProfile(context, { alertsEnabled: false });
    await waitForSync();

    expect(notifier.pending.map(({ id }) => id)).toEqual(['timer']);
  });

  it('follow the phone to another zone', async () => {
    const { context, notifier, clock } = await startApp(createFoodItem({ daysLeft: 3 }));

    clock.timeZone = 'Asia/Tokyo';
    await returnToApp(context);

    expect(notifier.pending).toMatchObject([{ fireAt: Date.parse('2027-01-11T18:00+09:00') }]);
  });

  it('are scheduled once permission is granted, also when their time has passed', async () => {
    const context = await createTestContext({ foodItems: [createFoodItem({ daysLeft: 2 })] });
    const { notifier } = context.services;
    notifier.permission.status = 'denied';
    startDeviceSync(context);
    await waitForSync();

    notifier.permission.status = 'granted';
    await returnToApp(context, DAY_MS);

    expect(notifier.pending).toMatchObject([{ fireAt: Date.parse('2027-01-12T18:00Z') }]);
  });

  it('are scheduled again when the phone has lost them', async () => {
    const { context, notifier } = await startApp(createFoodItem());
    const expectedPending = notifier.pending;

    await notifier.cancelAll();
    await returnToApp(context);

    expect(notifier.pending).toEqual(expectedPending);
  });

  it.each([
    ['are not scheduled again by a revision that changes nothing', false, 0],
    ['are scheduled again once after invalidateAlerts', true, 1],
  ])('%s', async (_title, isInvalidated, expectedCallCount) => {
    const { context, notifier, deviceSync } = await startApp(createFoodItem());
    const schedule = vi.spyOn(notifier, 'schedule');

    if (isInvalidated) deviceSync.invalidateAlerts();
    await returnToApp(context);
    await returnToApp(context);

    expect(schedule).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('runs', () => {
  it('cause no revision', async () => {
    const context = await createTestContext({ foodItems: [createFoodItem()] });
    const { revision } = context.store.getState();

    startDeviceSync(context);
    await waitForSync();

    expect(context.store.getState().revision).toBe(revision);
  });

  it('coalesce the revisions that occur during a run', async () => {
    const { context, notifier } = await startApp(createFoodItem());
    const listPending = vi.spyOn(notifier, 'listPending');

    for (let index = 0; index < 10; index += 1) refreshState(context);
    await waitForSync();

    expect(listPending).toHaveBeenCalledTimes(2);
  });

  it('leave no name behind when the items are deleted during a run', async () => {
    const item = createFoodItem();
    const { context, notifier, widgetUpdater } = await startApp(item);
    const { schedule } = notifier;
    vi.spyOn(notifier, 'schedule').mockImplementationOnce(async (...notification) => {
      await commit(context, async (connection) => void (await connection.delete(foodItems)));
      await notifier.cancelAll();
      await schedule(...notification);
    });

    await setDaysLeft(context, item.id, 9);
    await waitForSync();

    expect([notifier.pending, widgetUpdater.snapshot]).toEqual([[], []]);
  });
});

describe('failures', () => {
  it('of the notifier do not stop the widget', async () => {
    allowErrorLogs();
    const item = createFoodItem();
    const { context, notifier, widgetUpdater } = await startApp(item);
    vi.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Scheduling failed.'));

    await setDaysLeft(context, item.id, 9);
    await waitForSync();

    expect(widgetUpdater.content.detail).toBe('9 days left');
  });

  it('of the widget do not stop the alerts', async () => {
    allowErrorLogs();
    const item = createFoodItem();
    const { context, notifier, widgetUpdater } = await startApp(item);
    vi.spyOn(widgetUpdater, 'updateWidget').mockRejectedValue(new Error('Drawing failed.'));

    await setDaysLeft(context, item.id, 9);
    await waitForSync();

    expect(notifier.pending).toMatchObject([{ fireAt: Date.parse('2027-01-17T18:00Z') }]);
  });

  it('of the widget are repaired by the next revision', async () => {
    allowErrorLogs();
    const item = createFoodItem();
    const { context, widgetUpdater } = await startApp(item);
    vi.spyOn(widgetUpdater, 'updateWidget').mockRejectedValueOnce(new Error('Drawing failed.'));
    await resolveItems(context, [item.id], 'deleted');
    await waitForSync();

    await returnToApp(context);

    expect(widgetUpdater.snapshot).toEqual([]);
  });

  it('to schedule do not count as an alert that arrived', async () => {
    allowErrorLogs();
    const { services } = await createTestContext({ foodItems: [createFoodItem({ daysLeft: 2 })] });
    vi.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed.'));
    await launchAndClose(services);
    services.clock.advanceDays(1);

    await launchAndClose(services);

    expect(services.notifier.pending).toMatchObject([{ fireAt: Date.parse('2027-01-12T18:00Z') }]);
  });

  it.each([0, 1, 2, 3])('of database write %i are repaired by the next run', async (writeIndex) => {
    allowErrorLogs();
    const context = await createTestContext({ foodItems: [createFoodItem({ daysLeft: 2 })] });
    const failure = injectFailure(context.services, writeIndex);
    startDeviceSync(context);
    await waitForSync();
    failure.remove();

    await returnToApp(context);
    await returnToApp(context, DAY_MS);

    expect(failure.wasTriggered).toBe(true);
    expect(context.services.notifier).toMatchObject({ pending: [], delivered: [{}] });
  });
});
