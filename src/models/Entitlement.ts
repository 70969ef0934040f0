import type { Timestamp } from './Time';

/** The last Pro status that the store confirmed. */
export interface Entitlement {
  isPro: boolean;
  expiresAt: Timestamp | null;
  checkedAt: Timestamp;
}
