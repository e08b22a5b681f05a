import type { ServiceContext } from '../ServiceContext';

export interface SourceServices {}

export function createSourceServices(context: ServiceContext): SourceServices {
  return {};
}
