import { once } from 'node:events';
import net from 'node:net';

import type { TcpServer } from '../../platform/tcpServer';

const LOOPBACK_ADDRESS = '127.0.0.1';

export function createNodeTcpServer(): TcpServer {
  return {
    async listen(port, { onConnection, onError }) {
      const server = net.createServer({ allowHalfOpen: true }, onConnection);
      await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
      server.on('error', onError);
      return { close: () => void server.close() };
    },
    getLocalAddress: async () => LOOPBACK_ADDRESS,
  };
}

/** Returns a loopback port that was free at the time of the call. */
export async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}
