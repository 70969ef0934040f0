import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { PurchaseStatus, RestoreStatus } from '../../../core/billing/purchaseService';
import { type ErrorCode, getErrorCode } from '../../../core/errors';
import { useServices } from '../../../hooks/useServices';

export type CheckoutNotice =
  { kind: 'pending' | 'nothingToRestore' } | { kind: 'error'; code: ErrorCode };

export interface Checkout {
  /** The outcome of the last request, unless it succeeded or the user cancelled it. */
  notice: CheckoutNotice | null;
  isBuying: boolean;
  isRestoring: boolean;
  buyProduct(productId: string, onPurchased?: () => void): void;
  restorePurchases(): void;
  clearNotice(): void;
}

export function useCheckout(): Checkout {
  const { purchases, dependencies } = useServices();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  const clearNotice = useCallback(() => setNotice(null), []);

  const noticeCallbacks = {
    onMutate: clearNotice,
    onSuccess(status: PurchaseStatus | RestoreStatus) {
      if (status === 'pending' || status === 'nothingToRestore') setNotice({ kind: status });
      if (status === 'purchased' || status === 'restored')
        dependencies.haptics.playHaptic('success');
    },
    onError: (error: Error) => setNotice({ kind: 'error', code: getErrorCode(error) }),
  };
  const purchase = useMutation({ mutationFn: purchases.buyProduct, ...noticeCallbacks });
  const restore = useMutation({ mutationFn: purchases.restorePurchases, ...noticeCallbacks });

  return {
    notice,
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    buyProduct: (productId, onPurchased) =>
      purchase.mutate(productId, {
        onSuccess(status) {
          if (status === 'purchased') onPurchased?.();
        },
      }),
    restorePurchases: () => restore.mutate(),
    clearNotice,
  };
}
