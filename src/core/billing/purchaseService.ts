import type { Entitlement } from '../../models/Entitlement';
import { MINUTE_MS, type Timestamp } from '../../models/Time';
import type { CoreServices } from '../coreServices';
import { AppError } from '../errors';
import type { PurchaseResult, StoreTransaction } from '../platform/Billing';
import { combineSubscriptions, type Unsubscribe } from '../util/emitter';
import type { Observable } from '../util/observable';
import { createCreditService, type CreditService } from './creditService';
import { createEntitlementService } from './entitlementService';

export const RECONCILE_RETRY_MS = MINUTE_MS;

export type PurchaseStatus = PurchaseResult['status'];

export type RestoreStatus = 'restored' | 'nothingToRestore' | 'cancelled';

export interface PurchaseService extends Pick<CreditService, 'spendCredit'> {
  entitlement: Observable<Entitlement>;
  isPro(): boolean;
  /** A call made while the same product is being bought joins that purchase. */
  buyProduct(productId: string): Promise<PurchaseStatus>;
  restorePurchases(): Promise<RestoreStatus>;
  manageSubscription(): Promise<void>;
  /** Processes every unfinished or refunded transaction, then refreshes the entitlement. */
  reconcilePurchases(): Promise<void>;
  /** Reconciles now, on each transaction, on foreground, when Pro expires and after a failure. */
  start(): Unsubscribe;
}

export function createPurchaseService(core: CoreServices): PurchaseService {
  const { time } = core;
  const { appLifecycle, billing } = core.dependencies;
  const entitlement = createEntitlementService(core);
  const credits = createCreditService(core);
  const activePurchases = new Map<string, Promise<PurchaseStatus>>();
  let lastReconciledAt: Timestamp = -Infinity;
  let retryAt: Timestamp = Infinity;

  /** The store redelivers a transaction until it is finished, so finishing comes last. */
  async function processTransaction(transaction: StoreTransaction): Promise<void> {
    await credits.applyTransaction(transaction);
    await entitlement.applyTransaction(transaction);
    await billing.finishTransaction(transaction.id);
  }

  function scheduleRetry(): void {
    retryAt = time.getNow() + RECONCILE_RETRY_MS;
  }

  async function reconcilePurchases(): Promise<void> {
    const transactions = [
      ...(await billing.getUnfinishedTransactions()),
      ...(await billing.getRevokedTransactions()),
    ];
    for (const transaction of transactions) await processTransaction(transaction);
    await entitlement.refreshEntitlement();
  }

  function reconcileOrRetry(): void {
    lastReconciledAt = time.getNow();
    retryAt = Infinity;
    reconcilePurchases().catch(scheduleRetry);
  }

  function handleTick(): void {
    const now = time.getNow();
    const expiresAt = entitlement.getValue().expiresAt ?? Infinity;
    const hasJustExpired = lastReconciledAt < expiresAt && expiresAt <= now;
    if (hasJustExpired || now >= retryAt) reconcileOrRetry();
  }

  async function runPurchase(productId: string): Promise<PurchaseStatus> {
    const result = await billing.buy(productId);
    if (result.status === 'purchased') {
      await processTransaction(result.transaction).catch((cause: unknown) => {
        scheduleRetry();
        const message = `transaction ${result.transaction.id} is unfinished: ${String(cause)}`;
        throw new AppError('PURCHASE_NOT_RECORDED', message, { cause });
      });
    }
    return result.status;
  }

  return {
    entitlement,
    isPro: entitlement.isPro,
    spendCredit: credits.spendCredit,

    buyProduct(productId) {
      const purchase =
        activePurchases.get(productId) ??
        runPurchase(productId).finally(() => activePurchases.delete(productId));
      activePurchases.set(productId, purchase);
      return purchase;
    },

    async restorePurchases() {
      if ((await billing.restore()) === 'cancelled') return 'cancelled';
      await reconcilePurchases();
      return entitlement.isPro() ? 'restored' : 'nothingToRestore';
    },

    async manageSubscription() {
      await billing.showManageSubscriptions();
      reconcileOrRetry();
    },

    reconcilePurchases,

    start() {
      const unsubscribe = combineSubscriptions(
        billing.subscribeToTransactions((transaction) => {
          processTransaction(transaction).then(reconcileOrRetry, scheduleRetry);
        }),
        appLifecycle.subscribe((state) => {
          if (state === 'active') reconcileOrRetry();
        }),
        time.subscribe(handleTick),
      );
      reconcileOrRetry();
      return unsubscribe;
    },
  };
}
