import type { SecureStorage } from '../../platform/device';

const SESSION_KEY = 'session';

export interface StoredSession {
  userId: string;
  email: string;
  /** null after the server rejected it. */
  token: string | null;
}

export async function readSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function writeSession(secureStorage: SecureStorage, session: StoredSession | null): Promise<void> {
  return session === null
    ? secureStorage.deleteItem(SESSION_KEY)
    : secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
