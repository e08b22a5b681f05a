import path from 'node:path';

import { expect, test } from '@playwright/test';

import { countDrawnPins, getDrawnFeatures, getSourceFeatures, tapPin, waitForMap } from './support/map';
import { findWaypointId, openApp, press, waitForApp } from './support/preview';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/three-caches.gpx');

function getCamera(page) {
  return page.evaluate(() =>
    [...window.previewMap.getCenter().toArray(), window.previewMap.getZoom()].map((value) =>
      value.toFixed(4),
    ),
  );
}

async function isTargetLineDrawn(page) {
  return (await getDrawnFeatures(page, 'target-line')).length > 0;
}

test('import a file, open a cache, head for it, restart and remove the target', async ({ page }) => {
  const guidanceCard = page.getByRole('button', { name: /Three Bridges.*\d+ m$/ });

  await test.step('the first run offers an import', async () => {
    await openApp(page);
    await expect(page.getByRole('heading', { name: 'Let’s find some caches' })).toBeVisible();
  });

  await test.step('Files imports the picked file, and Info counts its caches', async () => {
    await press(page, 'Main menu');
    await press(page, /^Files/);
    await expect(page.getByText('No files yet')).toBeVisible();
    const fileChooser = page.waitForEvent('filechooser');
    await press(page, 'Import a file');
    await (await fileChooser).setFiles(FIXTURE_PATH);
    await expect(page.getByText(/^Done/)).toBeVisible();
    await expect(page.getByText('Added').locator('..')).toHaveText(/^3\s*Added$/);
  });

  await test.step('the map fits the caches and draws a pin for each type', async () => {
    await press(page, 'Back');
    await press(page, 'Back');
    await expect.poll(() => countDrawnPins(page)).toBe(3);
    const images = (await getSourceFeatures(page, 'pins')).map(({ properties }) => properties.image);
    expect(images).toEqual(
      expect.arrayContaining([
        'glyph_inventory_2_ffffff',
        'glyph_layers_ffffff',
        'glyph_question_mark_ffffff',
      ]),
    );
  });

  await test.step('a pin opens its detail, and Set as target draws the line', async () => {
    await tapPin(page, await findWaypointId(page, 'GC1BBBB'));
    await press(page, 'Set as target');
    await expect(guidanceCard).toBeVisible();
    await expect.poll(() => isTargetLineDrawn(page)).toBe(true);
  });

  await test.step('the target and the camera are still there after a restart', async () => {
    await waitForMap(page);
    const camera = await getCamera(page);
    const getStoredZoom = () =>
      page.evaluate(async () => (await window.findline.services.map.getCamera())?.zoom.toFixed(4));
    await expect.poll(getStoredZoom).toBe(camera[2]);

    await page.reload();
    await waitForApp(page);

    await expect(guidanceCard).toBeVisible();
    await expect.poll(() => isTargetLineDrawn(page)).toBe(true);
    expect(await getCamera(page)).toEqual(camera);
  });

  await test.step('Remove target removes the line and the card', async () => {
    await press(page, 'More options');
    await press(page, /^Remove target/);
    await expect.poll(() => isTargetLineDrawn(page)).toBe(false);
    await expect(guidanceCard).toBeHidden();
  });
});

test('dragging the map ends follow mode', async ({ page }) => {
  await openApp(page);
  const locationButton = page.getByRole('switch', { name: 'Follow my location' });
  await locationButton.click();
  await expect(locationButton).toBeChecked();
  await waitForMap(page);

  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(220, 300, { steps: 5 });
  await page.mouse.up();

  await expect(locationButton).not.toBeChecked();
});
