import { waypoints } from '../../database/schema/waypoints';
import { createTestServices } from '../../tests/support/services';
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
