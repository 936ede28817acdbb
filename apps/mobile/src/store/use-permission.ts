import { useCallback, useEffect, useState } from 'react';
import type { PermissionService, PermissionStatus } from '../services/permission';
import { refreshState, subscribeToRevisions } from './commit';
import { useAppContext } from './hooks';

interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
}

/** Follows a permission, which the user can change in system settings while the app is away. */
export function usePermission(service: PermissionService): Permission {
  const context = useAppContext();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = (): void => void service.getPermission().then(setStatus);
    readStatus();
    return subscribeToRevisions(context, readStatus);
  }, [context, service]);

  const requestPermission = useCallback(async () => {
    const nextStatus = await service.requestPermission();
    refreshState(context);
    return nextStatus;
  }, [context, service]);

  return { status, requestPermission };
}
