import { AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { AuthenticationBrowser } from '../platform/device';
import type { ApiSchemas } from '../types/api';
import { waitUnlessAborted } from '../utils/delay';
import {
  type FakeBackendState,
  FakeRefusal,
  type FakeRequest,
  handleRequest,
} from './fakes/fakeBackendRoutes';

export interface FakeBackendModes {
  /** The request takes effect at once, and the response arrives this much later. */
  delayMs: number;
  /** No request reaches the backend. */
  isOffline: boolean;
  /** Requests take effect, and their responses are lost. */
  dropsResponses: boolean;
  /** Returns the refusal of a request, or null to let it through. */
  refuse: (request: FakeRequest) => FakeRefusal | null;
}

export interface FakeBackend extends FakeBackendState {
  /** Assign to these to switch a mode. */
  modes: FakeBackendModes;
  /** Every request that the app made, including those that did not arrive. */
  requests: FakeRequest[];
  adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse>;
  /** Approves every OAuth connection. */
  authenticationBrowser: AuthenticationBrowser;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    parameters: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    sessionToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
  };
}

function createResponse(
  backend: FakeBackend,
  request: FakeRequest,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  try {
    const refusal = backend.modes.refuse(request);
    if (refusal) throw refusal;
    const body = handleRequest(backend, request);
    return { status: body ? 200 : 204, statusText: '', headers: {}, data: JSON.stringify(body), config };
  } catch (error) {
    if (!(error instanceof FakeRefusal)) throw error;
    const body: ApiSchemas['ErrorResponse'] = { code: error.code, message: error.message };
    const headers = { 'retry-after': error.retryAfterSeconds?.toString() };
    return { status: error.status, statusText: '', headers, data: JSON.stringify(body), config };
  }
}

/** An axios adapter implements the timeout and the abort signal itself. */
async function waitForResponse(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await waitUnlessAborted(Math.min(delayMs, timeoutMs), config.signal as AbortSignal | undefined);
  if (config.signal?.aborted) throw new CanceledError();
  if (delayMs > timeoutMs) throw new AxiosError(`timeout of ${timeoutMs} ms`, AxiosError.ETIMEDOUT, config);
}

/** The backend's calls in memory. Pass `{ adapter }` as `platform.backend`. */
export function createFakeBackend(): FakeBackend {
  const backend: FakeBackend = {
    codes: new Map(),
    users: new Map(),
    sessions: new Map(),
    caches: {},
    postedLogs: [],
    upstreamUsername: 'mossyboots',
    modes: { delayMs: 0, isOffline: false, dropsResponses: false, refuse: () => null },
    requests: [],
    authenticationBrowser: { returnUrl: 'findline://connect', openSession: async (url) => url },

    async adapter(config) {
      const { delayMs, isOffline, dropsResponses } = backend.modes;
      const request = parseRequest(config);
      backend.requests.push(request);
      const response = isOffline ? null : createResponse(backend, request, config);
      if (delayMs > 0) await waitForResponse(delayMs, config);

      if (!response || dropsResponses) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (response.status < 400) return response;
      throw new AxiosError(`status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  };
  return backend;
}
