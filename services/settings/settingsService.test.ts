import { createTestServices, restartServices } from '../../tests/support/services';

test('the circle radius defaults to 161 m', async () => {
  const services = await createTestServices();

  expect(await services.settings.get()).toMatchObject({ circleRadiusM: 161 });
});

test('a setting survives a restart', async () => {
  const services = await createTestServices();
  await services.settings.update({ units: 'imperial' });

  const restartedServices = await restartServices(services);

  expect(await restartedServices.settings.get()).toMatchObject({ units: 'imperial' });
});

test('concurrent updates keep both values', async () => {
  const services = await createTestServices();

  await Promise.all([
    services.settings.update({ units: 'imperial' }),
    services.settings.update({ circleRadiusM: 50 }),
  ]);

  expect(await services.settings.get()).toMatchObject({ units: 'imperial', circleRadiusM: 50 });
});

test('port 80 is refused', async () => {
  const services = await createTestServices();

  await expect(services.settings.update({ remoteApiPort: 80 })).rejects.toThrow('remoteApiPort');
});
