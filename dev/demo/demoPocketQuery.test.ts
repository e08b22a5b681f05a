import { importText, listWaypoints } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { createDemoPocketQuery } from './demoPocketQuery';

test('the demo file imports cleanly, with every cache type', async () => {
  const services = await createTestServices();

  const job = await importText(services, 'demo.gpx', createDemoPocketQuery());

  expect(job).toMatchObject({ state: 'done', added: 40, childCount: 7, failed: 0, error: null });
  expect(new Set((await listWaypoints(services)).map(({ type }) => type)).size).toBe(10);
});
