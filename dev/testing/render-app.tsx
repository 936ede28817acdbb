import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Records } from '../../apps/mobile/src/database/records';
import { AppProviders } from '../../apps/mobile/src/root/AppProviders';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { useAppContext } from '../../apps/mobile/src/store/hooks';
import type { FakeServices } from '../fakes/fake-services';
import { createTestContext } from './create-test-context';

export interface RenderedApp {
  services: FakeServices;
  getContext(): AppContext;
  /** The path and query of the current route. */
  getUrl(): string;
  /** Kills the app. `launchApp(services)` starts it again on the same phone. */
  close(): void;
}

const FRAME_MS = 16;

/** Lets the database work and the renders that follow an event finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** Starts the real routes on a simulated phone, with whatever data it holds. */
export async function launchApp(services: FakeServices, initialUrl = '/'): Promise<RenderedApp> {
  let context: AppContext | undefined;

  function ContextProbe(): null {
    const currentContext = useAppContext();
    useEffect(() => {
      context = currentContext;
    });
    return null;
  }

  function Wrapper({ children }: PropsWithChildren): ReactNode {
    return (
      <AppProviders services={services}>
        <ContextProbe />
        {children}
      </AppProviders>
    );
  }

  const result = renderRouter('apps/mobile/app', { initialUrl, wrapper: Wrapper });
  await flushUpdates();
  return {
    services,
    getContext() {
      if (!context) throw new Error('context is undefined: the database did not open.');
      return context;
    },
    getUrl: result.getPathnameWithParams,
    close: result.unmount,
  };
}

/** Starts an onboarded app that holds `records`. */
export async function renderApp(
  records: Partial<Records> = {},
  initialUrl = '/',
): Promise<RenderedApp> {
  const { services } = await createTestContext(records);
  return launchApp(services, initialUrl);
}

/** Taps the control that has this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Moves the phone's clock and the JavaScript timers, as when the app is in the foreground. */
export async function advanceTime({ services }: RenderedApp, durationMs: number): Promise<void> {
  services.clock.now += durationMs;
  services.notifier.deliverDue(services.clock.now);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Moves the phone's clock while no JavaScript runs, then returns to the foreground. */
export async function spendTimeInBackground(
  { services }: RenderedApp,
  durationMs: number,
): Promise<void> {
  services.clock.now += durationMs;
  services.notifier.deliverDue(services.clock.now);
  await act(async () => emitAppState('active'));
  await flushUpdates();
}

/** React Native's Jest preset records the listeners and the `remove` calls of their subscriptions. */
function emitAppState(status: 'active'): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const [index, [eventType, listener]] of calls.entries()) {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (eventType === 'change' && !isRemoved) listener(status);
  }
}

/** For a test that provokes a failure, which the app logs. Other console output fails a test. */
export function allowErrorLogs(): void {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
}
