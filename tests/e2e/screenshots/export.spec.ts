import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { capture, captureLoadingAndError } from '../support/capture';
import { findWaypointId, importText, openApp, openScreen, press } from '../support/preview';

async function enterPort(page, port) {
  await page.getByLabel('Port', { exact: true }).fill(port);
  await page.keyboard.press('Enter');
}

async function chooseBackup(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Restore from a file/);
  await (await chooser).setFiles(file);
}

test('Developer', async ({ page }) => {
  await openApp(page);
  await captureLoadingAndError(page, 'developer', 'Developer');
  await openScreen(page, 'Developer');
  await capture(page, 'developer-off');

  await page.getByRole('switch', { name: 'Remote API' }).click();
  await expect(page.getByText('Listening')).toBeVisible();
  await capture(page, 'developer-listening');

  await enterPort(page, '8080');
  await expect(page.getByText(/Another app is using port 8080/)).toBeVisible();
  await capture(page, 'developer-port-in-use');

  await page.evaluate(async () => {
    window.findline.platform.tcpServer.getLocalAddress = async () => null;
    await window.findline.services.settings.update({ remoteApiPort: 8642 });
  });
  await expect(page.getByText('Not on Wi-Fi')).toBeVisible();
  await enterPort(page, '80');
  await capture(page, 'developer-offline-invalid-port');
});

test('Backup and restore', async ({ page }) => {
  await openApp(page);
  await captureLoadingAndError(page, 'backup', 'Backup');
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await openScreen(page, 'Backup');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await capture(page, 'backup-never');

  await page.evaluate(() => window.findline.setDatabaseMode('stalled'));
  await press(page, 'Back up now');
  await capture(page, 'backup-progress');
  const download = page.waitForEvent('download');
  await page.evaluate(() => window.findline.setDatabaseMode('normal'));
  const backupPath = await (await download).path();
  await expect(page.getByText('Last backup')).toBeVisible();
  await capture(page, 'backup-done');

  await chooseBackup(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Hello') });
  await expect(page.getByText(/not a Findline backup/)).toBeVisible();
  await capture(page, 'backup-refused');

  const [, code] = /<name>(GC\w+)</.exec(createDemoPocketQuery());
  const waypointId = await findWaypointId(page, code);
  await page.evaluate((id) => window.findline.services.logs.logQuickly(id, 'found'), waypointId);
  await chooseBackup(page, backupPath);
  await expect(page.getByText(/1 unsent log/)).toBeVisible();
  await capture(page, 'backup-confirm');

  await press(page, 'Replace data');
  await expect(page.getByText('Backup restored.')).toBeVisible();
});

test('GPX export', async ({ page }) => {
  await openApp(page);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await openScreen(page, 'Waypoints');
  await press(page, 'More options');
  await expect(page.getByText('Export GPX')).toBeVisible();

  await page.evaluate(() => window.findline.setDatabaseMode('stalled'));
  await page.getByText('Export GPX').click();
  await capture(page, 'export-progress');
  const download = page.waitForEvent('download');
  await page.evaluate(() => window.findline.setDatabaseMode('normal'));

  expect((await download).suggestedFilename()).toMatch(/\.gpx$/);
  await expect(page.getByText(/Exported \d+ waypoints/)).toBeVisible();
});
