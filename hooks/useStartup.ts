import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { connectFilterStore } from '../contexts/connectFilterStore';
import { createQueryClient } from '../contexts/queryClient';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { reportError } from '../services/errors';
import { type Services, startServices } from '../services/startServices';
import { getSettingsQueryOptions } from './useSettings';

export type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; services: Services; queryClient: QueryClient; stop(): Promise<void> };

async function connectStores(services: Services): Promise<StartupState> {
  const queryClient = createQueryClient(services.context.changes);
  await queryClient.fetchQuery(getSettingsQueryOptions(services));
  const disconnectFilterStore = await connectFilterStore(services);
  async function stop(): Promise<void> {
    disconnectFilterStore();
    await services.stop();
  }
  return { status: 'ready', services, queryClient, stop };
}

async function startApp(platform: PlatformAdapters): Promise<StartupState> {
  let services: Services | undefined;
  try {
    await MaterialIcons.loadFont();
    services = await startServices(platform);
    return await connectStores(services);
  } catch (error) {
    reportError(error);
    await services?.stop();
    return { status: 'failed', error };
  }
}

/** Starts the services on mount and on retry, and stops them on unmount. */
export function useStartup(platform: PlatformAdapters): { state: StartupState; retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const startup = startApp(platform);
    void startup.then(setState);
    return () => void startup.then((result) => (result.status === 'ready' ? result.stop() : undefined));
  }, [platform, attemptCount]);

  function retry(): void {
    setState({ status: 'starting' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retry };
}
