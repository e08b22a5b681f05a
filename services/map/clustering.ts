import { CLUSTER_IMAGE, MIN_CLUSTER_SIZE } from '../../config/map';
import type { Coordinates } from '../../types/geo';
import type { MapCluster, MapRegion } from '../../types/map';
import { normalizeLongitude, toRadians } from '../../utils/geodesy';
import { WORLD_POINTS } from './mercator';

/** A region is also shown up to half a zoom level further out, where distances on screen shrink by √2. */
const MERGE_DISTANCE_POINTS = 2 * CLUSTER_IMAGE.radius * Math.SQRT2;

/** lat and lon are the mean of the cell's waypoints. */
export interface GridCell extends Coordinates {
  /** The first quadkey of the cell. */
  key: number;
  count: number;
}

/**
 * Makes a cluster of each full cell, and adds to it the smaller cells that its image would cover.
 * Every cell ends up in exactly one cluster or in pinCellKeys.
 */
export function clusterCells(
  cells: GridCell[],
  { zoom, level }: MapRegion,
): { clusters: MapCluster[]; pinCellKeys: number[] } {
  const mergeDegrees = (360 * MERGE_DISTANCE_POINTS) / (WORLD_POINTS * 2 ** zoom);
  const clusters: MapCluster[] = [];
  const pinCellKeys: number[] = [];

  for (const { key, count, lat, lon } of [...cells].sort((first, second) => second.count - first.count)) {
    const latitudeScale = 1 / Math.cos(toRadians(lat));
    const coveringCluster = clusters.find((cluster) => {
      const latDegrees = (lat - cluster.lat) * latitudeScale;
      if (latDegrees > mergeDegrees || latDegrees < -mergeDegrees) return false;
      return Math.hypot(latDegrees, normalizeLongitude(lon - cluster.lon)) < mergeDegrees;
    });

    if (coveringCluster) {
      coveringCluster.count += count;
      coveringCluster.cellKeys.push(key);
    } else if (count >= MIN_CLUSTER_SIZE) {
      clusters.push({ lat, lon, count, level, cellKeys: [key] });
    } else {
      pinCellKeys.push(key);
    }
  }
  return { clusters, pinCellKeys };
}
