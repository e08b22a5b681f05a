import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '../../config/storage';
import type { SqlDriver, SqlValue } from '../../types/sql';

export function createExpoSqlDriver(connection: SQLiteDatabase): SqlDriver {
  return {
    async execute(sql, parameters = []) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => connection.execAsync(sql),
    close: () => connection.closeAsync(),
  };
}

export async function openAppDatabase(): Promise<SqlDriver> {
  return createExpoSqlDriver(await openDatabaseAsync(DATABASE_FILE_NAME));
}
