import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importRecords, importText, listJobRecords } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { findWaypointId } from '../../tests/support/waypoints';

const FIRST = formatRecord('GC1');
const SECOND = formatRecord('GC2');

function formatRecord(code, fields = {}) {
  return formatCache({ code, name: 'Name', lat: 52, lon: 4, ...fields });
}

let services;
let firstJob;
beforeEach(async () => {
  services = await createTestServices();
  firstJob = await importRecords(services, [FIRST, SECOND], { time: '2024-01-01T00:00:00Z' });
});

async function reimport(records, options = {}) {
  return listJobRecords(services, await importRecords(services, records, options));
}

test('a first import reports no changes', async () => {
  expect(await listJobRecords(services, firstJob)).toEqual([]);
});

test('an unchanged file reports no changes', async () => {
  expect(await reimport([FIRST, SECOND])).toEqual([]);
});

test('a new cache is reported with its id', async () => {
  const records = await reimport([FIRST, SECOND, formatRecord('GC3')]);
  expect(records).toMatchObject([
    { kind: 'new', label: 'GC3', waypointId: await findWaypointId(services, 'GC3') },
  ]);
});

test('a moved cache is reported with the distance', async () => {
  expect(await reimport([FIRST, formatRecord('GC2', { lat: 52.001 })])).toMatchObject([
    { kind: 'moved', label: 'GC2', distanceM: expect.closeTo(111.2, 1) },
  ]);
});

test('a solved cache has not moved', async () => {
  expect(await reimport([FIRST, formatRecord('GC2', { corrected: { lat: 52.1, lon: 4 } })])).toEqual([]);
});

test.each(['disabled', 'archived'])('a cache is reported as %s once', async (status) => {
  const records = [FIRST, formatRecord('GC2', { status })];
  expect(await reimport(records)).toMatchObject([{ kind: status, label: 'GC2' }]);
  expect(await reimport(records)).toEqual([]);
});

test('an older file reports no move, as it makes none', async () => {
  expect(await reimport([FIRST, formatRecord('GC2', { lat: 53 })], { time: '2020-01-01T00:00:00Z' })).toEqual(
    [],
  );
});

test('a cache that left the file is reported as missing once, and stays stored', async () => {
  const waypointId = await findWaypointId(services, 'GC2');
  expect(await reimport([FIRST])).toMatchObject([{ kind: 'missing', label: 'GC2', waypointId }]);
  expect(await reimport([FIRST])).toEqual([]);
  expect(await findWaypointId(services, 'GC2')).toBe(waypointId);
});

test('a file of another name misses nothing', async () => {
  expect(await reimport([FIRST], { fileName: 'other.gpx' })).toEqual([]);
});

test('a cache whose record failed is not missing', async () => {
  expect(await reimport([FIRST, formatRecord('GC2', { lat: 95 })])).toMatchObject([{ kind: 'failed' }]);
});

test('a truncated file misses nothing', async () => {
  const job = await importText(services, 'query.gpx', formatGpx([FIRST]).replace('</gpx>', ''));
  expect(await listJobRecords(services, job)).toEqual([]);
});
