import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { FAKE_SERVICES_URL, MAIL_INBOX_URL } from './support/addresses';
import { openApp, openScreen, press, waitForApp } from './support/preview';

const SERVICE_LOGIN = { username: 'tester', password: 'findline-dev' };
const CODE_PREFIXES = ['GC', 'OC', 'GA'];

async function fetchJson(url, options) {
  return (await fetch(url, options)).json();
}

async function readEmailedCode(email) {
  const findMail = async () =>
    (await fetchJson(`${MAIL_INBOX_URL}/api/email`)).find(({ to }) => to[0].address === email);
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).subject.match(/\d{6}/)[0];
}

async function setServiceBehaviour(behaviour) {
  const headers = { 'Content-Type': 'application/json' };
  await fetch(`${FAKE_SERVICES_URL}/control/behaviour`, {
    method: 'PUT',
    headers,
    body: JSON.stringify(behaviour),
  });
}

async function getPostedTexts(marker) {
  const logs = await fetchJson(`${FAKE_SERVICES_URL}/control/logs`);
  return logs.map(({ text }) => text).filter((text) => text.includes(marker));
}

async function answerConsentPage(page, sourceName, answer) {
  const popupPromise = page.waitForEvent('popup');
  await press(page, `Connect ${sourceName}`);
  await (await popupPromise).getByRole('button', { name: answer }).click();
}

/** Returns a stored cache of each service that is open to a find with no password. */
function findLiveCaches(page) {
  return page.evaluate(
    (prefixes) =>
      window.findline.services.context.runExclusive(async (driver) => {
        const rows = await driver.execute(
          `select id, code from waypoints join waypoint_details on waypoint_id = id
           where kind = 'cache' and type != 'event' and not found and not requires_password order by code`,
        );
        return prefixes.map((prefix) => rows.find(([, code]) => code.startsWith(prefix))?.[0]);
      }),
    CODE_PREFIXES,
  );
}

async function writeLog(page, waypointId, text) {
  await openScreen(page, 'WaypointDetail', { waypointId });
  await press(page, 'Log visit');
  await page.getByLabel('Log text').fill(text);
  await press(page, 'Save log');
  await expect(page.getByLabel('Log text')).toBeHidden();
}

test.beforeEach(() => fetch(`${FAKE_SERVICES_URL}/control/reset`, { method: 'POST' }));

test('finds logged offline reach all three services once', async ({ page, context }) => {
  const marker = randomUUID();
  const email = `${marker}@example.com`;
  const texts = CODE_PREFIXES.map((prefix) => `${prefix} find ${marker}`);
  let waypointIds;
  await openApp(page);

  await test.step('sign in with the emailed code', async () => {
    await press(page, 'Main menu');
    await press(page, /^Accounts/);
    await press(page, 'Sign in');
    await page.getByLabel('Email').fill(email);
    await press(page, 'Send code');
    await page.getByLabel('Six-digit code').fill(await readEmailedCode(email));
    await expect(page.getByText('Signed in')).toBeVisible();
  });

  await test.step('deny one connection, then connect all three kinds', async () => {
    await answerConsentPage(page, 'Geocaching.com', 'Deny');
    await expect(page.getByText('You didn’t allow access')).toBeVisible();
    for (const sourceName of ['Geocaching.com', 'Opencaching DE']) {
      await answerConsentPage(page, sourceName, 'Allow');
      await expect(page.getByRole('button', { name: `Disconnect ${sourceName}` })).toBeVisible();
    }
    await press(page, 'Connect Geocaching Australia');
    await page.getByLabel('Username').fill(SERVICE_LOGIN.username);
    await page.getByLabel('Password').fill(SERVICE_LOGIN.password);
    await press(page, /^Connect$/);
    await expect(page.getByText('Connected', { exact: true })).toHaveCount(3);
  });

  await test.step('load live caches', async () => {
    await openScreen(page, 'Map', {
      focus: { bounds: { south: 52.36, west: 4.88, north: 52.38, east: 4.9 } },
    });
    await press(page, 'More options');
    await press(page, 'Load live caches in view');
    await expect(page.getByText(/^\d+ added, 0 updated\.$/)).toBeVisible();
    waypointIds = await findLiveCaches(page);
    expect(waypointIds).toEqual(CODE_PREFIXES.map(() => expect.any(String)));
  });

  await test.step('log a find at each service offline', async () => {
    await context.setOffline(true);
    for (const [index, waypointId] of waypointIds.entries()) await writeLog(page, waypointId, texts[index]);
    await openScreen(page, 'Logs');
    await expect(page.getByText('Pending', { exact: true }).filter({ visible: true })).toHaveCount(3);
    expect(await getPostedTexts(marker)).toEqual([]);
  });

  await test.step('reconnect, and lose the first response', async () => {
    await setServiceBehaviour({ failure: 'loseLogResponse' });
    await context.setOffline(false);
    await expect(page.getByText(/Findline tries again at/)).toBeVisible();
    expect(await getPostedTexts(marker)).toEqual(texts.slice(0, 1));
    await setServiceBehaviour({});
  });

  await test.step('restart, and send the rest', async () => {
    await page.reload();
    await waitForApp(page);
    await openScreen(page, 'Logs');
    await press(page, 'Send now');
    await expect(page.getByText('Nothing to send')).toBeVisible();
    expect(await getPostedTexts(marker)).toEqual(texts);
  });
});
