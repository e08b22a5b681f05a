import type { UseQueryResult } from '@tanstack/react-query';

import type { LogEntry } from '../../services/logs/logQueries';
import type { LogGroup, LogStatus } from '../../types/log';
import { useServiceQuery } from '../useServiceQuery';

/** Deleting a waypoint deletes its logs. */
const LOG_TOPICS = ['logs', 'waypoints'] as const;

export interface LogListing {
  group: LogGroup;
  entries: LogEntry[];
  draftIds: string[];
  sendingLogId: string | null;
  nextAttemptTime: Date | null;
}

export function useLogListing(group: LogGroup, limit: number): UseQueryResult<LogListing> {
  return useServiceQuery({
    key: ['logListing', group, limit],
    topics: [...LOG_TOPICS, 'sources'],
    keepsPreviousData: true,
    load: async ({ logs }) => ({
      group,
      entries: await logs.list(group, limit),
      draftIds: group === 'local' ? await logs.listDraftIds() : [],
      sendingLogId: logs.getSendingLogId(),
      nextAttemptTime: await logs.getNextAttemptTime(),
    }),
  });
}

export function useLogCounts(): Record<LogStatus, number> | undefined {
  return useServiceQuery({ key: ['logCounts'], topics: LOG_TOPICS, load: ({ logs }) => logs.countByStatus() })
    .data;
}

export function useLogEntries(logIds: string[]): UseQueryResult<LogEntry[]> {
  return useServiceQuery({
    key: ['logEntries', logIds],
    topics: [...LOG_TOPICS, 'sources'],
    load: ({ logs }) => logs.listByIds(logIds),
  });
}
