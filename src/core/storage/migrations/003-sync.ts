export const syncMigration: string[] = [];
