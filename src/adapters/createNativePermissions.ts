import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
} from 'react-native-permissions';

import type { PermissionKind, Permissions, PermissionStatus } from '../core/platform/Permissions';

const LIBRARY_PERMISSIONS: Record<PermissionKind, Permission> = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
};

/** The library's 'denied' means that the prompt has not been shown; a refusal is 'blocked'. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'restricted',
  granted: 'granted',
  limited: 'granted',
};

export function createNativePermissions(): Permissions {
  return {
    getStatus: async (kind) => STATUSES[await check(LIBRARY_PERMISSIONS[kind])],
    requestPermission: async (kind) => STATUSES[await request(LIBRARY_PERMISSIONS[kind])],
    openSystemSettings: () => openSettings('application'),
  };
}
