import { openAsync } from '@op-engineering/op-sqlite';

import type { SqlConnection } from '../core/platform/SqlConnection';

/** The file is in Library, which device backups include and the Files app does not show. */
const DATABASE_NAME = 'inkset.sqlite';

export async function openNativeSqlConnection(): Promise<SqlConnection> {
  const database = await openAsync({ name: DATABASE_NAME });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
