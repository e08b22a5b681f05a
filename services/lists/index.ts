import type { ServiceContext } from '../ServiceContext';

export interface ListServices {}

export function createListServices(context: ServiceContext): ListServices {
  return {};
}
