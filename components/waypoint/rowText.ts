import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Waypoint } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { Tone } from '../../style/colours';
import type { WaypointSort } from '../../types/filter';
import { RECENT_LOG_CHARACTERS } from '../../types/log';

export interface RowBadge {
  title: string;
  tone: Tone;
}

/** Counts the Did not find logs that are newer than the latest find. */
function countRecentDidNotFinds(recentLogs: string): number {
  const [sinceLatestFind = ''] = recentLogs.split(RECENT_LOG_CHARACTERS.found);
  return [...sinceLatestFind].filter((character) => character === RECENT_LOG_CHARACTERS.didNotFind).length;
}

export function describeWaypoint({ code, difficulty, terrain, size, kind, typeImage }: Waypoint): string {
  const ratings = difficulty && terrain ? t('waypoints.row.ratings', { difficulty, terrain }) : null;
  const sizeName = size && size !== 'unknown' ? t(`common.sizes.${size}`) : null;
  const details = kind === 'cache' ? [ratings, sizeName] : [t(`common.types.${typeImage}`)];
  return [code, ...details].filter(Boolean).join(' · ');
}

/** Returns the value that the list is sorted by, where the row does not show it anyway. */
function describeSortValue({ favouritePoints, hiddenDate }: Waypoint, sort?: WaypointSort): string | null {
  if (sort === 'favouritePoints' && favouritePoints !== null) {
    return t('waypoints.row.favourites', { count: favouritePoints });
  }
  return sort === 'hiddenDate' && hiddenDate ? format(parseISO(hiddenDate), 'd MMM yyyy') : null;
}

/** The most important first. */
export function getRowBadges(
  waypoint: Waypoint,
  listIds: readonly string[],
  sort?: WaypointSort,
): RowBadge[] {
  const { status, found, didNotFind, correctedLat, recentLogs } = waypoint;
  const didNotFindCount = found ? 0 : countRecentDidNotFinds(recentLogs);
  const candidates: [title: string | false | null, tone: Tone][] = [
    [describeSortValue(waypoint, sort), 'accent'],
    [status !== 'active' && t(`common.statuses.${status}`), status === 'archived' ? 'danger' : 'neutral'],
    [found && t('common.systemLists.found'), 'warning'],
    [didNotFind && !found && t('waypoints.row.didNotFind'), 'danger'],
    [didNotFindCount > 0 && t('waypoints.row.recentDidNotFinds', { count: didNotFindCount }), 'danger'],
    [correctedLat !== null && t('waypoints.row.solved'), 'success'],
    [listIds.includes('inProgress') && t('common.systemLists.inProgress'), 'primary'],
  ];
  return candidates.flatMap(([title, tone]) => (title ? [{ title, tone }] : []));
}
