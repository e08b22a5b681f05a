/** In display order. The members of `found` are the waypoints whose found flag is set. */
export const SYSTEM_LIST_IDS = ['found', 'highlighted', 'ignored', 'inProgress'] as const;
export type SystemListId = (typeof SYSTEM_LIST_IDS)[number];

export function isSystemListId(listId: string): listId is SystemListId {
  return SYSTEM_LIST_IDS.some((systemListId) => systemListId === listId);
}

export interface NamedList {
  id: string;
  /** For a system list, in the user's language. */
  name: string;
}

export interface ListSummary extends NamedList {
  system: boolean;
  /** Excludes ignored caches, except in the Ignored list. */
  waypointCount: number;
  foundCount: number;
}
