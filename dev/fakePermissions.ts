import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../src/core/platform/Permissions';
import { createObservable, type MutableObservable } from '../src/core/util/observable';

export interface FakePermissions extends Permissions {
  readonly statuses: Record<PermissionKind, MutableObservable<PermissionStatus>>;
  /** The status that an 'undetermined' permission takes when it is requested. */
  readonly promptResponse: MutableObservable<'granted' | 'denied'>;
  readonly settingsOpenCount: MutableObservable<number>;
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
}

export function createFakePermissions(): FakePermissions {
  const statuses = {
    camera: createObservable<PermissionStatus>('undetermined'),
    microphone: createObservable<PermissionStatus>('undetermined'),
    location: createObservable<PermissionStatus>('undetermined'),
  };
  const promptResponse = createObservable<'granted' | 'denied'>('granted');
  const settingsOpenCount = createObservable(0);

  return {
    statuses,
    promptResponse,
    settingsOpenCount,
    setStatus: (kind, status) => statuses[kind].setValue(status),
    getStatus: async (kind) => statuses[kind].getValue(),
    async requestPermission(kind) {
      const status = statuses[kind];
      if (status.getValue() === 'undetermined') status.setValue(promptResponse.getValue());
      return status.getValue();
    },
    async openSystemSettings() {
      settingsOpenCount.setValue(settingsOpenCount.getValue() + 1);
    },
  };
}
