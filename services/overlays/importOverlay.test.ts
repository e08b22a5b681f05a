import { setImmediate } from 'node:timers/promises';

import { strToU8, zipSync } from 'fflate';

import { overlayShapes } from '../../database/schema/overlays';
import { toExternalFile } from '../../dev/node/nodeFileStorage';
import { importText, waitForJob } from '../../tests/support/imports';
import {
  createKml,
  createLine,
  createPlacemark,
  createPoint,
  createPolygon,
  createRectangle,
  findFileId,
  getAllFeatures,
  RESERVE_KML,
} from '../../tests/support/kml';
import { createTestServices, restartServices, writeTemporaryFile } from '../../tests/support/services';

const POINT = createPlacemark(createPoint([4.89, 52.37]));
const TRUNCATED_KML = createKml(POINT, POINT).slice(0, -50);
const ENDS_EARLY = 'This file ends early, so it may not have downloaded completely.';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function getGeometries() {
  return (await getAllFeatures(services)).map((feature) => feature.geometry);
}

async function importGeometry(xml) {
  await importText(services, 'shapes.kml', createKml(createPlacemark(xml)));
  return getGeometries();
}

describe('geometry', () => {
  test('a polygon keeps its hole', async () => {
    const rings = [createRectangle(0, 0, 3, 3), createRectangle(1, 1, 2, 2)];

    expect(await importGeometry(createPolygon(...rings))).toEqual([{ type: 'Polygon', coordinates: rings }]);
  });

  test('an open ring is closed', async () => {
    const ring = createRectangle(0, 0, 3, 3);

    expect(await importGeometry(createPolygon(ring.slice(0, -1)))).toEqual([
      { type: 'Polygon', coordinates: [ring] },
    ]);
  });

  test('nested MultiGeometry is flattened', async () => {
    const line = createLine([
      [1, 2],
      [3, 4],
    ]);

    const geometries = await importGeometry(
      `<MultiGeometry>${createPoint([1, 2])}<MultiGeometry>${line}</MultiGeometry></MultiGeometry>`,
    );

    expect(geometries.map(({ type }) => type)).toEqual(['Point', 'LineString']);
  });

  test.each([
    ['altitudes', '<LineString><coordinates>1,2,300 3,4,300</coordinates></LineString>'],
    [
      'spaces around commas',
      '<LineString><coordinates>\r\n\t1, 2 , 0\r\n\t3 ,4\r\n</coordinates></LineString>',
    ],
    [
      'CDATA and a comment',
      '<LineString><coordinates><![CDATA[1,2]]> <!-- 9,9 --> 3,4</coordinates></LineString>',
    ],
    ['a namespace prefix', '<k:LineString><k:coordinates>1,2 3,4</k:coordinates></k:LineString>'],
    ['a LinearRing', '<LinearRing><coordinates>1,2 3,4</coordinates></LinearRing>'],
    [
      'unescaped HTML',
      `<description>A<br>B & C</description>${createLine([
        [1, 2],
        [3, 4],
      ])}`,
    ],
    [
      'a gx:Track with an empty position',
      '<gx:MultiTrack><gx:Track><gx:coord/><gx:coord>1 2 9</gx:coord><gx:coord>3 4 9</gx:coord></gx:Track></gx:MultiTrack>',
    ],
  ])('a line is read with %s', async (_name, xml) => {
    expect(await importGeometry(xml)).toEqual([
      {
        type: 'LineString',
        coordinates: [
          [1, 2],
          [3, 4],
        ],
      },
    ]);
  });

  test('a UTF-16 file gives the same shapes', async () => {
    await importText(
      services,
      'a.kml',
      Buffer.from(`\uFEFF${createKml(POINT).replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    );

    expect(await getGeometries()).toEqual([{ type: 'Point', coordinates: [4.89, 52.37] }]);
  });

  test('the document of a KMZ need not be its first entry', async () => {
    await importText(
      services,
      'a.KMZ',
      zipSync({ 'icon.png': strToU8('image'), 'doc.kml': strToU8(createKml(POINT)) }),
    );

    expect(await getGeometries()).toEqual([{ type: 'Point', coordinates: [4.89, 52.37] }]);
  });
});

describe('job', () => {
  test('it has the shape counts and their bounds', async () => {
    const kml = createKml(POINT, POINT, createPlacemark(createPolygon(createRectangle(4, 52, 5, 53))));

    expect(await importText(services, 'a.kml', kml)).toMatchObject({
      state: 'done',
      summary: '1 area · 2 points',
      bounds: { south: 52, west: 4, north: 53, east: 5 },
    });
  });

  test('a malformed placemark is listed with its reason and costs no other', async () => {
    const kml = createKml(createPlacemark('<name>Gate &amp; stile</name>', createPoint([52, 104])), POINT);

    const job = await importText(services, 'a.kml', kml);

    expect(job).toMatchObject({ state: 'done', failed: 1, summary: '1 point' });
    expect(await services.jobs.listRecords(job.id, 'failed', { afterId: 0, limit: 10 })).toMatchObject([
      { label: 'Gate & stile', reason: 'Its coordinates are not valid: “52,104”.' },
    ]);
  });

  test.each([
    ['text', 'a.kml', 'Shopping list', 'Not a KML file.'],
    ['other XML', 'a.kml', '<html></html>', 'Not a KML file.'],
    ['a KMZ with no document', 'a.kmz', zipSync({ 'icon.png': strToU8('image') }), 'has no KML document'],
    [
      'a KMZ with no shapes',
      'a.kmz',
      zipSync({ 'doc.kml': strToU8(createKml('<GroundOverlay/>')) }),
      'has no shapes',
    ],
    ['deep nesting', 'a.kml', createKml('<Folder>'.repeat(200), POINT), '100 levels'],
    [
      'deep nesting in a placemark',
      'a.kml',
      createKml(createPlacemark('<MultiGeometry>'.repeat(200))),
      '100 levels',
    ],
  ])('%s fails with the cause and is not listed', async (_name, fileName, content, message) => {
    const job = await importText(services, fileName, content);

    expect(job).toMatchObject({ state: 'failed', error: expect.stringContaining(message) });
    expect(await services.files.list()).toEqual([]);
  });

  test('a KMZ that unzips to more than 50 MB is refused', async () => {
    const kmz = zipSync({ 'doc.kml': Buffer.from(createKml(POINT, ' '.repeat(50_000_000))) }, { level: 1 });

    expect(await importText(services, 'a.kmz', kmz)).toMatchObject({
      state: 'failed',
      error: 'This file holds more than 50 MB of KML, which is the limit.',
    });
  });

  test('a truncated file keeps its complete shapes and fails', async () => {
    const job = await importText(services, 'a.kml', TRUNCATED_KML);

    expect(job).toMatchObject({ state: 'failed', error: ENDS_EARLY, summary: '1 point' });
    expect(await getGeometries()).toHaveLength(1);
  });

  test('a cancelled import stores no shapes', async () => {
    const filePath = writeTemporaryFile('a.kml', createKml(POINT.repeat(20_000)));
    const [job] = await services.imports.importExternalFiles([toExternalFile(filePath)]);
    while ((await services.context.database.$count(overlayShapes)) === 0) await setImmediate();

    services.jobs.cancel(job.id);

    expect(await waitForJob(services, job)).toMatchObject({ state: 'cancelled', summary: null });
    expect(await services.context.database.$count(overlayShapes)).toBe(0);
  });
});

describe('a file of the same name', () => {
  beforeEach(() => importText(services, 'a.kml', RESERVE_KML));

  test('replaces the shapes', async () => {
    await importText(services, 'a.kml', createKml(POINT));

    expect(await getGeometries()).toMatchObject([{ type: 'Point' }]);
  });

  test('stays disabled', async () => {
    await services.files.setEnabled(await findFileId(services, 'a.kml'), false);

    await importText(services, 'a.kml', createKml(POINT));

    expect(await services.files.list()).toMatchObject([{ enabled: false, overlay: { pointCount: 1 } }]);
  });

  test('that is truncated leaves the earlier shapes', async () => {
    const job = await importText(services, 'a.kml', TRUNCATED_KML);

    expect(job.error).toBe(`${ENDS_EARLY} The earlier version is kept.`);
    expect(await getGeometries()).toMatchObject([{ type: 'Polygon' }]);
  });

  test('that has no shapes leaves the earlier shapes', async () => {
    await importText(services, 'a.kml', createKml());

    expect(await getGeometries()).toMatchObject([{ type: 'Polygon' }]);
  });
});

test('shapes are still there after a restart', async () => {
  await importText(services, 'a.kml', RESERVE_KML);

  services = await restartServices(services);

  expect(await getGeometries()).toMatchObject([{ type: 'Polygon' }]);
});
