import { Mutex } from 'async-mutex';

import type { ServiceContext } from '../ServiceContext';

const TOKEN_KEY = 'remoteApi.token';

export interface AccessTokenStore {
  /** Creates the token on first use. */
  getToken(): Promise<string>;
  /** The previous token is refused from the next request on. */
  replaceToken(): Promise<void>;
}

export function createAccessTokenStore({ platform, changes }: ServiceContext): AccessTokenStore {
  const mutex = new Mutex();

  async function storeNewToken(): Promise<string> {
    // A version 4 UUID holds 122 bits from the system's secure random generator.
    const token = platform.createUuid().replaceAll('-', '').toUpperCase();
    await platform.secureStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  return {
    getToken: () =>
      mutex.runExclusive(async () => (await platform.secureStorage.getItem(TOKEN_KEY)) ?? storeNewToken()),

    async replaceToken() {
      await mutex.runExclusive(storeNewToken);
      changes.publish('remoteApi');
    },
  };
}

/** Compares every character, so that the response time does not reveal a matching prefix. */
export function hasBearerToken(authorization: string | null, token: string): boolean {
  const presentedToken = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  let difference = presentedToken.length ^ token.length;
  for (let index = 0; index < token.length; index++) {
    difference |= presentedToken.charCodeAt(index) ^ token.charCodeAt(index);
  }
  return difference === 0;
}
