import { AxiosError } from 'axios';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';

import { DEFAULT_RETRY_AFTER_MS, MAX_RETRY_AFTER_MS } from '../../config/backend';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import { UserFacingError } from '../errors';

/** `unreachable` also covers a response that is not the server's, such as a captive portal's page. */
export type BackendErrorKind =
  'unreachable' | 'timeout' | 'serverError' | 'rateLimited' | 'unauthorized' | 'refused';

/** It does not keep the axios error, whose config holds the bearer token and any password. */
export class BackendError extends UserFacingError {
  override name = 'BackendError';

  constructor(
    readonly kind: BackendErrorKind,
    message: string,
    readonly code: ApiSchemas['ErrorCode'] | null = null,
    readonly retryAfterMs: number = DEFAULT_RETRY_AFTER_MS,
  ) {
    super(message);
  }
}

export function isBackendError(error: unknown, kind: BackendErrorKind): error is BackendError {
  return error instanceof BackendError && error.kind === kind;
}

export function createUnreachableError(): BackendError {
  return new BackendError('unreachable', t('accounts.errors.unreachable'));
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** header is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number {
  const text = String(header);
  const delayMs = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - Date.now();
  return Number.isNaN(delayMs)
    ? DEFAULT_RETRY_AFTER_MS
    : Math.min(Math.max(delayMs, 1000), MAX_RETRY_AFTER_MS);
}

export function convertAxiosError({ code: axiosCode, response }: AxiosError): BackendError {
  if (axiosCode === AxiosError.ETIMEDOUT) return new BackendError('timeout', t('accounts.errors.timeout'));
  if (!response) return createUnreachableError();

  const body = errorBodySchema.safeParse(response.data).data;
  const code = (body?.code ?? null) as BackendError['code'];
  const message = body?.message ?? t('accounts.errors.serverError', { status: response.status });
  if (response.status === 429) {
    const retryAfterMs = parseRetryAfterMs(response.headers['retry-after']);
    const delay = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
    return new BackendError('rateLimited', t('accounts.errors.rateLimited', { delay }), code, retryAfterMs);
  }
  if (response.status >= 500) return new BackendError('serverError', message, code);
  if (!body) return createUnreachableError();
  return new BackendError(response.status === 401 ? 'unauthorized' : 'refused', message, code);
}
