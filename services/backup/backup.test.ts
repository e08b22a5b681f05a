import fs from 'node:fs';

import { FILE_CHUNK_BYTES } from '../../config/backup';
import { importFiles } from '../../database/schema/files';
import { logs } from '../../database/schema/logs';
import { FIXTURE_KML, insertFormatFixtureRows } from '../../dev/scripts/formatFixtureRows';
import { saveLog } from '../../tests/support/backend';
import {
  createBackup,
  dumpTables,
  editBackup,
  executeSql,
  prepareRestore,
  readStoredText,
  restoreBackup,
} from '../../tests/support/backups';
import { waitForJob } from '../../tests/support/imports';
import { enableRemoteApi } from '../../tests/support/remoteApi';
import { createTestServices } from '../../tests/support/services';
import { findWaypoint, insertWaypoint } from '../../tests/support/waypoints';
import { CHANGE_TOPICS } from '../changes';

describe('backup and restore', () => {
  let source, destination;

  beforeEach(async () => {
    source = await createTestServices();
    destination = await createTestServices();
    await insertFormatFixtureRows(source);
  });

  const restoreSource = async () => restoreBackup(destination, await createBackup(source));

  test('the fixture has a row in every table', async () => {
    const emptyTables = Object.entries(await dumpTables(source)).filter(([, rows]) => rows.length === 0);

    expect(emptyTables).toEqual([]);
  });

  test('an empty install gets the same data', async () => {
    const backupPath = await createBackup(source);
    const expectedTables = await dumpTables(source);

    await restoreBackup(destination, backupPath);

    const { import_files, stored_values } = expectedTables;
    expect(await dumpTables(destination)).toEqual({
      ...expectedTables,
      import_files: [import_files[0].map((value) => (value === 'imports/park' ? expect.any(String) : value))],
      stored_values: expect.arrayContaining(stored_values),
      sources: [],
    });
  });

  test('an overlay file of several chunks is restored byte for byte', async () => {
    const content = FIXTURE_KML + '0123456'.repeat(FILE_CHUNK_BYTES / 2);
    const writer = await source.platform.files.openWriter('imports/park');
    await writer.write(Buffer.from(content)).then(writer.close);

    await restoreSource();

    const [file] = await destination.files.list();
    expect((await readStoredText(destination, file.path)) === content).toBe(true);
  });

  test('a restored overlay file can be imported again', async () => {
    await restoreSource();

    const job = await waitForJob(destination, await destination.imports.importStoredFile('park'));

    expect(job).toMatchObject({ state: 'done', error: null });
  });

  test('a GPX file without tracks is left out', async () => {
    const file = { id: 'gpx', name: 'a.gpx', kind: 'gpx', path: 'imports/a', bytes: 1, enabled: true };
    await source.context.database.insert(importFiles).values({ ...file, importedAt: new Date() });

    await restoreSource();

    expect(await destination.files.list()).toMatchObject([{ name: 'park.kml' }]);
  });

  test('data that the backup lacks is replaced', async () => {
    await insertWaypoint(destination, { code: 'GC9ZZZZ' });

    await restoreSource();

    expect(await findWaypoint(destination, 'GC9ZZZZ')).toBeUndefined();
  });

  test('replaced files are deleted', async () => {
    await restoreBackup(source, await createBackup(source));

    const [file] = await source.files.list();
    expect(await source.platform.files.listFiles('imports')).toEqual([file.path]);
  });

  test('the preview says what would be replaced', async () => {
    await saveLog(destination, await insertWaypoint(destination, {}), { type: 'note' });

    expect(await prepareRestore(destination, await createBackup(source))).toMatchObject({
      backup: {
        counts: { waypoints: 1, finds: 1, logs: 1, lists: 1, overlays: 1 },
        backedUpAt: expect.any(Date),
      },
      current: { counts: { waypoints: 1, finds: 0, logs: 1, lists: 0, overlays: 0 }, backedUpAt: null },
      lostLogCount: 1,
    });
  });

  test('a cancelled restore cannot run', async () => {
    await prepareRestore(destination, await createBackup(source));

    await destination.backups.cancelRestore();

    await expect(destination.backups.restore()).rejects.toThrow('requires a successful prepareRestore');
  });

  test('a path in the backup is neither written nor kept', async () => {
    const backupPath = await createBackup(source);
    editBackup(backupPath, "UPDATE import_files SET path = 'findline.db'");

    await restoreBackup(destination, backupPath);

    expect(await destination.files.list()).toMatchObject([
      { path: expect.stringMatching(/^imports\/[\w-]+$/) },
    ]);
  });

  test('deletes cascade after a restore', async () => {
    await restoreSource();

    await destination.waypoints.delete({ waypointIds: ['cache'] });

    expect(await executeSql(destination, 'SELECT count(*) FROM waypoint_details')).toEqual([[0]]);
  });

  test('the remote API is off after a restore', async () => {
    await enableRemoteApi(source);

    await restoreSource();

    expect(await destination.settings.get()).toMatchObject({ remoteApiOn: false, circleColour: '#FF0000' });
  });

  test('a running job is cancelled', async () => {
    const onAbort = jest.fn();
    const run = ({ signal }) =>
      new Promise((resolve) => signal.addEventListener('abort', resolve)).then(onAbort);
    await destination.context.jobRunner.enqueue({ kind: 'import', title: 'slow.gpx', run });

    await restoreSource();

    expect(onAbort).toHaveBeenCalled();
  });

  test('every change topic is published', async () => {
    const listener = jest.fn();
    destination.context.changes.subscribe(listener);

    await restoreSource();

    expect(listener).toHaveBeenCalledWith(CHANGE_TOPICS);
  });

  test('no byte of the backup holds a log password', async () => {
    const log = { waypointId: 'cache', type: 'note', date: new Date(), utcOffsetMinutes: 0, status: 'local' };
    const rows = Array.from({ length: 600 }, (_, index) => ({
      ...log,
      id: `${index}`,
      text: 'x'.repeat(index * 9),
      password: 'sesame',
    }));
    await source.context.database.insert(logs).values(rows);
    await executeSql(
      source,
      "UPDATE unsaved_log_forms SET form_values = json_set(form_values, '$.password', 'sesame')",
    );

    const bytes = fs.readFileSync(await createBackup(source));

    expect(bytes.includes('sesame')).toBe(false);
  });
});
