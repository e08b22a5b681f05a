import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { MAX_ZIP_ENTRY_COUNT } from '../../config/importLimits';
import { t } from '../../locales/i18n';
import type { FileReader } from '../../platform/files';
import { UserFacingError } from '../errors';

// fflate's streaming Unzip is not used: it finds the end of an entry that has a data descriptor by
// searching for a signature, which compressed data can contain, and it cannot count entries in advance.
// The offsets below are from sections 4.3 and 4.5.3 of PKWARE's APPNOTE.TXT.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const ZIP64 = {
  extraFieldId: 1,
  placeholder: 0xffffffff,
  countPlaceholder: 0xffff,
  locatorLength: 20,
  endRecordLength: 56,
};
const FLAGS = { encrypted: 1, dataDescriptor: 8 };
const METHODS = { stored: 0, deflated: 8 };
/** Deflate expands at most 1,032 times, so one read inflates to at most 4 MB. */
const COMPRESSED_CHUNK_BYTES = 4096;

export interface ZipEntry {
  name: string;
  flags: number;
  method: number;
  headerOffset: number;
  compressedSize: number;
  /** Signed, as crc-32 returns it. */
  crc: number;
  /** null in an archive that ends before it states the size. */
  size: number | null;
}

async function readView(reader: FileReader, offset: number, length: number): Promise<DataView> {
  const bytes = await reader.read(offset, length);
  if (bytes.length < length) throw new UserFacingError(t('import.errors.zipEndsEarly'));
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readName(reader: FileReader, offset: number, length: number): Promise<string> {
  return strFromU8(await reader.read(offset, length));
}

export async function isZipFile(reader: FileReader): Promise<boolean> {
  if (reader.size < 4) return false;
  const signature = (await readView(reader, 0, 4)).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

async function findDirectory(reader: FileReader): Promise<{ offset: number; entryCount: number } | null> {
  const tailOffset = Math.max(0, reader.size - END_RECORD.length - END_RECORD.maxCommentLength);
  const tail = await readView(reader, tailOffset, reader.size - tailOffset);
  let index = tail.byteLength - END_RECORD.length;
  while (index >= 0 && tail.getUint32(index, true) !== END_RECORD.signature) index--;
  if (index < 0) return null;

  const offset = tail.getUint32(index + 16, true);
  const entryCount = tail.getUint16(index + 10, true);
  if (offset !== ZIP64.placeholder && entryCount !== ZIP64.countPlaceholder) return { offset, entryCount };
  const locator = await readView(reader, tailOffset + index - ZIP64.locatorLength, ZIP64.locatorLength);
  const record = await readView(reader, getUint64(locator, 8), ZIP64.endRecordLength);
  return { offset: getUint64(record, 48), entryCount: getUint64(record, 32) };
}

/** Replaces the placeholders in values, which are in the order of the ZIP64 extra field. */
function resolveZip64Values(extraFields: DataView, values: number[]): number[] {
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength && extraFields.getUint16(offset, true) !== ZIP64.extraFieldId) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  offset += 4;
  return values.map((value) => {
    if (value !== ZIP64.placeholder || offset + 8 > extraFields.byteLength) return value;
    offset += 8;
    return getUint64(extraFields, offset - 8);
  });
}

async function readDirectory(reader: FileReader, start: number, entryCount: number): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (let offset = start; entries.length < entryCount;) {
    const header = await readView(reader, offset, CENTRAL_HEADER.length);
    if (header.getUint32(0, true) !== CENTRAL_HEADER.signature) {
      throw new UserFacingError(t('import.errors.zipDamaged'));
    }
    const nameOffset = offset + CENTRAL_HEADER.length;
    const nameLength = header.getUint16(28, true);
    const extraLength = header.getUint16(30, true);
    const [size = 0, compressedSize = 0, headerOffset = 0] = resolveZip64Values(
      await readView(reader, nameOffset + nameLength, extraLength),
      [24, 20, 42].map((fieldOffset) => header.getUint32(fieldOffset, true)),
    );
    entries.push({
      name: await readName(reader, nameOffset, nameLength),
      flags: header.getUint16(8, true),
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      headerOffset,
      compressedSize,
      size,
    });
    offset = nameOffset + nameLength + extraLength + header.getUint16(32, true);
  }
  return entries;
}

function getDataOffset(headerOffset: number, header: DataView): number {
  return headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
}

/** A truncated archive has no directory. The last entry returned has no size, so reading it reports the truncation. */
async function readLocalHeaders(reader: FileReader): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + LOCAL_HEADER.length <= reader.size && entries.length <= MAX_ZIP_ENTRY_COUNT) {
    const header = await readView(reader, offset, LOCAL_HEADER.length);
    if (header.getUint32(0, true) !== LOCAL_HEADER.signature) break;
    const flags = header.getUint16(6, true);
    const compressedSize = flags & FLAGS.dataDescriptor ? reader.size : header.getUint32(18, true);
    entries.push({
      name: await readName(reader, offset + LOCAL_HEADER.length, header.getUint16(26, true)),
      flags,
      method: header.getUint16(8, true),
      crc: header.getInt32(14, true),
      headerOffset: offset,
      compressedSize,
      size: header.getUint32(22, true),
    });
    offset = getDataOffset(offset, header) + compressedSize;
  }
  const lastEntry = entries.at(-1);
  if (!lastEntry) throw new UserFacingError(t('import.errors.zipEndsEarly'));
  lastEntry.size = null;
  return entries;
}

export async function listZipEntries(reader: FileReader): Promise<ZipEntry[]> {
  const directory = await findDirectory(reader);
  const entries = directory
    ? await readDirectory(reader, directory.offset, Math.min(directory.entryCount, MAX_ZIP_ENTRY_COUNT + 1))
    : await readLocalHeaders(reader);
  if (entries.length > MAX_ZIP_ENTRY_COUNT) throw new UserFacingError(t('import.errors.tooManyZipEntries'));
  return entries;
}

function createInflater(): (compressed: Uint8Array) => Uint8Array {
  let output: Uint8Array = new Uint8Array(0);
  const inflater = new Inflate((bytes) => (output = bytes));
  return (compressed) => {
    try {
      inflater.push(compressed);
    } catch (error) {
      throw new UserFacingError(t('import.errors.zipDamaged'), { cause: error });
    }
    return output;
  };
}

/** Yields the uncompressed bytes of entry, and never more than entry.size of them. Checks the CRC last. */
export async function* readZipEntry(reader: FileReader, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  if (entry.flags & FLAGS.encrypted) throw new UserFacingError(t('import.errors.zipEncrypted'));
  if (!Object.values(METHODS).includes(entry.method)) {
    throw new UserFacingError(t('import.errors.zipCompression'));
  }
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER.length);
  const start = getDataOffset(entry.headerOffset, header);
  const end = Math.min(start + entry.compressedSize, reader.size);
  const inflate = entry.method === METHODS.deflated ? createInflater() : null;
  let byteCount = 0;
  let crc = 0;
  for (let offset = start; offset < end; offset += COMPRESSED_CHUNK_BYTES) {
    const compressed = await reader.read(offset, Math.min(COMPRESSED_CHUNK_BYTES, end - offset));
    const bytes = inflate ? inflate(compressed) : compressed;
    byteCount += bytes.length;
    if (byteCount > (entry.size ?? Infinity)) break;
    crc = CRC32.buf(bytes, crc);
    yield bytes;
  }
  if (entry.size === null) throw new UserFacingError(t('import.errors.zipEndsEarly'));
  if (byteCount !== entry.size || crc !== entry.crc) throw new UserFacingError(t('import.errors.zipDamaged'));
}
