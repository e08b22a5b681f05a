import { Mutex } from 'async-mutex';

import { SOURCE_NAMES } from '../../config/sourceNames';
import type { Source } from '../../database/schema/sources';
import { t } from '../../locales/i18n';
import type { ApiSchemas } from '../../types/api';
import type { SourceId } from '../../types/source';
import type { BackendClient } from '../backend/backendClient';
import { UserFacingError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { callAuthorized, isCurrentSession } from './authorizedCall';
import { readSession } from './sessionStorage';
import { findSource, listSources, markSourceDisconnected, storeSources } from './sourceStore';

export interface SourceService {
  /** Reads the stored sources. It is empty when nobody is signed in. */
  list(): Promise<Source[]>;
  refresh(signal?: AbortSignal): Promise<void>;
  connectInBrowser(sourceId: SourceId): Promise<'connected' | 'cancelled'>;
  connectWithPassword(sourceId: SourceId, credentials: { username: string; password: string }): Promise<void>;
  disconnect(sourceId: SourceId): Promise<void>;
}

export function createSourceService(context: ServiceContext): SourceService {
  const { authenticationBrowser, secureStorage } = context.platform;
  // Keeps a slow refresh from overwriting the result of a later connect or disconnect.
  const mutex = new Mutex();

  async function getSource(sourceId: SourceId): Promise<Source> {
    const source = await findSource(context.database, sourceId);
    if (!source) throw new UserFacingError(t('accounts.errors.signedOut'));
    return source;
  }

  function fetchAndStore(
    fetchSources: (client: BackendClient) => Promise<ApiSchemas['Source'][]>,
    signal?: AbortSignal,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      const session = await readSession(secureStorage);
      const apiSources = await callAuthorized(context, { signal }, fetchSources);
      if (await isCurrentSession(context, session)) await storeSources(context, apiSources);
    });
  }

  return {
    list: () => listSources(context.database),

    refresh: (signal) => fetchAndStore((client) => client.listSources(), signal),

    async connectInBrowser(sourceId) {
      const source = await getSource(sourceId);
      const start = await callAuthorized(context, {}, (client) =>
        client.connectSource(source, { method: 'oauth', returnUrl: authenticationBrowser.returnUrl }),
      );
      if (!('authorizationUrl' in start)) throw new Error(`${sourceId} returned no authorizationUrl`);

      const endUrl = await authenticationBrowser.openSession(start.authorizationUrl);
      if (endUrl === null) return 'cancelled';
      const { searchParams } = new URL(endUrl);
      const code = searchParams.get('code');
      if (code === null) {
        const reason = searchParams.get('error') === 'denied' ? 'denied' : 'authorizationExpired';
        throw new UserFacingError(t(`accounts.errors.${reason}`, { source: SOURCE_NAMES[sourceId] }));
      }
      await fetchAndStore(async (client) => [await client.completeConnection(source, { code })]);
      return 'connected';
    },

    async connectWithPassword(sourceId, credentials) {
      const source = await getSource(sourceId);
      await fetchAndStore(async (client) => {
        const response = await client.connectSource(source, { method: 'password', ...credentials });
        if (!('source' in response)) throw new Error(`${sourceId} returned no source for method password`);
        return [response.source];
      });
    },

    async disconnect(sourceId) {
      const source = await getSource(sourceId);
      await mutex.runExclusive(async () => {
        await callAuthorized(context, {}, (client) => client.disconnectSource(source));
        await markSourceDisconnected(context, sourceId);
      });
    },
  };
}
