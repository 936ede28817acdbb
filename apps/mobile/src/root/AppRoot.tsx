import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Services } from '../services/services';
import { FONT_FILES } from '../theme/font-files';
import { AppProviders } from './AppProviders';

// AppProviders hides the splash screen once the database is open.
void preventAutoHideAsync();

const routeContext = require.context('../../app');

interface AppRootProps extends PropsWithChildren {
  services: Services;
}

/** The whole app. `children` appear above the screens and can use the store. */
export function AppRoot({ services, children }: AppRootProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services}>
      {children}
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
