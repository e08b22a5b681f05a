import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';

async function getMatchingNames(services, filterValues, bounds = null) {
  const filter = { ...EMPTY_FILTER, ...filterValues };
  const page = await services.waypoints.getPage({ filter, bounds, sort: 'name' });
  return page.waypoints.map((waypoint) => waypoint.name);
}

async function insertCacheWithParking(services) {
  const cacheId = await insertWaypoint(services, { name: 'Mill Pond' });
  const childId = await insertWaypoint(services, {
    name: 'Car park',
    code: 'PK1AAAA',
    kind: 'child',
    parentId: cacheId,
    type: 'other',
    typeImage: 'parking',
  });
  return { cacheId, childId };
}

test.each([
  [{ types: ['multi', 'mystery'] }, { type: 'multi' }, { type: 'traditional' }],
  [{ typeImages: ['webcam'] }, { type: 'virtual', typeImage: 'webcam' }, { type: 'virtual' }],
  [{ pins: ['green'] }, { pin: 'green' }, { pin: 'red' }],
  [{ sizes: ['micro'] }, { size: 'micro' }, { size: null }],
  [{ statuses: ['disabled'] }, { status: 'disabled' }, { status: 'archived' }],
  [{ sourceIds: ['openCaching:de'] }, { sourceId: 'openCaching:de' }, { sourceId: 'gcLive' }],
  [{ difficulty: [1.5, 3] }, { difficulty: 3 }, { difficulty: 3.5 }],
  [{ terrain: [1.5, 3] }, { terrain: 1.5 }, { terrain: null }],
  [{ found: true }, { found: true }, { found: false }],
  [{ found: false }, { found: false }, { found: true }],
  [{ solved: true }, { correctedLat: 52, correctedLon: 4 }, {}],
  [{ solved: false }, {}, { correctedLat: 52, correctedLon: 4 }],
  [{ hasRecentDidNotFinds: true }, { recentLogs: 'NDFFF' }, { recentLogs: 'FDDDD' }],
  [{ hasRecentDidNotFinds: false }, { recentLogs: '' }, { recentLogs: 'D' }],
  [{ attributeKeys: ['1', '24'] }, { attributeKeys: ' 24 1 ' }, { attributeKeys: ' -1 11 24 ' }],
  [{ attributeKeys: ['24'] }, { attributeKeys: ' A18 ' }, { attributeKeys: ' A24 ' }],
  [{ excludedAttributeKeys: ['5'] }, { attributeKeys: ' -5 15 ' }, { attributeKeys: ' 5 ' }],
  [{ listIds: ['found'] }, { found: true }, {}],
  [{ search: 'gc2b' }, { code: 'GC2BBBB' }, {}],
  [{ search: 'MULLER' }, { owner: 'Müller' }, { owner: 'Miller' }],
  [{ search: 'straße' }, { customName: 'Old Strasse' }, {}],
  [{ search: ' warbler  reed ' }, { owner: 'reed warbler' }, { owner: 'reed' }],
  [{ search: '100%' }, { owner: '100% mud' }, { owner: '1000 miles' }],
  [{ search: "o'brien" }, { owner: 'O’Brien' }, { owner: 'Obrien' }],
])('filter %j matches %j and not %j', async (filterValues, matchingColumns, otherColumns) => {
  const services = await createTestServices();
  await insertWaypoint(services, { name: 'Expected', ...matchingColumns });
  await insertWaypoint(services, { name: 'Other', ...otherColumns });

  expect(await getMatchingNames(services, filterValues)).toEqual(['Expected']);
});

test('a waypoint must satisfy every field', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { name: 'Both', pin: 'green', found: true });
  await insertWaypoint(services, { name: 'Green', pin: 'green' });
  await insertWaypoint(services, { name: 'Found', found: true });

  expect(await getMatchingNames(services, { pins: ['green'], found: true })).toEqual(['Both']);
});

test('a search of thousands of words runs', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { name: 'Mill Pond' });

  expect(await getMatchingNames(services, { search: 'mill '.repeat(5000) })).toEqual(['Mill Pond']);
});

test('several lists match the members of any of them', async () => {
  const services = await createTestServices();
  const highlightedId = await insertWaypoint(services, { name: 'Highlighted' });
  await insertWaypoint(services, { name: 'Found', found: true });
  await insertWaypoint(services, { name: 'Neither' });
  await services.lists.addMembers('highlighted', { waypointIds: [highlightedId] });

  expect(await getMatchingNames(services, { listIds: ['found', 'highlighted'] })).toEqual([
    'Found',
    'Highlighted',
  ]);
});

test('a deleted list matches nothing', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, {});

  expect(await getMatchingNames(services, { listIds: ['deleted-list'] })).toEqual([]);
});

test('an attached child is hidden by default', async () => {
  const services = await createTestServices();
  await insertCacheWithParking(services);

  expect(await getMatchingNames(services, {})).toEqual(['Mill Pond']);
});

test('a child whose parent is absent is shown', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { name: 'Car park', kind: 'child', parentCode: 'GC9ZZZZ' });

  expect(await getMatchingNames(services, {})).toEqual(['Car park']);
});

test('an attached child is shown for its type image', async () => {
  const services = await createTestServices();
  await insertCacheWithParking(services);

  expect(await getMatchingNames(services, { typeImages: ['parking'] })).toEqual(['Car park']);
});

test('an attached child is shown in a list that it belongs to', async () => {
  const services = await createTestServices();
  const { childId } = await insertCacheWithParking(services);
  await services.lists.addMembers('highlighted', { waypointIds: [childId] });

  expect(await getMatchingNames(services, { listIds: ['highlighted'] })).toEqual(['Car park']);
});

test('an ignored cache and its children are hidden', async () => {
  const services = await createTestServices();
  const { cacheId } = await insertCacheWithParking(services);
  await services.lists.addMembers('ignored', { waypointIds: [cacheId] });

  expect(await getMatchingNames(services, { typeImages: ['traditional', 'parking'] })).toEqual([]);
});

test('an ignored cache is shown in the Ignored list', async () => {
  const services = await createTestServices();
  const { cacheId } = await insertCacheWithParking(services);
  await services.lists.addMembers('ignored', { waypointIds: [cacheId] });

  expect(await getMatchingNames(services, { listIds: ['ignored'] })).toEqual(['Mill Pond']);
});

test('bounds that cross the antimeridian match both sides', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { name: 'East', lat: -17, lon: 179.5 });
  await insertWaypoint(services, { name: 'West', lat: -17, lon: -179.5 });
  await insertWaypoint(services, { name: 'Greenwich', lat: -17, lon: 0 });

  const bounds = { south: -18, north: -16, west: 179, east: -179 };
  expect(await getMatchingNames(services, {}, bounds)).toEqual(['East', 'West']);
});
