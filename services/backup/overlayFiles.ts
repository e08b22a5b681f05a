import { sql } from 'drizzle-orm';

import { FILE_CHUNK_BYTES, FILE_CHUNKS_TABLE } from '../../config/backup';
import type { Database, DatabaseConnection } from '../../database/connection';
import { type ImportFile, importFiles } from '../../database/schema/files';
import type { FileReader, FileStorage } from '../../platform/files';
import type { SqlDriver } from '../../types/sql';
import { reportError } from '../errors';
import { writeFile } from '../export/outputFiles';
import { IMPORT_DIRECTORY } from '../import/storedFiles';

export type StoredFile = Pick<ImportFile, 'id' | 'path'>;

export const CREATE_FILE_CHUNKS_TABLE = `CREATE TABLE ${FILE_CHUNKS_TABLE} (
  file_id TEXT NOT NULL,
  chunk_index INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (file_id, chunk_index)
)`;

async function embedFile(snapshot: SqlDriver, fileId: string, reader: FileReader): Promise<void> {
  for (let chunkIndex = 0; chunkIndex * FILE_CHUNK_BYTES < reader.size; chunkIndex++) {
    const bytes = await reader.read(chunkIndex * FILE_CHUNK_BYTES, FILE_CHUNK_BYTES);
    await snapshot.execute(`INSERT INTO ${FILE_CHUNKS_TABLE} VALUES (?, ?, ?)`, [fileId, chunkIndex, bytes]);
  }
}

/** Copies the file of each import_files row into snapshot. */
export async function embedOverlayFiles(files: FileStorage, snapshot: SqlDriver): Promise<void> {
  await snapshot.executeScript(CREATE_FILE_CHUNKS_TABLE);
  for (const [fileId, path] of await snapshot.execute('SELECT id, path FROM import_files')) {
    // The shapes are in the database, so a missing original must not make every backup fail.
    const reader = await files.openReader(String(path)).catch((error: unknown) => void reportError(error));
    if (reader) await embedFile(snapshot, String(fileId), reader).finally(() => reader.close());
  }
}

async function readChunk(
  staged: DatabaseConnection,
  fileId: string,
  index: number,
): Promise<Uint8Array | null> {
  const [row] = await staged.runExclusive((driver) =>
    driver.execute(
      `SELECT bytes FROM ${FILE_CHUNKS_TABLE}
       WHERE file_id = ? AND chunk_index = ? AND typeof(bytes) = 'blob' AND length(bytes) <= ${FILE_CHUNK_BYTES}`,
      [fileId, index],
    ),
  );
  return row ? (row[0] as Uint8Array) : null;
}

/** Gives each file a new path. The paths that came with a backup are never used, so it cannot choose one. */
export async function assignFilePaths(staged: Database): Promise<void> {
  await staged
    .update(importFiles)
    .set({ path: sql`${IMPORT_DIRECTORY} || '/' || lower(hex(randomblob(16)))` });
}

export async function extractFile(
  files: FileStorage,
  staged: DatabaseConnection,
  file: StoredFile,
): Promise<void> {
  await writeFile(files, file.path, async (writer) => {
    for (let chunkIndex = 0; ; chunkIndex++) {
      const bytes = await readChunk(staged, file.id, chunkIndex);
      if (!bytes) return;
      await writer.write(bytes);
    }
  });
}

export function listStoredFiles(database: Database): Promise<StoredFile[]> {
  return database.select({ id: importFiles.id, path: importFiles.path }).from(importFiles);
}
