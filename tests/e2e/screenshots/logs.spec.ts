import { expect, test } from '@playwright/test';

import { createDemoPocketQuery } from '../../../dev/demo/demoPocketQuery';
import { FAKE_PASSWORD } from '../../../dev/fakes/fakeBackendRoutes';
import { capture, captureLoadingAndError } from '../support/capture';
import { findWaypointId, importText, openApp, openScreen, press } from '../support/preview';

const EMAIL = 'samantha.featherstonehaugh@example.org';
const LONG_NAME = 'The Very Long and Winding Towpath Series, Number Fourteen: Beyond the Old Sluice';

const goBack = (page) => page.evaluate(() => window.findline.navigationRef.goBack());

async function openConnectedApp(page) {
  await openApp(page, { api: 'fake' });
  await importText(page, 'demo.gpx', createDemoPocketQuery());
  await page.evaluate(async (email) => {
    const { services, fakeBackend } = window.findline;
    await services.session.requestCode(email);
    await services.session.signIn(email, fakeBackend.codes.get(email).code);
    await services.sources.connectInBrowser('gcLive');
  }, EMAIL);
}

async function saveLog(page, code, values, minutesAgo) {
  await page.evaluate(
    async ([waypointId, { isDraft, ...values }, minutesAgo]) => {
      const { logForms, logs } = window.findline.services;
      const form = await logForms.open(waypointId);
      const timestamp = Date.now() - minutesAgo * 60_000;
      await logForms.save(form, { ...form.savedValues, type: 'found', timestamp, ...values }, { isDraft });
      await logs.waitUntilIdle();
    },
    [await findWaypointId(page, code), values, minutesAgo],
  );
}

function runSql(page, sql, parameters = []) {
  return page.evaluate(
    async ([sql, parameters]) => {
      const { runExclusive, changes } = window.findline.services.context;
      await runExclusive((driver) => driver.execute(sql, parameters));
      changes.publish('logs', 'logTemplates');
    },
    [sql, parameters],
  );
}

test('accounts', async ({ page, context }) => {
  await openApp(page, { api: 'fake' });
  await openScreen(page, 'Accounts');
  await expect(page.getByText('Listing services')).toBeVisible();
  await capture(page, 'accounts-signed-out');

  await press(page, 'Sign in');
  await page.getByLabel('Email').fill('sam@');
  await press(page, 'Send code');
  await capture(page, 'accounts-sign-in-email');
  await page.getByLabel('Email').fill(EMAIL);
  await press(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  const code = await page.evaluate((email) => window.findline.fakeBackend.codes.get(email).code, EMAIL);
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await capture(page, 'accounts-sign-in-code');
  await codeField.fill(code);

  for (const name of ['Geocaching.com', 'Opencaching DE']) {
    await press(page, `Connect ${name}`);
    await expect(page.getByRole('button', { name: `Disconnect ${name}` })).toBeVisible();
  }
  await press(page, 'Connect Geocaching Australia');
  await page.getByLabel('Username').fill('mossyboots');
  await page.getByLabel('Password').fill(`not-${FAKE_PASSWORD}`);
  await press(page, /^Connect$/);
  await capture(page, 'accounts-credentials');
  await press(page, 'Close');

  await page.evaluate(async (email) => {
    const { services, fakeBackend } = window.findline;
    const { sources } = fakeBackend.users.get(email);
    sources[2].status = 'error';
    sources[4].available = false;
    await services.sources.refresh();
    await services.liveImport.waitForOutcome(
      await services.liveImport.loadArea({ south: 0, west: 0, north: 1, east: 1 }),
    );
    fakeBackend.authenticationBrowser.openSession = async () => null;
  }, EMAIL);
  await press(page, 'Connect Opencaching PL');
  await capture(page, 'accounts-connected');

  await page.evaluate(async () => {
    window.findline.fakeBackend.sessions.clear();
    await window.findline.services.sources.refresh().catch(() => undefined);
  });
  await context.setOffline(true);
  await capture(page, 'accounts-expired-offline');
  await goBack(page);
  await captureLoadingAndError(page, 'accounts', 'Accounts');
});

test('accounts in a build with no server', async ({ page }) => {
  await openApp(page, { api: 'none' });
  await openScreen(page, 'Accounts');
  await expect(page.getByText('Accounts aren’t available in this build')).toBeVisible();
  await capture(page, 'accounts-no-server');
});

test('logs', async ({ page, context }) => {
  await openConnectedApp(page);
  await runSql(page, "update waypoints set name = ? where code = 'GCDEM04'", [LONG_NAME]);
  await openScreen(page, 'Logs');
  await capture(page, 'logs-empty');

  await saveLog(page, 'GCDEM02', { text: 'A quick find on the way home. Thanks!' }, 3000);
  await context.setOffline(true);
  await expect.poll(() => page.evaluate(() => window.findline.platform.connectivity.isOnline())).toBe(false);
  await saveLog(page, 'GCDEM03', { text: 'Solved months ago, and finally signed.' }, 1440);
  await runSql(page, "update logs set status = 'failed', error = ? where status = 'pending'", [
    'This cache needs a log password.',
  ]);
  await saveLog(page, 'GCDEM04', { type: 'didNotFind', text: 'Too many passers-by.' }, 34);
  await saveLog(page, 'GCDEM05', { text: 'Dry log, lovely view.' }, 21);
  for (const number of [6, 7, 8]) await saveLog(page, `GCDEM0${number}`, { isDraft: true }, 20 - number);
  await capture(page, 'logs-to-send');
  await press(page, /Dry log/);
  await capture(page, 'logs-menu');
  await press(page, 'Close');
  await press(page, 'Sent', 'radio');
  await capture(page, 'logs-sent');
  await press(page, /^Local/, 'radio');
  await capture(page, 'logs-local');
  await press(page, 'More options');
  await press(page, 'Select logs');
  await press(page, /Found/, 'checkbox');
  await capture(page, 'logs-selecting');
  await page.getByRole('button', { name: 'Close' }).first().click();

  await press(page, 'Write');
  await press(page, 'Templates');
  await capture(page, 'logs-template-sheet');
  await press(page, /^Series/);
  await capture(page, 'logs-shared-text');
  await goBack(page);
  await goBack(page);
  await expect(page.getByText('Offline — showing stored caches.')).toBeVisible();
  await capture(page, 'logs-offline-banner');

  await saveLog(page, 'GCDEM03', { type: 'note', text: 'Dropped off a trackable on the way past.' }, 5);
  await openScreen(page, 'WaypointDetail', { waypointId: await findWaypointId(page, 'GCDEM03') });
  await page.getByText(/^Logs/).last().click();
  await page.getByText('Solved months ago, and finally signed.').scrollIntoViewIfNeeded();
  await capture(page, 'logs-own-rows');
  await goBack(page);
  await captureLoadingAndError(page, 'logs', 'Logs');
});

test('log visit and templates', async ({ page, context }) => {
  await openConnectedApp(page);
  await saveLog(page, 'GCDEM02', { text: 'Thanks!' }, 60);
  await context.setOffline(true);
  const waypointId = await findWaypointId(page, 'GCDEM01');
  await openScreen(page, 'LogVisit', { waypointId });
  await press(page, 'Templates');
  await press(page, /^Quick find/);
  await page.getByRole('switch', { name: 'Give a favourite point' }).click();
  await capture(page, 'logs-visit-offline');
  await goBack(page);
  await context.setOffline(false);
  await runSql(page, 'update waypoint_details set requires_password = 1');
  await openScreen(page, 'LogVisit', { waypointId });
  await press(page, 'Save log');
  await press(page, /^Date/);
  await capture(page, 'logs-visit-restored');
  await goBack(page);

  await page.evaluate((id) => window.findline.services.target.set(id), waypointId);
  await press(page, /^Found$/);
  await expect(page.getByText(/^Next ·/)).toBeVisible();
  await capture(page, 'logs-next-target');
  await press(page, /^Set .* as target/);
  await openScreen(page, 'Compass');
  await press(page, 'Did not find');
  await expect(page.getByText(/^Next ·/).last()).toBeInViewport();
  await capture(page, 'logs-next-target-compass');
  await press(page, 'Undo');
  await expect(page.getByText('Draft removed.')).toBeVisible();
  await goBack(page);

  await openScreen(page, 'LogTemplates');
  await page.getByText('Draft removed.').waitFor({ state: 'hidden' });
  await capture(page, 'logs-templates');
  await press(page, /^Series/);
  await capture(page, 'logs-template-edit');
  await goBack(page);
  await runSql(page, 'delete from log_templates');
  await capture(page, 'logs-templates-empty');
  await goBack(page);
  await captureLoadingAndError(page, 'logs-visit', 'LogVisit', { waypointId });
});
