import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { SOURCE_NAMES } from '../../config/sourceNames';
import type { Log } from '../../database/schema/logs';
import type { Waypoint } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import { getWallClockDate, type LogTime } from '../../utils/logTime';

export function formatLogDay(time: LogTime): string {
  const date = getWallClockDate(time);
  if (isToday(date)) return t('common.today');
  if (isYesterday(date)) return t('common.yesterday');
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy');
}

export function formatLogClock(time: LogTime): string {
  return format(getWallClockDate(time), 'HH:mm');
}

export function formatLogTime(time: LogTime): string {
  return t('logs.dayAndTime', { day: formatLogDay(time), time: formatLogClock(time) });
}

export function getSourceName({ sourceId }: Pick<Waypoint, 'sourceId'>): string | null {
  return sourceId && SOURCE_NAMES[sourceId];
}

export function describeWaiting(log: Pick<Log, 'accountName'>, waypoint: Waypoint): string {
  return t('logs.notices.waitingForAccount', { account: log.accountName, source: getSourceName(waypoint) });
}

/** Keeps what the user has typed. */
export function appendParagraph(text: string, paragraph: string): string {
  return text.trim() === '' ? paragraph : `${text.trimEnd()}\n\n${paragraph}`;
}
