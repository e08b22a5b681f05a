import { useEffect } from 'react';

import { navigationRef } from '../../contexts/navigationRef';
import { toIncomingFile } from '../../services/files/incomingFile';
import { useServiceMutation } from '../useServiceMutation';
import { usePlatform } from '../useServices';

/** Imports each file that another app opens with Findline, and opens Info above the current screen. */
export function useIncomingFiles(): void {
  const { incomingFiles } = usePlatform();
  const { mutate } = useServiceMutation(async (services, url: string) => {
    try {
      await services.imports.importExternalFiles([toIncomingFile(url, new Date())]);
    } finally {
      await incomingFiles.release(url);
    }
    // Returning to an Info screen lower in the stack would close a form that is being filled in.
    navigationRef.navigate('Info');
  });
  useEffect(() => incomingFiles.subscribe((url) => mutate(url)), [incomingFiles, mutate]);
}
