import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { startDeviceSync } from '../store/alerts/device-sync';
import type { AppContext } from '../store/app-context';
import { refreshState } from '../store/commit';
import { watchTimerNotifications } from '../store/cooking/timer-notifications';
import { createAppContext } from '../store/create-app-context';
import { watchDayChanges } from '../store/day-change';

interface StartupOutcome {
  context?: AppContext;
  error?: unknown;
}

function startSubscribers(context: AppContext): () => void {
  const stopWatchingDays = watchDayChanges(context);
  const stopWatchingTimers = watchTimerNotifications(context);
  const deviceSync = startDeviceSync(context);
  const foregroundSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    deviceSync.invalidateAlerts();
    refreshState(context);
  });
  return () => {
    stopWatchingDays();
    stopWatchingTimers();
    deviceSync.stop();
    foregroundSubscription.remove();
  };
}

/** Both `context` and `error` are undefined while the database opens. */
export function useAppStartup(services: Services): StartupOutcome & { retry(): void } {
  const [outcome, setOutcome] = useState<StartupOutcome>({});

  const startApp = useCallback(() => {
    void createAppContext(services).then(
      (context) => setOutcome({ context }),
      (error: unknown) => {
        console.error(error);
        setOutcome({ error });
      },
    );
  }, [services]);

  useEffect(startApp, [startApp]);
  // In an effect, so that the splash screen covers the first render.
  useEffect(() => {
    if (outcome.context || outcome.error !== undefined) hideSplashScreen();
  }, [outcome]);
  useEffect(() => outcome.context && startSubscribers(outcome.context), [outcome.context]);

  return {
    ...outcome,
    retry() {
      setOutcome({});
      startApp();
    },
  };
}
