import { formatChild, formatGpx } from '../../dev/demo/pocketQueryXml';
import {
  CLEAN,
  createStreamedZip,
  createZip,
  ENDS_EARLY,
  formatRecord,
  listCodes,
} from '../../tests/support/gpxFiles';
import { importText, listWaypoints } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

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

describe('a bad file', () => {
  test('that is a truncated streamed ZIP keeps its complete records', async () => {
    const zip = createStreamedZip(
      formatGpx(Array.from({ length: 100 }, (_, index) => formatRecord(`GC${index}`))),
    );
    const job = await importText(services, 'a.zip', zip.subarray(0, zip.length - 200));
    expect(job).toMatchObject({ state: 'failed', error: ENDS_EARLY });
    expect(await listCodes(services)).toContain('GC10');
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
});

describe('limits', () => {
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
