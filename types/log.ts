export const LOG_TYPES = ['found', 'didNotFind', 'note'] as const;
export type LogType = (typeof LOG_TYPES)[number];

export const LOG_STATUSES = ['local', 'pending', 'sent', 'failed'] as const;
export type LogStatus = (typeof LOG_STATUSES)[number];

/** The characters of the waypoints.recentLogs column. */
export const RECENT_LOG_CHARACTERS = { found: 'F', didNotFind: 'D', note: 'N' } as const;
export const RECENT_LOG_COUNT = 5;
