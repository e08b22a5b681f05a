import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { capture, captureLoadingAndError } from '../support/capture';
import { importText, openApp, openScreen, press } from '../support/preview';

const LONG_NAME = 'The long way round by the old mill race, the three bridges and the towpath north';

/** Fills the lists from the demo caches, and returns the id of the list with the long name. */
async function createLists(page) {
  return page.evaluate(async (longName) => {
    const { lists, waypoints, filters, location } = window.findline.services;
    const { filter } = await filters.getActiveView();
    const nearest = await waypoints.getPage({ filter, sort: 'distance', origin: location.getPosition() });
    const select = (start, end) => ({ waypointIds: nearest.waypoints.slice(start, end).map(({ id }) => id) });
    await lists.addMembers('highlighted', select(0, 1));
    await lists.addMembers('inProgress', select(1, 2));
    await lists.addMembers(await lists.create('Canal weekend'), select(0, 30));
    const longListId = await lists.create(longName);
    await lists.addMembers(longListId, select(5, 20));
    await lists.create('Solved puzzles');
    return longListId;
  }, LONG_NAME);
}

async function captureWithText(page, name, text) {
  await page.getByText(text).last().waitFor();
  await capture(page, name);
}

async function scrollSheetTo(page, heading) {
  await page
    .getByRole('dialog')
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView({ container: 'nearest' }));
}

test('empty, loading and error states', async ({ page }) => {
  await openApp(page);
  await captureLoadingAndError(page, 'waypoints', 'Waypoints');
  await captureLoadingAndError(page, 'lists', 'Lists');
  await openScreen(page, 'Lists');
  await captureWithText(page, 'lists-empty', 'My lists');
  await press(page, /^Found/);
  await captureWithText(page, 'lists-empty-list', 'Nothing here yet');
  await press(page, 'Browse waypoints');
  await captureWithText(page, 'waypoints-empty', 'Connect an account');
});

test('rows, sort and filter', async ({ page }) => {
  await openApp(page);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await createLists(page);
  await openScreen(page, 'Waypoints');
  await captureWithText(page, 'waypoints-rows', '40 waypoints · Nearest first');
  await press(page, 'Sort by');
  await capture(page, 'waypoints-sort');
  await press(page, 'Favourite points', 'radio');

  await press(page, /^Filters/);
  await press(page, /^Traditional$/, 'checkbox');
  await press(page, 'Not found', 'radio');
  const thumb = await page.getByRole('slider', { name: 'Difficulty, up to' }).boundingBox();
  await page.mouse.move(thumb.x + 13, thumb.y + 13);
  await page.mouse.down();
  await page.mouse.move(195, thumb.y + 13, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Difficulty · 1 to 3')).toBeVisible();
  await capture(page, 'waypoints-filter');
  await scrollSheetTo(page, 'Pin');
  await capture(page, 'waypoints-filter-symbols');
  await scrollSheetTo(page, 'In any of these lists');
  await capture(page, 'waypoints-filter-lists');
  await press(page, 'Choose attributes');
  await press(page, 'Stealth needed', 'checkbox');
  await press(page, 'Stealth needed', 'checkbox');
  await scrollSheetTo(page, 'Attributes');
  await capture(page, 'waypoints-filter-attributes');
  await press(page, /^Show \d+ waypoint/);
  await capture(page, 'waypoints-filtered');

  await page.getByRole('searchbox', { name: 'Search waypoints' }).last().fill('lighthouse keeper');
  await captureWithText(page, 'waypoints-no-matches', 'Nothing matches');
});

test('lists and selection', async ({ page }) => {
  await openApp(page);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  const listId = await createLists(page);
  await openScreen(page, 'Lists');
  await captureWithText(page, 'lists-filled', 'My lists');
  await press(page, 'Options for Canal weekend');
  await capture(page, 'lists-menu');
  await press(page, 'Close');
  await press(page, 'More options');
  await press(page, 'Reorder lists');
  await capture(page, 'lists-reorder');

  await openScreen(page, 'Waypoints', { listId });
  await page.getByText('15 waypoints ·').waitFor();
  await press(page, 'More options');
  await capture(page, 'waypoints-menu');
  await press(page, 'Select waypoints');
  await press(page, 'Select all');
  await page
    .getByRole('checkbox', { name: /D\d.* T\d/ })
    .first()
    .click();
  await capture(page, 'waypoints-selection');
  await press(page, 'Add to list');
  await capture(page, 'waypoints-add-to-list');
  await press(page, 'Close');
  await press(page, 'Delete');
  await captureWithText(page, 'waypoints-delete', 'You will lose');
});
