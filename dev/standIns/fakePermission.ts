import type { Permission } from '../../src/platform';

/** `undecided` becomes `granted` on the first request. */
export type PermissionStatus = 'undecided' | 'granted' | 'denied';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  openSettingsCount: number;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undecided',
    openSettingsCount: 0,
    isGranted: async () => permission.status === 'granted',
    async request() {
      if (permission.status === 'undecided') permission.status = 'granted';
      return permission.status === 'granted';
    },
    async openSettings() {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}
