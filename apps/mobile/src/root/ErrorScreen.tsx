import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../components/ActionButton';
import { EmptyState } from '../components/EmptyState';
import { createStylesHook } from '../theme/hooks';
import { spacing } from '../theme/metrics';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** A full-screen failure. It depends on neither the store nor the router. */
export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState title={title} message={message} expression="concerned">
          <ActionButton label="Try again" icon={RefreshCw} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
