import type { AppLifecycleState } from '../src/core/platform/AppLifecycle';
import type { Dependencies } from '../src/core/platform/Dependencies';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import type { DevFileStore } from './fakeFileStore';
import { createFakeGeolocation, type FakeGeolocation } from './fakeGeolocation';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeInstagramStories, type FakeInstagramStories } from './fakeInstagramStories';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakePrivacyCover, type FakePrivacyCover } from './fakePrivacyCover';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';

/** The stand-ins that differ between Node and the browser. */
export interface HostDependencies extends Pick<
  Dependencies,
  'clock' | 'deviceLocale' | 'keyValueStore' | 'openSqlConnection'
> {
  fileStore: DevFileStore;
}

export interface FakeDependencies extends Dependencies {
  appLifecycle: MutableObservable<AppLifecycleState>;
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  fileStore: DevFileStore;
  geolocation: FakeGeolocation;
  haptics: FakeHaptics;
  instagramStories: FakeInstagramStories;
  permissions: FakePermissions;
  privacyCover: FakePrivacyCover;
  reminders: FakeReminders;
  shareSheet: FakeShareSheet;
}

/** The fakes that the tests, the benchmarks and the preview share. None imports React Native. */
export function createFakeDependencies<Host extends HostDependencies>(
  host: Host,
): FakeDependencies & Host {
  const { clock, fileStore, keyValueStore } = host;
  const appLifecycle = createObservable<AppLifecycleState>('active');
  return {
    appInfo: { version: '1.0.0', buildNumber: '1' },
    appLifecycle,
    billing: createFakeBilling(clock, keyValueStore),
    biometrics: createFakeBiometrics(appLifecycle),
    geolocation: createFakeGeolocation(clock),
    haptics: createFakeHaptics(),
    instagramStories: createFakeInstagramStories(fileStore),
    permissions: createFakePermissions(),
    privacyCover: createFakePrivacyCover(appLifecycle),
    reminders: createFakeReminders(clock),
    shareSheet: createFakeShareSheet(fileStore),
    ...host,
  };
}
