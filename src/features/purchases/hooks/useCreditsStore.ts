import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { CREDIT_PACKS } from '../../../models/Product';
import type { PackOffer } from '../services/offers';
import { useCreditBalanceQuery, useOffersQuery } from './purchaseQueries';
import { type Checkout, useCheckout } from './useCheckout';

interface CreditsStore {
  balanceQuery: UseQueryResult<number>;
  packsQuery: UseQueryResult<PackOffer[]>;
  checkout: Checkout;
  selectedPack: PackOffer | undefined;
  selectPack(productId: string): void;
  buyPack(pack: PackOffer): void;
}

/** With `isForUnlock`, goes back to the entry as soon as there is a credit to spend. */
export function useCreditsStore(isForUnlock: boolean): CreditsStore {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const balanceQuery = useCreditBalanceQuery();
  const packsQuery = useOffersQuery(CREDIT_PACKS);
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string | null>(CREDIT_PACKS[0].productId);
  const { clearNotice, isBuying } = checkout;
  const balance = balanceQuery.data ?? 0;

  // An approved or retried purchase arrives as a new balance, which makes its notice obsolete.
  useEffect(clearNotice, [balance, clearNotice]);

  useEffect(() => {
    if (isForUnlock && balance >= 1 && !isBuying) navigation.goBack();
  }, [balance, isBuying, isForUnlock, navigation]);

  return {
    balanceQuery,
    packsQuery,
    checkout,
    selectedPack: packsQuery.data?.find(({ id }) => id === selectedId),
    selectPack: setSelectedId,
    buyPack: (pack) =>
      checkout.buyProduct(pack.id, () => {
        // Without a selection, a late second tap cannot buy the pack again.
        setSelectedId(null);
        showToast(t('purchases.credits.added', { count: pack.creditCount }));
      }),
  };
}
