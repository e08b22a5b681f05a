import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { capture } from '../support/capture';
import { countDrawnPins, moveMap, tapPin, waitForMap } from '../support/map';
import { importText, openApp, press } from '../support/preview';

const CENTER = { lat: 52.37, lon: 4.89 };
const LONG_NAME = 'The Extraordinarily Long-Winded Chronicle of the Lock Keeper’s Daughter, Part 12';

async function openDemo(page, parameters) {
  await openApp(page, parameters);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await expect.poll(() => countDrawnPins(page)).toBeGreaterThan(0);
  await waitForMap(page);
}

function runSql(page, sql, parameters) {
  return page.evaluate(
    async ([sql, parameters]) => {
      const { context } = window.findline.services;
      const rows = await context.runExclusive((driver) => driver.execute(sql, parameters));
      context.changes.publish('waypoints');
      return rows;
    },
    [sql, parameters],
  );
}

async function findIdByName(page, name) {
  return (await runSql(page, 'select id from waypoints where name = ?', [name]))[0][0];
}

function setTarget(page, waypointId) {
  return page.evaluate((id) => window.findline.services.target.set(id), waypointId);
}

test('first run', async ({ page }) => {
  await openApp(page);
  await waitForMap(page);
  await capture(page, 'map-first-run');
});

test('pins, search and menus', async ({ page }) => {
  await openDemo(page);
  await capture(page, 'map-fitted');
  await moveMap(page, CENTER, 9.5);
  await capture(page, 'map-clusters');
  await moveMap(page, CENTER, 14.2);
  await capture(page, 'map-pins');

  await page.getByRole('searchbox').fill('dyke walk');
  await expect(page.getByText('Show all matches on the map')).toBeVisible();
  await capture(page, 'map-search');
  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No stored waypoint matches')).toBeVisible();
  await capture(page, 'map-search-empty');
  await page.getByRole('searchbox').fill('N 52 22.123 E 4 53.456');
  await capture(page, 'map-search-coordinates');
  await press(page, 'Clear');

  await press(page, 'More options');
  await capture(page, 'map-menu');
  await press(page, /^Map provider/);
  await capture(page, 'map-providers');
});

test('selection and target', async ({ page, context }) => {
  await openDemo(page);
  await moveMap(page, CENTER, 14.2);
  await tapPin(page, await findIdByName(page, 'Three Bridges'));
  await expect(page.getByRole('button', { name: 'Set as target' })).toBeVisible();
  await waitForMap(page);
  await capture(page, 'map-selected');

  const targetId = await findIdByName(page, 'Mill Pond');
  await setTarget(page, targetId);
  await waitForMap(page);
  await capture(page, 'map-target');

  await runSql(page, 'update waypoints set custom_name = ? where id = ?', [LONG_NAME, targetId]);
  await press(page, 'Follow my location', 'switch');
  await press(page, 'Show hint');
  await context.setOffline(true);
  await capture(page, 'map-target-offline');
  await context.setOffline(false);

  const [[lat, lon]] = await runSql(page, 'select lat, lon from waypoints where id = ?', [targetId]);
  await page.evaluate((position) => window.simulatedLocation.setPosition(position), {
    lat: lat - 0.00005,
    lon,
  });
  await press(page, 'Hide hint');
  await waitForMap(page);
  await capture(page, 'map-arrived');
  await press(page, 'Found');
  await expect(page.getByRole('button', { name: 'Remove target' })).toBeVisible();
  await capture(page, 'map-found');
});

test('overlapping pins', async ({ page }) => {
  await openDemo(page);
  await moveMap(page, { lat: 52.377, lon: 4.908 }, 12);
  await tapPin(page, await findIdByName(page, 'Dyke Walk 3: The Pump'));
  await expect(page.getByRole('button', { name: /Dyke Walk 4/ })).toBeInViewport({ ratio: 1 });
  await capture(page, 'map-choice');
});

test('location denied', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await moveMap(page, CENTER, 14);
  await capture(page, 'map-location-denied');
});

test('no fix, with a failed style', async ({ page }) => {
  await openDemo(page, { location: 'noFix', mapStyle: 'failing' });
  await setTarget(page, await findIdByName(page, 'Mill Pond'));
  await capture(page, 'map-no-fix-style-failed');
});

test('no access token, with location off', async ({ page }) => {
  await openApp(page, { location: 'off', mapStyle: 'noToken' });
  await capture(page, 'map-no-token');
});
