import type { Entitlement } from '../../models/Entitlement';
import { findProPlan } from '../../models/Product';
import type { Timestamp } from '../../models/Time';
import type { CoreServices } from '../coreServices';
import { AppError } from '../errors';
import type { StoreTransaction } from '../platform/Billing';
import { createObservable, type Observable } from '../util/observable';
import { createTaskQueue } from '../util/taskQueue';
import { getProStatus } from './proStatus';

const INITIAL_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null, checkedAt: 0 };

/** Publishes the cached entitlement. */
export interface EntitlementService extends Observable<Entitlement> {
  isPro(): boolean;
  /** Rejects and keeps the cache when the store cannot confirm that Pro has ended. */
  refreshEntitlement(): Promise<void>;
  /** Applies a subscription's purchase, renewal or refund, and ignores other products. */
  applyTransaction(transaction: StoreTransaction): Promise<void>;
}

export function createEntitlementService(core: CoreServices): EntitlementService {
  const { deviceStore, time } = core;
  const { billing, network } = core.dependencies;
  const { getValue, setValue, subscribe } = createObservable(
    deviceStore.getItem('entitlement') ?? INITIAL_ENTITLEMENT,
  );
  // Without the queue, a slow refresh could overwrite a purchase that completed after it began.
  const { runTask } = createTaskQueue();

  function saveEntitlement(expiresAt: Timestamp | null): void {
    const entitlement = { isPro: expiresAt !== null, expiresAt, checkedAt: time.getNow() };
    deviceStore.setItem('entitlement', entitlement);
    setValue(entitlement);
  }

  /** StoreKit can answer a product request from its cache, so the network is checked too. */
  async function assertStoreReachable(): Promise<void> {
    if (!(await network.isOnline()) || (await billing.getProducts()).length === 0) {
      throw new AppError('STORE_UNREACHABLE', 'The device is offline or no product was returned');
    }
  }

  async function readExpiry(): Promise<Timestamp | null> {
    const expiryTimes = (await billing.currentEntitlements())
      .filter(({ productId }) => findProPlan(productId))
      .map(({ expiresAt }) => expiresAt);
    return expiryTimes.length > 0 ? Math.max(...expiryTimes) : null;
  }

  async function refreshEntitlement(): Promise<void> {
    const expiresAt = await readExpiry();
    const needsConfirmation = expiresAt === null ? getValue().isPro : expiresAt <= time.getNow();
    if (needsConfirmation) await assertStoreReachable();
    saveEntitlement(expiresAt);
  }

  async function applyTransaction(transaction: StoreTransaction): Promise<void> {
    const { productId, expiresAt, revokedAt } = transaction;
    if (!findProPlan(productId) || expiresAt === null) return;

    const cachedExpiresAt = getValue().expiresAt;
    if (revokedAt !== null) {
      // The refund of an earlier period leaves the current one in force.
      if (expiresAt === cachedExpiresAt) saveEntitlement(null);
    } else if (expiresAt <= time.getNow()) {
      // Either a redelivery of an old period, or a new purchase while the app's clock runs ahead.
      await refreshEntitlement();
    } else if (expiresAt > (cachedExpiresAt ?? 0)) {
      saveEntitlement(expiresAt);
    }
  }

  return {
    getValue,
    subscribe,
    isPro: () => getProStatus(getValue(), time.getNow()) !== 'free',
    refreshEntitlement: () => runTask(refreshEntitlement),
    applyTransaction: (transaction) => runTask(() => applyTransaction(transaction)),
  };
}
