import type { ServiceContext } from '../ServiceContext';

export interface WaypointServices {}

export function createWaypointServices(context: ServiceContext): WaypointServices {
  return {};
}
