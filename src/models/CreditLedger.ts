import type { Timestamp } from './Time';

export const LEDGER_REASONS = ['purchase', 'spend', 'refund'] as const;

export type LedgerReason = (typeof LEDGER_REASONS)[number];

export interface CreditLedgerRow {
  /** Derived from the event, so every device gives one purchase, refund or spend the same id. */
  id: string;
  delta: number;
  reason: LedgerReason;
  entryId: string | null;
  transactionId: string | null;
  at: Timestamp;
}
