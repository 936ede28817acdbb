import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorScreen } from './ErrorScreen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Everything you saved is still on your phone."
      onRetry={retry}
    />
  );
}
