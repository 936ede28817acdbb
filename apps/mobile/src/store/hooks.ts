import isDeepEqual from 'fast-deep-equal';
import { createContext, use, useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/services';
import type { Action, AppContext, AppState } from './app-context';
import { showErrorNotice } from './notices';

export const AppReactContext = createContext<AppContext | undefined>(undefined);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) throw new Error('useAppContext was called outside AppProviders.');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppState<Slice>(selectSlice: (state: AppState) => Slice): Slice {
  return useStore(useAppContext().store, selectSlice);
}

export type ActionOutcome<Result> = { ok: true; value: Result } | { ok: false };

/**
 * Binds an action to the app. The returned function never rejects: a failure shows an error notice.
 * A call that repeats one still in progress, as in a double tap, is skipped. Both give `ok: false`.
 */
export function useAction<Arguments extends unknown[], Result>(
  action: Action<Arguments, Result>,
): (...actionArguments: Arguments) => Promise<ActionOutcome<Result>> {
  const context = useAppContext();
  const callsInProgress = useRef(new Set<Arguments>());

  return useCallback(
    async (...actionArguments) => {
      const calls = callsInProgress.current;
      if ([...calls].some((call) => isDeepEqual(call, actionArguments))) return { ok: false };
      calls.add(actionArguments);
      try {
        return { ok: true, value: await action(context, ...actionArguments) };
      } catch (error) {
        console.error(error);
        showErrorNotice(context, error);
        return { ok: false };
      } finally {
        calls.delete(actionArguments);
      }
    },
    [action, context],
  );
}
