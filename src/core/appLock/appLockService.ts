import type { CoreServices } from '../coreServices';
import type { Unsubscribe } from '../util/emitter';

export interface AppLockService {
  confirmIdentity(reason: string): Promise<boolean>;
  start(): Unsubscribe;
}

export function createAppLockService(core: CoreServices): AppLockService {
  void core;
  return { confirmIdentity: async () => true, start: () => () => undefined };
}
