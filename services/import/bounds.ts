import type { BoundingBox, Coordinates } from '../../types/geo';
import { normalizeLongitude } from '../../utils/geodesy';

export interface BoundsTracker {
  add(positions: Coordinates[]): void;
  /** Returns null before the first position. */
  getBounds(): BoundingBox | null;
}

/** The box crosses the antimeridian when that makes it narrower, as for Fiji. */
export function createBoundsTracker(): BoundsTracker {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  // The same longitudes, in 0..360.
  const wrapped = { west: Infinity, east: -Infinity };
  return {
    add(positions) {
      for (const { lat, lon } of positions) {
        box.south = Math.min(box.south, lat);
        box.north = Math.max(box.north, lat);
        box.west = Math.min(box.west, lon);
        box.east = Math.max(box.east, lon);
        wrapped.west = Math.min(wrapped.west, lon < 0 ? lon + 360 : lon);
        wrapped.east = Math.max(wrapped.east, lon < 0 ? lon + 360 : lon);
      }
    },
    getBounds() {
      if (box.south === Infinity) return null;
      const width = box.east - box.west;
      if (width <= 180 || width <= wrapped.east - wrapped.west) return { ...box };
      return { ...box, west: wrapped.west, east: normalizeLongitude(wrapped.east) };
    },
  };
}
