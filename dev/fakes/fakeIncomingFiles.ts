import type { IncomingFiles } from '../../platform/incomingFiles';

export interface FakeIncomingFiles extends IncomingFiles {
  /** Hands url to the app. Before the app has subscribed, url is the one that launches it. */
  openUrl(url: string): void;
  releasedUrls: string[];
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const listeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  const releasedUrls: string[] = [];
  return {
    releasedUrls,
    openUrl(url) {
      if (listeners.size === 0) launchUrls.push(url);
      listeners.forEach((listener) => listener(url));
    },
    subscribe(listener) {
      listeners.add(listener);
      launchUrls.splice(0).forEach((url) => listener(url));
      return () => listeners.delete(listener);
    },
    release: async (url) => void releasedUrls.push(url),
  };
}
