import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { capture } from '../support/capture';
import { waitForMap } from '../support/map';
import { findWaypointId, importText, openApp, openScreen, press } from '../support/preview';

async function openCompass(page, parameters) {
  await openApp(page, parameters);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await page.evaluate((id) => window.findline.services.target.set(id), await findWaypointId(page, 'GCDEM01'));
  await openScreen(page, 'Compass');
  await expect(page.getByRole('button', { name: /Reveal/ })).toBeVisible();
}

test('settings', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'Settings');
  await capture(page, 'settings');
  await press(page, 'Circle colour');
  await capture(page, 'settings-colour');
  await press(page, 'Close');
  await press(page, 'Navigation app');
  await capture(page, 'settings-navigation-app');
  await press(page, 'Close');
  await press(page, 'About');
  await capture(page, 'settings-about');
});

test('tile servers', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'MapProviders');
  await press(page, 'Add a tile server');
  await page.getByLabel('Tile address').fill('https://localhost/{z}/{x}.png');
  await press(page, 'Save');
  await capture(page, 'settings-tile-server-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Hiking trails');
  await page.getByLabel('Tile address').fill('https://localhost/{z}/{x}/{y}.png');
  await press(page, 'Save');
  await capture(page, 'settings-providers');
});

test('offline maps', async ({ page, context }) => {
  await openApp(page);
  await openScreen(page, 'OfflineMaps');
  await capture(page, 'settings-offline-maps-empty');
  await press(page, 'Download the visible area');
  await capture(page, 'settings-offline-maps-name');
  await press(page, /^Download$/);
  await expect(page.getByText('12.0 MB').last()).toBeVisible();
  await press(page, 'Back');
  await context.setOffline(true);
  await capture(page, 'settings-offline-maps-offline');
});

test('compass', async ({ page }) => {
  await openCompass(page);
  await capture(page, 'compass');
  await press(page, 'Found');
  await expect(page.getByText(/^Next/).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Did not find' })).toBeHidden();
  await capture(page, 'compass-next-target');
  await press(page, 'Remove target');
  await capture(page, 'compass-no-target');
});

for (const location of ['denied', 'noCompass']) {
  test(`compass with location=${location}`, async ({ page }) => {
    await openCompass(page, { location });
    await capture(page, `compass-${location}`);
  });
}

test('compass after an error', async ({ page }) => {
  await openApp(page);
  await waitForMap(page);
  await page.evaluate(() => {
    window.findline.setDatabaseMode('failing');
    window.findline.services.context.changes.publish('target');
  });
  await openScreen(page, 'Compass');
  await capture(page, 'compass-error');
});

test('offline maps while loading and after an error', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.findline.platform.offlinePacks.listPacks = () =>
      new Promise((_, reject) => (window.failListing = reject));
  });
  await openScreen(page, 'OfflineMaps');
  await capture(page, 'settings-offline-maps-loading');
  await page.evaluate(() => window.failListing(new Error('simulated TileStoreError')));
  await capture(page, 'settings-offline-maps-error');
});
