import { cacheVariables, waypointFormulas } from '../../database/schema/formulas';
import { listingLogs, waypointDetails } from '../../database/schema/listings';
import { listMemberships } from '../../database/schema/lists';
import { logs, unsavedLogForms } from '../../database/schema/logs';
import { target } from '../../database/schema/target';
import { waypoints } from '../../database/schema/waypoints';
import { createTestServices } from '../../tests/support/services';
import { findWaypoint, insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';

/** Stores a cache that has one of everything, with the target on its child. */
async function insertSolvedMulti(services) {
  const { database } = services.context;
  const waypointId = await insertWaypoint(services, {
    code: 'GC2BBBB',
    name: 'Three Bridges',
    found: true,
    correctedLat: 52.4,
    correctedLon: 4.9,
    details: { note: 'A = 4' },
  });
  const childId = await insertWaypoint(services, {
    code: 'FN2BBBB',
    kind: 'child',
    parentId: waypointId,
    isUserCreated: true,
    details: { note: 'Behind the oak' },
  });
  const log = { waypointId, type: 'note', date: new Date(), utcOffsetMinutes: 0, text: '' };
  await database
    .insert(logs)
    .values(['local', 'pending', 'failed', 'sent'].map((status) => ({ ...log, id: status, status })));
  await database
    .insert(listingLogs)
    .values({ waypointId, type: 'found', rawType: 'Found it', author: '', text: '' });
  await database.insert(waypointFormulas).values({ waypointId: childId, formula: 'N 52 22.A00 E 4 53.000' });
  await database.insert(cacheVariables).values({ waypointId, name: 'A', value: '4' });
  await database.insert(target).values({ id: 1, waypointId: childId });
  await services.lists.addMembers('inProgress', { waypointIds: [waypointId] });
  return waypointId;
}

test('deleting a waypoint deletes its children, logs and memberships, and clears the target', async () => {
  const services = await createTestServices();
  const waypointId = await insertSolvedMulti(services);

  await services.waypoints.delete({ waypointIds: [waypointId] });

  const tables = [waypoints, waypointDetails, logs, listingLogs, listMemberships, target, cacheVariables];
  const rowCounts = await Promise.all(tables.map((table) => services.context.database.$count(table)));
  expect(rowCounts).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('deleting all matches keeps ignored caches, which the filter hides', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { code: 'GC1AAAA' });
  const ignoredId = await insertWaypoint(services, { code: 'GC1BBBB' });
  await services.lists.addMembers('ignored', { waypointIds: [ignoredId] });

  await services.waypoints.delete({ filter: EMPTY_FILTER });

  expect(await findWaypoint(services, 'GC1AAAA')).toBeUndefined();
  expect(await findWaypoint(services, 'GC1BBBB')).toBeDefined();
});

test('the preview counts the data of the waypoint and of its children', async () => {
  const services = await createTestServices();
  const waypointId = await insertSolvedMulti(services);

  expect(await services.waypoints.previewDeletion({ filter: EMPTY_FILTER })).toEqual({
    waypointIds: [waypointId],
    name: 'Three Bridges',
    lossCounts: {
      unsentLogs: 3,
      notes: 2,
      solved: 1,
      ownWaypoints: 0,
      ownChildren: 1,
      formulas: 1,
      variables: 1,
      found: 1,
    },
  });
});

test('the preview does not count the data of other waypoints', async () => {
  const services = await createTestServices();
  await insertSolvedMulti(services);
  const waypointId = await insertWaypoint(services, { details: { note: '' } });

  const { lossCounts } = await services.waypoints.previewDeletion({ waypointIds: [waypointId] });

  expect(Object.values(lossCounts)).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
});

test('the preview counts a log that was typed and not saved as unsent', async () => {
  const services = await createTestServices();
  const waypointId = await insertWaypoint(services, {});
  await services.context.database
    .insert(unsavedLogForms)
    .values({ key: waypointId, waypointId, formValues: { text: 'Muddy' } });

  const { lossCounts } = await services.waypoints.previewDeletion({ waypointIds: [waypointId] });

  expect(lossCounts.unsentLogs).toBe(1);
});

test('the preview counts the edit of a sent log as unsent', async () => {
  const services = await createTestServices();
  const waypointId = await insertWaypoint(services, {});
  const log = {
    id: 'edited',
    waypointId,
    type: 'note',
    date: new Date(),
    utcOffsetMinutes: 0,
    text: 'Muddy',
  };
  await services.context.database.insert(logs).values({ ...log, status: 'sent', hasUnsentEdit: true });

  const { lossCounts } = await services.waypoints.previewDeletion({ waypointIds: [waypointId] });

  expect(lossCounts.unsentLogs).toBe(1);
});

test('the preview counts the selected waypoints that the user created', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, {});
  await insertWaypoint(services, { kind: 'plain', isUserCreated: true });

  const { lossCounts } = await services.waypoints.previewDeletion({ filter: EMPTY_FILTER });

  expect(lossCounts.ownWaypoints).toBe(1);
});

test('an empty selection has no preview', async () => {
  const services = await createTestServices();

  expect(await services.waypoints.previewDeletion({ waypointIds: ['deleted-id'] })).toBeNull();
});
