import { createNativeBilling } from '../../src/adapters/createNativeBilling';
import NativeInksetBilling, {
  type NativeProduct,
  type NativeTransaction,
} from '../../src/adapters/specs/NativeInksetBilling';
import { PRODUCT_IDS } from '../../src/models/Product';

jest.mock('../../src/adapters/specs/NativeInksetBilling', () => ({
  getProducts: jest.fn(),
  purchaseProduct: jest.fn(),
  syncAppStore: jest.fn(),
  getCurrentEntitlements: jest.fn(),
  getUnfinishedTransactions: jest.fn(),
  getAllTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  showManageSubscriptions: jest.fn(),
  observeTransactions: jest.fn(),
  onTransactionUpdate: jest.fn(),
}));

const nativeModule = jest.mocked(NativeInksetBilling);
const billing = createNativeBilling();

const TRANSACTION = {
  id: '18446744073709551615',
  productId: 'app.inkset.journal.pro.monthly',
  quantity: 1,
  purchasedAt: 1000,
  expiresAt: 2000,
  revokedAt: null,
};
const VERIFIED: NativeTransaction = { ...TRANSACTION, isVerified: true };
const UNVERIFIED: NativeTransaction = { ...TRANSACTION, id: '2', isVerified: false };

function createNativeError(code: string): Error {
  return Object.assign(new Error('native failure'), { code });
}

function createProduct(offer: { isFreeTrial: boolean; isEligible: boolean }): NativeProduct {
  return {
    id: 'app.inkset.journal.pro.yearly',
    displayPrice: '19,99 €',
    monthlyDisplayPrice: '1,67 €',
    introductoryOffer: { ...offer, unit: 'week', count: 1 },
  };
}

beforeEach(() => jest.resetAllMocks());

describe('getProducts', () => {
  it('requests every product of the catalog', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await billing.getProducts();

    expect(nativeModule.getProducts).toHaveBeenCalledWith(PRODUCT_IDS);
  });

  it.each([
    { isFreeTrial: true, isEligible: true, expected: { unit: 'week', count: 1 } },
    { isFreeTrial: true, isEligible: false, expected: null },
    { isFreeTrial: false, isEligible: true, expected: null },
  ])(
    'maps isFreeTrial $isFreeTrial and isEligible $isEligible to freeTrial $expected',
    async ({ expected, ...offer }) => {
      nativeModule.getProducts.mockResolvedValue([createProduct(offer)]);

      expect(await billing.getProducts()).toMatchObject([{ freeTrial: expected }]);
    },
  );

  it('rejects a network error with STORE_UNREACHABLE', async () => {
    nativeModule.getProducts.mockRejectedValue(createNativeError('E_NETWORK'));

    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
  });
});

describe('buy', () => {
  it('returns a verified transaction without finishing it', async () => {
    nativeModule.purchaseProduct.mockResolvedValue(VERIFIED);

    const result = await billing.buy(TRANSACTION.productId);

    expect(result).toEqual({ status: 'purchased', transaction: TRANSACTION });
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('rejects an unverified transaction', async () => {
    nativeModule.purchaseProduct.mockResolvedValue(UNVERIFIED);

    await expect(billing.buy(TRANSACTION.productId)).rejects.toMatchObject({
      code: 'PURCHASE_UNVERIFIED',
    });
  });

  it('reports a pending purchase', async () => {
    nativeModule.purchaseProduct.mockResolvedValue(null);

    expect(await billing.buy(TRANSACTION.productId)).toEqual({ status: 'pending' });
  });

  it('reports a cancellation as a result', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError('E_CANCELLED'));

    expect(await billing.buy(TRANSACTION.productId)).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['E_NETWORK', 'STORE_UNREACHABLE'],
    ['E_NOT_ALLOWED', 'PURCHASE_NOT_ALLOWED'],
    ['E_STORE', 'STORE_FAILED'],
  ])('maps %s to %s', async (nativeCode, code) => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.buy(TRANSACTION.productId)).rejects.toMatchObject({ code });
  });
});

describe('restore', () => {
  it('completes after the App Store sync', async () => {
    nativeModule.syncAppStore.mockResolvedValue();

    expect(await billing.restore()).toBe('completed');
  });

  it('reports a dismissed sign-in prompt as cancelled', async () => {
    nativeModule.syncAppStore.mockRejectedValue(createNativeError('E_CANCELLED'));

    expect(await billing.restore()).toBe('cancelled');
  });
});

describe('currentEntitlements', () => {
  it('extends expiresAt through the billing grace period', async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([
      { transaction: VERIFIED, gracePeriodExpiresAt: 5000 },
    ]);

    expect(await billing.currentEntitlements()).toEqual([
      { productId: TRANSACTION.productId, expiresAt: 5000 },
    ]);
  });

  it('omits an unverified subscription', async () => {
    nativeModule.getCurrentEntitlements.mockResolvedValue([
      { transaction: UNVERIFIED, gracePeriodExpiresAt: null },
    ]);

    expect(await billing.currentEntitlements()).toEqual([]);
  });
});

describe('transactions', () => {
  it('lists only verified unfinished transactions', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([VERIFIED, UNVERIFIED]);

    expect(await billing.getUnfinishedTransactions()).toEqual([TRANSACTION]);
  });

  it('lists only verified refunds', async () => {
    nativeModule.getAllTransactions.mockResolvedValue([
      VERIFIED,
      { ...VERIFIED, id: '3', revokedAt: 1500 },
      { ...UNVERIFIED, revokedAt: 1500 },
    ]);

    expect(await billing.getRevokedTransactions()).toEqual([
      { ...TRANSACTION, id: '3', revokedAt: 1500 },
    ]);
  });

  it('forwards the verified updates that StoreKit replays as observation starts', () => {
    const listener = jest.fn();
    nativeModule.observeTransactions.mockImplementation(() => {
      const emitUpdate = nativeModule.onTransactionUpdate.mock.lastCall?.[0];
      emitUpdate?.(UNVERIFIED);
      emitUpdate?.(VERIFIED);
    });

    billing.subscribeToTransactions(listener);

    expect(listener.mock.calls).toEqual([[TRANSACTION]]);
  });
});
