import type { ServiceContext } from '../ServiceContext';

export interface OverlayServices {}

export function createOverlayServices(context: ServiceContext): OverlayServices {
  return {};
}
