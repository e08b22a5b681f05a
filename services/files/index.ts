import type { ServiceContext } from '../ServiceContext';

export interface FileServices {}

export function createFileServices(context: ServiceContext): FileServices {
  return {};
}
