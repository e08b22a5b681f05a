import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAppAdapters, openScreen, renderApp } from './app';
import { findWaypoint, insertWaypoint } from './waypoints';

/** From the default position, Mill Pond is the nearest and Clock Cipher the farthest. */
export async function renderWithThreeCaches(platform = createAppAdapters()) {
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

export async function openThreeCaches(platform = createAppAdapters()) {
  const services = await renderWithThreeCaches(platform);
  await openScreen('Waypoints');
  await screen.findByText(/^3 waypoints/);
  return services;
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
export async function expectRowNames(expectedNames) {
  await waitFor(() => {
    const names = screen.queryAllByText(/^(Mill Pond|Three Bridges|Clock Cipher)$/);
    const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
    names.sort((first, second) => getTop(first) - getTop(second));
    expect(names.map((name) => name.props.children)).toEqual(expectedNames);
  });
}

export async function selectRow(name) {
  await act(async () => fireEvent(screen.getByText(name), 'longPress'));
}

export async function getListIds(services, code) {
  const { id } = await findWaypoint(services, code);
  return (await services.lists.getListIdsByWaypoint([id]))[id] ?? [];
}
