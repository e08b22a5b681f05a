import { format } from 'date-fns/format';

import { t } from '../../locales/i18n';
import type { ExternalFile } from '../../platform/files';

const FILE_NAME_PATTERN = /[^/:]+\.(gpx|zip|kml|kmz)$/i;
const ESCAPE_SEQUENCE_PATTERN = /(%[\da-f]{2})+/gi;

/** Some file managers leave a "%" in a name unescaped, as in "100%fact.gpx". */
function decodeEscapeSequence(sequence: string): string {
  try {
    return decodeURIComponent(sequence);
  } catch {
    return sequence;
  }
}

/**
 * Names the file at url. Many content:// URLs end in a row id, which unrelated files can share. Such a file
 * is named by receivedAt, because a file replaces the stored one of the same name.
 */
export function toIncomingFile(url: string, receivedAt: Date): ExternalFile {
  const path = url.replace(/[?#].*/, '').replace(ESCAPE_SEQUENCE_PATTERN, decodeEscapeSequence);
  const name = FILE_NAME_PATTERN.exec(path)?.[0];
  return { uri: url, name: name ?? t('files.unnamed', { time: format(receivedAt, 'd MMM yyyy HH:mm:ss') }) };
}
