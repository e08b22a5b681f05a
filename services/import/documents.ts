import { MAX_BUFFERED_ENTRY_BYTES } from '../../config/importLimits';
import type { FileReader, FileStorage } from '../../platform/files';
import { yieldToEventLoop } from './eventLoop';
import { isZipFile, listZipEntries, readZipEntry, type ZipEntry } from './zipEntries';

/** A larger chunk decodes to a string that V8 allocates as a large object, which is slow. */
const CHUNK_BYTES = 48 * 1024;
/** The resource forks that macOS adds to a ZIP have the extension of the file that they describe. */
const MACOS_ENTRY_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

/** A stored file, or one entry of a stored ZIP. */
export interface SourceDocument {
  /** The path inside the ZIP, or null for a file that is not a ZIP. */
  entryName: string | null;
  /** In bytes, after unzipping. It is an estimate for the last entry of a truncated ZIP. */
  size: number;
  /** Each call reads from the start, in chunks of at most CHUNK_BYTES. */
  readBytes(): AsyncIterable<Uint8Array>;
  /** As readBytes, but a damaged ZIP entry of up to MAX_BUFFERED_ENTRY_BYTES throws before its first chunk. */
  readVerifiedBytes(): AsyncIterable<Uint8Array>;
}

function createFileDocument(reader: FileReader): SourceDocument {
  async function* readBytes(): AsyncGenerator<Uint8Array> {
    for (let offset = 0; offset < reader.size; offset += CHUNK_BYTES) {
      yield await reader.read(offset, Math.min(CHUNK_BYTES, reader.size - offset));
    }
  }
  return { entryName: null, size: reader.size, readBytes, readVerifiedBytes: readBytes };
}

function createEntryDocument(reader: FileReader, entry: ZipEntry): SourceDocument {
  async function* readBytes(): AsyncGenerator<Uint8Array> {
    for await (const bytes of readZipEntry(reader, entry)) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + CHUNK_BYTES);
      }
    }
  }

  // Buffering avoids inflating twice, and without a JIT inflating takes longer than the rest of an import.
  async function* readBufferedBytes(): AsyncGenerator<Uint8Array> {
    const chunks: Uint8Array[] = [];
    for await (const bytes of readBytes()) {
      chunks.push(bytes);
      await yieldToEventLoop();
    }
    yield* chunks;
  }

  const isBuffered = entry.size !== null && entry.size <= MAX_BUFFERED_ENTRY_BYTES;
  return {
    entryName: entry.name,
    size: entry.size ?? reader.size,
    readBytes,
    readVerifiedBytes: isBuffered ? readBufferedBytes : readBytes,
  };
}

/** Calls callback with the file at path, or with its entries if it is a ZIP. They are readable until callback ends. */
export async function openDocuments<T>(
  files: FileStorage,
  path: string,
  callback: (documents: SourceDocument[]) => Promise<T>,
): Promise<T> {
  const reader = await files.openReader(path);
  try {
    if (!(await isZipFile(reader))) return await callback([createFileDocument(reader)]);
    const entries = (await listZipEntries(reader)).filter(({ name }) => !MACOS_ENTRY_PATTERN.test(name));
    return await callback(entries.map((entry) => createEntryDocument(reader, entry)));
  } finally {
    await reader.close();
  }
}

/** Keeps the ZIP entries that have extension. A file that is not a ZIP is kept whatever its name. */
export function filterDocuments(documents: SourceDocument[], extension: '.gpx' | '.kml'): SourceDocument[] {
  return documents.filter(({ entryName }) => entryName?.toLowerCase().endsWith(extension) ?? true);
}
