/** In display order. */
export const SYSTEM_LIST_IDS = ['found', 'highlighted', 'ignored', 'inProgress'] as const;
export type SystemListId = (typeof SYSTEM_LIST_IDS)[number];

/** The members of these lists are the waypoints whose flag of the same name is set. */
export const FLAG_LIST_IDS = ['found', 'ignored'] as const;
export type FlagListId = (typeof FLAG_LIST_IDS)[number];

export function isFlagListId(listId: string): listId is FlagListId {
  return FLAG_LIST_IDS.some((flagListId) => flagListId === listId);
}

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
