import fs from 'node:fs';

import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { formatCache } from '../../dev/demo/pocketQueryXml';
import { listWaypoints } from './imports';
import { getFixturePath } from './services';

export const CLEAN = fs.readFileSync(getFixturePath('three-caches.gpx'), 'utf8');
export const ENDS_EARLY = expect.stringContaining('ends early');

export function formatRecord(code, fields = {}) {
  return formatCache({ code, name: 'Name', lat: 52, lon: 4, description: 'Text', ...fields });
}

export async function listCodes(services) {
  return (await listWaypoints(services)).map(({ code }) => code);
}

/** entries maps each entry's name to its text. */
export function createZip(entries, options = {}) {
  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)])),
      options,
    ),
  );
}

/** A streaming writer puts the sizes in a data descriptor, after the entry. */
export function createStreamedZip(text) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('query.gpx');
  zip.add(entry);
  entry.push(strToU8(text), true);
  zip.end();
  return Buffer.concat(chunks);
}
