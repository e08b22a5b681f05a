import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStorage } from '../files';

/** The picker's copies in the cache directory. Any other URI comes from another app, and is never moved. */
const pickedUris = new Set<string>();

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const nativeFileStorage: FileStorage = {
  async pickFiles({ multiple }) {
    // No type filter: Android has no MIME type for GPX and would grey those files out.
    const { assets } = await getDocumentAsync({ multiple });
    assets?.forEach(({ uri }) => pickedUris.add(uri));
    return (assets ?? []).map(({ name, uri }) => ({ name, uri }));
  },

  async copyExternalFile({ uri }, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    const source = new File(uri);
    if (pickedUris.delete(uri)) return source.move(destination, { overwrite: true });
    await source.copy(destination, { overwrite: true });
    // Android copies as many bytes as the descriptor reports, which is 0 when the sender streams through a pipe.
    if (destination.size === 0) destination.write(await source.bytes());
  },

  async openReader(path) {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map(({ name }) => `${directoryPath}/${name}`);
  },

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(getFile(path).uri);
    if (exists) (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
  },

  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};
