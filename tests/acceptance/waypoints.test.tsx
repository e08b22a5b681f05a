import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { EMPTY_FILTER } from '../../types/filter';
import {
  closeApp,
  createAppAdapters,
  enterText,
  openFromGlobalMenu,
  openScreen,
  press,
  renderApp,
} from '../support/app';
import { findWaypoint } from '../support/waypoints';
import {
  expectRowNames,
  getListIds,
  openThreeCaches,
  renderWithThreeCaches,
  selectRow,
} from '../support/waypointScenarios';

describe('Waypoints', () => {
  test('check 7: filter by pin = green shows 1 of 3 waypoints', async () => {
    await openThreeCaches();

    await press('Filters');
    await press('Green pin', 'checkbox');
    await press('Show 1 waypoint');

    await expectRowNames(['Three Bridges']);
  });

  test('with no waypoints, the screen says how to get some', async () => {
    await renderApp();

    await openFromGlobalMenu('Waypoints');

    expect(await screen.findByText('No waypoints — import a GPX file or load live caches.')).toBeVisible();
  });

  test('a row shows the distance, the direction and the latest logs', async () => {
    await openThreeCaches();

    const row = screen.getByRole('button', { name: /Mill Pond/ });

    expect(row).toHaveTextContent(/2 recent DNFs111 m.*N$/);
    expect(screen.getByLabelText('Latest logs: Did not find, Did not find, Found')).toBeVisible();
  });

  test('without a position, distances show a dash', async () => {
    await openThreeCaches(createAppAdapters({ location: createFakeLocation({ access: 'denied' }) }));

    expect(screen.getAllByText('—')).toHaveLength(3);
  });

  test('rows keep their order as the user moves, until Sort from here', async () => {
    const services = await openThreeCaches();

    await act(async () => services.platform.location.setPosition({ lat: 52.391 }));
    expect(screen.getByRole('button', { name: /Clock Cipher/ })).toHaveTextContent(/111 m/);
    await expectRowNames(['Mill Pond', 'Three Bridges', 'Clock Cipher']);

    await press('Sort from here');
    await expectRowNames(['Clock Cipher', 'Three Bridges', 'Mill Pond']);
  });

  test('the list can be sorted by name', async () => {
    await openThreeCaches();

    await press('Sort by');
    await press('Name', 'radio');

    await expectRowNames(['Clock Cipher', 'Mill Pond', 'Three Bridges']);
  });

  test('the search finds an owner without accents', async () => {
    await openThreeCaches();

    await enterText('Search waypoints', 'muller');

    await expectRowNames(['Clock Cipher']);
  });

  test('when nothing matches, one press brings every row back', async () => {
    await openThreeCaches();
    await enterText('Search waypoints', 'lighthouse');

    await press('Clear search and filter');

    await expectRowNames(['Mill Pond', 'Three Bridges', 'Clock Cipher']);
  });

  test('a screen reader can narrow the terrain to a single rating', async () => {
    await openThreeCaches();
    await press('Filters');

    for (let stepIndex = 0; stepIndex < 8; stepIndex++) {
      const event = { nativeEvent: { actionName: 'increment' } };
      await act(async () => fireEvent(screen.getByLabelText('Terrain, from'), 'accessibilityAction', event));
    }

    expect(screen.getByText('Terrain · 5')).toBeOnTheScreen();
    await expectRowNames(['Three Bridges']);
  });

  test('a saved filter can be applied again', async () => {
    await openThreeCaches();
    await press('Solved', 'checkbox');
    await press(/^Filters/);
    await press('Save this filter');
    await enterText('Name', 'Ready to go');
    await press('Save');
    await press('Reset');

    await press('Ready to go', 'checkbox');

    await expectRowNames(['Clock Cipher']);
  });

  test('an opened list offers only the saved filters that name no list', async () => {
    const { filters, lists } = await renderWithThreeCaches();
    await act(async () => {
      await lists.addMembers('inProgress', { filter: EMPTY_FILTER });
      await filters.save('Best ones', { ...EMPTY_FILTER, listIds: ['highlighted'] });
      await filters.save('Ready to go', { ...EMPTY_FILTER, solved: true });
    });
    await openScreen('Waypoints', { listId: 'inProgress' });

    await press('Filters');

    await screen.findByText('Ready to go');
    expect(screen.queryByText('Best ones')).toBeNull();
  });

  test('the filter survives a restart', async () => {
    const { platform } = await openThreeCaches();
    await press('Solved', 'checkbox');
    await closeApp();

    await renderApp(platform);
    await openScreen('Waypoints');

    await expectRowNames(['Clock Cipher']);
  });

  test('the filter drops a list that is deleted', async () => {
    const services = await openThreeCaches();
    const listId = await act(() => services.lists.create('Harz'));
    await press('Filters');
    await press('Harz', 'checkbox');
    await press('No waypoints match');

    await act(() => services.lists.delete(listId));

    await expectRowNames(['Mill Pond', 'Three Bridges', 'Clock Cipher']);
  });

  test('all matches but one can be added to a list', async () => {
    const services = await openThreeCaches();
    await selectRow('Mill Pond');
    await press('Select all');
    await press(/Three Bridges/, 'checkbox');

    await press('Add to list');
    await press('Highlighted');

    expect(await screen.findByText('Added 2 waypoints to Highlighted.')).toBeOnTheScreen();
    expect(await getListIds(services, 'GC1BBBB')).toEqual([]);
  });

  test('Undo restores the pin of a selected waypoint', async () => {
    const services = await openThreeCaches();
    await selectRow('Three Bridges');
    await press('Set pin');
    await press('Red');

    await press('Undo');

    expect(await findWaypoint(services, 'GC1BBBB')).toMatchObject({ pin: 'green' });
  });

  test('a change of filter clears the selection', async () => {
    await openThreeCaches();
    await selectRow('Mill Pond');

    await press('Not found', 'checkbox');

    expect(screen.getByText('0 selected')).toBeVisible();
  });

  test('Delete names what would be lost, and Cancel keeps it', async () => {
    const services = await openThreeCaches();
    await selectRow('Clock Cipher');

    await press('Delete');
    expect(await screen.findByText(/You will lose:.*1 personal note.*Solved coordinates/s)).toBeOnTheScreen();
    await press('Cancel');

    expect(await services.waypoints.count(EMPTY_FILTER)).toBe(3);
  });

  test('a confirmed deletion removes the row', async () => {
    await openThreeCaches();
    await selectRow('Mill Pond');

    await press('Delete');
    await screen.findByText('Delete “Mill Pond”?');
    await press('Delete');

    await expectRowNames(['Three Bridges', 'Clock Cipher']);
  });
});
