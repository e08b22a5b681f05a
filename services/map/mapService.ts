import { and, desc, eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import { jobs } from '../../database/schema/jobs';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import type { MapCamera, MapCluster, MapMarkers, MapPin, MapRegion } from '../../types/map';
import { ACTIVE_JOB_STATES } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { readStoredValue, writeStoredValue } from '../settings/storedValues';
import { isInIdSet } from '../waypoints/conditions';
import { buildFilterCondition } from '../waypoints/filterCondition';
import { matchCells, readBounds, readFamilyPins, readMarkers, readWaypoints } from './markerQueries';

const CAMERA_KEY = 'mapCamera';

const cameraSchema = z.object({ center: z.object({ lat: z.number(), lon: z.number() }), zoom: z.number() });

export interface FinishedImport {
  jobId: string;
  bounds: BoundingBox;
}

export interface MapService {
  getMarkers(filter: WaypointFilter, region: MapRegion): Promise<MapMarkers>;
  /** Returns the pins of waypointIds with their parents and children, whatever the filter. */
  getFamilyPins(waypointIds: string[]): Promise<MapPin[]>;
  /** Encloses the waypoints that match filter, or those of cluster. null when none has coordinates. */
  getBounds(filter: WaypointFilter, cluster?: MapCluster): Promise<BoundingBox | null>;
  listClusterWaypoints(filter: WaypointFilter, cluster: MapCluster): Promise<Waypoint[]>;
  listWaypoints(waypointIds: string[]): Promise<Waypoint[]>;
  hasWaypoints(): Promise<boolean>;
  /** Returns the newest finished import that stored something with coordinates. */
  getLatestImport(): Promise<FinishedImport | null>;
  /** null until saveCamera has been called. */
  getCamera(): Promise<MapCamera | null>;
  saveCamera(camera: MapCamera): Promise<void>;
}

export function createMapService(context: ServiceContext): MapService {
  const { database } = context;
  return {
    getMarkers: async (filter, region) =>
      readMarkers(database, await buildFilterCondition(context, filter), region),

    getFamilyPins: (waypointIds) => readFamilyPins(database, waypointIds),

    getBounds: async (filter, cluster) =>
      readBounds(database, await buildFilterCondition(context, filter), cluster),

    listClusterWaypoints: async (filter, cluster) =>
      readWaypoints(database, matchCells(cluster, await buildFilterCondition(context, filter))),

    listWaypoints: (waypointIds) => readWaypoints(database, isInIdSet(waypoints.id, waypointIds)),

    async hasWaypoints() {
      const rows = await database.select({ id: waypoints.id }).from(waypoints).limit(1);
      return rows.length > 0;
    },

    async getLatestImport() {
      const [job] = await database
        .select({ id: jobs.id, bounds: jobs.bounds })
        .from(jobs)
        .where(
          and(
            eq(jobs.kind, 'import'),
            notInArray(jobs.state, [...ACTIVE_JOB_STATES]),
            isNotNull(jobs.bounds),
          ),
        )
        .orderBy(desc(sql`rowid`))
        .limit(1);
      return job?.bounds ? { jobId: job.id, bounds: job.bounds } : null;
    },

    getCamera: async () => cameraSchema.safeParse(await readStoredValue(database, CAMERA_KEY)).data ?? null,

    saveCamera: (camera) => writeStoredValue(database, CAMERA_KEY, camera),
  };
}
