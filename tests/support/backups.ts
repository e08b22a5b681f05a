import Sqlite from 'better-sqlite3';

import { toExternalFile } from '../../dev/node/nodeFileStorage';

/** Returns the absolute path of the new backup. */
export async function createBackup(services) {
  await services.backups.shareBackup();
  return services.platform.files.sharedFilePaths.at(-1);
}

export function prepareRestore(services, backupPath) {
  return services.backups.prepareRestore(toExternalFile(backupPath));
}

export async function restoreBackup(services, backupPath) {
  await prepareRestore(services, backupPath);
  await services.backups.restore();
}

/** Changes a backup as a damaged or foreign file would differ. */
export function editBackup(backupPath, script) {
  const connection = new Sqlite(backupPath);
  connection.pragma('foreign_keys = OFF');
  connection.exec(script);
  connection.close();
}

export function executeSql(services, sql) {
  return services.context.runExclusive((driver) => driver.execute(sql));
}

/** Returns the rows of every table, by table name. */
export async function dumpTables(services) {
  const tables = {};
  for (const [name] of await executeSql(services, "SELECT name FROM sqlite_master WHERE type = 'table'")) {
    tables[name] = await executeSql(services, `SELECT * FROM "${name}" ORDER BY rowid`);
  }
  return tables;
}

export async function readStoredText(services, path) {
  const reader = await services.platform.files.openReader(path);
  return Buffer.from(await reader.read(0, reader.size).finally(() => reader.close())).toString();
}
