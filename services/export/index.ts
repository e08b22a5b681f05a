import type { ServiceContext } from '../ServiceContext';

export interface ExportServices {}

export function createExportServices(context: ServiceContext): ExportServices {
  return {};
}
