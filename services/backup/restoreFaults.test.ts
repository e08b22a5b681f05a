import fs from 'node:fs';
import path from 'node:path';

import { createNodeAdapters } from '../../dev/node/createNodeAdapters';
import { FIXTURE_KML, insertFormatFixtureRows } from '../../dev/scripts/formatFixtureRows';
import {
  createBackup,
  dumpTables,
  editBackup,
  executeSql,
  prepareRestore,
  readStoredText,
  restoreBackup,
} from '../../tests/support/backups';
import { createTemporaryDirectory, createTestServices, stopServices } from '../../tests/support/services';
import { findWaypoint, insertWaypoint } from '../../tests/support/waypoints';
import { getErrorMessage } from '../errors';

const PAGE_BYTES = 4096;
const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free some space and try again.';

let services, storageDirectory, backupPath, tablesBefore, beforeStatement;

/** Adapters that call beforeStatement ahead of each script that the app's connection runs. */
function createObservedAdapters() {
  const adapters = createNodeAdapters(storageDirectory);
  async function openDatabase() {
    const driver = await adapters.openDatabase();
    function executeScript(sql) {
      beforeStatement(sql);
      return driver.executeScript(sql);
    }
    return { ...driver, executeScript };
  }
  return { ...adapters, openDatabase };
}

beforeEach(async () => {
  const source = await createTestServices();
  await insertFormatFixtureRows(source);
  await insertWaypoint(source, { code: 'GC2LONG', details: { description: 'line\n'.repeat(40_000) } });
  backupPath = await createBackup(source);

  beforeStatement = () => undefined;
  storageDirectory = createTemporaryDirectory();
  services = await createTestServices(createObservedAdapters());
  await insertWaypoint(services, { code: 'GC9ZZZZ', details: { note: 'Three weeks of work' } });
  tablesBefore = await dumpTables(services);
});

const getRestoreError = () => restoreBackup(services, backupPath).then(() => 'no error', getErrorMessage);
const listRestoreFiles = async ({ platform: { files } }) => [
  ...(await files.listFiles('restore')),
  ...(await files.listFiles('imports')),
];

function overwriteBytes(offset, length) {
  fs.writeFileSync(backupPath, fs.readFileSync(backupPath).fill(0xab, offset, offset + length));
}

test.each([
  ['an empty file', () => fs.writeFileSync(backupPath, ''), 'not a Findline backup'],
  ['a GPX file', () => fs.writeFileSync(backupPath, '<gpx></gpx>'.repeat(20)), 'not a Findline backup'],
  ['another SQLite file', () => editBackup(backupPath, 'PRAGMA application_id = 0'), 'not a Findline backup'],
  ['a newer version', () => editBackup(backupPath, 'PRAGMA user_version = 999'), 'newer version of Findline'],
  ['version 0', () => editBackup(backupPath, 'PRAGMA user_version = 0'), 'damaged'],
  ['a truncated file', () => fs.truncateSync(backupPath, PAGE_BYTES * 50), 'damaged'],
  ['an overwritten page', () => overwriteBytes(PAGE_BYTES * 3, PAGE_BYTES), 'damaged'],
  ['a missing table', () => editBackup(backupPath, 'DROP TABLE target'), 'damaged'],
  ['an added column', () => editBackup(backupPath, 'ALTER TABLE target ADD extra'), 'damaged'],
  ['a view', () => editBackup(backupPath, 'DROP TABLE target; CREATE VIEW target AS SELECT 1, 2'), 'damaged'],
  [
    'a trigger',
    () => editBackup(backupPath, 'CREATE TRIGGER t AFTER UPDATE ON logs BEGIN SELECT 1; END'),
    'damaged',
  ],
  [
    'invalid settings',
    () => editBackup(backupPath, `UPDATE stored_values SET value = '{"units":1}' WHERE key = 'settings'`),
    'damaged',
  ],
  [
    'invalid JSON',
    () => editBackup(backupPath, "UPDATE stored_values SET value = '{' WHERE key <> 'settings'"),
    'damaged',
  ],
  ['an unknown type', () => editBackup(backupPath, "UPDATE waypoints SET type_image = 'x'"), 'damaged'],
  ['an invalid date', () => editBackup(backupPath, "UPDATE logs SET date = 'x'"), 'damaged'],
  ['a dangling reference', () => editBackup(backupPath, "UPDATE target SET waypoint_id = 'none'"), 'damaged'],
])('%s is refused and changes nothing', async (_name, damageBackup, expectedMessage) => {
  damageBackup();

  expect(await getRestoreError()).toContain(expectedMessage);
  expect(await dumpTables(services)).toEqual(tablesBefore);
  expect(await listRestoreFiles(services)).toEqual([]);
});

describe('on a full disk', () => {
  const noSpaceError = new Error('ENOSPC: no space left on device');

  test('a restore that fails in its transaction changes nothing', async () => {
    // SQLite raises max_page_count to the current size, and then fails with SQLITE_FULL.
    await executeSql(services, 'PRAGMA max_page_count = 1');

    expect(await getRestoreError()).toBe(STORAGE_FULL_MESSAGE);
    expect(await dumpTables(services)).toEqual(tablesBefore);
    expect(await listRestoreFiles(services)).toEqual([]);
  });

  test('a restore succeeds once space is free', async () => {
    await executeSql(services, 'PRAGMA max_page_count = 1');
    await getRestoreError();
    await executeSql(services, 'PRAGMA max_page_count = 100000');

    await restoreBackup(services, backupPath);

    expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ note: 'Twelve windows' });
  });

  test.each(['copyExternalFile', 'openWriter'])(
    'a restore that fails in %s changes nothing',
    async (method) => {
      jest.spyOn(services.platform.files, method).mockRejectedValue(noSpaceError);

      expect(await getRestoreError()).toBe(STORAGE_FULL_MESSAGE);
      expect(await dumpTables(services)).toEqual(tablesBefore);
    },
  );

  test('a failed backup leaves no file and no date', async () => {
    jest.spyOn(services.platform.backupStorage, 'openDatabase').mockRejectedValue(noSpaceError);

    await expect(createBackup(services)).rejects.toBe(noSpaceError);

    expect(await services.platform.files.listFiles('exports')).toEqual([]);
    expect(await services.backups.getSummary()).toMatchObject({ backedUpAt: null });
  });
});

test('a kill at any statement of a restore leaves either all the old data or all the new', async () => {
  // A copy of the storage directory holds what a process that is killed at that moment leaves behind.
  const kills = [];
  await prepareRestore(services, backupPath);
  // The small cache makes SQLite write uncommitted pages to disk, as it does in a large restore.
  await executeSql(services, 'PRAGMA cache_size = 1');
  beforeStatement = (sql) => {
    const directory = path.join(createTemporaryDirectory(), 'storage');
    fs.cpSync(storageDirectory, directory, { recursive: true });
    kills.push({ sql, directory });
  };
  await services.backups.restore();
  beforeStatement = () => undefined;
  const tablesAfter = await dumpTables(services);

  const commitIndex = kills.findIndex(({ sql }) => sql === 'COMMIT');
  expect(commitIndex).toBeGreaterThan(Object.keys(tablesAfter).length);
  for (const { directory } of kills.slice(0, commitIndex + 1)) {
    const restarted = await createTestServices(createNodeAdapters(directory));
    expect(await dumpTables(restarted)).toEqual(tablesBefore);
    expect(await listRestoreFiles(restarted)).toEqual([]);
    await stopServices(restarted);
  }
  const restarted = await createTestServices(createNodeAdapters(kills[commitIndex + 1].directory));
  expect(await dumpTables(restarted)).toEqual(tablesAfter);
  expect(await readStoredText(restarted, (await restarted.files.list())[0].path)).toBe(FIXTURE_KML);
});
