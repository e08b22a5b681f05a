import { test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { captureLoadingAndError } from '../support/capture';
import { findWaypointId, importText, openApp } from '../support/preview';

test('loading and error states of the secondary screens', async ({ page }) => {
  await openApp(page);
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  const waypointId = await findWaypointId(page, 'GCDEM02');
  const listId = await page.evaluate(() => window.findline.services.lists.create('Dyke Walk'));

  await captureLoadingAndError(page, 'detail-edit', 'WaypointEdit', { waypointId });
  await captureLoadingAndError(page, 'scan', 'ScanResult', { waypointId });
  await captureLoadingAndError(page, 'formula', 'Formula', { parentId: waypointId });
  await captureLoadingAndError(page, 'formula-projection', 'Projection', { waypointId });
  await captureLoadingAndError(page, 'formula-list', 'ListVariables', { listId });
  await captureLoadingAndError(page, 'logs-templates', 'LogTemplates');
  await captureLoadingAndError(page, 'logs-shared-text', 'SharedLogText', { logIds: ['unread'] });
  await captureLoadingAndError(page, 'report', 'JobReport', { jobId: 'unread' });
});
