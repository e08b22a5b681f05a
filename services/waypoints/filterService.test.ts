import { importFiles } from '../../database/schema/files';
import { createTestServices, restartServices } from '../../tests/support/services';
import { DEFAULT_SORT_ORDER, EMPTY_FILTER } from '../../types/filter';
import { writeStoredValue } from '../settings/storedValues';

const UNFOUND_FILTER = { ...EMPTY_FILTER, found: false, difficulty: [1, 3] };
const AREA_FILTER = { ...UNFOUND_FILTER, area: { fileId: 'parks', mode: 'inside', distanceM: 0 } };

test('the filter and the order survive a restart, without the search text', async () => {
  const services = await createTestServices();
  const sortOrder = { sort: 'terrain', isReversed: true };
  await services.filters.setActiveView({ filter: { ...UNFOUND_FILTER, search: 'mill' }, sortOrder });

  const restartedServices = await restartServices(services);

  expect(await restartedServices.filters.getActiveView()).toEqual({ filter: UNFOUND_FILTER, sortOrder });
});

test('an unreadable stored filter falls back to no filter', async () => {
  const services = await createTestServices();
  await writeStoredValue(services.context.database, 'activeView', { filter: { pins: 7 } });

  expect(await services.filters.getActiveView()).toEqual({
    filter: EMPTY_FILTER,
    sortOrder: DEFAULT_SORT_ORDER,
  });
});

test('saved filters are listed by name', async () => {
  const services = await createTestServices();
  await services.filters.save('Weekend', EMPTY_FILTER);
  await services.filters.save('easy', UNFOUND_FILTER);

  expect(await services.filters.listSaved()).toMatchObject([
    { name: 'easy', filter: UNFOUND_FILTER },
    { name: 'Weekend' },
  ]);
});

test('saving under a taken name is refused', async () => {
  const services = await createTestServices();
  await services.filters.save('Easy', UNFOUND_FILTER);

  await expect(services.filters.save('Easy', EMPTY_FILTER)).rejects.toThrow('“Easy” already exists.');
});

test('a saved filter can be deleted', async () => {
  const services = await createTestServices();
  await services.filters.save('Easy', UNFOUND_FILTER);
  const [savedFilter] = await services.filters.listSaved();

  await services.filters.deleteSaved(savedFilter.id);

  expect(await services.filters.listSaved()).toEqual([]);
});

test('a saved filter drops a deleted list', async () => {
  const services = await createTestServices();
  const listId = await services.lists.create('Harz');
  await services.filters.save('Trips', { ...EMPTY_FILTER, listIds: ['highlighted', listId] });

  await services.lists.delete(listId);

  expect(await services.filters.listSaved()).toMatchObject([{ filter: { listIds: ['highlighted'] } }]);
});

test('the area of a deleted overlay is dropped', async () => {
  const services = await createTestServices();

  expect(await services.filters.removeMissingReferences(AREA_FILTER)).toEqual(UNFOUND_FILTER);
});

test('the area of a stored overlay is kept', async () => {
  const services = await createTestServices();
  await services.context.database.insert(importFiles).values({
    id: 'parks',
    name: 'parks.kml',
    kind: 'kml',
    path: 'parks.kml',
    bytes: 1,
    enabled: false,
    importedAt: new Date(),
  });

  expect(await services.filters.removeMissingReferences(AREA_FILTER)).toBe(AREA_FILTER);
});
