import type { i18n } from 'i18next';
import { v4 as createUuid } from 'uuid';

import { createDayMonitor, type DayMonitor } from './journal/dayMonitor';
import { createLockTimeService, type LockTimeService } from './journal/lockTimeService';
import { createMediaService, type MediaService } from './media/mediaService';
import { createPlaybackCoordinator, type PlaybackCoordinator } from './media/playbackCoordinator';
import type { Dependencies } from './platform/Dependencies';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import type { Database } from './storage/database';
import { createDeviceStore, type DeviceStore } from './storage/deviceStore';
import { createTimeService, type TimeService } from './time/timeService';

/** What every feature service is built from. */
export interface CoreServices {
  dependencies: Dependencies;
  database: Database;
  translator: i18n;
  /** New at each launch: a stored id would be cloned by a backup restored on a second device. */
  deviceId: string;
  deviceStore: DeviceStore;
  settings: SettingsService;
  time: TimeService;
  today: DayMonitor;
  lockTime: LockTimeService;
  media: MediaService;
  playback: PlaybackCoordinator;
}

export async function createCoreServices(
  dependencies: Dependencies,
  database: Database,
  translator: i18n,
): Promise<CoreServices> {
  const deviceStore = createDeviceStore(dependencies.keyValueStore);
  const time = createTimeService({ ...dependencies, deviceStore });
  return {
    dependencies,
    database,
    translator,
    deviceId: createUuid(),
    deviceStore,
    settings: createSettingsService(deviceStore),
    time,
    today: await createDayMonitor(database, time),
    lockTime: createLockTimeService(database, time),
    media: createMediaService(database, dependencies.fileStore),
    playback: createPlaybackCoordinator(),
  };
}
