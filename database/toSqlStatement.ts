import type { Query } from 'drizzle-orm';

import type { SqlStatement, SqlValue } from '../types/sql';

/** A query of Drizzle's builder that has not been run. */
export interface QueryBuilder {
  toSQL(): Query;
}

export function toSqlStatement(query: QueryBuilder): SqlStatement {
  const { sql, params } = query.toSQL();
  return { sql, parameters: params as SqlValue[] };
}
