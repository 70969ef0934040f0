import type { Unsubscribe } from '../util/emitter';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` each time the device goes from offline to online. */
  subscribeToReconnect(listener: () => void): Unsubscribe;
}
