import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
  monthlyDisplayPrice: string | null;
  introductoryOffer: {
    isFreeTrial: boolean;
    isEligible: boolean;
    unit: 'day' | 'week' | 'month' | 'year';
    count: number;
  } | null;
};

/** Times are milliseconds since the Unix epoch. */
export type NativeTransaction = {
  id: string;
  productId: string;
  isVerified: boolean;
  quantity: number;
  purchasedAt: number;
  expiresAt: number | null;
  revokedAt: number | null;
};

export type NativeEntitlement = {
  transaction: NativeTransaction;
  gracePeriodExpiresAt: number | null;
};

/** Methods reject with the code E_CANCELLED, E_NETWORK, E_NOT_ALLOWED or E_STORE. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** Resolves null while the purchase is pending. */
  purchaseProduct(productId: string): Promise<NativeTransaction | null>;
  syncAppStore(): Promise<void>;
  getCurrentEntitlements(): Promise<NativeEntitlement[]>;
  getUnfinishedTransactions(): Promise<NativeTransaction[]>;
  getAllTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  /** Starts forwarding `Transaction.updates` to `onTransactionUpdate`. Idempotent. */
  observeTransactions(): void;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('InksetBilling');
