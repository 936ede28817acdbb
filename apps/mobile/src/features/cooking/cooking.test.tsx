import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRunningTimer, createSession } from '../../../../../dev/fixtures/cooking';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
  spendTimeInBackground,
} from '../../../../../dev/testing/render-app';
import { refreshState } from '../../store/commit';

function openCookingMode(overrides, foodItems = []) {
  return renderApp({ cookingSessions: [createSession(overrides)], foodItems }, '/cooking');
}

async function changePhone(app, applyChange) {
  applyChange(app.services);
  act(() => refreshState(app.getContext()));
  await flushUpdates();
}

async function swipeStep(translationX) {
  fireGestureHandler(getByGestureTestId('step-swipe'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, translationX },
  ]);
  await flushUpdates();
}

describe('steps', () => {
  it("shows the next step with that step's ingredients", async () => {
    await openCookingMode();

    await pressControl('Next');

    expect(screen.getByText('Wilt the spinach in the olive oil for 1 minute.')).toBeOnTheScreen();
    expect(screen.getByText('100 g spinach')).toBeOnTheScreen();
    expect(screen.queryByText('4 eggs')).toBeNull();
  });

  it.each([
    [-120, 'Step 3 of 4'],
    [120, 'Step 1 of 4'],
    [-30, 'Step 2 of 4'],
  ])('a swipe of %i points from step 2 shows %s', async (translationX, expectedHeading) => {
    await openCookingMode({ stepIndex: 1 });

    await swipeStep(translationX);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('jumps to a step from the list of all steps', async () => {
    await openCookingMode();

    await pressControl('All steps and ingredients');
    await pressControl(/^Step 4,/);

    expect(screen.getByRole('heading', { name: 'Step 4 of 4' })).toBeOnTheScreen();
  });
});

describe('timers', () => {
  it('acceptance check 7: a 60 s timer notifies at 60 s with the app in the background', async () => {
    const app = await openCookingMode({ stepIndex: 1 });
    await pressControl('Start timer');

    await spendTimeInBackground(app, 60_000);

    expect(app.services.notifier.delivered).toMatchObject([
      { fireAt: TEST_TIME + 60_000, payload: { subject: { kind: 'timer' } } },
    ]);
  });

  it('has 300 s left of 420 s after 120 s in the background', async () => {
    const app = await openCookingMode({ steps: [{ text: 'Simmer.', timerSeconds: 420 }] });
    await pressControl('Start timer');

    await spendTimeInBackground(app, 120_000);

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  it('says that time is up when the deadline passes', async () => {
    const app = await openCookingMode({ stepIndex: 1, timers: [createRunningTimer(1, 2, 60)] });

    await advanceTime(app, 2000);

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });

  it('renders only the timers again on each second', async () => {
    const timers = [createRunningTimer(1, 60), createRunningTimer(2, 360)];
    const app = await openCookingMode({ stepIndex: 1, timers });
    // An element gets a new props object whenever the component that returns it renders.
    const listProps = () =>
      ['Step 2 of 4', /^Wilt the spinach/, '100 g spinach', 'Next'].map(
        (text) => screen.getByText(text).props,
      );
    const propsBefore = listProps();

    await advanceTime(app, 1000);

    expect(screen.getByText('0:59')).toBeOnTheScreen();
    expect(screen.getByText('5:59')).toBeOnTheScreen();
    expect(listProps().filter((props) => !propsBefore.includes(props))).toEqual([]);
  });

  it('adds a minute before the start', async () => {
    await openCookingMode({ stepIndex: 1 });

    await pressControl('Add 1 minute');
    await pressControl('Start timer');

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it('opens the step of a timer that is shown on another step', async () => {
    await openCookingMode({ timers: [createRunningTimer(1, 60), createRunningTimer(2, 360)] });

    await pressControl('Step 3 timer, 6 minutes left');

    expect(screen.getByRole('heading', { name: 'Step 3 of 4' })).toBeOnTheScreen();
  });

  it('resumes at the same step and deadline after a restart', async () => {
    const { services, close } = await openCookingMode({ stepIndex: 2 });
    await pressControl('Start timer');
    close();
    services.clock.now += 100_000;

    await launchApp(services);
    await pressControl(/^Continue cooking/);

    expect(screen.getByRole('img', { name: 'Timer, 4 minutes 20 seconds left' })).toBeOnTheScreen();
  });

  it('schedules a running timer at launch when the system has lost it', async () => {
    const session = createSession({ timers: [createRunningTimer(1, 60)] });

    const { services } = await renderApp({ cookingSessions: [session] });

    expect(services.notifier.pending).toMatchObject([{ fireAt: TEST_TIME + 60_000 }]);
  });
});

describe('permissions', () => {
  it('asks for notifications at Start, then schedules the timer', async () => {
    const app = await openCookingMode({ stepIndex: 1 });
    await changePhone(app, ({ notifier }) => (notifier.permission.status = 'undetermined'));

    await pressControl('Start timer');

    expect(app.services.notifier.pending).toHaveLength(1);
  });

  it('links to system settings while notifications are denied', async () => {
    const app = await openCookingMode({ stepIndex: 1 });
    await changePhone(app, ({ notifier }) => (notifier.permission.status = 'denied'));

    await pressControl('Open settings');

    expect(app.services.systemSettings.openedPages).toEqual(['app']);
  });

  it('schedules the timer again on return from Alarms & reminders', async () => {
    const app = await openCookingMode({ stepIndex: 1 });
    await changePhone(app, ({ systemSettings }) => (systemSettings.hasExactAlarmSetting = true));
    await pressControl('Start timer');
    const schedule = jest.spyOn(app.services.notifier, 'schedule');

    await pressControl('Open Alarms & reminders');

    expect(app.services.systemSettings.openedPages).toEqual(['exact_alarms']);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('offers Alarms & reminders only at the first timer', async () => {
    const app = await openCookingMode({ stepIndex: 1 });
    await changePhone(app, ({ systemSettings }) => (systemSettings.hasExactAlarmSetting = true));
    await pressControl('Start timer');
    await pressControl('Not now');

    await pressControl('Next');
    await pressControl('Start timer');

    expect(screen.queryByText('Make timers ring on time')).toBeNull();
  });
});

describe('ending', () => {
  it('keeps the timer running after leaving', async () => {
    const app = await openCookingMode({ timers: [createRunningTimer(1, 60)] });

    await pressControl('Leave and continue later');
    await advanceTime(app, 1000);

    expect(screen.getByText('0:59')).toBeOnTheScreen();
    expect(app.services.notifier.pending).toHaveLength(1);
  });

  it('cancels the timers and lands on Home after stopping', async () => {
    const app = await openCookingMode({ timers: [createRunningTimer(1, 60)] });

    await pressControl('All steps and ingredients');
    await pressControl('Stop cooking');

    expect(app.getUrl()).toBe('/');
    expect(app.services.notifier.pending).toEqual([]);
  });

  it('marks the items that stay ticked and adds the leftovers', async () => {
    const foodItems = ['Spinach', 'Tomatoes', 'Eggs'].map((name) => createFoodItem({ name }));
    const app = await openCookingMode({ stepIndex: 3 }, foodItems);
    await pressControl('Finish');

    await pressControl('Tomatoes', 'checkbox');
    await pressControl('Save leftovers', 'checkbox');
    await pressControl('Finish cooking');

    const { activeItems } = app.getContext().store.getState();
    expect(activeItems.map(({ name }) => name)).toEqual([
      'Tomatoes',
      'Eggs',
      'Spinach and tomato frittata leftovers',
    ]);
  });

  it('lands on Home with Undo after Finish, from whichever tab', async () => {
    const app = await renderApp(
      { cookingSessions: [createSession({ stepIndex: 3 })] },
      '/progress',
    );
    await pressControl(/^Continue cooking/);

    await pressControl('Finish');
    await pressControl('Finish cooking');

    expect(app.getUrl()).toBe('/');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('lands on Home when a link opens it without a session', async () => {
    const app = await renderApp({}, '/cooking');

    await flushUpdates();

    expect(app.getUrl()).toBe('/');
  });
});
