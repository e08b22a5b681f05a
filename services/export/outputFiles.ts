import { EXPORT_DIRECTORY } from '../../config/export';
import type { FileStorage, FileWriter } from '../../platform/files';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_NAME_LENGTH = 60;
/** Path separators, control characters, and what FAT volumes and URIs reserve. */
const UNSAFE_CHARACTERS = /[\u0000-\u001F\u007F/\\:*?"<>|#%[\]^{}`\s]+/g;

/** name is the user's text, such as a list's name. */
export function getExportPath(name: string, extension: string): string {
  const safeName = [...name.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trim();
  return `${EXPORT_DIRECTORY}/${safeName || 'Findline'}.${extension}`;
}

/** Deletes the incomplete file when writeContent fails. */
export async function writeFile(
  files: FileStorage,
  path: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(path);
  try {
    await writeContent(writer).finally(() => writer.close());
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
