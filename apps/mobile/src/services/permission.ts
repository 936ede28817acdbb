/** `undetermined`: the system will show its prompt. `denied`: only system settings can allow it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
