import { runInTransaction } from '../../database/transaction';
import type { SqlDriver } from '../../types/sql';

const INSERT_DELETED_IDS_STATEMENT = `
  WITH RECURSIVE descendants(id) AS (
    SELECT value FROM json_each(?)
    UNION SELECT waypoints.id FROM descendants JOIN waypoints ON waypoints.parent_id = descendants.id)
  INSERT INTO temp.deleted_ids SELECT id FROM descendants`;

/** Stops reading waypoints at twice the number of deleted ids. */
const IS_MINORITY_QUERY = `SELECT 1 FROM waypoints LIMIT 1 OFFSET (SELECT 2 * count(*) FROM temp.deleted_ids)`;

const DEPENDENT_COLUMNS_QUERY = `
  SELECT object.name, foreign_key."from"
  FROM sqlite_master AS object, pragma_foreign_key_list(object.name) AS foreign_key
  WHERE object.type = 'table' AND object.name <> 'waypoints' AND foreign_key."table" = 'waypoints'`;

/** The index of a primary key has no sql. */
const WAYPOINT_INDEXES_QUERY = `
  SELECT name, sql FROM sqlite_master
  WHERE type = 'index' AND tbl_name = 'waypoints' AND sql IS NOT NULL ORDER BY rowid`;

async function deleteRows(driver: SqlDriver, waypointIds: readonly string[]): Promise<void> {
  await driver.executeScript('CREATE TEMP TABLE deleted_ids (id TEXT PRIMARY KEY) WITHOUT ROWID');
  await driver.execute(INSERT_DELETED_IDS_STATEMENT, [JSON.stringify(waypointIds)]);
  const isMajority = (await driver.execute(IS_MINORITY_QUERY)).length === 0;
  // Indexing the remaining rows is cheaper than removing most entries of each index in random order.
  const rebuiltIndexes = isMajority ? await driver.execute(WAYPOINT_INDEXES_QUERY) : [];
  for (const [name] of rebuiltIndexes) await driver.executeScript(`DROP INDEX "${name}"`);
  for (const [table, column] of [...(await driver.execute(DEPENDENT_COLUMNS_QUERY)), ['waypoints', 'id']]) {
    await driver.executeScript(`DELETE FROM "${table}" WHERE "${column}" IN temp.deleted_ids`);
  }
  for (const [, definition] of rebuiltIndexes) await driver.executeScript(String(definition));
  await driver.executeScript('DROP TABLE temp.deleted_ids');
}

/**
 * Deletes waypointIds, their descendants and every row that refers to one of them, in one transaction.
 * It runs one statement for each table, where ON DELETE CASCADE would run one for each table and waypoint.
 * No table may refer to a dependent table, which cascadeDeletion.test.ts asserts.
 */
export async function deleteWithDependents(driver: SqlDriver, waypointIds: readonly string[]): Promise<void> {
  await driver.executeScript('PRAGMA foreign_keys = OFF');
  try {
    await runInTransaction(driver, () => deleteRows(driver, waypointIds));
  } finally {
    await driver.executeScript('PRAGMA foreign_keys = ON');
  }
}
