import type { AppLifecycleState } from '../src/core/platform/AppLifecycle';
import type { Dependencies } from '../src/core/platform/Dependencies';
import { createObservable, type MutableObservable } from '../src/core/util/observable';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder, type FakeAudioRecorder } from './fakeAudioRecorder';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeCloud, type FakeCloud } from './fakeCloud';
import { createFakeCloudServer, type FakeCloudServer } from './fakeCloudServer';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import type { DevFileStore } from './fakeFileStore';
import { createFakeGeolocation, type FakeGeolocation } from './fakeGeolocation';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeInstagramStories, type FakeInstagramStories } from './fakeInstagramStories';
import { createFakeMediaProcessor, type FakeMediaProcessor } from './fakeMediaProcessor';
import { createFakePdfRenderer } from './fakePdfRenderer';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePrivacyCover, type FakePrivacyCover } from './fakePrivacyCover';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeZipArchiver } from './fakeZipArchiver';
import { createStubMediaProcessor } from './stubMedia';

/** The stand-ins that differ between Node and the browser. */
export interface HostDependencies extends Pick<
  Dependencies,
  'clock' | 'deviceLocale' | 'keyValueStore' | 'openSqlConnection'
> {
  fileStore: DevFileStore;
  /** Another device's `cloud.server`, to share its iCloud account. */
  cloudServer?: FakeCloudServer;
}

export interface FakeDependencies extends Dependencies {
  appLifecycle: MutableObservable<AppLifecycleState>;
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  cloud: FakeCloud;
  documentPicker: FakeDocumentPicker;
  fileStore: DevFileStore;
  geolocation: FakeGeolocation;
  haptics: FakeHaptics;
  instagramStories: FakeInstagramStories;
  mediaProcessor: FakeMediaProcessor;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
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
  const cloud = createFakeCloud(host.cloudServer ?? createFakeCloudServer(clock), fileStore);
  return {
    appInfo: { version: '1.0.0', buildNumber: '1' },
    appLifecycle,
    audioPlayer: createFakeAudioPlayer(clock, fileStore),
    audioRecorder: createFakeAudioRecorder(clock, fileStore),
    billing: createFakeBilling(clock, keyValueStore),
    biometrics: createFakeBiometrics(appLifecycle),
    camera: createFakeCamera(clock, fileStore, appLifecycle),
    cloud,
    cloudFiles: cloud.files,
    cloudRecords: cloud.records,
    documentPicker: createFakeDocumentPicker(fileStore),
    geolocation: createFakeGeolocation(clock),
    haptics: createFakeHaptics(),
    instagramStories: createFakeInstagramStories(fileStore),
    mediaProcessor: createFakeMediaProcessor(clock, createStubMediaProcessor(fileStore)),
    network: cloud.network,
    pdfRenderer: createFakePdfRenderer(fileStore),
    permissions: createFakePermissions(),
    photoPicker: createFakePhotoPicker(clock, fileStore),
    privacyCover: createFakePrivacyCover(appLifecycle),
    reminders: createFakeReminders(clock),
    shareSheet: createFakeShareSheet(fileStore),
    zipArchiver: createFakeZipArchiver(fileStore),
    ...host,
  };
}
