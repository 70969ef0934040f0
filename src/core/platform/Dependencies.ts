import type { AppInfo } from './AppInfo';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { Billing } from './Billing';
import type { Biometrics } from './Biometrics';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { FileStore } from './FileStore';
import type { Geolocation } from './Geolocation';
import type { Haptics } from './Haptics';
import type { InstagramStories } from './InstagramStories';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaProcessor } from './MediaProcessor';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { PrivacyCover } from './PrivacyCover';
import type { Reminders } from './Reminders';
import type { ShareSheet } from './ShareSheet';
import type { SqlConnection } from './SqlConnection';

/** Everything that needs the phone. An entry point hands it to `App`. */
export interface Dependencies {
  appInfo: AppInfo;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  billing: Billing;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  deviceLocale: DeviceLocale;
  fileStore: FileStore;
  geolocation: Geolocation;
  haptics: Haptics;
  instagramStories: InstagramStories;
  keyValueStore: KeyValueStore;
  mediaProcessor: MediaProcessor;
  openSqlConnection(): Promise<SqlConnection>;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  privacyCover: PrivacyCover;
  reminders: Reminders;
  shareSheet: ShareSheet;
}
