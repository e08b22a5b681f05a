import type { ImportedLog } from '../../../types/importedWaypoint';
import { RECENT_LOG_CHARACTERS, RECENT_LOG_COUNT } from '../../../types/log';
import type { LogRow } from './storedRecords';

type GetKey = (log: ImportedLog) => string | null;

/** Live ids differ from GPX ids, so a log that no id matches is matched by author, day and type. */
const MATCH_KEYS: GetKey[] = [
  (log) => log.remoteId,
  (log) => `${log.author}\n${log.date}\n${log.type}\n${log.text}`,
  (log) => `${log.author}\n${log.date}\n${log.type}`,
];

/** Pairs logs one to one, so that two notes by one author on one day stay two. */
function matchLogs(storedLogs: LogRow[], importedLogs: ImportedLog[]): Map<LogRow, ImportedLog> {
  const matches = new Map<LogRow, ImportedLog>();
  let unmatchedLogs = importedLogs;
  for (const getKey of MATCH_KEYS) {
    if (unmatchedLogs.length === 0 || matches.size === storedLogs.length) break;
    const candidatesByKey = new Map<string | null, LogRow[]>();
    for (const log of storedLogs.filter((storedLog) => !matches.has(storedLog))) {
      const key = getKey(log);
      const candidates = candidatesByKey.get(key);
      if (candidates) candidates.push(log);
      else if (key !== null) candidatesByKey.set(key, [log]);
    }
    unmatchedLogs = unmatchedLogs.filter((log) => {
      const storedLog = candidatesByKey.get(getKey(log))?.shift();
      if (storedLog) matches.set(storedLog, log);
      return !storedLog;
    });
  }
  return matches;
}

function updateLog(stored: LogRow, imported: ImportedLog, isCurrent: boolean): LogRow {
  const [preferred, other] = isCurrent ? [imported, stored] : [stored, imported];
  const { type, rawType } = preferred.rawType ? preferred : other;
  return {
    ...stored,
    remoteId: stored.remoteId ?? imported.remoteId,
    type,
    rawType,
    date: preferred.date ?? other.date,
    author: preferred.author || other.author,
    text: preferred.text || other.text,
  };
}

/** Returns storedLogs, updated and in the same order, followed by the new logs. */
export function mergeLogs(
  waypointId: string,
  storedLogs: LogRow[],
  importedLogs: ImportedLog[],
  isCurrent: boolean,
): LogRow[] {
  const matches = matchLogs(storedLogs, importedLogs);
  const matchedLogs = new Set(matches.values());
  const logs = storedLogs.map((log) => {
    const importedLog = matches.get(log);
    return importedLog ? updateLog(log, importedLog, isCurrent) : log;
  });
  for (const log of importedLogs) {
    if (matchedLogs.has(log)) continue;
    const { remoteId, type, rawType, date, author, text } = log;
    logs.push({ id: null, waypointId, remoteId, type, rawType, date, author, text });
  }
  return logs;
}

/** Returns the value of waypoints.recentLogs. Logs of one day keep their order, which is newest first in a listing. */
export function formatRecentLogs(logs: LogRow[]): string {
  return [...logs]
    .sort((left, right) => (left.date === right.date ? 0 : (left.date ?? '') < (right.date ?? '') ? 1 : -1))
    .slice(0, RECENT_LOG_COUNT)
    .map((log) => RECENT_LOG_CHARACTERS[log.type])
    .join('');
}
