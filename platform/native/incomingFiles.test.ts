import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';

import { createNativeIncomingFiles } from './incomingFiles';

jest.mock('expo-linking');

const CONTENT_URL = 'content://downloads/harz.gpx';

let latestUrl;
beforeEach(() => {
  latestUrl = null;
  Linking.getLinkingURL.mockImplementation(() => latestUrl);
  Linking.clearInitialURL.mockImplementation(() => (latestUrl = null));
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
});

function subscribe() {
  const listener = jest.fn();
  createNativeIncomingFiles().subscribe(listener);
  return listener;
}

function emitUrl(url) {
  latestUrl = url;
  Linking.addEventListener.mock.lastCall[1]({ url });
}

test.each([CONTENT_URL, 'file:///Documents/Inbox/harz.gpx'])('%s is delivered on a cold start', (url) => {
  latestUrl = url;

  expect(subscribe().mock.calls).toEqual([[url]]);
});

test('a file is delivered while the app runs', () => {
  const listener = subscribe();

  emitUrl(CONTENT_URL);

  expect(listener.mock.calls).toEqual([[CONTENT_URL]]);
});

test('a later subscriber does not receive the file again', () => {
  subscribe();
  emitUrl(CONTENT_URL);

  expect(subscribe()).not.toHaveBeenCalled();
});

test('a link to the app is not a file', () => {
  const listener = subscribe();

  emitUrl('findline://connect?code=1');

  expect(listener).not.toHaveBeenCalled();
});

test('release deletes the copy in the inbox', async () => {
  const file = new File(Paths.document, 'Inbox', 'My Finds.gpx');
  file.create({ intermediates: true });

  await createNativeIncomingFiles().release(file.uri);

  expect(file.exists).toBe(false);
});

test('release leaves a file of the sender', async () => {
  const file = new File(Paths.cache, 'harz.gpx');
  file.create({ intermediates: true });

  await createNativeIncomingFiles().release(file.uri);

  expect(file.exists).toBe(true);
});

test('release accepts a content URL with a bare percent sign', async () => {
  await expect(createNativeIncomingFiles().release('content://files/100%.gpx')).resolves.toBeUndefined();
});
