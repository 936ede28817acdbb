import { useFocusEffect } from 'expo-router';
import { useCallback, useReducer } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playLightHaptic } from '../../components/haptics';
import { getRemainingMs, SECOND_MS, type CookingTimer } from '../../domain/cooking/timer';
import { describeDuration, formatCountdown } from '../../domain/cooking/timer-text';
import { subscribeToRevisions } from '../../store/commit';
import { useAppContext } from '../../store/hooks';

export type TimerStatus = CookingTimer['state'] | 'finished';

export interface Countdown {
  status: TimerStatus;
  /** The share of the duration that remains, from 0 to 1. */
  fraction: number;
  /** "4:05", or "Time's up". */
  text: string;
  /** What a screen reader says in place of `text`. */
  description: string;
}

/** Renders its component once a second while `timer` runs, and signals when it finishes. */
export function useCountdown(timer: CookingTimer): Countdown {
  const context = useAppContext();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const readRemainingMs = useCallback(
    () => getRemainingMs(timer, context.services.clock.getMoment().now),
    [context, timer],
  );

  useFocusEffect(
    useCallback(() => {
      if (timer.state === 'paused') return undefined;
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function refreshCountdown(): void {
        const remainingMs = readRemainingMs();
        requestRender();
        clearTimeout(timeoutId);
        if (remainingMs > 0)
          timeoutId = setTimeout(handleTick, remainingMs % SECOND_MS || SECOND_MS);
      }

      function handleTick(): void {
        if (readRemainingMs() === 0) {
          playLightHaptic();
          AccessibilityInfo.announceForAccessibility(`Time's up for step ${timer.stepIndex + 1}`);
        }
        refreshCountdown();
      }

      refreshCountdown();
      // No timeout fires in the background; the return to the foreground is a revision.
      const unsubscribe = subscribeToRevisions(context, refreshCountdown);
      return () => {
        unsubscribe();
        clearTimeout(timeoutId);
      };
    }, [context, readRemainingMs, timer]),
  );

  const seconds = Math.ceil(readRemainingMs() / SECOND_MS);
  return {
    status: seconds === 0 ? 'finished' : timer.state,
    fraction: Math.min(1, (seconds * SECOND_MS) / timer.durationMs),
    text: seconds === 0 ? "Time's up" : formatCountdown(seconds),
    description: seconds === 0 ? "time's up" : `${describeDuration(seconds)} left`,
  };
}
