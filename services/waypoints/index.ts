import type { WaypointFilter, WaypointSelection } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import type { Pin } from '../../types/waypoint';
import type { ServiceContext } from '../ServiceContext';
import { deleteWaypoints, type DeletionPreview, previewDeletion } from './deletion';
import { createFilterService, type FilterService } from './filterService';
import { type PinAssignment, restorePins, setPins } from './pins';
import { countWaypoints } from './selection';
import { getWaypointPage, type PageRequest, type WaypointPage } from './waypointPage';

export interface WaypointService {
  getPage(request: PageRequest): Promise<WaypointPage>;
  count(filter: WaypointFilter, bounds?: BoundingBox | null): Promise<number>;
  setPin(waypointId: string, pin: Pin): Promise<void>;
  setPins(selection: WaypointSelection, pin: Pin): Promise<PinAssignment[]>;
  restorePins(assignments: PinAssignment[]): Promise<void>;
  previewDeletion(selection: WaypointSelection): Promise<DeletionPreview | null>;
  delete(selection: WaypointSelection): Promise<void>;
}

export interface WaypointServices {
  waypoints: WaypointService;
  filters: FilterService;
}

export function createWaypointServices(context: ServiceContext): WaypointServices {
  return {
    waypoints: {
      getPage: (request) => getWaypointPage(context, request),
      count: (filter, bounds) => countWaypoints(context, filter, bounds),
      async setPin(waypointId, pin) {
        await setPins(context, { waypointIds: [waypointId] }, pin);
      },
      setPins: (selection, pin) => setPins(context, selection, pin),
      restorePins: (assignments) => restorePins(context, assignments),
      previewDeletion: (selection) => previewDeletion(context, selection),
      delete: (selection) => deleteWaypoints(context, selection),
    },
    filters: createFilterService(context),
  };
}
