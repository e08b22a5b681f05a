import type { TcpServer } from '../tcpServer';

export function createNativeTcpServer(): TcpServer {
  return {};
}
