import { importText } from '../../tests/support/imports';
import { getAllFeatures } from '../../tests/support/kml';
import { createTestServices } from '../../tests/support/services';

const SEGMENT = '<trkseg><trkpt lat="52" lon="4"><ele>3</ele></trkpt><trkpt lon="5" lat="53"/></trkseg>';
const WAYPOINT = '<wpt lat="50" lon="3"><name>Car</name></wpt>';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function importGpx(content) {
  return importText(services, 'walk.gpx', `<gpx version="1.1">${content}</gpx>`);
}

async function getLines() {
  return (await getAllFeatures(services)).map(({ geometry }) => geometry.coordinates);
}

test('each track segment is a line of its own', async () => {
  await importGpx(`<trk>${SEGMENT}${SEGMENT}</trk>`);

  expect(await getLines()).toEqual([
    [
      [4, 52],
      [5, 53],
    ],
    [
      [4, 52],
      [5, 53],
    ],
  ]);
});

test('a route follows the road points between its route points', async () => {
  await importGpx(`<rte><rtept lat="52" lon="4"><extensions><gpxx:rpt lat="52" lon="5"/></extensions></rtept>
    <rtept lat="53" lon="5"/></rte>`);

  expect(await getLines()).toEqual([
    [
      [4, 52],
      [5, 52],
      [5, 53],
    ],
  ]);
});

test('points with no fix are left out of a track', async () => {
  await importGpx(
    `<trk>${SEGMENT.replace('</trkpt>', '</trkpt><trkpt lat="0" lon="0"/><trkpt lat="" lon=""/>')}</trk>`,
  );

  expect(await getLines()).toEqual([
    [
      [4, 52],
      [5, 53],
    ],
  ]);
});

test('a file with only a track is done without a warning, and has its bounds', async () => {
  expect(await importGpx(`<trk>${SEGMENT}</trk>`)).toMatchObject({
    state: 'done',
    error: null,
    summary: '1 line',
    bounds: { south: 52, west: 4, north: 53, east: 5 },
  });
});

test('a file can have both waypoints and a track', async () => {
  expect(await importGpx(`${WAYPOINT}<trk>${SEGMENT}</trk>`)).toMatchObject({ added: 1, summary: '1 line' });
});

test('a new version of the file without the track removes it', async () => {
  await importGpx(`${WAYPOINT}<trk>${SEGMENT}</trk>`);

  await importGpx(WAYPOINT);

  expect(await getLines()).toEqual([]);
});

test('an empty file of the same name leaves the track', async () => {
  await importGpx(`<trk>${SEGMENT}</trk>`);

  await importGpx('');

  expect(await getLines()).toHaveLength(1);
});

test('a truncated track keeps its complete points', async () => {
  const job = await importText(
    services,
    'walk.gpx',
    `<gpx><trk>${SEGMENT.replace('</trkseg>', '<trkpt lat="5')}`,
  );

  expect(job).toMatchObject({ state: 'failed', error: expect.stringContaining('ends early') });
  expect(await getLines()).toEqual([
    [
      [4, 52],
      [5, 53],
    ],
  ]);
});

test.each([
  ['only a track', '', false],
  ['a track and a waypoint', WAYPOINT, true],
])('a file with %s records whether it has waypoints', async (_name, waypoint, fileHasWaypoints) => {
  await importGpx(`${waypoint}<trk>${SEGMENT}</trk>`);

  expect(await services.files.list()).toMatchObject([{ overlay: { fileHasWaypoints } }]);
});
