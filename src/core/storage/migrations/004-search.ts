export const searchMigration: string[] = [];
