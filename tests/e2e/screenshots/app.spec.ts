import { expect, test } from '@playwright/test';

import { capture } from '../support/capture';
import { loadPreview, openApp, press } from '../support/preview';

test('global menu', async ({ page }) => {
  await openApp(page);
  await press(page, 'Main menu');
  await expect(page.getByRole('dialog', { name: 'Findline' })).toBeVisible();
  await expect(page.getByText('0 stored')).toBeVisible();
  await capture(page, 'app-global-menu');
});

test('database error', async ({ page }) => {
  await loadPreview(page, { database: 'failing' });
  await expect(page.getByText('Findline can’t open your data')).toBeVisible();
  await capture(page, 'app-database-error');
});
