import type { ServiceContext } from '../ServiceContext';

export interface ImportServices {}

export function createImportServices(context: ServiceContext): ImportServices {
  return {};
}
