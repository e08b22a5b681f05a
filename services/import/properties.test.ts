import { escapeUTF8 } from 'entities/escape';
import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';

import { listingLogs, waypointDetails } from '../../database/schema/listings';
import { waypoints } from '../../database/schema/waypoints';
import { formatCache, formatChild, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importRecords } from '../../tests/support/imports';
import { createTestServices, stopServices } from '../../tests/support/services';
import { readGpx } from './gpx/readGpx';
import { readTextChunks } from './textChunks';

const SEED = 20240601;
const FRAGMENTS = [
  'a',
  ' b',
  'ü',
  '😀',
  '&',
  '&amp;',
  '<',
  '>',
  '"',
  '\nc',
  '</wpt>',
  '<wpt ',
  '</groundspeak:log>',
  '-->',
  ']',
];

const text = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 6 })
  .map((fragments) => `x${fragments.join('')}x`);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const coordinate = fc.integer({ min: 1, max: 4 });
const log = fc.record({
  id: fc.integer({ min: 1, max: 1000 }),
  date: fc.constantFrom('2024-01-01', '2024-01-02'),
  type: fc.constantFrom('Found it', 'Write note'),
  finder: text,
  text,
});
const cache = fc.record({
  code: fc.constantFrom('GC1', 'GC2', 'OC1234', 'Lab one'),
  lat: coordinate,
  lon: coordinate,
  name: text,
  description: text,
  hint: optional(text),
  note: optional(text),
  isFound: fc.boolean(),
  corrected: optional(fc.record({ lat: coordinate, lon: fc.constant(9) })),
  logs: fc.uniqueArray(log, { maxLength: 4, selector: ({ id }) => id }),
});
const child = fc.record({
  code: fc.constantFrom('PK1', 'S11', 'PK2', 'PK9'),
  lat: coordinate,
  lon: coordinate,
  name: text,
  type: fc.constant('Parking Area'),
});
const plainRecord = coordinate.map((lat) => `<wpt lat="${lat}" lon="1"><name>001</name></wpt>`);
const record = fc.oneof(cache.map(formatCache), child.map(formatChild), plainRecord);

/** Rewrites the descriptions and log texts of xml as CDATA, after a comment. */
function convertToCdata(xml, { description, logs }) {
  return [description, ...logs.map((entry) => entry.text)]
    .filter((value) => !value.includes(']]>'))
    .reduce(
      (result, value) =>
        result.replace(`">${escapeUTF8(value)}<`, () => `"><!-- <wpt> --><![CDATA[${value}]]><`),
      xml,
    );
}

async function readDocument(bytes, chunkSize) {
  async function* readBytes() {
    for (let offset = 0; offset < bytes.length; offset += chunkSize)
      yield bytes.subarray(offset, offset + chunkSize);
  }
  const document = { entryName: null, size: bytes.length, readBytes, readVerifiedBytes: readBytes };
  const result = { waypoints: [], failures: [], messages: [], listedAt: null };
  try {
    for await (const part of readGpx(readTextChunks(document, (warning) => result.messages.push(warning)))) {
      result.waypoints.push(...part.waypoints);
      result.failures.push(...part.failures);
      result.listedAt = part.listedAt;
    }
  } catch (error) {
    if (error.name !== 'UserFacingError') throw error;
    result.messages.push(error.message);
  }
  return result;
}

test('the chunk size never changes the result, even of a damaged file', async () => {
  const anyRecord = fc.oneof(
    record,
    cache.map((fields) => convertToCdata(formatCache(fields), fields)),
  );
  const deletion = fc.record({ position: fc.nat(), length: fc.constantFrom(0, 1, 3, 40, 100_000) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyRecord, { maxLength: 4 }),
      deletion,
      fc.constantFrom('utf8', 'utf16le'),
      fc.integer({ min: 1, max: 300 }),
      async (records, { position, length }, encoding, chunkSize) => {
        const xml = formatGpx(records, '2024-01-01T00:00:00Z');
        const start = position % xml.length;
        const bytes = Buffer.from(`\uFEFF${xml.slice(0, start)}${xml.slice(start + length)}`, encoding);
        expect(await readDocument(bytes, chunkSize)).toEqual(await readDocument(bytes, bytes.length));
      },
    ),
    { seed: SEED, numRuns: 150 },
  );
});

test('cutting text out gives what fast-xml-parser reads from the whole record', async () => {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => name === 'log',
  });
  await fc.assert(
    fc.asyncProperty(cache, fc.boolean(), async (fields, hasCdata) => {
      const xml = hasCdata ? convertToCdata(formatCache(fields), fields) : formatCache(fields);
      const expected = parser.parse(xml).wpt.cache;
      const {
        waypoints: [actual],
      } = await readDocument(Buffer.from(formatGpx([xml])), 65_536);

      expect(actual).toMatchObject({
        name: expected.name,
        hint: expected.encoded_hints ?? null,
        description: { text: expected.long_description },
        logs: (expected.logs?.log ?? []).map((entry) => ({ author: entry.finder, text: entry.text })),
      });
    }),
    { seed: SEED, numRuns: 150 },
  );
});

async function readTables({ context: { database } }) {
  return {
    waypoints: (await database.select().from(waypoints)).map((row) => ({ ...row, updatedAt: null })),
    details: await database.select().from(waypointDetails),
    logs: await database.select().from(listingLogs),
  };
}

test('importing twice equals importing once', async () => {
  const options = { time: '2024-01-01T00:00:00Z' };
  await fc.assert(
    fc.asyncProperty(fc.array(record, { maxLength: 8 }), async (records) => {
      const services = await createTestServices();
      await importRecords(services, records, options);
      const tables = await readTables(services);

      expect(await importRecords(services, records, options)).toMatchObject({ state: 'done', added: 0 });
      expect(await readTables(services)).toEqual(tables);
      await stopServices(services);
    }),
    { seed: SEED, numRuns: 40 },
  );
});
