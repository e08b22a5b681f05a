import { createTestServices, restartServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';

async function createServicesWithTarget() {
  const services = await createTestServices();
  const waypointId = await insertWaypoint(services, {});
  await services.target.set(waypointId);
  return { services, waypointId };
}

test('a new target replaces the previous one', async () => {
  const { services } = await createServicesWithTarget();

  await services.target.set(await insertWaypoint(services, { code: 'GC1BBBB' }));

  expect(await services.target.get()).toMatchObject({ code: 'GC1BBBB' });
});

test('the target survives a restart', async () => {
  const { services } = await createServicesWithTarget();

  const restartedServices = await restartServices(services);

  expect(await restartedServices.target.get()).toMatchObject({ code: 'GC1AAAA' });
});

test('deleting the waypoint clears the target', async () => {
  const { services, waypointId } = await createServicesWithTarget();

  await services.waypoints.delete({ waypointIds: [waypointId] });

  expect(await services.target.get()).toBeNull();
});
