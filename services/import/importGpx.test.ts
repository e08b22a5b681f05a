import fs from 'node:fs';

import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { formatCache, formatChild, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importRecords, importText, listJobRecords, listWaypoints } from '../../tests/support/imports';
import { createTestServices, getFixturePath } from '../../tests/support/services';

const CLEAN = fs.readFileSync(getFixturePath('three-caches.gpx'), 'utf8');
const ENDS_EARLY = expect.stringContaining('ends early');

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function formatRecord(code, fields = {}) {
  return formatCache({ code, name: 'Name', lat: 52, lon: 4, description: 'Text', ...fields });
}

function createZip(entries, options = {}) {
  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)])),
      options,
    ),
  );
}

/** A streaming writer puts the sizes in a data descriptor, after the entry. */
function createStreamedZip(text) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('query.gpx');
  zip.add(entry);
  entry.push(strToU8(text), true);
  zip.end();
  return Buffer.concat(chunks);
}

/** Inserts the ZIP64 end record and its locator, and overwrites 4 bytes of the end record with a placeholder. */
function convertToZip64(zip, fieldOffset) {
  const endOffset = zip.length - 22;
  const records = Buffer.alloc(56 + 20);
  records.write('PK\x06\x06');
  records.writeUInt32LE(zip.readUInt16LE(endOffset + 10), 32);
  records.writeUInt32LE(zip.readUInt32LE(endOffset + 16), 48);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(endOffset, 56 + 8);
  zip.writeUInt32LE(0xffffffff, endOffset + fieldOffset);
  return Buffer.concat([zip.subarray(0, endOffset), records, zip.subarray(endOffset)]);
}

function patchCentralHeader(zip, patch) {
  patch(zip.subarray(zip.indexOf('PK\x01\x02')));
  return zip;
}

async function listCodes() {
  return (await listWaypoints(services)).map(({ code }) => code);
}

test.each([
  ['a BOM', `\uFEFF${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['blank lines before the declaration', `\n\n${CLEAN}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN.replace('utf-8', 'utf-16')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
  ['declared ISO-8859-1', Buffer.from(CLEAN.replace('utf-8', 'ISO-8859-1'), 'latin1')],
  ['another prefix', CLEAN.replaceAll('groundspeak:', 'gs:')],
  ['a prefix on every element', CLEAN.replace(/<(\/?)(\w+)(?=[\s>])/g, '<$1x:$2')],
  ['single quotes', CLEAN.replaceAll('"', "'")],
  ['lon before lat', CLEAN.replace(/(lat=\S+) (lon=[^>]+)/g, '$2\n  $1 ')],
  ['comments', CLEAN.replaceAll('\n', '<!-- </wpt> <wpt> <groundspeak:logs> -->\n')],
  ['CDATA', CLEAN.replace(/>([^<&\n]+)</g, '><![CDATA[$1]]><')],
  ['self-closing elements', CLEAN.replaceAll('<sym>', '<cmt/><ele /><sym>')],
  ['spaces in end tags', CLEAN.replace(/<\/([\w:]+)>/g, '</$1 >')],
  ['an embedded picture', CLEAN.replace('<sym>', `<x:image>${'A'.repeat(2 ** 21)}</x:image><sym>`)],
  ['a DTD', CLEAN.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "<b>c</b>">]>\n<gpx')],
  [
    'a ZIP with an upper-case entry and macOS entries',
    createZip({ '__MACOSX/._A.GPX': 'x', 'A.GPX': CLEAN }),
  ],
  ['an uncompressed ZIP', createZip({ 'a.gpx': CLEAN, 'readme.txt': 'x' }, { level: 0 })],
  ['a ZIP with data descriptors', createStreamedZip(CLEAN)],
  ['a ZIP64 archive', fs.readFileSync(getFixturePath('three-caches-zip64.zip'))],
])('%s changes nothing', async (_, content) => {
  const reference = await createTestServices();
  await importText(reference, 'clean.gpx', CLEAN);

  expect(await importText(services, 'UNTIDY.GPX', content)).toMatchObject({
    state: 'done',
    failed: 0,
    error: null,
  });
  expect(await listWaypoints(services)).toEqual(await listWaypoints(reference));
});

describe('a malformed waypoint', () => {
  const record = formatRecord('GC2');
  const lastRecord = formatRecord('GC3').replace('>Text<', '><![CDATA[Text]]><');

  test.each([
    ['a latitude that is no number', record.replace('52.000000', 'north'), 'GC2', 'latitude “north”'],
    ['a latitude out of range', record.replace('52.000000', '95'), 'GC2', 'latitude “95”'],
    ['no longitude', record.replace(/ lon="[^"]*"/, ''), 'GC2', 'longitude “”'],
    ['an unclosed attribute', record.replace('52.000000"', '52'), 'GC2', ''],
    ['no end tag', record.replace('</wpt>', ''), 'GC2', '</wpt>'],
    ['no start tag', record.replace(/<wpt[^>]*>/, ''), 'Waypoint 2', '<wpt>'],
    ['an unclosed child element', record.replace('</groundspeak:name>', ''), 'GC2', 'broken'],
    ['a surplus end tag', record.replace('</name>', '</name></name>'), 'GC2', 'broken'],
    ['an unclosed description', record.replace('</groundspeak:long_description>', ''), 'GC2', 'broken'],
    ['unclosed CDATA', record.replace('>Text<', '><![CDATA[Text<'), 'GC2', 'broken'],
    ['an unclosed comment', record.replace('>Text<', '><!-- Text<'), 'GC2', 'broken'],
    ['megabytes of tags', record.replace('<sym>', `${'<a/>'.repeat(300_000)}<sym>`), 'GC2', '1 MB'],
    ['no code', formatRecord(''), 'Waypoint 2', 'no code'],
  ])('with %s is listed as failed and costs no other', async (_, malformed, label, reason) => {
    const job = await importRecords(services, [formatRecord('GC1'), malformed, lastRecord]);

    expect(job).toMatchObject({ state: 'done', added: 2, failed: 1 });
    expect(await listCodes()).toEqual(['GC1', 'GC3']);
    expect(await listJobRecords(services, job)).toMatchObject([
      { kind: 'failed', label, reason: expect.stringContaining(reason) },
    ]);
  });

  test('that is last and has no end tag does not make the file truncated', async () => {
    const job = await importRecords(services, [formatRecord('GC1'), record.replace('</wpt>', '')]);
    expect(job).toMatchObject({ state: 'done', added: 1, failed: 1 });
  });

  test('is counted beyond the 1,000 that are listed', async () => {
    const job = await importRecords(services, Array(1200).fill('<wpt lat="x"/>'));
    expect([job.failed, (await listJobRecords(services, job)).length]).toEqual([1200, 1000]);
  });
});

describe('a bad file', () => {
  test.each([
    ['text', 'Shopping list'],
    ['nothing', ''],
    ['other XML', '<?xml version="1.0"?><loc><wpt lat="1" lon="1"/></loc>'],
    ['a web page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['binary data', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x3c])],
  ])('that holds %s is not a GPX file', async (_, content) => {
    expect(await importText(services, 'a.gpx', content)).toMatchObject({
      state: 'failed',
      error: 'Not a GPX file.',
    });
  });

  test.each([
    ['inside a record', CLEAN.slice(0, CLEAN.indexOf('Clock Cipher'))],
    ['between records', CLEAN.slice(0, CLEAN.lastIndexOf('<wpt'))],
    ['inside a ZIP', createZip({ 'a.gpx': CLEAN }, { level: 0 }).subarray(0, CLEAN.indexOf('Clock Cipher'))],
  ])('that ends %s keeps its complete records', async (_, content) => {
    expect(await importText(services, 'a.gpx', content)).toMatchObject({
      state: 'failed',
      added: 2,
      failed: 0,
      error: ENDS_EARLY,
    });
  });

  test('that is a truncated streamed ZIP keeps its complete records', async () => {
    const zip = createStreamedZip(
      formatGpx(Array.from({ length: 100 }, (_, index) => formatRecord(`GC${index}`))),
    );
    const job = await importText(services, 'a.zip', zip.subarray(0, zip.length - 200));
    expect(job).toMatchObject({ state: 'failed', error: ENDS_EARLY });
    expect(await listCodes()).toContain('GC10');
  });

  test('with no waypoints says so', async () => {
    expect(await importRecords(services, [])).toMatchObject({
      state: 'done',
      error: 'This GPX file has no waypoints.',
    });
  });

  test('with bytes that are invalid in its encoding is imported, with a message', async () => {
    const job = await importText(services, 'a.gpx', Buffer.from(CLEAN, 'latin1'));
    expect(job).toMatchObject({ state: 'done', added: 3, error: expect.stringContaining('not valid UTF-8') });
  });

  test('is not assumed because of a replacement character in valid text', async () => {
    expect(await importRecords(services, [formatRecord('GC1', { name: 'M\uFFFDhle' })])).toMatchObject({
      error: null,
    });
  });

  test.each([
    ['no GPX or KML', createZip({ 'a.txt': 'x' })],
    ['password', patchCentralHeader(createZip({ 'a.gpx': CLEAN }), (header) => header.writeUInt16LE(1, 8))],
    [
      'compression',
      patchCentralHeader(createZip({ 'a.gpx': CLEAN }), (header) => header.writeUInt16LE(12, 10)),
    ],
    ['damaged', patchCentralHeader(createZip({ 'a.gpx': CLEAN }), (header) => header.writeUInt32LE(100, 24))],
  ])('that is a ZIP gets the message "%s"', async (cause, content) => {
    expect(await importText(services, 'a.zip', content)).toMatchObject({
      state: 'failed',
      error: expect.stringContaining(cause),
    });
  });

  test('that is a ZIP with one changed digit imports nothing', async () => {
    const zip = createZip({ 'a.gpx': formatGpx([formatRecord('GC1')]) }, { level: 0 });
    zip.write('lat="53', zip.indexOf('lat="52'));
    expect(await importText(services, 'a.zip', zip)).toMatchObject({
      state: 'failed',
      added: 0,
      error: expect.stringContaining('damaged'),
    });
  });

  test('in a ZIP is named, and does not stop the other entries', async () => {
    const job = await importText(services, 'a.zip', createZip({ 'bad.gpx': 'x', 'good.gpx': CLEAN }));
    expect(job).toMatchObject({ state: 'failed', added: 3, error: 'bad.gpx: Not a GPX file.' });
  });

  test('never has the entities of its DTD expanded', async () => {
    await importText(
      services,
      'a.gpx',
      '<!DOCTYPE gpx [<!ENTITY a "text">]><gpx><wpt lat="1" lon="1"><name>&a;</name></wpt></gpx>',
    );
    expect(await listCodes()).toEqual(['&a;']);
  });
});

describe('limits', () => {
  const nested = '<a>'.repeat(200) + '</a>'.repeat(200);
  const afterOneRecord = (xml) => formatGpx([formatRecord('GC1'), xml]);

  test.each([
    ['100 levels', 'between records', () => afterOneRecord(nested)],
    ['100 levels', 'of waypoints', () => afterOneRecord('<wpt>'.repeat(200) + '</wpt>'.repeat(200))],
    ['100 levels', 'in a record', () => afterOneRecord(`<wpt lat="1" lon="1">${nested}</wpt>`)],
    [
      '100 levels',
      'in a record of over 1 MB',
      () => afterOneRecord(`<wpt lat="1" lon="1">${nested.repeat(1000)}</wpt>`),
    ],
    [
      '100 levels',
      'in a description',
      () => afterOneRecord(`<wpt lat="1" lon="1"><desc>${nested}</desc></wpt>`),
    ],
    [
      '16 MB',
      'in a record',
      () => afterOneRecord(formatRecord('GC2', { description: 'x'.repeat(17 * 2 ** 20) })),
    ],
  ])('more than %s %s is refused, and earlier records stay', async (limit, _, createContent) => {
    const job = await importText(services, 'a.gpx', createContent());
    expect(job).toMatchObject({ state: 'failed', added: 1, error: expect.stringContaining(limit) });
  });

  test('more than 1,000 ZIP entries are refused', async () => {
    const zip = createZip(
      Object.fromEntries(Array.from({ length: 1001 }, (_, index) => [`${index}.gpx`, ''])),
    );
    expect(await importText(services, 'a.zip', zip)).toMatchObject({
      state: 'failed',
      error: expect.stringContaining('1,000 entries'),
    });
  });

  test('more than 2 GB after unzipping are refused before anything is read', async () => {
    const zip = patchCentralHeader(createZip({ 'a.gpx': CLEAN }), (header) =>
      header.writeUInt32LE(2 ** 31 + 1, 24),
    );
    expect(await importText(services, 'a.zip', zip)).toMatchObject({
      added: 0,
      error: expect.stringContaining('2 GB'),
    });
  });
});

test.each([
  ['entry count', 8],
  ['directory offset', 16],
])('a ZIP whose %s is in the ZIP64 end record is imported', async (_, fieldOffset) => {
  const job = await importText(services, 'a.zip', convertToZip64(createZip({ 'a.gpx': CLEAN }), fieldOffset));
  expect(job).toMatchObject({ state: 'done', added: 3 });
});

test("a zipped pocket query's children are attached to its caches", async () => {
  const child = formatChild({ code: 'PK1BBBB', name: 'Car park', lat: 52, lon: 4, type: 'Parking Area' });
  const job = await importText(
    services,
    '1.zip',
    createZip({ '1-wpts.gpx': formatGpx([child]), '1.gpx': CLEAN }),
  );

  expect(job).toMatchObject({ state: 'done', added: 3, childCount: 1, progress: 1 });
  expect((await listWaypoints(services))[3]).toMatchObject({ code: 'PK1BBBB', parentCode: 'GC1BBBB' });
});

test.each([
  [[-3, 5], { west: -3, east: 5 }],
  [[178, -179], { west: 178, east: -179 }],
])("the job's bounds enclose the longitudes %j", async (longitudes, bounds) => {
  const job = await importRecords(
    services,
    longitudes.map((lon, index) => formatRecord(`GC${index}`, { lat: index + 1, lon })),
  );
  expect(job.bounds).toEqual({ south: 1, north: 2, ...bounds });
});

test("a distant child does not widen the job's bounds", async () => {
  const child = formatChild({ code: 'S11', name: 'Stage', lat: 60, lon: 9, type: 'Virtual Stage' });
  const job = await importRecords(services, [formatRecord('GC1'), child]);
  expect(job.bounds).toEqual({ south: 52, north: 52, west: 4, east: 4 });
});
