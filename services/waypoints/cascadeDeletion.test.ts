import { waypointDetails } from '../../database/schema/listings';
import { waypoints } from '../../database/schema/waypoints';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

const INDEXES_QUERY = "SELECT name, sql FROM sqlite_master WHERE type = 'index' ORDER BY name";

function runQuery({ context }, query) {
  return context.runExclusive((driver) => driver.execute(query));
}

/** Stores 4 caches with one child each, and returns the ids of the caches. */
async function insertCaches(services) {
  const waypointIds = [];
  for (const suffix of ['1AAAA', '1BBBB', '1CCCC', '1DDDD']) {
    const parentId = await insertWaypoint(services, { code: `GC${suffix}` });
    await insertWaypoint(services, { code: `PK${suffix}`, kind: 'child', parentId });
    waypointIds.push(parentId);
  }
  return waypointIds;
}

test('every reference to waypoints cascades from its id, and no table refers to a dependent table', async () => {
  const foreignKeys = await runQuery(
    await createTestServices(),
    `SELECT object.name, foreign_key."table", foreign_key."to", foreign_key.on_delete
     FROM sqlite_master AS object, pragma_foreign_key_list(object.name) AS foreign_key`,
  );

  const references = foreignKeys.filter(([, parent]) => parent === 'waypoints');
  const dependentTables = references.map(([table]) => table).filter((table) => table !== 'waypoints');
  expect(new Set(references.map((reference) => reference.slice(2).join()))).toEqual(new Set(['id,CASCADE']));
  expect(foreignKeys.filter(([, parent]) => dependentTables.includes(parent))).toEqual([]);
});

test.each([1, 3])('deleting %i of 4 caches keeps the indexes and the foreign keys intact', async (count) => {
  const services = await createTestServices();
  const waypointIds = await insertCaches(services);
  const expectedIndexes = await runQuery(services, INDEXES_QUERY);

  await services.waypoints.delete({ waypointIds: waypointIds.slice(0, count) });

  expect(await services.context.database.$count(waypoints)).toBe(8 - 2 * count);
  expect(await runQuery(services, INDEXES_QUERY)).toEqual(expectedIndexes);
  expect(await runQuery(services, 'PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await runQuery(services, 'PRAGMA foreign_key_check')).toEqual([]);
  expect(await runQuery(services, 'PRAGMA foreign_keys')).toEqual([[1]]);
});

test('a failed deletion changes nothing and can be retried', async () => {
  const services = await createTestServices();
  const waypointIds = await insertCaches(services);
  const expectedIndexes = await runQuery(services, INDEXES_QUERY);
  await runQuery(
    services,
    "CREATE TRIGGER failure BEFORE DELETE ON waypoints BEGIN SELECT RAISE(ABORT, 'injected failure'); END",
  );

  await expect(services.waypoints.delete({ waypointIds })).rejects.toMatchObject({
    message: 'injected failure',
  });

  expect(await services.context.database.$count(waypointDetails)).toBe(8);
  expect(await runQuery(services, INDEXES_QUERY)).toEqual(expectedIndexes);
  expect(await runQuery(services, 'PRAGMA foreign_keys')).toEqual([[1]]);
  await runQuery(services, 'DROP TRIGGER failure');
  await services.waypoints.delete({ waypointIds });
  expect(await services.context.database.$count(waypoints)).toBe(0);
});
