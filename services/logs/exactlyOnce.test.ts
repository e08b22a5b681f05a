import fs from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../config/storage';
import { FakeRefusal } from '../../dev/fakes/fakeBackendRoutes';
import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import {
  connectSource,
  createConnectedServices,
  findLog,
  saveLog,
  signIn,
} from '../../tests/support/backend';
import { createTemporaryDirectory, createTestServices, stopServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { holdRestoredLogs } from './restoredLogs';

const MINUTE_MS = 60_000;
let services, backend, waypointId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-05-02T09:00:00Z'), doNotFake: ['setImmediate', 'nextTick'] });
  ({ services, backend } = await createConnectedServices());
  waypointId = await insertWaypoint(services, {});
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getPostedTexts = () => backend.postedLogs.map((log) => log.text);

async function queueLog(values = {}) {
  const logId = await saveLog(services, waypointId, values);
  await advanceTime(0);
  return logId;
}

async function queueLogWithLostResponse() {
  backend.modes.dropsResponses = true;
  const logId = await queueLog();
  backend.modes.dropsResponses = false;
  return logId;
}

async function queueLogOffline() {
  services.platform.connectivity.setOnline(false);
  return queueLog();
}

async function reconnect() {
  services.platform.connectivity.setOnline(true);
  await advanceTime(MINUTE_MS);
}

/** Restarts from a copy of the database as it is now, so that no shutdown code affects the new process. */
async function killApp() {
  const directory = createTemporaryDirectory();
  await services.context.runExclusive((driver) =>
    driver.execute('VACUUM INTO ?', [path.join(directory, DATABASE_FILE_NAME)]),
  );
  await stopServices(services);
  expect(fs.readdirSync(directory)).toEqual([DATABASE_FILE_NAME]);
  services = await createTestServices({
    ...services.platform,
    openDatabase: createNodeAdapters(directory).openDatabase,
  });
}

test('60 logs from eight hours offline arrive once each and in order, despite lost responses and kills', async () => {
  const expectedTexts = Array.from({ length: 60 }, (_, index) => `Find ${index + 1}`);
  services.platform.connectivity.setOnline(false);
  for (const [index, text] of expectedTexts.entries()) {
    await saveLog(services, await insertWaypoint(services, { code: `GC2A${index}` }), { text });
    await advanceTime(8 * MINUTE_MS);
  }
  const { adapter } = backend;
  let requestCount = 0;
  backend.adapter = (config) => {
    Object.assign(backend.modes, { delayMs: 1000, dropsResponses: ++requestCount % 4 === 0 });
    return adapter(config);
  };

  services.platform.connectivity.setOnline(true);
  let killCount = 0;
  for (let stepIndex = 0; stepIndex < 10_000 && (await services.logs.countPending()) > 0; stepIndex++) {
    await advanceTime(700);
    if (stepIndex % 7 === 0 && services.logs.getSendingLogId() !== null) {
      await killApp();
      killCount++;
    }
  }

  expect(killCount).toBeGreaterThan(5);
  expect(getPostedTexts()).toEqual(expectedTexts);
  expect(await services.logs.countByStatus()).toEqual({ sent: 60, pending: 0, failed: 0, local: 0 });
});

test('saving the form twice writes one log', async () => {
  const form = await services.logForms.open(waypointId);
  const values = { ...form.savedValues, text: 'Thanks' };

  await Promise.all([services.logForms.save(form, values), services.logForms.save(form, values)]);
  await advanceTime(0);

  expect(getPostedTexts()).toEqual(['Thanks']);
});

describe('while a log is being sent', () => {
  beforeEach(() => void (backend.modes.delayMs = 1000));

  test('deleting it is refused', async () => {
    const logId = await queueLog();

    await expect(services.logs.remove([logId])).rejects.toThrow('This log is being sent right now.');
  });

  test('an edit is kept on the phone, marked and not posted', async () => {
    const logId = await queueLog();

    await queueLog({ logId, text: 'Edited' });
    await advanceTime(MINUTE_MS);

    expect(getPostedTexts()).toEqual(['Thanks']);
    expect(await findLog(services, logId)).toMatchObject({
      status: 'sent',
      text: 'Edited',
      hasUnsentEdit: true,
    });
  });

  test('saving it as a draft is refused', async () => {
    const logId = await queueLog();

    await expect(queueLog({ logId, isDraft: true })).rejects.toThrow('This log is being sent right now.');
  });

  test('an edit is posted when the earlier text is refused', async () => {
    backend.modes.refuse = ({ body }) =>
      body.text === 'Thanks' ? new FakeRefusal(422, 'logRefused', 'No.') : null;
    const logId = await queueLog();

    await queueLog({ logId, text: 'Edited' });
    await advanceTime(MINUTE_MS);

    expect(getPostedTexts()).toEqual(['Edited']);
  });

  test('deleting its waypoint does not stop the queue', async () => {
    await queueLog();
    await saveLog(services, await insertWaypoint(services, { code: 'GC1BBBB' }), { text: 'Second' });

    await services.waypoints.delete({ waypointIds: [waypointId] });
    await advanceTime(2000);

    expect(getPostedTexts()).toEqual(['Thanks', 'Second']);
  });

  test('signing out still records the receipt', async () => {
    const logId = await queueLog();

    await services.session.signOut();
    await advanceTime(1000);

    expect((await findLog(services, logId)).status).toBe('sent');
  });
});

describe('after a lost response', () => {
  test('a changed password does not count as an unsent edit', async () => {
    const logId = await queueLogWithLostResponse();

    await queueLog({ logId, password: 'heron' });
    await advanceTime(MINUTE_MS);

    expect(await findLog(services, logId)).toMatchObject({ status: 'sent', hasUnsentEdit: false });
  });

  test('the retry posts nothing new', async () => {
    const logId = await queueLogWithLostResponse();

    await advanceTime(MINUTE_MS);

    expect(getPostedTexts()).toEqual(['Thanks']);
    expect(await findLog(services, logId)).toMatchObject({ status: 'sent', hasUnsentEdit: false });
  });

  test('an edit is kept on the phone, marked and not posted', async () => {
    const logId = await queueLogWithLostResponse();

    await queueLog({ logId, text: 'Edited' });
    await advanceTime(MINUTE_MS);

    expect(getPostedTexts()).toEqual(['Thanks']);
    expect(await findLog(services, logId)).toMatchObject({
      status: 'sent',
      text: 'Edited',
      hasUnsentEdit: true,
    });
  });

  test.each([
    ['another Findline account', 'signOut', 'kim@example.org'],
    ['a re-created Findline account', 'deleteAccount', 'sam@example.org'],
  ])('%s does not post the log again, even on Send all', async (_name, method, email) => {
    const logId = await queueLogWithLostResponse();
    await services.session[method]();

    await signIn(services, email);
    await connectSource(services);
    await advanceTime(MINUTE_MS);
    await services.logs.send({ group: 'toSend' });
    await advanceTime(MINUTE_MS);

    expect(getPostedTexts()).toEqual(['Thanks']);
    expect(await findLog(services, logId)).toMatchObject({ status: 'failed', requiresReview: true });
  });
});

describe('a pending log', () => {
  test('is not sent after it is deleted', async () => {
    await services.logs.remove([await queueLogOffline()]);

    await reconnect();

    expect(getPostedTexts()).toEqual([]);
  });

  test('survives a sign-out and is sent after the next sign-in', async () => {
    await queueLogOffline();
    await services.session.signOut();
    await reconnect();

    await signIn(services);
    await advanceTime(0);

    expect(getPostedTexts()).toEqual(['Thanks']);
  });

  test('is not sent to another upstream account, even when edited or selected', async () => {
    const logId = await queueLogOffline();
    backend.upstreamUsername = 'fernfox';
    await connectSource(services);

    await queueLog({ logId, text: 'Edited' });
    await services.logs.send({ logIds: [logId] });
    await reconnect();

    expect(getPostedTexts()).toEqual([]);
    expect(await findLog(services, logId)).toMatchObject({ status: 'pending', accountName: 'mossyboots' });
  });

  test('goes to the current account once the user has made it local and sent it', async () => {
    const logId = await queueLogOffline();
    backend.upstreamUsername = 'fernfox';
    await connectSource(services);

    await services.logs.keepLocal([logId]);
    await services.logs.send({ logIds: [logId] });
    await reconnect();

    expect(backend.postedLogs).toMatchObject([{ accountId: 'account-fernfox' }]);
  });

  test('from a backup is skipped by the queue and by Send all', async () => {
    await queueLogOffline();

    await holdRestoredLogs(services.context.database);
    await services.logs.send({ group: 'toSend' });
    await reconnect();

    expect(getPostedTexts()).toEqual([]);
  });

  test('from a backup is sent when the user selects it', async () => {
    const logId = await queueLogOffline();

    await holdRestoredLogs(services.context.database);
    await services.logs.send({ logIds: [logId] });
    await reconnect();

    expect(getPostedTexts()).toEqual(['Thanks']);
  });
});

test('no log is sent while sending is paused', async () => {
  const postedTexts = await services.logs.runWhileSendingPaused(async () => {
    await queueLog();
    return getPostedTexts();
  });
  await advanceTime(0);

  expect([postedTexts, getPostedTexts()]).toEqual([[], ['Thanks']]);
});
