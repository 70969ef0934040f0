import type { Entry } from '../../models/Entry';
import type { CoreServices } from '../coreServices';
import { AppError } from '../errors';
import { getVisibleEntry } from '../journal/entryRepository';
import { unlockEntry } from '../journal/unlockEntry';
import type { StoreTransaction } from '../platform/Billing';
import { getCreditBalance, insertLocalLedgerRow } from './ledgerRepository';
import { createSpendRow, createTransactionRows } from './ledgerRows';

export interface CreditService {
  /** Records a credit pack's purchase and refund once each, and ignores other products. */
  applyTransaction(storeTransaction: StoreTransaction): Promise<void>;
  /** Commits the spend and the unlock together. Rejects with ENTRY_NOT_LOCKED or NO_CREDITS. */
  spendCredit(entryId: string): Promise<Entry>;
}

export function createCreditService({ database, time }: CoreServices): CreditService {
  return {
    async applyTransaction(storeTransaction) {
      const rows = createTransactionRows(storeTransaction);
      if (rows.length === 0) return;
      await database.runTransaction(async (transaction) => {
        for (const row of rows) await insertLocalLedgerRow(transaction, row);
      });
    },

    spendCredit: (entryId) =>
      database.runTransaction(async (transaction) => {
        const now = time.getNow();
        const lockedEntry = await getVisibleEntry(transaction, entryId);
        const unlockedEntry = await unlockEntry(transaction, entryId, now);
        const balance = await getCreditBalance(transaction);
        if (balance < 1) {
          throw new AppError('NO_CREDITS', `balance must be at least 1, received ${balance}`);
        }
        await insertLocalLedgerRow(transaction, createSpendRow(lockedEntry, now));
        return unlockedEntry;
      }),
  };
}
