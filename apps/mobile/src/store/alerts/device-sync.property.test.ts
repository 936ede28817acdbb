import fc from 'fast-check';
import { setImmediate as waitForSync } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { seedRecords } from '../../../../../dev/fixtures/seed-records';
import { DAY_MS } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { listAlertSchedules } from '../../database/repositories/alerts';
import { updateItem } from '../../database/repositories/items';
import { planAlerts } from '../../domain/alerts/plan-alerts';
import { addCalendarDays, countDaysBetween, toLocalDate } from '../../domain/dates';
import { commit, loadWorkingSet, refreshState } from '../commit';
import { freezeItem, resolveItems, setDaysLeft, thawItem } from '../items';
import { undoNotice } from '../notices';
import { updateProfile } from '../profile';
import { startDeviceSync } from './device-sync';

const SIMULATED_DAY_COUNT = 60;
const RUN_OPTIONS = { seed: 20270110, numRuns: 6 };

// From either start, 60 days include a change of the clocks in each of these zones that has one.
const startTimeArbitrary = fc
  .constantFrom('2027-03-01T03:17Z', '2027-09-15T14:41Z')
  .map(Date.parse);
const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
);
const settingsArbitrary = fc.record({
  alertLeadDays: fc.integer({ min: 1, max: 3 }),
  alertTime: fc.constantFrom('00:00', '01:30', '02:30', '07:15', '18:00', '23:59'),
});

let itemCount = 0;

async function addItem(context, daysLeft) {
  const { now, today } = context.services.clock.getMoment();
  itemCount += 1;
  const item = createFoodItem({
    name: `Food#${itemCount}#`,
    firstSeenAt: now,
    estimatedExpiry: addCalendarDays(today, daysLeft),
  });
  await seedRecords(context, { foodItems: [item] });
  return item;
}

/** Always takes the new estimate, as a scan does for produce. */
function rescanItem(context, itemId, daysLeft) {
  return commit(context, (connection, { now, today }) =>
    updateItem(connection, itemId, {
      lastSeenAt: now,
      estimatedExpiry: addCalendarDays(today, daysLeft),
    }),
  );
}

const ACTIONS = {
  add: (context, { daysLeft }) => addItem(context, daysLeft),
  rescan: (context, { itemId, daysLeft }) => rescanItem(context, itemId, daysLeft),
  editDays: (context, { itemId, daysLeft }) => setDaysLeft(context, itemId, daysLeft),
  use: (context, { itemId }) => resolveItems(context, [itemId], 'used'),
  discard: (context, { itemId }) => resolveItems(context, [itemId], 'discarded'),
  freeze: (context, { itemId }) => freezeItem(context, itemId),
  thaw: (context, { itemId }) => thawItem(context, itemId, 1),
  undo: (context) => undoNotice(context),
  changeSettings: (context, { settings }) => updateProfile(context, settings),
  switchAlerts: (context, { isOn }) => updateProfile(context, { alertsEnabled: isOn }),
  changePermission: ({ services }, { isOn }) =>
    Object.assign(services.notifier.permission, { status: isOn ? 'granted' : 'denied' }),
  travel: ({ services }, { timeZone }) => Object.assign(services.clock, { timeZone }),
  loseNotifications: ({ services }) => services.notifier.cancelAll(),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { arbitrary: fc.constant('add'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 4 },
  ),
  minuteOfDay: fc.nat(24 * 60 - 1),
  itemIndex: fc.nat(),
  daysLeft: fc.nat(12),
  isOn: fc.constantFrom(true, true, true, false),
  settings: settingsArbitrary,
  timeZone: timeZoneArbitrary,
});

const simulationArbitrary = fc.record({
  startTime: startTimeArbitrary,
  timeZone: timeZoneArbitrary,
  days: fc.array(fc.array(stepArbitrary, { maxLength: 4 }), {
    minLength: SIMULATED_DAY_COUNT,
    maxLength: SIMULATED_DAY_COUNT,
  }),
});

async function startApp(startTime, timeZone) {
  const context = await createTestContext();
  Object.assign(context.services.clock, { now: startTime, timeZone });
  startDeviceSync(context);
  return context;
}

function advanceClock({ services }, now) {
  services.clock.now = now;
  services.notifier.deliverDue(now);
}

/** Calls `checkState` after each step. The app is closed between steps. */
async function runSimulation({ startTime, timeZone, days }, checkState) {
  const context = await startApp(startTime, timeZone);
  for (const [dayIndex, steps] of days.entries()) {
    for (const step of steps.toSorted((first, second) => first.minuteOfDay - second.minuteOfDay)) {
      advanceClock(context, startTime + dayIndex * DAY_MS + step.minuteOfDay * 60_000);
      const { activeItems } = context.store.getState();
      const itemId = activeItems[step.itemIndex % activeItems.length]?.id ?? 'none';
      await ACTIONS[step.actionName](context, { ...step, itemId });
      refreshState(context);
      await waitForSync();
      await checkState(context, await context.database.read(loadWorkingSet));
    }
  }
}

function assertAfterEachStep(checkState) {
  return fc.assert(
    fc.asyncProperty(simulationArbitrary, (simulation) => runSimulation(simulation, checkState)),
    RUN_OPTIONS,
  );
}

it('keeps the pending notifications equal to the plan', async () => {
  await assertAfterEachStep(async ({ services, database }, { activeItems, profile }) => {
    const { notifier, clock } = services;
    const schedules = await database.read(listAlertSchedules);
    const hasPermission = notifier.permission.status === 'granted';

    const { alerts } = planAlerts(
      { activeItems, settings: profile, schedules, hasPermission },
      clock.getMoment(),
    );

    expect(notifier.pending).toEqual(
      alerts.map(({ id, fireAt, title, body, itemId }) => ({
        id,
        fireAt,
        payload: { title, body, subject: { kind: 'spoilage', itemId } },
      })),
    );
  });
});

it('has an alert pending for each item that has not had one, on its date or by tomorrow', async () => {
  await assertAfterEachStep(({ services: { notifier, clock } }, { activeItems, profile }) => {
    if (!profile.alertsEnabled || notifier.permission.status !== 'granted') return;
    const { today, timeZone } = clock.getMoment();

    const pendingDates = notifier.pending.map(({ fireAt }) => toLocalDate(fireAt, timeZone));

    for (const item of activeItems.filter((row) => !row.alertedExpiry && !row.frozenAt)) {
      const regularDate = addCalendarDays(item.estimatedExpiry, -profile.alertLeadDays);
      const allowedDates = regularDate > today ? [regularDate] : [today, addCalendarDays(today, 1)];
      expect(pendingDates.filter((date) => allowedDates.includes(date))).not.toEqual([]);
    }
  });
});

it('has no alert pending for an item that left active or is frozen', async () => {
  await assertAfterEachStep(({ services }, { activeItems }) => {
    const unfrozenItems = activeItems.filter((item) => item.frozenAt === null);

    const mentions = services.notifier.pending.flatMap(({ payload }) => [
      payload.subject.itemId,
      ...`${payload.title} ${payload.body}`.match(/Food#\d+#/g),
    ]);

    const allowedMentions = unfrozenItems.flatMap((item) => [item.id, item.name]);
    expect(allowedMentions).toEqual(expect.arrayContaining(mentions));
  });
});

it('never alerts on consecutive days for an item that is rescanned daily', async () => {
  const property = fc.asyncProperty(
    startTimeArbitrary,
    timeZoneArbitrary,
    settingsArbitrary,
    fc.nat(4),
    async (startTime, timeZone, settings, daysLeft) => {
      const context = await startApp(startTime, timeZone);
      await updateProfile(context, settings);
      const item = await addItem(context, daysLeft);

      for (let dayIndex = 1; dayIndex <= SIMULATED_DAY_COUNT; dayIndex += 1) {
        await waitForSync();
        advanceClock(context, startTime + dayIndex * DAY_MS);
        await rescanItem(context, item.id, daysLeft);
      }

      const { delivered } = context.services.notifier;
      const dates = delivered.map(({ fireAt }) => toLocalDate(fireAt, timeZone));
      const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
      expect(Math.min(...gaps)).toBeGreaterThan(1);
    },
  );

  await fc.assert(property, { ...RUN_OPTIONS, numRuns: 20 });
});
