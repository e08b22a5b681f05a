import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppContext } from '../../contexts/AppContext';
import { NewerDatabaseError } from '../../database/migrate';
import { useStartup } from '../../hooks/useStartup';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { Services } from '../../services/startServices';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

interface ServicesProviderProps {
  platform: PlatformAdapters;
  onReady?: (services: Services) => void;
  children: ReactNode;
}

/** Renders children once the database is open, and the reason when it cannot be opened. */
export function ServicesProvider({ platform, onReady, children }: ServicesProviderProps): ReactElement {
  const { t } = useTranslation();
  const { state, retry } = useStartup(platform);
  const context = useMemo(
    () => (state.status === 'ready' ? { services: state.services, platform } : null),
    [state, platform],
  );

  useEffect(() => {
    if (state.status !== 'starting') SplashScreen.hide();
    if (state.status === 'ready') onReady?.(state.services);
  }, [state, onReady]);

  if (state.status === 'starting') return <LoadingState />;
  if (state.status === 'failed') {
    const message = t(
      state.error instanceof NewerDatabaseError ? 'common.startup.newerVersion' : 'common.startup.message',
    );
    return <ErrorState title={t('common.startup.title')} message={message} onRetry={retry} />;
  }
  return (
    <AppContext value={context}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}
