import fs from 'node:fs';

import { logs } from '../../database/schema/logs';
import { findLog } from '../../tests/support/backend';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function insertLog(columns = {}, waypointColumns = {}) {
  const id = services.platform.createUuid();
  await services.context.database.insert(logs).values({
    id,
    waypointId: await insertWaypoint(services, { code: 'GC12345', ...waypointColumns }),
    type: 'found',
    date: new Date('2026-08-31T14:05:00.250Z'),
    utcOffsetMinutes: 120,
    text: 'text',
    status: 'local',
    ...columns,
  });
  return id;
}

async function exportText(logIds) {
  await services.exports.shareFieldNotes(logIds);
  return fs.readFileSync(services.platform.files.sharedFilePaths.at(-1), 'utf16le');
}

test('a log is one record in UTC and UTF-16LE, with no header', async () => {
  await insertLog({ text: 'Żubr 🦬', password: 'sesame' });

  expect(await exportText()).toBe('GC12345,2026-08-31T14:05:00Z,Found it,"Żubr 🦬"\n');
});

test('double quotes become single ones', async () => {
  await insertLog({ text: 'A "nano",\nreally' });

  expect(await exportText()).toContain(`,"A 'nano',\nreally"\n`);
});

test('a comma in a code adds no field', async () => {
  await insertLog({}, { code: 'Lab, stage 1', sourceId: null });

  expect((await exportText()).split(',')).toHaveLength(4);
});

test.each([
  ['didNotFind', 'traditional', "Didn't find it"],
  ['note', 'event', 'Write note'],
  ['found', 'event', 'Attended'],
  ['found', 'cito', 'Attended'],
  ['found', 'webcam', 'Webcam Photo Taken'],
])('%s on %s is "%s"', async (type, typeImage, expectedName) => {
  await insertLog({ type }, { typeImage });

  expect((await exportText()).split(',')[2]).toBe(expectedName);
});

test('GC codes come first, each group oldest first', async () => {
  await insertLog({ date: new Date(1) }, { code: 'OC1', sourceId: 'openCaching:de' });
  await insertLog({ date: new Date(2) }, { code: 'ZZ1', sourceId: null });
  await insertLog({ date: new Date(4) }, { code: 'GC2' });
  await insertLog({ date: new Date(3) }, { code: 'GC3' });

  expect((await exportText()).match(/^\w+/gm)).toEqual(['GC3', 'GC2', 'OC1', 'ZZ1']);
});

test('only local and failed logs are exported, even when others are selected', async () => {
  services.platform.connectivity.setOnline(false);
  const logIds = [];
  for (const status of ['local', 'pending', 'sent', 'failed'])
    logIds.push(await insertLog({ status, text: status }));

  expect((await exportText(logIds)).match(/"\w+"/g).sort()).toEqual(['"failed"', '"local"']);
});

test('a second export skips exported logs', async () => {
  await insertLog();
  await exportText();

  await expect(exportText()).rejects.toThrow('No logs to export.');
});

test('a log that may already be posted is skipped', async () => {
  await insertLog({ status: 'failed', requiresReview: true });

  await expect(exportText()).rejects.toThrow('No logs to export.');
});

test('a failed log with an unknown outcome is counted for a warning', async () => {
  await insertLog({ status: 'failed', unconfirmedUserId: 'user' });
  await insertLog({ status: 'failed' });

  expect(await services.exports.shareFieldNotes()).toMatchObject({ logCount: 2, unconfirmedCount: 1 });
});

test('a selected log is exported again', async () => {
  const logId = await insertLog({ exportedAt: new Date(1) });

  expect(await exportText([logId])).toContain('GC12345');
});

test('undo removes only the marks of its own export', async () => {
  const earlierId = await insertLog({ exportedAt: new Date(1) });
  const newId = await insertLog();

  await (await services.exports.shareFieldNotes([earlierId, newId])).undo();

  expect(await findLog(services, earlierId)).toMatchObject({ exportedAt: new Date(1) });
  expect(await findLog(services, newId)).toMatchObject({ exportedAt: null });
});

test('a log is not marked when sharing fails', async () => {
  const logId = await insertLog();
  jest.spyOn(services.platform.files, 'shareFile').mockRejectedValue(new Error('no share sheet'));

  await expect(exportText()).rejects.toThrow('no share sheet');

  expect(await findLog(services, logId)).toMatchObject({ exportedAt: null });
});
