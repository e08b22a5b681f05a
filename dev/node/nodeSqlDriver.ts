import Sqlite from 'better-sqlite3';

import { createStatementCache } from '../../database/statementCache';
import type { SqlDriver, SqlValue } from '../../types/sql';

export function openNodeSqlDriver(filePath: string): SqlDriver {
  const connection = new Sqlite(filePath);
  // The phone's SQLite starts with foreign keys off, and better-sqlite3 with them on.
  connection.pragma('foreign_keys = OFF');
  const cache = createStatementCache<Sqlite.Statement<SqlValue[], SqlValue[]>>();

  function getStatement(sql: string): Sqlite.Statement<SqlValue[], SqlValue[]> {
    const statement = cache.acquire(sql) ?? connection.prepare<SqlValue[], SqlValue[]>(sql);
    // better-sqlite3 runs synchronously, and finalizes a statement when it is garbage-collected.
    cache.release(sql, statement);
    return statement;
  }

  return {
    async execute(sql, parameters = []) {
      const statement = getStatement(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async executeStatements(statements) {
      for (const { sql, parameters } of statements) getStatement(sql).run(...parameters);
    },
    async executeScript(sql) {
      connection.exec(sql);
    },
    async close() {
      connection.close();
    },
  };
}
