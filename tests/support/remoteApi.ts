import { once } from 'node:events';
import net from 'node:net';

import { findFreePort } from '../../dev/node/nodeTcpServer';
import { addCleanup } from './services';

/** Switches the remote API on, on a free loopback port. */
export async function enableRemoteApi(services) {
  const port = await findFreePort();
  await services.settings.update({ remoteApiOn: true, remoteApiPort: port });
  return { port, ...(await services.remoteApi.getStatus()) };
}

/** `received` resolves, when the socket closes, to all that the server sent. */
export async function openSocket(port) {
  const socket = net.connect(port, '127.0.0.1');
  addCleanup(() => socket.destroy());
  await once(socket, 'connect');
  const chunks = [];
  socket.on('data', (chunk) => chunks.push(chunk)).on('error', () => undefined);
  const received = new Promise((resolve) =>
    socket.on('close', () => resolve(Buffer.concat(chunks).toString())),
  );
  return { socket, received };
}

export function parseResponse(text) {
  const [head, body] = text.split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), head, body: JSON.parse(body) };
}

export function formatRequest(target, token, method = 'GET') {
  const authorization = token ? `Authorization: Bearer ${token}\r\n` : '';
  return `${method} ${target} HTTP/1.1\r\nHost: localhost\r\n${authorization}\r\n`;
}

export async function sendBytes(port, bytes) {
  const { socket, received } = await openSocket(port);
  socket.write(bytes);
  return parseResponse(await received);
}

export function callApi({ port, token }, target, method) {
  return sendBytes(port, formatRequest(target, token, method));
}
