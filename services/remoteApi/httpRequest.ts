import { Buffer } from 'buffer';

import { HTTPParser } from 'http-parser-js';

import { MAX_REQUEST_BYTES, REQUEST_TIMEOUT_MS } from '../../config/remoteApi';
import type { TcpSocket } from '../../platform/tcpServer';
import { ApiError } from './apiError';

export interface HttpRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  authorization: string | null;
}

/** The result of the parser's callback that ends parsing, so that a body or a second request is ignored. */
const STOP_PARSING = 2;

// The default, "ascii", clears the high bit of the UTF-8 bytes that curl sends without percent-encoding.
HTTPParser.encoding = 'latin1';

function toHttpRequest(head: { method: number; url: string; headers: string[] }): HttpRequest {
  const [path = '', ...queryParts] = Buffer.from(head.url, 'latin1').toString('utf8').split('?');
  // headers alternates names and values.
  const nameIndex = head.headers.findIndex(
    (text, index) => index % 2 === 0 && text.toLowerCase() === 'authorization',
  );
  return {
    method: HTTPParser.methods[head.method] ?? '',
    path,
    query: new URLSearchParams(queryParts.join('?')),
    authorization: nameIndex === -1 ? null : (head.headers[nameIndex + 1] ?? null),
  };
}

/** Reads the request line and headers. Returns null when the client left without sending a byte. */
export function readRequest(socket: TcpSocket): Promise<HttpRequest | ApiError | null> {
  return new Promise((resolve) => {
    const parser = new HTTPParser(HTTPParser.REQUEST);
    let receivedByteCount = 0;
    let isSettled = false;
    const timer = setTimeout(
      () => settle(new ApiError('requestTimeout', `request must arrive within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );

    function settle(result: HttpRequest | ApiError | null): void {
      isSettled = true;
      clearTimeout(timer);
      resolve(result);
    }

    function parseChunk(chunk: Buffer): void {
      const result = parser.execute(chunk, 0, Math.min(chunk.length, MAX_REQUEST_BYTES - receivedByteCount));
      receivedByteCount += chunk.length;
      if (isSettled) return;
      if (typeof result !== 'number') {
        settle(new ApiError('malformedRequest', 'request must be valid HTTP/1.1'));
      } else if (receivedByteCount >= MAX_REQUEST_BYTES) {
        settle(new ApiError('requestTooLarge', `request must be at most ${MAX_REQUEST_BYTES} bytes`));
      }
    }

    function endInput(): void {
      settle(
        receivedByteCount === 0 ? null : new ApiError('malformedRequest', 'request ended in its headers'),
      );
    }

    parser[HTTPParser.kOnHeadersComplete] = (head) => {
      settle(toHttpRequest(head));
      return STOP_PARSING;
    };
    socket.on('data', (data) => {
      if (isSettled) return;
      try {
        parseChunk(Buffer.from(data));
      } catch {
        // An exception in an event listener would crash the app.
        settle(new ApiError('malformedRequest', 'request target must be a valid URL'));
      }
    });
    socket.on('end', endInput);
    socket.on('close', endInput);
  });
}
