import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotificationTaps } from '../features/alerts/use-notification-taps';

/** Every screen after onboarding. */
export function MainLayout(): ReactNode {
  useNotificationTaps();
  return <Stack screenOptions={{ headerShown: false }} />;
}
