import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import { startServices } from '../../services/startServices';

const cleanups = [];
const runningServices = new Set();

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs callback after the test, before the callbacks that were added earlier. */
export function addCleanup(callback) {
  cleanups.push(callback);
}

/** The directory is deleted after the test. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'findline-'));
  addCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function writeTemporaryFile(fileName, content) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}

export function getFixturePath(fileName) {
  return path.join(__dirname, '../fixtures', fileName);
}

export function createTestAdapters(overrides = {}) {
  return { ...createNodeAdapters(createTemporaryDirectory()), ...overrides };
}

/** Starts the services on a real SQLite file. `services.platform` holds the fakes' controls. */
export async function createTestServices(platform = createTestAdapters()) {
  const services = { ...(await startServices(platform)), platform };
  runningServices.add(services);
  addCleanup(() => stopServices(services));
  return services;
}

export async function stopServices(services) {
  if (runningServices.delete(services)) await services.stop();
}

/** Stops services and starts new ones on the same storage, as a restart of the app does. */
export async function restartServices(services) {
  await stopServices(services);
  return createTestServices(services.platform);
}
