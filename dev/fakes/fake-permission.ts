import type {
  PermissionService,
  PermissionStatus,
} from '../../apps/mobile/src/services/permission';

export interface FakePermission extends PermissionService {
  permission: {
    status: PermissionStatus;
    /** What the user answers when the system asks. */
    answer: PermissionStatus;
  };
}

export function createFakePermission(status: PermissionStatus): FakePermission {
  const permission: FakePermission['permission'] = { status, answer: 'granted' };
  return {
    permission,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    },
  };
}
