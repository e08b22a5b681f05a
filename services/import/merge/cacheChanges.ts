import type { JobRecordKind } from '../../../types/job';
import { toCoordinates } from '../../../utils/coordinates';
import { getDistanceM } from '../../../utils/geodesy';
import type { Draft } from './storedRecords';

/** Smaller differences come from rounding: 0.001 minutes of latitude are 1.85 m, and five decimals 1.1 m. */
const MIN_MOVED_DISTANCE_M = 1.2;

export interface CacheChange {
  kind: Exclude<JobRecordKind, 'failed' | 'missing'>;
  waypointId: string;
  code: string;
  /** For kind `moved`. */
  distanceM: number | null;
}

export function getCacheChanges({ row, stored }: Draft): CacheChange[] {
  const cache = { waypointId: row.id, code: row.code, distanceM: null };
  if (!stored) return [{ ...cache, kind: 'new' }];

  const changes: CacheChange[] = [];
  const from = toCoordinates(stored.row.lat, stored.row.lon);
  const to = toCoordinates(row.lat, row.lon);
  const distanceM = from && to ? getDistanceM(from, to) : 0;
  if (distanceM >= MIN_MOVED_DISTANCE_M) changes.push({ ...cache, kind: 'moved', distanceM });
  if (row.status !== 'active' && row.status !== stored.row.status)
    changes.push({ ...cache, kind: row.status });
  return changes;
}
