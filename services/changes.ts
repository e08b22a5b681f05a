import type { Unsubscribe } from '../platform/device';

export const CHANGE_TOPICS = [
  'waypoints',
  'lists',
  'savedFilters',
  'variables',
  'notes',
  'logs',
  'logTemplates',
  'target',
  'files',
  'overlays',
  'offlineMaps',
  'jobs',
  'session',
  'sources',
  'settings',
  'remoteApi',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

type ChangeListener = (topics: readonly ChangeTopic[]) => void;

/** A write publishes the topics that it changed, and the queries that depend on them run again. */
export interface Changes {
  publish(...topics: ChangeTopic[]): void;
  subscribe(listener: ChangeListener): Unsubscribe;
}

export function createChanges(): Changes {
  const listeners = new Set<ChangeListener>();
  return {
    publish: (...topics) => listeners.forEach((listener) => listener(topics)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
