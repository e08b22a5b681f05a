import type { Changes } from '../changes';

/** Includes `waypoints`, because an overlay's shapes decide which waypoints an area filter matches. */
export function publishShapeChange(changes: Changes): void {
  changes.publish('files', 'overlays', 'waypoints');
}
