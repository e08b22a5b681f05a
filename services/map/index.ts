import type { ServiceContext } from '../ServiceContext';

export interface MapServices {}

export function createMapServices(context: ServiceContext): MapServices {
  return {};
}
