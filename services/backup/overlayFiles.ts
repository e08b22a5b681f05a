import { eq } from 'drizzle-orm';

import { FILE_CHUNK_BYTES, FILE_CHUNKS_TABLE, RESTORED_FILE_DIRECTORY } from '../../config/backup';
import type { DatabaseConnection } from '../../database/connection';
import { importFiles } from '../../database/schema/files';
import type { FileReader, FileStorage } from '../../platform/files';
import type { SqlDriver } from '../../types/sql';
import { reportError } from '../errors';
import { writeFile } from '../export/outputFiles';
import type { ServiceContext } from '../ServiceContext';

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

/** Writes each embedded file to a new path. The paths in a backup are never used, so it cannot choose one. */
export async function extractOverlayFiles(
  { platform }: ServiceContext,
  staged: DatabaseConnection,
): Promise<void> {
  for (const { id } of await staged.database.select({ id: importFiles.id }).from(importFiles)) {
    const path = `${RESTORED_FILE_DIRECTORY}/${platform.createUuid()}`;
    await writeFile(platform.files, path, async (writer) => {
      for (let chunkIndex = 0; ; chunkIndex++) {
        const bytes = await readChunk(staged, id, chunkIndex);
        if (!bytes) return;
        await writer.write(bytes);
      }
    });
    await staged.database.update(importFiles).set({ path }).where(eq(importFiles.id, id));
  }
}

export async function listFilePaths({ database }: ServiceContext): Promise<string[]> {
  const rows = await database.select({ path: importFiles.path }).from(importFiles);
  return rows.map((row) => row.path);
}

/** Deletes those of previousPaths, and of the extracted files, that no import_files row refers to. */
export async function deleteUnusedFiles(context: ServiceContext, previousPaths: string[]): Promise<void> {
  const { files } = context.platform;
  const usedPaths = new Set(await listFilePaths(context));
  for (const path of [...previousPaths, ...(await files.listFiles(RESTORED_FILE_DIRECTORY))]) {
    if (!usedPaths.has(path)) await files.deletePath(path);
  }
}
