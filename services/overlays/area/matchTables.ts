import { yieldToEventLoop } from '../../import/eventLoop';
import type { ServiceContext } from '../../ServiceContext';
import type { PositionMatcher } from './polygonMatcher';

const BATCH_ROW_COUNT = 2000;
const ROWS_PER_YIELD = 25;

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

async function findMatchingRowids(matcher: PositionMatcher, rows: PositionRow[]): Promise<number[]> {
  const rowids: number[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_YIELD) {
    await yieldToEventLoop();
    for (const row of rows.slice(start, start + ROWS_PER_YIELD)) {
      if (row[2] !== null && row[3] !== null && matcher(row[2], row[3])) rowids.push(row[1]);
    }
  }
  return rowids;
}

/**
 * Tests the rows of query that follow startCursor, and returns the cursor of the last one.
 * A waypoint that moves in the meantime has a later entry in position_log.
 */
async function testPositions(
  { runExclusive }: ServiceContext,
  table: MatchTable,
  query: string,
  startCursor: number,
): Promise<number> {
  const deleteRows = `DELETE FROM ${table.name} WHERE waypoint_rowid IN (SELECT value FROM json_each(?))`;
  const insertRows = `INSERT OR IGNORE INTO ${table.name} SELECT value FROM json_each(?)`;
  let cursor = startCursor;
  for (;;) {
    const rows = (await runExclusive((driver) =>
      driver.execute(query, [cursor, BATCH_ROW_COUNT]),
    )) as PositionRow[];
    const lastRow = rows.at(-1);
    if (!lastRow) return cursor;
    const matchingRowids = await findMatchingRowids(table.matcher, rows);
    await runExclusive(async (driver) => {
      await driver.execute(deleteRows, [JSON.stringify(rows.map((row) => row[1]))]);
      await driver.execute(insertRows, [JSON.stringify(matchingRowids)]);
    });
    cursor = lastRow[0];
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
