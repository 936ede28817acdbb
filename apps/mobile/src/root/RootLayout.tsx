import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { DialogBackground } from '../components/DialogBackground';
import { useAppState } from '../store/hooks';
import { useColors, useIsDarkTheme } from '../theme/hooks';
import { useNoticeLifetime } from './use-notice-lifetime';

export function RootLayout(): ReactNode {
  useNoticeLifetime();
  const hasProfile = useAppState((state) => state.profile !== undefined);
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <DialogBackground>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={hasProfile}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasProfile}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </DialogBackground>
    </ThemeProvider>
  );
}
