import { t } from '../../locales/i18n';
import type { SourceId } from '../../types/source';
import { type BackendClient, createBackendClient } from '../backend/backendClient';
import { BackendError, isBackendError } from '../backend/BackendError';
import type { ServiceContext } from '../ServiceContext';
import { readSession, type StoredSession, writeSession } from './sessionStorage';
import { markSourcesInError } from './sourceStore';

interface CallOptions {
  /** The source that a 401 sets to error. */
  sourceId?: SourceId;
  signal?: AbortSignal;
  /** Defaults to the stored session. */
  session?: StoredSession;
}

/** False after a sign-out or a new sign-in, when a late response to session's request no longer applies. */
export async function isCurrentSession(
  context: ServiceContext,
  session: StoredSession | null,
): Promise<boolean> {
  return (await readSession(context.platform.secureStorage))?.token === session?.token;
}

/** Calls the backend with the session token, and records what a 401 says about the session or the source. */
export async function callAuthorized<T>(
  context: ServiceContext,
  options: CallOptions,
  call: (client: BackendClient) => Promise<T>,
): Promise<T> {
  const { backend, secureStorage } = context.platform;
  const session = options.session ?? (await readSession(secureStorage));
  if (!session?.token)
    throw new BackendError('unauthorized', t('accounts.errors.signedOut'), 'sessionExpired');
  try {
    return await call(createBackendClient(backend, session.token, options.signal));
  } catch (error) {
    if (isBackendError(error, 'unauthorized') && (await isCurrentSession(context, session))) {
      if (error.code === 'sessionExpired') {
        await writeSession(secureStorage, { ...session, token: null });
        await markSourcesInError(context);
        context.changes.publish('session');
      } else if (options.sourceId) {
        await markSourcesInError(context, options.sourceId);
      }
    }
    throw error;
  }
}
