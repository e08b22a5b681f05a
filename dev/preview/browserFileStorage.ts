import { getDocumentAsync } from 'expo-document-picker';

import type { FileStorage } from '../../platform/files';

/** The Cache API is the simplest browser store of blobs by path. */
const CACHE_NAME = 'findline-files';

function getUrl(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function readBlob(path: string): Promise<Blob> {
  const response = await (await caches.open(CACHE_NAME)).match(getUrl(path));
  if (!response) throw new Error(`path does not exist: ${path}`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(getUrl(path), new Response(blob));
}

async function listPathsUnder(directory: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directory}/`));
}

export const browserFileStorage: FileStorage = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ name, uri }) => ({ name, uri }));
  },
  copyExternalFile: async (file, path) => writeBlob(path, await (await fetch(file.uri)).blob()),
  async openReader(path) {
    const blob = await readBlob(path);
    return {
      size: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },
  async openWriter(path) {
    const parts: Blob[] = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
      close: () => writeBlob(path, new Blob(parts)),
    };
  },
  listFiles: async (directory) =>
    (await listPathsUnder(directory)).filter((path) => !path.includes('/', directory.length + 1)),
  async deletePath(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const filePath of [path, ...(await listPathsUnder(path))]) await cache.delete(getUrl(filePath));
  },
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(path));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
