import type { BoundingBox } from '../../types/geo';
import { getLongitudeSpan, projectLatitude } from '../map/mercator';

/** Mapbox's vector tiles end at zoom 16, and the map enlarges them beyond it. */
export const OFFLINE_ZOOM_RANGE = { minZoom: 0, maxZoom: 16 } as const;
/** Mapbox's limit on one device. */
export const MAX_TILE_PACK_COUNT = 750;
/** Mapbox downloads tiles in packs: one for each tile of these zoom levels, with the levels below it. */
const PACK_ZOOM_LEVELS = [0, 6, 11, 12];

function countTiles(bounds: BoundingBox, zoom: number): number {
  const tilesPerSide = 2 ** zoom;
  const countBetween = (start: number, end: number): number =>
    Math.floor(end * tilesPerSide) - Math.floor(start * tilesPerSide) + 1;
  const left = (bounds.west + 180) / 360;
  return (
    countBetween(left, left + getLongitudeSpan(bounds) / 360) *
    countBetween(projectLatitude(bounds.north), projectLatitude(bounds.south))
  );
}

export function countTilePacks(bounds: BoundingBox): number {
  return PACK_ZOOM_LEVELS.reduce((sum, zoom) => sum + countTiles(bounds, zoom), 0);
}
