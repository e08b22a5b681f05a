import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../contexts/navigationRef';
import { useNextTargetStore } from '../../contexts/nextTargetStore';
import { FakeRefusal } from '../../dev/fakes/fakeBackendRoutes';
import {
  closeApp,
  createAppAdapters,
  enterText,
  openFromGlobalMenu,
  openScreen,
  press,
  renderApp,
} from '../support/app';
import { connectSource, createBackendOverrides, saveLog, setStorageFull, signIn } from '../support/backend';
import { findWaypoint, insertWaypoint } from '../support/waypoints';

const EMAIL = 'sam@example.org';
let services, backend, waypointId;

beforeEach(async () => {
  useNextTargetStore.setState({ offer: null });
  services = await renderApp(createAppAdapters(createBackendOverrides()));
  backend = services.platform.fakeBackend;
  await act(async () => void (waypointId = await insertWaypoint(services, {})));
});

async function connectAccount() {
  await act(async () => {
    await signIn(services);
    await connectSource(services);
  });
}

const setOnline = (isOnline) => act(async () => services.platform.connectivity.setOnline(isOnline));
const waitForPostedTexts = (expectedTexts) =>
  waitFor(() => expect(backend.postedLogs.map((log) => log.text)).toEqual(expectedTexts));

test('check 8: a find logged offline is pending and in Found, and is sent once online', async () => {
  await connectAccount();
  await setOnline(false);
  await openScreen('LogVisit', { waypointId });
  await enterText('Log text', 'Dry and well hidden.');
  await press('Save log');

  await openScreen('Waypoints', { listId: 'found' });
  expect(await screen.findByText('Mill Pond')).toBeOnTheScreen();
  await openScreen('Logs');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setOnline(true);
  await press('Sent', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: /Mill Pond/ })).toHaveTextContent(/Sent/));
  await waitForPostedTexts(['Dry and well hidden.']);
});

test('the user signs in after a wrong code and connects a service', async () => {
  await openFromGlobalMenu('Accounts');
  await press('Sign in');
  await enterText('Email', ' Sam@Example.org ');
  await press('Send code');
  await screen.findByText(/^Send a new code in/);
  const { code } = backend.codes.get(EMAIL);

  await enterText('Six-digit code', code === '000000' ? '111111' : '000000');
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  await enterText('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await screen.findByText('Signed in');
  await press('Connect Geocaching.com');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('an expired code says so, and a new one can be sent after the countdown', async () => {
  await openScreen('SignIn');
  await enterText('Email', EMAIL);
  await press('Send code');
  await screen.findByText(/^Send a new code in/);
  const getTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 11 * 60_000);

  await enterText('Six-digit code', backend.codes.get(EMAIL).code);
  expect(await screen.findByText(/That code no longer works/)).toBeOnTheScreen();
  await press('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  clock.mockRestore();
});

test('deleting the account signs the user out', async () => {
  await connectAccount();
  await openScreen('Accounts');
  await screen.findByText('Signed in');

  await press('More options');
  await press('Delete account');
  await screen.findByText('Delete your Findline account?');
  await press('Delete account');

  expect(await screen.findByText('Load live caches and post logs')).toBeOnTheScreen();
  expect(backend.users.size).toBe(0);
});

test('Load live caches is hidden when no connected source has the capability', async () => {
  await connectAccount();
  await press('More options');
  await screen.findByText('Load live caches in view');

  backend.users.get(EMAIL).sources[0].capabilities.liveImport = false;
  await act(() => services.sources.refresh());

  await waitFor(() => expect(screen.queryByText('Load live caches in view')).toBeNull());
});

test('after a 401 the Accounts row shows the error and offers Connect', async () => {
  await connectAccount();
  backend.users.get(EMAIL).sources[0].status = 'error';
  await act(() => saveLog(services, waypointId));

  await openScreen('Accounts');
  expect(await screen.findByText('Error')).toBeOnTheScreen();
  await press('Connect Geocaching.com');

  await waitForPostedTexts(['Thanks']);
});

test('unsaved text is back after a restart', async () => {
  await openScreen('LogVisit', { waypointId });
  await enterText('Log text', 'Half a sent');

  await closeApp();
  await renderApp(services.platform);
  await openScreen('LogVisit', { waypointId });

  expect(await screen.findByDisplayValue('Half a sent')).toBeOnTheScreen();
});

describe('on a full disk', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await setStorageFull(services, true);
    await openScreen('LogVisit', { waypointId });
    await enterText('Log text', 'A long story');
    await screen.findByText(/storage is full/);
  });
  afterEach(() => console.error.mockRestore());

  test('leaving the log form asks first', async () => {
    await act(async () => navigationRef.goBack());
    await press('Keep editing');

    expect(screen.getByDisplayValue('A long story')).toBeOnTheScreen();
  });

  test('a log that could not be saved is saved once space is free', async () => {
    await press('Save log');
    await setStorageFull(services, false);

    await press('Save log');

    await screen.findByText('Log saved on this phone.');
    expect(await services.logs.listForWaypoint(waypointId)).toMatchObject([{ text: 'A long story' }]);
  });
});

test('a cache with a log password asks for it', async () => {
  await connectAccount();
  await act(async () => {
    waypointId = await insertWaypoint(services, { code: 'GC1BBBB', details: { requiresPassword: true } });
  });
  await openScreen('LogVisit', { waypointId });
  await enterText('Log text', 'Thanks');

  await press('Save log');
  expect(await screen.findByText('This cache needs a log password.')).toBeOnTheScreen();
  await enterText('Log password', 'lantern');
  await press('Save log');

  await waitFor(() => expect(backend.postedLogs).toMatchObject([{ password: 'lantern' }]));
});

test('a failed log shows the server’s message and can be edited and resent', async () => {
  await connectAccount();
  backend.modes.refuse = ({ body }) =>
    body?.text === 'Thanks' ? new FakeRefusal(422, 'logRefused', 'Too short.') : null;
  await act(() => saveLog(services, waypointId));
  await openScreen('Logs');
  expect(await screen.findByText('Too short.')).toBeOnTheScreen();

  await press('Edit and resend');
  await enterText('Log text', 'Thanks for a fine walk');
  await press('Save log');

  await waitForPostedTexts(['Thanks for a fine walk']);
});

test('a pending log is not sent while the user is asked whether to delete it', async () => {
  await connectAccount();
  await setOnline(false);
  await act(() => saveLog(services, waypointId));
  await openScreen('Logs');
  await press(/Mill Pond/);
  await press('Delete');
  await screen.findByText('Delete this log?');

  await setOnline(true);
  await press('Delete');

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  expect(backend.postedLogs).toEqual([]);
});

describe('on a power trail', () => {
  beforeEach(async () => {
    await act(async () => {
      await insertWaypoint(services, { code: 'GC1BBBB', name: 'Towpath #2', lat: 52.372 });
      await services.target.set(waypointId);
    });
    await openScreen('Compass');
  });

  test('Undo takes back a one-tap find', async () => {
    await press('Found');
    await press('Undo');

    await screen.findByText('Draft removed.');
    expect((await findWaypoint(services, 'GC1AAAA')).found).toBe(false);
  });

  test('a find at a final offers the cache nearest to the final', async () => {
    await act(async () => {
      await insertWaypoint(services, { code: 'GC1CCCC', name: 'By the final', lat: 52.401 });
      const final = { kind: 'child', code: 'FN1AAAA', name: 'Final', parentId: waypointId, lat: 52.4 };
      await services.target.set(await insertWaypoint(services, final));
    });
    await screen.findByRole('heading', { name: 'Final' });

    await press('Found');

    expect(await screen.findAllByRole('button', { name: 'Set By the final as target' })).not.toEqual([]);
  });

  test('finds lead from cache to cache, and are written up and sent together', async () => {
    await connectAccount();
    await press('Found');
    await press('Set Towpath #2 as target');
    await screen.findByRole('heading', { name: 'Towpath #2' });
    await press('Found');

    await openScreen('Logs');
    await press(/^Local/, 'radio');
    await press('Write');
    await enterText('Text for every log', 'Find {count}: {name}');
    await press('Apply and send');

    await waitForPostedTexts(['Find 1: Mill Pond', 'Find 2: Towpath #2']);
  });
});
