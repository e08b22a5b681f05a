import { BULK_PAGE_CACHE_KB } from '../../config/waypointLimits';
import { type QueryBuilder, toSqlStatement } from '../../database/toSqlStatement';
import type { SqlDriver } from '../../types/sql';
import type { ServiceContext } from '../ServiceContext';

/**
 * Holds the connection for a write that can touch every waypoint. It visits the indexes in random order, so
 * with the usual page cache it would write each of their pages to disk many times. The caller does not wait for
 * the checkpoint, which writes every changed page a second time.
 */
export function runBulkWrite(
  context: ServiceContext,
  callback: (driver: SqlDriver) => Promise<unknown>,
): Promise<void> {
  return context.runExclusive(async (driver) => {
    const [cacheSizeRow] = await driver.execute('PRAGMA cache_size');
    const [checkpointRow] = await driver.execute('PRAGMA wal_autocheckpoint');
    await driver.executeScript(`PRAGMA cache_size = -${BULK_PAGE_CACHE_KB}; PRAGMA wal_autocheckpoint = 0`);
    try {
      await callback(driver);
    } finally {
      await driver.executeScript(
        `PRAGMA cache_size = ${cacheSizeRow?.[0]}; PRAGMA wal_autocheckpoint = ${checkpointRow?.[0]}`,
      );
      context.scheduleCheckpoint();
    }
  });
}

/** Runs outside a transaction, because there SQLite would keep a copy of every changed page in memory. */
export function runBulkStatement(context: ServiceContext, query: QueryBuilder): Promise<void> {
  const { sql, parameters } = toSqlStatement(query);
  return runBulkWrite(context, (driver) => driver.execute(sql, parameters));
}
