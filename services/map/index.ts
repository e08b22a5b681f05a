import type { ServiceContext } from '../ServiceContext';
import { createLocationService, type LocationService } from './locationService';
import { createTargetService, type TargetService } from './targetService';

export interface MapServices {
  location: LocationService;
  target: TargetService;
}

export function createMapServices(context: ServiceContext): MapServices {
  return { location: createLocationService(context), target: createTargetService(context) };
}
