/** An import uses about 40 statements. */
export const MAX_CACHED_STATEMENT_COUNT = 64;

/** Holds idle prepared statements by their SQL, and evicts the least recently used. */
export interface StatementCache<Statement> {
  /** Removes the statement, so that two concurrent executions never share a cursor. */
  acquire(sql: string): Statement | undefined;
  /** Returns the evicted statement, which the caller finalizes. */
  release(sql: string, statement: Statement): Statement | undefined;
  /** Removes and returns all statements. */
  drain(): Statement[];
}

export function createStatementCache<Statement>(): StatementCache<Statement> {
  const statements = new Map<string, Statement>();

  function acquire(sql: string): Statement | undefined {
    const statement = statements.get(sql);
    statements.delete(sql);
    return statement;
  }

  return {
    acquire,
    release(sql, statement) {
      if (statements.has(sql)) return statement;
      statements.set(sql, statement);
      const [oldestSql = ''] = statements.keys();
      return statements.size > MAX_CACHED_STATEMENT_COUNT ? acquire(oldestSql) : undefined;
    },
    drain() {
      const idleStatements = [...statements.values()];
      statements.clear();
      return idleStatements;
    },
  };
}
