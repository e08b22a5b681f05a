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
  const logs = createLogService(context);
  return {
    logs,
    logForms: createLogFormService(context, logs),
    logTemplates: createLogTemplateService(context),
  };
}
