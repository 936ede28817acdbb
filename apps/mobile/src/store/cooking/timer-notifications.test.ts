import { expect, it, onTestFinished, vi } from 'vitest';
import { createRunningTimer, createSession } from '../../../../../dev/fixtures/cooking';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { controlTimer, stopCooking } from './session';
import { reconcileTimerNotifications, watchTimerNotifications } from './timer-notifications';

async function arrangeTimers(timers = [createRunningTimer(1, 60)]) {
  const session = createSession({ timers });
  const context = await createTestContext({ cookingSessions: [session] });
  await reconcileTimerNotifications(context);
  return { context, session, notifier: context.services.notifier };
}

it('schedules one notification per running timer, however often it runs', async () => {
  const { context, notifier } = await arrangeTimers([
    createRunningTimer(1, 60),
    createRunningTimer(2, 360),
  ]);

  await reconcileTimerNotifications(context);

  expect(notifier.pending.map(({ fireAt }) => fireAt - TEST_TIME)).toEqual([60_000, 360_000]);
});

it('names the step and what was being timed', async () => {
  const { notifier } = await arrangeTimers([createRunningTimer(2, 360)]);

  expect(notifier.pending[0].payload).toEqual({
    title: "Time's up for step 3",
    body: 'Spinach and tomato frittata: Cook on a low heat for 6 minutes, until the edges set.',
    subject: { kind: 'timer' },
  });
});

it.each(['pause', 'reset'])('cancels the notification on %s', async (command) => {
  const { context, notifier } = await arrangeTimers();
  await controlTimer(context, 1, command);

  await reconcileTimerNotifications(context);

  expect(notifier.pending).toEqual([]);
});

it('gives a new deadline a new id', async () => {
  const { context, notifier } = await arrangeTimers();
  const [firstNotification] = notifier.pending;
  await controlTimer(context, 1, 'add_minute');

  await reconcileTimerNotifications(context);

  expect(notifier.pending).toMatchObject([{ fireAt: TEST_TIME + 120_000 }]);
  expect(notifier.pending[0].id).not.toBe(firstNotification.id);
});

it('does not schedule a timer that has finished', async () => {
  const { notifier } = await arrangeTimers([createRunningTimer(1, -5, 60)]);

  expect(notifier.pending).toEqual([]);
});

it('keeps a notification that the system delivers late', async () => {
  const { context, notifier } = await arrangeTimers();
  context.services.clock.now += 61_000;

  await reconcileTimerNotifications(context);

  expect(notifier.pending).toHaveLength(1);
});

it('cancels the timers but not the spoilage alerts when cooking stops', async () => {
  const { context, session, notifier } = await arrangeTimers();
  const subject = { kind: 'spoilage', itemId: 'milk' };
  await notifier.schedule('alert', TEST_TIME + 1000, { title: '', body: '', subject });
  await stopCooking(context, session.id);

  await reconcileTimerNotifications(context);

  expect(notifier.pending.map(({ id }) => id)).toEqual(['alert']);
});

it('warns the cook when the notification cannot be scheduled', async () => {
  const { context, notifier } = await arrangeTimers();
  const errorLog = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => errorLog.mockRestore());
  notifier.schedule = () => Promise.reject(new Error('schedule failed'));

  onTestFinished(watchTimerNotifications(context));

  await vi.waitFor(() => expect(context.store.getState().notice?.message).toMatch(/may not ring/));
});
