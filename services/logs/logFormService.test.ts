import { FakeRefusal } from '../../dev/fakes/fakeBackendRoutes';
import { connectSource, createConnectedServices, findLog, saveLog } from '../../tests/support/backend';
import { createTestServices, restartServices } from '../../tests/support/services';
import { findWaypoint, insertWaypoint } from '../../tests/support/waypoints';

async function saveOffline(services, columns = {}, values = {}) {
  services.platform.connectivity.setOnline(false);
  return findLog(services, await saveLog(services, await insertWaypoint(services, columns), values));
}

describe('the status of a saved log', () => {
  test('is pending when the source is connected', async () => {
    const { services } = await createConnectedServices();

    expect(await saveOffline(services)).toMatchObject({ status: 'pending', accountName: 'mossyboots' });
  });

  test('is pending when the source is in error', async () => {
    const { services, backend } = await createConnectedServices();
    backend.modes.refuse = () => new FakeRefusal(401, 'sessionExpired', 'Sign in again.');
    await expect(services.sources.refresh()).rejects.toThrow('Sign in again.');

    expect((await saveOffline(services)).status).toBe('pending');
  });

  test('is local when the source is not connected', async () => {
    const { services } = await createConnectedServices(['gcAustralia']);

    expect((await saveOffline(services)).status).toBe('local');
  });

  test('is local when the source has no live logging', async () => {
    const { services, backend } = await createConnectedServices();
    backend.users.get('sam@example.org').sources[0].capabilities.liveLogging = false;
    await services.sources.refresh();

    expect((await saveOffline(services)).status).toBe('local');
  });

  test('is local in a build with no server', async () => {
    expect((await saveOffline(await createTestServices())).status).toBe('local');
  });

  test('is local when it is saved as a draft', async () => {
    const { services } = await createConnectedServices();

    expect((await saveOffline(services, {}, { isDraft: true })).status).toBe('local');
  });

  test('is local when the source was connected after the form said that it stays local', async () => {
    const { services } = await createConnectedServices([]);
    const form = await services.logForms.open(await insertWaypoint(services, {}));
    await connectSource(services);

    expect(await services.logForms.save(form, form.savedValues)).toBe('local');
  });

  test('is pending for the account that the form named', async () => {
    const { services, backend } = await createConnectedServices();
    const form = await services.logForms.open(await insertWaypoint(services, {}));
    backend.upstreamUsername = 'fernfox';
    await connectSource(services);

    await services.logForms.save(form, { ...form.savedValues, text: 'Thanks' });

    expect(await findLog(services, form.logId)).toMatchObject({
      status: 'pending',
      accountName: 'mossyboots',
    });
  });

  test('stays sent after an edit, which is not posted', async () => {
    const { services, backend } = await createConnectedServices();
    const waypointId = await insertWaypoint(services, {});
    const logId = await saveLog(services, waypointId);
    await services.logs.waitUntilIdle();

    await saveLog(services, waypointId, { logId, text: 'Edited' });
    await services.logs.waitUntilIdle();

    expect(backend.postedLogs).toHaveLength(1);
    expect(await findLog(services, logId)).toMatchObject({
      status: 'sent',
      text: 'Edited',
      hasUnsentEdit: true,
    });
  });
});

describe('without an account', () => {
  let services, waypointId;

  beforeEach(async () => {
    services = await createTestServices();
    waypointId = await insertWaypoint(services, {});
  });

  async function typeText(text, logId) {
    const form = await services.logForms.open(waypointId, logId);
    await services.logForms.storeUnsaved(form, { ...form.savedValues, text });
  }

  const getUnsavedText = async (logId) =>
    (await services.logForms.open(waypointId, logId)).unsavedValues?.text;
  const isFound = async () => (await findWaypoint(services, 'GC1AAAA')).found;

  test('unsaved text survives a restart', async () => {
    await typeText('Half a sent');

    services = await restartServices(services);

    expect(await getUnsavedText()).toBe('Half a sent');
  });

  test('unsaved text survives a one-tap draft', async () => {
    await typeText('Half a sent');

    await services.logs.logQuickly(waypointId, 'found');

    expect(await getUnsavedText()).toBe('Half a sent');
  });

  test('unsaved text from an earlier visit changes neither the type nor the day of a one-tap draft', async () => {
    const form = await services.logForms.open(waypointId);
    const earlierVisit = { type: 'didNotFind', timestamp: Date.UTC(2020, 0, 1), text: 'No luck' };
    await services.logForms.storeUnsaved(form, { ...form.savedValues, ...earlierVisit });
    const { logId } = await services.logs.logQuickly(waypointId, 'found');

    const { unsavedValues } = await services.logForms.open(waypointId);

    const { date } = await findLog(services, logId);
    expect(unsavedValues).toMatchObject({ type: 'found', timestamp: date.getTime() });
  });

  test('the form of a one-tap draft shows text that was typed before the tap', async () => {
    await typeText('Half a sent');

    const { logId } = await services.logs.logQuickly(waypointId, 'found');

    expect(await getUnsavedText(logId)).toBe('Half a sent');
  });

  test('the form warns of a find that an import brought', async () => {
    const foundId = await insertWaypoint(services, { code: 'GC1BBBB', found: true });

    expect((await services.logForms.open(foundId)).hasOtherFind).toBe(true);
  });

  test('an unsaved edit is kept apart from a new log', async () => {
    const logId = await saveLog(services, waypointId);

    await typeText('Edit', logId);
    await typeText('New');

    expect([await getUnsavedText(logId), await getUnsavedText()]).toEqual(['Edit', 'New']);
  });

  test('saving forgets the unsaved text', async () => {
    await typeText('Half a sent');

    await saveLog(services, waypointId);

    expect(await getUnsavedText()).toBeUndefined();
  });

  test('the form continues a one-tap draft instead of adding a second find', async () => {
    const { logId } = await services.logs.logQuickly(waypointId, 'found');

    await saveLog(services, waypointId, { text: 'Written up' });

    expect(await services.logs.listForWaypoint(waypointId)).toMatchObject([
      { id: logId, text: 'Written up' },
    ]);
  });

  test('a log on a child belongs to its cache', async () => {
    const childId = await insertWaypoint(services, { kind: 'child', code: 'FN1AAAA', parentId: waypointId });

    const logId = await saveLog(services, childId);

    expect((await findLog(services, logId)).waypointId).toBe(waypointId);
  });

  test('a Found log sets the found flag', async () => {
    await saveLog(services, waypointId);

    expect(await isFound()).toBe(true);
  });

  test('deleting the only Found log clears the flag that it set', async () => {
    await services.logs.remove([await saveLog(services, waypointId)]);

    expect(await isFound()).toBe(false);
  });

  test('changing the only Found log to a note clears the flag', async () => {
    await saveLog(services, waypointId, { logId: await saveLog(services, waypointId), type: 'note' });

    expect(await isFound()).toBe(false);
  });

  test('deleting one of two Found logs keeps the flag', async () => {
    await saveLog(services, waypointId);

    await services.logs.remove([await saveLog(services, waypointId)]);

    expect(await isFound()).toBe(true);
  });

  test('deleting a Found log keeps a flag that it did not set', async () => {
    const foundId = await insertWaypoint(services, { code: 'GC1BBBB', found: true });

    await services.logs.remove([await saveLog(services, foundId)]);

    expect((await findWaypoint(services, 'GC1BBBB')).found).toBe(true);
  });

  test('a later Did not find keeps the flag', async () => {
    await saveLog(services, waypointId);

    await saveLog(services, waypointId, { type: 'didNotFind' });

    expect(await isFound()).toBe(true);
  });
});
