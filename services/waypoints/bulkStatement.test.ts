import fs from 'node:fs';

import { CHECKPOINT_DELAY_MS } from '../../database/connection';
import { waypoints } from '../../database/schema/waypoints';
import { addCleanup, createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { runBulkStatement } from './bulkStatement';

test('a failed statement restores the size of the page cache', async () => {
  const services = await createTestServices();
  const { context } = services;
  await insertWaypoint(services, {});
  await context.runExclusive((driver) => driver.executeScript('PRAGMA cache_size = -2000'));

  const result = runBulkStatement(context, context.database.update(waypoints).set({ name: null }));

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_NOTNULL' });
  expect(await context.runExclusive((driver) => driver.execute('PRAGMA cache_size'))).toEqual([[-2000]]);
});

test('automatic checkpoints resume after the statement', async () => {
  const { context } = await createTestServices();

  await runBulkStatement(context, context.database.update(waypoints).set({ pin: 'red' }));

  expect(await context.runExclusive((driver) => driver.execute('PRAGMA wal_autocheckpoint'))).toEqual([
    [1000],
  ]);
});

test('the checkpoint runs after the statement has returned', async () => {
  const services = await createTestServices();
  const { context } = services;
  await insertWaypoint(services, {});
  await context.runExclusive((driver) => driver.executeScript('PRAGMA wal_autocheckpoint = 1'));
  const [[, , filePath]] = await context.runExclusive((driver) => driver.execute('PRAGMA database_list'));
  const isInDatabaseFile = (text) => fs.readFileSync(filePath).includes(text);
  jest.useFakeTimers();
  addCleanup(() => jest.useRealTimers());

  await runBulkStatement(context, context.database.update(waypoints).set({ name: 'Renamed' }));
  expect(isInDatabaseFile('Renamed')).toBe(false);

  await jest.advanceTimersByTimeAsync(CHECKPOINT_DELAY_MS);
  expect(isInDatabaseFile('Renamed')).toBe(true);
});
