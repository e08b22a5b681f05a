import { listingLogs } from '../../database/schema/listings';
import { logs } from '../../database/schema/logs';
import { formatCache, formatChild } from '../../dev/demo/pocketQueryXml';
import { importRecords, listWaypoints } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { findWaypoint, findWaypointId, insertWaypoint } from '../../tests/support/waypoints';

const OLD = '2023-01-01T00:00:00Z';
const NEW = '2024-01-01T00:00:00Z';
const CACHE = { code: 'GC1AAAA', name: 'Mill Pond', lat: 52.37, lon: 4.89, type: 'Traditional Cache' };
const CHILD = { code: 'PK1AAAA', name: 'Car park', lat: 52.371, lon: 4.891, type: 'Parking Area' };
const LOG = { id: 1, date: '2022-05-01', type: 'Found it', finder: 'muddyboots', text: 'Thanks.' };

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function importCache(fields = {}, time = undefined) {
  return importRecords(services, [formatCache({ ...CACHE, ...fields })], { time });
}

function importChild(fields = {}, time = undefined) {
  return importRecords(services, [formatChild({ ...CHILD, ...fields })], { time });
}

function getCache() {
  return findWaypoint(services, 'GC1AAAA');
}

function listLogs() {
  return services.context.database.select().from(listingLogs).orderBy(listingLogs.id);
}

describe('matching', () => {
  test.each([
    ['GC1AAAA', 'gcLive'],
    ['GA1234', 'gcAustralia'],
    ['TP7044', 'gcAustralia'],
    ['OC120F5', 'openCaching:de'],
    ['OP8XYZ', 'openCaching:pl'],
    ['GC8DAEP-0', null],
    ['OX1RY0Y', null],
    ['GARDEN', null],
  ])('the source of %s is %s', async (code, sourceId) => {
    await importCache({ code });
    expect(await findWaypoint(services, code)).toMatchObject({ sourceId });
  });

  test.each(['GC1AAAA', 'Lab stage one'])('a second import of %s counts as updated', async (code) => {
    await importCache({ code });
    expect(await importCache({ code, lat: 52.4 })).toMatchObject({ added: 0, updated: 1 });
  });

  test("a service's code matches in lower case", async () => {
    await importCache();
    expect(await importCache({ code: 'gc1aaaa' })).toMatchObject({ added: 0, updated: 1 });
  });

  test('a code that repeats within a file is one record', async () => {
    await importRecords(services, [formatCache(CACHE), formatCache({ ...CACHE, name: 'Mill Race' })]);
    expect(await listWaypoints(services)).toMatchObject([{ name: 'Mill Race' }]);
  });

  test('a plain waypoint matches a position that was rounded to six decimals', async () => {
    await importRecords(services, ['<wpt lat="51.9999996" lon="-3.9999996"><name>001</name></wpt>']);
    const job = await importRecords(services, [
      '<wpt lat="52.000000" lon="-4.000000"><name>001</name></wpt>',
    ]);
    expect(job).toMatchObject({ added: 0, updated: 1 });
  });

  test('a plain waypoint matches by code and position', async () => {
    const formatPoint = (lat) => `<wpt lat="${lat}" lon="4"><name>001</name></wpt>`;
    await importRecords(services, [formatPoint(52)]);
    expect(await importRecords(services, [formatPoint(52), formatPoint(53)])).toMatchObject({
      added: 1,
      updated: 1,
    });
  });
});

describe("the user's data", () => {
  test.each([
    [{ pin: 'red' }],
    [{ found: true }],
    [{ ignored: true }],
    [{ didNotFind: true }],
    [{ customName: 'Mine', sortName: 'mine' }],
  ])('%j survives', async (columns) => {
    await insertWaypoint(services, columns);
    await importCache();
    expect(await getCache()).toMatchObject(columns);
  });

  test('list memberships survive', async () => {
    const id = await insertWaypoint(services, {});
    await services.lists.addMembers('highlighted', { waypointIds: [id] });
    await importCache();
    expect(await services.lists.getListIdsByWaypoint([id])).toEqual({ [id]: ['highlighted'] });
  });

  test('own logs survive', async () => {
    const waypointId = await insertWaypoint(services, {});
    const log = {
      id: 'log',
      waypointId,
      type: 'note',
      date: new Date(),
      utcOffsetMinutes: 0,
      status: 'local',
    };
    await services.context.database.insert(logs).values({ ...log, text: 'Bring a torch' });
    await importCache();
    expect(await services.context.database.select().from(logs)).toMatchObject([{ text: 'Bring a torch' }]);
  });

  test.each(['My idea', null])('the edited note %j beats an imported one', async (note) => {
    await insertWaypoint(services, { details: { note, isNoteEditedByUser: true } });
    await importCache({ note: 'From GSAK' });
    expect(await getCache()).toMatchObject({ note });
  });

  test('entered coordinates beat imported corrected ones', async () => {
    await insertWaypoint(services, { correctedLat: 52.5, correctedLon: 4.5, isCorrectedByUser: true });
    await importCache({ corrected: { lat: 52.6, lon: 4.6 } });
    expect(await getCache()).toMatchObject({ correctedLat: 52.5, displayLat: 52.5 });
  });

  test('an own child is not overwritten by an imported child with its code', async () => {
    const parentId = await insertWaypoint(services, {});
    await insertWaypoint(services, {
      kind: 'child',
      code: 'PK1AAAA',
      name: 'My spot',
      parentId,
      isUserCreated: true,
    });
    await importChild();
    expect(await listWaypoints(services)).toMatchObject([{}, { name: 'My spot' }, { name: 'Car park' }]);
  });

  test("an own waypoint's text is not overwritten by an earlier export of it", async () => {
    await insertWaypoint(services, {
      kind: 'plain',
      code: 'WP1',
      isUserCreated: true,
      details: { description: 'Edited' },
    });
    await importRecords(services, ['<wpt lat="52.37" lon="4.89"><name>WP1</name><desc>Before</desc></wpt>']);
    expect(await listWaypoints(services)).toMatchObject([{ description: 'Edited' }]);
  });

  test("a find that the file confirms no longer depends on the user's log", async () => {
    await insertWaypoint(services, { found: true, isFoundByLog: true });
    await importCache({ isFound: true });
    expect(await getCache()).toMatchObject({ found: true, isFoundByLog: false });
  });
});

describe('fields', () => {
  const FULL = {
    description: '<p>Old</p>',
    hint: 'Low',
    container: 'Small',
    difficulty: 2,
    owner: 'PolderFox',
    note: 'Solved',
    corrected: { lat: 52.5, lon: 4.5 },
    attributes: [{ id: '1', name: 'Dogs', isOn: false }],
  };
  const STORED = {
    description: '<p>Old</p>',
    hint: 'Low',
    size: 'small',
    difficulty: 2,
    owner: 'PolderFox',
    note: 'Solved',
    correctedLat: 52.5,
    attributeKeys: ' -1 ',
  };

  test('an absent or empty field erases nothing', async () => {
    await importCache(FULL, OLD);
    await importCache({ name: undefined, type: undefined, hint: '', lat: 0, lon: 0 }, NEW);
    expect(await getCache()).toMatchObject({ ...STORED, name: 'Mill Pond', type: 'traditional', lat: 52.37 });
  });

  test('a newer file overwrites the listing', async () => {
    await importCache(FULL, OLD);
    await importCache({ name: 'Mill Race', description: '<p>New</p>', type: 'Multi-cache' }, NEW);
    expect(await getCache()).toMatchObject({ name: 'Mill Race', description: '<p>New</p>', type: 'multi' });
  });

  test('an older file overwrites nothing', async () => {
    await importCache(FULL, NEW);
    const older = { name: 'X', lat: 50, type: 'Earthcache', status: 'archived', description: 'X', hint: 'X' };
    await importCache(
      { ...older, container: 'Micro', difficulty: 5, note: 'X', corrected: { lat: 1, lon: 1 } },
      OLD,
    );
    expect(await getCache()).toMatchObject({
      ...STORED,
      name: 'Mill Pond',
      lat: 52.37,
      type: 'traditional',
      status: 'active',
    });
  });

  test('an older file fills empty fields and sets found', async () => {
    await importCache({}, NEW);
    await importCache({ ...FULL, isFound: true }, OLD);
    expect(await getCache()).toMatchObject({ ...STORED, found: true, listedAt: new Date(NEW) });
  });

  test('an older file adds logs and children', async () => {
    await importCache({}, NEW);
    await importRecords(services, [formatCache({ ...CACHE, logs: [LOG] }), formatChild(CHILD)], {
      time: OLD,
    });
    expect(await listWaypoints(services)).toMatchObject([{ logCount: 1 }, { code: 'PK1AAAA' }]);
  });

  test('an undated file counts as current', async () => {
    await importCache({}, NEW);
    await importCache({ name: 'Mill Race' });
    expect(await getCache()).toMatchObject({ name: 'Mill Race' });
  });

  test('a file dated in the future does not block later imports', async () => {
    await importCache({}, '2099-01-01T00:00:00Z');
    await importCache({ name: 'Mill Race' });
    expect(await getCache()).toMatchObject({ name: 'Mill Race' });
  });

  test('a file that gives only the solved position keeps the original one', async () => {
    await importCache({ corrected: { lat: 52.5, lon: 4.5 } });
    await importCache({ lat: 52.5, lon: 4.5 });
    expect(await getCache()).toMatchObject({ lat: 52.37, correctedLat: 52.5 });
  });
});

describe('logs', () => {
  test('a log matches by id', async () => {
    await importCache({ logs: [LOG] });
    await importCache({ logs: [{ ...LOG, date: '2022-05-02', text: 'Edited.' }] });
    expect(await listLogs()).toMatchObject([{ date: '2022-05-02', text: 'Edited.' }]);
  });

  test('a log with another id matches by author, day and type', async () => {
    await importCache({ logs: [LOG] });
    await importCache({ logs: [{ ...LOG, id: 'GL1', text: '<p>Thanks.</p>' }] });
    expect(await listLogs()).toHaveLength(1);
  });

  test('two logs by one author on one day stay two', async () => {
    await importCache({ logs: [LOG] });
    await importCache({ logs: [{ ...LOG, id: 2, text: 'Again.' }, LOG] });
    expect(await listLogs()).toMatchObject([{ text: 'Thanks.' }, { text: 'Again.' }]);
  });

  test('logs accumulate, and the newest comes first in recentLogs', async () => {
    await importCache({ logs: [LOG] });
    await importCache({ logs: [{ ...LOG, id: 2, date: '2022-06-01', type: "Didn't find it" }] });
    expect(await getCache()).toMatchObject({ recentLogs: 'DF' });
  });

  test("a listing's Found log does not set the found flag", async () => {
    await importCache({ logs: [LOG] });
    expect(await getCache()).toMatchObject({ found: false });
  });
});

describe('children', () => {
  test('children are counted separately', async () => {
    const job = await importRecords(services, [formatCache(CACHE), formatChild(CHILD)]);
    expect(job).toMatchObject({ added: 1, updated: 0, childCount: 1 });
  });

  test('a child is attached, with its source, when its parent arrives', async () => {
    await importChild();
    await importCache();
    const parentId = await findWaypointId(services, 'GC1AAAA');
    expect(await findWaypoint(services, 'PK1AAAA')).toMatchObject({ parentId, sourceId: 'gcLive' });
  });

  test('a child is attached to a stored parent', async () => {
    await importCache();
    await importChild();
    const parentId = await findWaypointId(services, 'GC1AAAA');
    expect(await findWaypoint(services, 'PK1AAAA')).toMatchObject({ parentId });
  });

  test("a child's code is unique only under its parent", async () => {
    await importChild({ code: '01', parent: 'GC1AAAA' });
    await importChild({ code: '01', parent: 'GC1BBBB' });
    await importChild({ code: '01', parent: 'GC1AAAA' });
    expect(await listWaypoints(services)).toMatchObject([
      { parentCode: 'GC1AAAA' },
      { parentCode: 'GC1BBBB' },
    ]);
  });

  test.each([
    ['in the same file', (records) => importRecords(services, records)],
    [
      'after it',
      ([cache, child]) => importRecords(services, [cache]).then(() => importRecords(services, [child])),
    ],
    [
      'before it',
      ([cache, child]) => importRecords(services, [child]).then(() => importRecords(services, [cache])),
    ],
  ])(
    "an Original Coordinates child %s makes the cache's position the corrected one",
    async (_, importBoth) => {
      await importBoth([formatCache(CACHE), formatChild({ ...CHILD, type: 'Original Coordinates' })]);
      expect(await getCache()).toMatchObject({ lat: 52.371, correctedLat: 52.37, displayLat: 52.37 });
    },
  );
});
