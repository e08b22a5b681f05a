import type { ServiceContext } from '../ServiceContext';

export interface DetailServices {}

export function createDetailServices(context: ServiceContext): DetailServices {
  return {};
}
