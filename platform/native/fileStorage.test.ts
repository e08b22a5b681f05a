import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { nativeFileStorage as files } from './fileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function writeChunks(path, ...chunks) {
  const writer = await files.openWriter(path);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

async function readBytes(path, offset = 0, length = 100) {
  const reader = await files.openReader(path);
  return [...(await reader.read(offset, length))];
}

test('a range of a written file is read back', async () => {
  await writeChunks('range/a.gpx', [1, 2], [3, 4]);

  expect(await readBytes('range/a.gpx', 1, 2)).toEqual([2, 3]);
});

test('writing replaces a longer file', async () => {
  await writeChunks('replace/a.gpx', [1, 2, 3]);

  await writeChunks('replace/a.gpx', [9]);

  expect(await readBytes('replace/a.gpx')).toEqual([9]);
});

test('a listed path is relative to the storage', async () => {
  await writeChunks('listed/Harz weekend.gpx', [1]);

  expect(await files.listFiles('listed')).toEqual(['listed/Harz weekend.gpx']);
});

test('deleting a directory deletes its files', async () => {
  await writeChunks('deleted/a.gpx', [1]);

  await files.deletePath('deleted');

  expect(await files.listFiles('deleted')).toEqual([]);
});

test('the picker’s copy is moved out of the cache directory', async () => {
  const pickedFile = new File(Paths.cache, 'picked.gpx');
  pickedFile.write(Uint8Array.of(7));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'picked.gpx', uri: pickedFile.uri }] });
  const [externalFile] = await files.pickFiles({ multiple: false });

  await files.copyExternalFile(externalFile, 'imports/picked.gpx');

  expect(await readBytes('imports/picked.gpx')).toEqual([7]);
  expect(pickedFile.exists).toBe(false);
});

test('a file that the picker did not return stays where it is', async () => {
  const source = new File(Paths.cache, 'other.gpx');
  source.write(Uint8Array.of(7));

  await files.copyExternalFile({ name: 'other.gpx', uri: source.uri }, 'imports/other.gpx');

  expect(source.exists).toBe(true);
});

test('a source that the native copy leaves empty is read as a stream', async () => {
  const source = new File(Paths.cache, 'piped.gpx');
  source.write(Uint8Array.of(7, 8));
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => destination.create());

  await files.copyExternalFile({ name: 'piped.gpx', uri: source.uri }, 'imports/piped.gpx');

  expect(await readBytes('imports/piped.gpx')).toEqual([7, 8]);
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFiles({ multiple: true })).toEqual([]);
});
