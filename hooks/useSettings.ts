import { useSuspenseQuery, type UseSuspenseQueryOptions } from '@tanstack/react-query';

import type { Services } from '../services/startServices';
import type { Settings } from '../types/settings';
import { useServiceMutation } from './useServiceMutation';
import { useServices } from './useServices';

export function getSettingsQueryOptions(services: Services): UseSuspenseQueryOptions<Settings> {
  return {
    queryKey: ['settings'],
    queryFn: () => services.settings.get(),
    meta: { topics: ['settings'] },
    gcTime: Infinity,
  };
}

/** The settings are fetched before the first screen mounts, so this never suspends. */
export function useSettings(): Settings {
  return useSuspenseQuery(getSettingsQueryOptions(useServices())).data;
}

export function useUpdateSettings(): (values: Partial<Settings>) => void {
  return useServiceMutation((services, values: Partial<Settings>) => services.settings.update(values)).mutate;
}
