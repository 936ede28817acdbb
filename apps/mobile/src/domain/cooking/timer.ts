import type { Timestamp } from '../dates';

export const SECOND_MS = 1000;
const EXTENSION_MS = 60 * SECOND_MS;

interface TimerFields {
  stepIndex: number;
  /** The step's duration plus the minutes that were added. */
  durationMs: number;
}

/** A running timer whose deadline has passed is finished. */
export type CookingTimer =
  | (TimerFields & { state: 'running'; deadline: Timestamp })
  | (TimerFields & { state: 'paused'; remainingMs: number });

export type TimerCommand = 'start' | 'pause' | 'reset' | 'add_minute';

export function getRemainingMs(timer: CookingTimer, now: Timestamp): number {
  return timer.state === 'paused' ? timer.remainingMs : Math.max(0, timer.deadline - now);
}

/** A timer that has not been started behaves as one that is paused at its full duration. */
export function createIdleTimer(stepIndex: number, durationSeconds: number): CookingTimer {
  const durationMs = durationSeconds * SECOND_MS;
  return { stepIndex, durationMs, state: 'paused', remainingMs: durationMs };
}

/** Returns undefined for a timer that is reset. Repeating `start` or `pause` changes nothing. */
export function applyTimerCommand(
  timer: CookingTimer,
  command: TimerCommand,
  now: Timestamp,
): CookingTimer | undefined {
  const { stepIndex, durationMs } = timer;
  const remainingMs = getRemainingMs(timer, now);
  switch (command) {
    case 'start':
      if (timer.state === 'running') return timer;
      return { stepIndex, durationMs, state: 'running', deadline: now + remainingMs };
    case 'pause':
      return remainingMs === 0 ? timer : { stepIndex, durationMs, state: 'paused', remainingMs };
    case 'add_minute': {
      const extendedTimer = { ...timer, durationMs: durationMs + EXTENSION_MS };
      return extendedTimer.state === 'running'
        ? { ...extendedTimer, deadline: now + remainingMs + EXTENSION_MS }
        : { ...extendedTimer, remainingMs: remainingMs + EXTENSION_MS };
    }
    case 'reset':
      return undefined;
  }
}
