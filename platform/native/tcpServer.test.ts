import { getIpAddressAsync } from 'expo-network';
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }));

// Only the native module is mocked. The library reads it on import, and its JavaScript runs as on the phone.
const nativeSockets = {
  listen: jest.fn(),
  close: jest.fn(),
  end: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
const tcpServer = require('./tcpServer').createNativeTcpServer();

const callbacks = { onConnection: jest.fn(), onError: jest.fn() };
const connection = { localAddress: '0.0.0.0', localPort: 8642, remoteAddress: '192.0.2.7' };

afterEach(() => jest.clearAllMocks());

function emitServerEvent(name, event) {
  DeviceEventEmitter.emit(name, { id: nativeSockets.listen.mock.lastCall[0], ...event });
}

function startListening() {
  const listening = tcpServer.listen(8642, callbacks);
  emitServerEvent('listening', { connection });
  return listening;
}

test('listens on every interface', async () => {
  await startListening();

  expect(nativeSockets.listen).toHaveBeenCalledWith(expect.any(Number), { port: 8642, host: '0.0.0.0' });
});

test('rejects with the message of a failed bind', async () => {
  const listening = tcpServer.listen(8642, callbacks);

  emitServerEvent('error', { error: 'bind failed: EADDRINUSE (Address already in use)' });

  await expect(listening).rejects.toThrow('EADDRINUSE');
});

test('a socket stays open after the client has half-closed it', async () => {
  await startListening();
  emitServerEvent('connection', { info: { id: -1, connection } });

  DeviceEventEmitter.emit('end', { id: -1 });

  expect(callbacks.onConnection).toHaveBeenCalledWith(
    expect.objectContaining({ remoteAddress: '192.0.2.7' }),
  );
  expect(nativeSockets.end).not.toHaveBeenCalled();
});

test('a listener that failed is not closed a second time', async () => {
  const listener = await startListening();
  emitServerEvent('connection', { info: { id: -2, connection } });
  emitServerEvent('error', { error: 'Software caused connection abort' });

  listener.close();

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
  expect(nativeSockets.close).toHaveBeenCalledTimes(1);
});

test.each([
  ['192.0.2.14', '192.0.2.14'],
  ['0.0.0.0', null],
])('the address %s is reported as %s', async (address, expectedAddress) => {
  getIpAddressAsync.mockResolvedValue(address);

  expect(await tcpServer.getLocalAddress()).toBe(expectedAddress);
});
