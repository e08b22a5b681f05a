import type { ImportFile } from '../../database/schema/files';
import type { FileStorage } from '../../platform/files';
import { filterDocuments, openDocuments, type SourceDocument } from './documents';
import { readTextChunks } from './textChunks';

const ROOT_TAG_PATTERN = /<(?:[\w.-]+:)?(gpx|kml)[\s/>]/;

type FileKind = ImportFile['kind'];

async function readRootName(document: SourceDocument): Promise<FileKind | undefined> {
  for await (const { text } of readTextChunks(document, () => undefined)) {
    return ROOT_TAG_PATTERN.exec(text)?.[1] as FileKind | undefined;
  }
  return undefined;
}

/** The content decides, because Android hands over files with no name. The name decides for unknown content. */
export function detectFileKind(files: FileStorage, path: string, name: string): Promise<FileKind> {
  const kindByName = /\.km[lz]$/i.test(name) ? 'kml' : 'gpx';
  return openDocuments(files, path, async (documents) => {
    if (documents[0]?.entryName === null) return (await readRootName(documents[0])) ?? kindByName;
    if (filterDocuments(documents, '.gpx').length > 0) return 'gpx';
    return filterDocuments(documents, '.kml').length > 0 ? 'kml' : kindByName;
  });
}
