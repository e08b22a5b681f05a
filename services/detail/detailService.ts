import { and, asc, desc, eq, sql } from 'drizzle-orm';

import { waypointFormulas } from '../../database/schema/formulas';
import {
  type ListingLog,
  listingLogs,
  type WaypointDetails,
  waypointDetails,
} from '../../database/schema/listings';
import { listMemberships } from '../../database/schema/lists';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { ServiceContext } from '../ServiceContext';

export interface ChildWaypoint extends Waypoint {
  formula: string | null;
}

export interface WaypointDetail {
  waypoint: Waypoint;
  details: WaypointDetails;
  formula: string | null;
  parent: Waypoint | null;
  children: ChildWaypoint[];
  listingLogCount: number;
  isHighlighted: boolean;
}

export interface DetailService {
  /** Returns null when the waypoint does not exist. */
  get(waypointId: string): Promise<WaypointDetail | null>;
  /** Returns the newest logs first, and undated logs last. */
  listListingLogs(waypointId: string, offset: number, limit: number): Promise<ListingLog[]>;
}

export function createDetailService({ database }: ServiceContext): DetailService {
  async function readChildren(parentId: string): Promise<ChildWaypoint[]> {
    const rows = await database
      .select({ waypoint: waypoints, formula: waypointFormulas.formula })
      .from(waypoints)
      .leftJoin(waypointFormulas, eq(waypointFormulas.waypointId, waypoints.id))
      .where(eq(waypoints.parentId, parentId))
      // Length before code puts "-U10" after "-U9".
      .orderBy(asc(waypoints.isUserCreated), sql`length(${waypoints.code})`, asc(waypoints.code));
    return rows.map(({ waypoint, formula }) => ({ ...waypoint, formula }));
  }

  return {
    async get(waypointId) {
      const row = await database
        .select({
          waypoint: waypoints,
          details: waypointDetails,
          formula: waypointFormulas.formula,
          listingLogCount: database.$count(listingLogs, eq(listingLogs.waypointId, waypointId)),
          highlightCount: database.$count(
            listMemberships,
            and(eq(listMemberships.listId, 'highlighted'), eq(listMemberships.waypointId, waypointId)),
          ),
        })
        .from(waypoints)
        .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
        .leftJoin(waypointFormulas, eq(waypointFormulas.waypointId, waypoints.id))
        .where(eq(waypoints.id, waypointId))
        .get();
      if (!row) return null;

      const { highlightCount, ...detail } = row;
      const { parentId } = row.waypoint;
      const parent =
        parentId && (await database.select().from(waypoints).where(eq(waypoints.id, parentId)).get());
      return {
        ...detail,
        parent: parent || null,
        children: await readChildren(waypointId),
        isHighlighted: highlightCount > 0,
      };
    },

    listListingLogs: (waypointId, offset, limit) =>
      database
        .select()
        .from(listingLogs)
        .where(eq(listingLogs.waypointId, waypointId))
        .orderBy(desc(listingLogs.date), asc(listingLogs.id))
        .limit(limit)
        .offset(offset),
  };
}
