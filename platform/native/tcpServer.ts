import { getIpAddressAsync } from 'expo-network';
import TcpSockets from 'react-native-tcp-socket';

import type { TcpServer } from '../tcpServer';

const UNSPECIFIED_ADDRESS = '0.0.0.0';

export function createNativeTcpServer(): TcpServer {
  return {
    listen: (port, { onConnection, onError }) =>
      new Promise((resolve, reject) => {
        // Without allowHalfOpen, Android discards a socket when the client's FIN arrives,
        // and a write to it then throws in native code.
        const server = TcpSockets.createServer({ allowHalfOpen: true }, onConnection);
        server.once('error', reject);
        server.listen({ port, host: UNSPECIFIED_ADDRESS }, () => {
          server.on('error', onError);
          resolve({
            close() {
              // The library closes a server that failed, and a second close throws on Android.
              if (server.listening) server.close();
            },
          });
        });
      }),

    async getLocalAddress() {
      const address = await getIpAddressAsync();
      return address === UNSPECIFIED_ADDRESS ? null : address;
    },
  };
}
