import type { Dependencies } from '../core/platform/Dependencies';
import { createNativeAppLifecycle } from './createNativeAppLifecycle';
import { createNativeAudioPlayer } from './createNativeAudioPlayer';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';
import { createNativeBilling } from './createNativeBilling';
import { createNativeBiometrics } from './createNativeBiometrics';
import { createNativeCamera } from './createNativeCamera';
import { createNativeClock } from './createNativeClock';
import { createNativeCloudFiles } from './createNativeCloudFiles';
import { createNativeCloudRecords } from './createNativeCloudRecords';
import { createNativeDeviceLocale } from './createNativeDeviceLocale';
import { createNativeDocumentPicker } from './createNativeDocumentPicker';
import { createNativeFileStore } from './createNativeFileStore';
import { createNativeGeolocation } from './createNativeGeolocation';
import { createNativeHaptics } from './createNativeHaptics';
import { createNativeInstagramStories } from './createNativeInstagramStories';
import { createNativeKeyValueStore } from './createNativeKeyValueStore';
import { createNativeMediaProcessor } from './createNativeMediaProcessor';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativePdfRenderer } from './createNativePdfRenderer';
import { createNativePermissions } from './createNativePermissions';
import { createNativePhotoPicker } from './createNativePhotoPicker';
import { createNativePrivacyCover } from './createNativePrivacyCover';
import { createNativeReminders } from './createNativeReminders';
import { createNativeShareSheet } from './createNativeShareSheet';
import { createNativeZipArchiver } from './createNativeZipArchiver';
import { getNativeAppInfo } from './getNativeAppInfo';
import { openNativeSqlConnection } from './openNativeSqlConnection';

/** Call this before the first render, or a reminder press that launched the app is lost. */
export function createNativeDependencies(metaAppId: string): Dependencies {
  const appLifecycle = createNativeAppLifecycle();
  const clock = createNativeClock(appLifecycle);
  const fileStore = createNativeFileStore();
  return {
    appInfo: getNativeAppInfo(),
    appLifecycle,
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(fileStore.temporaryDirectory),
    billing: createNativeBilling(),
    biometrics: createNativeBiometrics(),
    camera: createNativeCamera(),
    clock,
    cloudFiles: createNativeCloudFiles(),
    cloudRecords: createNativeCloudRecords(),
    deviceLocale: createNativeDeviceLocale(),
    documentPicker: createNativeDocumentPicker(),
    fileStore,
    geolocation: createNativeGeolocation(),
    haptics: createNativeHaptics(),
    instagramStories: createNativeInstagramStories(fileStore, metaAppId),
    keyValueStore: createNativeKeyValueStore(),
    mediaProcessor: createNativeMediaProcessor(),
    network: createNativeNetwork(),
    openSqlConnection: openNativeSqlConnection,
    pdfRenderer: createNativePdfRenderer(fileStore, clock),
    permissions: createNativePermissions(),
    photoPicker: createNativePhotoPicker(),
    privacyCover: createNativePrivacyCover(),
    reminders: createNativeReminders(),
    shareSheet: createNativeShareSheet(fileStore),
    zipArchiver: createNativeZipArchiver(),
  };
}
