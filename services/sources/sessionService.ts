import type { ApiSchemas } from '../../types/api';
import { createBackendClient } from '../backend/backendClient';
import { BackendError } from '../backend/BackendError';
import { reportError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { callAuthorized } from './authorizedCall';
import { readSession, writeSession } from './sessionStorage';
import type { SourceService } from './sourceService';
import { deleteSources } from './sourceStore';

export interface Session {
  email: string;
  isExpired: boolean;
}

export interface SessionService {
  /** False in a build that has no server address. */
  hasServer: boolean;
  get(): Promise<Session | null>;
  requestCode(email: string): Promise<ApiSchemas['CodeSent']>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. Pending logs stay pending. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSessionService(context: ServiceContext, sourceService: SourceService): SessionService {
  const { backend, secureStorage } = context.platform;

  async function clearSession(): Promise<void> {
    await writeSession(secureStorage, null);
    await deleteSources(context);
    context.changes.publish('session');
  }

  return {
    hasServer: backend !== null,

    async get() {
      const session = await readSession(secureStorage);
      return session && { email: session.email, isExpired: session.token === null };
    },

    requestCode: (email) => createBackendClient(backend, null).requestCode({ email }),

    async signIn(email, code) {
      const session = await createBackendClient(backend, null).verifyCode({ email, code });
      const previousSession = await readSession(secureStorage);
      if (previousSession?.userId !== session.userId) await deleteSources(context);
      await writeSession(secureStorage, {
        userId: session.userId,
        email: session.email,
        token: session.sessionToken,
      });
      // The code is used up, so the sign-in stands even if this request fails. Accounts repeats it.
      await sourceService.refresh().catch((error: unknown) => {
        if (!(error instanceof BackendError)) throw error;
      });
      context.changes.publish('session');
    },

    async signOut() {
      const session = await readSession(secureStorage);
      await clearSession();
      // Not awaited: with no signal, the deleted token is left to expire on the server.
      if (session?.token) createBackendClient(backend, session.token).signOut().catch(reportError);
    },

    async deleteAccount() {
      await callAuthorized(context, {}, (client) => client.deleteAccount());
      await clearSession();
    },
  };
}
