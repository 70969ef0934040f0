import { v5 as createNameBasedUuid } from 'uuid';

import type { CreditLedgerRow } from '../../models/CreditLedger';
import type { Entry } from '../../models/Entry';
import { findCreditPack } from '../../models/Product';
import type { Timestamp } from '../../models/Time';
import type { StoreTransaction } from '../platform/Billing';

/** Part of the synced format: a different namespace would duplicate every row. */
const LEDGER_ID_NAMESPACE = '6f1c2b0e-7d54-4c8a-9b3e-51a0d9e4c7f2';

function createRowId(...parts: (string | number)[]): string {
  return createNameBasedUuid(parts.join(':'), LEDGER_ID_NAMESPACE);
}

/**
 * A refunded transaction yields its purchase row too, so the two cancel out on a device that
 * never saw the purchase. A product other than a credit pack yields no row.
 */
export function createTransactionRows(transaction: StoreTransaction): CreditLedgerRow[] {
  const pack = findCreditPack(transaction.productId);
  if (!pack) return [];

  const creditCount = pack.creditCount * transaction.quantity;
  const purchase: CreditLedgerRow = {
    id: createRowId('purchase', transaction.id),
    delta: creditCount,
    reason: 'purchase',
    entryId: null,
    transactionId: transaction.id,
    at: transaction.purchasedAt,
  };
  if (transaction.revokedAt === null) return [purchase];

  const refund: CreditLedgerRow = {
    ...purchase,
    id: createRowId('refund', transaction.id),
    delta: -creditCount,
    reason: 'refund',
    at: transaction.revokedAt,
  };
  return [purchase, refund];
}

/**
 * Two offline devices that unlock the same entry derive the same id and so pay once. `addedAt`
 * distinguishes a restored entry, whose unlock count can repeat one that was already paid for.
 */
export function createSpendRow(
  lockedEntry: Pick<Entry, 'id' | 'addedAt' | 'unlockTimes'>,
  now: Timestamp,
): CreditLedgerRow {
  return {
    id: createRowId('spend', lockedEntry.id, lockedEntry.addedAt, lockedEntry.unlockTimes.length),
    delta: -1,
    reason: 'spend',
    entryId: lockedEntry.id,
    transactionId: null,
    at: now,
  };
}
