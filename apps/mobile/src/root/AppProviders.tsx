import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import type { Services } from '../services/services';
import { AppReactContext } from '../store/hooks';
import { useIsDarkTheme } from '../theme/hooks';
import { darkPaperTheme, lightPaperTheme } from '../theme/paper-theme';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { useAppStartup } from './use-app-startup';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

/** Opens the database, creates the store and starts its subscribers, then renders `children`. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const { context, error, retry } = useAppStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppReactContext value={context}>
        <PaperProvider theme={isDarkTheme ? darkPaperTheme : lightPaperTheme}>
          {context && children}
          {error !== undefined && <DatabaseErrorScreen error={error} onRetry={retry} />}
        </PaperProvider>
      </AppReactContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
