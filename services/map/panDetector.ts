import type { MapCamera } from '../../types/map';
import { getScreenDistance } from './mercator';

/** A pinch moves the centre by a few points before the zoom level starts to change. */
const PAN_THRESHOLD_POINTS = 12;

/**
 * Mapbox reports that a gesture is active, but not which. The returned function takes each camera change
 * and returns true once the gesture has dragged the map without zooming it.
 */
export function createPanDetector(): (previous: MapCamera, next: MapCamera, isGesture: boolean) => boolean {
  let draggedPoints = 0;
  return (previous, next, isGesture) => {
    const isDrag = isGesture && Math.abs(next.zoom - previous.zoom) < 1e-6;
    draggedPoints = isDrag ? draggedPoints + getScreenDistance(previous.center, next.center, next.zoom) : 0;
    return draggedPoints > PAN_THRESHOLD_POINTS;
  };
}
