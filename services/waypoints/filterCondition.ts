import { between, type Column, eq, inArray, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';

import { OKAPI_ATTRIBUTE_CODES } from '../../config/attributes';
import { MAX_SEARCH_WORD_COUNT } from '../../config/waypointLimits';
import { waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter } from '../../types/filter';
import { isFlagListId } from '../../types/list';
import { RECENT_LOG_CHARACTERS } from '../../types/log';
import { normalizeForSearch } from '../../utils/text';
import { buildAreaCondition } from '../overlays/areaCondition';
import type { ServiceContext } from '../ServiceContext';
import { hasListFlag, hasMembership, isNotIgnored, matchAll, matchAny } from './conditions';

function matchValues(column: Column, values: string[]): SQL | undefined {
  return values.length > 0 ? inArray(column, values) : undefined;
}

function matchRange(column: Column, range: [number, number] | null): SQL | undefined {
  return range ? between(column, ...range) : undefined;
}

function matchFlag(condition: SQL, expected: boolean | null): SQL | undefined {
  if (expected === null) return undefined;
  return expected ? condition : sql`not (${condition})`;
}

/** Unlike LIKE, instr gives "%" and "_" no special meaning. */
function containsText(column: Column, text: string): SQL {
  return sql`(instr(${column}, ${text}) > 0)`;
}

function matchSearch(search: string): SQL[] {
  const words = normalizeForSearch(search).match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_WORD_COUNT).map((word) => containsText(waypoints.searchText, word));
}

function hasAttribute(key: string): SQL {
  const equivalentKeys = [key, ...(OKAPI_ATTRIBUTE_CODES[Number(key)] ?? [])];
  return matchAny(...equivalentKeys.map((each) => containsText(waypoints.attributeKeys, ` ${each} `)));
}

function hasRecentDidNotFind(): SQL {
  const { note, didNotFind } = RECENT_LOG_CHARACTERS;
  return sql`substr(ltrim(${waypoints.recentLogs}, ${note}), 1, 1) = ${didNotFind}`;
}

function matchLists(listIds: string[]): SQL | undefined {
  if (listIds.length === 0) return undefined;
  const storedListIds = listIds.filter((listId) => !isFlagListId(listId));
  return matchAny(
    ...listIds.filter(isFlagListId).map((listId) => hasListFlag(listId)),
    storedListIds.length > 0 ? hasMembership(waypoints.id, storedListIds) : undefined,
  );
}

/** A child is shown with its parent, unless the filter asks for its type image or one of its lists. */
function includesChildren({ typeImages, listIds }: WaypointFilter): boolean {
  return typeImages.length > 0 || listIds.length > 0;
}

/**
 * Returns a condition on the waypoints table. A list that no longer exists has no members.
 * An area filter reads the database, so call this outside a transaction.
 */
export async function buildFilterCondition(context: ServiceContext, filter: WaypointFilter): Promise<SQL> {
  // SQLite tests the terms in this order, so the cheap ones come first.
  return matchAll(
    includesChildren(filter) ? undefined : isNull(waypoints.parentId),
    matchValues(waypoints.type, filter.types),
    matchValues(waypoints.typeImage, filter.typeImages),
    matchValues(waypoints.pin, filter.pins),
    matchValues(waypoints.size, filter.sizes),
    matchValues(waypoints.status, filter.statuses),
    matchValues(waypoints.sourceId, filter.sourceIds),
    matchRange(waypoints.difficulty, filter.difficulty),
    matchRange(waypoints.terrain, filter.terrain),
    matchFlag(eq(waypoints.found, true), filter.found),
    matchFlag(isNotNull(waypoints.correctedLat), filter.solved),
    matchFlag(hasRecentDidNotFind(), filter.hasRecentDidNotFinds),
    ...matchSearch(filter.search),
    ...filter.attributeKeys.map(hasAttribute),
    ...filter.excludedAttributeKeys.map((key) => not(hasAttribute(key))),
    matchLists(filter.listIds),
    filter.listIds.includes('ignored') ? undefined : isNotIgnored(),
    filter.area ? await buildAreaCondition(context, filter.area) : undefined,
  );
}
