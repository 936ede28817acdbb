import type { ReactNode } from 'react';
import { NewerDatabaseError } from '../database/migrate';
import { isFullDiskError } from '../store/notices';
import { ErrorScreen } from './ErrorScreen';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

function getAdvice(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'They were saved by a newer version of Crisper, so please update the app.';
  }
  if (isFullDiskError(error)) return 'Your phone is out of storage. Free up some space first.';
  return 'If trying again does not help, restart your phone.';
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  return (
    <ErrorScreen
      title="Crisper can't open your records"
      message={`Nothing has been changed or deleted. ${getAdvice(error)}`}
      onRetry={onRetry}
    />
  );
}
