import { FakeRefusal } from '../../dev/fakes/fakeBackendRoutes';
import {
  connectSource,
  countLogRequests,
  createConnectedServices,
  findLog,
  findSource,
  saveLog,
  setStorageFull,
  signIn,
} from '../../tests/support/backend';
import { restartServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

const MINUTE_MS = 60_000;
let services, backend, waypointId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-05-02T09:00:00Z'), doNotFake: ['setImmediate', 'nextTick'] });
  ({ services, backend } = await createConnectedServices());
  waypointId = await insertWaypoint(services, {});
});
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function queueLog(values = {}, id = waypointId) {
  const logId = await saveLog(services, id, values);
  await advanceTime(0);
  return logId;
}

function refuseLogs(refusal, text) {
  backend.modes.refuse = ({ path, body }) =>
    path.endsWith('/logs') && (!text || body.text === text) ? refusal : null;
}

test('a saved log is posted and gets its remote id', async () => {
  const logId = await queueLog({ favourite: true, password: 'heron' });

  expect(backend.postedLogs).toMatchObject([
    { id: logId, cacheCode: 'GC1AAAA', type: 'found', text: 'Thanks', favourite: true, password: 'heron' },
  ]);
  expect(await findLog(services, logId)).toMatchObject({ status: 'sent', remoteId: 'GL1' });
});

test('a log is posted with the UTC offset where it was written', async () => {
  await queueLog({ utcOffsetMinutes: -570 });

  expect(backend.postedLogs[0].loggedAt).toBe('2026-05-01T23:30:00-09:30');
});

test('logs go out oldest first', async () => {
  services.platform.connectivity.setOnline(false);
  await queueLog({ type: 'note', text: 'Later' });
  await queueLog({ type: 'note', text: 'Earlier', timestamp: Date.now() - MINUTE_MS });

  services.platform.connectivity.setOnline(true);
  await advanceTime(0);

  expect(backend.postedLogs.map((log) => log.text)).toEqual(['Earlier', 'Later']);
});

describe('with no network', () => {
  test('no attempt is made or counted all day', async () => {
    services.platform.connectivity.setOnline(false);
    const logId = await queueLog();

    await advanceTime(24 * 60 * MINUTE_MS);

    expect(countLogRequests(backend)).toBe(0);
    expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
  });

  test('an attempt that loses the network is not counted', async () => {
    Object.assign(backend.modes, { isOffline: true, delayMs: 1000 });
    const logId = await queueLog();

    services.platform.connectivity.setOnline(false);
    await advanceTime(1000);

    expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
  });
});

describe('with an unreachable backend', () => {
  beforeEach(() => void (backend.modes.isOffline = true));

  test('retries follow after 1, 5 and 30 minutes', async () => {
    await queueLog();

    const requestCounts = [];
    for (const minutes of [1, 5, 30]) {
      await advanceTime(minutes * MINUTE_MS - 1);
      requestCounts.push(countLogRequests(backend));
      await advanceTime(1);
      requestCounts.push(countLogRequests(backend));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('the log is failed with the message after the third retry', async () => {
    const logId = await queueLog();

    await advanceTime(600 * MINUTE_MS);

    expect(countLogRequests(backend)).toBe(4);
    expect(await findLog(services, logId)).toMatchObject({
      status: 'failed',
      error: 'Can’t reach the server. Check your connection and try again.',
    });
  });

  test('the schedule survives a restart', async () => {
    await queueLog();
    await advanceTime(3 * MINUTE_MS);

    services = await restartServices(services);

    await advanceTime(3 * MINUTE_MS - 1);
    expect(countLogRequests(backend)).toBe(2);
    await advanceTime(1);
    expect(countLogRequests(backend)).toBe(3);
  });

  test('the failure pauses the queue and counts against the first log only', async () => {
    const firstId = await queueLog({ type: 'note' });
    const secondId = await queueLog({ type: 'note' });

    await advanceTime(6 * MINUTE_MS);

    expect((await findLog(services, firstId)).failedAttemptCount).toBe(3);
    expect((await findLog(services, secondId)).failedAttemptCount).toBe(0);
  });

  test('a retry that fell due in the background is made on return to the foreground', async () => {
    await queueLog();
    services.platform.foreground.setForeground(false);
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);

    services.platform.foreground.setForeground(true);
    await advanceTime(0);

    expect(countLogRequests(backend)).toBe(2);
  });

  test('a clock set back by a day does not delay the retry', async () => {
    await queueLog();
    jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS);

    await advanceTime(MINUTE_MS);

    expect(countLogRequests(backend)).toBe(2);
  });

  test('a clock set back while the app is closed delays the retry by one interval at most', async () => {
    await queueLog();
    jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS);

    services = await restartServices(services);
    await advanceTime(MINUTE_MS);

    expect(countLogRequests(backend)).toBe(2);
  });

  test('Send now ends the pause', async () => {
    const logId = await queueLog();
    backend.modes.isOffline = false;

    await services.logs.send({ group: 'toSend' });
    await advanceTime(0);

    expect((await findLog(services, logId)).status).toBe('sent');
  });
});

test('a request times out after 15 seconds', async () => {
  backend.modes.delayMs = 20_000;
  const logId = await queueLog();

  await advanceTime(14_999);
  expect((await findLog(services, logId)).failedAttemptCount).toBe(0);
  await advanceTime(1);

  expect(await findLog(services, logId)).toMatchObject({
    status: 'pending',
    failedAttemptCount: 1,
    error: 'Timed out: the server didn’t answer within 15 seconds.',
  });
});

test('a 5xx is retried, and ends with the server’s message', async () => {
  refuseLogs(new FakeRefusal(502, 'upstreamUnavailable', 'The service is down.'));
  const logId = await queueLog();

  await advanceTime(36 * MINUTE_MS);

  expect(countLogRequests(backend)).toBe(4);
  expect(await findLog(services, logId)).toMatchObject({ status: 'failed', error: 'The service is down.' });
});

test('a captive portal’s page is not taken for a receipt', async () => {
  backend.adapter = async (config) => ({ status: 200, headers: {}, data: '<html>Log in</html>', config });

  const logId = await queueLog();

  expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 1 });
});

describe('after a 429', () => {
  beforeEach(() => refuseLogs(new FakeRefusal(429, 'rateLimited', 'Slow down.', 120)));

  test('the queue waits for Retry-After, even on Send now', async () => {
    await queueLog();
    await services.logs.send({ group: 'toSend' });

    await advanceTime(119_999);
    expect(countLogRequests(backend)).toBe(1);
    await advanceTime(1);
    expect(countLogRequests(backend)).toBe(2);
  });

  test('no attempt is counted', async () => {
    const logId = await queueLog();

    await advanceTime(60 * MINUTE_MS);

    expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
  });
});

describe('after a 401', () => {
  beforeEach(() => refuseLogs(new FakeRefusal(401, 'sourceRevoked', 'Connect again.')));

  test('the source is in error and its log stays pending', async () => {
    const logId = await queueLog();

    await advanceTime(60 * MINUTE_MS);

    expect(countLogRequests(backend)).toBe(1);
    expect((await findSource(services)).status).toBe('error');
    expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
  });

  test('connecting again sends the log', async () => {
    const logId = await queueLog();
    refuseLogs(null);

    await connectSource(services);
    await advanceTime(0);

    expect((await findLog(services, logId)).status).toBe('sent');
  });

  test('another source’s logs go on', async () => {
    refuseLogs(new FakeRefusal(401, 'sourceRevoked', 'Connect again.'), 'Revoked');
    await connectSource(services, 'openCaching:de');
    await queueLog({ text: 'Revoked' });

    await queueLog({}, await insertWaypoint(services, { code: 'OC1234', sourceId: 'openCaching:de' }));

    expect(backend.postedLogs.map((log) => log.cacheCode)).toEqual(['OC1234']);
  });
});

describe('after a refusal', () => {
  beforeEach(() => refuseLogs(new FakeRefusal(422, 'logRefused', 'Wrong password.'), 'Refused'));

  test('the log fails at once with the server’s message', async () => {
    const logId = await queueLog({ text: 'Refused' });

    expect(await findLog(services, logId)).toMatchObject({ status: 'failed', error: 'Wrong password.' });
  });

  test('the queue goes on', async () => {
    services.platform.connectivity.setOnline(false);
    await queueLog({ text: 'Refused' });
    await queueLog({ type: 'note', text: 'Accepted' });

    services.platform.connectivity.setOnline(true);
    await advanceTime(0);

    expect(backend.postedLogs.map((log) => log.text)).toEqual(['Accepted']);
  });

  test('the log can be edited and sent again under the same id', async () => {
    const logId = await queueLog({ text: 'Refused' });

    await queueLog({ logId, text: 'Corrected' });

    expect(backend.postedLogs).toMatchObject([{ id: logId, text: 'Corrected' }]);
  });
});

test('a success with no receipt is not taken for one', async () => {
  backend.adapter = async (config) => ({ status: 200, headers: {}, data: '{}', config });

  const logId = await queueLog();

  expect(await findLog(services, logId)).toMatchObject({ status: 'pending', failedAttemptCount: 1 });
});

test('a failed log of another account is reported as not connected, and is not queued', async () => {
  refuseLogs(new FakeRefusal(422, 'logRefused', 'No.'));
  const logId = await queueLog();
  backend.upstreamUsername = 'fernfox';
  await connectSource(services);

  expect(await services.logs.send({ logIds: [logId] })).toMatchObject({
    queuedCount: 0,
    unconnectedCount: 1,
  });
});

test('a log goes out on reconnecting after a sign-in that could not fetch the sources', async () => {
  backend.sessions.clear();
  const logId = await queueLog();
  backend.modes.refuse = ({ path }) =>
    path === '/sources' ? new FakeRefusal(503, 'databaseUnavailable', 'Later.') : null;
  await signIn(services);
  refuseLogs(null);

  services.platform.connectivity.setOnline(false);
  services.platform.connectivity.setOnline(true);
  await advanceTime(0);

  expect((await findLog(services, logId)).status).toBe('sent');
});

describe('when the disk fills during a request', () => {
  let logId;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    backend.modes.delayMs = 1000;
    logId = await queueLog();
    await setStorageFull(services, true);
  });
  afterEach(() => console.error.mockRestore());

  test('the log is posted once, and recorded when space is free', async () => {
    await advanceTime(10 * MINUTE_MS);

    await setStorageFull(services, false);
    await advanceTime(2 * MINUTE_MS);

    expect(backend.postedLogs).toHaveLength(1);
    expect((await findLog(services, logId)).status).toBe('sent');
  });

  test('screens learn that the log is no longer being sent', async () => {
    const sendingLogIds = [];
    services.context.changes.subscribe(() => sendingLogIds.push(services.logs.getSendingLogId()));

    await advanceTime(1000);

    expect(sendingLogIds).toEqual([null]);
  });
});
