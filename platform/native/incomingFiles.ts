import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';

import type { IncomingFiles } from '../incomingFiles';

const FILE_URL_PATTERN = /^(content|file):\/\//i;

export function createNativeIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      function handleUrl(url: string | null): void {
        if (url === null || !FILE_URL_PATTERN.test(url)) return;
        // expo-linking keeps the latest URL, and the next subscriber would import the file again.
        Linking.clearInitialURL();
        listener(url);
      }
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      handleUrl(Linking.getLinkingURL());
      return () => subscription.remove();
    },

    async release(url) {
      if (!url.startsWith('file:')) return;
      // iOS copies each file to Documents/Inbox, and renames it when an earlier copy is still there.
      const inboxFile = new File(Paths.document, 'Inbox', Paths.basename(url));
      if (inboxFile.exists) inboxFile.delete();
    },
  };
}
