import type { ServiceContext } from '../ServiceContext';
import type { SourceServices } from '../sources';

export interface LogServices {}

export function createLogServices(context: ServiceContext, sourceServices: SourceServices): LogServices {
  return {};
}
