import { journalMigration } from './001-journal';
import { ledgerMigration } from './002-ledger';
import { syncMigration } from './003-sync';
import { searchMigration } from './004-search';

/** Append only: a released migration never changes. */
export const MIGRATIONS = [journalMigration, ledgerMigration, syncMigration, searchMigration];
