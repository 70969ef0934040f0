export const ledgerMigration: string[] = [];
