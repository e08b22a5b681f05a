import { MAX_CODE_COUNT } from '../../config/remoteApi';
import { listingLogs } from '../../database/schema/listings';
import { saveLog } from '../../tests/support/backend';
import { callApi, enableRemoteApi } from '../../tests/support/remoteApi';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

let services, api, millPondId;

beforeEach(async () => {
  services = await createTestServices();
  api = await enableRemoteApi(services);
  millPondId = await insertWaypoint(services, { pin: 'green', details: { hint: 'Low', note: 'Twelve' } });
  await insertWaypoint(services, {
    code: 'GC1BBBB',
    name: 'Żubr Trail',
    lat: 52.4,
    type: 'multi',
    difficulty: 4,
  });
  await insertWaypoint(services, { code: 'GC1CCCC', name: 'Aqueduct', lat: 53, found: true });
});

const getCodes = async (target) => (await callApi(api, target)).body.waypoints.map(({ code }) => code);
const loadMillPond = async () => (await callApi(api, '/loadWaypointsByCode?codes=GC1AAAA')).body.waypoints[0];

describe('queryRetrieval', () => {
  test.each([
    ['', ['GC1CCCC', 'GC1AAAA', 'GC1BBBB']],
    ['reverse=true', ['GC1BBBB', 'GC1AAAA', 'GC1CCCC']],
    ['pins=green', ['GC1AAAA']],
    ['types=multi,mystery', ['GC1BBBB']],
    ['types=mystery&types=multi', ['GC1BBBB']],
    ['found=true', ['GC1CCCC']],
    ['difficulty=3,5', ['GC1BBBB']],
    ['search=mill+pond', ['GC1AAAA']],
    ['search=%C5%BBubr', ['GC1BBBB']],
    ['search=Żubr', ['GC1BBBB']],
    ["search='%20OR%201=1--", []],
    ['bbox=4,52.39,5,52.5', ['GC1BBBB']],
    ['sort=distance&origin=52.41,4.89', ['GC1BBBB', 'GC1AAAA', 'GC1CCCC']],
  ])('?%s returns %j', async (query, expectedCodes) => {
    expect(await getCodes(`/queryRetrieval?${query}`)).toEqual(expectedCodes);
  });

  test('gives the distance from origin', async () => {
    const { body } = await callApi(api, '/queryRetrieval?pins=green&origin=52.38,4.89');

    expect(body.waypoints).toMatchObject([{ distanceM: 1112 }]);
  });

  test('nextCursor leads to the last page', async () => {
    const firstPage = await callApi(api, '/queryRetrieval?limit=2');

    const { body } = await callApi(api, `/queryRetrieval?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(body).toMatchObject({ waypoints: [{ code: 'GC1BBBB' }], nextCursor: null });
  });

  test.each([
    ['pins=purple', 'pins'],
    ['limit=501', 'limit'],
    ['limit=x', 'limit'],
    ['found=maybe', 'found'],
    ['difficulty=9,10', 'difficulty'],
    ['bbox=1,2,3', 'bbox'],
    ['bbox=4,53,5,52', 'bbox'],
    ['origin=91,0', 'origin'],
    ['sort=distance', 'origin'],
    ['cursor=zz', 'cursor'],
    ['colour=red', 'colour'],
  ])('?%s gets 400 naming %s', async (query, name) => {
    expect(await callApi(api, `/queryRetrieval?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalidParameter', message: expect.stringContaining(name) },
    });
  });
});

describe('loadWaypointsByCode', () => {
  test('returns the waypoint with its details', async () => {
    expect(await loadMillPond()).toMatchObject({
      name: 'Mill Pond',
      lat: 52.37,
      hint: 'Low',
      note: 'Twelve',
    });
  });

  test('keeps the order of codes, in any case and without repeats', async () => {
    expect(await getCodes('/loadWaypointsByCode?codes=gc1cccc,GC1AAAA,GC1CCCC')).toEqual([
      'GC1CCCC',
      'GC1AAAA',
    ]);
  });

  test('includes children', async () => {
    await insertWaypoint(services, { kind: 'child', code: 'PK1AAAA', parentId: millPondId });

    expect((await loadMillPond()).children).toMatchObject([{ code: 'PK1AAAA' }]);
  });

  test('includes the 20 newest logs of the listing', async () => {
    const log = { waypointId: millPondId, type: 'found', rawType: 'Found it', author: 'finder', text: '' };
    const rows = Array.from({ length: 25 }, (_, index) => ({ ...log, date: `${2000 + index}-01-01` }));
    await services.context.database.insert(listingLogs).values(rows);

    const dates = (await loadMillPond()).listingLogs.map(({ date }) => date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([20, '2024-01-01', '2005-01-01']);
  });

  test('includes own logs without their password', async () => {
    await saveLog(services, millPondId, { text: 'Thanks', password: 'sesame' });

    const waypoint = await loadMillPond();

    expect(waypoint.ownLogs).toMatchObject([{ text: 'Thanks' }]);
    expect(JSON.stringify(waypoint)).not.toContain('sesame');
  });

  test('gets 404 naming the codes that are not stored', async () => {
    expect(await callApi(api, '/loadWaypointsByCode?codes=GC1AAAA,GC404,GC405')).toMatchObject({
      status: 404,
      body: { code: 'codeNotFound', missingCodes: ['GC404', 'GC405'] },
    });
  });

  test.each([0, MAX_CODE_COUNT + 1])('%d codes get 400', async (codeCount) => {
    const codes = Array(codeCount).fill('GC1AAAA').join(',');

    expect(await callApi(api, `/loadWaypointsByCode?codes=${codes}`)).toMatchObject({ status: 400 });
  });
});
