import type { TcpServer } from '../../platform/tcpServer';

/** Choose this port in the preview to see the state for a port that is in use. */
const OCCUPIED_PORT = 8080;
/** From the range that RFC 5737 reserves for documentation. */
const EXAMPLE_ADDRESS = '192.0.2.14';

/** A browser cannot listen on TCP, so this simulates only the outcome of listen. No client can connect. */
export function createFakeTcpServer(): TcpServer {
  return {
    async listen(port) {
      if (port === OCCUPIED_PORT) throw new Error(`EADDRINUSE: address already in use, port ${port}`);
      return { close: () => undefined };
    },
    getLocalAddress: async () => EXAMPLE_ADDRESS,
  };
}
