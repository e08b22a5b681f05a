import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { MAX_OPEN_CONNECTIONS, MAX_REQUEST_BYTES, REQUEST_TIMEOUT_MS } from '../../config/remoteApi';
import { jobs } from '../../database/schema/jobs';
import {
  callApi,
  enableRemoteApi,
  formatRequest,
  openSocket,
  parseResponse,
  sendBytes,
} from '../../tests/support/remoteApi';
import { addCleanup, createTestServices, restartServices } from '../../tests/support/services';
import { JOB_HISTORY_LIMIT } from '../jobs/jobRunner';

let services, api;

beforeEach(async () => {
  services = await createTestServices();
  api = await enableRemoteApi(services);
});

const getState = async () => (await services.remoteApi.getStatus()).state;
const listJobs = () => services.context.database.select().from(jobs);

async function expectPortClosed(port) {
  expect(await getState()).toBe('stopped');
  await expect(openSocket(port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
}

describe('listening', () => {
  test('is off on a new install', async () => {
    const newInstall = await createTestServices();

    expect(await newInstall.remoteApi.getStatus()).toMatchObject({ state: 'stopped' });
  });

  test('stops when the toggle is switched off', async () => {
    await services.settings.update({ remoteApiOn: false });

    await expectPortClosed(api.port);
  });

  test('stops in the background', async () => {
    services.platform.foreground.setForeground(false);

    await expectPortClosed(api.port);
  });

  test('closes open connections in the background', async () => {
    const { received } = await openSocket(api.port);

    services.platform.foreground.setForeground(false);

    expect(await received).toBe('');
  });

  test('resumes in the foreground', async () => {
    services.platform.foreground.setForeground(false);
    await getState();

    services.platform.foreground.setForeground(true);

    expect(await getState()).toBe('listening');
    expect(await callApi(api, '/queryRetrieval')).toMatchObject({ status: 200 });
  });

  test('resumes after a restart with the same token', async () => {
    services = await restartServices(services);

    expect(await getState()).toBe('listening');
    expect(await callApi(api, '/queryRetrieval')).toMatchObject({ status: 200 });
  });

  test('moves to a new port', async () => {
    const movedApi = await enableRemoteApi(services);

    expect(await callApi(movedApi, '/queryRetrieval')).toMatchObject({ status: 200 });
    await expect(openSocket(api.port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('reports a port in use until a retry finds it free', async () => {
    const otherServer = net.createServer().listen(0, '127.0.0.1');
    addCleanup(() => otherServer.close());
    await once(otherServer, 'listening');
    await services.settings.update({ remoteApiPort: otherServer.address().port });
    expect(await getState()).toBe('portInUse');

    otherServer.close();
    await services.remoteApi.retry();

    expect(await getState()).toBe('listening');
  });
});

describe('access', () => {
  test.each([
    ['no token', () => null],
    ['a wrong token', () => '0'.repeat(32)],
    ['a prefix of the token', (token) => token.slice(0, -1)],
    ['the token with a suffix', (token) => `${token}0`],
  ])('%s gets 401', async (_name, getToken) => {
    const response = await callApi({ ...api, token: getToken(api.token) }, '/queryRetrieval');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('a replaced token gets 401', async () => {
    await services.remoteApi.replaceToken();

    expect(await callApi(api, '/queryRetrieval')).toMatchObject({ status: 401 });
  });

  test('the token is kept in secure storage', () => {
    expect(services.platform.secureStorage.items.get('remoteApi.token')).toBe(api.token);
  });

  test('a disabled call gets 403', async () => {
    await services.settings.update({ remoteApiAllowedCalls: ['loadWaypointsByCode'] });

    expect(await callApi(api, '/queryRetrieval')).toMatchObject({
      status: 403,
      body: { code: 'callDisabled' },
    });
  });

  test.each(['/', '/deleteEverything', '/constructor'])('the unknown call %s gets 404', async (target) => {
    expect(await callApi(api, target)).toMatchObject({ status: 404, body: { code: 'unknownCall' } });
  });

  test('POST gets 405', async () => {
    expect(await callApi(api, '/queryRetrieval', 'POST')).toMatchObject({ status: 405 });
  });
});

describe('reading a request', () => {
  test('a request split into single bytes is answered', async () => {
    const { socket, received } = await openSocket(api.port);
    socket.setNoDelay();

    for (const character of formatRequest('/queryRetrieval', api.token)) {
      socket.write(character);
      await sleep(1);
    }

    expect(parseResponse(await received)).toMatchObject({ status: 200 });
  });

  test('a client that half-closes after its request gets the response', async () => {
    const { socket, received } = await openSocket(api.port);

    socket.end(formatRequest('/queryRetrieval', api.token));

    expect(parseResponse(await received)).toMatchObject({ status: 200 });
  });

  test('a malformed request gets a JSON error', async () => {
    const response = await sendBytes(api.port, 'hello\r\n\r\n');

    expect(response).toMatchObject({ status: 400, body: { code: 'malformedRequest' } });
    expect(response.head).toContain('Content-Type: application/json');
  });

  test('arbitrary bytes get 400', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 200 }), async (bytes) => {
      const { socket, received } = await openSocket(api.port);
      socket.end(bytes);
      expect(parseResponse(await received)).toMatchObject({ status: 400 });
    });

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('a request over the size limit gets 431', async () => {
    const response = await callApi(api, `/queryRetrieval?search=${'a'.repeat(MAX_REQUEST_BYTES)}`);

    expect(response).toMatchObject({ status: 431, body: { code: 'requestTooLarge' } });
  });

  test('a stalled request gets 408', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    addCleanup(() => jest.useRealTimers());
    const { socket, received } = await openSocket(api.port);
    socket.write('GET /query');
    while (jest.getTimerCount() === 0) await new Promise(setImmediate);

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    expect(parseResponse(await received)).toMatchObject({ status: 408 });
  });

  test('a connection over the limit is closed', async () => {
    for (let count = 0; count < MAX_OPEN_CONNECTIONS; count++) await openSocket(api.port);

    const { received } = await openSocket(api.port);

    expect(await received).toBe('');
  });

  test('connections that were reset do not count against the limit', async () => {
    for (let count = 0; count < MAX_OPEN_CONNECTIONS * 2; count++) {
      const { socket } = await openSocket(api.port);
      socket.write(formatRequest('/queryRetrieval', api.token), () => socket.resetAndDestroy());
      await sleep(10);
    }

    expect(await callApi(api, '/queryRetrieval')).toMatchObject({ status: 200 });
  });
});

describe('request log', () => {
  test('an answered request is a job', async () => {
    await callApi(api, '/queryRetrieval?limit=1');

    expect(await listJobs()).toMatchObject([
      { kind: 'request', title: 'GET /queryRetrieval', state: 'done', summary: '200 OK · from 127.0.0.1' },
    ]);
  });

  test('a refused request is a failed job', async () => {
    await callApi({ ...api, token: null }, '/queryRetrieval');

    expect(await listJobs()).toMatchObject([{ state: 'failed', error: '401 Unauthorized · from 127.0.0.1' }]);
  });

  test.each(['/', '/queryRetrieval?token=', '/loadWaypointsByCode?codes='])(
    'a token after %s is not logged',
    async (prefix) => {
      await callApi(api, prefix + api.token);

      expect(await listJobs()).toHaveLength(1);
      expect(JSON.stringify(await listJobs())).not.toContain(api.token);
    },
  );

  test('requests do not push an import out of the history', async () => {
    const importJob = await services.context.jobRunner.enqueue({
      kind: 'import',
      title: 'a.gpx',
      run: async () => {},
    });
    await importJob.finished;

    for (let count = 0; count < JOB_HISTORY_LIMIT + 5; count++) await callApi(api, '/queryRetrieval');

    expect((await listJobs()).map((job) => job.kind)).toEqual([
      'import',
      ...Array(JOB_HISTORY_LIMIT).fill('request'),
    ]);
  });
});
