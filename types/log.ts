export const LOG_TYPES = ['found', 'didNotFind', 'note'] as const;
export type LogType = (typeof LOG_TYPES)[number];

export const LOG_STATUSES = ['local', 'pending', 'sent', 'failed'] as const;
export type LogStatus = (typeof LOG_STATUSES)[number];

/** The characters of the waypoints.recentLogs column. */
export const RECENT_LOG_CHARACTERS = { found: 'F', didNotFind: 'D', note: 'N' } as const;
export const RECENT_LOG_COUNT = 5;

export interface LogFormValues {
  type: LogType;
  /** Milliseconds since the epoch. */
  timestamp: number;
  utcOffsetMinutes: number;
  text: string;
  favourite: boolean;
  password: string;
}

/** The tabs of the Logs screen. */
export const LOG_GROUPS = ['toSend', 'sent', 'local'] as const;
export type LogGroup = (typeof LOG_GROUPS)[number];

export const LOG_GROUP_STATUSES: Record<LogGroup, LogStatus[]> = {
  toSend: ['pending', 'failed'],
  sent: ['sent'],
  local: ['local'],
};
