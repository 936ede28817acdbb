import { useFocusEffect } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';
import type { Query } from './app-context';
import { subscribeToRevisions } from './commit';
import { useAppContext } from './hooks';

type QueryState<Data> = { data?: Data; error?: unknown };

/**
 * Reads from SQLite when the screen gains focus, and after each revision while it has focus.
 * Returns undefined until the first result, so a query reports "not found" as null. `query` must be
 * a module-level function or memoized. A failed query throws to the error boundary.
 */
export function useQuery<Data>(query: Query<Data>): Data | undefined {
  const context = useAppContext();
  const [state, setState] = useState<QueryState<Data>>({});

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function runQuery(): Promise<void> {
        const nextState = await context.database
          .read((connection) => query(connection, context.services.clock.getMoment()))
          .then(
            (data) => ({ data }),
            (error: unknown) => ({ error }),
          );
        if (!isFocused) return;
        setState((previous) => (isDeepEqual(previous, nextState) ? previous : nextState));
      }

      void runQuery();
      const unsubscribe = subscribeToRevisions(context, runQuery);
      return () => {
        isFocused = false;
        unsubscribe();
      };
    }, [context, query]),
  );

  if (state.error) throw state.error;
  return state.data;
}
