import type { UseQueryResult } from '@tanstack/react-query';

import type { LogEntry } from '../../services/logs/logQueries';
import type { LogService } from '../../services/logs/logService';
import { LOG_TYPES, type LogGroup, type LogStatus, type LogType } from '../../types/log';
import { useServiceQuery } from '../useServiceQuery';

/** Deleting a waypoint deletes its logs. */
const LOG_TOPICS = ['logs', 'waypoints'] as const;

export interface LogListing {
  group: LogGroup;
  entries: LogEntry[];
  /** The drafts with no text, of one type, because a text for finds does not suit the others. */
  drafts: { type: LogType; logIds: string[] } | null;
  sendingLogId: string | null;
  nextAttemptTime: Date | null;
}

async function findDrafts(logs: LogService): Promise<LogListing['drafts']> {
  for (const type of LOG_TYPES) {
    const logIds = await logs.listDraftIds(type);
    if (logIds.length > 0) return { type, logIds };
  }
  return null;
}

export function useLogListing(group: LogGroup, limit: number): UseQueryResult<LogListing> {
  return useServiceQuery({
    key: ['logListing', group, limit],
    topics: [...LOG_TOPICS, 'sources'],
    keepsPreviousData: true,
    load: async ({ logs }) => ({
      group,
      entries: await logs.list(group, limit),
      drafts: group === 'local' ? await findDrafts(logs) : null,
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
