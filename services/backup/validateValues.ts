import { getTableColumns, getTableName, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../database/connection';
import { importFiles } from '../../database/schema/files';
import { jobRecords, jobs } from '../../database/schema/jobs';
import { listingLogs, waypointDetails } from '../../database/schema/listings';
import { logs, unsavedLogForms } from '../../database/schema/logs';
import { overlays, overlayShapes, overlayStyles } from '../../database/schema/overlays';
import { savedFilters } from '../../database/schema/savedFilters';
import { storedValues } from '../../database/schema/settings';
import { waypoints } from '../../database/schema/waypoints';
import { createDamagedBackupError } from './validateBackup';

/** The restored tables that have an enum, JSON or date column. */
const CHECKED_TABLES = [
  importFiles,
  jobRecords,
  jobs,
  listingLogs,
  logs,
  overlays,
  overlayShapes,
  overlayStyles,
  savedFilters,
  storedValues,
  unsavedLogForms,
  waypointDetails,
  waypoints,
];

/** The range of a JavaScript Date. */
const MAX_TIMESTAMP_MS = 8.64e15;

/** Never matches NULL, which the schema's own constraints cover. */
function matchInvalidValue(column: SQLiteColumn): SQL | undefined {
  if (column.enumValues?.length) return notInArray(column, column.enumValues);
  if (column.dataType === 'json') return sql`not json_valid(${column}) and ${column} is not null`;
  // SQLite orders text and blobs after all numbers, so this matches them too.
  if (column.dataType === 'date')
    return sql`${column} not between ${-MAX_TIMESTAMP_MS} and ${MAX_TIMESTAMP_MS}`;
  return undefined;
}

/** integrity_check does not read values, and one that the app cannot decode would fail a screen or every start. */
export async function validateValues(staged: Database): Promise<void> {
  for (const table of CHECKED_TABLES) {
    const columns: SQLiteColumn[] = Object.values(getTableColumns(table));
    const rowCount = await staged.$count(table, or(...columns.map(matchInvalidValue)));
    if (rowCount > 0) {
      throw createDamagedBackupError(`${getTableName(table)} has ${rowCount} rows with an invalid value`);
    }
  }
}
