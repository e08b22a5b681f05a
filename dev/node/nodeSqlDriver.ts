import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '../../types/sql';

export function openNodeSqlDriver(filePath: string): SqlDriver {
  const connection = new Sqlite(filePath);
  // The phone's SQLite starts with foreign keys off, and better-sqlite3 with them on.
  connection.pragma('foreign_keys = OFF');
  return {
    async execute(sql, parameters = []) {
      const statement = connection.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async executeScript(sql) {
      connection.exec(sql);
    },
    async close() {
      connection.close();
    },
  };
}
