import { t } from '../../locales/i18n';
import { REMOTE_API_CALLS, type RemoteApiCall } from '../../types/settings';
import { reportError, UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { readSettings } from '../settings/settingsService';
import { type AccessTokenStore, hasBearerToken } from './accessToken';
import { ApiError } from './apiError';
import type { HttpRequest } from './httpRequest';
import { formatStatus } from './httpResponse';
import type { RequestHandler } from './httpServer';
import { loadWaypointsByCode } from './loadWaypointsByCode';
import { retrieveQuery } from './queryRetrieval';

type CallHandler = (context: ServiceContext, query: URLSearchParams) => Promise<object>;

const CALL_HANDLERS: Record<RemoteApiCall, CallHandler> = {
  queryRetrieval: retrieveQuery,
  loadWaypointsByCode,
};

function findCall(request: HttpRequest): RemoteApiCall | undefined {
  return REMOTE_API_CALLS.find((call) => request.path === `/${call}`);
}

/** Holds none of the client's text, because a client may put its token anywhere in the URL. */
function getRequestTitle(request: HttpRequest | ApiError): string {
  if (request instanceof ApiError) return t('developer.requests.unreadable');
  return findCall(request) ? `${request.method} ${request.path}` : t('developer.requests.unknownCall');
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  reportError(error);
  return new ApiError('internalError', 'the app failed to answer the request');
}

export function createRequestHandler(context: ServiceContext, tokens: AccessTokenStore): RequestHandler {
  async function runCall(request: HttpRequest): Promise<object> {
    if (!hasBearerToken(request.authorization, await tokens.getToken())) {
      throw new ApiError(
        'unauthorized',
        'Authorization must be "Bearer" and the token from Settings > Developer',
      );
    }
    const call = findCall(request);
    if (!call) throw new ApiError('unknownCall', `path must be /${REMOTE_API_CALLS.join(' or /')}`);
    if (request.method !== 'GET') {
      throw new ApiError('methodNotAllowed', `method must be GET, got ${request.method}`);
    }
    if (!(await readSettings(context.database)).remoteApiAllowedCalls.includes(call)) {
      throw new ApiError('callDisabled', `${call} is switched off in Settings > Developer`);
    }
    return CALL_HANDLERS[call](context, request.query);
  }

  async function logRequest(title: string, error: ApiError | null, clientAddress: string): Promise<void> {
    const status = formatStatus(error?.status ?? 200);
    const outcome = t('developer.requests.outcome', { status, clientAddress });
    const { finished } = await context.jobRunner.enqueue({
      kind: 'request',
      title,
      async run(job) {
        if (error) throw new UserFacingError(outcome);
        await job.reportProgress({ summary: outcome });
      },
    });
    await finished;
  }

  return async (request, clientAddress) => {
    const result = request instanceof ApiError ? request : await runCall(request).catch(toApiError);
    const error = result instanceof ApiError ? result : null;
    // On a full disk the row cannot be written, but the request can still be answered.
    await logRequest(getRequestTitle(request), error, clientAddress).catch(reportError);
    return error
      ? { status: error.status, body: { code: error.code, message: error.message, ...error.details } }
      : { status: 200, body: result };
  };
}
