import { type ContextType, useContext } from 'react';

import { AppContext } from '../contexts/AppContext';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import type { Services } from '../services/startServices';

function useAppContext(): NonNullable<ContextType<typeof AppContext>> {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext is null: the component must be inside ServicesProvider');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function usePlatform(): PlatformAdapters {
  return useAppContext().platform;
}
