import { createFakeBackend } from '../../dev/fakeBackend';
import { FAKE_PASSWORD } from '../../dev/fakes/fakeBackendRoutes';
import { createTestAdapters, createTestServices } from './services';

/** Returns adapter overrides whose `fakeBackend` holds the backend's state and modes. */
export function createBackendOverrides() {
  const fakeBackend = createFakeBackend();
  return {
    fakeBackend,
    backend: { adapter: (config) => fakeBackend.adapter(config) },
    authenticationBrowser: fakeBackend.authenticationBrowser,
  };
}

export function createBackendAdapters() {
  return createTestAdapters(createBackendOverrides());
}

export async function signIn(services, email = 'sam@example.org') {
  await services.session.requestCode(email);
  await services.session.signIn(email, services.context.platform.fakeBackend.codes.get(email).code);
}

export async function connectSource(services, sourceId = 'gcLive') {
  if (sourceId !== 'gcAustralia') return services.sources.connectInBrowser(sourceId);
  return services.sources.connectWithPassword(sourceId, { username: 'mossyboots', password: FAKE_PASSWORD });
}

/** Starts services that are signed in and connected to sourceIds. */
export async function createConnectedServices(sourceIds = ['gcLive']) {
  const services = await createTestServices(createBackendAdapters());
  await signIn(services);
  for (const sourceId of sourceIds) await connectSource(services, sourceId);
  return { services, backend: services.platform.fakeBackend };
}

export async function findSource(services, sourceId = 'gcLive') {
  return (await services.sources.list()).find((source) => source.id === sourceId);
}

/** Saves a log through the form's service, and returns its id. */
export async function saveLog(services, waypointId, { logId, isDraft, ...values } = {}) {
  const form = await services.logForms.open(waypointId, logId);
  const defaults = logId ? {} : { type: 'found', text: 'Thanks' };
  await services.logForms.save(form, { ...form.savedValues, ...defaults, ...values }, { isDraft });
  return form.logId;
}

export async function findLog(services, logId) {
  return (await services.logs.listByIds([logId]))[0]?.log;
}

export function countLogRequests(backend) {
  return backend.requests.filter((request) => request.path.endsWith('/logs')).length;
}

/** Makes every write to the user's logs and unsaved forms fail as it does on a full disk. */
export async function setStorageFull(services, isFull) {
  const script = ['logs', 'unsaved_log_forms'].flatMap((table) =>
    ['INSERT', 'UPDATE'].map((event) =>
      isFull
        ? `CREATE TEMP TRIGGER full_${table}_${event} BEFORE ${event} ON ${table}
           BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`
        : `DROP TRIGGER full_${table}_${event}`,
    ),
  );
  await services.context.runExclusive((driver) => driver.executeScript(script.join(';')));
}
