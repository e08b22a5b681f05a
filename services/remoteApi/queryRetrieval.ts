import { Buffer } from 'buffer';

import { getDistanceM } from '../../utils/geodesy';
import type { ServiceContext } from '../ServiceContext';
import { InvalidCursorError } from '../waypoints/cursor';
import { getDisplayCoordinates } from '../waypoints/derivedColumns';
import { getWaypointPage } from '../waypoints/waypointPage';
import { ApiError } from './apiError';
import { parseQueryRetrievalParameters } from './parameters';
import { toWaypointJson } from './waypointJson';

export async function retrieveQuery(context: ServiceContext, query: URLSearchParams): Promise<object> {
  const { filter, bbox, origin, sort, reverse, limit, cursor } = parseQueryRetrievalParameters(query);
  const page = await getWaypointPage(context, {
    filter,
    bounds: bbox,
    origin,
    sort,
    isReversed: reverse,
    limit,
    // Clients get the cursor in hexadecimal, which needs no escaping in a URL or a shell.
    cursor: cursor ? Buffer.from(cursor, 'hex').toString() || cursor : null,
  }).catch((error: unknown) => {
    if (!(error instanceof InvalidCursorError)) throw error;
    throw new ApiError('invalidParameter', 'cursor: expected the nextCursor of the previous page');
  });

  return {
    waypoints: page.waypoints.map((waypoint) => {
      const coordinates = getDisplayCoordinates(waypoint);
      const distanceM = origin && coordinates ? Math.round(getDistanceM(origin, coordinates)) : null;
      return { ...toWaypointJson(waypoint), distanceM };
    }),
    nextCursor: page.nextCursor && Buffer.from(page.nextCursor).toString('hex'),
  };
}
