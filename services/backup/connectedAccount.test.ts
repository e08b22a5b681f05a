import fs from 'node:fs';

import {
  countLogRequests,
  createConnectedServices,
  findLog,
  findSource,
  saveLog,
} from '../../tests/support/backend';
import { createBackup, editBackup, prepareRestore, restoreBackup } from '../../tests/support/backups';
import { enableRemoteApi } from '../../tests/support/remoteApi';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

describe('with a connected account', () => {
  let services, backend, waypointId;

  beforeEach(async () => {
    ({ services, backend } = await createConnectedServices());
    waypointId = await insertWaypoint(services, {});
    services.platform.connectivity.setOnline(false);
  });

  async function goOnline() {
    services.platform.connectivity.setOnline(true);
    await services.logs.waitUntilIdle();
  }

  test('no byte of the backup holds a token or the email address', async () => {
    const { token } = await enableRemoteApi(services);
    const session = JSON.parse(services.platform.secureStorage.items.get('session'));
    const secrets = [token, session.token, session.email, ...services.platform.secureStorage.items.values()];

    const bytes = fs.readFileSync(await createBackup(services));

    expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
  });

  test('a new install has no connected source', async () => {
    const newInstall = await createTestServices();

    await restoreBackup(newInstall, await createBackup(services));

    expect(await newInstall.sources.list()).toEqual([]);
  });

  test('the same phone stays connected', async () => {
    await restoreBackup(services, await createBackup(services));

    expect(await findSource(services)).toMatchObject({ status: 'connected' });
  });

  test('a log that was pending in the backup waits for the user', async () => {
    const logId = await saveLog(services, waypointId);

    await restoreBackup(services, await createBackup(services));
    await goOnline();

    expect(await findLog(services, logId)).toMatchObject({ status: 'failed', requiresReview: true });
    expect(countLogRequests(backend)).toBe(0);
  });

  test('a log that was sent after the backup stays sent', async () => {
    const logId = await saveLog(services, waypointId);
    const backupPath = await createBackup(services);
    await goOnline();

    await restoreBackup(services, backupPath);

    expect(await findLog(services, logId)).toMatchObject({ status: 'sent', error: null });
    expect(countLogRequests(backend)).toBe(1);
  });

  test('a draft that was written and sent after the backup keeps the posted text', async () => {
    const { logId } = await services.logs.logQuickly(waypointId, 'found');
    const backupPath = await createBackup(services);
    await saveLog(services, waypointId, { text: 'Written up' });
    await goOnline();

    await restoreBackup(services, backupPath);

    expect(await findLog(services, logId)).toMatchObject({ status: 'sent', text: 'Written up' });
  });

  test.each([
    ['saved', 'save'],
    ['unsaved', 'storeUnsaved'],
  ])('the preview counts %s text that a draft got after the backup', async (_name, method) => {
    await services.logs.logQuickly(waypointId, 'found');
    const backupPath = await createBackup(services);
    const form = await services.logForms.open(waypointId);
    await services.logForms[method](form, { ...form.savedValues, text: 'Written up' });

    expect((await prepareRestore(services, backupPath)).lostLogCount).toBe(1);
  });

  test('the preview does not count a log that the backup holds', async () => {
    await saveLog(services, waypointId);

    expect((await prepareRestore(services, await createBackup(services))).lostLogCount).toBe(0);
  });

  test('a pause in the backup does not hold the queue', async () => {
    const backupPath = await createBackup(services);
    const pause = { reason: 'rateLimit', startedAt: 0, durationMs: 1e15 };
    editBackup(backupPath, `INSERT INTO stored_values VALUES ('logQueuePause', '${JSON.stringify(pause)}')`);

    await restoreBackup(services, backupPath);

    expect(await services.logs.getNextAttemptTime()).toBeNull();
  });

  test('a draft that was exported after the backup stays marked', async () => {
    const logId = await saveLog(services, waypointId, { isDraft: true });
    const backupPath = await createBackup(services);
    await services.exports.shareFieldNotes();

    await restoreBackup(services, backupPath);

    expect(await findLog(services, logId)).toMatchObject({ exportedAt: expect.any(Date) });
  });

  test('the same phone keeps a log password', async () => {
    const logId = await saveLog(services, waypointId, { password: 'sesame' });

    await restoreBackup(services, await createBackup(services));

    expect(await findLog(services, logId)).toMatchObject({ password: 'sesame' });
  });
});
