import { FAKE_PASSWORD, FakeRefusal } from '../../dev/fakes/fakeBackendRoutes';
import {
  connectSource,
  createBackendAdapters,
  createConnectedServices,
  findSource,
  signIn,
} from '../../tests/support/backend';
import { createTestServices, restartServices } from '../../tests/support/services';

const EMAIL = 'sam@example.org';

function dumpDatabase(services) {
  return services.context.runExclusive(async (driver) => {
    const rows = [];
    for (const [name] of await driver.execute("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      rows.push(await driver.execute(`SELECT * FROM "${name}"`));
    }
    return JSON.stringify(rows);
  });
}

describe('sign-in', () => {
  test('with the emailed code lists the sources', async () => {
    const { services } = await createConnectedServices([]);

    expect(await services.session.get()).toEqual({ email: EMAIL, isExpired: false });
    expect(await services.sources.list()).toHaveLength(8);
  });

  test('with a wrong code is refused', async () => {
    const services = await createTestServices(createBackendAdapters());
    await services.session.requestCode(EMAIL);

    await expect(services.session.signIn(EMAIL, 'wrong')).rejects.toThrow('That code is not right.');
    expect(await services.session.get()).toBeNull();
  });

  test('with the right code after five wrong ones is refused', async () => {
    const services = await createTestServices(createBackendAdapters());
    await services.session.requestCode(EMAIL);
    await Promise.allSettled(Array.from({ length: 5 }, () => services.session.signIn(EMAIL, 'wrong')));
    const { code } = services.platform.fakeBackend.codes.get(EMAIL);

    await expect(services.session.signIn(EMAIL, code)).rejects.toThrow('That code no longer works.');
  });

  test.each([
    [25, '25 seconds'],
    [2470, '42 minutes'],
  ])('that is rate limited for %i seconds says to wait %s', async (retryAfterSeconds, expectedDelay) => {
    const services = await createTestServices(createBackendAdapters());
    services.platform.fakeBackend.modes.refuse = () =>
      new FakeRefusal(429, 'rateLimited', 'Later.', retryAfterSeconds);

    await expect(services.session.requestCode(EMAIL)).rejects.toThrow(`Try again in ${expectedDelay}.`);
  });

  test('stands when the sources cannot be fetched', async () => {
    const services = await createTestServices(createBackendAdapters());
    services.platform.fakeBackend.modes.refuse = ({ path }) =>
      path === '/sources' ? new FakeRefusal(503, 'databaseUnavailable', 'Later.') : null;

    await signIn(services);

    expect(await services.session.get()).toMatchObject({ email: EMAIL });
  });
});

test('the session token and tokenRef are in secure storage, and no secret is in the database', async () => {
  const { services, backend } = await createConnectedServices(['gcAustralia']);
  const [sessionToken] = backend.sessions.keys();
  const { tokenRef } = backend.users.get(EMAIL).sources.find((source) => source.id === 'gcAustralia');

  const secureValues = [...services.platform.secureStorage.items.values()].join();

  expect(secureValues).toMatch(new RegExp(`${sessionToken}.*${tokenRef}`));
  expect(secureValues).not.toContain(FAKE_PASSWORD);
  expect(await dumpDatabase(services)).not.toMatch(
    new RegExp(`${sessionToken}|${tokenRef}|${FAKE_PASSWORD}`),
  );
});

test('sources and capabilities are known after an offline restart', async () => {
  const { services } = await createConnectedServices();
  services.platform.connectivity.setOnline(false);

  const restarted = await restartServices(services);

  expect(await findSource(restarted)).toMatchObject({ status: 'connected', supportsLiveLogging: true });
});

test('each Opencaching site is its own source', async () => {
  const { services } = await createConnectedServices(['openCaching:pl']);

  expect((await findSource(services, 'openCaching:pl')).status).toBe('connected');
  expect((await findSource(services, 'openCaching:de')).status).toBe('notConnected');
});

describe('a connection', () => {
  test('that the user cancels leaves the source not connected', async () => {
    const { services, backend } = await createConnectedServices([]);
    backend.authenticationBrowser.openSession = async () => null;

    expect(await connectSource(services)).toBe('cancelled');
    expect((await findSource(services)).status).toBe('notConnected');
  });

  test.each([
    ['denied', 'You didn’t allow access, so Geocaching.com wasn’t connected.'],
    ['expired', 'The sign-in at Geocaching.com took too long. Connect again.'],
  ])('that ends with error=%s says why', async (error, expectedMessage) => {
    const { services, backend } = await createConnectedServices([]);
    backend.authenticationBrowser.openSession = async () => `findline://connect?error=${error}`;

    await expect(connectSource(services)).rejects.toThrow(expectedMessage);
  });

  test('with a wrong password is refused', async () => {
    const { services } = await createConnectedServices([]);

    const connecting = services.sources.connectWithPassword('gcAustralia', {
      username: 'sam',
      password: 'wrong',
    });

    await expect(connecting).rejects.toThrow('The username or password is not right.');
  });
});

test('disconnecting deletes the tokenRef', async () => {
  const { services } = await createConnectedServices();

  await services.sources.disconnect('gcLive');

  expect([...services.platform.secureStorage.items.keys()]).toEqual(['session']);
  expect(await findSource(services)).toMatchObject({ status: 'notConnected', accountName: null });
});

test('an expired session sets the connected sources to error', async () => {
  const { services, backend } = await createConnectedServices();
  backend.sessions.clear();

  await expect(services.sources.refresh()).rejects.toThrow('You are signed out.');

  expect(await services.session.get()).toEqual({ email: EMAIL, isExpired: true });
  expect((await findSource(services)).status).toBe('error');
});

describe('signing out', () => {
  test('deletes every token, even with no connection', async () => {
    const { services, backend } = await createConnectedServices();
    backend.modes.isOffline = true;

    await services.session.signOut();

    expect(services.platform.secureStorage.items.size).toBe(0);
    expect(await services.sources.list()).toEqual([]);
  });

  test('revokes the session on the server', async () => {
    const { services, backend } = await createConnectedServices();

    await services.session.signOut();
    await new Promise(setImmediate);

    expect(backend.sessions.size).toBe(0);
  });

  test('is not undone by a late list of sources', async () => {
    const { services, backend } = await createConnectedServices();
    backend.modes.delayMs = 20;
    const refreshing = services.sources.refresh();
    await new Promise(setImmediate);

    await services.session.signOut();
    await refreshing;

    expect(await services.sources.list()).toEqual([]);
  });
});

test('an account that the server could not delete stays signed in', async () => {
  const { services, backend } = await createConnectedServices();
  backend.modes.isOffline = true;

  await expect(services.session.deleteAccount()).rejects.toThrow('Can’t reach the server.');

  expect(await services.session.get()).toMatchObject({ email: EMAIL });
});
