import { expect, test } from '@playwright/test';

import { DENSEST_POSITION } from '../../../dev/bench/data/generator';
import { writeGpxFile } from '../../../dev/bench/data/pocketQueries';
import { moveMap, waitForMap } from '../support/map';
import { openApp, openScreen, press } from '../support/preview';
import { addRenderCounter, countRenders } from './renderCounter';

const CACHE_COUNT = 100_000;
/** A browser refuses to store one file with all the caches. */
const CACHES_PER_FILE = 10_000;
const IMPORTED_CACHE_COUNT = 1000;
const SETTLE_DURATION_MS = 2000;
const COMPONENT_NAMES = ['MapScreen', 'WaypointSources', 'WaypointsScreen', 'WaypointRow', 'RowDistance'];

/** Imports generated caches through the services, so that the current screen stays on top. */
async function importCaches(page, cacheCount, firstIndex) {
  const filePath = test.info().outputPath(`from-${firstIndex}.gpx`);
  writeGpxFile(filePath, {
    cacheCount,
    firstIndex,
    seed: firstIndex + 1,
    listingLength: 'short',
    hasChildren: true,
  });
  page.once('filechooser', (chooser) => chooser.setFiles(filePath));
  const result = await page.evaluate(async () => {
    const { services, platform } = window.findline;
    const [job] = await services.imports.importExternalFiles(
      await platform.files.pickFiles({ multiple: false }),
    );
    await job.finished;
    for (const file of await services.files.list()) await services.files.delete(file.id);
    return (await services.jobs.list()).find(({ id }) => id === job.id);
  });
  expect(result).toMatchObject({ state: 'done', added: cacheCount });
}

function movePhone(page, northDegrees) {
  const position = { lat: DENSEST_POSITION.lat + northDegrees, lon: DENSEST_POSITION.lon };
  return page.evaluate((position) => window.simulatedLocation.setPosition(position), position);
}

async function dragMap(page) {
  await page.mouse.move(250, 400);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 30 });
  await page.mouse.up();
  await waitForMap(page);
}

test('prints the renders of a position update, a pan and an import', async ({
  playwright,
  launchOptions,
}) => {
  test.setTimeout(1_200_000);
  // The default context keeps its storage in memory, where a large database is too slow.
  const context = await playwright.chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  const rows = {};
  async function measureRenders(name, action) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const counts = await countRenders(page, () =>
      action().then(() => page.waitForTimeout(SETTLE_DURATION_MS)),
    );
    const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
    rows[name] = {
      ...Object.fromEntries(COMPONENT_NAMES.map((component) => [component, counts[component] ?? 0])),
      total,
    };
    await page.screenshot({ path: `screenshots/renders/${name}.png` });
  }

  await addRenderCounter(page);
  await openApp(page);
  // The map runs no queries while another screen covers it.
  await openScreen(page, 'About');
  for (let firstIndex = 0; firstIndex < CACHE_COUNT; firstIndex += CACHES_PER_FILE) {
    await importCaches(page, CACHES_PER_FILE, firstIndex);
  }
  await press(page, 'Back');
  await movePhone(page, 0);
  await moveMap(page, [DENSEST_POSITION.lon, DENSEST_POSITION.lat], 13);

  await measureRenders('map, position update', () => movePhone(page, 0.0001));
  await measureRenders('map, pan', () => dragMap(page));
  await measureRenders('map, import', () => importCaches(page, IMPORTED_CACHE_COUNT, CACHE_COUNT));
  await openScreen(page, 'Waypoints');
  await expect(page.getByText(/Nearest first/)).toBeVisible();
  await measureRenders('list, position update', () => movePhone(page, 0.0002));
  await measureRenders('list, import', () =>
    importCaches(page, IMPORTED_CACHE_COUNT, CACHE_COUNT + IMPORTED_CACHE_COUNT),
  );
  await measureRenders('list, filter', () => press(page, 'Solved', 'checkbox'));
  console.table(rows);
  await context.close();
});
