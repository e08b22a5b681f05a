import type { TcpServer } from '../../platform/tcpServer';

export function createNodeTcpServer(): TcpServer {
  return {};
}
