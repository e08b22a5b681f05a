import type { ServiceContext } from '../ServiceContext';
import { createLogFormService, type LogFormService } from './logFormService';
import { createLogService, type LogService } from './logService';
import { createLogTemplateService, type LogTemplateService } from './templateService';

export interface LogServices {
  logs: LogService;
  logForms: LogFormService;
  logTemplates: LogTemplateService;
}

export function createLogServices(context: ServiceContext): LogServices {
  return {
    logs: createLogService(context),
    logForms: createLogFormService(context),
    logTemplates: createLogTemplateService(context),
  };
}
