import type { AuthenticationBrowser, ExternalApps, SecureStorage } from '../../platform/device';

const POPUP_POLL_INTERVAL_MS = 300;

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

/** A popup that ends on public/connect.html, which reports its own URL. */
export const popupAuthenticationBrowser: AuthenticationBrowser = {
  returnUrl: `${location.origin}/connect.html`,
  openSession: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, 'findline-connect', 'width=420,height=640');
      const channel = new BroadcastChannel('findline-connect');
      const timer = setInterval(() => popup?.closed !== false && endSession(null), POPUP_POLL_INTERVAL_MS);
      channel.onmessage = (event: MessageEvent<string>) => endSession(event.data);

      function endSession(resultUrl: string | null): void {
        clearInterval(timer);
        channel.close();
        popup?.close();
        resolve(resultUrl);
      }
    }),
};

/** A browser has none of the phone's apps, so each hand-off is shown in an alert. */
export const browserExternalApps: ExternalApps = {
  operatingSystem: 'android',
  async openUrl(url) {
    window.alert(`The phone would open ${url}`);
    return true;
  },
  openSystemSettings: async () => window.alert('The phone would open its settings.'),
  shareText: async (text) => window.alert(`The phone would share:\n${text}`),
};
