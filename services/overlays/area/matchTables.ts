import type { SqlDriver } from '../../../types/sql';
import { yieldToEventLoop } from '../../import/eventLoop';
import type { ServiceContext } from '../../ServiceContext';
import type { PositionMatcher } from './polygonMatcher';

const BATCH_ROW_COUNT = 1000;

/**
 * Triggers record every new or moved waypoint, so no writer has to know about area filters.
 * TEMP objects last as long as the connection, and are in no backup.
 */
const POSITION_LOG_SCRIPT = `
  CREATE TEMP TABLE IF NOT EXISTS position_log (sequence INTEGER PRIMARY KEY, waypoint_rowid INTEGER NOT NULL);
  CREATE TEMP TRIGGER IF NOT EXISTS log_inserted_position AFTER INSERT ON main.waypoints
  BEGIN INSERT INTO position_log (waypoint_rowid) VALUES (new.rowid); END;
  CREATE TEMP TRIGGER IF NOT EXISTS log_updated_position AFTER UPDATE OF display_lat, display_lon ON main.waypoints
  WHEN new.display_lat IS NOT old.display_lat OR new.display_lon IS NOT old.display_lon
  BEGIN INSERT INTO position_log (waypoint_rowid) VALUES (new.rowid); END;`;

const ALL_POSITIONS_QUERY = `
  SELECT rowid, rowid, display_lat, display_lon FROM waypoints WHERE rowid > ? ORDER BY rowid LIMIT ?`;
const LOGGED_POSITIONS_QUERY = `
  SELECT sequence, waypoint_rowid, display_lat, display_lon
  FROM position_log LEFT JOIN waypoints ON waypoints.rowid = waypoint_rowid
  WHERE sequence > ? ORDER BY sequence LIMIT ?`;

type PositionRow = [cursor: number, rowid: number, lat: number | null, lon: number | null];

/** A TEMP table with the rowids of the waypoints that matcher accepts. */
export interface MatchTable {
  name: string;
  matcher: PositionMatcher;
  /** The last entry of position_log that the table reflects. */
  logSequence: number;
}

async function writeMatches(driver: SqlDriver, table: MatchTable, rows: PositionRow[]): Promise<void> {
  const matchingRowids = rows
    .filter((row) => row[2] !== null && row[3] !== null && table.matcher(row[2], row[3]))
    .map((row) => row[1]);
  await driver.execute(`DELETE FROM ${table.name} WHERE waypoint_rowid IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(rows.map((row) => row[1])),
  ]);
  await driver.execute(`INSERT OR IGNORE INTO ${table.name} SELECT value FROM json_each(?)`, [
    JSON.stringify(matchingRowids),
  ]);
}

/** Tests the rows of query that follow startCursor, and returns the cursor of the last one. */
async function testPositions(
  context: ServiceContext,
  table: MatchTable,
  query: string,
  startCursor: number,
): Promise<number> {
  let cursor = startCursor;
  for (;;) {
    const rows = await context.runExclusive(async (driver) => {
      const batch = (await driver.execute(query, [cursor, BATCH_ROW_COUNT])) as PositionRow[];
      if (batch.length > 0) await writeMatches(driver, table, batch);
      return batch;
    });
    cursor = rows.at(-1)?.[0] ?? cursor;
    if (rows.length < BATCH_ROW_COUNT) return cursor;
    await yieldToEventLoop();
  }
}

export async function createMatchTable(
  context: ServiceContext,
  matcher: PositionMatcher,
): Promise<MatchTable> {
  const name = `area_${context.platform.createUuid().replaceAll('-', '_')}`;
  const logRows = await context.runExclusive(async (driver) => {
    await driver.executeScript(
      `${POSITION_LOG_SCRIPT} CREATE TEMP TABLE ${name} (waypoint_rowid INTEGER PRIMARY KEY);`,
    );
    return driver.execute('SELECT max(sequence) FROM position_log');
  });
  const table = { name, matcher, logSequence: Number(logRows[0]?.[0] ?? 0) };
  await testPositions(context, table, ALL_POSITIONS_QUERY, 0);
  return table;
}

/** Tests only the waypoints that were added or moved since the last call. */
export async function updateMatchTable(context: ServiceContext, table: MatchTable): Promise<void> {
  table.logSequence = await testPositions(context, table, LOGGED_POSITIONS_QUERY, table.logSequence);
}

export function dropMatchTable(context: ServiceContext, table: MatchTable): Promise<void> {
  return context.runExclusive((driver) => driver.executeScript(`DROP TABLE ${table.name}`));
}
