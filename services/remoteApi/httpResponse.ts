import { Buffer } from 'buffer';

import { strToU8 } from 'fflate';

import type { HttpStatus } from './apiError';

export interface HttpResponse {
  status: HttpStatus;
  body: object;
}

const REASON_PHRASES: Record<HttpStatus, string> = {
  200: 'OK',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
};

/** RFC 9110 requires these headers with their statuses. */
const STATUS_HEADERS: Partial<Record<HttpStatus, string[]>> = {
  401: ['WWW-Authenticate: Bearer'],
  405: ['Allow: GET'],
};

export function formatStatus(status: HttpStatus): string {
  return `${status} ${REASON_PHRASES[status]}`;
}

export function encodeResponse({ status, body }: HttpResponse): Uint8Array {
  const bodyBytes = strToU8(`${JSON.stringify(body)}\n`);
  const head = [
    `HTTP/1.1 ${formatStatus(status)}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${bodyBytes.length}`,
    'Cache-Control: no-store',
    'X-Content-Type-Options: nosniff',
    'Connection: close',
    ...(STATUS_HEADERS[status] ?? []),
  ].join('\r\n');
  return Buffer.concat([strToU8(`${head}\r\n\r\n`), bodyBytes]);
}
