import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../config/backend';
import type { Source } from '../../database/schema/sources';
import { t } from '../../locales/i18n';
import type { ServiceAdapters } from '../../platform/PlatformAdapters';
import type { ApiSchemas } from '../../types/api';
import type { BoundingBox } from '../../types/geo';
import { UserFacingError } from '../errors';
import { convertAxiosError, createUnreachableError } from './BackendError';

type SourceAddress = Pick<Source, 'kind' | 'siteUrlKey'>;
type ConnectRequest = ApiSchemas['OAuthConnectRequest'] | ApiSchemas['PasswordConnectRequest'];

export type BackendClient = ReturnType<typeof createBackendClient>;

/** One function a route. Each rejects with a BackendError. */
export function createBackendClient(
  backend: ServiceAdapters['backend'],
  sessionToken: string | null,
  signal?: AbortSignal,
) {
  const http = createAxios({
    ...backend,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` },
    signal,
  });

  async function sendRequest<T = void>(config: AxiosRequestConfig): Promise<T> {
    if (!backend) throw new UserFacingError(t('accounts.noServer.title'));
    const response = await http.request<T>(config).catch((error: unknown) => {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    });
    // A captive portal answers any request with status 200 and HTML.
    if (response.status !== 204 && typeof response.data !== 'object') throw createUnreachableError();
    return response.data;
  }

  function sendSourceRequest<T = void>(source: SourceAddress, config: AxiosRequestConfig): Promise<T> {
    return sendRequest<T>({
      ...config,
      url: `/sources/${source.kind}${config.url ?? ''}`,
      params: { ...config.params, site: source.siteUrlKey ?? undefined },
    });
  }

  return {
    requestCode: (data: ApiSchemas['CodeRequest']) =>
      sendRequest<ApiSchemas['CodeSent']>({ method: 'post', url: '/auth/code', data }),
    verifyCode: (data: ApiSchemas['VerifyRequest']) =>
      sendRequest<ApiSchemas['Session']>({ method: 'post', url: '/auth/verify', data }),
    signOut: () => sendRequest({ method: 'delete', url: '/auth/session' }),
    deleteAccount: () => sendRequest({ method: 'delete', url: '/auth/account' }),
    listSources: () => sendRequest<ApiSchemas['Source'][]>({ url: '/sources' }),
    connectSource: (source: SourceAddress, data: ConnectRequest) =>
      sendSourceRequest<ApiSchemas['AuthorizationRequired'] | ApiSchemas['SourceConnected']>(source, {
        method: 'post',
        url: '/connect',
        data,
      }),
    completeConnection: (source: SourceAddress, data: ApiSchemas['CompleteConnectionRequest']) =>
      sendSourceRequest<ApiSchemas['Source']>(source, { method: 'post', url: '/connect/complete', data }),
    disconnectSource: (source: SourceAddress) => sendSourceRequest(source, { method: 'delete' }),
    searchCaches: (source: SourceAddress, { west, south, east, north }: BoundingBox, cursor: string | null) =>
      sendSourceRequest<ApiSchemas['CachePage']>(source, {
        url: '/caches',
        params: { bbox: [west, south, east, north].join(','), cursor: cursor ?? undefined },
      }),
    getCachesByCode: (source: SourceAddress, codes: string[]) =>
      sendSourceRequest<ApiSchemas['CacheBatch']>(source, {
        url: '/caches/by-code',
        params: { codes: codes.join(',') },
      }),
    async submitLog(source: SourceAddress, data: ApiSchemas['LogRequest']) {
      const config = { method: 'post', url: '/logs', data };
      const receipt = await sendSourceRequest<ApiSchemas['LogReceipt'] | null>(source, config);
      // A proxy's empty success would otherwise mark a log as sent that nobody posted.
      if (!receipt?.remoteId) throw createUnreachableError();
      return receipt;
    },
  };
}
