import { test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { formatCache, formatGpx } from '../../../dev/demo/pocketQueryXml';
import {
  createKml,
  createLine,
  createPlacemark,
  createPoint,
  createPolygon,
  createRectangle,
} from '../../support/kml';
import { capture, captureLoadingAndError } from '../support/capture';
import { importText, openApp, openScreen, press } from '../support/preview';

const LONG_FILE_NAME = '24817365_All the unfound traditionals and multis along the towpath, north part.gpx';
const RESERVES_KML = createKml(
  createPlacemark(
    '<Style><LineStyle><color>ff2e7d1b</color></LineStyle><PolyStyle><color>4450af4c</color></PolyStyle></Style>',
    createPolygon(
      createRectangle(4.88, 52.365, 4.895, 52.375),
      createRectangle(4.884, 52.368, 4.888, 52.371),
    ),
  ),
  createPlacemark(
    createLine([
      [4.878, 52.362],
      [4.89, 52.364],
      [4.9, 52.372],
    ]),
  ),
  createPlacemark(createPoint([4.898, 52.376])),
);
const TRACK_GPX =
  '<gpx><trk><trkseg><trkpt lat="52.36" lon="4.88"/><trkpt lat="52.38" lon="4.9"/></trkseg></trk></gpx>';

function createWeekendGpx(isNewer) {
  const caches = [
    'Mill Pond',
    'Three Bridges',
    'Clock Cipher',
    'Old Lock',
    'Heron’s Rest',
    'Ferry Steps',
  ].map((name, index) =>
    formatCache({
      code: `GC7WK0${index}`,
      name,
      type: index % 2 ? 'Multi-cache' : 'Traditional Cache',
      lat: 52.4 + index / 100 + (isNewer && index < 2 ? 0.0004 * (index + 1) : 0),
      lon: 4.9,
      status: isNewer && index === 2 ? 'disabled' : 'active',
    }),
  );
  return formatGpx(
    isNewer
      ? [...caches.toSpliced(4, 1), '<wpt lat="91" lon="4"><name>GC7WK99</name></wpt>']
      : caches.slice(0, 5),
  );
}

/** A job with runsUntilCancelled stays running. */
function addJob(page, job) {
  return page.evaluate(async ({ kind, title, runsUntilCancelled, ...progress }) => {
    await window.findline.services.context.jobRunner.enqueue({
      kind,
      title,
      async run({ reportProgress, signal }) {
        await reportProgress(progress);
        if (runsUntilCancelled) await new Promise((resolve) => signal.addEventListener('abort', resolve));
      },
    });
  }, job);
}

test('empty, loading and error states', async ({ page }) => {
  await openApp(page);
  await captureLoadingAndError(page, 'files', 'Files');
  await captureLoadingAndError(page, 'info', 'Info');
  await openScreen(page, 'Files');
  await capture(page, 'files-empty');
  await openScreen(page, 'Info');
  await capture(page, 'info-empty');
  await openScreen(page, 'JobReport', { jobId: 'cleared' });
  await capture(page, 'report-cleared');
});

test('files and overlays', async ({ page }) => {
  await openApp(page);
  await importText(page, LONG_FILE_NAME, createWeekendGpx(false));
  await importText(page, 'towpath.gpx', TRACK_GPX);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await importText(page, 'nature-reserves.kml', RESERVES_KML);
  await openScreen(page, 'Files');
  await page.getByRole('switch', { name: 'Draw towpath.gpx on the map' }).click();
  await capture(page, 'files-filled');
  await press(page, 'Options for nature-reserves.kml');
  await capture(page, 'files-menu');
  await press(page, 'Show on map');
  await capture(page, 'files-overlay-on-map');
  await openScreen(page, 'Waypoints');
  await press(page, /^Filter/);
  await press(page, 'nature-reserves.kml', 'checkbox');
  await press(page, 'Along', 'radio');
  await press(page, '250 m', 'checkbox');
  await page.getByRole('button', { name: /^Show \d waypoints/ }).waitFor();
  await capture(page, 'files-area-filter');
});

test('jobs and the change report', async ({ page }) => {
  await openApp(page);
  for (let index = 0; index < 7; index += 1) {
    await addJob(page, { kind: 'request', title: 'GET /queryRetrieval', summary: '200 · 50 waypoints' });
  }
  await importText(page, 'harz-weekend.gpx', createWeekendGpx(false));
  await addJob(page, { kind: 'download', title: 'Offline map: Harz', summary: '48.2 MB' });
  await addJob(page, { kind: 'download', title: 'Opencaching DE, map area', added: 57, updated: 9 });
  await importText(page, 'nature-reserves.kml', RESERVES_KML);
  await importText(page, 'notes.gpx', 'Bring a pen.');
  await importText(page, 'harz-weekend.gpx', createWeekendGpx(true));
  await addJob(page, {
    kind: 'import',
    title: LONG_FILE_NAME,
    progress: 0.64,
    added: 101_402,
    updated: 81,
    runsUntilCancelled: true,
  });
  await addJob(page, { kind: 'import', title: 'towpath.gpx' });
  await openScreen(page, 'Info');
  await capture(page, 'info-filled');
  await page.getByRole('button', { name: 'Show all 7' }).scrollIntoViewIfNeeded();
  await capture(page, 'info-requests');
  await page
    .getByRole('button', { name: /^harz-weekend/ })
    .first()
    .click();
  await press(page, /^Couldn’t be read/);
  await press(page, /^Moved/);
  await capture(page, 'report-filled');
});
