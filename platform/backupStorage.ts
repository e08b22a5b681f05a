import type { SqlDriver } from '../types/sql';

export const MEMORY_DATABASE_NAME = ':memory:';

/** Lets SQLite use a file of FileStorage as a database. */
export interface BackupStorage {
  /** callback receives the name by which VACUUM INTO, ATTACH and openDatabase find the existing file at path. */
  withDatabaseFile<T>(path: string, callback: (fileName: string) => Promise<T>): Promise<T>;
  /** Opens a separate connection. fileName comes from withDatabaseFile, or is MEMORY_DATABASE_NAME. */
  openDatabase(fileName: string): Promise<SqlDriver>;
}
