import type { ServiceContext } from '../ServiceContext';

export interface JobServices {}

export function createJobServices(context: ServiceContext): JobServices {
  return {};
}
