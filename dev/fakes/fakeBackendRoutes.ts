import { CODE_BATCH_SIZE } from '../../config/backend';
import type { ApiSchemas } from '../../types/api';
import { createFakeSources } from './fakeBackendData';

const PAGE_SIZE = 50;
const CODE_LIFETIME_SECONDS = 600;
const MAX_WRONG_CODE_COUNT = 5;
export const FAKE_PASSWORD = 'fake-password';

export class FakeRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorCode'],
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export interface FakeRequest {
  method: string;
  path: string;
  parameters: Record<string, string | undefined>;
  body: unknown;
  sessionToken: string | undefined;
}

interface FakeUser {
  id: string;
  email: string;
  sources: ApiSchemas['Source'][];
  /** The idempotency records: what was posted, by log id. */
  submissions: Map<string, ApiSchemas['LogRequest']>;
}

export interface FakeBackendState {
  /** The last emailed code, by address. */
  codes: Map<string, { code: string; expiresAt: number; wrongCodeCount: number }>;
  users: Map<string, FakeUser>;
  sessions: Map<string, FakeUser>;
  /** The listings, by source id. */
  caches: Record<string, ApiSchemas['Cache'][]>;
  /** What the listing services show, in order of arrival. */
  postedLogs: ApiSchemas['LogRequest'][];
  /** The upstream account that the next OAuth connection authorises. */
  upstreamUsername: string;
}

function createRandomDigits(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');
}

function createSession(state: FakeBackendState, email: string): ApiSchemas['Session'] {
  const user = state.users.get(email) ?? {
    id: createRandomDigits(16),
    email,
    sources: createFakeSources(),
    submissions: new Map(),
  };
  const sessionToken = `session-${createRandomDigits(16)}`;
  state.users.set(email, user);
  state.sessions.set(sessionToken, user);
  return { sessionToken, userId: user.id, email, expiresAt: '2100-01-01T00:00:00Z' };
}

function requestCode(state: FakeBackendState, { email }: ApiSchemas['CodeRequest']): ApiSchemas['CodeSent'] {
  state.codes.set(email, {
    code: createRandomDigits(6),
    expiresAt: Date.now() + CODE_LIFETIME_SECONDS * 1000,
    wrongCodeCount: 0,
  });
  return { expiresInSeconds: CODE_LIFETIME_SECONDS, resendAfterSeconds: 30 };
}

function verifyCode(
  state: FakeBackendState,
  { email, code }: ApiSchemas['VerifyRequest'],
): ApiSchemas['Session'] {
  const issued = state.codes.get(email);
  if (!issued || issued.expiresAt < Date.now() || issued.wrongCodeCount >= MAX_WRONG_CODE_COUNT) {
    throw new FakeRefusal(400, 'codeExpired', 'That code no longer works. Ask for a new one.');
  }
  if (issued.code !== code) {
    issued.wrongCodeCount++;
    throw new FakeRefusal(400, 'codeInvalid', 'That code is not right. Check the email and try again.');
  }
  state.codes.delete(email);
  return createSession(state, email);
}

function attachAccount(source: ApiSchemas['Source'], username: string): ApiSchemas['Source'] {
  const account = { id: `account-${username}`, username };
  return Object.assign(source, { status: 'connected', account, tokenRef: `ref-${createRandomDigits(16)}` });
}

function connectSource(
  source: ApiSchemas['Source'],
  body: ApiSchemas['OAuthConnectRequest'] | ApiSchemas['PasswordConnectRequest'],
): ApiSchemas['AuthorizationRequired'] | ApiSchemas['SourceConnected'] {
  if (body.method === 'oauth') {
    // There is no consent page: the URL is the one that an approval ends on.
    return {
      result: 'authorizationRequired',
      authorizationUrl: `${body.returnUrl}?code=${createRandomDigits(8)}`,
    };
  }
  if (body.password !== FAKE_PASSWORD) {
    throw new FakeRefusal(403, 'credentialsRefused', 'The username or password is not right.');
  }
  return { result: 'connected', source: attachAccount(source, body.username) };
}

function searchCaches(
  caches: ApiSchemas['Cache'][],
  { bbox = '', cursor = '0' }: FakeRequest['parameters'],
): ApiSchemas['CachePage'] {
  const [west = 0, south = 0, east = 0, north = 0] = bbox.split(',').map(Number);
  const matches = caches.filter(({ lat, lon }) => {
    if (lat === null || lon === null || lat < south || lat > north) return false;
    return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  });
  const endIndex = Number(cursor) + PAGE_SIZE;
  const isLastPage = endIndex >= matches.length;
  return {
    caches: matches.slice(Number(cursor), endIndex),
    failedCodes: [],
    nextCursor: isLastPage ? null : String(endIndex),
    progress: isLastPage ? 1 : endIndex / matches.length,
    truncated: false,
  };
}

function getCachesByCode(caches: ApiSchemas['Cache'][], codes: string[]): ApiSchemas['CacheBatch'] {
  if (codes.length > CODE_BATCH_SIZE) {
    throw new FakeRefusal(
      422,
      'invalidRequest',
      `codes must hold 1..${CODE_BATCH_SIZE} codes, got ${codes.length}`,
    );
  }
  const matches = caches.filter(({ code }) => codes.includes(code));
  const missingCodes = codes.filter((code) => !matches.some((cache) => cache.code === code));
  return { caches: matches, failedCodes: [], missingCodes };
}

function assertConnected({ status }: ApiSchemas['Source']): void {
  if (status === 'notConnected') {
    throw new FakeRefusal(
      401,
      'sourceNotConnected',
      'This service is not connected. Connect it in Accounts.',
    );
  }
  if (status === 'error') {
    throw new FakeRefusal(401, 'sourceRevoked', 'The service ended this connection. Connect it again.');
  }
}

function serializeLogContent({
  cacheCode,
  type,
  loggedAt,
  text,
  favourite,
}: ApiSchemas['LogRequest']): string {
  return JSON.stringify([cacheCode, type, loggedAt, text, favourite]);
}

/** A posted log gets its receipt whichever account is connected by now. */
function submitLog(
  state: FakeBackendState,
  user: FakeUser,
  source: ApiSchemas['Source'],
  log: ApiSchemas['LogRequest'],
): ApiSchemas['LogReceipt'] {
  const postedLog = user.submissions.get(log.id) ?? log;
  if (postedLog === log) {
    assertConnected(source);
    if (log.accountId !== source.account?.id) {
      throw new FakeRefusal(
        409,
        'accountMismatch',
        'This log was written for another account at this service.',
      );
    }
    user.submissions.set(log.id, log);
    state.postedLogs.push(log);
  }
  return {
    id: log.id,
    remoteId: `GL${state.postedLogs.indexOf(postedLog) + 1}`,
    matchesRequest: serializeLogContent(postedLog) === serializeLogContent(log),
  };
}

function handleSourceRequest(state: FakeBackendState, user: FakeUser, request: FakeRequest): unknown {
  const { method, parameters, body } = request;
  const [, , kind, ...subpath] = request.path.split('/');
  const source = user.sources.find((item) => item.kind === kind && item.site === (parameters.site ?? null));
  if (!source) throw new FakeRefusal(404, 'notFound', 'No route has this path.');

  const route = `${method} /${subpath.join('/')}`;
  if (route === 'POST /connect') return connectSource(source, body as ApiSchemas['OAuthConnectRequest']);
  if (route === 'POST /connect/complete') return attachAccount(source, state.upstreamUsername);
  if (route === 'DELETE /')
    return void Object.assign(source, { status: 'notConnected', account: null, tokenRef: null });
  if (route === 'POST /logs') return submitLog(state, user, source, body as ApiSchemas['LogRequest']);

  assertConnected(source);
  const caches = state.caches[source.id] ?? [];
  if (route === 'GET /caches') return searchCaches(caches, parameters);
  if (route === 'GET /caches/by-code') return getCachesByCode(caches, parameters.codes?.split(',') ?? []);
  throw new FakeRefusal(404, 'notFound', 'No route has this path.');
}

/** Returns the response body, or undefined for status 204. Throws FakeRefusal. */
export function handleRequest(state: FakeBackendState, request: FakeRequest): unknown {
  const route = `${request.method} ${request.path}`;
  if (route === 'POST /auth/code') return requestCode(state, request.body as ApiSchemas['CodeRequest']);
  if (route === 'POST /auth/verify') return verifyCode(state, request.body as ApiSchemas['VerifyRequest']);

  const { sessionToken = '' } = request;
  const user = state.sessions.get(sessionToken);
  if (!user || state.users.get(user.email) !== user) {
    throw new FakeRefusal(401, 'sessionExpired', 'You are signed out. Sign in again.');
  }
  if (route === 'DELETE /auth/session') return void state.sessions.delete(sessionToken);
  if (route === 'DELETE /auth/account') return void state.users.delete(user.email);
  if (route === 'GET /sources') return user.sources;
  return handleSourceRequest(state, user, request);
}
