import type { AppLockService } from '../appLock/appLockService';
import type { CoreServices } from '../coreServices';
import type { SyncService } from '../sync/syncService';
import type { Unsubscribe } from '../util/emitter';
import { deleteAllWorkDirectories } from './workDirectory';

export interface ArchiveService {
  start(): Unsubscribe;
}

export function createArchiveService(
  services: CoreServices & { appLock: AppLockService; sync: SyncService },
): ArchiveService {
  return {
    start() {
      Promise.allSettled([deleteAllWorkDirectories(services.dependencies.fileStore)]);
      return () => undefined;
    },
  };
}
