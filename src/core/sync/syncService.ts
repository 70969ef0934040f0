import type { CoreServices } from '../coreServices';
import type { Unsubscribe } from '../util/emitter';

export interface SyncService {
  downloadAttachment(attachment: import('../../models/Attachment').Attachment): Promise<void>;
  start(): Unsubscribe;
}

export function createSyncService(core: CoreServices): SyncService {
  void core;
  return { downloadAttachment: async () => undefined, start: () => () => undefined };
}
