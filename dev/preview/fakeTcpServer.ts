import type { TcpServer } from '../../platform/tcpServer';

export function createFakeTcpServer(): TcpServer {
  return {};
}
