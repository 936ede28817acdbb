import { useState } from 'react';

/** The longest pause between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 300;

interface DeferredAction {
  isPending: boolean;
  deferAction(action: () => Promise<unknown>): void;
}

/**
 * Delays an action that moves its row, so that the user sees the tap take effect and the second tap
 * of a double tap cannot land on the row that takes its position. FlashList recycles views, so the
 * state belongs to `rowKey`.
 */
export function useDeferredAction(rowKey: string): DeferredAction {
  const [pendingKey, setPendingKey] = useState<string>();
  const isPending = pendingKey === rowKey;

  function clearPendingKey(): void {
    setPendingKey((currentKey) => (currentKey === rowKey ? undefined : currentKey));
  }

  function deferAction(action: () => Promise<unknown>): void {
    if (isPending) return;
    setPendingKey(rowKey);
    setTimeout(async () => {
      await action();
      // The list reloads after the action; the row would flicker if it were reset before that.
      setTimeout(clearPendingKey, DOUBLE_TAP_MS);
    }, DOUBLE_TAP_MS);
  }

  return { isPending, deferAction };
}
