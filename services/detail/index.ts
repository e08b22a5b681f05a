import type { ServiceContext } from '../ServiceContext';
import { createDetailService, type DetailService } from './detailService';
import { createEditService, type EditService } from './editService';
import { createScanService, type ScanService } from './scanService';

export interface DetailServices {
  details: DetailService;
  edits: EditService;
  scans: ScanService;
}

export function createDetailServices(context: ServiceContext): DetailServices {
  const details = createDetailService(context);
  return { details, edits: createEditService(context), scans: createScanService(context, details) };
}
