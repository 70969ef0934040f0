import type { Entitlement } from '../../models/Entitlement';
import { DAY_MS, type Timestamp } from '../../models/Time';

export const GRACE_PERIOD_MS = 3 * DAY_MS;

/** 'grace' is Pro that has expired without the store confirming either expiry or renewal. */
export type ProStatus = 'free' | 'active' | 'grace';

/**
 * The store can confirm a subscription after `expiresAt` when the app's clock runs ahead. The
 * grace period then starts at that confirmation.
 */
export function getGraceEndsAt({ expiresAt, checkedAt }: Entitlement): Timestamp {
  return Math.max(expiresAt ?? checkedAt, checkedAt) + GRACE_PERIOD_MS;
}

export function getProStatus(entitlement: Entitlement, now: Timestamp): ProStatus {
  const { isPro, expiresAt, checkedAt } = entitlement;
  if (!isPro || expiresAt === null || now >= getGraceEndsAt(entitlement)) return 'free';
  return now < expiresAt || checkedAt >= expiresAt ? 'active' : 'grace';
}
