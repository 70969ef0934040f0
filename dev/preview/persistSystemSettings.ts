import type { MutableObservable } from '../../src/core/util/observable';
import type { FakeDependencies } from '../createFakeDependencies';

function persistValue<Value>(name: string, observable: MutableObservable<Value>): void {
  const key = `preview.${name}`;
  const storedJson = localStorage.getItem(key);
  if (storedJson !== null) observable.setValue(JSON.parse(storedJson));
  observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
}

/** Keeps over a reload what iOS keeps over a relaunch: permissions, enrollment and connectivity. */
export function persistSystemSettings(fakes: FakeDependencies): void {
  const { biometrics, cloud, permissions, reminders } = fakes;
  for (const [kind, status] of Object.entries(permissions.statuses)) {
    persistValue(`${kind}Permission`, status);
  }
  persistValue('notificationPermission', reminders.permissionStatus);
  persistValue('biometryKind', biometrics.kind);
  persistValue('biometryStatus', biometrics.status);
  persistValue('biometryResponse', biometrics.promptResponse);
  persistValue('cloudState', { ...cloud, setValue: cloud.updateState });
}
