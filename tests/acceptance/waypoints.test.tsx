import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
import { findWaypoint, insertWaypoint } from '../support/waypoints';

/** From the default position, Mill Pond is the nearest and Clock Cipher the farthest. */
async function renderWithThreeCaches(platform = createAppAdapters()) {
  const services = await renderApp(platform);
  await act(async () => {
    await insertWaypoint(services, { code: 'GC1AAAA', name: 'Mill Pond', lat: 52.371, recentLogs: 'DDF' });
    await insertWaypoint(services, {
      code: 'GC1BBBB',
      name: 'Three Bridges',
      lat: 52.38,
      pin: 'green',
      terrain: 5,
    });
    await insertWaypoint(services, {
      code: 'GC1CCCC',
      name: 'Clock Cipher',
      owner: 'Müller',
      correctedLat: 52.39,
      correctedLon: 4.89,
      details: { note: 'Count the bells' },
    });
  });
  return services;
}

async function openThreeCaches(platform = createAppAdapters()) {
  const services = await renderWithThreeCaches(platform);
  await openScreen('Waypoints');
  await screen.findByText(/^3 waypoints/);
  return services;
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
async function expectRowNames(expectedNames) {
  await waitFor(() => {
    const names = screen.queryAllByText(/^(Mill Pond|Three Bridges|Clock Cipher)$/);
    const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
    names.sort((first, second) => getTop(first) - getTop(second));
    expect(names.map((name) => name.props.children)).toEqual(expectedNames);
  });
}

async function selectRow(name) {
  await act(async () => fireEvent(screen.getByText(name), 'longPress'));
}

async function getListIds(services, code) {
  const { id } = await findWaypoint(services, code);
  return (await services.lists.getListIdsByWaypoint([id]))[id] ?? [];
}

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

describe('Lists', () => {
  async function getListTitles() {
    const titles = await screen.findAllByText(/^(Found|Highlighted|Ignored|In progress|Alps|Harz)$/);
    return titles.map((title) => title.props.children);
  }

  async function openOwnLists() {
    const services = await renderWithThreeCaches();
    await act(async () => {
      await services.lists.addMembers(await services.lists.create('Harz'), {
        filter: { ...EMPTY_FILTER, pins: ['green'] },
      });
      await services.lists.create('Alps');
    });
    await openFromGlobalMenu('Lists');
    await screen.findByText('Harz');
    return services;
  }

  test('check 9: Found is the first entry of Lists', async () => {
    await openOwnLists();

    expect(await getListTitles()).toEqual(['Found', 'Highlighted', 'Ignored', 'In progress', 'Harz', 'Alps']);
  });

  test('a list opens with its members, whatever the shared filter is', async () => {
    await openOwnLists();
    await openScreen('Waypoints');
    await press('Solved', 'checkbox');
    await press('Back');

    await press(/^Harz/);

    await expectRowNames(['Three Bridges']);
  });

  test('Show on map makes the list the filter of the map', async () => {
    await openOwnLists();

    await press('Options for Harz');
    await press('Show on map');

    expect(await screen.findByRole('checkbox', { name: 'Harz', checked: true })).toBeVisible();
  });

  test('a new list with a taken name is refused beside the field', async () => {
    await openOwnLists();

    await press('New list');
    await enterText('Name', 'harz');
    await press('Create');

    expect(screen.getByText('“harz” already exists. Choose another name.')).toBeOnTheScreen();
  });

  test('a list can be renamed', async () => {
    await openOwnLists();

    await press('Options for Alps');
    await press('Rename list');
    await enterText('Name', 'Dolomites');
    await press('Rename');

    expect(await screen.findByRole('button', { name: 'Options for Dolomites' })).toBeVisible();
  });

  test('own lists can be reordered', async () => {
    await openOwnLists();

    await press('More options');
    await press('Reorder lists');
    await press('Move Alps up');

    await waitFor(async () => expect(await getListTitles()).toEqual(['Alps', 'Harz']));
  });

  test('deleting an opened list returns to Lists', async () => {
    await openOwnLists();
    await press(/^Harz/);
    await screen.findByText('Three Bridges');

    await press('More options');
    await press('Delete list');
    await press('Delete');

    expect(await screen.findByText('My lists')).toBeVisible();
    await waitFor(() => expect(screen.queryByText('Harz')).toBeNull());
  });
});
