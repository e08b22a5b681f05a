import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthenticationBrowser } from '../device';

/** The scheme is declared in app.config.ts, and the server accepts this URL by default. */
const RETURN_URL = 'findline://connect';

export const nativeAuthenticationBrowser: AuthenticationBrowser = {
  returnUrl: RETURN_URL,
  async openSession(url) {
    const result = await openAuthSessionAsync(url, RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
