import { expect } from '@playwright/test';

import { PIN_IMAGE } from '../../../config/map';

const VIEWPORT_DELAY_MS = 500;

/** Returns the features that the app has given to a source of the map. */
export function getSourceFeatures(page, sourceId) {
  return page.evaluate(
    async (sourceId) => (await window.previewMap?.getSource(sourceId)?.getData())?.features ?? [],
    sourceId,
  );
}

/** Returns the properties of what a layer has drawn on screen. */
export function getDrawnFeatures(page, layerId) {
  return page.evaluate((layerId) => {
    const map = window.previewMap;
    return map?.getLayer(layerId)
      ? map.queryRenderedFeatures({ layers: [layerId] }).map(({ properties }) => properties)
      : [];
  }, layerId);
}

export async function countDrawnPins(page) {
  return new Set((await getDrawnFeatures(page, 'pin-symbol')).flatMap(({ waypointId }) => waypointId ?? []))
    .size;
}

/** Waits until the map has stopped, its queries have run and their results are drawn. */
export async function waitForMap(page) {
  await waitForDrawing(page);
  await page.waitForTimeout(VIEWPORT_DELAY_MS);
  // Statements run in order, so each of these waits for one step of the map's queries.
  for (let step = 0; step < 4; step++) await page.evaluate(() => window.findline.services.map.hasWaypoints());
  await waitForDrawing(page);
}

async function waitForDrawing(page) {
  await page.waitForFunction(() => {
    const map = window.previewMap;
    return map?.getLayer('pin-symbol') && map.loaded() && !map.isMoving();
  });
}

export async function moveMap(page, center, zoom) {
  await waitForMap(page);
  await page.evaluate((camera) => void window.previewMap.jumpTo(camera), { center, zoom });
  await waitForMap(page);
}

export async function tapPin(page, waypointId) {
  const findPin = async () =>
    (await getSourceFeatures(page, 'pins')).find(({ properties }) => properties.waypointId === waypointId);
  await expect.poll(findPin).toBeDefined();
  await waitForMap(page);
  const { x, y } = await page.evaluate(
    (position) => ({ ...window.previewMap.project(position) }),
    (await findPin()).geometry.coordinates,
  );
  await page.mouse.click(x, y - PIN_IMAGE.headHeight);
}
