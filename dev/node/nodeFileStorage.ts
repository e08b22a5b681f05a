import fs from 'node:fs';
import path from 'node:path';

import type { ExternalFile, FileStorage } from '../../platform/files';

export interface NodeFileStorage extends FileStorage {
  /** Sets the files that the next pickFiles call returns. */
  setPickedFiles(filePaths: string[]): void;
  /** The absolute paths of the shared files, oldest first. */
  sharedFilePaths: string[];
}

export function toExternalFile(filePath: string): ExternalFile {
  return { name: path.basename(filePath), uri: filePath };
}

export function createNodeFileStorage(storageDirectory: string): NodeFileStorage {
  let pickedFilePaths: string[] = [];
  const sharedFilePaths: string[] = [];
  const resolvePath = (relativePath: string): string => path.join(storageDirectory, relativePath);

  function createParentDirectory(relativePath: string): void {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
  }

  return {
    sharedFilePaths,
    setPickedFiles(filePaths) {
      pickedFilePaths = [...filePaths];
    },
    pickFiles: async () => pickedFilePaths.splice(0).map(toExternalFile),
    async copyExternalFile(file, relativePath) {
      createParentDirectory(relativePath);
      fs.copyFileSync(file.uri, resolvePath(relativePath));
    },
    async openReader(relativePath) {
      const descriptor = fs.openSync(resolvePath(relativePath), 'r');
      return {
        size: fs.fstatSync(descriptor).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(relativePath) {
      createParentDirectory(relativePath);
      const descriptor = fs.openSync(resolvePath(relativePath), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    async listFiles(directory) {
      if (!fs.existsSync(resolvePath(directory))) return [];
      return fs
        .readdirSync(resolvePath(directory), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => `${directory}/${entry.name}`);
    },
    deletePath: async (relativePath) =>
      fs.rmSync(resolvePath(relativePath), { recursive: true, force: true }),
    async shareFile(relativePath) {
      sharedFilePaths.push(resolvePath(relativePath));
    },
  };
}
