import { Buffer } from 'buffer';

import { BACKUP_APPLICATION_ID } from '../../config/backup';
import { getSchemaVersion, migrateDatabase } from '../../database/migrate';
import { MIGRATIONS } from '../../database/migrations.generated';
import { t } from '../../locales/i18n';
import { type BackupStorage, MEMORY_DATABASE_NAME } from '../../platform/backupStorage';
import type { FileStorage } from '../../platform/files';
import type { SqlDriver } from '../../types/sql';
import { UserFacingError } from '../errors';
import { CREATE_FILE_CHUNKS_TABLE } from './overlayFiles';

// From https://www.sqlite.org/fileformat.html#the_database_header
const HEADER_BYTES = 100;
const HEADER_PREFIX = 'SQLite format 3\0';
const USER_VERSION_OFFSET = 60;
const APPLICATION_ID_OFFSET = 68;

/** integrity_check looks up every row in each index, which is slow in the default cache of 2 MB. */
const INTEGRITY_CHECK_CACHE_KIB = 32 * 1024;

const CORRUPTION_PATTERN = /malformed|not a database|unsupported file format/i;

/** A rootpage of 0 marks a virtual table. Tables compare by their columns, as SQLite may reword their text. */
const SCHEMA_OBJECTS_QUERY = `
  SELECT type, name, tbl_name, rootpage = 0, iif(type IN ('trigger', 'view'), sql, NULL)
  FROM sqlite_master WHERE name NOT GLOB 'sqlite_stat[1-4]' ORDER BY type, name`;
const SCHEMA_COLUMNS_QUERY = `
  SELECT object.name, info.name, info.type, info."notnull", info.pk, info.hidden
  FROM sqlite_master AS object, pragma_table_xinfo(object.name) AS info
  WHERE object.type = 'table' AND object.name NOT GLOB 'sqlite_stat[1-4]' ORDER BY object.name, info.cid`;

export function createDamagedBackupError(cause: unknown): UserFacingError {
  return new UserFacingError(t('backup.errors.damaged'), { cause });
}

/** Reads only the header, so that SQLite never opens a file that is not a backup. */
export async function validateHeader(files: FileStorage, path: string): Promise<void> {
  const reader = await files.openReader(path);
  const header = Buffer.from(await reader.read(0, HEADER_BYTES).finally(() => reader.close()));
  const isBackup =
    header.length === HEADER_BYTES &&
    header.toString('latin1').startsWith(HEADER_PREFIX) &&
    header.readInt32BE(APPLICATION_ID_OFFSET) === BACKUP_APPLICATION_ID;
  if (!isBackup) throw new UserFacingError(t('backup.errors.notBackup'));

  const version = header.readInt32BE(USER_VERSION_OFFSET);
  if (version > MIGRATIONS.length) throw new UserFacingError(t('backup.errors.newerVersion'));
  if (version < 1) throw createDamagedBackupError(`user_version must be at least 1, got ${version}`);
}

/** Refuses any table, column, index, view or trigger that the app's migrations would not have created. */
async function validateSchema(backupStorage: BackupStorage, backup: SqlDriver): Promise<void> {
  const reference = await backupStorage.openDatabase(MEMORY_DATABASE_NAME);
  try {
    await migrateDatabase(reference, MIGRATIONS.slice(0, await getSchemaVersion(backup)));
    await reference.executeScript(CREATE_FILE_CHUNKS_TABLE);
    for (const query of [SCHEMA_OBJECTS_QUERY, SCHEMA_COLUMNS_QUERY]) {
      if (JSON.stringify(await backup.execute(query)) !== JSON.stringify(await reference.execute(query))) {
        throw createDamagedBackupError('schema differs from that of its user_version');
      }
    }
  } finally {
    await reference.close();
  }
}

async function validatePages(backup: SqlDriver): Promise<void> {
  await backup.executeScript(`PRAGMA cache_size = -${INTEGRITY_CHECK_CACHE_KIB}`);
  const [row] = await backup.execute('PRAGMA integrity_check(1)');
  if (row?.[0] !== 'ok') throw createDamagedBackupError(row);
}

/** Checks the schema and every page of the backup in fileName. It writes nothing. */
export async function validateContent(backupStorage: BackupStorage, fileName: string): Promise<void> {
  const backup = await backupStorage.openDatabase(fileName);
  try {
    await backup.executeScript('PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON;');
    await validateSchema(backupStorage, backup);
    await validatePages(backup);
  } catch (error) {
    throw CORRUPTION_PATTERN.test(String(error)) ? createDamagedBackupError(error) : error;
  } finally {
    await backup.close();
  }
}
