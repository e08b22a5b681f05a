import { act, screen, waitFor } from '@testing-library/react-native';

import { EMPTY_FILTER } from '../../types/filter';
import { enterText, openFromGlobalMenu, openScreen, press } from '../support/app';
import { expectRowNames, renderWithThreeCaches } from '../support/waypointScenarios';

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
