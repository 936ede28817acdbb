import { describe, expect, it } from 'vitest';
import { createFoodItem, createProfile } from '../../../../../dev/fixtures/records';
import { TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { createMoment } from '../dates';
import { MAX_PENDING_ALERTS, planAlerts } from './plan-alerts';

function planAt(time, activeItems, { timeZone = TEST_TIME_ZONE, settings = {}, ...inputs } = {}) {
  return planAlerts(
    {
      activeItems,
      settings: createProfile(settings),
      schedules: [],
      hasPermission: true,
      ...inputs,
    },
    createMoment(Date.parse(time), timeZone),
  );
}

function listAlertTimes({ alerts }) {
  return alerts.map(({ fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)}Z`);
}

describe('the time of an alert', () => {
  it.each([
    [1, '2027-01-14T07:30Z'],
    [2, '2027-01-13T07:30Z'],
    [3, '2027-01-12T07:30Z'],
  ])('is the alert time %i days before the expiry', (alertLeadDays, expectedTime) => {
    const settings = { alertLeadDays, alertTime: '07:30' };

    const plan = planAt('2027-01-10T10:00Z', [createFoodItem({ daysLeft: 5 })], { settings });

    expect(listAlertTimes(plan)).toEqual([expectedTime]);
  });

  it('stays at 18:00 in New York when daylight saving starts', () => {
    const item = createFoodItem({ estimatedExpiry: '2027-03-16' });

    const plan = planAt('2027-03-13T15:00Z', [item], { timeZone: 'America/New_York' });

    expect(listAlertTimes(plan)).toEqual(['2027-03-14T22:00Z']);
  });

  it.each([
    ['2027-01-10T17:59Z', '2027-01-10T18:00Z'],
    ['2027-01-10T18:00Z', '2027-01-11T18:00Z'],
  ])('for 2 days left at %s is %s', (time, expectedTime) => {
    const plan = planAt(time, [createFoodItem({ daysLeft: 2 })]);

    expect(listAlertTimes(plan)).toEqual([expectedTime]);
  });

  it('is tomorrow when its regular date has passed', () => {
    const plan = planAt('2027-01-10T10:00Z', [createFoodItem({ daysLeft: 1 })]);

    expect(listAlertTimes(plan)).toEqual(['2027-01-11T18:00Z']);
  });

  it('is not postponed by a launch on the day that it is due', () => {
    const items = [createFoodItem({ daysLeft: 1 })];
    const { schedules } = planAt('2027-01-10T10:00Z', items);

    const plan = planAt('2027-01-11T10:00Z', items, { schedules });

    expect(listAlertTimes(plan)).toEqual(['2027-01-11T18:00Z']);
  });

  it('moves to tomorrow when the new alert time has passed today', () => {
    const items = [createFoodItem({ daysLeft: 1 })];
    const { schedules } = planAt('2027-01-10T10:00Z', items);

    const plan = planAt('2027-01-11T10:00Z', items, {
      schedules,
      settings: { alertTime: '09:00' },
    });

    expect(listAlertTimes(plan)).toEqual(['2027-01-12T09:00Z']);
  });

  it('comes forward when the expiry is shortened', () => {
    const item = createFoodItem({ daysLeft: 10 });
    const { schedules } = planAt('2027-01-10T10:00Z', [item]);

    const plan = planAt('2027-01-10T11:00Z', [{ ...item, estimatedExpiry: '2027-01-11' }], {
      schedules,
    });

    expect(listAlertTimes(plan)).toEqual(['2027-01-11T18:00Z']);
  });
});

describe('merging', () => {
  it('gives the items of one day one alert, for the most urgent', () => {
    const milk = createFoodItem({ name: 'Milk', freshnessScore: 80 });
    const spinach = createFoodItem({ name: 'Spinach', freshnessScore: 30 });

    const { alerts } = planAt('2027-01-10T10:00Z', [milk, spinach]);

    expect(alerts).toMatchObject([{ itemId: spinach.id }]);
  });

  it('keeps the earliest alerts when there are more than iOS allows', () => {
    const items = Array.from({ length: 100 }, (_, index) =>
      createFoodItem({ daysLeft: 102 - index }),
    );

    const { alerts } = planAt('2027-01-10T10:00Z', items);

    const soonestItems = [...items].reverse().slice(0, MAX_PENDING_ALERTS);
    expect(alerts.map((alert) => alert.itemId)).toEqual(soonestItems.map((item) => item.id));
  });
});

describe('no alert is planned', () => {
  it.each([
    ['for a frozen item', { frozenAt: 1 }, {}],
    ['with alerts off', {}, { settings: { alertsEnabled: false } }],
    ['without permission', {}, { hasPermission: false }],
  ])('%s', (_title, itemFields, inputs) => {
    const plan = planAt('2027-01-10T10:00Z', [createFoodItem(itemFields)], inputs);

    expect(plan.alerts).toEqual([]);
  });
});

describe('an item that has alerted', () => {
  it('alerts again when its new alert date is after the announced expiry', () => {
    const item = createFoodItem({ alertedExpiry: '2027-01-12', estimatedExpiry: '2027-01-15' });

    expect(listAlertTimes(planAt('2027-01-10T20:00Z', [item]))).toEqual(['2027-01-13T18:00Z']);
  });

  it('does not alert again when its new alert date is the announced expiry', () => {
    const item = createFoodItem({ alertedExpiry: '2027-01-12', estimatedExpiry: '2027-01-14' });

    expect(planAt('2027-01-10T20:00Z', [item]).alerts).toEqual([]);
  });

  it('does not alert again after a rescan at 0 days', () => {
    const item = createFoodItem({ alertedExpiry: '2027-01-02', daysLeft: 0 });

    expect(planAt('2027-01-10T10:00Z', [item]).alerts).toEqual([]);
  });
});

it('does not count an alert that was cancelled as delivered', () => {
  const items = [createFoodItem({ daysLeft: 3 })];
  const firstPlan = planAt('2027-01-10T10:00Z', items);
  const { schedules } = planAt('2027-01-10T11:00Z', items, {
    schedules: firstPlan.schedules,
    settings: { alertsEnabled: false },
  });

  const plan = planAt('2027-01-11T20:00Z', items, { schedules });

  expect(listAlertTimes(plan)).toEqual(['2027-01-12T18:00Z']);
});
