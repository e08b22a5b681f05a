import type { ServiceContext } from '../ServiceContext';
import { followListChanges } from './followListChanges';
import { createFormulaService, type FormulaService } from './formulaService';

export interface FormulaServices {
  formulas: FormulaService;
}

export function createFormulaServices(context: ServiceContext): FormulaServices {
  context.onStart(async () => followListChanges(context));
  return { formulas: createFormulaService(context) };
}
