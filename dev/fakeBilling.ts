import { AppError } from '../src/core/errors';
import type { Billing, StoreProduct, StoreTransaction } from '../src/core/platform/Billing';
import type { Clock } from '../src/core/platform/Clock';
import type { KeyValueStore } from '../src/core/platform/KeyValueStore';
import { createEmitter } from '../src/core/util/emitter';
import { createObservable, type Observable } from '../src/core/util/observable';
import { findProPlan, PRODUCT_IDS, type ProductId } from '../src/models/Product';
import { DAY_MS, SECOND_MS, type Timestamp } from '../src/models/Time';

export const SLOW_REPLY_MS = 3 * SECOND_MS;

const STORAGE_KEY = 'dev.billing';
const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS = { yearly: 365, monthly: 30 };
const DISPLAY_PRICES: Record<ProductId, string> = {
  'app.inkset.journal.pro.yearly': '$19.99',
  'app.inkset.journal.pro.monthly': '$2.99',
  'app.inkset.journal.credits.1': '$0.99',
  'app.inkset.journal.credits.5': '$3.99',
  'app.inkset.journal.credits.15': '$9.99',
};

export const PURCHASE_OUTCOMES = ['purchase', 'cancel', 'refuse', 'askToBuy'] as const;

export interface FakeBillingBehavior {
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  isReachable: boolean;
  isSlow: boolean;
}

export interface FakeBillingState extends FakeBillingBehavior {
  transactions: StoreTransaction[];
  unfinishedIds: string[];
  /** Purchases that await an Ask to Buy decision. */
  pendingProductIds: string[];
}

export interface FakeBilling extends Billing {
  state: Observable<FakeBillingState>;
  setBehavior(behavior: Partial<FakeBillingBehavior>): void;
  /** Completes a purchase outside the app, as an offer code or another device does. */
  deliverPurchase(productId: string): StoreTransaction;
  approvePendingPurchases(): void;
  declinePendingPurchases(): void;
  redeliverTransaction(transactionId: string): void;
  refundTransaction(transactionId: string): void;
  /** Moves the expiry of every subscription. Nothing renews by itself. */
  setExpiry(expiresAt: Timestamp): void;
}

const INITIAL_STATE: FakeBillingState = {
  purchaseOutcome: 'purchase',
  isReachable: true,
  isSlow: false,
  transactions: [],
  unfinishedIds: [],
  pendingProductIds: [],
};

/** `storage` holds the state of the App Store account, so it survives a restart of the app. */
export function createFakeBilling(clock: Clock, storage: KeyValueStore): FakeBilling {
  const storedState = storage.getString(STORAGE_KEY);
  const state = createObservable<FakeBillingState>(
    storedState === undefined ? INITIAL_STATE : JSON.parse(storedState),
  );
  const updates = createEmitter<StoreTransaction>();

  function updateState(changes: Partial<FakeBillingState>): void {
    const nextState = { ...state.getValue(), ...changes };
    storage.setString(STORAGE_KEY, JSON.stringify(nextState));
    state.setValue(nextState);
  }

  function getTransactions(): StoreTransaction[] {
    return state.getValue().transactions;
  }

  function getSubscriptions(): StoreTransaction[] {
    return getTransactions().filter(({ productId }) => findProPlan(productId));
  }

  function hasFreeTrial(productId: string): boolean {
    return findProPlan(productId)?.period === 'yearly' && getSubscriptions().length === 0;
  }

  function getProduct(productId: ProductId): StoreProduct {
    return {
      id: productId,
      displayPrice: DISPLAY_PRICES[productId],
      monthlyDisplayPrice: findProPlan(productId)?.period === 'yearly' ? '$1.67' : null,
      freeTrial: hasFreeTrial(productId) ? { unit: 'week', count: 1 } : null,
    };
  }

  function calculateExpiry(productId: string): Timestamp | null {
    const plan = findProPlan(productId);
    if (!plan) return null;
    const dayCount = hasFreeTrial(productId) ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[plan.period];
    return clock.getDeviceTime() + dayCount * DAY_MS;
  }

  function createTransaction(productId: string): StoreTransaction {
    const { transactions, unfinishedIds } = state.getValue();
    const transaction = {
      id: `${clock.getDeviceTime()}${transactions.length}`,
      productId,
      quantity: 1,
      purchasedAt: clock.getDeviceTime(),
      expiresAt: calculateExpiry(productId),
      revokedAt: null,
    };
    updateState({
      transactions: [...transactions, transaction],
      unfinishedIds: [...unfinishedIds, transaction.id],
    });
    return transaction;
  }

  function updateTransaction(transactionId: string, changes: Partial<StoreTransaction>): void {
    const previous = getTransactions().find(({ id }) => id === transactionId);
    if (!previous) throw new Error(`Unknown transactionId ${transactionId}`);
    const updated = { ...previous, ...changes };
    updateState({
      transactions: getTransactions().map((item) => (item === previous ? updated : item)),
    });
    updates.emit(updated);
  }

  function deliverPurchase(productId: string): StoreTransaction {
    const transaction = createTransaction(productId);
    updates.emit(transaction);
    return transaction;
  }

  async function simulateRequest(): Promise<void> {
    if (state.getValue().isSlow) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, SLOW_REPLY_MS));
    }
    if (!state.getValue().isReachable) {
      throw new AppError('STORE_UNREACHABLE', 'isReachable is false');
    }
  }

  return {
    async getProducts() {
      await simulateRequest();
      return PRODUCT_IDS.map(getProduct);
    },
    async buy(productId) {
      await simulateRequest();
      switch (state.getValue().purchaseOutcome) {
        case 'purchase':
          return { status: 'purchased', transaction: createTransaction(productId) };
        case 'cancel':
          return { status: 'cancelled' };
        case 'askToBuy':
          updateState({ pendingProductIds: [...state.getValue().pendingProductIds, productId] });
          return { status: 'pending' };
        case 'refuse':
          throw new AppError('STORE_FAILED', `purchaseOutcome is refuse for ${productId}`);
      }
    },
    async restore() {
      await simulateRequest();
      return 'completed';
    },
    currentEntitlements: async () =>
      getSubscriptions().flatMap(({ productId, expiresAt, revokedAt }) =>
        revokedAt === null && expiresAt !== null && expiresAt > clock.getDeviceTime()
          ? [{ productId, expiresAt }]
          : [],
      ),
    subscribeToTransactions: updates.subscribe,
    getUnfinishedTransactions: async () =>
      getTransactions().filter(({ id }) => state.getValue().unfinishedIds.includes(id)),
    getRevokedTransactions: async () =>
      getTransactions().filter(({ revokedAt }) => revokedAt !== null),
    async finishTransaction(transactionId) {
      const { unfinishedIds } = state.getValue();
      updateState({ unfinishedIds: unfinishedIds.filter((id) => id !== transactionId) });
    },
    showManageSubscriptions: simulateRequest,

    state,
    setBehavior: updateState,
    deliverPurchase,
    approvePendingPurchases() {
      const { pendingProductIds } = state.getValue();
      updateState({ pendingProductIds: [] });
      pendingProductIds.forEach(deliverPurchase);
    },
    declinePendingPurchases: () => updateState({ pendingProductIds: [] }),
    redeliverTransaction: (id) => updateTransaction(id, {}),
    refundTransaction: (id) => updateTransaction(id, { revokedAt: clock.getDeviceTime() }),
    setExpiry: (expiresAt) =>
      getSubscriptions().forEach(({ id }) => updateTransaction(id, { expiresAt })),
  };
}
