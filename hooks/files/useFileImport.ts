import { useCallback } from 'react';

import { useAppNavigation } from '../useAppNavigation';
import { useServiceMutation } from '../useServiceMutation';

interface ImportOptions {
  /** The list that the imported caches are added to. */
  listId?: string;
}

/** Returns a function that opens the system's picker, imports the picked files and opens Info. */
export function useFileImport(): (options?: ImportOptions) => void {
  const navigation = useAppNavigation();
  const { mutate } = useServiceMutation(async (services, options: ImportOptions) => {
    const files = await services.context.platform.files.pickFiles({ multiple: true });
    if (files.length === 0) return;
    navigation.open('Info');
    await services.imports.importExternalFiles(files, options);
  });
  return useCallback((options = {}) => mutate(options), [mutate]);
}
