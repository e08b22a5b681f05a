import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importText } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { findWaypointId, insertWaypoint } from '../../tests/support/waypoints';

async function importCacheWithLogs(services) {
  const logs = ['2024-03-01', '2026-01-05', '2025-07-09'].map((date, id) => ({
    id: id + 1,
    date,
    type: 'Found it',
    finder: `finder${id}`,
    text: 'Thanks',
  }));
  await importText(
    services,
    'logs.gpx',
    formatGpx([formatCache({ code: 'GC1AAAA', name: 'Mill Pond', lat: 52, lon: 4, logs })]),
  );
  return findWaypointId(services, 'GC1AAAA');
}

test('a missing waypoint has no detail', async () => {
  const services = await createTestServices();

  expect(await services.details.get('missing')).toBeNull();
});

test('the detail counts the listing’s logs', async () => {
  const services = await createTestServices();
  const id = await importCacheWithLogs(services);

  expect(await services.details.get(id)).toMatchObject({ listingLogCount: 3 });
});

test('logs are paged from newest to oldest', async () => {
  const services = await createTestServices();
  const id = await importCacheWithLogs(services);

  const pages = [
    await services.details.listListingLogs(id, 0, 2),
    await services.details.listListingLogs(id, 2, 2),
  ];

  expect(pages.map((page) => page.map((log) => log.date))).toEqual([
    ['2026-01-05', '2025-07-09'],
    ['2024-03-01'],
  ]);
});

test('the user’s children are listed in order of creation', async () => {
  const services = await createTestServices();
  const id = await insertWaypoint(services, {});
  const names = [...'KJIHGFEDCBA'];
  for (const name of names) await services.edits.create(id, { name });

  expect((await services.details.get(id)).children.map((child) => child.name)).toEqual(names);
});

test('the detail shows membership of Highlighted', async () => {
  const services = await createTestServices();
  const id = await insertWaypoint(services, {});

  await services.lists.addMembers('highlighted', { waypointIds: [id] });

  expect(await services.details.get(id)).toMatchObject({ isHighlighted: true });
});
