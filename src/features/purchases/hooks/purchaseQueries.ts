import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCreditBalance, listLedgerRows } from '../../../core/billing/ledgerRepository';
import { AppError } from '../../../core/errors';
import type { StoreProduct } from '../../../core/platform/Billing';
import { useDependencies, useServices } from '../../../hooks/useServices';
import type { CreditLedgerRow } from '../../../models/CreditLedger';

/** The items of `catalog` that the store sells, in catalog order, each with its store product. */
export function useOffersQuery<Item extends { productId: string }>(
  catalog: readonly Item[],
): UseQueryResult<(Item & StoreProduct)[]> {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['offers', catalog],
    queryFn: async () => {
      const products = await billing.getProducts();
      const offers = catalog.flatMap((item) => {
        const product = products.find(({ id }) => id === item.productId);
        return product ? [{ ...item, ...product }] : [];
      });
      if (offers.length === 0) {
        throw new AppError('STORE_UNREACHABLE', `0 of ${catalog.length} products were returned`);
      }
      return offers;
    },
    // Prices and trial eligibility change outside the app, so every visit loads them again.
    gcTime: 0,
  });
}

export function useCreditBalanceQuery(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({ queryKey: ['ledger', 'balance'], queryFn: () => getCreditBalance(database) });
}

export function useLedgerRowsQuery(rowLimit: number): UseQueryResult<CreditLedgerRow[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['ledger', 'rows', rowLimit],
    queryFn: () => listLedgerRows(database, rowLimit),
    placeholderData: keepPreviousData,
  });
}
