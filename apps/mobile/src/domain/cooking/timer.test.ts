import { describe, expect, it } from 'vitest';
import { createSession } from '../../../../../dev/fixtures/cooking';
import { changeStepTimer, findNextTimer, findStepTimer } from './session';
import { applyTimerCommand, createIdleTimer, getRemainingMs } from './timer';
import { describeDuration, findTimedSentence, formatCountdown } from './timer-text';

const startTimer = (durationSeconds) =>
  applyTimerCommand(createIdleTimer(0, durationSeconds), 'start', 0);

describe('applyTimerCommand', () => {
  it('does not count the time spent paused', () => {
    const pausedTimer = applyTimerCommand(startTimer(60), 'pause', 20_000);

    const resumedTimer = applyTimerCommand(pausedTimer, 'start', 500_000);

    expect(getRemainingMs(resumedTimer, 510_000)).toBe(30_000);
  });

  it('keeps the deadline when a running timer is started again', () => {
    expect(applyTimerCommand(startTimer(60), 'start', 5000).deadline).toBe(60_000);
  });

  it('leaves a finished timer finished when it is paused', () => {
    expect(applyTimerCommand(startTimer(60), 'pause', 61_000)).toEqual(startTimer(60));
  });

  it('adds a minute to the deadline of a running timer', () => {
    expect(applyTimerCommand(startTimer(60), 'add_minute', 5000).deadline).toBe(120_000);
  });

  it('counts the added minute from now when the timer finished long ago', () => {
    const timer = applyTimerCommand(startTimer(60), 'add_minute', 900_000);

    expect(getRemainingMs(timer, 900_000)).toBe(60_000);
  });

  it('adds a minute to a paused timer without starting it', () => {
    const timer = applyTimerCommand(createIdleTimer(0, 60), 'add_minute', 0);

    expect(timer).toMatchObject({ state: 'paused', remainingMs: 120_000 });
  });
});

describe('findStepTimer', () => {
  it.each([
    ['timerSeconds over the text', { text: 'Boil for 5 minutes.', timerSeconds: 90 }, 90_000],
    ['the duration in the text', { text: 'Braise for 1½ hours.' }, 5_400_000],
    ['the lower bound of a range', { text: 'Bake for 35 to 40 minutes.' }, 2_100_000],
    ['nothing from a step without a duration', { text: 'Serve.' }, undefined],
  ])('takes %s', (_, step, expectedMs) => {
    expect(findStepTimer(createSession({ steps: [step] }), 0)?.durationMs).toBe(expectedMs);
  });

  it('returns to the duration of the step after a reset', () => {
    const extendedSession = changeStepTimer(createSession(), 1, 'add_minute', 0);

    const session = changeStepTimer(extendedSession, 1, 'reset', 0);

    expect(findStepTimer(session, 1)).toEqual(createIdleTimer(1, 60));
  });
});

it('finds the timer that rings first, whatever its step', () => {
  const sessionWithLongTimer = changeStepTimer(createSession(), 2, 'start', 0);

  const session = changeStepTimer(sessionWithLongTimer, 1, 'start', 350_000);

  expect(findNextTimer(session).stepIndex).toBe(2);
});

it.each([
  [5, '0:05', '5 seconds'],
  [252, '4:12', '4 minutes 12 seconds'],
  [3600, '1:00:00', '1 hour'],
  [5461, '1:31:01', '1 hour 31 minutes 1 second'],
])('writes %i seconds as %s and speaks them as %s', (seconds, expectedText, expectedSpeech) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
  expect(describeDuration(seconds)).toBe(expectedSpeech);
});

it.each([
  ['Add the rice. Simmer for 10 minutes.', 'Simmer for 10 minutes.'],
  ['Boil for 1.5 hours. Drain.', 'Boil for 1.5 hours. Drain.'],
  ['Chop. Fry until soft.', 'Chop. Fry until soft.'],
])('describes the timer of "%s" as "%s"', (stepText, expectedText) => {
  expect(findTimedSentence(stepText)).toBe(expectedText);
});
