import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Every screen after onboarding. */
export function MainLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
