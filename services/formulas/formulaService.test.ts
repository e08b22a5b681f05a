import { listMemberships } from '../../database/schema/lists';
import { formatCache, formatChild, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importText } from '../../tests/support/imports';
import { createTestServices, restartServices } from '../../tests/support/services';
import { findWaypoint, findWaypointId } from '../../tests/support/waypoints';
import { formatCoordinates } from '../../utils/coordinates';
import { getDisplayCoordinates } from '../waypoints/derivedColumns';

const FORMULA = 'N 52° 22.A00 E 004° 53.B00';
const GPX = formatGpx([
  formatCache({ code: 'GC1AAAA', name: 'Bonus', lat: 52.37, lon: 4.89 }),
  formatChild({ code: 'FN1AAAA', name: 'Final', type: 'Final Location', lat: 0, lon: 0 }),
]);

let services;
let cache;

async function getPinText(code = 'GC1AAAA-U1') {
  const coordinates = getDisplayCoordinates(await findWaypoint(services, code));
  return coordinates && formatCoordinates(coordinates);
}

async function setValues(owner, values) {
  for (const [name, value] of Object.entries(values)) await services.formulas.setVariable(owner, name, value);
}

async function createList(name, values) {
  const list = { kind: 'list', id: await services.lists.create(name) };
  await setValues(list, values);
  return list;
}

const addCacheTo = (list) => services.lists.addMembers(list.id, { waypointIds: [cache.id] });

beforeEach(async () => {
  services = await createTestServices();
  await importText(services, 'bonus.gpx', GPX);
  cache = { kind: 'cache', id: await findWaypointId(services, 'GC1AAAA') };
  await services.formulas.save({ parentId: cache.id, name: 'Final', typeImage: 'final', formula: FORMULA });
});

test('an incomplete formula has no pin', async () => {
  await setValues(cache, { A: '1' });

  expect(await getPinText()).toBeNull();
});

test('the pin follows the cache’s variables', async () => {
  await setValues(cache, { A: '1', B: '2' });

  await setValues(cache, { A: '3' });

  expect(await getPinText()).toBe('N 52° 22.300 E 004° 53.200');
});

test('emptying a variable removes the pin', async () => {
  await setValues(cache, { A: '1', B: '2' });

  await setValues(cache, { B: ' ' });

  expect(await getPinText()).toBeNull();
});

test('the pin follows an edited formula', async () => {
  await setValues(cache, { A: '1', B: '2' });
  const waypointId = await findWaypointId(services, 'GC1AAAA-U1');

  await services.formulas.save({
    parentId: cache.id,
    waypointId,
    name: 'Final',
    typeImage: 'final',
    formula: 'N 52° 22.BBB E 004° 53.AAA',
  });

  expect(await getPinText()).toBe('N 52° 22.222 E 004° 53.111');
});

test('the pin follows a list’s variables', async () => {
  const list = await createList('Series', { A: '1' });
  await addCacheTo(list);

  await setValues(list, { B: '2' });

  expect(await getPinText()).toBe('N 52° 22.100 E 004° 53.200');
});

test('joining a list draws the pin', async () => {
  const list = await createList('Series', { A: '1', B: '2' });

  await addCacheTo(list);

  expect(await getPinText()).toBe('N 52° 22.100 E 004° 53.200');
});

test('importing the cache into a list draws the pin', async () => {
  const list = await createList('Series', { A: '1', B: '2' });

  await importText(services, 'bonus.gpx', GPX, { listId: list.id });

  expect(await getPinText()).toBe('N 52° 22.100 E 004° 53.200');
});

test('leaving a list removes the pin', async () => {
  const list = await createList('Series', { A: '1', B: '2' });
  await addCacheTo(list);

  await services.lists.removeMembers(list.id, { waypointIds: [cache.id] });

  expect(await getPinText()).toBeNull();
});

test('deleting a list removes the pin', async () => {
  const list = await createList('Series', { A: '1', B: '2' });
  await addCacheTo(list);

  await services.lists.delete(list.id);

  expect(await getPinText()).toBeNull();
});

test('a restart completes a membership change that was interrupted', async () => {
  const list = await createList('Series', { A: '1', B: '2' });
  await services.context.database.insert(listMemberships).values({ listId: list.id, waypointId: cache.id });

  services = await restartServices(services);

  expect(await getPinText()).toBe('N 52° 22.100 E 004° 53.200');
});

test('the cache’s own value beats the list’s', async () => {
  await addCacheTo(await createList('Series', { A: '1', B: '2' }));

  await setValues(cache, { A: '9' });

  expect(await getPinText()).toBe('N 52° 22.900 E 004° 53.200');
});

test('of two lists, the first in the user’s order decides', async () => {
  const firstList = await createList('First', { A: '1', B: '1' });
  const secondList = await createList('Second', { A: '2', B: '2' });
  await addCacheTo(firstList);
  await addCacheTo(secondList);

  await services.lists.move(secondList.id, -1);

  expect(await getPinText()).toBe('N 52° 22.200 E 004° 53.200');
});

test('a list names the values that its formulas still lack', async () => {
  const list = await createList('Series', { A: '1' });

  await addCacheTo(list);

  expect(await services.formulas.getListVariables(list.id)).toEqual({
    listName: 'Series',
    values: { A: '1' },
    missingNames: ['B'],
  });
});

test('a formula and its variables survive a re-import', async () => {
  await setValues(cache, { A: '1' });

  await importText(services, 'bonus.gpx', GPX);

  await setValues(cache, { B: '2' });
  expect(await getPinText()).toBe('N 52° 22.100 E 004° 53.200');
});

test('a formula on an imported child keeps its pin through a re-import', async () => {
  const waypointId = await findWaypointId(services, 'FN1AAAA');
  await services.formulas.save({
    parentId: cache.id,
    waypointId,
    name: 'Final',
    typeImage: 'final',
    formula: FORMULA,
  });
  await setValues(cache, { A: '1', B: '2' });

  await importText(services, 'bonus.gpx', GPX);

  expect(await getPinText('FN1AAAA')).toBe('N 52° 22.100 E 004° 53.200');
});

test('of writes that overlap, the last one typed is stored', async () => {
  await Promise.all(['1', '12', '123'].map((value) => services.formulas.setVariable(cache, 'A', value)));

  expect(await services.formulas.getScopes(cache.id)).toMatchObject([{ values: { A: '123' } }]);
});
