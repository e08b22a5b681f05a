import fs from 'node:fs';

import { formatChild, formatGpx } from '../../dev/demo/pocketQueryXml';
import {
  CLEAN,
  createStreamedZip,
  createZip,
  ENDS_EARLY,
  formatRecord,
  listCodes,
} from '../../tests/support/gpxFiles';
import { importRecords, importText, listJobRecords, listWaypoints } from '../../tests/support/imports';
import { createTestServices, getFixturePath } from '../../tests/support/services';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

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
    expect(await listCodes(services)).toEqual(['GC1', 'GC3']);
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

  test('never has the entities of its DTD expanded', async () => {
    await importText(
      services,
      'a.gpx',
      '<!DOCTYPE gpx [<!ENTITY a "text">]><gpx><wpt lat="1" lon="1"><name>&a;</name></wpt></gpx>',
    );
    expect(await listCodes(services)).toEqual(['&a;']);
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
