import { MAX_OPEN_CONNECTIONS, RESPONSE_TIMEOUT_MS } from '../../config/remoteApi';
import type { TcpServer, TcpSocket } from '../../platform/tcpServer';
import { reportError } from '../errors';
import type { ApiError } from './apiError';
import { type HttpRequest, readRequest } from './httpRequest';
import { encodeResponse, type HttpResponse } from './httpResponse';

/** request is an ApiError when it could not be read. */
export type RequestHandler = (
  request: HttpRequest | ApiError,
  clientAddress: string,
) => Promise<HttpResponse>;

export interface HttpServerOptions {
  port: number;
  handleRequest: RequestHandler;
  onError(error: Error): void;
}

export interface HttpServer {
  /** Closes the listener and every socket, and resolves when no handler is running. */
  close(): Promise<void>;
}

function waitForClose(socket: TcpSocket): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(), RESPONSE_TIMEOUT_MS);
    socket.on('close', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Answers one request, and resolves when the socket is closed or has timed out. */
async function serveConnection(socket: TcpSocket, handleRequest: RequestHandler): Promise<void> {
  const clientAddress = socket.remoteAddress ?? '';
  let isClosed = false;
  socket.on('close', () => (isClosed = true));

  const request = await readRequest(socket);
  if (request === null) return;
  const response = await handleRequest(request, clientAddress);
  if (isClosed || socket.destroyed) return;

  socket.end(encodeResponse(response));
  await waitForClose(socket);
}

export async function startHttpServer(
  tcpServer: TcpServer,
  { port, handleRequest, onError }: HttpServerOptions,
): Promise<HttpServer> {
  // A connection counts until its handler ends, so that clients that disconnect early cannot queue up work.
  const connections = new Map<TcpSocket, Promise<unknown>>();
  let isClosing = false;

  function acceptConnection(socket: TcpSocket): void {
    socket.on('error', () => socket.destroy());
    if (isClosing || connections.size >= MAX_OPEN_CONNECTIONS) {
      socket.destroy();
      return;
    }
    const served = serveConnection(socket, handleRequest)
      .catch(reportError)
      .finally(() => {
        socket.destroy();
        connections.delete(socket);
      });
    connections.set(socket, served);
  }

  const listener = await tcpServer.listen(port, { onConnection: acceptConnection, onError });
  return {
    async close() {
      isClosing = true;
      listener.close();
      for (const socket of connections.keys()) socket.destroy();
      await Promise.all(connections.values());
    },
  };
}
