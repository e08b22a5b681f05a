import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { formatCache, formatGpx } from '../../../dev/demo/pocketQueryXml';
import { capture, captureLoadingAndError } from '../support/capture';
import { importText, openApp, openScreen, press } from '../support/preview';

const PICTURE_HOST = 'https://pictures.example';
const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="240">
  <rect width="640" height="240" fill="#CFE6F7"/><path d="M0 240V120h640v120h-90a110 90 0 0 0-220 0h-20a110 90 0 0 0-220 0z" fill="#8A6F55"/></svg>`;

const LONG_LISTING = {
  code: 'GC9LONG',
  name: 'The Extraordinarily Long Walk of the Lock Keeper’s Apprentice Along the Old Canal',
  owner: 'the canal and towpath preservation society',
  type: 'Unknown Cache',
  container: 'Virtual',
  difficulty: 4.5,
  terrain: 3.5,
  status: 'archived',
  favouritePoints: 123456,
  lat: 52.372,
  lon: 4.892,
  corrected: { lat: 52.3741, lon: 4.8966 },
  description: `<center><h2>The keeper’s ledger</h2></center>
    <p style="color:black">Black text, <font color="yellow">yellow</font>, <font color="navy">navy</font> and
    <a href="https://example.com/checker">a checker</a>. Its twin is at N 48° 51.500 E 002° 17.670.</p>
    <table><tr><th>Lock</th><th>Year</th></tr><tr><td>Upper</td><td>1874</td></tr></table>
    <img src="${PICTURE_HOST}/bridge.svg" alt="The bridge"><img src="${PICTURE_HOST}/missing.jpg">`,
};

function findIdByName(page, name) {
  return page.evaluate(async (name) => {
    const rows = await window.findline.services.context.runExclusive((driver) =>
      driver.execute('select id from waypoints where name = ?', [name]),
    );
    return rows[0][0];
  }, name);
}

async function openDetail(page, name) {
  const waypointId = await findIdByName(page, name);
  await openScreen(page, 'WaypointDetail', { waypointId });
  await expect(page.getByRole('heading', { name }).last()).toBeVisible();
  return waypointId;
}

const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

const scrollToTop = (locator) => locator.last().evaluate((element) => element.scrollIntoView());

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
});

test('detail', async ({ page }) => {
  const waypointId = await openDetail(page, 'The Clockmaker’s Cipher');
  await capture(page, 'detail-description');
  await press(page, /^Logs/, 'radio');
  await capture(page, 'detail-logs');
  await press(page, /^Notes/, 'radio');
  await capture(page, 'detail-note');
  await press(page, 'Copy coordinates');
  await capture(page, 'detail-copy');
  await press(page, 'Close');
  await press(page, /^More$/);
  await capture(page, 'detail-menu');
  await press(page, 'Close');
  await press(page, /^Edit$/);
  await capture(page, 'detail-edit');
  await fillField(page, 'Corrected coordinates', 'N 52 72.100 E 4 53.100');
  await press(page, 'Save');
  await capture(page, 'detail-edit-invalid');
  await press(page, 'Close');
  await press(page, 'Discard');
  await press(page, 'Scan for waypoints');
  await capture(page, 'scan-empty');
  await press(page, 'Close');
  await press(page, 'Back');
  await captureLoadingAndError(page, 'detail', 'WaypointDetail', { waypointId });
  await openScreen(page, 'WaypointDetail', { waypointId: 'deleted' });
  await capture(page, 'detail-deleted');
  await openScreen(page, 'WaypointEdit', { coordinates: { lat: 52.371, lon: 4.891 } });
  await capture(page, 'detail-add');
});

test('long listing with pictures', async ({ page }) => {
  const requestedUrls = [];
  await page.route(`${PICTURE_HOST}/*`, (route) => {
    requestedUrls.push(route.request().url());
    return route.request().url().endsWith('.svg')
      ? route.fulfill({ contentType: 'image/svg+xml', body: PICTURE })
      : route.abort();
  });
  await importText(page, 'long.gpx', formatGpx([formatCache(LONG_LISTING)]));
  await openDetail(page, LONG_LISTING.name);
  await capture(page, 'detail-long');
  await scrollToTop(page.getByRole('radiogroup'));
  await capture(page, 'detail-pictures');
  expect(requestedUrls).toEqual([]);
  await press(page, /^Load$/);
  await expect(page.getByRole('img', { name: 'The bridge' }).first()).toBeVisible();
  await scrollToTop(page.getByRole('img', { name: 'The bridge' }));
  await capture(page, 'detail-pictures-loaded');
});

test('sheet', async ({ page }) => {
  const waypointId = await findIdByName(page, 'Three Bridges');
  await openScreen(page, 'Map', { focus: { waypointId } });
  await expect(page.getByRole('heading', { name: 'Three Bridges' })).toBeVisible();
  await capture(page, 'detail-sheet');
  await press(page, 'Copy coordinates');
  await press(page, /Decimal degrees/);
  await expect(page.getByTestId('snackbar')).toBeVisible();
  await capture(page, 'detail-sheet-message');
  await press(page, /^Description/, 'radio');
  await expect(page.getByText('count the lanterns')).toBeVisible();
  await capture(page, 'detail-sheet-expanded');
  await press(page, /^More$/);
  await press(page, 'Show on map');
  await expect(page.getByText('count the lanterns')).not.toBeInViewport();
});

test('scan, formula and projection', async ({ page }) => {
  const waypointId = await openDetail(page, 'Three Bridges');
  await press(page, 'Scan for waypoints');
  await capture(page, 'scan-result');
  await press(page, /^Add \d/);
  await press(page, /^Waypoints/, 'radio');
  await fillField(page, 'Value of A', '4');
  await capture(page, 'detail-waypoints');
  await press(page, /^Final/);
  await fillField(page, 'Value of B', '6');
  await fillField(page, 'Value of C', '5');
  await expect(page.getByText('Not known yet')).toBeHidden();
  await capture(page, 'formula-child');
  await press(page, 'Edit formula');
  await fillField(page, 'Value of C', '3');
  await capture(page, 'formula-solved');
  await fillField(page, 'Value of C', '1');
  await expect(page.getByText('A part comes to -1').last()).toBeVisible();
  await capture(page, 'formula-impossible');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, /^Formula$/);
  await capture(page, 'formula-empty');
  await press(page, 'Close');
  await press(page, /^Projection$/);
  await fillField(page, 'Bearing', '135');
  await fillField(page, 'Distance', '240');
  await capture(page, 'formula-projection');
  await press(page, 'Add waypoint');

  const listId = await page.evaluate(() => window.findline.services.lists.create('Dyke Walk'));
  await openScreen(page, 'ListVariables', { listId });
  await capture(page, 'formula-list-empty');
  await page.evaluate(
    async ([listId, parentId]) => {
      const { lists, formulas } = window.findline.services;
      await lists.addMembers(listId, { waypointIds: [parentId] });
      await formulas.setVariable({ kind: 'list', id: listId }, 'D', 'willow');
      await formulas.setVariable({ kind: 'list', id: listId }, 'E', '7');
      const formula = 'N 52° 22.lettervalue(D)E E 004° 53.FG1';
      await formulas.save({ parentId, name: 'Bonus', typeImage: 'final', formula });
    },
    [listId, waypointId],
  );
  await expect(page.getByText('Still missing: F, G').last()).toBeVisible();
  await capture(page, 'formula-list');
  await openScreen(page, 'Formula', { parentId: waypointId, waypointId: await findIdByName(page, 'Bonus') });
  await capture(page, 'formula-shared');
});
