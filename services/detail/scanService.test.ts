import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

async function scanDescription(description, details = {}) {
  const services = await createTestServices();
  const id = await insertWaypoint(services, {
    details: { description, isDescriptionHtml: true, ...details },
  });
  return { services, id, result: await services.scans.scan(id) };
}

test('the scan reads both descriptions', async () => {
  const { result } = await scanDescription('N 52° 22.300 E 004° 53.400', {
    shortDescription: 'N 52° 22.100 E 004° 53.400',
  });

  expect(result.positions).toHaveLength(2);
});

test('a plain-text description is not read as HTML', async () => {
  const { result } = await scanDescription('<start N 52° 22.300 E 004° 53.400>', {
    isDescriptionHtml: false,
  });

  expect(result.positions).toHaveLength(1);
});

test('a position has its context and its distance from the cache', async () => {
  const { result } = await scanDescription(
    '<p>A short walk. Leave the <b>car</b> at N 52° 22.300 E 004° 53.400, by the gate. Walk north.</p>',
  );

  expect(result.positions).toMatchObject([
    {
      context: { before: 'Leave the car at', after: 'by the gate.' },
      distanceM: expect.closeTo(185.3, 1),
      isSuggested: true,
    },
  ]);
});

test.each([
  ['far off', 'N 48° 51.500 E 002° 17.670'],
  ['the cache’s own', 'N 52° 22.200 E 004° 53.400'],
])('a position that is %s is not suggested', async (_reason, description) => {
  const { result } = await scanDescription(description);

  expect(result.positions).toMatchObject([{ isSuggested: false }]);
});

test('the position of an imported child is skipped', async () => {
  const { services, id } = await scanDescription('N 52° 22.123 E 004° 53.456');
  await insertWaypoint(services, {
    kind: 'child',
    code: 'PK1AAAA',
    parentId: id,
    lat: 52.368717,
    lon: 4.890933,
  });

  expect(await services.scans.scan(id)).toMatchObject({ positions: [], existingCount: 1 });
});

test('a formula is offered apart from positions', async () => {
  const { result } = await scanDescription('The final is at N 52&deg; 22.ABC E 004&deg; 53.DEF.');

  expect(result).toMatchObject({ positions: [], formulas: [{ formula: 'N 52° 22.ABC E 004° 53.DEF' }] });
});

test('an added formula is not offered again', async () => {
  const { services, id, result } = await scanDescription('N 52° 22.ABC E 004° 53.DEF');

  await services.scans.addChildren(id, result.formulas);

  expect(await services.scans.scan(id)).toMatchObject({ formulas: [], existingCount: 1 });
});

test('children are named after the words before them', async () => {
  const { services, id, result } = await scanDescription(
    'Parking: N 52 22.100 E 4 53.100<br>Stage 2: N 52 22.110 E 4 53.100<br>A bench at N 52 22.120 E 4 53.100',
  );

  await services.scans.addChildren(id, result.positions);

  const { children } = await services.details.get(id);
  expect(children.map((child) => child.name)).toEqual(['Parking', 'Stage 2', 'Waypoint 3']);
});
