/** In display order. The members of `found` are the waypoints whose found flag is set. */
export const SYSTEM_LIST_IDS = ['found', 'highlighted', 'ignored', 'inProgress'] as const;
export type SystemListId = (typeof SYSTEM_LIST_IDS)[number];
