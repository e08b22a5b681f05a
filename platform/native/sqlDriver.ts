import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { DATABASE_FILE_NAME } from '../../config/storage';
import { createStatementCache } from '../../database/statementCache';
import type { SqlDriver, SqlValue } from '../../types/sql';

export function createExpoSqlDriver(connection: SQLiteDatabase): SqlDriver {
  const cache = createStatementCache<SQLiteStatement>();

  async function withStatement<T>(
    sql: string,
    callback: (statement: SQLiteStatement) => Promise<T>,
  ): Promise<T> {
    const statement = cache.acquire(sql) ?? (await connection.prepareAsync(sql));
    // A statement that fails is not cached.
    let discardedStatement: SQLiteStatement | undefined = statement;
    try {
      const result = await callback(statement);
      discardedStatement = cache.release(sql, statement);
      return result;
    } finally {
      await discardedStatement?.finalizeAsync();
    }
  }

  return {
    execute: (sql, parameters = []) =>
      withStatement(sql, async (statement) => {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return result.getAllAsync();
      }),
    async executeStatements(statements) {
      for (const { sql, parameters } of statements) {
        await withStatement(sql, (statement) => statement.executeAsync(parameters));
      }
    },
    executeScript: (sql) => connection.execAsync(sql),
    async close() {
      await Promise.all(cache.drain().map((statement) => statement.finalizeAsync()));
      await connection.closeAsync();
    },
  };
}

export async function openAppDatabase(): Promise<SqlDriver> {
  return createExpoSqlDriver(await openDatabaseAsync(DATABASE_FILE_NAME));
}
