import type { ServiceContext } from '../ServiceContext';
import { createLocationService, type LocationService } from './locationService';
import { createMapService, type MapService } from './mapService';
import { createTargetService, type TargetService } from './targetService';

export interface MapServices {
  location: LocationService;
  map: MapService;
  target: TargetService;
}

export function createMapServices(context: ServiceContext): MapServices {
  return {
    location: createLocationService(context),
    map: createMapService(context),
    target: createTargetService(context),
  };
}
